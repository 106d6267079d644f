import type { Batch } from '../batches/schema';
import { getBatchStatus } from '../batches/status';
import type { CatalogItem } from '../catalog/schema';
import {
  DAY_MS,
  matchesSearchTerms,
  memoizeByIdentity,
  splitSearchTerms,
  STORAGE_TYPES,
  toSearchKey,
} from '../common';
import { calculateItemStock, type ItemStock, type StockGroup } from './itemStock';
import { compareByFirstExpiry } from './snapshot';
import { STOCK_STATUS_FILTERS, type StockSummary } from './summary';

export const STOCK_FILTERS = ['all', ...STOCK_STATUS_FILTERS, ...STORAGE_TYPES] as const;
export type StockFilter = (typeof STOCK_FILTERS)[number];

// Transliteration dominates the cost of a search, and an edit replaces only one row object.
const getSearchKey = memoizeByIdentity((item: CatalogItem) => toSearchKey(item.name));

/** Keeps the items with a matching batch, and totals only those batches. */
function narrowGroups(
  groups: readonly StockGroup[],
  now: number,
  isMatch: (batch: Batch) => boolean,
): StockGroup[] {
  const narrowedGroups: StockGroup[] = [];
  for (const group of groups) {
    const openBatches = group.openBatches.filter(isMatch);
    if (openBatches.length === 0) continue;
    if (openBatches.length === group.openBatches.length) {
      narrowedGroups.push(group);
    } else {
      const { item, isLow } = group.stock;
      const stock = { ...calculateItemStock(item, openBatches, now), isLow };
      narrowedGroups.push({ stock, openBatches });
    }
  }
  return narrowedGroups;
}

function listExpiringGroups({ groups, now }: StockSummary, latestExpiry: number): StockGroup[] {
  return narrowGroups(
    groups.filter(({ stock }) => stock.nextExpiresAt <= latestExpiry),
    now,
    (batch) => batch.expiresAt <= latestExpiry && getBatchStatus(batch, now) === 'active',
  ).sort(compareByFirstExpiry);
}

function filterGroups(summary: StockSummary, filter: Exclude<StockFilter, 'all'>): StockGroup[] {
  const { groups, now, endOfToday } = summary;
  switch (filter) {
    case 'low':
      return groups.filter(({ stock }) => stock.isLow);
    case 'expiringToday':
      return listExpiringGroups(summary, endOfToday);
    case 'within24h':
      return listExpiringGroups(summary, now + DAY_MS);
    case 'expired':
      return narrowGroups(
        groups.filter(({ stock }) => stock.expiredCount > 0),
        now,
        (batch) => getBatchStatus(batch, now) === 'expired',
      );
    default:
      return [
        ...narrowGroups(groups, now, (batch) => batch.storage === filter),
        ...groups.filter(
          ({ stock, openBatches }) => openBatches.length === 0 && stock.item.storage === filter,
        ),
      ].sort(compareByFirstExpiry);
  }
}

/** An expiry or storage filter applies to batches, so each row totals only its matching batches. */
export function filterStock(summary: StockSummary, filter: StockFilter): readonly ItemStock[] {
  if (filter === 'all') return summary.stocks;
  return filterGroups(summary, filter).map(({ stock }) => stock);
}

/** Ignores accents, case and word order, and keeps the order of `stocks`. */
export function searchStock(stocks: readonly ItemStock[], query: string): readonly ItemStock[] {
  const terms = splitSearchTerms(query);
  if (terms.length === 0) return stocks;
  return stocks.filter(({ item }) => matchesSearchTerms(getSearchKey(item), terms));
}
