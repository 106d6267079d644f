import { z } from 'zod';
import { defineRoute } from '../api/defineRoute';
import { idSchema, shortTextSchema, timestampSchema } from '../common';
import { shoppingListSchema } from './schema';

/** Each route is open to every user of the site. */
export const shoppingRoutes = {
  listPurchaseHistory: defineRoute({
    method: 'GET',
    path: '/shopping-lists',
    summary: "Read a page of a site's completed shopping lists, latest first",
    access: 'user',
    query: z.object({
      siteId: idSchema,
      /** Keeps the lists on which an item with every one of these words was bought. */
      search: shortTextSchema.default(''),
      /** Keeps the lists completed before this time, or at it with an id below `beforeId`. */
      before: z.coerce.number<number>().pipe(timestampSchema),
      beforeId: idSchema.optional(),
    }),
    response: z.object({
      lists: z.array(shoppingListSchema),
      nextPage: z.object({ before: timestampSchema, beforeId: idSchema }).nullable(),
    }),
  }),
  getShoppingList: defineRoute({
    method: 'GET',
    path: '/shopping-lists/:listId',
    summary: 'Read a shopping list that is older than the replica',
    access: 'user',
    params: z.object({ listId: idSchema }),
    query: z.object({ siteId: idSchema }),
    response: shoppingListSchema,
  }),
};
