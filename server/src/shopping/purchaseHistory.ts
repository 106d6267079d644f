import {
  paginateCompletedLists,
  PURCHASE_HISTORY_PAGE_SIZE,
  type ParsedRouteInput,
} from '@lidmark/domain';
import { and, desc, eq, inArray, lt, lte, or } from 'drizzle-orm';
import type { Queryable } from '../database/database';
import { shoppingLines, shoppingLists } from '../database/schema';
import { buildSearchCondition } from '../database/search';
import { readRows } from '../sync/readRows';

export async function readPurchaseHistoryPage(
  database: Queryable,
  { siteId, search, before, beforeId }: ParsedRouteInput<'listPurchaseHistory'>['query'],
) {
  const matchesSearch = buildSearchCondition(shoppingLines.nameKey, search);
  const matchingListIds = database
    .select({ listId: shoppingLines.listId })
    .from(shoppingLines)
    .where(and(eq(shoppingLines.siteId, siteId), eq(shoppingLines.checked, true), matchesSearch));
  const lists = await readRows(database, 'shoppingLists', {
    where: and(
      eq(shoppingLists.siteId, siteId),
      eq(shoppingLists.deleted, false),
      lte(shoppingLists.completedAt, before),
      or(
        lt(shoppingLists.completedAt, before),
        beforeId === undefined ? undefined : lt(shoppingLists.id, beforeId),
      ),
      matchesSearch && inArray(shoppingLists.id, matchingListIds),
    ),
    orderBy: [desc(shoppingLists.completedAt), desc(shoppingLists.id)],
    limit: PURCHASE_HISTORY_PAGE_SIZE + 1,
  });
  return paginateCompletedLists(lists);
}
