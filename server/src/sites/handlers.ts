import {
  assertAdministrator,
  assertUniqueSiteName,
  copyCatalog,
  generateId,
  type Site,
  type siteRoutes,
} from '@lidmark/domain';
import { and, eq, sql } from 'drizzle-orm';
import { bumpAccountVersion, readAccount } from '../accounts/account';
import type { Queryable } from '../database/database';
import { items, organizations, sites } from '../database/schema';
import type { RouteHandlers, UserContext } from '../http/routeTypes';
import { readRows } from '../sync/readRows';
import { runLockedWrite, type LockedWrite } from '../sync/versionLock';
import { writeRows } from '../sync/writeRows';
import { getAccessibleSite, listAccessibleSites } from './siteAccess';
import { assertTimezone, listCurrencyOptions, listTimezoneOptions } from './siteOptions';

/** Runs an administrator's change under the organization's lock, and returns their new account. */
async function changeOrganization(
  context: UserContext,
  work: (write: LockedWrite) => Promise<void>,
) {
  const { database, user } = context;
  assertAdministrator(user);
  await runLockedWrite(database, user.orgId, async (write) => {
    await bumpAccountVersion(write.transaction, user.orgId);
    await work(write);
  });
  return readAccount(context, user);
}

/** Keeps the current zone of `site` in force for every instant before `until`. */
async function appendEarlierTimezone(database: Queryable, { id, timezone }: Site, until: number) {
  const entries = JSON.stringify([{ timezone, until }]);
  await database
    .update(sites)
    .set({ earlierTimezones: sql`${sites.earlierTimezones} || ${entries}::jsonb` })
    .where(eq(sites.id, id));
}

export const siteHandlers: RouteHandlers<typeof siteRoutes> = {
  updateOrganization: ({ body }, context) =>
    changeOrganization(context, async ({ transaction, orgId }) => {
      if (Object.keys(body).length === 0) return;
      await transaction.update(organizations).set(body).where(eq(organizations.id, orgId));
    }),

  createSite: ({ body: { catalogSourceSiteId, ...fields } }, context) =>
    changeOrganization(context, async (write) => {
      const { transaction, orgId } = write;
      const lockedContext = { ...context, database: transaction };
      const site = { ...fields, id: generateId(), orgId };
      assertTimezone(site.timezone);
      assertUniqueSiteName(await listAccessibleSites(lockedContext), site);
      await transaction.insert(sites).values(site);
      if (catalogSourceSiteId === null) return;

      const source = await getAccessibleSite(lockedContext, catalogSourceSiteId);
      // Custom items grow with history, so they are not even read.
      const where = and(eq(items.siteId, source.id), eq(items.custom, false));
      const sourceItems = await readRows(transaction, 'items', { where });
      await writeRows(write, { items: copyCatalog(sourceItems, site.id, context.now) });
    }),

  updateSite: ({ params, body }, context) =>
    changeOrganization(context, async ({ transaction }) => {
      const lockedContext = { ...context, database: transaction };
      const previousSite = await getAccessibleSite(lockedContext, params.siteId);
      const site = { ...previousSite, ...body };
      assertTimezone(site.timezone);
      assertUniqueSiteName(await listAccessibleSites(lockedContext), site);
      const { name, timezone, currency, temperatureUnit } = site;
      if (timezone !== previousSite.timezone) {
        await appendEarlierTimezone(transaction, previousSite, context.now);
      }
      await transaction
        .update(sites)
        .set({ name, timezone, currency, temperatureUnit })
        .where(eq(sites.id, site.id));
    }),

  async listSiteOptions(_, { user }) {
    assertAdministrator(user);
    return { timezones: listTimezoneOptions(), currencies: listCurrencyOptions() };
  },
};
