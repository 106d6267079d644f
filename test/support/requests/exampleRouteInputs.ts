import {
  addCalendarDays,
  DAY_MS,
  generateId,
  getSiteDate,
  type RouteInput,
  type RouteName,
} from '@lidmark/domain';
import { createTestUser, TEST_PASSWORD } from '../server';
import { PHOTO_BYTES, type SiteFixture } from './siteFixture';

type InputBuilders = {
  [Name in RouteName]: (fixture: SiteFixture) => RouteInput<Name> | Promise<RouteInput<Name>>;
};

const NEW_PASSWORD = 'another long password';
const SITE_FIELDS = { currency: 'EUR', temperatureUnit: 'F' } as const;

export const CATALOG_CSV_HEADER = 'Name,Shelf life,Allergens,Storage,Unit,Category';

function buildNoInput() {
  return {};
}

function buildEmail(): string {
  return `${generateId()}@lidmark.test`;
}

function buildSiteQuery({ ids }: SiteFixture) {
  return { query: { siteId: ids.siteId } };
}

function buildReportQuery({ site }: SiteFixture) {
  const today = getSiteDate(Date.now(), site);
  return { siteId: site.id, from: addCalendarDays(today, -1), to: addCalendarDays(today, 1) };
}

function buildCatalogUpload(fixture: SiteFixture) {
  const rows = [
    CATALOG_CSV_HEADER,
    `Soup ${generateId()},3 days,Celery,Chilled,L,Soups`,
    `Sauce ${generateId()},12 hours,"Milk, Eggs",Frozen,kg,`,
  ];
  return { ...buildSiteQuery(fixture), body: Buffer.from(rows.join('\n')) };
}

function buildMemberFields({ site }: SiteFixture) {
  const access = { role: 'staff' as const, siteIds: [site.id], permissions: [] };
  return { ...access, displayName: `${site.name} porter`, email: buildEmail() };
}

/** A valid input for every route, aimed at the fixture's site and with every id field set. */
export const ROUTE_INPUT_BUILDERS: InputBuilders = {
  login: ({ manager }) => ({ body: { email: manager.email, password: TEST_PASSWORD } }),
  refreshTokens: ({ manager }) => ({ body: { refreshToken: manager.refreshToken } }),
  logout: buildNoInput,
  changePassword: () => ({ body: { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD } }),
  requestPasswordReset: () => ({ body: { email: buildEmail() } }),
  async resetPassword({ server, site }) {
    const { email } = await createTestUser(server, site);
    await server.api.callRoute('requestPasswordReset', { body: { email } });
    const [code = ''] = /\d{8}/.exec((await server.smtp.waitForMail(email)).text) ?? [];
    return { body: { email, code, newPassword: NEW_PASSWORD } };
  },
  getAccount: buildNoInput,

  pullChanges: ({ ids }) => ({ query: { siteId: ids.siteId, since: '' } }),
  pushMutations: () => ({ body: { mutations: [] } }),

  listTeamMembers: buildNoInput,
  addTeamMember: (fixture) => ({ body: buildMemberFields(fixture) }),
  updateTeamMember: (fixture) => ({
    params: { userId: fixture.ids.userId },
    body: { ...buildMemberFields(fixture), status: 'active' },
  }),
  resetMemberPassword: ({ ids }) => ({ params: { userId: ids.userId } }),
  anonymiseTeamMember: async ({ server, site }) => ({
    params: { userId: (await createTestUser(server, site, { status: 'disabled' })).id },
  }),
  updateProfile: () => ({ body: { displayName: 'Robin Chef', receivesCheckAlerts: false } }),
  requestDataDeletion: buildNoInput,
  withdrawDeletionRequest: buildNoInput,
  listDeletionRequests: buildNoInput,

  updateOrganization: () => ({ body: { name: 'Renamed Kitchens', licenceNumber: 'FB-2048' } }),
  createSite: ({ site: { id, timezone } }) => ({
    body: { ...SITE_FIELDS, name: `Site ${generateId()}`, timezone, catalogSourceSiteId: id },
  }),
  updateSite: ({ site: { id, name, timezone } }) => ({
    params: { siteId: id },
    body: { ...SITE_FIELDS, name, timezone },
  }),
  listSiteOptions: buildNoInput,

  getBatch: ({ ids }) => ({ params: { batchId: ids.batchId } }),
  getBatchByLabelCode: ({ ids }) => ({ params: { labelCode: ids.labelCode } }),
  getSiteOverview: buildNoInput,
  searchRecall: () => ({
    query: {
      field: 'item',
      text: 'stock',
      state: 'open',
      beforeCreatedAt: Date.now() + DAY_MS,
      beforeId: generateId(),
    },
  }),

  reviewCatalogImport: buildCatalogUpload,
  async applyCatalogImport(fixture) {
    const { query, body } = buildCatalogUpload(fixture);
    const { digest } = await fixture.manager.callRoute('reviewCatalogImport', { query, body });
    return { query: { ...query, digest }, body };
  },
  exportCatalog: buildSiteQuery,

  listRecords: ({ ids: { siteId } }) => ({
    query: {
      siteId,
      from: Date.now() - DAY_MS,
      to: Date.now() + DAY_MS,
      afterId: generateId(),
      limit: 200,
    },
  }),
  getRecord: (fixture) => ({ ...buildSiteQuery(fixture), params: { id: fixture.ids.recordId } }),
  uploadPhoto: ({ ids }) => ({
    query: { id: generateId(), siteId: ids.siteId },
    body: PHOTO_BYTES,
  }),
  getPhoto: ({ ids }) => ({ params: { id: ids.photoId } }),

  previewReport: (fixture) => ({ params: { type: 'safety' }, query: buildReportQuery(fixture) }),
  exportReport: (fixture) => ({ params: { type: 'safety' }, query: buildReportQuery(fixture) }),
  exportInspectionPack: (fixture) => ({ query: buildReportQuery(fixture) }),
  exportAllergenMatrix: buildSiteQuery,

  listPurchaseHistory: ({ ids: { siteId } }) => ({
    query: { siteId, search: 'stock', before: Date.now() + DAY_MS, beforeId: generateId() },
  }),
  getShoppingList: (fixture) => ({
    ...buildSiteQuery(fixture),
    params: { listId: fixture.ids.listId },
  }),
};
