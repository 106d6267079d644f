import { Readable } from 'node:stream';
import type { CsvRow } from '@lidmark/domain';
import { stringify } from 'csv-stringify/sync';

function formatRows(rows: CsvRow[], hasByteOrderMark: boolean): Buffer {
  return Buffer.from(
    stringify(rows, {
      // Without a byte order mark, Excel reads UTF-8 as the system's legacy code page.
      bom: hasByteOrderMark,
      record_delimiter: 'windows',
      quoted_match: /[\r\n;\t]/,
      // Prefixes text that starts with =, +, - or @ with an apostrophe. Numbers are unchanged.
      escape_formulas: true,
    }),
  );
}

/** Returns a complete CSV file. The first of `rows` is the header. */
export function formatCsv(rows: CsvRow[]): Buffer {
  return formatRows(rows, true);
}

/**
 * Streams a CSV file, reading a page only when the client has taken the previous one. An error in
 * `pages` destroys the stream, which aborts the response instead of ending it.
 */
export function createCsvStream(header: CsvRow, pages: AsyncIterable<CsvRow[]>): Readable {
  async function* generateChunks() {
    yield formatRows([header], true);
    for await (const rows of pages) yield formatRows(rows, false);
  }
  return Readable.from(generateChunks(), { objectMode: false });
}
