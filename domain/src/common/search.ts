import anyAscii from 'any-ascii';

/** Lower-case ASCII form of `text`, for matching and for sorting without `localeCompare`. */
export function toSearchKey(text: string): string {
  // anyAscii rebuilds the text one character at a time, which printable ASCII does not need.
  return (/^[ -~]*$/.test(text) ? text : anyAscii(text)).toLowerCase();
}

/** The letters and digits of `toSearchKey(text)`, so that `LOT-77` and `lot 77` have one key. */
export function toCodeKey(text: string): string {
  return toSearchKey(text).replace(/[^a-z0-9]/g, '');
}

export function splitSearchTerms(query: string): string[] {
  return toSearchKey(query).split(/\s+/).filter(Boolean);
}

/** Matches when `searchKey` contains every term, in any order. */
export function matchesSearchTerms(searchKey: string, terms: readonly string[]): boolean {
  return terms.every((term) => searchKey.includes(term));
}

/** Orders by UTF-16 code unit. */
export function compareKeys(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
