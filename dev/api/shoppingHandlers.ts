import {
  DomainError,
  listCompletedLists,
  paginateCompletedLists,
  type shoppingRoutes,
} from '@lidmark/domain';
import type { FakeHandlers } from './handlerTypes';

export const shoppingHandlers: FakeHandlers<typeof shoppingRoutes> = {
  listPurchaseHistory({ database, user }, { query: { siteId, search, before, beforeId = '' } }) {
    database.requireSite(user, siteId);
    const lists = listCompletedLists(database.rows.shoppingLists.values(), search)
      .filter((list) => list.siteId === siteId)
      .filter(
        ({ completedAt, id }) => completedAt < before || (completedAt === before && id < beforeId),
      );
    return paginateCompletedLists(lists);
  },

  getShoppingList({ database, user }, { params: { listId }, query: { siteId } }) {
    database.requireSite(user, siteId);
    const list = database.rows.shoppingLists.get(listId);
    if (list?.siteId !== siteId || list.deleted) {
      throw new DomainError('not_found', `List ${listId} is not in site ${siteId}`);
    }
    return list;
  },
};
