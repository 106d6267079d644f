import type { CatalogItem, ItemFields } from '../catalog/schema';
import { getCatalogIndex } from '../catalog/search';
import { ALLERGEN_NAMES, formatShelfLife, STORAGE_NAMES, UNIT_NAMES } from '../common';
import type { CsvRow } from '../reports/schema';
import { escapeLeadingApostrophe } from './cellText';
import { COLUMN_TITLES, COLUMNS, type Column } from './header';

function formatOptionalShelfLife(minutes: number | null): string | null {
  return minutes === null ? null : formatShelfLife(minutes);
}

/** Each field as a spreadsheet cell that `parseCatalogCsv` reads back as the same value. */
export function formatItemCells(item: ItemFields): Record<Column, string | number | null> {
  return {
    name: escapeLeadingApostrophe(item.name),
    category: escapeLeadingApostrophe(item.category),
    shelfLifeMinutes: formatShelfLife(item.shelfLifeMinutes),
    allergens: item.allergens.map((allergen) => ALLERGEN_NAMES[allergen].name).join(', ') || 'None',
    storage: STORAGE_NAMES[item.storage],
    unit: UNIT_NAMES[item.unit],
    lowStockThreshold: item.lowStockThreshold,
    openedShelfLifeMinutes: formatOptionalShelfLife(item.openedShelfLifeMinutes),
    frozenShelfLifeMinutes: formatOptionalShelfLife(item.frozenShelfLifeMinutes),
    thawedShelfLifeMinutes: formatOptionalShelfLife(item.thawedShelfLifeMinutes),
  };
}

/** The header, then the active catalog in name order. */
export function buildCatalogCsvRows(items: readonly CatalogItem[]): CsvRow[] {
  const { active } = getCatalogIndex(new Map(items.map((item) => [item.id, item])));
  const itemRows = active.map(({ item }) => {
    const cells = formatItemCells(item);
    return COLUMNS.map((column) => cells[column]);
  });
  return [COLUMNS.map((column) => COLUMN_TITLES[column]), ...itemRows];
}
