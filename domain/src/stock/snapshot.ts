import type { Batch } from '../batches/schema';
import type { CatalogItem } from '../catalog/schema';
import { compareKeys, RowTable, type TableChanges } from '../common';
import { calculateStockGroups, type StockGroup, type StockRows } from './itemStock';

/** The groups of the items that have an open batch or are low, and what they were derived from. */
export interface StockSnapshot extends StockRows {
  now: number;
  /** Earliest expiry first, then by name. */
  groups: readonly StockGroup[];
}

export function compareByFirstExpiry({ stock: left }: StockGroup, { stock: right }: StockGroup) {
  if (left.firstExpiresAt < right.firstExpiresAt) return -1;
  if (left.firstExpiresAt > right.firstExpiresAt) return 1;
  return compareKeys(left.item.name, right.item.name) || compareKeys(left.item.id, right.item.id);
}

function isListed({ stock, openBatches }: StockGroup): boolean {
  return openBatches.length > 0 || stock.isLow;
}

/** Recalculates the items that changed, that have a changed batch, or whose next expiry passed. */
function updateGroups(
  previous: StockSnapshot,
  { items, batches, now }: Omit<StockSnapshot, 'groups'>,
  itemChanges: TableChanges<CatalogItem>,
  { removedRows, addedRows }: TableChanges<Batch>,
): StockGroup[] {
  const staleItems = new Set([...itemChanges.removedRows, ...itemChanges.addedRows]);
  for (const { itemId } of [...removedRows, ...addedRows]) {
    const item = items.get(itemId);
    if (item) staleItems.add(item);
  }

  const currentGroups: StockGroup[] = [];
  const staleGroups: StockGroup[] = [];
  previous.groups.forEach((group) => {
    const { item, nextExpiresAt } = group.stock;
    if (now > nextExpiresAt) staleItems.add(item);
    (staleItems.has(item) ? staleGroups : currentGroups).push(group);
  });

  // A batch can arrive before its item, and is in no group until the item does.
  const hasNewItem = itemChanges.addedRows.some(({ id }) => !previous.items.has(id));
  const candidateBatches = hasNewItem
    ? [...batches.values()]
    : staleGroups
        .flatMap(({ openBatches }) => openBatches)
        .filter((batch) => !removedRows.has(batch))
        .concat(addedRows);
  const remainingItems = [...staleItems].filter((item) => items.get(item.id) === item);
  const newGroups = calculateStockGroups(remainingItems, candidateBatches, now);
  return currentGroups.concat(newGroups.filter(isListed));
}

/** The result does not depend on `previous`, whose groups it reuses where they still apply. */
export function takeStockSnapshot(
  { items, batches }: StockRows,
  now: number,
  previous: StockSnapshot | undefined,
): StockSnapshot {
  const itemChanges = previous && now >= previous.now && RowTable.diffTables(previous.items, items);
  const batchChanges = previous && itemChanges && RowTable.diffTables(previous.batches, batches);
  const groups = batchChanges
    ? updateGroups(previous, { items, batches, now }, itemChanges, batchChanges)
    : calculateStockGroups([...items.values()], [...batches.values()], now).filter(isListed);
  return { items, batches, now, groups: groups.sort(compareByFirstExpiry) };
}
