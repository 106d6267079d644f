import { PERMISSIONS } from '@lidmark/domain';
import { createTestOrganization, createTestSite, createTestUser, type TestServer } from '../server';
import { createSiteFixture } from './siteFixture';

export type Tenants = Awaited<ReturnType<typeof createTenants>>;

/** Creates a site, a second site of its organization, another organization, and every caller. */
export async function createTenants(server: TestServer) {
  const { site, admin } = await createTestOrganization(server, { name: 'Harbour' });
  const rival = await createTestOrganization(server, { name: 'Rival' });
  const [home, otherSite, otherOrganization] = await Promise.all([
    createSiteFixture(server, site),
    createSiteFixture(server, await createTestSite(server, site.orgId, { name: 'Uptown' })),
    createSiteFixture(server, rival.site),
  ]);
  const createToken = async (fields: Parameters<typeof createTestUser>[2]) =>
    (await createTestUser(server, site, fields)).accessToken;

  /** The keys are the columns of the permission matrix. */
  const tokens: Record<string, string | undefined> = {
    anon: undefined,
    staff: await createToken({ permissions: [] }),
    edit: await createToken({ permissions: ['editCatalog'] }),
    expiry: await createToken({ permissions: ['overrideExpiry'] }),
    export: await createToken({ permissions: ['exportReports'] }),
    team: await createToken({ permissions: ['manageTeam'] }),
    all: await createToken({ permissions: [...PERMISSIONS] }),
    mgr: home.manager.accessToken,
    admin: admin.accessToken,
    mgr2: otherSite.manager.accessToken,
    admin2: rival.admin.accessToken,
    off: await createToken({ role: 'admin', status: 'disabled' }),
    temp: await createToken({ role: 'admin', mustChangePassword: true }),
  };
  return { home, otherSite, otherOrganization, tokens };
}
