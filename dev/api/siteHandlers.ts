import {
  assertAdministrator,
  assertUniqueSiteName,
  copyCatalog,
  joinUtcOffsets,
  type siteRoutes,
} from '@lidmark/domain';
import {
  assertTimezone,
  listCurrencyOptions,
  listTimezoneOptions,
} from '../../server/src/sites/siteOptions';
import { createSite, type SiteOptions } from './accountFactories';
import type { FakeHandlers, UserContext } from './handlerTypes';

function buildValidSite(
  { database, user, now }: UserContext,
  options: SiteOptions & { timezone: string },
) {
  assertTimezone(options.timezone);
  const site = createSite(options, now);
  assertUniqueSiteName(database.listAccessibleSites(user), site);
  return site;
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
    const site = database.saveSite(buildValidSite(context, { ...fields, orgId: user.orgId }));
    const sourceItems = [...database.rows.items.values()].filter(
      ({ siteId }) => siteId === source?.id,
    );
    database.writeRows({ items: copyCatalog(sourceItems, site.id, now) });
    return database.buildAccount(user);
  },

  updateSite(context, { params, body }) {
    const { database, user, now } = context;
    assertAdministrator(user);
    const previousSite = database.requireSite(user, params.siteId);
    const site = buildValidSite(context, { ...previousSite, ...body });
    const utcOffsets =
      site.timezone === previousSite.timezone
        ? previousSite.utcOffsets
        : joinUtcOffsets(previousSite.utcOffsets, site.utcOffsets, now);
    database.saveSite({ ...site, utcOffsets });
    return database.buildAccount(user);
  },

  listSiteOptions({ user }) {
    assertAdministrator(user);
    return { timezones: listTimezoneOptions(), currencies: listCurrencyOptions() };
  },
};
