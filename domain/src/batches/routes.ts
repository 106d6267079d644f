import { z } from 'zod';
import { defineRoute } from '../api/defineRoute';
import { catalogItemSchema } from '../catalog/schema';
import { idSchema, labelCodeSchema } from '../common';
import { batchSchema } from './schema';

const batchLookupSchema = z.object({
  batch: batchSchema,
  item: catalogItemSchema,
  isCoolingFailed: z.boolean(),
});
export type BatchLookup = z.infer<typeof batchLookupSchema>;
export type BatchWithItem = Pick<BatchLookup, 'batch' | 'item'>;

export const batchRoutes = {
  getBatch: defineRoute({
    method: 'GET',
    path: '/batches/:batchId',
    summary: 'Get a batch of any age, from any site of the user, with its item',
    access: 'user',
    params: z.object({ batchId: idSchema }),
    response: batchLookupSchema,
  }),
  getBatchByLabelCode: defineRoute({
    method: 'GET',
    path: '/labels/:labelCode',
    summary: 'Get the batch that has a label code, from any site of the user, with its item',
    access: 'user',
    params: z.object({ labelCode: labelCodeSchema }),
    response: batchLookupSchema,
  }),
};
