import iconv from 'iconv-lite';
import { decodeText } from '../../server/src/catalogImport/decodeText';

const HEADER = 'Name,Shelf life,Allergens,Storage,Unit\r\n';

const NAMES = [
  'Chef’s crème fraîche',
  'Pea purée',
  'Lunch box £5',
  'Bœuf bourguignon',
  'Größe',
  'Grießbrei süß',
  'Piña',
];

function buildRow(name: string): string {
  return `${name},3 days,none,fridge,kg\r\n`;
}

describe.each<[string, (text: string) => Buffer]>([
  ['UTF-8', (text) => iconv.encode(text, 'utf-8')],
  ['UTF-8 with a byte order mark', (text) => iconv.encode(text, 'utf-8', { addBOM: true })],
  ['UTF-16 little-endian', (text) => iconv.encode(text, 'utf-16le', { addBOM: true })],
  ['UTF-16 big-endian', (text) => iconv.encode(text, 'utf-16be', { addBOM: true })],
  ['Windows-1252', (text) => iconv.encode(text, 'windows-1252')],
])('%s', (_encoding, encodeText) => {
  test.each(NAMES)('decodes a file whose only item is %s', (name) => {
    const text = HEADER + buildRow(name);
    expect(decodeText(encodeText(text))).toBe(text);
  });

  test('decodes a file whose only accent is on the last row', () => {
    const text = HEADER + buildRow('Chicken stock').repeat(500) + buildRow('Pea purée');
    expect(decodeText(encodeText(text))).toBe(text);
  });
});

test('throws invalid_file for ISO-2022-JP, which the decoder does not support', () => {
  const bytes = Buffer.from('\x1b$B$3$s\x1b(B\n'.repeat(3));
  expect(() => decodeText(bytes)).toThrow(expect.objectContaining({ code: 'invalid_file' }));
});
