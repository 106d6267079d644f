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

/** An item's totals, with the batches that they cover. */
export interface StockGroup {
  stock: ItemStock;
  /** In no particular order. */
  openBatches: Batch[];
}

/** It repeats the item's fields, so that adding a batch reads one object. */
function createTotals(item: CatalogItem) {
  return {
    openBatches: [] as Batch[],
    allergens: item.allergens,
    unit: item.unit,
    unitAmount: toBaseAmount(1, item.unit),
    baseAmount: 0,
    firstExpiresAt: Infinity,
    nextExpiresAt: Infinity,
    expiredCount: 0,
    unconvertibleCount: 0,
    mislabelledCount: 0,
    item,
  };
}

type Totals = ReturnType<typeof createTotals>;

// This loop runs for every batch at start, without a JIT on the phone. For the usual batch, which
// has its item's unit and allergens, it avoids iterators and calls to the domain's functions.
function addBatches(totalsByItemId: Map<string, Totals>, batches: readonly Batch[], now: number) {
  const batchCount = batches.length;
  for (let index = 0; index < batchCount; index += 1) {
    const batch = batches[index] as Batch;
    const totals = batch.closedAt === null && totalsByItemId.get(batch.itemId);
    if (!totals) continue;
    const { expiresAt, unit, allergensSnapshot } = batch;
    const { allergens } = totals;
    totals.openBatches.push(batch);

    let unmatchedIndex = allergens.length - 1;
    while (unmatchedIndex >= 0 && allergens[unmatchedIndex] === allergensSnapshot[unmatchedIndex]) {
      unmatchedIndex -= 1;
    }
    if (unmatchedIndex >= 0 && listMissingAllergens(batch, totals.item).length > 0) {
      totals.mislabelledCount += 1;
    }

    if (expiresAt < totals.firstExpiresAt) totals.firstExpiresAt = expiresAt;
    if (now > expiresAt || batch.status === 'expired') {
      totals.expiredCount += 1;
      continue;
    }
    if (expiresAt < totals.nextExpiresAt) totals.nextExpiresAt = expiresAt;
    if (unit === totals.unit) {
      totals.baseAmount += Math.round(batch.remaining * totals.unitAmount);
    } else if (canConvertUnit(unit, totals.unit)) {
      totals.baseAmount += toBaseAmount(batch.remaining, unit);
    } else {
      totals.unconvertibleCount += 1;
    }
  }
}

function toStockGroup(totals: Totals): StockGroup {
  const { item, unit, openBatches, baseAmount, expiredCount } = totals;
  const threshold = getActiveThreshold(item);
  const stock = {
    item,
    quantity: fromBaseAmount(baseAmount, unit),
    isLow: threshold !== null && baseAmount < toBaseAmount(threshold, unit),
    activeCount: openBatches.length - expiredCount,
    expiredCount,
    unconvertibleCount: totals.unconvertibleCount,
    mislabelledCount: totals.mislabelledCount,
    nextExpiresAt: totals.nextExpiresAt,
    firstExpiresAt: totals.firstExpiresAt,
  };
  return { stock, openBatches };
}

/**
 * Returns a group for each of `items`, ignoring closed batches and those of other items. It reads
 * `batches` once and in order, since reading them item by item misses the CPU's cache.
 */
export function calculateStockGroups(
  items: readonly CatalogItem[],
  batches: readonly Batch[],
  now: number,
): StockGroup[] {
  const totalsByItemId = new Map<string, Totals>();
  items.forEach((item) => totalsByItemId.set(item.id, createTotals(item)));
  addBatches(totalsByItemId, batches, now);
  return [...totalsByItemId.values()].map(toStockGroup);
}

export function calculateItemStock(
  item: CatalogItem,
  batches: readonly Batch[],
  now: number,
): ItemStock {
  const totals = createTotals(item);
  addBatches(new Map([[item.id, totals]]), batches, now);
  return toStockGroup(totals).stock;
}
