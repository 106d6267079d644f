import { z } from 'zod';
import { bytesSchema, defineRoute, emptyResponseSchema } from '../api/defineRoute';
import { idSchema, LIMITS, timestampSchema } from '../common';
import { safetyRecordSchema } from './schema';

const RECORD_PAGE_SIZE = 200;

const instantParameterSchema = z.coerce.number<number>().pipe(timestampSchema);

export const recordRoutes = {
  listRecords: defineRoute({
    method: 'GET',
    path: '/records',
    summary: 'Get one page of the records made in a time range, each with its corrections',
    access: 'user',
    query: z.object({
      siteId: idSchema,
      /** Inclusive, unless `afterId` is given. */
      from: instantParameterSchema,
      /** Exclusive. */
      to: instantParameterSchema,
      /** Skips the records at exactly `from` up to and including this id. */
      afterId: idSchema.optional(),
      limit: z.coerce.number<number>().int().min(1).max(RECORD_PAGE_SIZE).default(RECORD_PAGE_SIZE),
    }),
    response: z.object({
      /** Up to `limit` originals by `(at, id)`, followed by their corrections. */
      records: z.array(safetyRecordSchema),
      /** The query values of the next page; null on the last. */
      nextPage: z.object({ from: timestampSchema, afterId: idSchema }).nullable(),
    }),
  }),

  getRecord: defineRoute({
    method: 'GET',
    path: '/records/:id',
    summary: 'Get the original of a record and all of its corrections',
    access: 'user',
    params: z.object({ id: idSchema }),
    query: z.object({ siteId: idSchema }),
    response: z.object({ records: z.array(safetyRecordSchema) }),
  }),

  uploadPhoto: defineRoute({
    method: 'POST',
    path: '/photos',
    summary: "Store a record's photo under the id that the phone chose",
    access: 'user',
    query: z.object({ id: idSchema, siteId: idSchema }),
    body: bytesSchema,
    upload: { contentType: 'image/jpeg', maxBytes: LIMITS.photoBytes },
    response: emptyResponseSchema,
  }),

  getPhoto: defineRoute({
    method: 'GET',
    path: '/photos/:id',
    summary: "Get a photo of one of the user's sites",
    access: 'user',
    params: z.object({ id: idSchema }),
    download: { contentType: 'image/jpeg' },
    response: bytesSchema,
  }),
};

/** Splits up to `limit + 1` ordered originals into a page and the query values of the next. */
export function paginateRecords<Row extends { id: string; at: number }>(
  rows: Row[],
  limit: number,
) {
  const originals = rows.slice(0, limit);
  const lastRow = rows.length > limit ? originals.at(-1) : undefined;
  return { originals, nextPage: lastRow ? { from: lastRow.at, afterId: lastRow.id } : null };
}
