import type { CsvRow } from '@lidmark/domain';
import Papa from 'papaparse';

/** The server's CSV format. csv-stringify needs `Buffer`, which a browser lacks. */
export function formatCsv(rows: CsvRow[]): Uint8Array {
  const text = Papa.unparse(rows, { newline: '\r\n', escapeFormulae: /^[=+\-@\t\r]/ });
  return new TextEncoder().encode(`\uFEFF${text}\r\n`);
}
