import { formatCount, STORAGE_NAMES, type CatalogItem } from '@lidmark/domain';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useCatalogIndex, useCatalogSearch } from '../../hooks/useCatalogSearch';
import { EmptyView, GroupedList, ListItem, SegmentTabs } from '../ui';
import { CatalogFilters, NoMatchView } from './CatalogFilters';
import { STORAGE_ICONS } from './ItemFormFields';
import { ItemSummary } from './ItemSummary';
import { getItemKey } from './SearchableItemList';

const VIEWS = [
  { value: 'active', label: 'In use' },
  { value: 'archived', label: 'Archived' },
] as const;

function renderItem(item: CatalogItem) {
  return (
    <ListItem
      title={item.name}
      subtitle={<ItemSummary item={item} detail={STORAGE_NAMES[item.storage]} />}
      icon={STORAGE_ICONS[item.storage]}
      onPress={() => router.navigate(`/catalog/${item.id}`)}
    />
  );
}

export function CatalogList() {
  const { syncNow } = useAppRuntime();
  const index = useCatalogIndex();
  const [view, setView] = useState<'active' | 'archived'>('active');
  const hasArchive = index.archived.length > 0;
  const isArchived = hasArchive && view === 'archived';
  const search = useCatalogSearch({ isArchived });
  const { results, category } = search;
  const isEmpty = !isArchived && index.active.length === 0;

  const sections = useMemo(
    () => [
      {
        key: 'items',
        title: category ?? (isArchived ? 'Archived items' : 'All items'),
        detail: formatCount(results.length, 'item'),
        items: results,
      },
    ],
    [results, category, isArchived],
  );

  return (
    <>
      {hasArchive && <SegmentTabs options={VIEWS} value={view} onChange={setView} />}
      {!isEmpty && <CatalogFilters search={search} hasCategories={!isArchived} />}
      <GroupedList
        sections={sections}
        getKey={getItemKey}
        renderItem={renderItem}
        onRefresh={syncNow}
        empty={
          isEmpty ? (
            <EmptyView
              illustration="catalog"
              title="No catalog items yet – add one or print a custom item"
              message="Have a list already? Import it from a spreadsheet."
            />
          ) : (
            <NoMatchView search={search} />
          )
        }
      />
    </>
  );
}
