import type { CatalogItem } from '../catalog/schema';
import { compareKeys, toBaseAmount, toSearchKey } from '../common';
import {
  calculateStockGroups,
  getActiveThreshold,
  type ItemStock,
  type StockRows,
} from './itemStock';

export interface LowStockItem {
  item: CatalogItem;
  /** In the item's unit, as is `shortfall`. */
  quantity: number;
  shortfall: number;
}

/** What the stock lacks to reach its threshold, rounded up to the 3 decimals of a quantity. */
export function calculateShortfall({ item, quantity }: ItemStock): number {
  const { unit } = item;
  const missingAmount =
    toBaseAmount(getActiveThreshold(item) ?? 0, unit) - toBaseAmount(quantity, unit);
  return Math.max(0, Math.ceil(missingAmount / toBaseAmount(0.001, unit))) / 1000;
}

/** Lists the items below their threshold in name order. Custom and archived items are never low. */
export function listLowStockItems({ items, batches }: StockRows, now: number): LowStockItem[] {
  const watchedItems = [...items.values()].filter((item) => getActiveThreshold(item) !== null);
  return calculateStockGroups(watchedItems, [...batches.values()], now)
    .filter(({ stock }) => stock.isLow)
    .map(({ stock }) => ({ stock, nameKey: toSearchKey(stock.item.name) }))
    .sort((left, right) => compareKeys(left.nameKey, right.nameKey))
    .map(({ stock }) => ({
      item: stock.item,
      quantity: stock.quantity,
      shortfall: calculateShortfall(stock),
    }));
}
