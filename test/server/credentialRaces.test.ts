import { eq, sql } from 'drizzle-orm';
import { bumpAccountVersion } from '../../server/src/accounts/account';
import { hashPassword } from '../../server/src/auth/passwords';
import { replacePassword } from '../../server/src/auth/replacePassword';
import { runTransaction, type Queryable } from '../../server/src/database/database';
import { sessions, users } from '../../server/src/database/schema';
import {
  createTestOrganization,
  createTestUser,
  startTestServer,
  TEST_PASSWORD,
  type TestServer,
  type TestUser,
} from '../support/server';

const TEMPORARY_PASSWORD = 'k7mq-9xd4-r2fh';
const newPassword = 'another long password';

let server: TestServer;
let user: TestUser;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.close());

beforeEach(async () => {
  user = await createTestUser(server, (await createTestOrganization(server)).site);
});

async function waitUntilQueriesAreBlocked(queryCount: number): Promise<void> {
  for (;;) {
    const { rowCount } = await server.database.execute(
      sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
    if (rowCount === queryCount) return;
  }
}

/** Commits `change` after `request` has checked its secret and before it writes. */
async function raceRequest(
  change: (transaction: Queryable) => Promise<unknown>,
  request: () => Promise<unknown>,
): Promise<unknown> {
  const { response } = await runTransaction(server.database, async (transaction) => {
    await bumpAccountVersion(transaction, user.orgId);
    await transaction.select().from(users).where(eq(users.id, user.id)).for('no key update');
    const response = request().catch((error: unknown) => error);
    await waitUntilQueriesAreBlocked(1);
    await change(transaction);
    return { response };
  });
  return response;
}

async function issueTemporaryPassword(transaction: Queryable): Promise<void> {
  const passwordHash = await hashPassword(TEMPORARY_PASSWORD);
  const now = server.clock.getCurrentTime();
  await replacePassword(transaction, { user, passwordHash, mustChangePassword: true, now });
}

function signIn(password: string) {
  return server.api.callRoute('login', { body: { email: user.email, password } });
}

test("a password change in progress does not overwrite an administrator's reset", async () => {
  const response = await raceRequest(issueTemporaryPassword, () =>
    user.callRoute('changePassword', { body: { currentPassword: TEST_PASSWORD, newPassword } }),
  );

  expect(response).toMatchObject({ code: 'invalid_credentials' });
  await expect(signIn(TEMPORARY_PASSWORD)).resolves.toHaveProperty('accessToken');
});

test("a reset by code in progress does not overwrite an administrator's reset", async () => {
  const { email } = user;
  await server.api.callRoute('requestPasswordReset', { body: { email } });
  const [code = ''] = /\d{8}/.exec((await server.smtp.waitForMail(email)).text) ?? [];

  const response = await raceRequest(issueTemporaryPassword, () =>
    server.api.callRoute('resetPassword', { body: { email, code, newPassword } }),
  );

  expect(response).toMatchObject({ code: 'invalid_reset_code' });
  await expect(signIn(TEMPORARY_PASSWORD)).resolves.toHaveProperty('accessToken');
});

test('a sign-in in progress gets no session once the user is disabled', async () => {
  const response = await raceRequest(
    (transaction) =>
      transaction.update(users).set({ status: 'disabled' }).where(eq(users.id, user.id)),
    () => signIn(TEST_PASSWORD),
  );

  expect(response).toMatchObject({ code: 'disabled' });
});

test("a delayed duplicate refresh does not void the token of its successor's refresh", async () => {
  const refreshTokens = (refreshToken: string) =>
    server.api.callRoute('refreshTokens', { body: { refreshToken } });
  const successor = await refreshTokens(user.refreshToken);

  const responses = await runTransaction(server.database, async (transaction) => {
    await transaction.select().from(sessions).where(eq(sessions.userId, user.id)).for('update');
    const current = refreshTokens(successor.refreshToken);
    await waitUntilQueriesAreBlocked(1);
    const duplicate = refreshTokens(user.refreshToken).catch((error: unknown) => error);
    await waitUntilQueriesAreBlocked(2);
    return { current, duplicate };
  });
  const [{ refreshToken }] = await Promise.all([responses.current, responses.duplicate]);

  await expect(refreshTokens(refreshToken)).resolves.toHaveProperty('accessToken');
});
