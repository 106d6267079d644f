import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { ANONYMOUS_NAME } from '@lidmark/domain';
import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { loadAppRuntime, type AppRuntime } from '../../src/stores/appRuntime';
import { buildCreateRecordIntent, TEST_NOW } from '../support/domain';
import {
  buildBatchCreation,
  buildItemCreation,
  createTestOrganization,
  createTestUser,
  startTestServer,
  TEST_PASSWORD,
  type TestServer,
  type TestUser,
} from '../support/server';

const PERSON = { displayName: 'Perpetua Quillfeather', email: 'pq.kitchen@lidmark.test' };
const PERSONAL_DATA = /perpetua|quillfeather|pq\.kitchen/i;

interface Phone {
  services: FakeServices;
  runtime: AppRuntime;
}

const clock = new FakeClock(TEST_NOW);
let server: TestServer;
let admin: TestUser;
let person: TestUser;
let phones: Record<'colleague' | 'own' | 'shared', Phone>;
let contentsBeforeDeletion: string[];

async function createPhone(...users: TestUser[]): Promise<Phone> {
  const services = createFakeServices({ api: server.api, clock });
  const runtime = await loadAppRuntime(services);
  for (const { email } of users) {
    await runtime.session.getState().signIn({ email, password: TEST_PASSWORD });
    await runtime.syncNow();
  }
  return { services, runtime };
}

function readStorage({ services }: Phone): string {
  return JSON.stringify([...services.storage.entries, ...services.secureStorage.entries]);
}

async function dumpDatabase(): Promise<string> {
  return (await promisify(execFile)('pg_dump', [server.config.databaseUrl])).stdout;
}

/** Leaves a trace in every table that an ordinary user's actions reach. */
async function recordActivity(): Promise<void> {
  const itemCreation = buildItemCreation();
  await person.pushMutations(
    itemCreation,
    buildBatchCreation(itemCreation.payload.itemId, TEST_NOW),
    buildCreateRecordIntent(),
  );
  await server.api.callRoute('requestPasswordReset', { body: { email: person.email } });
  await server.smtp.waitForMail(person.email);
  await person.callRoute('requestDataDeletion', {});
}

beforeAll(async () => {
  server = await startTestServer({ clock });
  const organization = await createTestOrganization(server);
  admin = organization.admin;
  person = await createTestUser(server, organization.site, { ...PERSON, role: 'manager' });
  await recordActivity();
  phones = {
    colleague: await createPhone(admin),
    own: await createPhone(person),
    shared: await createPhone(person, admin),
  };
  contentsBeforeDeletion = [await dumpDatabase(), ...Object.values(phones).map(readStorage)];

  await admin.callRoute('anonymiseTeamMember', { params: { userId: person.id } });
  for (const { runtime } of Object.values(phones)) await runtime.syncNow();
});

afterAll(() => server.close());

test('the dump and every phone hold the name before the deletion', () => {
  expect(contentsBeforeDeletion.map((text) => PERSONAL_DATA.test(text))).toEqual([
    true,
    true,
    true,
    true,
  ]);
});

test('a database dump holds neither the name nor the e-mail', async () => {
  expect(await dumpDatabase()).not.toMatch(PERSONAL_DATA);
});

test.each(['colleague', 'own', 'shared'] as const)(
  'the storage of the %s phone holds neither the name nor the e-mail',
  (name) => {
    expect(readStorage(phones[name])).not.toMatch(PERSONAL_DATA);
  },
);

test('the safety record and the batch remain', async () => {
  const { rows } = await admin.callRoute('pullChanges', { query: {} });

  expect(rows.records).toMatchObject([{ userId: person.id, target: 'Walk-in fridge' }]);
  expect(rows.batches).toMatchObject([{ createdBy: person.id }]);
});

test("a colleague's phone has the anonymous name for the records", () => {
  const [account] = phones.colleague.runtime.session.getState().accounts;

  expect(account?.people).toContainEqual({ id: person.id, displayName: ANONYMOUS_NAME });
});
