import {
  assertManager,
  compareNewestBatchFirst,
  filterRecallMatches,
  isBatchOpen,
  RECALL_PAGE_SIZE,
  type Batch,
  type recallRoutes,
} from '@lidmark/domain';
import { listAccessibleBatches } from './batchHandlers';
import type { FakeHandlers } from './handlerTypes';

export const recallHandlers: FakeHandlers<typeof recallRoutes> = {
  searchRecall(context, { query }) {
    assertManager(context.user);
    const { state, beforeCreatedAt: createdAt, beforeId: id } = query;
    const isAfterCursor = (batch: Batch) =>
      !createdAt || !id || compareNewestBatchFirst({ createdAt, id }, batch) < 0;
    const { items } = context.database.rows;
    const matches = filterRecallMatches(listAccessibleBatches(context), items, query)
      .filter((batch) => isBatchOpen(batch) === (state === 'open') && isAfterCursor(batch))
      .sort(compareNewestBatchFirst);
    return {
      batches: matches.slice(0, RECALL_PAGE_SIZE),
      hasMore: matches.length > RECALL_PAGE_SIZE,
    };
  },
};
