import { DAY_MS, PURCHASE_HISTORY_PAGE_SIZE, type ShoppingList, type Site } from '@lidmark/domain';
import { createTestLine, createTestList } from '../support/shopping';
import { describeContract, type ContractUser } from './support/describeContract';

describeContract('purchase history', (contract) => {
  let site: Site;
  let cook: ContractUser;

  beforeEach(async () => {
    site = await contract.createSite();
    cook = await contract.createUser(site);
  });

  async function seedLists(...listFields: Partial<ShoppingList>[]) {
    const completedAt = contract.now - 400 * DAY_MS;
    const shoppingLists = listFields.map((fields) =>
      createTestList({ siteId: site.id, createdBy: cook.id, completedAt, ...fields }),
    );
    await contract.backend.seedRows(site.orgId, { shoppingLists });
    return shoppingLists;
  }

  function readHistory(query: { search?: string; before?: number; beforeId?: string } = {}) {
    return cook.callRoute('listPurchaseHistory', {
      query: { siteId: site.id, before: contract.now, ...query },
    });
  }

  test('lists completed lists only, latest first', async () => {
    const [older, newer] = await seedLists(
      {},
      { completedAt: contract.now - DAY_MS },
      { completedAt: null },
      { deleted: true },
    );
    expect(await readHistory()).toEqual({ lists: [newer, older], nextPage: null });
  });

  test('pages through lists that share one completion time', async () => {
    const lists = await seedLists(
      ...Array.from({ length: PURCHASE_HISTORY_PAGE_SIZE + 2 }, () => ({})),
    );
    const firstPage = await readHistory();
    const secondPage = await readHistory({ ...firstPage.nextPage });
    expect([...firstPage.lists, ...secondPage.lists].map(({ id }) => id).sort()).toEqual(
      lists.map(({ id }) => id).sort(),
    );
  });

  test('searches bought lines, ignoring accents and word order', async () => {
    const [list] = await seedLists(
      { lines: [createTestLine({ name: 'Crème fraîche', checked: true })] },
      { lines: [createTestLine({ name: 'Crème fraîche' })] },
      { lines: [createTestLine({ checked: true })] },
    );
    expect((await readHistory({ search: 'FRAICHE creme' })).lists).toEqual([list]);
  });

  test('treats a percent sign in a search as text', async () => {
    await seedLists({ lines: [createTestLine({ checked: true })] });
    expect((await readHistory({ search: '%' })).lists).toEqual([]);
  });

  test('reads one old list', async () => {
    const [list = createTestList()] = await seedLists({ lines: [createTestLine()] });
    const input = { params: { listId: list.id }, query: { siteId: site.id } };
    expect(await cook.callRoute('getShoppingList', input)).toEqual(list);
  });

  test('does not find a list through another site', async () => {
    const [list = createTestList()] = await seedLists({});
    const otherSite = await contract.createSite();
    const outsider = await contract.createUser(otherSite);
    const input = { params: { listId: list.id }, query: { siteId: otherSite.id } };
    await expect(outsider.callRoute('getShoppingList', input)).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('refuses the history of a site that the user lacks', async () => {
    const query = {
      siteId: (await contract.createSite({ orgId: site.orgId })).id,
      before: contract.now,
    };
    await expect(cook.callRoute('listPurchaseHistory', { query })).rejects.toMatchObject({
      code: 'site_forbidden',
    });
  });
});
