import { z } from 'zod';
import { defineRoute } from '../api/defineRoute';
import { errorBodySchema, idSchema, LIMITS, type ErrorCode } from '../common';
import { rowListsSchema } from './tables';

export const mutationResultSchema = z.discriminatedUnion('outcome', [
  z.object({ id: idSchema, outcome: z.literal('applied') }),
  errorBodySchema.extend({ id: idSchema, outcome: z.literal('rejected'), status: z.int() }),
]);
export type MutationResult = z.infer<typeof mutationResultSchema>;

/**
 * The server stores no result for these, so that the mutation can be sent again: after a restore a
 * missing row may still arrive from another phone, and an author can regain access to a site.
 */
export function isTransientRejection(code: ErrorCode): boolean {
  return code === 'not_found' || code === 'site_forbidden';
}

const serverStateSchema = z.object({
  /** Changes when the database is restored from a backup. */
  epoch: z.string(),
  serverTime: z.number(),
});

export const pullResponseSchema = serverStateSchema.extend({
  rows: rowListsSchema,
  /** Opaque; the `since` of the next pull. */
  cursor: z.string(),
  /** True when `since` was absent or unusable: `rows` is the first page of a new replica. */
  isReset: z.boolean(),
  hasMore: z.boolean(),
  /** With `isReset`: about how many rows all pages hold, for a progress bar. */
  totalRowCount: z.int().nullable(),
  /** When this differs from the cached account's `version`, fetch `/account`. */
  accountVersion: z.string(),
});
export type PullResponse = z.infer<typeof pullResponseSchema>;

export const syncRoutes = {
  pullChanges: defineRoute({
    method: 'GET',
    path: '/sync',
    summary: 'Get one page of the rows of a site that changed after a cursor',
    access: 'user',
    query: z.object({
      /** Defaults to the user's first site by name. */
      siteId: idSchema.optional(),
      since: z.string().max(200).optional(),
    }),
    response: pullResponseSchema,
  }),
  pushMutations: defineRoute({
    method: 'POST',
    path: '/sync',
    summary: 'Apply mutations in order, each exactly once',
    access: 'user',
    body: z.object({
      /** When set and different from the server's epoch, nothing is applied and `results` is empty. */
      epoch: z.string().max(100).optional(),
      // Only the id is validated here, so that one malformed mutation is rejected alone.
      mutations: z
        .array(z.looseObject({ id: idSchema }))
        .max(LIMITS.mutationsPerPush, `A push holds at most ${LIMITS.mutationsPerPush} mutations`),
    }),
    response: serverStateSchema.extend({ results: z.array(mutationResultSchema) }),
  }),
};
