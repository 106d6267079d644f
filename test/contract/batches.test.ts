import {
  getNextRecallCursor,
  HOUR_MS,
  RECALL_PAGE_SIZE,
  type Batch,
  type RouteInput,
  type Site,
} from '@lidmark/domain';
import {
  buildSuccessorIntent,
  createTestBatch,
  createTestItem,
  createTestLabelCode,
} from '../support/domain';
import { createFailedCoolingLog } from '../support/reports/reportRows';
import { describeContract, type ContractUser } from './support/describeContract';

const DELIVERY = { supplierCode: 'LOT-77', supplierName: 'Crèmerie du Port' };

describeContract('batches', (contract) => {
  let site: Site;
  let manager: ContractUser;

  beforeEach(async () => {
    site = await contract.createSite({ name: 'Main' });
    manager = await contract.createUser(site, { role: 'manager' });
  });

  async function seedBatch(fields: Partial<Batch> = {}, targetSite = site, batchCount = 1) {
    const item = createTestItem({ siteId: targetSite.id });
    const defaults = { ...DELIVERY, createdBy: manager.id, preparedAt: contract.now - HOUR_MS };
    const createBatch = () => createTestBatch(item, { ...defaults, ...fields });
    const batch = createBatch();
    const batches = [batch, ...Array.from({ length: batchCount - 1 }, createBatch)];
    await contract.backend.seedRows(targetSite.orgId, { items: [item], batches });
    return { batch, item };
  }

  async function seedBatchAtOtherSite() {
    return seedBatch({}, await contract.createSite({ orgId: site.orgId, name: 'Other' }));
  }

  describe.each([
    {
      route: 'getBatch',
      readBatch: (user: ContractUser, { id }: Batch) =>
        user.callRoute('getBatch', { params: { batchId: id } }),
    },
    {
      route: 'getBatchByLabelCode',
      readBatch: (user: ContractUser, { labelCode }: Batch) =>
        user.callRoute('getBatchByLabelCode', { params: { labelCode } }),
    },
  ])('$route', ({ readBatch }) => {
    test('returns the batch with its item to staff', async () => {
      const seeded = await seedBatch();
      expect(await readBatch(await contract.createUser(site), seeded.batch)).toEqual({
        ...seeded,
        isCoolingFailed: false,
      });
    });

    test('reports the failed cooling log of the root for a successor', async () => {
      const { batch: root } = await seedBatch();
      const { batch } = await seedBatch({ parentId: root.id, rootId: root.id });
      const coolingLogs = [createFailedCoolingLog(root, contract.now)];
      await contract.backend.seedRows(site.orgId, { coolingLogs });
      expect(await readBatch(manager, batch)).toMatchObject({ isCoolingFailed: true });
    });

    test('hides a batch of a site that the user cannot access', async () => {
      const { batch } = await seedBatchAtOtherSite();
      await expect(readBatch(manager, batch)).rejects.toMatchObject({ code: 'not_found' });
    });

    test('hides a batch from an administrator of another organization', async () => {
      const { batch } = await seedBatch();
      const admin = await contract.createUser(await contract.createSite(), { role: 'admin' });
      await expect(readBatch(admin, batch)).rejects.toMatchObject({ code: 'not_found' });
    });
  });

  test('getBatchByLabelCode refuses an unknown code', async () => {
    const params = { labelCode: createTestLabelCode() };
    await expect(manager.callRoute('getBatchByLabelCode', { params })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  describe('searchRecall', () => {
    type Query = Partial<RouteInput<'searchRecall'>['query']>;

    function searchRecall(query: Query = {}, user = manager) {
      return user.callRoute('searchRecall', {
        query: { field: 'supplierCode', text: 'lot-77', state: 'open', ...query },
      });
    }

    async function listMatchIds(query?: Query, user?: ContractUser) {
      return (await searchRecall(query, user)).batches.map(({ id }) => id);
    }

    test.each([
      ['supplierCode', 't-77', 1],
      ['supplierName', 'PORT cremerie', 1],
      ['item', 'stock', 1],
      ['supplierCode', 'lot-78', 0],
      ['supplierCode', 'LOT77', 1],
      ['supplierCode', 'lot 7/7', 1],
      ['supplierName', 'du%port', 0],
      ['supplierName', 'du_port', 0],
      ['item', "stock'; --\\", 0],
    ] as const)('by %s with %j finds %d', async (field, text, matchCount) => {
      await seedBatch();
      expect(await listMatchIds({ field, text })).toHaveLength(matchCount);
    });

    test.each(['LOT77', 'lot 77'])('finds the stored code %j by LOT-77', async (supplierCode) => {
      const { batch } = await seedBatch({ supplierCode });
      expect(await listMatchIds({ text: 'LOT-77' })).toEqual([batch.id]);
    });

    test('finds a successor as open and its parent as closed', async () => {
      const { batch } = await seedBatch();
      const freeze = buildSuccessorIntent(batch, 'frozen', contract.now);
      await manager.pushMutations(freeze);
      expect(await listMatchIds({ state: 'open' })).toEqual([freeze.payload.batchId]);
      expect(await listMatchIds({ state: 'closed' })).toEqual([batch.id]);
    });

    test('covers exactly the sites of the user', async () => {
      const { batch } = await seedBatchAtOtherSite();
      const admin = await contract.createUser(site, { role: 'admin' });
      expect(await listMatchIds({}, admin)).toEqual([batch.id]);
      expect(await listMatchIds({}, manager)).toEqual([]);
    });

    test('pages through batches that share createdAt without a gap or a repeat', async () => {
      await seedBatch({}, site, RECALL_PAGE_SIZE + 5);
      const firstPage = await searchRecall();
      const lastPage = await searchRecall({ ...getNextRecallCursor(firstPage) });
      const ids = [...firstPage.batches, ...lastPage.batches].map(({ id }) => id);
      expect(new Set(ids).size).toBe(RECALL_PAGE_SIZE + 5);
      expect(ids).toHaveLength(RECALL_PAGE_SIZE + 5);
      expect(lastPage.hasMore).toBe(false);
    });

    test('refuses staff', async () => {
      const staff = await contract.createUser(site, { permissions: ['exportReports'] });
      await expect(searchRecall({}, staff)).rejects.toMatchObject({ code: 'forbidden' });
    });

    test('refuses blank text', async () => {
      await expect(searchRecall({ text: ' ' })).rejects.toMatchObject({ code: 'invalid_request' });
    });
  });
});
