import { ALLERGENS, LIMITS, UNITS } from '@lidmark/domain';
import fc from 'fast-check';
import { listFields, replaceField } from './fieldPaths';
import type { RowIds } from './siteFixture';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';
const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

const textArbitrary = fc.oneof(
  fc.constantFrom(
    ...['', ' ', '\0', 'a\0b', '\ud800', 'a\udc00b', '\\u0000', '\r\n', '\u202e\u200b', '%_\\'],
    ...["'; --", '"{,}"', '=1+1', '../..', '__proto__', 'constructor', 'NaN', 'null', '1e999'],
    ...['😀'.repeat(30), '\u0301'.repeat(60), '﷽'.repeat(60), 'W'.repeat(60), 'x'.repeat(2001)],
    ...['24:00', '23:59', '00:00', 'UTC', 'Etc/GMT+12', 'Pacific/Kiritimati', 'Mars/Olympus'],
    ...UNITS,
    ...ALLERGENS.slice(0, 2),
  ),
  fc.string({ unit: 'binary', maxLength: 30 }),
);

const dateArbitrary = fc.constantFrom(
  ...['2027-02-29', '2027-02-30', '2027-13-01', '0000-00-00', '0001-01-01', '9999-12-31'],
  ...['1999-12-31', '2000-01-01', '2099-12-31', '2100-01-01', '2028-02-29', '2027-01-01T00:00Z'],
);

const numberArbitrary = fc.oneof(
  fc.constantFrom(
    ...[0, -1, 1, 0.001, 0.0001, 1e-7, Number.MIN_VALUE, 999_999.999, 2 ** 31, 2 ** 53, 2 ** 63],
    ...[1e21, Number.MAX_VALUE, -Number.MAX_VALUE, Infinity],
    ...Object.values(LIMITS),
  ),
  fc.double({ noNaN: true }),
);

const instantArbitrary = fc
  .tuple(
    fc.constantFrom(0, Date.UTC(2000, 0, 1), Date.UTC(2100, 0, 1), Date.UTC(2100, 0, 2), 8.64e15),
    fc.constantFrom(0, -1, 1, 0.5),
  )
  .map(([instant, offset]) => instant + offset);

const wrongTypeArbitrary = fc.oneof(
  fc.constantFrom(undefined, null, true, false, [], {}, [null], [[]], { length: 1 }),
  fc.jsonValue({ maxDepth: 2 }),
  textArbitrary,
  numberArbitrary,
);

/** A change to one field. It holds a candidate for each kind of value that the field may have. */
export const editArbitrary = fc.record({
  // `noBias` spreads the edits over all fields instead of favouring the first.
  fieldIndex: fc.noBias(fc.nat()),
  idIndex: fc.noBias(fc.nat()),
  keepsType: fc.constantFrom(true, true, true, false),
  wrongType: wrongTypeArbitrary,
  text: textArbitrary,
  date: dateArbitrary,
  number: numberArbitrary,
  instant: instantArbitrary,
});

type Edit = typeof editArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** A value of the field's own type is the likeliest to pass validation and reach the database. */
function pickValue(current: unknown, edit: Edit, ids: RowIds): unknown {
  if (!edit.keepsType) return edit.wrongType;
  if (Array.isArray(current)) return [...current, ...current];
  if (typeof current === 'boolean') return !current;
  if (typeof current === 'number') return current > 1e11 ? edit.instant : edit.number;
  if (current === null) return edit.idIndex % 2 === 0 ? edit.instant : edit.number;
  if (typeof current !== 'string') return edit.wrongType;
  if (/^\d{4}-\d\d-\d\d$/.test(current)) return edit.date;
  if (current.length !== NIL_UUID.length) return edit.text;
  const candidates = [NIL_UUID, MAX_UUID, current.toUpperCase(), edit.text, ...Object.values(ids)];
  return candidates[edit.idIndex % candidates.length];
}

/** Returns `input` with each of `edits` applied. An id may become that of another row in `ids`. */
export function applyEdits<Input>(input: Input, edits: Edit[], ids: RowIds): Input {
  return edits.reduce((current, edit) => {
    const fields = listFields(current);
    const field = fields[edit.fieldIndex % fields.length];
    return field ? replaceField(current, field.path, pickValue(field.value, edit, ids)) : current;
  }, input);
}

/** Inserts text or random bytes into `bytes`, or cuts it short. */
export function createCorruptedBytesArbitrary(bytes: Buffer): fc.Arbitrary<Buffer> {
  const insertionArbitrary = fc.oneof(
    textArbitrary.map((text) => Buffer.from(text)),
    fc.uint8Array({ maxLength: 8 }),
  );
  return fc
    .tuple(fc.noBias(fc.nat(bytes.length)), insertionArbitrary, fc.nat(3))
    .map(([offset, insertion, cutChance]) => {
      const tail = cutChance === 0 ? [] : [bytes.subarray(offset)];
      return Buffer.concat([bytes.subarray(0, offset), insertion, ...tail]);
    });
}
