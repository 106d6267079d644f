import {
  DomainError,
  findBatchByLabelCode,
  requireRow,
  type Batch,
  type batchRoutes,
  type BatchWithItem,
} from '@lidmark/domain';
import type { FakeHandlers, UserContext } from './handlerTypes';

export function listAccessibleBatches({ database, user }: UserContext): Batch[] {
  const siteIds = database.listAccessibleSites(user).map(({ id }) => id);
  return [...database.rows.batches.values()].filter(({ siteId }) => siteIds.includes(siteId));
}

function attachItem({ database, user }: UserContext, batch: Batch | undefined): BatchWithItem {
  if (!batch) throw new DomainError('not_found', `No such batch at the sites of user ${user.id}`);
  return { batch, item: requireRow(database, 'items', batch.itemId) };
}

export const batchHandlers: FakeHandlers<typeof batchRoutes> = {
  getBatch: (context, { params }) =>
    attachItem(
      context,
      listAccessibleBatches(context).find(({ id }) => id === params.batchId),
    ),

  getBatchByLabelCode: (context, { params }) =>
    attachItem(context, findBatchByLabelCode(listAccessibleBatches(context), params.labelCode)),
};
