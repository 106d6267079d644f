import {
  assertManager,
  RECALL_PAGE_SIZE,
  type ParsedRouteInput,
  type recallRoutes,
} from '@lidmark/domain';
import { and, desc, eq, inArray, isNotNull, isNull, lt, lte, or, type SQL } from 'drizzle-orm';
import { batches, items } from '../database/schema';
import { buildSearchCondition } from '../database/search';
import type { RouteHandlers, UserContext } from '../http/routeTypes';
import { listAccessibleSites } from '../sites/siteAccess';
import { readRows } from '../sync/readRows';

type RecallQuery = ParsedRouteInput<'searchRecall'>['query'];

function buildMatchCondition(
  { field, text }: RecallQuery,
  { database, user }: UserContext,
): SQL | undefined {
  if (field !== 'item') return buildSearchCondition(batches[`${field}Key`], text);
  const itemIds = database
    .select({ id: items.id })
    .from(items)
    .where(and(eq(items.orgId, user.orgId), buildSearchCondition(items.nameKey, text)));
  return inArray(batches.itemId, itemIds);
}

function buildCursorCondition({ beforeCreatedAt, beforeId }: RecallQuery): SQL | undefined {
  if (beforeCreatedAt === undefined || beforeId === undefined) return undefined;
  return and(
    lte(batches.createdAt, beforeCreatedAt),
    or(lt(batches.createdAt, beforeCreatedAt), lt(batches.id, beforeId)),
  );
}

export const recallHandlers: RouteHandlers<typeof recallRoutes> = {
  async searchRecall({ query }, context) {
    assertManager(context.user);
    const siteIds = (await listAccessibleSites(context)).map(({ id }) => id);
    const matches = await readRows(context.database, 'batches', {
      where: and(
        inArray(batches.siteId, siteIds),
        query.state === 'open' ? isNull(batches.closedAt) : isNotNull(batches.closedAt),
        buildMatchCondition(query, context),
        buildCursorCondition(query),
      ),
      orderBy: [desc(batches.createdAt), desc(batches.id)],
      limit: RECALL_PAGE_SIZE + 1,
    });
    return {
      batches: matches.slice(0, RECALL_PAGE_SIZE),
      hasMore: matches.length > RECALL_PAGE_SIZE,
    };
  },
};
