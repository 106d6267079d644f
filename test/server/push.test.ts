import { generateId, type Site } from '@lidmark/domain';
import { runLockedWrite } from '../../server/src/sync/versionLock';
import { writeRows } from '../../server/src/sync/writeRows';
import {
  buildBatchCreation,
  buildIntent,
  buildItemCreation,
  buildReprint,
  createTestOrganization,
  createTestSite,
  createTestUser,
  pullAllRows,
  setUpTestOrganization,
  TEST_ITEM_FIELDS,
  type TestServer,
  type TestUser,
} from '../support/server';

let server: TestServer;
let site: Site;
let admin: TestUser;
let itemId: string;
let batchId: string;
let labelCode: string;

setUpTestOrganization((fixture) => ({ server, site, admin } = fixture));

beforeEach(async () => {
  itemId = generateId();
  const creation = buildBatchCreation(itemId, Date.now());
  ({ batchId, labelCode } = creation.payload);
  await admin.pushMutations(buildItemCreation({}, itemId), creation);
});

async function pullBatch(id: string, user = admin) {
  return (await pullAllRows(user)).rows.batches.get(id);
}

function buildUse(quantity: number | null) {
  return { ...buildIntent('batch.use', { batchId, quantity }), id: generateId() };
}

describe('replay', () => {
  test('deducts once for a partial use that is pushed twice', async () => {
    const use = buildUse(2);
    await admin.pushMutations(use);

    expect(await admin.pushMutations(use)).toEqual([{ id: use.id, outcome: 'applied' }]);
    expect(await pullBatch(batchId)).toMatchObject({ remaining: 4 });
  });

  test('deducts once for duplicates in one push and in parallel pushes', async () => {
    const use = buildUse(2);

    const results = await Promise.all([admin.pushMutations(use, use), admin.pushMutations(use)]);

    expect(results.flat()).toEqual(Array(3).fill({ id: use.id, outcome: 'applied' }));
    expect(await pullBatch(batchId)).toMatchObject({ remaining: 4 });
  });

  test('returns a stored rejection even when the payload is now valid', async () => {
    const use = buildUse(-1);
    const results = await admin.pushMutations(use);

    expect(await admin.pushMutations({ ...buildUse(1), id: use.id })).toEqual(results);
  });

  test('applies a not_found mutation again once its row exists', async () => {
    const missingItemId = generateId();
    const creation = { ...buildBatchCreation(missingItemId, Date.now()), id: generateId() };
    expect(await admin.pushMutations(creation)).toMatchObject([{ code: 'not_found' }]);
    await admin.pushMutations(buildItemCreation({}, missingItemId));

    expect(await admin.pushMutations(creation)).toMatchObject([{ outcome: 'applied' }]);
  });

  test("does not answer with the result of another user's mutation id", async () => {
    const cook = await createTestUser(server, site);
    const id = generateId();
    await cook.pushMutations({ ...buildItemCreation(), id });

    const results = await admin.pushMutations({ ...buildItemCreation(), id });

    expect(results).toEqual([{ id, outcome: 'applied' }]);
  });

  test('applies nothing when the push names another epoch', async () => {
    const mutations = [{ ...buildUse(2), siteId: site.id, occurredAt: Date.now() }];

    const { results } = await admin.callRoute('pushMutations', {
      body: { epoch: generateId(), mutations },
    });

    expect(results).toEqual([]);
    expect(await pullBatch(batchId)).toMatchObject({ remaining: 6 });
  });
});

describe('rejection', () => {
  test('rejects forbidden and malformed mutations without blocking later ones', async () => {
    const cook = await createTestUser(server, site);

    const results = await cook.pushMutations(buildItemCreation(), buildUse(-1), buildUse(2));

    expect(results).toMatchObject([
      { outcome: 'rejected', status: 403, code: 'forbidden' },
      { outcome: 'rejected', status: 400, code: 'invalid_request' },
      { outcome: 'applied' },
    ]);
  });

  test('rejects an inconvertible unit for an item with an open batch', async () => {
    const results = await admin.pushMutations(
      buildIntent('item.update', {
        itemId,
        changes: { unit: 'kg' },
        thresholdUnit: 'kg',
        addedAllergens: [],
        removedAllergens: [],
      }),
    );

    expect(results).toMatchObject([{ code: 'unit_in_use' }]);
  });
});

describe('site isolation', () => {
  test("rejects a mutation for a site that is not the user's", async () => {
    const outsider = await createTestUser(server, await createTestSite(server, site.orgId));

    const results = await outsider.pushMutations({ ...buildUse(1), siteId: site.id });

    expect(results).toMatchObject([{ status: 403, code: 'site_forbidden' }]);
  });

  test("rejects an administrator's mutation for another organization's site", async () => {
    const other = await createTestOrganization(server);

    const results = await other.admin.pushMutations({ ...buildUse(1), siteId: site.id });

    expect(results).toMatchObject([{ code: 'site_forbidden' }]);
  });

  test("rejects another site's row id inside an allowed mutation", async () => {
    const outsider = await createTestUser(server, await createTestSite(server, site.orgId));

    expect(await outsider.pushMutations(buildUse(1))).toMatchObject([{ code: 'not_found' }]);
  });

  test("does not overwrite another organization's row on creation with its id", async () => {
    const other = await createTestOrganization(server);

    const results = await other.admin.pushMutations(buildItemCreation({ name: 'Other' }, itemId));

    expect(results).toMatchObject([{ code: 'not_found' }]);
    expect((await pullAllRows(admin)).rows.items.get(itemId)?.name).toBe('Chicken stock');
  });

  test('writeRows throws for the id of a row in another site', async () => {
    const other = await createTestOrganization(server);
    const flags = { archived: false, custom: false, updatedAt: Date.now() };
    const items = [{ ...TEST_ITEM_FIELDS, ...flags, id: itemId, siteId: other.site.id }];

    await expect(
      runLockedWrite(server.database, other.site.orgId, (write) => writeRows(write, { items })),
    ).rejects.toThrow('another site');
  });
});

describe('label codes', () => {
  test('gives the later batch a new code on a collision with a stored batch', async () => {
    const creation = buildBatchCreation(itemId, Date.now(), { labelCode });

    await admin.pushMutations(creation);

    expect(await pullBatch(batchId)).toMatchObject({ labelCode });
    expect(await pullBatch(creation.payload.batchId)).toMatchObject({
      labelCode: expect.not.stringMatching(labelCode),
    });
  });

  test('keeps both batches on a collision inside one push', async () => {
    const fields = { labelCode: '7K2MQ9XD4R' };

    await admin.pushMutations(
      buildBatchCreation(itemId, Date.now(), fields),
      buildBatchCreation(itemId, Date.now(), fields),
    );

    const batches = [...(await pullAllRows(admin)).rows.batches.values()];
    expect(new Set(batches.map((batch) => batch.labelCode)).size).toBe(3);
  });

  test('keeps a code that only another organization uses', async () => {
    const other = await createTestOrganization(server);
    const item = buildItemCreation();
    const creation = buildBatchCreation(item.payload.itemId, Date.now(), { labelCode });

    await other.admin.pushMutations(item, creation);

    expect(await pullBatch(creation.payload.batchId, other.admin)).toMatchObject({ labelCode });
  });
});

test('closes every descendant of a reprint that loses to an earlier use', async () => {
  const now = Date.now() + 1000;
  const first = { ...buildReprint(batchId, now + 10), occurredAt: now + 10 };
  const second = { ...buildReprint(first.payload.batchId, now + 20), occurredAt: now + 20 };
  await admin.pushMutations(first, second);

  await admin.pushMutations({ ...buildUse(null), occurredAt: now });

  expect(await pullBatch(second.payload.batchId)).toMatchObject({ status: 'used', closedAt: now });
});
