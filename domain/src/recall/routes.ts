import { z } from 'zod';
import { defineRoute } from '../api/defineRoute';
import { batchSchema } from '../batches/schema';
import { idSchema, timestampSchema } from '../common';
import { recallSearchSchema } from './search';

export const RECALL_PAGE_SIZE = 100;

export const recallRoutes = {
  searchRecall: defineRoute({
    method: 'GET',
    path: '/recall',
    summary: 'List the open or closed batches that match a recall at the sites of a manager',
    access: 'user',
    query: recallSearchSchema.extend({
      state: z.enum(['open', 'closed']),
      /** With `beforeId`: the `createdAt` and `id` of the last batch of the previous page. */
      beforeCreatedAt: z.coerce.number<number>().pipe(timestampSchema).optional(),
      beforeId: idSchema.optional(),
    }),
    /** Ordered by `(createdAt, id)`, newest first. */
    response: z.object({ batches: z.array(batchSchema), hasMore: z.boolean() }),
  }),
};
