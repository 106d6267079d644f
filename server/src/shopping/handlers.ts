import { DomainError, type shoppingRoutes } from '@lidmark/domain';
import { and, eq } from 'drizzle-orm';
import { shoppingLists } from '../database/schema';
import type { RouteHandlers } from '../http/routeTypes';
import { getAccessibleSite } from '../sites/siteAccess';
import { readRows } from '../sync/readRows';
import { readPurchaseHistoryPage } from './purchaseHistory';

export const shoppingHandlers: RouteHandlers<typeof shoppingRoutes> = {
  async listPurchaseHistory({ query }, context) {
    await getAccessibleSite(context, query.siteId);
    return readPurchaseHistoryPage(context.database, query);
  },

  async getShoppingList({ params: { listId }, query: { siteId } }, context) {
    await getAccessibleSite(context, siteId);
    const [list] = await readRows(context.database, 'shoppingLists', {
      where: and(eq(shoppingLists.siteId, siteId), eq(shoppingLists.id, listId)),
    });
    if (!list || list.deleted) {
      throw new DomainError('not_found', `List ${listId} is not in site ${siteId}`);
    }
    return list;
  },
};
