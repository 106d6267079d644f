import { parse } from 'csv-parse/sync';

/** Returns each row keyed by column heading. */
export function parseCsvRows(bytes: Uint8Array): Record<string, string>[] {
  return parse(Buffer.from(bytes), { bom: true, columns: true });
}
