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
import { calculateItemStock, type ItemStock } from './itemStock';
import { compareByFirstExpiry, STOCK_STATUS_FILTERS, type StockSummary } from './summary';

export const STOCK_FILTERS = ['all', ...STOCK_STATUS_FILTERS, ...STORAGE_TYPES] as const;
export type StockFilter = (typeof STOCK_FILTERS)[number];

// Transliteration dominates the cost of a search, and an edit replaces only one row object.
const getSearchKey = memoizeByIdentity((item: CatalogItem) => toSearchKey(item.name));

/** Keeps the items with a matching batch, and totals only those batches. */
function narrowStocks(
  { groupsByItemId, now }: StockSummary,
  stocks: readonly ItemStock[],
  isMatch: (batch: Batch) => boolean,
): ItemStock[] {
  const narrowedStocks: ItemStock[] = [];
  for (const stock of stocks) {
    const batches = groupsByItemId.get(stock.item.id)?.openBatches ?? [];
    const matches = batches.filter(isMatch);
    if (matches.length === 0) continue;
    narrowedStocks.push(
      matches.length === batches.length
        ? stock
        : { ...calculateItemStock(stock.item, matches, now), isLow: stock.isLow },
    );
  }
  return narrowedStocks;
}

function listExpiringStocks(summary: StockSummary, latestExpiry: number): ItemStock[] {
  return narrowStocks(
    summary,
    summary.stocks.filter((stock) => stock.nextExpiresAt <= latestExpiry),
    (batch) => batch.expiresAt <= latestExpiry && getBatchStatus(batch, summary.now) === 'active',
  ).sort(compareByFirstExpiry);
}

/** An expiry or storage filter applies to batches, so each row totals only its matching batches. */
export function filterStock(summary: StockSummary, filter: StockFilter): readonly ItemStock[] {
  const { stocks, now, endOfToday } = summary;
  switch (filter) {
    case 'all':
      return stocks;
    case 'low':
      return stocks.filter((stock) => stock.isLow);
    case 'expiringToday':
      return listExpiringStocks(summary, endOfToday);
    case 'within24h':
      return listExpiringStocks(summary, now + DAY_MS);
    case 'expired':
      return narrowStocks(
        summary,
        stocks.filter((stock) => stock.expiredCount > 0),
        (batch) => getBatchStatus(batch, now) === 'expired',
      );
    default:
      return [
        ...narrowStocks(summary, stocks, (batch) => batch.storage === filter),
        ...stocks.filter(
          ({ item, firstExpiresAt }) => firstExpiresAt === Infinity && item.storage === filter,
        ),
      ].sort(compareByFirstExpiry);
  }
}

/** Ignores accents, case and word order, and keeps the order of `stocks`. */
export function searchStock(stocks: readonly ItemStock[], query: string): readonly ItemStock[] {
  const terms = splitSearchTerms(query);
  if (terms.length === 0) return stocks;
  return stocks.filter(({ item }) => matchesSearchTerms(getSearchKey(item), terms));
}
