import { createRowMaps, putRows } from '@lidmark/domain';
import { createDemoServer } from '../../dev/demo/createDemoServer';
import { DEMO_LOGINS } from '../../dev/demo/logins';
import { seedDemoDatabase } from '../../dev/demo/seedDemoDatabase';
import type { Api } from '../../src/services/api/Api';
import { TEST_NOW } from '../support/domain';
import { startTestServer, type TestServer } from '../support/server';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ clock: { getCurrentTime: () => TEST_NOW } });
  await seedDemoDatabase(server.config.databaseUrl, TEST_NOW);
});

afterAll(() => server.close());

async function pullFirstPage(api: Api) {
  const { email, password } = DEMO_LOGINS.manager;
  const { accessToken } = await api.callRoute('login', { body: { email, password } });
  const rows = createRowMaps();
  putRows(rows, (await api.callRoute('pullChanges', { query: {} }, accessToken)).rows);
  return rows;
}

test('gives the manager the same rows as the in-memory demo server', async () => {
  const fakeApi = createDemoServer({ getCurrentTime: () => TEST_NOW }).createApi();

  const rows = await pullFirstPage(server.api);

  expect(rows.batches.size).toBeGreaterThan(0);
  expect(rows).toEqual(await pullFirstPage(fakeApi));
});

test('skips a database that is already seeded', async () => {
  await expect(seedDemoDatabase(server.config.databaseUrl, TEST_NOW)).resolves.toBe(false);
});
