import type { ItemFields } from '../catalog/schema';
import { toSearchKey } from '../common';
import { DURATION_UNIT_BY_WORD, type DurationUnit } from './amountCells';
import { createVocabulary, normalizeText, quoteText } from './cellText';
import type { RequiredColumn } from './schema';

export type Column = keyof ItemFields;

/** In the order of an export. */
export const COLUMN_TITLES: Record<Column, string> = {
  name: 'Name',
  category: 'Category',
  shelfLifeMinutes: 'Shelf life',
  allergens: 'Allergens',
  storage: 'Storage',
  unit: 'Unit',
  lowStockThreshold: 'Low-stock threshold',
  openedShelfLifeMinutes: 'Opened shelf life',
  frozenShelfLifeMinutes: 'Frozen shelf life',
  thawedShelfLifeMinutes: 'Thawed shelf life',
};

export const COLUMNS = Object.keys(COLUMN_TITLES) as Column[];

const REQUIRED_COLUMNS: RequiredColumn[] = [
  'name',
  'shelfLifeMinutes',
  'allergens',
  'storage',
  'unit',
];

const COLUMN_BY_HEADING = createVocabulary<Column>({
  name: 'name, item, item name, product, product name, dish, ingredient, food',
  category: 'category, categories, group, section',
  shelfLifeMinutes: 'shelf life, life, use within, keeps for, expiry, expires after',
  allergens: 'allergens, allergen, allergies, contains, allergen info, allergen information',
  storage: 'storage, storage type, store, stored, keep',
  unit: 'unit, units, uom, unit of measure, measure',
  lowStockThreshold:
    'low-stock threshold, low stock, low stock level, threshold, par, par level, min, minimum, ' +
    'min stock, minimum stock, reorder level, reorder point',
  openedShelfLifeMinutes: 'opened shelf life, shelf life opened, once opened, after opening',
  frozenShelfLifeMinutes: 'frozen shelf life, shelf life frozen, once frozen, freezer life',
  thawedShelfLifeMinutes: 'thawed shelf life, shelf life thawed, once thawed, after thawing',
});

const ALLERGEN_HEADING = /allerg|may.?contain|traces/i;

export interface HeaderCell {
  text: string;
  /** Absent for a column that is not imported. */
  column?: Column;
  /** The unit that a heading such as `Shelf life (days)` gives to bare numbers. */
  durationUnit?: DurationUnit;
}

export function parseHeaderCell(cell: string): HeaderCell {
  const text = normalizeText(cell);
  const words = toSearchKey(text.replace(/([a-z])([A-Z])/g, '$1 $2')).match(/[a-z0-9]+/g) ?? [];
  const column = COLUMN_BY_HEADING.get(words.join(''));
  if (column) return { text, column };

  const durationUnit = DURATION_UNIT_BY_WORD.get(words.at(-1) ?? '');
  const leadingWords = words.slice(0, -1).filter((word) => word !== 'in');
  const durationColumn = COLUMN_BY_HEADING.get(leadingWords.join(''));
  const isDuration = durationUnit && durationColumn?.endsWith('Minutes');
  return isDuration ? { text, column: durationColumn, durationUnit } : { text };
}

export function countKnownColumns(header: readonly HeaderCell[]): number {
  return new Set(header.flatMap(({ column }) => column ?? [])).size;
}

/** Returns why no row can be read under `header`, or `null`. */
export function describeHeaderError(header: readonly HeaderCell[]): string | null {
  const listHeadings = (column: Column) =>
    header.filter((cell) => cell.column === column).map(({ text }) => quoteText(text));

  const missingTitles = REQUIRED_COLUMNS.filter((column) => listHeadings(column).length === 0).map(
    (column) => quoteText(COLUMN_TITLES[column]),
  );
  if (missingTitles.length > 0) {
    return `The headings lack ${missingTitles.join(', ')}. Add or rename the columns.`;
  }
  const [first, second] = COLUMNS.map(listHeadings).find(({ length }) => length > 1) ?? [];
  if (second) return `The columns ${first} and ${second} mean the same thing. Keep one of them.`;

  const allergenCell = header.find(({ column, text }) => !column && ALLERGEN_HEADING.test(text));
  if (allergenCell) {
    return `The column ${quoteText(allergenCell.text)} would be left off labels. Move what labels must show into “Allergens”, then delete it.`;
  }
  return null;
}
