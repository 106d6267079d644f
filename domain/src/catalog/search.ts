import { compareKeys, matchesSearchTerms, splitSearchTerms, toSearchKey } from '../common';
import type { CatalogItem } from './schema';

interface CatalogEntry {
  item: CatalogItem;
  nameKey: string;
}

/** The catalog's items in name order, with their search keys. One-off items are left out. */
export interface CatalogIndex {
  active: readonly CatalogEntry[];
  archived: readonly CatalogEntry[];
  /** The categories of active items, in name order. */
  categories: readonly string[];
}

export interface CatalogFilter {
  query: string;
  /** Null or absent matches every category. */
  category?: string | null;
  isArchived?: boolean;
}

// Transliteration dominates the cost of indexing, and an edit replaces only one row object.
const entriesByItem = new WeakMap<CatalogItem, CatalogEntry>();
const indexesByTable = new WeakMap<ReadonlyMap<string, CatalogItem>, CatalogIndex>();

function toNameKey(name: string): string {
  return toSearchKey(name).trim().replace(/\s+/g, ' ');
}

function getEntry(item: CatalogItem): CatalogEntry {
  const entry = entriesByItem.get(item) ?? { item, nameKey: toNameKey(item.name) };
  entriesByItem.set(item, entry);
  return entry;
}

function buildCatalogIndex(items: Iterable<CatalogItem>): CatalogIndex {
  const entries = Array.from(items)
    .filter((item) => !item.custom)
    .map(getEntry)
    .sort((left, right) => compareKeys(left.nameKey, right.nameKey));
  const active = entries.filter(({ item }) => !item.archived);
  const categories = [...new Set(active.map(({ item }) => item.category))]
    .filter(Boolean)
    .map((category) => ({ category, key: toNameKey(category) }))
    .sort((left, right) => compareKeys(left.key, right.key))
    .map(({ category }) => category);
  return { active, archived: entries.filter(({ item }) => item.archived), categories };
}

/** Memoized on the identity of `items`, so the map must not be mutated afterwards. */
export function getCatalogIndex(items: ReadonlyMap<string, CatalogItem>): CatalogIndex {
  const index = indexesByTable.get(items) ?? buildCatalogIndex(items.values());
  indexesByTable.set(items, index);
  return index;
}

/** Ignores accents, case and word order. Names that start with the first term come first. */
export function searchCatalog(
  index: CatalogIndex,
  { query, category = null, isArchived = false }: CatalogFilter,
): CatalogItem[] {
  const terms = splitSearchTerms(query);
  const firstTerm = terms[0] ?? '';
  const prefixMatches: CatalogItem[] = [];
  const otherMatches: CatalogItem[] = [];
  for (const { item, nameKey } of isArchived ? index.archived : index.active) {
    if (category !== null && item.category !== category) continue;
    if (!matchesSearchTerms(nameKey, terms)) continue;
    (nameKey.startsWith(firstTerm) ? prefixMatches : otherMatches).push(item);
  }
  return prefixMatches.concat(otherMatches);
}

/** Finds another item called `name`, ignoring accents, case and spacing. Active ones come first. */
export function findDuplicateItem(
  index: CatalogIndex,
  name: string,
  ownItemId?: string,
): CatalogItem | undefined {
  const key = toNameKey(name);
  const isDuplicate = ({ item, nameKey }: CatalogEntry) => nameKey === key && item.id !== ownItemId;
  return (index.active.find(isDuplicate) ?? index.archived.find(isDuplicate))?.item;
}

/** Returns the existing spelling of `category`, so that `sauces` does not split `Sauces`. */
export function matchCategory(index: CatalogIndex, category: string): string {
  if (index.categories.includes(category)) return category;
  const key = toNameKey(category);
  return index.categories.find((candidate) => toNameKey(candidate) === key) ?? category;
}

export function suggestCategories(index: CatalogIndex, text: string): readonly string[] {
  const terms = splitSearchTerms(text);
  return index.categories.filter((category) => matchesSearchTerms(toSearchKey(category), terms));
}
