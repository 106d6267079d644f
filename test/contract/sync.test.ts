import {
  countRows,
  DAY_MS,
  generateId,
  HOUR_MS,
  LIMITS,
  type CatalogItem,
  type Site,
} from '@lidmark/domain';
import {
  buildCreateBatchIntent,
  buildCreateItemIntent,
  buildDiscardIntent,
  buildSuccessorIntent,
  buildUseIntent,
  createTestBatch,
  createTestItem,
} from '../support/domain';
import { describeContract, type ContractUser } from './support/describeContract';

describeContract('sync', (contract) => {
  let site: Site;
  let manager: ContractUser;
  let item: CatalogItem;

  beforeEach(async () => {
    site = await contract.createSite({ name: 'Main' });
    manager = await contract.createUser(site, { role: 'manager' });
    item = createTestItem({ siteId: site.id });
    await contract.backend.seedRows(site.orgId, { items: [item] });
  });

  async function seedBatch(preparedAt = contract.now - HOUR_MS) {
    const batch = createTestBatch(item, { createdBy: manager.id, preparedAt });
    await contract.backend.seedRows(site.orgId, { batches: [batch] });
    return batch;
  }

  async function pullBatch(batchId: string) {
    return (await manager.pullChanges()).rows.batches.find(({ id }) => id === batchId);
  }

  describe('pull', () => {
    test('starts a replica without a cursor', async () => {
      expect(await manager.pullChanges()).toMatchObject({
        rows: { items: [item] },
        isReset: true,
        hasMore: false,
        totalRowCount: 1,
        serverTime: contract.now,
      });
    });

    test('returns only the rows that changed after the cursor', async () => {
      const { cursor } = await manager.pullChanges();
      await manager.pushMutations(buildCreateItemIntent({ name: 'Aioli' }));

      expect(await manager.pullChanges(cursor)).toMatchObject({
        rows: { items: [{ name: 'Aioli' }] },
        isReset: false,
      });
    });

    test('starts again from a malformed cursor', async () => {
      expect(await manager.pullChanges('nonsense')).toMatchObject({
        rows: { items: [item] },
        isReset: true,
      });
    });

    test('starts again after the epoch changes', async () => {
      const { cursor } = await manager.pullChanges();
      await contract.backend.replaceEpoch(site.orgId);

      expect((await manager.pullChanges(cursor)).isReset).toBe(true);
    });

    test('delivers each row once over several pages', async () => {
      const items = Array.from({ length: 1600 }, () => createTestItem({ siteId: site.id }));
      for (let offset = 0; offset < items.length; offset += 400) {
        await contract.backend.seedRows(site.orgId, { items: items.slice(offset, offset + 400) });
      }

      const firstPage = await manager.pullChanges();
      const lastPage = await manager.pullChanges(firstPage.cursor);

      const pulledIds = [...firstPage.rows.items, ...lastPage.rows.items].map(({ id }) => id);
      expect([firstPage.hasMore, lastPage.hasMore]).toEqual([true, false]);
      expect(pulledIds.sort()).toEqual([item, ...items].map(({ id }) => id).sort());
    });

    test('leaves a batch that closed over 7 days ago out of a first sync', async () => {
      const [closedBatch, openBatch] = [await seedBatch(), await seedBatch()];
      await manager.pushMutations(buildUseIntent(closedBatch.id));
      contract.now += 8 * DAY_MS;
      const laterUser = await contract.createUser(site);

      const { rows } = await laterUser.pullChanges();

      expect(rows.batches.map(({ id }) => id)).toEqual([openBatch.id]);
    });

    test('defaults to the first site by name', async () => {
      await contract.createSite({ orgId: site.orgId, name: 'Annex' });
      const admin = await contract.createUser(site, { role: 'admin' });

      const { rows } = await admin.callRoute('pullChanges', { query: {} });

      expect(countRows(rows)).toBe(0);
    });

    test("refuses another organization's site to an administrator", async () => {
      const outsider = await contract.createUser(await contract.createSite(), { role: 'admin' });

      await expect(
        outsider.callRoute('pullChanges', { query: { siteId: site.id } }),
      ).rejects.toMatchObject({ code: 'site_forbidden' });
    });

    test('reports a new account version after a user is added', async () => {
      const { version } = await manager.callRoute('getAccount', {});
      expect((await manager.pullChanges()).accountVersion).toBe(version);

      await contract.createUser(site);

      expect((await manager.pullChanges()).accountVersion).not.toBe(version);
    });
  });

  describe('push', () => {
    test('applies mutations in order', async () => {
      const creation = buildCreateBatchIntent(item, contract.now, { quantity: 4 });

      await manager.pushMutations(creation, buildUseIntent(creation.payload.batchId, 1));

      expect(await pullBatch(creation.payload.batchId)).toMatchObject({ remaining: 3 });
    });

    test('deducts once for a partial use that is sent twice', async () => {
      const batch = await seedBatch();
      const use = { ...buildUseIntent(batch.id, 1), id: generateId() };
      await manager.pushMutations(use);

      const results = await manager.pushMutations(use);

      expect(results).toEqual([{ id: use.id, outcome: 'applied' }]);
      expect(await pullBatch(batch.id)).toMatchObject({ remaining: 3 });
    });

    test('returns the stored rejection for a replay', async () => {
      const batch = await seedBatch(contract.now - 4 * DAY_MS);
      const use = { ...buildUseIntent(batch.id), id: generateId() };
      await manager.pushMutations(use);

      const results = await manager.pushMutations({ ...use, occurredAt: batch.expiresAt - 1 });

      expect(results).toMatchObject([{ code: 'batch_expired', status: 409 }]);
    });

    test('applies a replay whose missing row has arrived since', async () => {
      const creation = buildCreateBatchIntent(item, contract.now);
      const use = { ...buildUseIntent(creation.payload.batchId), id: generateId() };

      const results = [
        ...(await manager.pushMutations(use)),
        ...(await manager.pushMutations(creation, use)),
      ];

      expect(results).toMatchObject([
        { code: 'not_found' },
        { outcome: 'applied' },
        { outcome: 'applied' },
      ]);
    });

    test('continues after a mutation that lacks permission', async () => {
      const cook = await contract.createUser(site);

      const results = await cook.pushMutations(
        buildCreateItemIntent(),
        buildCreateBatchIntent(item, contract.now),
      );

      expect(results).toMatchObject([{ code: 'forbidden', status: 403 }, { outcome: 'applied' }]);
    });

    test('rejects a malformed mutation alone', async () => {
      const results = await manager.pushMutations(
        buildCreateItemIntent({ name: '' }),
        buildCreateItemIntent(),
      );

      expect(results).toMatchObject([{ code: 'invalid_request' }, { outcome: 'applied' }]);
    });

    test('rejects a mutation for a site that the user lacks', async () => {
      const otherSite = await contract.createSite({ orgId: site.orgId });

      const results = await manager.pushMutations({
        ...buildCreateItemIntent(),
        siteId: otherSite.id,
      });

      expect(results).toMatchObject([{ code: 'site_forbidden', status: 403 }]);
    });

    test('applies a replay once its author has access to the site', async () => {
      const admin = await contract.createUser(site, { role: 'admin' });
      const otherSite = await contract.createSite({ orgId: site.orgId });
      const creation = { ...buildCreateItemIntent(), id: generateId(), siteId: otherSite.id };
      await manager.pushMutations(creation);

      await admin.callRoute('updateTeamMember', {
        params: { userId: manager.id },
        body: { siteIds: [site.id, otherSite.id] },
      });

      expect(await manager.pushMutations(creation)).toMatchObject([{ outcome: 'applied' }]);
    });

    test("rejects another organization's row id", async () => {
      const batch = await seedBatch();
      const outsider = await contract.createUser(await contract.createSite(), { role: 'admin' });

      expect(await outsider.pushMutations(buildUseIntent(batch.id))).toMatchObject([
        { code: 'not_found' },
      ]);
    });

    test('keeps both batches and regenerates the later code on a collision', async () => {
      const { id, labelCode } = await seedBatch();
      const creation = buildCreateBatchIntent(item, contract.now, { labelCode });

      await manager.pushMutations(creation);

      expect(await pullBatch(id)).toMatchObject({ labelCode });
      expect(await pullBatch(creation.payload.batchId)).toMatchObject({
        labelCode: expect.not.stringContaining(labelCode),
      });
    });

    test("closes a reprint's batch when an earlier discard arrives afterwards", async () => {
      const batch = await seedBatch();
      const reprint = buildSuccessorIntent(batch, 'reprinted', contract.now);
      await manager.pushMutations(reprint);

      await manager.pushMutations({
        ...buildDiscardIntent(batch.id),
        occurredAt: contract.now - 1,
      });

      expect(await pullBatch(reprint.payload.batchId)).toMatchObject({ status: 'discarded' });
    });

    test('clamps a time that is over 5 minutes ahead', async () => {
      const batch = await seedBatch();

      await manager.pushMutations({
        ...buildUseIntent(batch.id),
        occurredAt: contract.now + DAY_MS,
      });

      expect(await pullBatch(batch.id)).toMatchObject({ closedAt: contract.now });
    });

    test('applies nothing for another epoch', async () => {
      const mutation = {
        ...buildCreateItemIntent(),
        id: generateId(),
        siteId: site.id,
        occurredAt: contract.now,
      };

      const { results } = await manager.callRoute('pushMutations', {
        body: { epoch: generateId(), mutations: [mutation] },
      });

      expect(results).toEqual([]);
      expect((await manager.pullChanges()).rows.items).toEqual([item]);
    });

    test('refuses more mutations than the limit', async () => {
      const intents = Array.from({ length: LIMITS.mutationsPerPush + 1 }, () =>
        buildCreateItemIntent(),
      );

      await expect(manager.pushMutations(...intents)).rejects.toMatchObject({
        code: 'invalid_request',
      });
    });
  });
});
