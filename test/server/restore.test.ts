import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { ANONYMOUS_NAME, type RouteInput, type Site } from '@lidmark/domain';
import type { Api } from '../../src/services/api/Api';
import { createHttpApi } from '../../src/services/api/httpApi';
import { buildCreateRecordIntent, buildUseIntent } from '../support/domain';
import {
  buildBatchCreation,
  buildItemCreation,
  createTestOrganization,
  createTestSite,
  createTestUser,
  pullAllRows,
  startTestServer,
  TEST_PASSWORD,
  type TestServer,
  type TestUser,
} from '../support/server';
import {
  buildProductionEnvironment,
  REPOSITORY_DIRECTORY,
  startServerProcess,
} from '../support/server/serverProcess';
import { createTestDatabase } from '../support/server/testDatabase';
import { createTestDevice, type TestDevice } from '../support/sync';

const NEW_PASSWORD = 'a password from after the backup';
const USER_NAMES = [
  'cook',
  'disabled',
  'reenabled',
  'demoted',
  'anonymised',
  'passwordChanger',
  'passwordReset',
  'emailChanged',
] as const;

const runProgram = promisify(execFile);
const item = buildItemCreation();
const batch = buildBatchCreation(item.payload.itemId, Date.now());
const [recordBeforeBackup, recordAfterBackup] = [
  buildCreateRecordIntent(),
  buildCreateRecordIntent(),
];

let directory: string;
let original: TestServer;
let restored: TestServer;
let restoredDatabase: Awaited<ReturnType<typeof createTestDatabase>>;
let site: Site;
let admin: TestUser;
let users: Record<(typeof USER_NAMES)[number], TestUser>;
let addedUserId: string;
let phone: TestDevice;
let commandOutput: string;

/** The phone keeps one address while the server behind it is replaced. */
let currentApi: Api;
const phoneApi: Api = { callRoute: (...call) => currentApi.callRoute(...call) };

function signIn({ email }: Pick<TestUser, 'email'>, password = TEST_PASSWORD) {
  return currentApi.callRoute('login', { body: { email, password } });
}

async function createDataBeforeBackup(): Promise<void> {
  ({ site, admin } = await createTestOrganization(original));
  const entries = USER_NAMES.map(async (name) => [
    name,
    await createTestUser(original, site, { role: 'manager' }),
  ]);
  users = Object.fromEntries(await Promise.all(entries));
  const credentials = { email: users.cook.email, password: TEST_PASSWORD };
  phone = await createTestDevice(phoneApi, credentials, Date.now);
  await phone.dispatchIntents(item, batch, buildUseIntent(batch.payload.batchId, 1));
  await phone.dispatchIntents(recordBeforeBackup);
  await phone.syncNow();
}

async function changeAccountsAfterBackup(): Promise<void> {
  const { accessToken } = admin;
  const updateUser = (userId: string, body: RouteInput<'updateTeamMember'>['body']) =>
    currentApi.callRoute('updateTeamMember', { params: { userId }, body }, accessToken);
  const laterSite = await createTestSite(original, site.orgId, { name: 'Later site' });
  addedUserId = (await createTestUser(original, site)).id;

  for (const { id } of [users.disabled, users.reenabled, users.anonymised]) {
    await updateUser(id, { status: 'disabled' });
  }
  await updateUser(addedUserId, { status: 'disabled' });
  await updateUser(users.reenabled.id, { status: 'active' });
  await updateUser(users.demoted.id, { role: 'staff', siteIds: [site.id, laterSite.id] });
  await updateUser(users.emailChanged.id, { email: 'new-address@lidmark.test' });
  await updateUser(users.emailChanged.id, { role: 'staff' });
  const anonymisation = { params: { userId: users.anonymised.id } };
  await currentApi.callRoute('anonymiseTeamMember', anonymisation, accessToken);
  const reset = { params: { userId: users.passwordReset.id } };
  await currentApi.callRoute('resetMemberPassword', reset, accessToken);
  const body = { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD };
  await currentApi.callRoute('changePassword', { body }, users.passwordChanger.accessToken);
}

/** Runs a production instance, whose log is all that outlives the database. */
async function serveUntilFailure(logFile: string): Promise<void> {
  const instance = await startServerProcess({
    nodeArguments: ['--import', 'tsx', 'server/src/main.ts'],
    environment: {
      ...buildProductionEnvironment(original.config.databaseUrl, original.smtp.url),
      TOKEN_SECRET: original.config.tokenSecret,
    },
    logFile,
  });
  try {
    currentApi = createHttpApi(instance.url);
    await phone.dispatchIntents(buildUseIntent(batch.payload.batchId, 2), recordAfterBackup);
    await phone.syncNow();
    await changeAccountsAfterBackup();
  } finally {
    await instance.stopProcess('SIGKILL');
  }
}

async function runFinishRestore(...commandArguments: string[]): Promise<string> {
  const { stdout } = await runProgram(
    process.execPath,
    ['--import', 'tsx', 'server/src/commands/finishRestore.ts', ...commandArguments],
    { cwd: REPOSITORY_DIRECTORY, env: { DATABASE_URL: restoredDatabase.url } },
  );
  return stdout;
}

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'lidmark-restore-'));
  const dumpFile = path.join(directory, 'backup.dump');
  const logFile = path.join(directory, 'server.log');
  [original, restoredDatabase] = await Promise.all([startTestServer(), createTestDatabase()]);
  currentApi = original.api;
  await createDataBeforeBackup();

  const backupTime = new Date().toISOString();
  await runProgram('pg_dump', ['--format=custom', '--file', dumpFile, original.config.databaseUrl]);
  await serveUntilFailure(logFile);

  const restoreOptions = ['--no-owner', '--single-transaction', '--dbname', restoredDatabase.url];
  await runProgram('pg_restore', [...restoreOptions, dumpFile]);
  commandOutput = await runFinishRestore('--backup-time', backupTime, '--log-file', logFile);
  restored = await startTestServer({
    environment: { DATABASE_URL: restoredDatabase.url, TOKEN_SECRET: original.config.tokenSecret },
  });
  currentApi = restored.api;
});

afterAll(async () => {
  await Promise.all([original.close(), restored.close(), rm(directory, { recursive: true })]);
  await restoredDatabase.drop();
});

describe('a phone with changes from after the backup', () => {
  let endReason: string | null;
  let recordIdsBeforeSignIn: string[];

  async function readServerRows() {
    return (await pullAllRows(await createTestUser(restored, site))).rows;
  }

  beforeAll(async () => {
    await phone.syncNow();
    endReason = phone.session.getState().endReason;
    recordIdsBeforeSignIn = [...(await readServerRows()).records.keys()];
    await phone.session.getState().signIn({ email: users.cook.email, password: TEST_PASSWORD });
    await phone.syncNow();
  });

  test('is signed out at its first request', () => {
    expect(endReason).toBe('unauthenticated');
  });

  test('resends the record that the backup lacks', async () => {
    const { records } = await readServerRows();

    expect(recordIdsBeforeSignIn).toEqual([recordBeforeBackup.payload.recordId]);
    expect(new Set(records.keys())).toEqual(
      new Set([recordBeforeBackup.payload.recordId, recordAfterBackup.payload.recordId]),
    );
  });

  test('has each partial use counted once', async () => {
    const { batches } = await readServerRows();

    expect(batches.get(batch.payload.batchId)?.remaining).toBe(6 - 1 - 2);
  });

  test('has every entry confirmed', () => {
    expect(new Set(phone.listEntryStatuses())).toEqual(new Set(['confirmed']));
  });
});

test('an access token that the backup holds is refused', async () => {
  const call = currentApi.callRoute('getAccount', {}, admin.accessToken);

  await expect(call).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('a refresh token that the backup holds is refused', async () => {
  const call = currentApi.callRoute('refreshTokens', {
    body: { refreshToken: admin.refreshToken },
  });

  await expect(call).rejects.toMatchObject({ code: 'unauthenticated' });
});

test.each([
  ['disabled', 'disabled'],
  ['emailChanged', 'disabled'],
  ['anonymised', 'invalid_credentials'],
  ['passwordChanger', 'invalid_credentials'],
  ['passwordReset', 'invalid_credentials'],
] as const)('the credentials in the backup of user %s fail with %s', async (name, code) => {
  await expect(signIn(users[name])).rejects.toMatchObject({ code });
});

test('a user who was disabled and enabled again signs in', async () => {
  expect((await signIn(users.reenabled)).account.user.status).toBe('active');
});

test('a demoted user has the new role at the sites that the backup holds', async () => {
  const { account } = await signIn(users.demoted);

  expect(account.user).toMatchObject({ role: 'staff', siteIds: [site.id] });
});

test('an anonymised user has the anonymous name again', async () => {
  const { account } = await signIn(admin);

  expect(account.people).toContainEqual({ id: users.anonymised.id, displayName: ANONYMOUS_NAME });
});

test('a user whose password was removed chooses a new one with a reset code', async () => {
  const { email } = users.passwordChanger;
  await currentApi.callRoute('requestPasswordReset', { body: { email } });
  const code = /\d{8}/.exec((await restored.smtp.waitForMail(email)).text)?.[0] ?? '';

  await currentApi.callRoute('resetPassword', { body: { email, code, newPassword: NEW_PASSWORD } });

  expect((await signIn({ email }, NEW_PASSWORD)).account.user.email).toBe(email);
});

test('the command names a changed user whom the backup lacks', () => {
  expect(commandOutput).toContain(`User ${addedUserId}: not in the backup`);
});

test('the log holds no name or e-mail address', async () => {
  const log = await readFile(path.join(directory, 'server.log'), 'utf8');

  expect(log).not.toMatch(/Sam Cook|@lidmark\.test/);
});

test('the command refuses to run without a log unless told to', async () => {
  await expect(runFinishRestore('--backup-time', '2020-01-01T00:00:00Z')).rejects.toThrow(
    'Expected either --log-file or --without-logs',
  );
});
