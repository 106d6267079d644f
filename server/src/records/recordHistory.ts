import {
  DomainError,
  getOriginalRecordId,
  paginateRecords,
  type ParsedRouteInput,
  type SafetyRecord,
} from '@lidmark/domain';
import { and, eq, gt, gte, inArray, isNull, lt, or } from 'drizzle-orm';
import type { Queryable } from '../database/database';
import { records } from '../database/schema';
import { readRows } from '../sync/readRows';

export async function readRecordPage(
  database: Queryable,
  { siteId, from, to, afterId, limit }: ParsedRouteInput<'listRecords'>['query'],
) {
  const rows = await readRows(database, 'records', {
    where: and(
      eq(records.siteId, siteId),
      isNull(records.correctsId),
      gte(records.at, from),
      lt(records.at, to),
      afterId === undefined ? undefined : or(gt(records.at, from), gt(records.id, afterId)),
    ),
    orderBy: [records.at, records.id],
    limit: limit + 1,
  });
  const { originals, nextPage } = paginateRecords(rows, limit);
  const originalIds = originals.map(({ id }) => id);
  const corrections = await readRows(database, 'records', {
    where: and(eq(records.siteId, siteId), inArray(records.correctsId, originalIds)),
    orderBy: [records.at, records.id],
  });
  return { records: [...originals, ...corrections], nextPage };
}

/** Reads the original of the record with id `recordId`, and all of that original's corrections. */
export async function readRecordVersions(
  database: Queryable,
  siteId: string,
  recordId: string,
): Promise<SafetyRecord[]> {
  const isInSite = eq(records.siteId, siteId);
  const [record] = await readRows(database, 'records', {
    where: and(isInSite, eq(records.id, recordId)),
  });
  if (!record) throw new DomainError('not_found', `Record ${recordId} is not in site ${siteId}`);
  const originalId = getOriginalRecordId(record);
  return readRows(database, 'records', {
    where: and(isInSite, or(eq(records.id, originalId), eq(records.correctsId, originalId))),
    orderBy: [records.at, records.id],
  });
}
