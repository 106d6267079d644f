import {
  ANONYMOUS_NAME,
  generateId,
  type MemberChanges,
  type MemberFields,
  type Site,
} from '@lidmark/domain';
import { TEST_PASSWORD } from '../support/server';
import { describeContract, type ContractUser } from './support/describeContract';

describeContract('team', (contract) => {
  let site: Site;
  let admin: ContractUser;
  let cook: ContractUser;

  beforeEach(async () => {
    site = await contract.createSite();
    admin = await contract.createUser(site, { role: 'admin' });
    cook = await contract.createUser(site, { displayName: 'Tom Ward' });
  });

  function addMember(fields: Partial<MemberFields> = {}) {
    const email = `${generateId()}@lidmark.test`;
    return admin.callRoute('addTeamMember', {
      body: {
        displayName: 'Nia Bell',
        email,
        role: 'staff',
        siteIds: [site.id],
        permissions: [],
        ...fields,
      },
    });
  }

  function updateMember(userId: string, body: MemberChanges, actor = admin) {
    return actor.callRoute('updateTeamMember', { params: { userId }, body });
  }

  function signIn(email: string, password = TEST_PASSWORD) {
    return contract.callRoute('login', { body: { email, password } });
  }

  function anonymiseCook() {
    return admin.callRoute('anonymiseTeamMember', { params: { userId: cook.id } });
  }

  async function listMemberIds(actor = admin) {
    return (await actor.callRoute('listTeamMembers', {})).members.map(({ id }) => id).sort();
  }

  async function listRequests() {
    return (await admin.callRoute('listDeletionRequests', {})).requests;
  }

  describe('members', () => {
    test("the list holds only the caller's organization", async () => {
      await contract.createUser(await contract.createSite());

      expect(await listMemberIds()).toEqual([admin.id, cook.id].sort());
    });

    test("the list does not reveal a member's deletion request", async () => {
      await cook.callRoute('requestDataDeletion', {});

      expect(JSON.stringify(await admin.callRoute('listTeamMembers', {}))).not.toContain(
        'deletion',
      );
    });

    test('a new user signs in with the temporary password and must change it', async () => {
      const { member, temporaryPassword } = await addMember({ permissions: ['editCatalog'] });

      const { account } = await signIn(member.email, temporaryPassword);

      expect(account.user).toMatchObject({
        mustChangePassword: true,
        permissions: ['editCatalog'],
        siteIds: [site.id],
      });
    });

    test('each new user gets a different temporary password', async () => {
      const [first, second] = [await addMember(), await addMember()];

      expect(first.temporaryPassword).not.toBe(second.temporaryPassword);
    });

    test('adding refuses an address in use, whatever its case and spacing', async () => {
      await expect(addMember({ email: ` ${cook.email.toUpperCase()} ` })).rejects.toMatchObject({
        code: 'email_taken',
      });
    });

    test('adding refuses a site of another organization', async () => {
      const foreignSite = await contract.createSite();

      await expect(addMember({ siteIds: [foreignSite.id] })).rejects.toMatchObject({
        code: 'site_forbidden',
      });
    });

    test('editing refuses an address in use', async () => {
      await expect(updateMember(cook.id, { email: admin.email })).rejects.toMatchObject({
        code: 'email_taken',
      });
    });

    test('editing refuses a user of another organization', async () => {
      const outsider = await contract.createUser(await contract.createSite());

      await expect(updateMember(outsider.id, { status: 'disabled' })).rejects.toMatchObject({
        code: 'not_found',
      });
    });

    test('a granted permission applies to the next request', async () => {
      await updateMember(cook.id, { permissions: ['manageTeam'] });

      expect(await listMemberIds(cook)).toContain(cook.id);
    });

    test('a removed site is refused on the next request', async () => {
      const secondSite = await contract.createSite({ orgId: site.orgId, name: 'Second' });

      await updateMember(cook.id, { siteIds: [secondSite.id] });

      await expect(cook.pullChanges()).rejects.toMatchObject({ code: 'site_forbidden' });
    });

    test("an edit changes the account version in colleagues' pulls", async () => {
      const { accountVersion } = await cook.pullChanges();

      await updateMember(admin.id, { displayName: 'Renamed' });

      expect((await cook.pullChanges()).accountVersion).not.toBe(accountVersion);
    });

    test('a new address voids the reset code that went to the old one', async () => {
      await contract.callRoute('requestPasswordReset', { body: { email: cook.email } });
      const code = /\d{8}/.exec((await contract.backend.waitForMail(cook.email)).text)?.[0] ?? '';

      const { email } = await updateMember(cook.id, { email: `${generateId()}@lidmark.test` });

      const body = { email, code, newPassword: 'a different password' };
      await expect(contract.callRoute('resetPassword', { body })).rejects.toMatchObject({
        code: 'invalid_reset_code',
      });
    });
  });

  describe('disabling', () => {
    beforeEach(() => updateMember(cook.id, { status: 'disabled' }));

    test('refuses the next request with code disabled', async () => {
      await expect(cook.pullChanges()).rejects.toMatchObject({ code: 'disabled' });
    });

    test('enabling allows the old password', async () => {
      await updateMember(cook.id, { status: 'active' });

      expect((await signIn(cook.email)).account.user.status).toBe('active');
    });

    test('enabling does not revive an old session', async () => {
      await updateMember(cook.id, { status: 'active' });

      await expect(cook.pullChanges()).rejects.toMatchObject({ code: 'unauthenticated' });
    });

    test('refuses the last administrator', async () => {
      await expect(updateMember(admin.id, { status: 'disabled' })).rejects.toMatchObject({
        code: 'last_administrator',
      });
    });
  });

  test.each<MemberChanges>([{ status: 'disabled' }, { role: 'manager' }])(
    'only one of two administrators who send each other %j at once succeeds',
    async (changes) => {
      const secondAdmin = await contract.createUser(site, { role: 'admin' });

      const results = await Promise.allSettled([
        updateMember(secondAdmin.id, changes, admin),
        updateMember(admin.id, changes, secondAdmin),
      ]);

      expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    },
  );

  describe('password reset', () => {
    let temporaryPassword: string;

    beforeEach(async () => {
      ({ temporaryPassword } = await admin.callRoute('resetMemberPassword', {
        params: { userId: cook.id },
      }));
    });

    test('issues a password that must be changed', async () => {
      expect((await signIn(cook.email, temporaryPassword)).account.user.mustChangePassword).toBe(
        true,
      );
    });

    test('voids the old password', async () => {
      await expect(signIn(cook.email)).rejects.toMatchObject({ code: 'invalid_credentials' });
    });

    test("revokes the member's sessions", async () => {
      await expect(cook.pullChanges()).rejects.toMatchObject({ code: 'unauthenticated' });
    });
  });

  test('a profile change returns the updated account', async () => {
    const body = { displayName: 'Alex O’Neil', receivesCheckAlerts: true };

    expect((await admin.callRoute('updateProfile', { body })).user).toMatchObject(body);
  });

  describe('data deletion', () => {
    beforeEach(() => cook.callRoute('requestDataDeletion', {}));

    test('a repeated request keeps the first one', async () => {
      const requestedAt = contract.now;
      contract.now += 1000;

      await cook.callRoute('requestDataDeletion', {});

      expect(await listRequests()).toMatchObject([
        { userId: cook.id, displayName: 'Tom Ward', status: 'pending', requestedAt },
      ]);
    });

    test('a withdrawn request cannot be completed', async () => {
      await cook.callRoute('withdrawDeletionRequest', {});

      await expect(anonymiseCook()).rejects.toMatchObject({ code: 'not_found' });
    });

    test("another organization's administrator sees no request", async () => {
      const outsider = await contract.createUser(await contract.createSite(), { role: 'admin' });

      expect(await outsider.callRoute('listDeletionRequests', {})).toEqual({ requests: [] });
    });

    test('a manager cannot list requests', async () => {
      const manager = await contract.createUser(site, { role: 'manager' });

      await expect(manager.callRoute('listDeletionRequests', {})).rejects.toMatchObject({
        code: 'forbidden',
      });
    });

    test('anonymising completes the request', async () => {
      await anonymiseCook();

      expect(await listRequests()).toMatchObject([{ displayName: ANONYMOUS_NAME, status: 'done' }]);
    });

    test("anonymising refuses the user's tokens", async () => {
      await anonymiseCook();

      await expect(cook.pullChanges()).rejects.toMatchObject({ code: 'disabled' });
    });

    test('an anonymised user cannot be enabled', async () => {
      await anonymiseCook();

      await expect(updateMember(cook.id, { status: 'active' })).rejects.toMatchObject({
        code: 'not_found',
      });
    });

    test('the address of an anonymised user is free again', async () => {
      await anonymiseCook();

      expect((await addMember({ email: cook.email })).member.email).toBe(cook.email);
    });
  });
});
