import {
  DomainError,
  findBatchByLabelCode,
  hasFailedCooling,
  requireRow,
  type Batch,
  type BatchLookup,
  type batchRoutes,
} from '@lidmark/domain';
import type { FakeHandlers, UserContext } from './handlerTypes';

export function listAccessibleBatches({ database, user }: UserContext): Batch[] {
  const siteIds = database.listAccessibleSites(user).map(({ id }) => id);
  return [...database.rows.batches.values()].filter(({ siteId }) => siteIds.includes(siteId));
}

function buildBatchLookup({ database, user }: UserContext, batch: Batch | undefined): BatchLookup {
  if (!batch) throw new DomainError('not_found', `No such batch at the sites of user ${user.id}`);
  return {
    batch,
    item: requireRow(database, 'items', batch.itemId),
    isCoolingFailed: hasFailedCooling(batch, database.rows.coolingLogs.values()),
  };
}

export const batchHandlers: FakeHandlers<typeof batchRoutes> = {
  getBatch: (context, { params }) =>
    buildBatchLookup(
      context,
      listAccessibleBatches(context).find(({ id }) => id === params.batchId),
    ),

  getBatchByLabelCode: (context, { params }) =>
    buildBatchLookup(
      context,
      findBatchByLabelCode(listAccessibleBatches(context), params.labelCode),
    ),
};
