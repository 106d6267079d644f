import { CLOSED_BATCH_WINDOW_MS, HISTORY_WINDOW_MS, type TableName } from '@lidmark/domain';
import { sql, type SQL } from 'drizzle-orm';
import { batches, coolingLogs, items, records, shoppingLists } from '../database/schema';

const historyCutoff = sql.placeholder('historyCutoff');
const isBatchOpen = sql`${batches.closedAt} is null`;
const isBatchRecentlyClosed = sql`(${batches.closedAt} is not null
  and ${batches.updatedAt} >= ${sql.placeholder('batchCutoff')})`;

/** Rows of one table that one index finds without reading the table's history. */
export interface RowSelection {
  condition: SQL;
  /** Set when that index is on `updatedAt`, so that it must be preferred to the pull index. */
  isFoundByTime?: boolean;
}

/**
 * The SQL form of the domain's `listRowsOutsideWindow`: a replica holds the rows of these
 * selections, which do not overlap.
 */
export const WINDOW_SELECTIONS: Record<TableName, RowSelection[]> = {
  siteSettings: [{ condition: sql`true` }],
  items: [
    {
      condition: sql`(not ${items.custom} or exists (select from ${batches}
        where ${batches.itemId} = ${items.id} and (${isBatchOpen} or ${isBatchRecentlyClosed})))`,
    },
  ],
  batches: [{ condition: isBatchOpen }, { condition: isBatchRecentlyClosed, isFoundByTime: true }],
  prepRuns: [{ condition: sql`true` }],
  shoppingLists: [
    {
      condition: sql`((${shoppingLists.status} = 'open' and not ${shoppingLists.deleted})
        or ${shoppingLists.updatedAt} >= ${historyCutoff})`,
    },
  ],
  schedules: [{ condition: sql`true` }],
  records: [{ condition: sql`${records.updatedAt} >= ${historyCutoff}`, isFoundByTime: true }],
  coolingLogs: [
    {
      condition: sql`(${coolingLogs.result} is null or ${coolingLogs.updatedAt} >= ${historyCutoff}
        or (${coolingLogs.result} = 'fail' and ${coolingLogs.batchId} is not null))`,
    },
  ],
};

/** The values of the placeholders in `WINDOW_SELECTIONS`. */
export function getWindowCutoffs(now: number) {
  return {
    batchCutoff: new Date(now - CLOSED_BATCH_WINDOW_MS),
    historyCutoff: new Date(now - HISTORY_WINDOW_MS),
  };
}
