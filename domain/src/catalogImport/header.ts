import type { ItemFields } from '../catalog/schema';
import { toSearchKey, type Unit } from '../common';
import { isAllergenWord } from './allergenCell';
import { DURATION_UNIT_BY_WORD, UNIT_BY_WORD, type DurationUnit } from './amountCells';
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
  name:
    'name, item, items, item name, prep item, product, product name, dish, dish name, recipe, ' +
    'recipe name, ingredient, food, food item',
  category: 'category, categories, group, section',
  shelfLifeMinutes: 'shelf life, life, use within, use by, keeps for, expiry, expires after',
  allergens:
    'allergens, allergen, allergies, contains, contains allergens, allergen info, ' +
    'allergen information',
  storage:
    'storage, storage type, storage location, storage area, storage method, store, stored, ' +
    'where stored, keep',
  unit: 'unit, units, uom, unit of measure, unit of measurement, measure',
  lowStockThreshold:
    'low-stock threshold, low stock, low stock level, threshold, par, par level, min, minimum, ' +
    'min stock, min stock level, minimum stock, minimum stock level, reorder level, reorder point',
  openedShelfLifeMinutes: 'opened shelf life, shelf life opened, once opened, after opening',
  frozenShelfLifeMinutes: 'frozen shelf life, shelf life frozen, once frozen, freezer life',
  thawedShelfLifeMinutes: 'thawed shelf life, shelf life thawed, once thawed, after thawing',
});

/** As in `Life in days`, `Allergen(s)`, `Allergens (14)` and `Name (required)`. */
const IGNORED_HEADING_WORDS = ['in', 's', '14', 'required', 'optional'];

const ALLERGEN_HEADING = /allerg|may.?contain|\bcontains\b|traces/i;
const YES_OR_NO = /\by(es)? ?\/ ?no?\b/i;

export interface HeaderCell {
  text: string;
  /** Absent for a column that is not imported. */
  column?: Column;
  /** The unit that a heading such as `Shelf life (days)` gives to bare numbers. */
  durationUnit?: DurationUnit;
  /** The unit that a heading such as `Par (kg)` gives to bare numbers. */
  quantityUnit?: Unit;
}

function splitHeadingWords(text: string): string[] {
  const words = toSearchKey(text.replace(/([a-z])([A-Z])/g, '$1 $2')).match(/[a-z0-9]+/g) ?? [];
  return words.filter((word) => !IGNORED_HEADING_WORDS.includes(word));
}

export function parseHeaderCell(cell: string): HeaderCell {
  const text = normalizeText(cell);
  const words = splitHeadingWords(text);
  const exactColumn = COLUMN_BY_HEADING.get(words.join(''));
  if (exactColumn) return { text, column: exactColumn };

  const column = COLUMN_BY_HEADING.get(words.slice(0, -1).join(''));
  const lastWord = words.at(-1) ?? '';
  const durationUnit = DURATION_UNIT_BY_WORD.get(lastWord);
  if (durationUnit && column?.endsWith('Minutes')) return { text, column, durationUnit };
  const quantityUnit = UNIT_BY_WORD.get(lastWord);
  if (quantityUnit && column === 'lowStockThreshold') return { text, column, quantityUnit };
  return { text };
}

export function countKnownColumns(header: readonly HeaderCell[]): number {
  return new Set(header.flatMap(({ column }) => column ?? [])).size;
}

/** True for `May contain`, `Sesame` and `Gluten (Y/N)`, and false for `Gluten free`. */
function isAllergenHeading(text: string): boolean {
  const words = splitHeadingWords(text.replace(YES_OR_NO, ''));
  return ALLERGEN_HEADING.test(text) || isAllergenWord(words.join(' '));
}

/** Returns why no row can be read under `header`, or `null`. */
export function describeHeaderError(header: readonly HeaderCell[]): string | null {
  const listHeadings = (column: Column) =>
    header.filter((cell) => cell.column === column).map(({ text }) => quoteText(text));

  const allergenCell = header.find(({ column, text }) => !column && isAllergenHeading(text));
  if (allergenCell) {
    return `The column ${quoteText(allergenCell.text)} would be left off labels. Keep one allergen column, headed “Allergens”, that lists all that each label must show.`;
  }

  const missingTitles = REQUIRED_COLUMNS.filter((column) => listHeadings(column).length === 0).map(
    (column) => quoteText(COLUMN_TITLES[column]),
  );
  if (missingTitles.length > 0) {
    return `The headings lack ${missingTitles.join(', ')}. Add or rename the columns.`;
  }
  const [first, second] = COLUMNS.map(listHeadings).find(({ length }) => length > 1) ?? [];
  if (second) return `The columns ${first} and ${second} mean the same thing. Keep one of them.`;
  return null;
}
