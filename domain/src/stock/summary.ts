import type { Batch } from '../batches/schema';
import { getBatchStatus } from '../batches/status';
import {
  compareKeys,
  DAY_MS,
  getEndOfDay,
  getSiteDate,
  selectFirst,
  type SiteZone,
} from '../common';
import type { ItemStock, StockRows } from './itemStock';
import { takeStockSnapshot, type StockSnapshot } from './snapshot';

export const STOCK_STATUS_FILTERS = ['expiringToday', 'within24h', 'expired', 'low'] as const;
export type StockStatusFilter = (typeof STOCK_STATUS_FILTERS)[number];

export interface StockSummary extends StockSnapshot {
  /** The last millisecond of today in site time. */
  endOfToday: number;
  /** The stock of each of `groups`. */
  stocks: readonly ItemStock[];
  /** The number of items that each filter lists. */
  itemCounts: Record<StockStatusFilter, number>;
  expiredBatchCount: number;
  mislabelledBatchCount: number;
}

function buildSummary(snapshot: StockSnapshot, endOfToday: number): StockSummary {
  const stocks = snapshot.groups.map(({ stock }) => stock);
  const endOf24Hours = snapshot.now + DAY_MS;
  const itemCounts = { expiringToday: 0, within24h: 0, expired: 0, low: 0 };
  let expiredBatchCount = 0;
  let mislabelledBatchCount = 0;

  stocks.forEach(({ nextExpiresAt, isLow, expiredCount, mislabelledCount }) => {
    if (nextExpiresAt <= endOfToday) itemCounts.expiringToday += 1;
    if (nextExpiresAt <= endOf24Hours) itemCounts.within24h += 1;
    if (expiredCount > 0) itemCounts.expired += 1;
    if (isLow) itemCounts.low += 1;
    expiredBatchCount += expiredCount;
    mislabelledBatchCount += mislabelledCount;
  });
  return { ...snapshot, endOfToday, stocks, itemCounts, expiredBatchCount, mislabelledBatchCount };
}

/** It affects only the time that the next summary takes. */
let lastSummary: StockSummary | undefined;

/**
 * Derives everything that Home and Stock show. Both tabs share one result, and after a mutation or
 * a tick only the affected items are recalculated.
 */
export function summarizeStock(rows: StockRows, now: number, zone: SiteZone): StockSummary {
  const endOfToday = getEndOfDay(getSiteDate(now, zone), zone);
  if (
    lastSummary?.items !== rows.items ||
    lastSummary.batches !== rows.batches ||
    lastSummary.now !== now ||
    lastSummary.endOfToday !== endOfToday
  ) {
    lastSummary = buildSummary(takeStockSnapshot(rows, now, lastSummary), endOfToday);
  }
  return lastSummary;
}

export function sortByExpiry(batches: readonly Batch[]): Batch[] {
  return [...batches].sort(
    (left, right) => left.expiresAt - right.expiresAt || compareKeys(left.id, right.id),
  );
}

/** Lists the `limit` unexpired batches that expire first. */
export function listUseFirstBatches(summary: StockSummary, limit: number): Batch[] {
  // Those batches can belong only to the `limit` items whose next expiry is earliest.
  const candidates = selectFirst(
    summary.groups.filter(({ stock }) => stock.activeCount > 0),
    limit,
    (left, right) => left.stock.nextExpiresAt - right.stock.nextExpiresAt,
  )
    .flatMap(({ openBatches }) => openBatches)
    .filter((batch) => getBatchStatus(batch, summary.now) === 'active');
  return sortByExpiry(candidates).slice(0, limit);
}

/** Lists the open batches that have expired, oldest first. */
export function listExpiredBatches(batches: StockRows['batches'], now: number): Batch[] {
  return sortByExpiry(
    [...batches.values()].filter((batch) => getBatchStatus(batch, now) === 'expired'),
  );
}
