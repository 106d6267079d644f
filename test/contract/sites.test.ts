import type { NewSite, Site } from '@lidmark/domain';
import { createTestItem } from '../support/domain';
import { describeContract, type ContractUser } from './support/describeContract';

const NEW_SITE: NewSite = {
  name: 'Brooklyn',
  timezone: 'America/New_York',
  currency: 'USD',
  temperatureUnit: 'F',
  catalogSourceSiteId: null,
};

describeContract('organization and sites', (contract) => {
  let site: Site;
  let admin: ContractUser;

  beforeEach(async () => {
    site = await contract.createSite({ name: 'Café Nord' });
    admin = await contract.createUser(site, { role: 'admin' });
  });

  function createSite(fields: Partial<NewSite> = {}, actor = admin) {
    return actor.callRoute('createSite', { body: { ...NEW_SITE, ...fields } });
  }

  async function listItems(siteId: string | undefined) {
    return (await admin.callRoute('pullChanges', { query: { siteId } })).rows.items;
  }

  test('an organization edit changes only the given fields', async () => {
    const { organization } = await admin.callRoute('updateOrganization', {
      body: { licenceNumber: 'FB-77' },
    });

    expect(organization).toMatchObject({ name: 'Test Kitchens', licenceNumber: 'FB-77' });
  });

  test('an organization edit without fields succeeds', async () => {
    const { organization } = await admin.callRoute('updateOrganization', { body: {} });

    expect(organization.name).toBe('Test Kitchens');
  });

  test('a new site joins the account with its UTC offsets', async () => {
    const [newSite] = (await createSite()).sites;

    expect(newSite).toMatchObject({ name: 'Brooklyn', currency: 'USD', temperatureUnit: 'F' });
    expect(newSite?.utcOffsets[0]?.offsetMinutes).toBe(-300);
  });

  test('a catalog copy leaves out custom and archived items', async () => {
    const item = createTestItem({ siteId: site.id, lowStockThreshold: 2.5 });
    const custom = createTestItem({ siteId: site.id, name: 'Staff meal', custom: true });
    const archived = createTestItem({ siteId: site.id, name: 'Old soup', archived: true });
    await contract.backend.seedRows(site.orgId, { items: [item, custom, archived] });

    const [newSite] = (await createSite({ catalogSourceSiteId: site.id })).sites;

    expect(await listItems(newSite?.id)).toEqual([
      { ...item, id: expect.any(String), siteId: newSite?.id },
    ]);
  });

  test('a catalog copy leaves the source unchanged', async () => {
    const item = createTestItem({ siteId: site.id });
    await contract.backend.seedRows(site.orgId, { items: [item] });

    await createSite({ catalogSourceSiteId: site.id });

    expect(await listItems(site.id)).toEqual([item]);
  });

  test("a copy of another organization's catalog is refused and creates no site", async () => {
    const foreignSite = await contract.createSite();

    await expect(createSite({ catalogSourceSiteId: foreignSite.id })).rejects.toMatchObject({
      code: 'site_forbidden',
    });
    expect((await admin.callRoute('getAccount', {})).sites).toHaveLength(1);
  });

  test.each<[Partial<NewSite>, string]>([
    [{ name: 'CAFE nord' }, 'already_exists'],
    [{ name: ' ' }, 'invalid_request'],
    [{ timezone: 'Europe/Atlantis' }, 'invalid_request'],
    [{ currency: 'pounds' }, 'invalid_request'],
  ])('a new site with %j is refused with code %s', async (fields, code) => {
    await expect(createSite(fields)).rejects.toMatchObject({ code });
  });

  test('a manager cannot create a site', async () => {
    const manager = await contract.createUser(site, { role: 'manager' });

    await expect(createSite({}, manager)).rejects.toMatchObject({ code: 'forbidden' });
  });

  test("a site edit reaches a member's account", async () => {
    const cook = await contract.createUser(site);

    await admin.callRoute('updateSite', {
      params: { siteId: site.id },
      body: { timezone: 'Asia/Tokyo' },
    });

    const [editedSite] = (await cook.callRoute('getAccount', {})).sites;
    expect(editedSite).toMatchObject({ name: 'Café Nord', timezone: 'Asia/Tokyo' });
    expect(editedSite?.utcOffsets.at(-1)).toEqual({ from: contract.now, offsetMinutes: 540 });
  });

  test("another organization's site cannot be edited", async () => {
    const params = { siteId: (await contract.createSite()).id };

    await expect(
      admin.callRoute('updateSite', { params, body: { name: 'Mine' } }),
    ).rejects.toMatchObject({ code: 'site_forbidden' });
  });

  test('the site options include time zones and currencies', async () => {
    const { timezones, currencies } = await admin.callRoute('listSiteOptions', {});

    expect(timezones).toContainEqual(expect.objectContaining({ value: 'Europe/London' }));
    expect(currencies).toContainEqual(expect.objectContaining({ value: 'GBP' }));
  });
});
