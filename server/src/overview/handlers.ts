import { buildSiteOverview, OVERVIEW_WINDOW_MS, type overviewRoutes } from '@lidmark/domain';
import { and, countDistinct, gte, inArray, isNull, lt } from 'drizzle-orm';
import { batches, records, schedules, siteSettings } from '../database/schema';
import type { RouteHandlers, UserContext } from '../http/routeTypes';
import { listAccessibleSites } from '../sites/siteAccess';
import { readRows } from '../sync/readRows';

/** Compares `expiresAt` instead of the status, which the sweep sets only every 15 minutes. */
async function countExpiredItems({ database, now }: UserContext, siteIds: string[]) {
  const rows = await database
    .select({ siteId: batches.siteId, itemCount: countDistinct(batches.itemId) })
    .from(batches)
    .where(
      and(inArray(batches.siteId, siteIds), isNull(batches.closedAt), lt(batches.expiresAt, now)),
    )
    .groupBy(batches.siteId);
  return new Map(rows.map(({ siteId, itemCount }) => [siteId, itemCount]));
}

export const overviewHandlers: RouteHandlers<typeof overviewRoutes> = {
  // The number of queries is fixed, and each reads an index range that history does not widen.
  async getSiteOverview(_input, context) {
    const { database, now } = context;
    const sites = await listAccessibleSites(context);
    const siteIds = sites.map(({ id }) => id);
    const source = {
      sites,
      siteSettings: await readRows(database, 'siteSettings', {
        where: inArray(siteSettings.siteId, siteIds),
      }),
      schedules: await readRows(database, 'schedules', {
        where: inArray(schedules.siteId, siteIds),
      }),
      records: await readRows(database, 'records', {
        where: and(inArray(records.siteId, siteIds), gte(records.at, now - OVERVIEW_WINDOW_MS)),
      }),
      expiredItemCounts: await countExpiredItems(context, siteIds),
    };
    return buildSiteOverview(source, now);
  },
};
