import { DAY_MS } from '../common';
import type { ReadonlyRowMaps, RowReference } from './tables';

// Windows count from `updatedAt`, so a late change to an old row still reaches its author's phone.
export const CLOSED_BATCH_WINDOW_MS = 7 * DAY_MS;
export const HISTORY_WINDOW_MS = 90 * DAY_MS;

/** Lists the rows that a replica no longer holds at `now`. A first sync leaves out the same rows. */
export function listRowsOutsideWindow(rows: ReadonlyRowMaps, now: number): RowReference[] {
  const batchCutoff = now - CLOSED_BATCH_WINDOW_MS;
  const historyCutoff = now - HISTORY_WINDOW_MS;
  const references: RowReference[] = [];
  const referencedItemIds = new Set<string>();

  for (const { id, itemId, closedAt, updatedAt } of rows.batches.values()) {
    if (closedAt !== null && updatedAt < batchCutoff) references.push({ table: 'batches', id });
    else referencedItemIds.add(itemId);
  }
  for (const { id, custom } of rows.items.values()) {
    if (custom && !referencedItemIds.has(id)) references.push({ table: 'items', id });
  }
  for (const { id, status, deleted, updatedAt } of rows.shoppingLists.values()) {
    const isClosed = status === 'completed' || deleted;
    if (isClosed && updatedAt < historyCutoff) references.push({ table: 'shoppingLists', id });
  }
  for (const { id, updatedAt } of rows.records.values()) {
    if (updatedAt < historyCutoff) references.push({ table: 'records', id });
  }
  for (const { id, batchId, result, updatedAt } of rows.coolingLogs.values()) {
    // Frozen food outlasts the window, and its scan must still show the failure.
    if (result === 'fail' && batchId !== null) continue;
    if (result !== null && updatedAt < historyCutoff) references.push({ table: 'coolingLogs', id });
  }
  return references;
}
