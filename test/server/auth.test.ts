import { DAY_MS, MINUTE_MS, type Site } from '@lidmark/domain';
import { eq } from 'drizzle-orm';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { createOrganization } from '../../server/src/accounts/createOrganization';
import { setUserSites } from '../../server/src/accounts/users';
import { revokeUserSessions } from '../../server/src/auth/sessions';
import { users } from '../../server/src/database/schema';
import {
  createTestOrganization,
  createTestSite,
  createTestUser,
  startTestServer,
  TEST_PASSWORD,
  type TestServer,
  type TestUser,
} from '../support/server';

const NEW_PASSWORD = 'a different password';
const clock = new FakeClock();
let server: TestServer;
let site: Site;
let cook: TestUser;

beforeAll(async () => {
  server = await startTestServer({ clock });
});
afterAll(() => server.close());

beforeEach(async () => {
  ({ site } = await createTestOrganization(server));
  cook = await createTestUser(server, site);
});

function signIn(email: string, password = TEST_PASSWORD) {
  return server.api.callRoute('login', { body: { email, password } });
}

function refreshTokens(refreshToken: string) {
  return server.api.callRoute('refreshTokens', { body: { refreshToken } });
}

function getAccount(accessToken: string) {
  return server.api.callRoute('getAccount', {}, accessToken);
}

function changePassword(user: TestUser, currentPassword = TEST_PASSWORD) {
  return user.callRoute('changePassword', { body: { currentPassword, newPassword: NEW_PASSWORD } });
}

async function disableUser({ id }: TestUser) {
  await server.database.update(users).set({ status: 'disabled' }).where(eq(users.id, id));
  await revokeUserSessions(server.database, id, clock.getCurrentTime());
}

describe('login', () => {
  test('ignores the case and surrounding spaces of the e-mail address', async () => {
    const { account, accessToken } = await signIn(` ${cook.email.toUpperCase()} `);

    expect(account.user.id).toBe(cook.id);
    expect(await getAccount(accessToken)).toEqual(account);
  });

  test('rejects an unknown address with invalid_credentials', async () => {
    await expect(signIn('nobody@lidmark.test')).rejects.toMatchObject({
      code: 'invalid_credentials',
    });
  });

  test.each([
    [TEST_PASSWORD, 'disabled'],
    ['wrong password', 'invalid_credentials'],
  ])('answers a disabled user who enters "%s" with %s', async (password, code) => {
    await disableUser(cook);

    await expect(signIn(cook.email, password)).rejects.toMatchObject({ code });
  });

  test("accepts a new organization's temporary password and requires a change", async () => {
    const administrator = { displayName: 'Ada Owner', email: 'ada@lidmark.test' };
    const { temporaryPassword } = await createOrganization(
      server.database,
      {
        organization: { name: 'Harbour Café', licenceNumber: '' },
        site: { name: 'Quay', timezone: 'Europe/Dublin', currency: 'EUR', temperatureUnit: 'C' },
        administrator,
      },
      clock.getCurrentTime(),
    );

    const { account } = await signIn(administrator.email, temporaryPassword);

    expect(account.user).toMatchObject({ role: 'admin', mustChangePassword: true });
  });
});

describe('access token', () => {
  test('expires after 15 minutes', async () => {
    clock.advanceTime(15 * MINUTE_MS + 1000);

    await expect(getAccount(cook.accessToken)).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('is rejected without its signature', async () => {
    const unsignedToken = cook.accessToken.replace(/[^.]+$/, '');

    await expect(getAccount(unsignedToken)).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('stops working at logout, as does the refresh token', async () => {
    await cook.callRoute('logout', {});

    const error = { code: 'unauthenticated' };
    await expect(getAccount(cook.accessToken)).rejects.toMatchObject(error);
    await expect(refreshTokens(cook.refreshToken)).rejects.toMatchObject(error);
  });

  test('of a disabled user gets code disabled, as does the refresh token', async () => {
    await disableUser(cook);

    await expect(getAccount(cook.accessToken)).rejects.toMatchObject({ code: 'disabled' });
    await expect(refreshTokens(cook.refreshToken)).rejects.toMatchObject({ code: 'disabled' });
  });
});

describe('refresh token', () => {
  test('works again after a lost response', async () => {
    await refreshTokens(cook.refreshToken);

    const { accessToken } = await refreshTokens(cook.refreshToken);

    expect((await getAccount(accessToken)).user.id).toBe(cook.id);
  });

  test('stays valid when a delayed duplicate of its request arrives', async () => {
    const successor = await refreshTokens(cook.refreshToken);
    await refreshTokens(cook.refreshToken);

    await expect(refreshTokens(successor.refreshToken)).resolves.toHaveProperty('accessToken');
  });

  test('stops working once its successor is used', async () => {
    const successor = await refreshTokens(cook.refreshToken);
    await refreshTokens(successor.refreshToken);

    await expect(refreshTokens(cook.refreshToken)).rejects.toMatchObject({ status: 401 });
  });

  test('expires after 90 days without use', async () => {
    clock.advanceTime(90 * DAY_MS + 1000);

    await expect(refreshTokens(cook.refreshToken)).rejects.toMatchObject({ status: 401 });
  });
});

describe('password change', () => {
  test('is required before sync for a user with mustChangePassword', async () => {
    const newcomer = await createTestUser(server, site, { mustChangePassword: true });
    await expect(newcomer.pushMutations()).rejects.toMatchObject({
      code: 'password_change_required',
    });

    await changePassword(newcomer);

    await expect(newcomer.pushMutations()).resolves.toEqual([]);
  });

  test('rejects a wrong current password', async () => {
    await expect(changePassword(cook, 'wrong password')).rejects.toMatchObject({
      code: 'wrong_password',
    });
  });

  test('replaces the password', async () => {
    await changePassword(cook);

    await expect(signIn(cook.email)).rejects.toMatchObject({ code: 'invalid_credentials' });
    await expect(signIn(cook.email, NEW_PASSWORD)).resolves.toHaveProperty('accessToken');
  });

  test('revokes the other sessions', async () => {
    const otherSession = await signIn(cook.email);

    await changePassword(cook);

    await expect(getAccount(otherSession.accessToken)).rejects.toMatchObject({ status: 401 });
  });
});

describe('account', () => {
  test("lists only the user's sites", async () => {
    await createTestSite(server, site.orgId, { name: 'Annex' });

    expect((await getAccount(cook.accessToken)).sites).toEqual([site]);
  });

  test('names former members, and not the members of other sites', async () => {
    const annex = await createTestSite(server, site.orgId, { name: 'Annex' });
    await createTestUser(server, annex, { displayName: 'Other Site' });
    const formerMember = await createTestUser(server, site, { displayName: 'Former Member' });
    await setUserSites(server.database, formerMember.id, [annex.id]);

    const { people } = await getAccount(cook.accessToken);

    expect(people.map(({ displayName }) => displayName)).toEqual([
      'Alex Owner',
      'Former Member',
      'Sam Cook',
    ]);
  });
});
