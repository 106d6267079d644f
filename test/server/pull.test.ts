import {
  applyMutation,
  countRows,
  createRowMaps,
  DAY_MS,
  generateId,
  listRowsOutsideWindow,
  putRows,
  TABLE_NAMES,
  type MutationIntent,
  type RowMaps,
  type Site,
} from '@lidmark/domain';
import { eq } from 'drizzle-orm';
import { organizations } from '../../server/src/database/schema';
import { PAGE_ROW_COUNT } from '../../server/src/sync/pullChanges';
import { createTestBatch, createTestItem } from '../support/domain';
import { createFailedCoolingLog } from '../support/reports/reportRows';
import {
  buildBatchCreation,
  buildIntent,
  buildItemCreation,
  createTestOrganization,
  createTestSite,
  createTestUser,
  pullAllRows,
  seedRows,
  setUpTestOrganization,
  TEST_ITEM_FIELDS,
  type TestServer,
  type TestUser,
} from '../support/server';

let server: TestServer;
let site: Site;
let admin: TestUser;

setUpTestOrganization((fixture) => ({ server, site, admin } = fixture));

function pullPage(since?: string, siteId = site.id) {
  return admin.callRoute('pullChanges', { query: { siteId, since } });
}

async function seedItems(count: number) {
  const fields = { siteId: site.id, archived: false, custom: false, updatedAt: Date.now() };
  const items = Array.from({ length: count }, () => ({
    ...TEST_ITEM_FIELDS,
    ...fields,
    id: generateId(),
  }));
  await seedRows(server, site.orgId, { items });
}

/** Builds an open and a closed row of each kind that has a window, last changed at `time`. */
function listHistoryIntents(time: number): MutationIntent[] {
  return [false, true].flatMap((isClosed) => {
    const [listId, logId] = [generateId(), generateId()];
    const customItem = { fields: TEST_ITEM_FIELDS, saveToCatalog: false };
    const creation = buildBatchCreation(generateId(), time, { customItem });
    const closingIntents = [
      buildIntent('batch.use', { batchId: creation.payload.batchId, quantity: null }),
      buildIntent('shoppingList.setCompleted', { listId, isCompleted: true }),
      buildIntent('cooling.addReading', { logId, valueC: 4, note: '', isFinal: true }),
    ];
    return [
      creation,
      buildIntent('shoppingList.create', { listId, title: 'Market' }),
      buildIntent('cooling.start', { logId, batchId: null, name: 'Stock', valueC: 80 }),
      ...(isClosed ? closingIntents : []),
    ];
  });
}

async function seedHistory(...agesInDays: number[]): Promise<RowMaps> {
  const rows = createRowMaps();
  for (const now of agesInDays.map((age) => Date.now() - age * DAY_MS)) {
    const context = { actor: admin, zone: site, rows, now, claimLabelCode: (code: string) => code };
    for (const [index, intent] of listHistoryIntents(now).entries()) {
      const mutation = { ...intent, id: generateId(), siteId: site.id, occurredAt: now + index };
      putRows(rows, applyMutation(context, mutation));
    }
  }
  const lists = TABLE_NAMES.map((table) => [table, [...rows[table].values()]]);
  await seedRows(server, site.orgId, Object.fromEntries(lists));
  return rows;
}

test('a first pull holds the failed cooling log of a batch after 100 days', async () => {
  const batch = createTestBatch(createTestItem({ siteId: site.id }), { createdBy: admin.id });
  const log = createFailedCoolingLog(batch, Date.now() - 100 * DAY_MS);
  await seedRows(server, site.orgId, { coolingLogs: [log] });

  expect((await pullAllRows(admin)).rows.coolingLogs.get(log.id)).toEqual(log);
});

describe('changes', () => {
  test('returns only the rows that changed after the cursor', async () => {
    await admin.pushMutations(buildItemCreation({ name: 'Earlier' }));
    const { cursor } = await pullPage();
    await admin.pushMutations(buildItemCreation({ name: 'Later' }));

    expect(await pullPage(cursor)).toMatchObject({
      isReset: false,
      rows: { items: [{ name: 'Later' }] },
    });
  });

  test("leaves out another site's rows", async () => {
    const annex = await createTestSite(server, site.orgId, { name: 'Annex' });
    await admin.pushMutations({ ...buildItemCreation(), siteId: annex.id });

    expect(countRows((await pullPage()).rows)).toBe(0);
  });

  test("rejects another organization's site with site_forbidden", async () => {
    const other = await createTestOrganization(server);

    await expect(pullPage(undefined, other.site.id)).rejects.toMatchObject({
      code: 'site_forbidden',
    });
  });

  test("defaults to the user's first site by name", async () => {
    const annex = await createTestSite(server, site.orgId, { name: 'annex' });
    await admin.pushMutations({ ...buildItemCreation(), siteId: annex.id });

    const { rows } = await admin.callRoute('pullChanges', { query: {} });

    expect(rows.items).toMatchObject([{ siteId: annex.id }]);
  });

  test('reports the version of the changed account', async () => {
    const earlierPage = await pullPage();
    await createTestUser(server, site);

    const { accountVersion } = await pullPage(earlierPage.cursor);

    expect(accountVersion).not.toBe(earlierPage.accountVersion);
    expect(accountVersion).toBe((await admin.callRoute('getAccount', {})).version);
  });

  test('a polling reader misses no row of concurrent writers', async () => {
    let isWriting = true;
    const writers = Array.from({ length: 8 }, async () => {
      for (let index = 0; index < 20; index += 1) await admin.pushMutations(buildItemCreation());
    });
    const writing = Promise.all(writers).finally(() => (isWriting = false));

    const rows = createRowMaps();
    let cursor: string | undefined;
    for (let isLastPull = false; !isLastPull;) {
      isLastPull = !isWriting;
      const page = await pullPage(cursor);
      putRows(rows, page.rows);
      cursor = page.cursor;
    }
    await writing;

    expect(rows.items.size).toBe(160);
  });
});

describe('first sync', () => {
  test('pages without splitting a version', async () => {
    await seedItems(PAGE_ROW_COUNT - 10);
    await seedItems(30);
    await seedItems(5);

    const { pages } = await pullAllRows(admin);

    expect(pages.map(({ rows }) => countRows(rows))).toEqual([PAGE_ROW_COUNT + 20, 5]);
    expect(pages.map(({ totalRowCount }) => totalRowCount)).toEqual([PAGE_ROW_COUNT + 25, null]);
  });

  test('leaves out the rows that the domain places outside the window, on every page', async () => {
    await seedItems(PAGE_ROW_COUNT);
    const expectedRows = await seedHistory(1, 8, 91);
    const outsideRows = listRowsOutsideWindow(expectedRows, Date.now());
    for (const { table, id } of outsideRows) expectedRows[table].delete(id);

    const { pages } = await pullAllRows(admin);

    const rows = createRowMaps();
    for (const page of pages.slice(1)) putRows(rows, page.rows);
    expect(outsideRows).toHaveLength(7);
    expect(rows).toEqual(expectedRows);
  });

  test('does not filter rows that change after it began', async () => {
    await seedItems(PAGE_ROW_COUNT + 1);
    const { cursor } = await pullPage();
    const { batches } = await seedHistory(91);

    expect((await pullAllRows(admin, cursor)).rows.batches).toEqual(batches);
  });
});

describe('reset', () => {
  beforeEach(() => seedItems(1));

  test.each([
    ['malformed', () => 'not a cursor'],
    ['future', (cursor: string) => cursor.replace(/_1_1$/, '_99_1')],
    ['foreign', (cursor: string) => cursor.replace(site.id, generateId())],
  ])('restarts for a %s cursor', async (_, changeCursor) => {
    const { cursor, rows } = await pullPage();

    expect(await pullPage(changeCursor(cursor))).toMatchObject({ isReset: true, rows });
  });

  test('restarts for a cursor of an earlier epoch', async () => {
    const { cursor, rows } = await pullPage();
    const epoch = generateId();
    await server.database
      .update(organizations)
      .set({ epoch })
      .where(eq(organizations.id, site.orgId));

    expect(await pullPage(cursor)).toMatchObject({ isReset: true, epoch, rows });
  });
});
