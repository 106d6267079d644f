import type { ReportQuery, Site } from '@lidmark/domain';
import { describeContract, type ContractUser } from './support/describeContract';

const MARCH = { from: '2026-03-01', to: '2026-03-31' };
const params = { type: 'safety' } as const;

const ROUTE_CALLERS: [string, (user: ContractUser, query: ReportQuery) => Promise<unknown>][] = [
  ['previewReport', (user, query) => user.callRoute('previewReport', { params, query })],
  ['exportReport', (user, query) => user.callRoute('exportReport', { params, query })],
  ['exportInspectionPack', (user, query) => user.callRoute('exportInspectionPack', { query })],
  ['exportAllergenMatrix', (user, query) => user.callRoute('exportAllergenMatrix', { query })],
];

describeContract('report access', (contract) => {
  let site: Site;
  let query: ReportQuery;

  beforeEach(async () => {
    site = await contract.createSite();
    query = { siteId: site.id, ...MARCH };
  });

  describe.each(ROUTE_CALLERS)('%s', (_name, callReportRoute) => {
    test('refuses staff without exportReports', async () => {
      const staff = await contract.createUser(site, { permissions: ['editCatalog'] });

      await expect(callReportRoute(staff, query)).rejects.toMatchObject({ code: 'forbidden' });
    });

    test('refuses the manager of another site', async () => {
      const otherSite = await contract.createSite({ orgId: site.orgId });
      const manager = await contract.createUser(otherSite, { role: 'manager' });

      await expect(callReportRoute(manager, query)).rejects.toMatchObject({
        code: 'site_forbidden',
      });
    });

    test('refuses the administrator of another organization', async () => {
      const admin = await contract.createUser(await contract.createSite(), { role: 'admin' });

      await expect(callReportRoute(admin, query)).rejects.toMatchObject({ code: 'site_forbidden' });
    });
  });

  test('admits staff with exportReports', async () => {
    const staff = await contract.createUser(site, { permissions: ['exportReports'] });

    expect(await staff.callRoute('previewReport', { params, query })).toMatchObject({
      rowCount: 0,
    });
  });

  test.each([
    ['2021-01-01', '2026-03-31', '5 years or less'],
    ['2026-03-31', '2026-03-01', 'before the start date'],
    ['2026-02-30', '2026-03-31', 'Choose a date'],
  ])('refuses the range %s to %s', async (from, to, expectedText) => {
    const manager = await contract.createUser(site, { role: 'manager' });

    await expect(
      manager.callRoute('exportReport', { params, query: { ...query, from, to } }),
    ).rejects.toMatchObject({
      code: 'invalid_request',
      message: expect.stringContaining(expectedText),
    });
  });
});
