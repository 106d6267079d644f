import { toSearchKey } from '../common';

const MAX_QUOTED_LENGTH = 40;

// Spreadsheets run text that starts with one of these signs, or its full-width form, as a formula.
const ESCAPED_FORMULA = /^'+[=+\-@＝＋－＠]/;

/** A cell that cannot be read. `message` gives the cause and the fix in the user's words. */
export class CellError extends Error {
  override readonly name = 'CellError';
}

/** Composes accents, drops zero-width spaces and collapses all other white space. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u200B\uFEFF]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** The form in which words are looked up: lower-case ASCII, without spacing or a plural `(s)`. */
export function toWordKey(text: string): string {
  return toSearchKey(text).replace(/\(s\)|[\s._:'-]/g, '');
}

/** Maps the key of each word in `wordsByValue` to its value. */
export function createVocabulary<Value extends string>(
  wordsByValue: Record<Value, string>,
): ReadonlyMap<string, Value> {
  const entries = Object.entries(wordsByValue) as [Value, string][];
  return new Map(
    entries.flatMap(([value, words]) => words.split(',').map((word) => [toWordKey(word), value])),
  );
}

export function truncateText(text: string, maxLength: number): string {
  const characters = Array.from(normalizeText(text));
  return characters.slice(0, maxLength).join('') + (characters.length > maxLength ? '…' : '');
}

export function quoteText(text: string): string {
  return `“${truncateText(text, MAX_QUOTED_LENGTH)}”`;
}

/** Removes the apostrophe that the CSV writer puts before text that looks like a formula. */
export function unescapeFormula(text: string): string {
  return ESCAPED_FORMULA.test(text) ? text.slice(1) : text;
}

/** Protects text that already looks escaped, so that `unescapeFormula` restores it. */
export function escapeLeadingApostrophe(text: string): string {
  return ESCAPED_FORMULA.test(text) ? `'${text}` : text;
}
