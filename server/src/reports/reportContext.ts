import {
  createDefaultSiteSettings,
  type DateRange,
  type ReportContext,
  type ReportSource,
  type Site,
} from '@lidmark/domain';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../database/database';
import {
  coolingLogs,
  records,
  schedules,
  shoppingLists,
  siteSettings,
  users,
} from '../database/schema';
import { readRows } from '../sync/readRows';
import { createBatchSource } from './batchEntries';
import { readKeysetPages, type PageClauses } from './keysetPages';
import { selectRecordGroups } from './recordGroups';
import { isInSpan } from './timeExpressions';

/** A list has up to 500 lines. */
const LISTS_PER_PAGE = 50;

function createRecordReader(
  database: Database,
  condition: SQL | undefined,
): ReportSource['readRecords'] {
  return (span) =>
    readKeysetPages({
      span,
      keyColumns: [records.at, records.id],
      readPage: (page: PageClauses) =>
        readRows(database, 'records', { ...page, where: and(condition, page.where) }),
      getKey: ({ at, id }) => [at, id],
    });
}

/**
 * Returns a context whose `readRecords` leaves out the scheduled temperature and cleaning checks
 * that passed and have no correction. Those are nearly all of a site's records.
 */
export function omitRoutineRecords(context: ReportContext, database: Database): ReportContext {
  const condition = sql`${records.siteId} = ${context.site.id} and (${records.result} = 'fail'
    or ${records.scheduledAt} is null or ${records.type} not in ('temperature', 'cleaning')
    or exists (select from ${records} correction where correction.corrects_id = ${records.id}))`;
  const readRecords = createRecordReader(database, condition);
  return { ...context, source: { ...context.source, readRecords } };
}

function createReportSource(database: Database, siteId: string): ReportSource {
  const isSiteRecord = eq(records.siteId, siteId);
  return {
    ...createBatchSource(database, siteId),

    readRecords: createRecordReader(database, isSiteRecord),

    readRecordGroups: (span, periodStarts) =>
      selectRecordGroups(database, siteId, span, periodStarts),

    readCorrections: (recordIds) =>
      readRows(database, 'records', {
        where: and(isSiteRecord, sql`${records.correctsId} = any(${sql.param(recordIds)})`),
      }),

    readScheduledRecords: (span) =>
      readRows(database, 'records', {
        where: and(isSiteRecord, isInSpan(records.scheduledAt, span)),
      }),

    readCoolingLogs: (span) =>
      readKeysetPages({
        span,
        keyColumns: [coolingLogs.startedAt, coolingLogs.id],
        readPage: (page: PageClauses) =>
          readRows(database, 'coolingLogs', {
            ...page,
            where: and(eq(coolingLogs.siteId, siteId), page.where),
          }),
        getKey: ({ startedAt, id }) => [startedAt, id],
      }),

    readCompletedLists: (span) =>
      readKeysetPages({
        span,
        pageSize: LISTS_PER_PAGE,
        keyColumns: [shoppingLists.completedAt, shoppingLists.id],
        readPage: (page: PageClauses) =>
          readRows(database, 'shoppingLists', {
            ...page,
            where: and(eq(shoppingLists.siteId, siteId), page.where),
          }),
        getKey: ({ completedAt, id }) => [completedAt, id],
      }),
  };
}

/** The caller checks that its user can access `site`. */
export async function loadReportContext(
  database: Database,
  site: Site,
  range: DateRange,
  now: number,
): Promise<ReportContext> {
  const [settings = createDefaultSiteSettings(site.id)] = await readRows(database, 'siteSettings', {
    where: eq(siteSettings.id, site.id),
  });
  const people = await database
    .select({ id: users.id, displayName: users.displayName })
    .from(users)
    .where(eq(users.orgId, site.orgId));
  const namesById = new Map(people.map(({ id, displayName }) => [id, displayName]));
  return {
    site,
    settings,
    schedules: await readRows(database, 'schedules', { where: eq(schedules.siteId, site.id) }),
    source: createReportSource(database, site.id),
    range,
    now,
    getPersonName: (userId) => namesById.get(userId) ?? '',
  };
}
