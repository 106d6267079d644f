import {
  generateLabelCode,
  hasPermission,
  type CatalogItem,
  type PrintAmount,
} from '@lidmark/domain';
import { router } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import type { CatalogSearch } from '../../hooks/useCatalogSearch';
import { usePrinterConfig } from '../../hooks/usePrinterStatus';
import { usePrintNewBatches } from '../../hooks/usePrintNewBatches';
import { useUser } from '../../hooks/useSession';
import { CatalogFilters, NoMatchView } from '../catalog/CatalogFilters';
import { getItemKey } from '../catalog/SearchableItemList';
import { EmptyView, GroupedList } from '../ui';
import { NoPrinterBanner } from './NoPrinterBanner';
import { PrintItemRow } from './PrintItemRow';

interface PrintItemListProps {
  search: CatalogSearch;
  recentItems: readonly CatalogItem[];
  selectedItemId: string | undefined;
  onSelect: (itemId: string) => void;
}

function EmptyCatalogView() {
  const canAddItems = hasPermission(useUser(), 'editCatalog');
  return (
    <EmptyView
      illustration="catalog"
      title="No catalog items yet – add one or print a custom item"
      message={canAddItems ? undefined : 'A manager adds items to the catalog.'}
      action={
        canAddItems
          ? { label: 'Add item', onPress: () => router.navigate('/catalog/new') }
          : undefined
      }
    />
  );
}

export function PrintItemList({
  search,
  recentItems,
  selectedItemId,
  onSelect,
}: PrintItemListProps) {
  const { services, syncNow } = useAppRuntime();
  const hasPrinter = usePrinterConfig() !== null;
  const printNewBatches = usePrintNewBatches();
  const { results, query } = search;
  const isSearching = query.trim() !== '';
  const isCatalogEmpty = search.index.active.length === 0;

  const sections = useMemo(
    () => [
      { key: 'recent', title: 'Recent', items: recentItems },
      {
        key: 'others',
        title: isSearching ? 'Matching items' : 'All items',
        items: results.filter((item) => !recentItems.includes(item)),
      },
    ],
    [recentItems, results, isSearching],
  );

  const renderItem = useCallback(
    (item: CatalogItem) => {
      function printAtOnce(amount: PrintAmount) {
        const labelCode = generateLabelCode(services.getRandomBytes);
        return printNewBatches([{ ...amount, subject: { item }, labelCode }]);
      }
      return (
        <PrintItemRow
          item={item}
          isSelected={item.id === selectedItemId}
          onSelect={onSelect}
          onPrint={recentItems.includes(item) ? printAtOnce : undefined}
        />
      );
    },
    [recentItems, selectedItemId, onSelect, printNewBatches, services],
  );

  return (
    <>
      {!isCatalogEmpty && <CatalogFilters search={search} />}
      <GroupedList
        sections={sections}
        getKey={getItemKey}
        renderItem={renderItem}
        header={hasPrinter ? undefined : <NoPrinterBanner />}
        empty={isCatalogEmpty ? <EmptyCatalogView /> : <NoMatchView search={search} />}
        onRefresh={syncNow}
      />
    </>
  );
}
