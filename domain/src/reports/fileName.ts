import { toSearchKey } from '../common';

/** Joins `parts` into an ASCII file name, such as `waste-harbour-street-2027-03-01.csv`. */
export function buildExportFileName(parts: string[], extension: 'csv' | 'pdf'): string {
  const words = toSearchKey(parts.join(' ')).match(/[a-z0-9]+/g) ?? [];
  return `${words.join('-')}.${extension}`;
}
