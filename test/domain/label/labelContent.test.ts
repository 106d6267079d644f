import {
  buildLabelZpl,
  buildTestLabelLayout,
  DAY_MS,
  DEFAULT_LABEL_FORMAT,
  type LabelContent,
} from '@lidmark/domain';
import { createLabelLayout, PREPARED_AT } from '../../support/printer/createTestLabel';
import { extractLabelCode, extractLabelText } from '../../support/printer/extractLabelText';

function buildZpl(overrides: Partial<LabelContent> = {}): string {
  return buildLabelZpl(createLabelLayout(overrides));
}

function getPrintedLines(overrides: Partial<LabelContent> = {}): string[] {
  return extractLabelText(buildZpl(overrides)).split('\n');
}

test('prints the name, use-by, prep time, initials, storage, code and allergens', () => {
  expect(getPrintedLines()).toEqual([
    'Chicken stock',
    'USE BY THU',
    '14 Jan 2027 09:30',
    'Prep 11 Jan 09:30 · MK',
    'Keep chilled',
    '7K2MQ-9XD4R',
    'Allergens:',
    'CELERY',
  ]);
});

test('prints NONE for an empty allergen list', () => {
  expect(getPrintedLines({ allergens: [] })).toContain('NONE');
});

test('prints allergens twice, one dot apart', () => {
  const matches = buildZpl().matchAll(/\^FO(\d+),.*CELERY/g);
  const [firstX = 0, secondX] = Array.from(matches, (match) => Number(match[1]));
  expect(secondX).toBe(firstX + 1);
});

test('prints Received for a delivery', () => {
  expect(getPrintedLines({ source: 'delivery' })).toContain('Received 11 Jan 09:30 · MK');
});

test.each([
  ['opened', 'OPENED', 'Opened 11 Jan 09:30 · MK'],
  ['frozen', 'FROZEN', 'Frozen 11 Jan 09:30 · MK'],
  ['thawed', 'THAWED', 'Thawed 11 Jan 09:30 · MK'],
] as const)('prints the stage %s and when it began', (stage, ...lines) => {
  expect(getPrintedLines({ stage, source: 'delivery' })).toEqual(expect.arrayContaining(lines));
});

test.each([
  [6, ['USE BY SUN', '17 Jan 2027 09:30']],
  [7, ['USE BY 18 JAN', 'Mon 18 Jan 2027 09:30']],
])('prints a use-by %d days ahead as %j', (dayCount, lines) => {
  const expiresAt = PREPARED_AT + dayCount * DAY_MS;
  expect(getPrintedLines({ expiresAt }).slice(1, 3)).toEqual(lines);
});

test('prints the weekday and date in site time', () => {
  const zone = { utcOffsets: [{ from: 0, offsetMinutes: -600 }] };
  expect(getPrintedLines({ zone }).slice(1, 3)).toEqual(['USE BY WED', '13 Jan 2027 23:30']);
});

test('prints ZPL control characters in a name literally', () => {
  expect(buildZpl({ itemName: 'Mayo ~2kg ^top_' })).toContain('^FH^FDMayo _7E2kg _5Etop_5F^FS');
});

test('prints Latin-1 accents and transliterates other letters', () => {
  expect(getPrintedLines({ itemName: 'Jalapeño crème', initials: 'ŁŻ' })).toEqual(
    expect.arrayContaining(['Jalapeño crème', 'Prep 11 Jan 09:30 · LZ']),
  );
});

test.each([
  ['Cre\u0300me', 'Crème'],
  ['Soup\r\n\u0002base', 'Soup base'],
  ['Salt\\pepper', 'Salt/pepper'],
  ['Chef’s борщ', "Chef's borshch"],
  ['Salsa🌶️🥜', 'Salsa (hot pepper) (peanuts)'],
  ['A＾XZ～JR', 'A^XZ~JR'],
])('prints the name %j as %j', (itemName, expectedName) => {
  expect(getPrintedLines({ itemName })[0]).toBe(expectedName);
});

test('sets the encoding, size and home position before the first field', () => {
  expect(buildZpl().split('^FS')[0]).toContain('^CI28^PW456^LL256^LH0,0');
});

test('gives the test label a warning and no use-by, allergens or QR code', () => {
  const zpl = buildLabelZpl(buildTestLabelLayout(DEFAULT_LABEL_FORMAT));
  expect(extractLabelText(zpl)).toContain('NOT A FOOD LABEL');
  expect(extractLabelText(zpl)).not.toMatch(/use by|allergens|none/i);
  expect(extractLabelCode(zpl)).toBeNull();
});
