import { decodeText } from '../../server/src/catalogImport/decodeText';

const TEXT = `Name,Unit\r\n${'Chicken stock,l\r\n'.repeat(500)}Chef’s crème fraîche,kg\r\n`;

test.each([
  ['UTF-8', Buffer.from(TEXT)],
  ['UTF-8 with a byte order mark', Buffer.from(`\uFEFF${TEXT}`)],
  ['UTF-16 little-endian', Buffer.from(`\uFEFF${TEXT}`, 'utf16le')],
  ['UTF-16 big-endian', Buffer.from(`\uFEFF${TEXT}`, 'utf16le').swap16()],
  ['Windows-1252', Buffer.from(TEXT.replace('’', '\x92'), 'latin1')],
])('decodes %s whose only accents are on the last row', async (_encoding, bytes) => {
  expect(await decodeText(bytes)).toBe(TEXT);
});
