import { buildSiteOverview, listExpiredBatches, type overviewRoutes } from '@lidmark/domain';
import type { FakeHandlers } from './handlerTypes';

export const overviewHandlers: FakeHandlers<typeof overviewRoutes> = {
  getSiteOverview({ database, user, now }) {
    const { rows } = database;
    const sites = database.listAccessibleSites(user);
    const expiredBatches = listExpiredBatches(rows.batches, now);
    const countExpiredItems = (siteId: string) =>
      new Set(expiredBatches.filter((batch) => batch.siteId === siteId).map(({ itemId }) => itemId))
        .size;
    const source = {
      sites,
      siteSettings: [...rows.siteSettings.values()],
      schedules: [...rows.schedules.values()],
      records: [...rows.records.values()],
      expiredItemCounts: new Map(sites.map(({ id }) => [id, countExpiredItems(id)])),
    };
    return buildSiteOverview(source, now);
  },
};
