import {
  assertAdministrator,
  assertUniqueSiteName,
  copyCatalog,
  type siteRoutes,
} from '@lidmark/domain';
import {
  assertTimezone,
  listCurrencyOptions,
  listTimezoneOptions,
} from '../../server/src/sites/siteOptions';
import { createSite, type SiteOptions } from './accountFactories';
import type { FakeHandlers, UserContext } from './handlerTypes';

function saveSite(
  { database, user, now }: UserContext,
  options: SiteOptions & { timezone: string },
) {
  assertTimezone(options.timezone);
  const site = createSite(options, now);
  assertUniqueSiteName(database.listAccessibleSites(user), site);
  return database.saveSite(site);
}

export const siteHandlers: FakeHandlers<typeof siteRoutes> = {
  updateOrganization({ database, user }, { body }) {
    assertAdministrator(user);
    database.saveOrganization({ ...database.buildAccount(user).organization, ...body });
    return database.buildAccount(user);
  },

  createSite(context, { body: { catalogSourceSiteId, ...fields } }) {
    const { database, user, now } = context;
    assertAdministrator(user);
    const source =
      catalogSourceSiteId === null ? null : database.requireSite(user, catalogSourceSiteId);
    const site = saveSite(context, { ...fields, orgId: user.orgId });
    const sourceItems = [...database.rows.items.values()].filter(
      ({ siteId }) => siteId === source?.id,
    );
    database.writeRows({ items: copyCatalog(sourceItems, site.id, now) });
    return database.buildAccount(user);
  },

  updateSite(context, { params, body }) {
    const { database, user } = context;
    assertAdministrator(user);
    saveSite(context, { ...database.requireSite(user, params.siteId), ...body });
    return database.buildAccount(user);
  },

  listSiteOptions({ user }) {
    assertAdministrator(user);
    return { timezones: listTimezoneOptions(), currencies: listCurrencyOptions() };
  },
};
