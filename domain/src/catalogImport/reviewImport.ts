import { convertThreshold } from '../catalog/mutations';
import { itemFieldsSchema, type CatalogItem, type ItemFields } from '../catalog/schema';
import {
  canConvertUnit,
  deriveId,
  DomainError,
  generateId,
  splitSearchTerms,
  UNIT_NAMES,
} from '../common';
import { normalizeText, quoteText } from './cellText';
import { COLUMNS, type Column } from './header';
import { toItemKey, type CatalogFile } from './parseCatalogCsv';
import type { CsvItem, ImportReview } from './schema';

/** What an import is compared with. */
export interface SiteCatalog {
  siteId: string;
  items: readonly CatalogItem[];
  /** The items that have an open batch. */
  stockedItemIds: ReadonlySet<string>;
}

const NEW_ITEM_DEFAULTS = {
  category: '',
  lowStockThreshold: null,
  openedShelfLifeMinutes: null,
  frozenShelfLifeMinutes: null,
  thawedShelfLifeMinutes: null,
};

function toUnaccentedKey(text: string): string {
  return splitSearchTerms(text).join(' ');
}

function groupItems(items: readonly CatalogItem[], toKey: (name: string) => string) {
  const itemsByKey = new Map<string, CatalogItem[]>();
  for (const item of items) {
    const key = toKey(item.name);
    const group = itemsByKey.get(key) ?? [];
    group.push(item);
    itemsByKey.set(key, group);
  }
  return itemsByKey;
}

/** Returns a function that gives each category its first spelling, so `sauces` joins `Sauces`. */
function createCategoryMatcher(items: readonly CatalogItem[]): (category: string) => string {
  const categoriesByKey = new Map<string, string>();
  const matchSpelling = (category: string) => {
    const key = toUnaccentedKey(category) || category;
    const spelling = categoriesByKey.get(key) ?? category;
    categoriesByKey.set(key, spelling);
    return spelling;
  };
  // Sorted, so that the spelling does not depend on the order in which the items were read.
  for (const category of items.map((item) => item.category).sort()) matchSpelling(category);
  return matchSpelling;
}

function mergeFields(item: CatalogItem, csvItem: CsvItem): ItemFields {
  const lowStockThreshold = convertThreshold(item.lowStockThreshold, item.unit, csvItem.unit);
  const name = normalizeText(item.name) === csvItem.name ? item.name : csvItem.name;
  return itemFieldsSchema.parse({ ...item, lowStockThreshold, ...csvItem, name });
}

export function listChangedColumns(previousFields: ItemFields, fields: ItemFields): Column[] {
  return COLUMNS.filter((column) => String(previousFields[column]) !== String(fields[column]));
}

/** Matches the rows of `file` to items by name. Items that the file lacks are left as they are. */
export function reviewCatalogImport(file: CatalogFile, catalog: SiteCatalog): ImportReview {
  const items = catalog.items.filter(({ custom }) => !custom);
  const itemsByKey = groupItems(items, toItemKey);
  const itemsByUnaccentedKey = groupItems(items, toUnaccentedKey);
  const matchSpelling = createCategoryMatcher(items);
  const outcome: Pick<ImportReview, 'added' | 'changed' | 'unchanged' | 'refused'> = {
    added: [],
    changed: [],
    unchanged: [],
    refused: [...file.refusedRows],
  };

  function reviewNewItem(rowNumber: number, csvItem: CsvItem) {
    const { name, category = '' } = csvItem;
    if (itemsByUnaccentedKey.has(toUnaccentedKey(name))) {
      const message = `The catalog has an item that differs from ${quoteText(name)} only in its accents. Spell it the same way to update it, or use another name.`;
      outcome.refused.push({ rowNumber, name, message });
      return;
    }
    const fields = { ...NEW_ITEM_DEFAULTS, ...csvItem, category: matchSpelling(category) };
    outcome.added.push({ rowNumber, fields });
  }

  function reviewExistingItem(rowNumber: number, csvItem: CsvItem, item: CatalogItem) {
    const { name, unit, category = item.category } = csvItem;
    if (!canConvertUnit(item.unit, unit) && catalog.stockedItemIds.has(item.id)) {
      const message = `Unit: It can’t change from ${UNIT_NAMES[item.unit]} to ${UNIT_NAMES[unit]} while the item is in stock.`;
      outcome.refused.push({ rowNumber, name, message });
      return;
    }
    const isSameCategory = toItemKey(category) === toItemKey(item.category);
    const fields = mergeFields(item, {
      ...csvItem,
      category: isSameCategory ? item.category : matchSpelling(category),
    });
    if (!item.archived && listChangedColumns(item, fields).length === 0) {
      outcome.unchanged.push({ rowNumber, name });
      return;
    }
    const previousFields = itemFieldsSchema.parse(item);
    const isRestored = item.archived;
    outcome.changed.push({ rowNumber, itemId: item.id, fields, previousFields, isRestored });
  }

  for (const { rowNumber, item: csvItem } of file.rows) {
    const namesakes = itemsByKey.get(toItemKey(csvItem.name)) ?? [];
    const activeNamesakes = namesakes.filter(({ archived }) => !archived);
    const [item, otherItem] = activeNamesakes.length > 0 ? activeNamesakes : namesakes;
    if (otherItem) {
      const message = 'The catalog has several items with this name. Rename all but one there.';
      outcome.refused.push({ rowNumber, name: csvItem.name, message });
    } else if (item) {
      reviewExistingItem(rowNumber, csvItem, item);
    } else {
      reviewNewItem(rowNumber, csvItem);
    }
  }
  outcome.refused.sort((left, right) => left.rowNumber - right.rowNumber);

  return {
    ...outcome,
    fileError: file.fileError?.message ?? null,
    ignoredColumns: file.ignoredColumns,
    digest: deriveId(catalog.siteId, JSON.stringify(outcome)),
  };
}

/** Returns the items to write, or throws when they would differ from what was reviewed. */
export function buildImportedItems(
  file: CatalogFile,
  catalog: SiteCatalog,
  { reviewedDigest, now }: { reviewedDigest: string; now: number },
): CatalogItem[] {
  const { fileError, digest, added, changed } = reviewCatalogImport(file, catalog);
  if (fileError) throw new DomainError('invalid_file', fileError);
  if (digest !== reviewedDigest) {
    throw new DomainError('catalog_changed', `Digest is ${digest}, not ${reviewedDigest}`);
  }
  const commonFields = { siteId: catalog.siteId, archived: false, custom: false, updatedAt: now };
  return [
    ...added.map(({ fields }) => ({ ...fields, ...commonFields, id: generateId() })),
    ...changed.map(({ fields, itemId }) => ({ ...fields, ...commonFields, id: itemId })),
  ];
}
