import type { CatalogItem } from '@lidmark/domain';
import { useMemo, type ReactNode } from 'react';
import { useCatalogSearch } from '../../hooks/useCatalogSearch';
import { EmptyView, GroupedList } from '../ui';
import { CatalogFilters, NoMatchView } from './CatalogFilters';

export function getItemKey(item: CatalogItem): string {
  return item.id;
}

/** The body of a sheet that chooses among the active items. Memoize `renderItem`. */
export function SearchableItemList({
  renderItem,
}: {
  renderItem: (item: CatalogItem) => ReactNode;
}) {
  const search = useCatalogSearch();
  const sections = useMemo(() => [{ key: 'items', items: search.results }], [search.results]);

  if (search.index.active.length === 0) {
    return (
      <EmptyView
        illustration="catalog"
        title="No catalog items yet"
        message="A manager adds them in More → Catalog."
      />
    );
  }
  return (
    <>
      <CatalogFilters search={search} />
      <GroupedList
        sections={sections}
        getKey={getItemKey}
        renderItem={renderItem}
        empty={<NoMatchView search={search} />}
      />
    </>
  );
}
