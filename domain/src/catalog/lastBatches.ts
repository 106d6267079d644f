import type { Batch } from '../batches/schema';
import { canConvertUnit, memoizeByIdentity, memoizeIncrementally, type Unit } from '../common';
import type { CatalogItem, ItemFields } from './schema';

export interface PrintAmount {
  /** The total of the batch, over all of its containers. */
  quantity: number;
  unit: Unit;
  copies: number;
}

const RECENT_ITEM_COUNT = 4;

const DEFAULT_QUANTITIES: Record<Unit, number> = {
  g: 500,
  kg: 1,
  ml: 500,
  l: 1,
  portion: 1,
  each: 1,
};

/** A successor holds only what was left of its parent, and a misprint was never made. */
function isFreshPrep(batch: Batch): boolean {
  return batch.source === 'prep' && batch.parentId === null && batch.discardReason !== 'misprint';
}

/** The newest prepared batch of each item, by item id. */
type LastBatches = ReadonlyMap<string, Batch>;

function putNewerBatches(lastBatches: Map<string, Batch>, batches: readonly Batch[]): LastBatches {
  batches.forEach((batch) => {
    if (!isFreshPrep(batch)) return;
    const lastBatch = lastBatches.get(batch.itemId);
    if (!lastBatch || batch.createdAt >= lastBatch.createdAt) lastBatches.set(batch.itemId, batch);
  });
  return lastBatches;
}

export const getLastBatches = memoizeIncrementally<Batch, LastBatches>({
  calculate: (batches) => putNewerBatches(new Map(), batches),
  update(previous, { removedRows, addedRows }) {
    const removedLastBatches = [...removedRows].filter(
      (batch) => previous.get(batch.itemId) === batch,
    );
    const lastBatches = new Map(previous);
    for (const { itemId } of removedLastBatches) lastBatches.delete(itemId);
    putNewerBatches(lastBatches, addedRows);
    // Without a replacement that is as new, an item's last batch could be any row of the table.
    const isComplete = removedLastBatches.every(
      ({ itemId, createdAt }) => (lastBatches.get(itemId)?.createdAt ?? -Infinity) >= createdAt,
    );
    return isComplete ? lastBatches : null;
  },
});

/** The amount of `lastBatch`, or a default when there is none or its unit no longer converts. */
export function getUsualAmount(
  item: Pick<ItemFields, 'unit'>,
  lastBatch: Batch | undefined,
): PrintAmount {
  if (lastBatch && canConvertUnit(lastBatch.unit, item.unit)) {
    return { quantity: lastBatch.quantity, unit: lastBatch.unit, copies: lastBatch.containerCount };
  }
  return { quantity: DEFAULT_QUANTITIES[item.unit], unit: item.unit, copies: 1 };
}

/** Memoized on both arguments, neither of which a mutation changes. */
const getPrintTimeSorter = memoizeByIdentity((lastBatches: LastBatches) =>
  memoizeByIdentity((items: readonly CatalogItem[]) =>
    items
      .map((item) => ({ item, printedAt: lastBatches.get(item.id)?.createdAt ?? 0 }))
      .sort((left, right) => right.printedAt - left.printedAt),
  ),
);

/**
 * Lists the newest few of `items` that can be printed again with their last amount. They are
 * ordered by `earlierBatches`, a snapshot of `lastBatches`, so that a print moves no row.
 */
export function listRecentItems(
  items: readonly CatalogItem[],
  lastBatches: LastBatches,
  earlierBatches: LastBatches,
): CatalogItem[] {
  const recentItems: CatalogItem[] = [];
  for (const { item } of getPrintTimeSorter(earlierBatches)(items)) {
    const lastBatch = lastBatches.get(item.id);
    if (lastBatch && canConvertUnit(lastBatch.unit, item.unit)) recentItems.push(item);
    if (recentItems.length === RECENT_ITEM_COUNT) break;
  }
  return recentItems;
}
