import {
  getCatalogIndex,
  searchCatalog,
  type CatalogIndex,
  type CatalogItem,
} from '@lidmark/domain';
import { useMemo, useState } from 'react';
import { useRows } from './useRows';

export interface CatalogSearch {
  query: string;
  setQuery(query: string): void;
  /** Null selects every category. */
  category: string | null;
  setCategory(category: string | null): void;
  clearFilters(): void;
  /** The matching items. One-off items never match. */
  results: CatalogItem[];
  index: CatalogIndex;
}

export function useCatalogIndex(): CatalogIndex {
  return getCatalogIndex(useRows('items'));
}

/** Holds a search over the active items of the catalog, or over the archived ones. */
export function useCatalogSearch({ isArchived = false } = {}): CatalogSearch {
  const index = useCatalogIndex();
  const [query, setQuery] = useState('');
  const [chosenCategory, setCategory] = useState<string | null>(null);
  // A category disappears with its last item, and its chip with it.
  const isCategoryOffered = !isArchived && index.categories.includes(chosenCategory ?? '');
  const category = isCategoryOffered ? chosenCategory : null;
  // Not deferred: a list that caught up later could move another item under the user's finger.
  const results = useMemo(
    () => searchCatalog(index, { query, category, isArchived }),
    [index, query, category, isArchived],
  );

  function clearFilters() {
    setQuery('');
    setCategory(null);
  }

  return { query, setQuery, category, setCategory, clearFilters, results, index };
}
