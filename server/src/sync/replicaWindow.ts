import { CLOSED_BATCH_WINDOW_MS, HISTORY_WINDOW_MS, type TableName } from '@lidmark/domain';
import { sql, type SQL } from 'drizzle-orm';
import { batches, coolingLogs, items, records, shoppingLists } from '../database/schema';

const historyCutoff = sql.placeholder('historyCutoff');
const isBatchInWindow = sql`(${batches.closedAt} is null
  or ${batches.updatedAt} >= ${sql.placeholder('batchCutoff')})`;

/** The SQL form of the domain's `listRowsOutsideWindow`: true for a row that a replica holds. */
export const WINDOW_CONDITIONS: Record<TableName, SQL> = {
  siteSettings: sql`true`,
  items: sql`(not ${items.custom} or exists (
    select from ${batches} where ${batches.itemId} = ${items.id} and ${isBatchInWindow}))`,
  batches: isBatchInWindow,
  prepRuns: sql`true`,
  shoppingLists: sql`((${shoppingLists.status} = 'open' and not ${shoppingLists.deleted})
    or ${shoppingLists.updatedAt} >= ${historyCutoff})`,
  schedules: sql`true`,
  records: sql`${records.updatedAt} >= ${historyCutoff}`,
  coolingLogs: sql`(${coolingLogs.result} is null or ${coolingLogs.updatedAt} >= ${historyCutoff})`,
};

/** The values of the placeholders in `WINDOW_CONDITIONS`. */
export function getWindowCutoffs(now: number) {
  return {
    batchCutoff: new Date(now - CLOSED_BATCH_WINDOW_MS),
    historyCutoff: new Date(now - HISTORY_WINDOW_MS),
  };
}
