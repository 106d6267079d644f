import Papa from 'papaparse';
import { LIMITS } from '../common';
import { describeAllergenOverflow } from './allergenOverflow';
import type { NumberFormat } from './amountCells';
import { normalizeText, truncateText, unescapeFormula } from './cellText';
import { countKnownColumns, describeHeaderError, parseHeaderCell, type HeaderCell } from './header';
import { isAllergenContinuation, parseItemRow, readCellText } from './itemRow';
import type { CsvItem, RefusedRow } from './schema';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 50;
const MAX_COLUMN_COUNT = 200;
const MIN_KNOWN_COLUMN_COUNT = 2;
/** An item's row can hold two heading words by chance, such as `Ingredient` and `unit`. */
const MIN_SECOND_HEADER_COLUMN_COUNT = 3;
/** The start of a ZIP archive, which .xlsx, .ods and .numbers files are. */
const WORKBOOK_SIGNATURE = 'PK\x03\x04';
/** Excel hides this line, so it does not count as a row. */
const DELIMITER_HINT = /^\uFEFF?"?sep=."?\n/i;

const NO_HEADER_MESSAGE =
  'No row of column headings was found. Save the sheet as CSV, with the headings Name, Shelf life, Allergens, Storage and Unit.';

const WORKBOOK_MESSAGE =
  'It is a workbook, and renaming it doesn’t convert it. In your spreadsheet app, save or export it as CSV.';

export interface CatalogFile {
  /** Set when no row can be read. `rowNumber` is where the fault is, or 1. */
  fileError: RefusedRow | null;
  ignoredColumns: string[];
  rows: { rowNumber: number; item: CsvItem }[];
  refusedRows: RefusedRow[];
}

interface HeaderLocation {
  delimiter: string;
  rowIndex: number;
  header: HeaderCell[];
  format: NumberFormat;
}

interface FileRow {
  rowNumber: number;
  cells: string[];
}

interface NamedRow extends FileRow {
  name: string;
  key: string;
}

/** Two names with the same key are the same item. Accents count: pâte is not pâté. */
export function toItemKey(name: string): string {
  return normalizeText(name).toLowerCase().replace(/[‘’]/g, "'");
}

function parseHeaderRow(cells: readonly string[]): HeaderCell[] {
  return cells.slice(0, MAX_COLUMN_COUNT).map(parseHeaderCell);
}

/** A title misleads papaparse's own guess, so the delimiter is the one that reveals the header. */
function findHeader(text: string): HeaderLocation | undefined {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      preview: HEADER_SEARCH_ROW_COUNT,
    }).data.map((cells, rowIndex) => {
      const header = parseHeaderRow(cells);
      const format = { isPointDecimal: delimiter === ',' };
      return { delimiter, rowIndex, header, format, columnCount: countKnownColumns(header) };
    }),
  );
  return candidates
    .filter(({ columnCount }) => columnCount >= MIN_KNOWN_COLUMN_COUNT)
    .sort((left, right) => right.columnCount - left.columnCount)[0];
}

function refuseFile(rowNumber: number, message: string): CatalogFile {
  const fileError = { rowNumber, name: '', message };
  return { fileError, ignoredColumns: [], rows: [], refusedRows: [] };
}

/** Rows can be empty, or repeat the header at the top of each printed page. */
function isItemRow(cells: readonly string[], header: readonly HeaderCell[]): boolean {
  const texts = cells.map((cell) => normalizeText(cell).toLowerCase());
  const isHeader = header.every(({ text }, index) => text.toLowerCase() === (texts[index] ?? ''));
  return texts.some(Boolean) && !isHeader;
}

function isSecondHeader({ cells }: FileRow): boolean {
  return countKnownColumns(parseHeaderRow(cells)) >= MIN_SECOND_HEADER_COLUMN_COUNT;
}

function parseRows(rows: readonly FileRow[], location: HeaderLocation): CatalogFile {
  const { delimiter, header, rowIndex, format } = location;
  const namedRows = rows.map((row): NamedRow => {
    const name = unescapeFormula(readCellText(row.cells, header, 'name'));
    return { ...row, name, key: toItemKey(name) };
  });
  const rowNumbersByKey = new Map<string, number[]>();
  for (const { key, rowNumber } of namedRows) {
    const rowNumbers = rowNumbersByKey.get(key) ?? [];
    rowNumbers.push(rowNumber);
    if (key !== '') rowNumbersByKey.set(key, rowNumbers);
  }

  /** Returns a fault that involves another row, or `null`. */
  function describeRowConflict({ rowNumber, key }: NamedRow, nextRow: NamedRow | undefined) {
    if (rowNumber <= rowIndex) return 'It is above the headings. Move the headings to the top.';
    const otherRowNumber = rowNumbersByKey.get(key)?.find((number) => number !== rowNumber);
    if (otherRowNumber !== undefined) {
      return `Row ${otherRowNumber} has the same name. Delete or rename one of them.`;
    }
    if (nextRow && isAllergenContinuation(nextRow.cells, header)) {
      return `Its allergens seem to continue on row ${nextRow.rowNumber}. Put them all in one cell.`;
    }
    return null;
  }

  const ignoredColumns = header
    .filter(({ column, text }) => !column && text !== '')
    .map(({ text }) => truncateText(text, LIMITS.nameLength));
  const file: CatalogFile = { fileError: null, ignoredColumns, rows: [], refusedRows: [] };
  namedRows.forEach((row, index) => {
    const { rowNumber, cells, name } = row;
    const message =
      describeRowConflict(row, namedRows[index + 1]) ??
      describeAllergenOverflow(cells, header, delimiter);
    const result = message === null ? parseItemRow(cells, header, format) : { message };
    if ('item' in result) {
      file.rows.push({ rowNumber, item: result.item });
    } else {
      file.refusedRows.push({ rowNumber, name: truncateText(name, LIMITS.nameLength), ...result });
    }
  });
  return file;
}

/** As `parseCatalogCsv`, with the row number of each item and the columns that were left out. */
export function parseCatalogFile(fileText: string): CatalogFile {
  const text = fileText.replace(/\r\n?/g, '\n').replace(DELIMITER_HINT, '');
  if (text.trim() === '') return refuseFile(1, 'The file is empty.');
  if (text.startsWith(WORKBOOK_SIGNATURE)) return refuseFile(1, WORKBOOK_MESSAGE);
  const location = findHeader(text);
  if (!location) return refuseFile(1, NO_HEADER_MESSAGE);
  const { delimiter, rowIndex, header, format } = location;
  const headerError = describeHeaderError(header);
  if (headerError) return refuseFile(rowIndex + 1, headerError);

  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  // After an unbalanced quote, the following rows run into one cell and cannot be trusted.
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) {
    const rowNumber = (quoteError.row ?? 0) + 1;
    return refuseFile(rowNumber, `Row ${rowNumber} has a stray quotation mark ("). Remove it.`);
  }

  const filledRows = data.flatMap((cells, index) =>
    isItemRow(cells, header) ? { rowNumber: index + 1, cells } : [],
  );
  // A row above the header is a title, unless it reads as an item.
  const rows = filledRows.filter(
    ({ rowNumber, cells }) => rowNumber > rowIndex || 'item' in parseItemRow(cells, header, format),
  );
  const firstExcessRow = rows[LIMITS.catalogCsvRows];
  if (firstExcessRow) {
    const limit = LIMITS.catalogCsvRows.toLocaleString('en');
    const message = `The file has more than ${limit} items. Split it into smaller files.`;
    return refuseFile(firstExcessRow.rowNumber, message);
  }

  const file = parseRows(rows, location);
  // A second table can give bare numbers another unit, so that 4 hours would be read as 4 days.
  const itemRowNumbers = new Set(file.rows.map(({ rowNumber }) => rowNumber));
  const secondHeader = filledRows.find(
    (row) => !itemRowNumbers.has(row.rowNumber) && isSecondHeader(row),
  );
  if (secondHeader) {
    const message = `Rows ${rowIndex + 1} and ${secondHeader.rowNumber} have different headings. Save each table as its own file.`;
    return refuseFile(secondHeader.rowNumber, message);
  }
  return file;
}

/** Reads a catalog as people save it from a spreadsheet. A row gives an item or an error. */
export function parseCatalogCsv(text: string): { items: CsvItem[]; errors: RefusedRow[] } {
  const { fileError, rows, refusedRows } = parseCatalogFile(text);
  return { items: rows.map(({ item }) => item), errors: fileError ? [fileError] : refusedRows };
}
