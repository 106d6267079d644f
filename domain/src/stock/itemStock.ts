import type { BatchGroup } from '../batches/itemGroups';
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

/** False for custom and archived items, which are not offered for new stock and are never low. */
export function isInCatalog(item: CatalogItem): boolean {
  return !item.custom && !item.archived;
}

export function getActiveThreshold(item: CatalogItem): number | null {
  return isInCatalog(item) ? item.lowStockThreshold : null;
}

/** `openBatches` must all belong to `item`. */
export function calculateItemStock(
  item: CatalogItem,
  openBatches: readonly Batch[],
  now: number,
): ItemStock {
  const { allergens, unit: itemUnit } = item;
  const allergenCount = allergens.length;
  const unitAmount = toBaseAmount(1, itemUnit);
  let baseAmount = 0;
  let expiredCount = 0;
  let unconvertibleCount = 0;
  let mislabelledCount = 0;
  let nextExpiresAt = Infinity;
  let firstExpiresAt = Infinity;

  // This loop runs for every open batch at start, without a JIT on the phone. For the
  // usual batch, which has its item's unit and allergens, it avoids iterators and function calls.
  for (let index = 0; index < openBatches.length; index += 1) {
    const batch = openBatches[index] as Batch;
    const { expiresAt, unit, allergensSnapshot } = batch;

    let matchCount = 0;
    while (matchCount < allergenCount && allergens[matchCount] === allergensSnapshot[matchCount]) {
      matchCount += 1;
    }
    if (matchCount < allergenCount && listMissingAllergens(batch, item).length > 0) {
      mislabelledCount += 1;
    }

    if (expiresAt < firstExpiresAt) firstExpiresAt = expiresAt;
    if (now > expiresAt || batch.status === 'expired') {
      expiredCount += 1;
      continue;
    }
    if (expiresAt < nextExpiresAt) nextExpiresAt = expiresAt;
    if (unit === itemUnit) baseAmount += Math.round(batch.remaining * unitAmount);
    else if (canConvertUnit(unit, itemUnit)) baseAmount += toBaseAmount(batch.remaining, unit);
    else unconvertibleCount += 1;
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

const lastResultsByItem = new WeakMap<
  CatalogItem,
  { openBatches: readonly Batch[]; now: number; stock: ItemStock }
>();

const NO_BATCHES: readonly Batch[] = [];

/**
 * `calculateItemStock`, memoized per item: a mutation replaces only the rows that it changes, and
 * time changes the result only when it passes the item's next expiry.
 */
export function getItemStock(
  item: CatalogItem,
  group: BatchGroup | undefined,
  now: number,
): ItemStock {
  const openBatches = group?.openBatches ?? NO_BATCHES;
  const last = lastResultsByItem.get(item);
  const isCurrent = last !== undefined && now >= last.now && now <= last.stock.nextExpiresAt;
  if (isCurrent && last.openBatches === openBatches) return last.stock;
  const stock = calculateItemStock(item, openBatches, now);
  lastResultsByItem.set(item, { openBatches, now, stock });
  return stock;
}
