import { groupBatchesByItem, type BatchGroup } from '../batches/itemGroups';
import type { Batch } from '../batches/schema';
import { canConvertUnit, memoizeByIdentity, selectFirst, type Unit } from '../common';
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

const findLastBatch = memoizeByIdentity(({ openBatches, closedBatches }: BatchGroup) => {
  let lastBatch: Batch | null = null;
  for (const batch of closedBatches.concat(openBatches).filter(isFreshPrep)) {
    if (!lastBatch || batch.createdAt >= lastBatch.createdAt) lastBatch = batch;
  }
  return lastBatch;
});

/** The newest prepared batch of each item, by item id. Memoized on the identity of `batches`. */
export const getLastBatches = memoizeByIdentity(
  (batches: ReadonlyMap<string, Batch>): ReadonlyMap<string, Batch> => {
    const lastBatches = new Map<string, Batch>();
    groupBatchesByItem(batches).forEach((group, itemId) => {
      const lastBatch = findLastBatch(group);
      if (lastBatch) lastBatches.set(itemId, lastBatch);
    });
    return lastBatches;
  },
);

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

/**
 * Lists the newest few of `items` that can be printed again with their last amount. They are
 * ordered by `earlierBatches`, a snapshot of `lastBatches`, so that a print moves no row.
 */
export function listRecentItems(
  items: readonly CatalogItem[],
  lastBatches: ReadonlyMap<string, Batch>,
  earlierBatches: ReadonlyMap<string, Batch>,
): CatalogItem[] {
  const candidates: { item: CatalogItem; printedAt: number }[] = [];
  items.forEach((item) => {
    const lastBatch = lastBatches.get(item.id);
    if (!lastBatch || !canConvertUnit(lastBatch.unit, item.unit)) return;
    candidates.push({ item, printedAt: earlierBatches.get(item.id)?.createdAt ?? 0 });
  });
  return selectFirst(
    candidates,
    RECENT_ITEM_COUNT,
    (left, right) => right.printedAt - left.printedAt,
  ).map(({ item }) => item);
}
