import {
  canAccessSite,
  DomainError,
  hasFailedCooling,
  type BatchLookup,
  type batchRoutes,
} from '@lidmark/domain';
import { and, eq, type SQL } from 'drizzle-orm';
import { batches, coolingLogs, items } from '../database/schema';
import type { RouteHandlers, UserContext } from '../http/routeTypes';
import { readRows } from '../sync/readRows';

/** Throws `not_found` for a batch outside the user's sites too, so that its code reveals nothing. */
async function readBatchLookup(
  { database, user }: UserContext,
  condition: SQL,
): Promise<BatchLookup> {
  const [batch] = await readRows(database, 'batches', {
    where: and(eq(batches.orgId, user.orgId), condition),
  });
  if (!batch || !canAccessSite(user, batch.siteId)) {
    throw new DomainError('not_found', `No such batch at the sites of user ${user.id}`);
  }
  const [item] = await readRows(database, 'items', { where: eq(items.id, batch.itemId) });
  if (!item) throw new Error(`Item ${batch.itemId} of batch ${batch.id} does not exist`);
  const logs = await readRows(database, 'coolingLogs', {
    where: eq(coolingLogs.batchId, batch.rootId ?? batch.id),
  });
  return { batch, item, isCoolingFailed: hasFailedCooling(batch, logs) };
}

export const batchHandlers: RouteHandlers<typeof batchRoutes> = {
  getBatch: ({ params }, context) => readBatchLookup(context, eq(batches.id, params.batchId)),

  getBatchByLabelCode: ({ params }, context) =>
    readBatchLookup(context, eq(batches.labelCode, params.labelCode)),
};
