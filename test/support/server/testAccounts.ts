import {
  generateId,
  type Mutation,
  type MutationIntent,
  type MutationResult,
  type RouteInput,
  type RouteName,
  type RowLists,
  type Site,
  type User,
} from '@lidmark/domain';
import { bumpAccountVersion } from '../../../server/src/accounts/account';
import { insertUser } from '../../../server/src/accounts/users';
import { hashPassword } from '../../../server/src/auth/passwords';
import { createSession } from '../../../server/src/auth/sessions';
import { organizations, sites } from '../../../server/src/database/schema';
import { toSite } from '../../../server/src/sites/siteAccess';
import { runLockedWrite } from '../../../server/src/sync/versionLock';
import { writeRows } from '../../../server/src/sync/writeRows';
import type { TestServer } from './testServer';

export const TEST_PASSWORD = 'correct horse battery';

let testPasswordHash: Promise<string> | undefined;

type SiteFields = Partial<Omit<Site, 'orgId' | 'utcOffsets'>>;
type UserFields = Partial<Omit<User, 'orgId' | 'deletionRequestedAt'>>;

export type TestUser = Awaited<ReturnType<typeof createTestUser>>;
export type TestOrganization = Awaited<ReturnType<typeof createTestOrganization>>;

export async function createTestSite(server: TestServer, orgId: string, fields: SiteFields = {}) {
  const site = {
    id: generateId(),
    orgId,
    name: 'Main kitchen',
    timezone: 'Europe/London',
    currency: 'GBP',
    temperatureUnit: 'C' as const,
    ...fields,
  };
  await server.database.insert(sites).values(site);
  await bumpAccountVersion(server.database, orgId);
  return toSite(site, server.clock.getCurrentTime());
}

/** Creates a signed-in member of `site` with `TEST_PASSWORD`. The default role is staff. */
export async function createTestUser(server: TestServer, site: Site, fields: UserFields = {}) {
  testPasswordHash ??= hashPassword(TEST_PASSWORD);
  const user = await insertUser(server.database, {
    orgId: site.orgId,
    siteIds: [site.id],
    displayName: 'Sam Cook',
    email: `${generateId()}@lidmark.test`,
    role: 'staff',
    permissions: [],
    mustChangePassword: false,
    passwordHash: await testPasswordHash,
    createdAt: server.clock.getCurrentTime(),
    ...fields,
  });
  await bumpAccountVersion(server.database, site.orgId);
  const tokens = await createSession(server, user.id);

  function callRoute<Name extends RouteName>(name: Name, input: RouteInput<Name>) {
    return server.api.callRoute(name, input, tokens.accessToken);
  }

  /** Pushes to `site` at the server's time, unless a mutation has its own envelope fields. */
  async function pushMutations(
    ...intents: (MutationIntent & Partial<Pick<Mutation, 'id' | 'siteId' | 'occurredAt'>>)[]
  ): Promise<MutationResult[]> {
    const mutations = intents.map((intent, index) => ({
      id: generateId(),
      siteId: site.id,
      occurredAt: server.clock.getCurrentTime() + index,
      ...intent,
    }));
    return (await callRoute('pushMutations', { body: { mutations } })).results;
  }

  return { ...user, ...tokens, callRoute, pushMutations };
}

/** Creates an organization with one site and a signed-in administrator. */
export async function createTestOrganization(server: TestServer, siteFields: SiteFields = {}) {
  const organization = {
    id: generateId(),
    name: 'Test Kitchens',
    licenceNumber: 'FB-1024',
    createdAt: server.clock.getCurrentTime(),
  };
  await server.database.insert(organizations).values(organization);
  const site = await createTestSite(server, organization.id, siteFields);
  const admin = await createTestUser(server, site, { role: 'admin', displayName: 'Alex Owner' });
  return { organization, site, admin };
}

/** Stores synced rows as they are, with their own `updatedAt`. */
export function seedRows(server: TestServer, orgId: string, rows: Partial<RowLists>) {
  return runLockedWrite(server.database, orgId, (write) => writeRows(write, rows));
}
