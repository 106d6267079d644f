import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { rowListsSchema, TABLE_NAMES } from '@lidmark/domain';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { version as currentVersion } from '../../package.json';
import { hashPassword } from '../../server/src/auth/passwords';
import { refreshTokens, sessions, users } from '../../server/src/database/schema';
import { FIXTURE_KITCHEN, getFixtureFiles, listFixtureVersions } from '../fixtures/fixtureFiles';
import { startTestServer, TEST_PASSWORD, type TestServer } from '../support/server';
import { createTestDatabase } from '../support/server/testDatabase';
import { loadTestDevice } from '../support/sync';

const { time, email, batchId, remaining, pendingQuantity } = FIXTURE_KITCHEN;

test('the current version has fixtures', () => {
  expect(listFixtureVersions()).toContain(currentVersion);
});

describe.each(listFixtureVersions())('the fixtures of %s', (version) => {
  const files = getFixtureFiles(version);
  const clock = new FakeClock(time);
  let database: Awaited<ReturnType<typeof createTestDatabase>>;
  let server: TestServer;

  beforeEach(async () => {
    database = await createTestDatabase();
    const psqlOptions = ['--no-psqlrc', '--single-transaction', '--set', 'ON_ERROR_STOP=1'];
    await promisify(execFile)('psql', [...psqlOptions, '--file', files.databaseDump, database.url]);
    server = await startTestServer({ clock, environment: { DATABASE_URL: database.url } });
  });

  afterEach(async () => {
    await server.close();
    await database.drop();
  });

  async function createCredentials() {
    await server.database.update(users).set({ passwordHash: await hashPassword(TEST_PASSWORD) });
    return { email, password: TEST_PASSWORD };
  }

  async function pullServerRows() {
    const { accessToken } = await server.api.callRoute('login', {
      body: await createCredentials(),
    });
    return (await server.api.callRoute('pullChanges', { query: {} }, accessToken)).rows;
  }

  async function loadPhone() {
    const services = createFakeServices({ api: server.api, clock });
    const entries: Record<string, string> = JSON.parse(await readFile(files.phoneStorage, 'utf8'));
    for (const [key, value] of Object.entries(entries)) await services.storage.setItem(key, value);
    return loadTestDevice(services);
  }

  test('hold no password hash, session or token', async () => {
    const texts = [await readFile(files.databaseDump), await readFile(files.phoneStorage)];

    expect(texts.join('\n')).not.toMatch(/\$argon2|accessToken|refreshToken|"pin\./);
    expect(await server.database.$count(sessions)).toBe(0);
    expect(await server.database.$count(refreshTokens)).toBe(0);
  });

  test('the migrated database serves valid rows from every synced table', async () => {
    const rows = rowListsSchema.parse(await pullServerRows());

    expect(TABLE_NAMES.filter((table) => rows[table].length === 0)).toEqual([]);
  });

  test('the phone shows the rows of every synced table before any request', async () => {
    const phone = await loadPhone();

    expect(TABLE_NAMES.filter((table) => phone.getRows(table).size === 0)).toEqual([]);
  });

  test('the phone shows its pending entry on top of the replica', async () => {
    const phone = await loadPhone();

    expect(phone.getRows('batches').get(batchId)?.remaining).toBe(remaining - pendingQuantity);
  });

  test('the pending entry reaches the migrated database after sign-in', async () => {
    const phone = await loadPhone();

    await phone.session.getState().signIn(await createCredentials());
    await phone.syncNow();

    const { batches } = await pullServerRows();
    expect(batches).toMatchObject([{ id: batchId, remaining: remaining - pendingQuantity }]);
  });
});
