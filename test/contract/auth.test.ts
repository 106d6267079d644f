import { MINUTE_MS } from '@lidmark/domain';
import { TEST_PASSWORD } from '../support/server';
import { describeContract, type ContractUser } from './support/describeContract';

const NEW_PASSWORD = 'a different password';

describeContract('authentication', (contract) => {
  let user: ContractUser;

  beforeEach(async () => {
    user = await contract.createUser(await contract.createSite());
  });

  function signIn(password = TEST_PASSWORD, email = user.email) {
    return contract.callRoute('login', { body: { email, password } });
  }

  function refreshTokens(refreshToken: string) {
    return contract.callRoute('refreshTokens', { body: { refreshToken } });
  }

  function changePassword(author: ContractUser, currentPassword = TEST_PASSWORD) {
    return author.callRoute('changePassword', {
      body: { currentPassword, newPassword: NEW_PASSWORD },
    });
  }

  async function requestResetCode(): Promise<string> {
    await contract.callRoute('requestPasswordReset', { body: { email: user.email } });
    const { text } = await contract.backend.waitForMail(user.email);
    return /\d{8}/.exec(text.replace(/(\d) (\d)/g, '$1$2'))?.[0] ?? '';
  }

  function resetPassword(code: string) {
    const body = { email: user.email, code, newPassword: NEW_PASSWORD };
    return contract.callRoute('resetPassword', { body });
  }

  describe('login', () => {
    test('returns an access token for the user', async () => {
      const { accessToken } = await signIn();

      const account = await contract.callRoute('getAccount', {}, accessToken);

      expect(account.user.id).toBe(user.id);
    });

    test('ignores case and surrounding spaces in the e-mail address', async () => {
      const { account } = await signIn(TEST_PASSWORD, ` ${user.email.toUpperCase()} `);

      expect(account.user.id).toBe(user.id);
    });

    test('returns no password field', async () => {
      const { account } = await signIn();

      expect(Object.keys(account.user).filter((key) => /^password/.test(key))).toEqual([]);
    });

    test('rejects a wrong password', async () => {
      await expect(signIn('wrong password')).rejects.toMatchObject({ code: 'invalid_credentials' });
    });

    test('rejects an unknown address like a wrong password', async () => {
      await expect(signIn(TEST_PASSWORD, 'nobody@lidmark.test')).rejects.toMatchObject({
        code: 'invalid_credentials',
      });
    });

    test('rejects a malformed address', async () => {
      await expect(signIn(TEST_PASSWORD, 'nobody')).rejects.toMatchObject({
        code: 'invalid_request',
      });
    });

    test.each([
      [TEST_PASSWORD, 'disabled'],
      ['wrong password', 'invalid_credentials'],
    ])('answers a disabled user who sends "%s" with %s', async (password, code) => {
      await contract.backend.disableUser(user.id);

      await expect(signIn(password)).rejects.toMatchObject({ code });
    });
  });

  describe('access token', () => {
    test.each([undefined, 'not-a-token'])('rejects the token %s', async (accessToken) => {
      await expect(contract.callRoute('getAccount', {}, accessToken)).rejects.toMatchObject({
        code: 'unauthenticated',
      });
    });

    test('expires after 15 minutes', async () => {
      contract.now += 16 * MINUTE_MS;

      await expect(user.callRoute('getAccount', {})).rejects.toMatchObject({
        code: 'unauthenticated',
      });
    });

    test('stops working when the user is disabled', async () => {
      await contract.backend.disableUser(user.id);

      await expect(user.pullChanges()).rejects.toMatchObject({ code: 'disabled', status: 403 });
    });

    test('stops working after logout', async () => {
      await user.callRoute('logout', {});

      await expect(user.pullChanges()).rejects.toMatchObject({ code: 'unauthenticated' });
    });
  });

  describe('refresh token', () => {
    test('renews an expired access token', async () => {
      contract.now += 16 * MINUTE_MS;

      const { accessToken } = await refreshTokens(user.refreshToken);

      expect((await contract.callRoute('getAccount', {}, accessToken)).user.id).toBe(user.id);
    });

    test('works again after a lost response', async () => {
      await refreshTokens(user.refreshToken);

      const { refreshToken } = await refreshTokens(user.refreshToken);

      await expect(refreshTokens(refreshToken)).resolves.toHaveProperty('accessToken');
    });

    test('stops working once its successor is used', async () => {
      const { refreshToken } = await refreshTokens(user.refreshToken);
      await refreshTokens(refreshToken);

      await expect(refreshTokens(user.refreshToken)).rejects.toMatchObject({
        code: 'unauthenticated',
      });
    });

    test('is refused for a disabled user', async () => {
      await contract.backend.disableUser(user.id);

      await expect(refreshTokens(user.refreshToken)).rejects.toMatchObject({ code: 'disabled' });
    });
  });

  describe('password change', () => {
    test('is enforced before sync', async () => {
      const newUser = await contract.createUser(await contract.createSite(), {
        mustChangePassword: true,
      });

      await expect(newUser.pullChanges()).rejects.toMatchObject({
        code: 'password_change_required',
      });
    });

    test('admits the same session to sync', async () => {
      const newUser = await contract.createUser(await contract.createSite(), {
        mustChangePassword: true,
      });

      await changePassword(newUser);

      await expect(newUser.pullChanges()).resolves.toMatchObject({ isReset: true });
    });

    test('needs the current password', async () => {
      await expect(changePassword(user, 'wrong password')).rejects.toMatchObject({
        code: 'wrong_password',
      });
    });

    test('revokes other sessions', async () => {
      const otherSession = await signIn();

      await changePassword(user);

      await expect(refreshTokens(otherSession.refreshToken)).rejects.toMatchObject({
        code: 'unauthenticated',
      });
    });
  });

  describe('password reset', () => {
    test('answers the same for an unknown address', async () => {
      const body = { email: 'nobody@lidmark.test' };

      await expect(contract.callRoute('requestPasswordReset', { body })).resolves.toEqual({});
    });

    test('sets the new password with the mailed code', async () => {
      await resetPassword(await requestResetCode());

      expect((await signIn(NEW_PASSWORD)).account.user.id).toBe(user.id);
    });

    test('revokes every session', async () => {
      await resetPassword(await requestResetCode());

      await expect(user.pullChanges()).rejects.toMatchObject({ code: 'unauthenticated' });
    });

    test('accepts a code only once', async () => {
      const code = await requestResetCode();
      await resetPassword(code);

      await expect(resetPassword(code)).rejects.toMatchObject({ code: 'invalid_reset_code' });
    });

    test('rejects a code after 15 minutes', async () => {
      const code = await requestResetCode();
      contract.now += 16 * MINUTE_MS;

      await expect(resetPassword(code)).rejects.toMatchObject({ code: 'invalid_reset_code' });
    });

    test('rejects the right code after 5 wrong attempts', async () => {
      const code = await requestResetCode();
      const wrongCode = code === '00000000' ? '11111111' : '00000000';
      for (let attempt = 0; attempt < 5; attempt += 1) {
        await expect(resetPassword(wrongCode)).rejects.toMatchObject({
          code: 'invalid_reset_code',
        });
      }

      await expect(resetPassword(code)).rejects.toMatchObject({ code: 'invalid_reset_code' });
    });
  });

  describe('account', () => {
    test.each([
      ['admin', ['Annex', 'Main']],
      ['manager', ['Main']],
    ] as const)('lists the accessible sites by name for role %s', async (role, expectedNames) => {
      const site = await contract.createSite({ name: 'Main' });
      await contract.createSite({ orgId: site.orgId, name: 'Annex' });
      const member = await contract.createUser(site, { role });

      const { sites } = await member.callRoute('getAccount', {});

      expect(sites.map(({ name }) => name)).toEqual(expectedNames);
    });

    test('lists only people who share a site', async () => {
      const site = await contract.createSite();
      const member = await contract.createUser(site, { displayName: 'Tom Ward' });
      await contract.createUser(site, { displayName: 'Mia Kaur' });
      await contract.createUser(await contract.createSite({ orgId: site.orgId }));

      const { people } = await member.callRoute('getAccount', {});

      expect(people.map(({ displayName }) => displayName).sort()).toEqual(['Mia Kaur', 'Tom Ward']);
    });
  });
});
