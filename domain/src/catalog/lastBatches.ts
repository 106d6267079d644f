import type { Batch } from '../batches/schema';
import { canConvertUnit, type Unit } from '../common';
import type { CatalogItem, ItemFields } from './schema';

export interface PrintAmount {
  /** The total of the batch, over all of its containers. */
  quantity: number;
  unit: Unit;
  copies: number;
}

const DEFAULT_QUANTITIES: Record<Unit, number> = {
  g: 500,
  kg: 1,
  ml: 500,
  l: 1,
  portion: 1,
  each: 1,
};

const lastBatchesByTable = new WeakMap<ReadonlyMap<string, Batch>, ReadonlyMap<string, Batch>>();

/** A successor holds only what was left of its parent, and a misprint was never made. */
function isFreshPrep(batch: Batch): boolean {
  return batch.source === 'prep' && batch.parentId === null && batch.discardReason !== 'misprint';
}

function findLastBatches(batches: Iterable<Batch>): Map<string, Batch> {
  const lastBatches = new Map<string, Batch>();
  for (const batch of batches) {
    if (!isFreshPrep(batch)) continue;
    const lastBatch = lastBatches.get(batch.itemId);
    if (!lastBatch || batch.createdAt >= lastBatch.createdAt) lastBatches.set(batch.itemId, batch);
  }
  return lastBatches;
}

/** The newest prepared batch of each item, by item id. Memoized on the identity of `batches`. */
export function getLastBatches(batches: ReadonlyMap<string, Batch>): ReadonlyMap<string, Batch> {
  const lastBatches = lastBatchesByTable.get(batches) ?? findLastBatches(batches.values());
  lastBatchesByTable.set(batches, lastBatches);
  return lastBatches;
}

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
 * Lists those of `items` that can be printed again with their last amount. The order is newest
 * first by `earlierBatches`, a snapshot of `lastBatches`, so that a print moves no row.
 */
export function listRecentItems(
  items: readonly CatalogItem[],
  lastBatches: ReadonlyMap<string, Batch>,
  earlierBatches: ReadonlyMap<string, Batch>,
): CatalogItem[] {
  const entries: { item: CatalogItem; printedAt: number }[] = [];
  for (const item of items) {
    const lastBatch = lastBatches.get(item.id);
    if (!lastBatch || !canConvertUnit(lastBatch.unit, item.unit)) continue;
    entries.push({ item, printedAt: earlierBatches.get(item.id)?.createdAt ?? 0 });
  }
  return entries.sort((left, right) => right.printedAt - left.printedAt).map(({ item }) => item);
}
