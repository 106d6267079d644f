import {
  calculateItemStock,
  canConvertUnit,
  getBatchStatus,
  listOpenItemBatches,
  sortByExpiry,
  UNIT_NAMES,
  type Batch,
  type CatalogItem,
} from '@lidmark/domain';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useNow } from '../../hooks/useNow';
import { useRows } from '../../hooks/useRows';
import { BatchRow } from '../batch/BatchRow';
import { AlertBanner, EmptyView, GroupedList, type ListSection } from '../ui';
import { AllergenWarningBanner } from './AllergenWarningBanner';
import { DangerLink } from './DangerLink';
import { ItemStockCard } from './ItemStockCard';
import { formatBatchCount } from './stockText';

export function getBatchId(batch: Batch): string {
  return batch.id;
}

function renderBatch(batch: Batch) {
  return <BatchRow batch={batch} titleSource="code" />;
}

function buildSections(item: CatalogItem, batches: Batch[], now: number): ListSection<Batch>[] {
  const active = batches.filter((batch) => getBatchStatus(batch, now) === 'active');
  return [
    { title: 'Expired', items: batches.filter((batch) => getBatchStatus(batch, now) !== 'active') },
    {
      title: 'Use in this order',
      items: active.filter(({ unit }) => canConvertUnit(unit, item.unit)),
    },
    {
      title: 'Not in the total',
      items: active.filter(({ unit }) => !canConvertUnit(unit, item.unit)),
    },
  ].map(({ title, items }) => ({
    key: title,
    title,
    detail: formatBatchCount(items.length),
    items,
  }));
}

/** One item's total and its open batches in use-first order. */
export function ItemBatches({ item }: { item: CatalogItem }) {
  const { syncNow } = useAppRuntime();
  const allBatches = useRows('batches');
  const now = useNow();
  const batches = useMemo(
    () => sortByExpiry(listOpenItemBatches(allBatches.values(), item.id)),
    [allBatches, item.id],
  );
  const stock = useMemo(() => calculateItemStock(item, batches, now), [item, batches, now]);
  const sections = useMemo(() => buildSections(item, batches, now), [item, batches, now]);

  return (
    <GroupedList
      sections={sections}
      getKey={getBatchId}
      renderItem={renderBatch}
      onRefresh={syncNow}
      header={
        <>
          <AllergenWarningBanner batchCount={stock.mislabelledCount} itemId={item.id} />
          {stock.expiredCount > 0 && (
            <DangerLink
              title={`${formatBatchCount(stock.expiredCount)} expired`}
              message="Do not use. Tap to discard."
              onPress={() => router.navigate(`/stock/expired?itemId=${item.id}`)}
            />
          )}
          <ItemStockCard stock={stock} />
          {stock.unconvertibleCount > 0 && (
            <AlertBanner
              tone="warning"
              title={`${formatBatchCount(stock.unconvertibleCount)} in a different unit`}
              message={`This item is now counted in ${UNIT_NAMES[item.unit]}. Batches labelled in another unit can still be used, but can’t be added to the total.`}
            />
          )}
        </>
      }
      empty={
        <EmptyView illustration="stock" title="No stock" message="Nothing of this item is left." />
      }
    />
  );
}
