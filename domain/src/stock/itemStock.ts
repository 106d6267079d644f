import type { Batch } from '../batches/schema';
import { listMissingAllergens } from '../batches/status';
import type { CatalogItem } from '../catalog/schema';
import { canConvertUnit, fromBaseAmount, toBaseAmount } from '../common';

/** The two tables that stock is derived from. */
export interface StockRows {
  items: ReadonlyMap<string, CatalogItem>;
  batches: ReadonlyMap<string, Batch>;
}

/** The totals of one item's open batches. It is flat, so a shallow comparison detects a change. */
export interface ItemStock {
  item: CatalogItem;
  /** In the item's unit, over the unexpired batches whose unit converts to it. */
  quantity: number;
  /** True when the item's whole stock is below its threshold. */
  isLow: boolean;
  activeCount: number;
  expiredCount: number;
  /** Unexpired batches that `quantity` leaves out, because their unit does not convert. */
  unconvertibleCount: number;
  /** Batches whose label lacks an allergen of the item. */
  mislabelledCount: number;
  /** The earliest expiry of an unexpired batch; `Infinity` without one. */
  nextExpiresAt: number;
  /** The earliest expiry of any batch; `Infinity` without one. */
  firstExpiresAt: number;
}

/** False for custom and archived items, which cannot be received and are never low. */
export function isInCatalog(item: CatalogItem): boolean {
  return !item.custom && !item.archived;
}

export function getActiveThreshold(item: CatalogItem): number | null {
  return isInCatalog(item) ? item.lowStockThreshold : null;
}

export function groupOpenBatches(batches: StockRows['batches']): Map<string, Batch[]> {
  const batchesByItemId = new Map<string, Batch[]>();
  // Without a JIT, forEach is faster than for...of, which allocates a result for each step.
  batches.forEach((batch) => {
    if (batch.closedAt !== null) return;
    const itemBatches = batchesByItemId.get(batch.itemId);
    if (itemBatches) itemBatches.push(batch);
    else batchesByItemId.set(batch.itemId, [batch]);
  });
  return batchesByItemId;
}

function isMislabelled(batch: Batch, item: CatalogItem): boolean {
  // This loop allocates nothing, and nearly every batch leaves it without a missing allergen.
  for (let index = 0; index < item.allergens.length; index += 1) {
    if (item.allergens[index] !== batch.allergensSnapshot[index]) {
      return listMissingAllergens(batch, item).length > 0;
    }
  }
  return false;
}

/** `openBatches` must all belong to `item`. */
export function calculateItemStock(
  item: CatalogItem,
  openBatches: readonly Batch[],
  now: number,
): ItemStock {
  let baseAmount = 0;
  let expiredCount = 0;
  let unconvertibleCount = 0;
  let mislabelledCount = 0;
  let nextExpiresAt = Infinity;
  let firstExpiresAt = Infinity;

  for (const batch of openBatches) {
    const { expiresAt, unit } = batch;
    if (expiresAt < firstExpiresAt) firstExpiresAt = expiresAt;
    if (isMislabelled(batch, item)) mislabelledCount += 1;
    if (now > expiresAt || batch.status === 'expired') {
      expiredCount += 1;
      continue;
    }
    if (expiresAt < nextExpiresAt) nextExpiresAt = expiresAt;
    if (unit === item.unit || canConvertUnit(unit, item.unit)) {
      baseAmount += toBaseAmount(batch.remaining, unit);
    } else {
      unconvertibleCount += 1;
    }
  }

  const threshold = getActiveThreshold(item);
  return {
    item,
    quantity: fromBaseAmount(baseAmount, item.unit),
    isLow: threshold !== null && baseAmount < toBaseAmount(threshold, item.unit),
    activeCount: openBatches.length - expiredCount,
    expiredCount,
    unconvertibleCount,
    mislabelledCount,
    nextExpiresAt,
    firstExpiresAt,
  };
}
