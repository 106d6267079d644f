import { DAY_MS, ROLES, type Organization, type Role, type Site } from '@lidmark/domain';
import { createOrganization, createSite, createUser } from '../api/accountFactories';
import type { StoredUser } from '../api/FakeDatabase';
import {
  createDemoLogin,
  DEMO_LOGINS,
  DEMO_ORGANIZATION_ID,
  DEMO_SECOND_SITE_ID,
  DEMO_SITE_ID,
  DEMO_TIMEZONE,
} from './logins';

export interface DemoAccounts {
  organization: Organization;
  sites: Site[];
  users: StoredUser[];
}

const ORGANIZATION_AGE_MS = 200 * DAY_MS;
const orgId = DEMO_ORGANIZATION_ID;

function createDemoSite(id: string, name: string, now: number): Site {
  return createSite({ id, orgId, name, timezone: DEMO_TIMEZONE }, now);
}

function createColleague(displayName: string, email: string, fields: Partial<StoredUser>) {
  return createUser({ ...createDemoLogin(displayName, email), orgId, ...fields });
}

/** One site, and the demo login of each of `roles`. */
export function createMinimalAccounts(now: number, roles: readonly Role[] = ROLES): DemoAccounts {
  return {
    organization: createOrganization(
      { id: orgId, name: 'Saltmarsh Kitchens', licenceNumber: 'FB-204817' },
      now - ORGANIZATION_AGE_MS,
    ),
    sites: [createDemoSite(DEMO_SITE_ID, 'Harbour Street', now)],
    users: roles.map((role) =>
      createUser({ ...DEMO_LOGINS[role], orgId, role, siteIds: [DEMO_SITE_ID] }),
    ),
  };
}

export function createDemoAccounts(now: number): DemoAccounts {
  const { organization, sites, users } = createMinimalAccounts(now);
  const bothSiteIds = [DEMO_SITE_ID, DEMO_SECOND_SITE_ID];
  return {
    organization,
    sites: [...sites, createDemoSite(DEMO_SECOND_SITE_ID, 'Market Lane', now)],
    users: [
      ...users.map((user) => (user.role === 'staff' ? user : { ...user, siteIds: bothSiteIds })),
      createColleague('Zoë Adeyemi', 'zoe@lidmark.test', {
        siteIds: [DEMO_SITE_ID],
        permissions: ['editCatalog', 'overrideExpiry'],
      }),
      createColleague('Łukasz Nowak', 'lukasz@lidmark.test', { siteIds: bothSiteIds }),
      createColleague('Inês Carvalho', 'ines@lidmark.test', { siteIds: [DEMO_SECOND_SITE_ID] }),
      createColleague('Sam Okafor', 'sam@lidmark.test', {
        siteIds: [DEMO_SITE_ID],
        mustChangePassword: true,
      }),
      createColleague('Ben Fraser', 'ben@lidmark.test', {
        siteIds: [DEMO_SITE_ID],
        status: 'disabled',
        deletionRequestedAt: now - 3 * DAY_MS,
      }),
    ],
  };
}
