import { groupBatchesByItem, type BatchGroup } from '../batches/itemGroups';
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
import { getItemStock, type ItemStock, type StockRows } from './itemStock';

export const STOCK_STATUS_FILTERS = ['expiringToday', 'within24h', 'expired', 'low'] as const;
export type StockStatusFilter = (typeof STOCK_STATUS_FILTERS)[number];

export interface StockSummary {
  now: number;
  /** The last millisecond of today in site time. */
  endOfToday: number;
  /** Every item that has an open batch or is low: earliest expiry first, then by name. */
  stocks: readonly ItemStock[];
  groupsByItemId: ReadonlyMap<string, BatchGroup>;
  /** The number of items that each filter lists. */
  itemCounts: Record<StockStatusFilter, number>;
  expiredBatchCount: number;
  mislabelledBatchCount: number;
}

export function compareByFirstExpiry(left: ItemStock, right: ItemStock): number {
  if (left.firstExpiresAt === right.firstExpiresAt) {
    return compareKeys(left.item.name, right.item.name);
  }
  return left.firstExpiresAt < right.firstExpiresAt ? -1 : 1;
}

function buildSummary({ items, batches }: StockRows, now: number, zone: SiteZone): StockSummary {
  const endOfToday = getEndOfDay(getSiteDate(now, zone), zone);
  const groupsByItemId = groupBatchesByItem(batches);
  const stocks: ItemStock[] = [];
  const itemCounts = { expiringToday: 0, within24h: 0, expired: 0, low: 0 };
  let expiredBatchCount = 0;
  let mislabelledBatchCount = 0;

  items.forEach((item) => {
    const stock = getItemStock(item, groupsByItemId.get(item.id), now);
    if (stock.activeCount + stock.expiredCount === 0 && !stock.isLow) return;
    stocks.push(stock);
    if (stock.nextExpiresAt <= endOfToday) itemCounts.expiringToday += 1;
    if (stock.nextExpiresAt <= now + DAY_MS) itemCounts.within24h += 1;
    if (stock.expiredCount > 0) itemCounts.expired += 1;
    if (stock.isLow) itemCounts.low += 1;
    expiredBatchCount += stock.expiredCount;
    mislabelledBatchCount += stock.mislabelledCount;
  });

  return {
    now,
    endOfToday,
    stocks: stocks.sort(compareByFirstExpiry),
    groupsByItemId,
    itemCounts,
    expiredBatchCount,
    mislabelledBatchCount,
  };
}

const lastResultsByTable = new WeakMap<
  StockRows['batches'],
  { items: StockRows['items']; zone: SiteZone; summary: StockSummary }
>();

/**
 * Derives everything that Home and Stock show, in time linear in the number of batches. Memoized on
 * the identity of the tables, so that both tabs share one result.
 */
export function summarizeStock(rows: StockRows, now: number, zone: SiteZone): StockSummary {
  const { items, batches } = rows;
  const last = lastResultsByTable.get(batches);
  if (last?.items === items && last.zone === zone && last.summary.now === now) return last.summary;
  const summary = buildSummary(rows, now, zone);
  lastResultsByTable.set(batches, { items, zone, summary });
  return summary;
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
    summary.stocks.filter((stock) => stock.activeCount > 0),
    limit,
    (left, right) => left.nextExpiresAt - right.nextExpiresAt,
  )
    .flatMap((stock) => summary.groupsByItemId.get(stock.item.id)?.openBatches ?? [])
    .filter((batch) => getBatchStatus(batch, summary.now) === 'active');
  return sortByExpiry(candidates).slice(0, limit);
}

/** Lists the open batches that have expired, oldest first. */
export function listExpiredBatches(batches: StockRows['batches'], now: number): Batch[] {
  return sortByExpiry(
    [...batches.values()].filter((batch) => getBatchStatus(batch, now) === 'expired'),
  );
}
