import { itemFieldsSchema, type ItemFields } from '../catalog/schema';
import type { StorageType } from '../common';
import { parseAllergenCell } from './allergenCell';
import {
  isEmptyValue,
  parseDurationCell,
  parseThresholdCell,
  UNIT_BY_WORD,
  type NumberFormat,
} from './amountCells';
import {
  CellError,
  createVocabulary,
  normalizeText,
  quoteText,
  toWordKey,
  unescapeFormula,
} from './cellText';
import { COLUMN_TITLES, type Column, type HeaderCell } from './header';
import type { CsvItem } from './schema';

const STORAGE_BY_WORD = createVocabulary<StorageType>({
  ambient:
    'ambient, dry, dry store, dry stores, dry storage, dry goods, pantry, larder, cupboard, ' +
    'shelf, room temperature, room temp',
  chilled:
    'chilled, chill, chiller, fridge, refrigerated, refrigerate, refrigerator, cold, ' +
    'cold room, cold store, cooler, walk-in fridge, keep chilled',
  frozen: 'frozen, freezer, freeze, deep freeze, walk-in freezer, keep frozen',
});

// U+FFFD marks bytes that did not decode, and a control character marks a wrong encoding.
const UNREADABLE_CHARACTER = /[\uFFFD\p{Cc}]/u;
// Accents as they read after Excel's Macintosh and MS-DOS formats, or after UTF-8 is encoded twice.
const GARBLED_ACCENT = /\p{L}[‚ƒ‰ˆ‡¤]|\p{Ll}[ŠŽŸÕ]|Ã[¡-¿]|â€/u;
const FREE_TEXT_HEADING = /note|comment|categor/i;
const SPREADSHEET_ERROR = /^#(N\/A|NAME\?|(REF|VALUE|NUM|NULL|DIV\/0)!)$/;

interface Cell {
  /** Normalized by `normalizeText`. */
  text: string;
  rawText: string;
  format: NumberFormat;
  heading: HeaderCell;
  /** Absent when the row's unit cell is invalid. */
  itemUnit: ItemFields['unit'] | undefined;
}

function requireText(text: string): string {
  if (text === '') throw new CellError('The cell is empty. Fill it in.');
  return text;
}

function lookUpWord<Value>(text: string, vocabulary: ReadonlyMap<string, Value>, choices: string) {
  const value = vocabulary.get(toWordKey(requireText(text)));
  if (value === undefined) throw new CellError(`${quoteText(text)} isn’t known. Use ${choices}.`);
  return value;
}

function parseOptionalDuration({ text, heading, format }: Cell): number | null {
  return isEmptyValue(text) ? null : parseDurationCell(text, heading.durationUnit, format);
}

const CELL_PARSERS: { [Key in Column]: (cell: Cell) => ItemFields[Key] } = {
  name: ({ text }) => unescapeFormula(requireText(text)),
  category: ({ text }) => unescapeFormula(text),
  shelfLifeMinutes: ({ text, heading, format }) =>
    parseDurationCell(requireText(text), heading.durationUnit, format),
  allergens: ({ rawText }) => parseAllergenCell(rawText),
  storage: ({ text }) => lookUpWord(text, STORAGE_BY_WORD, 'ambient, chilled or frozen'),
  unit: ({ text }) => lookUpWord(text, UNIT_BY_WORD, 'g, kg, ml, L, portion or each'),
  lowStockThreshold: ({ text, heading, itemUnit, format }) =>
    isEmptyValue(text) || !itemUnit
      ? null
      : parseThresholdCell(text, { itemUnit, headerUnit: heading.quantityUnit }, format),
  openedShelfLifeMinutes: parseOptionalDuration,
  frozenShelfLifeMinutes: parseOptionalDuration,
  thawedShelfLifeMinutes: parseOptionalDuration,
};

function parseCell(column: Column, cell: Cell): ItemFields[Column] {
  if (UNREADABLE_CHARACTER.test(cell.text) || GARBLED_ACCENT.test(cell.text)) {
    throw new CellError('A character can’t be read. Retype it, and save the file as “CSV UTF-8”.');
  }
  if (SPREADSHEET_ERROR.test(cell.text)) {
    throw new CellError(`The spreadsheet shows the error ${cell.text} here. Type the value.`);
  }
  const result = itemFieldsSchema.shape[column].safeParse(CELL_PARSERS[column](cell));
  if (!result.success) throw new CellError(`${result.error.issues[0]?.message}.`);
  return result.data;
}

/** A value without a heading may be an allergen that an unquoted comma pushed out of its cell. */
function findStrayValue(cells: readonly string[], header: readonly HeaderCell[]) {
  const firstHeadingIndex = header.findIndex(({ text }) => text !== '');
  return cells.find(
    (cell, index) => index > firstHeadingIndex && !header[index]?.text && cell.trim() !== '',
  );
}

/** Returns a number such as `1,5` whose unquoted comma put its last digits in a column of text. */
function findSplitNumber(cells: readonly string[], header: readonly HeaderCell[]) {
  return header
    .flatMap(({ column }, index) => {
      const isAmount = column === 'lowStockThreshold' || column?.endsWith('Minutes');
      const isTextNext = FREE_TEXT_HEADING.test(header[index + 1]?.text ?? '');
      return isAmount && isTextNext ? `${cells[index]},${cells[index + 1]}`.trim() : [];
    })
    .find((text) => /^\d+,\d+$/.test(text));
}

export function readCellText(
  cells: readonly string[],
  header: readonly HeaderCell[],
  column: Column,
): string {
  return normalizeText(cells[header.findIndex((cell) => cell.column === column)] ?? '');
}

/** True when the name is the only imported column that has text. */
function hasOnlyName(cells: readonly string[], header: readonly HeaderCell[]): boolean {
  return header.every(
    ({ column }, index) => !column || (column === 'name') === Boolean(cells[index]?.trim()),
  );
}

/** A spreadsheet saves merged cells this way: one item, with an allergen on each of its rows. */
export function isAllergenContinuation(
  cells: readonly string[],
  header: readonly HeaderCell[],
): boolean {
  const hasText = (column: Column) => readCellText(cells, header, column) !== '';
  return !hasText('name') && !hasText('shelfLifeMinutes') && hasText('allergens');
}

/** Returns the row's item, or a message with one line for each of its faults. */
export function parseItemRow(
  cells: readonly string[],
  header: readonly HeaderCell[],
  format: NumberFormat,
): { item: CsvItem } | { message: string } {
  const strayValue = findStrayValue(cells, header);
  if (strayValue !== undefined) {
    return {
      message: `${quoteText(strayValue)} has no column heading. Move it into its column, and put quotes around text with commas.`,
    };
  }

  const splitNumber = format.isPointDecimal ? findSplitNumber(cells, header) : undefined;
  if (splitNumber !== undefined) {
    return {
      message: `${quoteText(splitNumber)} is split over two columns. Write the number without a comma, like 1.5 or 1500.`,
    };
  }

  if (hasOnlyName(cells, header)) {
    return { message: 'Only the name is filled in. If it is a section heading, you can leave it.' };
  }

  const itemUnit = UNIT_BY_WORD.get(toWordKey(readCellText(cells, header, 'unit')));
  const fields: Partial<Record<Column, unknown>> = {};
  const messages: string[] = [];
  header.forEach((heading, index) => {
    const { column } = heading;
    if (!column) return;
    const rawText = cells[index] ?? '';
    const text = normalizeText(rawText);
    try {
      fields[column] = parseCell(column, { text, rawText, format, heading, itemUnit });
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      messages.push(`${COLUMN_TITLES[column]}: ${error.message}`);
    }
  });
  // The header has every required column, and each value has passed its field's schema.
  return messages.length > 0 ? { message: messages.join('\n') } : { item: fields as CsvItem };
}
