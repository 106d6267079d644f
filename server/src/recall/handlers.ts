import {
  assertManager,
  RECALL_PAGE_SIZE,
  toCodeKey,
  type Batch,
  type ParsedRouteInput,
  type recallRoutes,
} from '@lidmark/domain';
import { and, desc, eq, inArray, isNotNull, isNull, lt, lte, or, sql, type SQL } from 'drizzle-orm';
import { batches, items } from '../database/schema';
import { buildSearchCondition } from '../database/search';
import type { RouteHandlers, UserContext } from '../http/routeTypes';
import { listAccessibleSites } from '../sites/siteAccess';
import { readRows } from '../sync/readRows';

type RecallQuery = ParsedRouteInput<'searchRecall'>['query'];

/** One more than a page, which shows whether another page follows. */
const MATCH_LIMIT = RECALL_PAGE_SIZE + 1;
const RECENT_BATCH_COUNT = 5000;
const NEWEST_FIRST = [desc(batches.createdAt), desc(batches.id)];

function buildMatchCondition(
  { field, text }: RecallQuery,
  { database, user }: UserContext,
): SQL | undefined {
  if (field === 'supplierCode')
    return buildSearchCondition(batches.supplierCodeKey, toCodeKey(text));
  if (field === 'supplierName') return buildSearchCondition(batches.supplierNameKey, text);
  const itemIds = database
    .select({ id: items.id })
    .from(items)
    .where(and(eq(items.orgId, user.orgId), buildSearchCondition(items.nameKey, text)));
  return inArray(batches.itemId, itemIds);
}

function buildStateCondition({ state }: RecallQuery): SQL {
  return state === 'open' ? isNull(batches.closedAt) : isNotNull(batches.closedAt);
}

function buildCursorCondition({ beforeCreatedAt, beforeId }: RecallQuery): SQL | undefined {
  if (beforeCreatedAt === undefined || beforeId === undefined) return undefined;
  return and(
    lte(batches.createdAt, beforeCreatedAt),
    or(lt(batches.createdAt, beforeCreatedAt), lt(batches.id, beforeId)),
  );
}

/**
 * Selects one page of matches among the organization's newest batches in `query.state`. A common
 * term fills the page from these, where a search index would fetch its matches from all of history.
 */
function buildRecentCondition(query: RecallQuery, context: UserContext, isMatch: SQL | undefined) {
  const isCandidate = and(
    eq(batches.orgId, context.user.orgId),
    buildStateCondition(query),
    buildCursorCondition(query),
  );
  const order = sql.join(NEWEST_FIRST, sql`, `);
  return sql`${batches.id} = any(array(
    select id from (
      select * from ${batches} where ${isCandidate} order by ${order} limit ${RECENT_BATCH_COUNT}
    ) as ${batches} where ${isMatch} order by ${order} limit ${MATCH_LIMIT}))`;
}

async function readMatches(query: RecallQuery, context: UserContext): Promise<Batch[]> {
  const siteIds = (await listAccessibleSites(context)).map(({ id }) => id);
  const isMatch = and(inArray(batches.siteId, siteIds), buildMatchCondition(query, context));
  const readPage = (where: SQL | undefined) =>
    readRows(context.database, 'batches', { where, orderBy: NEWEST_FIRST, limit: MATCH_LIMIT });

  const recentMatches = await readPage(buildRecentCondition(query, context, isMatch));
  if (recentMatches.length === MATCH_LIMIT) return recentMatches;
  return readPage(and(isMatch, buildStateCondition(query), buildCursorCondition(query)));
}

export const recallHandlers: RouteHandlers<typeof recallRoutes> = {
  async searchRecall({ query }, context) {
    assertManager(context.user);
    const matches = await readMatches(query, context);
    return {
      batches: matches.slice(0, RECALL_PAGE_SIZE),
      hasMore: matches.length > RECALL_PAGE_SIZE,
    };
  },
};
