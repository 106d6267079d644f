import { z } from 'zod';
import { LIMITS } from './limits';

// Validation messages appear under form fields, so they use the user's words.

const MIN_TIMESTAMP = Date.UTC(2000, 0, 1);
// The last date, 2099-12-31, ends on the next UTC day at a site west of UTC.
const MAX_TIMESTAMP = Date.UTC(2100, 0, 2);

// PostgreSQL cannot store NUL or a lone surrogate.
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

// A pasted zero-width space survives trim(), and would print a label without a name.
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Cf}]/u;

// `abort` skips the refinements of the enclosing object, in which `deriveId` would throw.
export const idSchema = z.uuid({ abort: true }).lowercase();

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().min(MIN_TIMESTAMP).max(MAX_TIMESTAMP);

/** A calendar date in the site's time zone, as `YYYY-MM-DD`. */
export const dateSchema = z.iso
  .date('Choose a date')
  .regex(/^20\d\d/, 'Choose a date between 2000 and 2099');

/** A wall-clock time in the site's time zone, as `HH:mm`. */
export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a time');

export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, `Use ${maxLength} characters or fewer`)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'Remove the unreadable character');
}

export function hasMaxDecimals(value: number, decimalCount: number): boolean {
  return Number(value.toFixed(decimalCount)) === value;
}

export const shortTextSchema = createTextSchema(LIMITS.nameLength);
export const nameSchema = shortTextSchema
  .min(1, { error: 'Enter a name', abort: true })
  .refine((name) => VISIBLE_CHARACTER.test(name), 'Enter a name');
export const noteSchema = createTextSchema(LIMITS.noteLength);

export const temperatureSchema = z
  .number('Enter the temperature')
  .min(LIMITS.minTemperatureC, 'Enter −80 °C or warmer')
  .max(LIMITS.maxTemperatureC, 'Enter 300 °C or colder')
  .refine((value) => hasMaxDecimals(value, 2), 'Use at most 2 decimals');
