import {
  ANONYMOUS_NAME,
  diffMemberFields,
  listVisibleMembers,
  prepareAnonymisation,
  prepareMemberUpdate,
  prepareNewMember,
  preparePasswordReset,
  prepareProfileUpdate,
  type ErrorCode,
  type MemberChanges,
  type MemberFields,
  type Team,
  type User,
} from '@lidmark/domain';
import { createUser } from '../../../dev/api/accountFactories';
import { TEST_NOW } from '../../support/domain';

function createMember(displayName: string, fields: Partial<User> = {}): User {
  const email = `${displayName}@lidmark.test`;
  return createUser({
    orgId: 'org',
    email,
    password: '',
    displayName,
    siteIds: ['north'],
    ...fields,
  });
}

const admin = createMember('admin', { role: 'admin', siteIds: [] });
const secondAdmin = createMember('second admin', { role: 'admin', siteIds: [] });
const manager = createMember('manager', { role: 'manager', receivesCheckAlerts: true });
const secondManager = createMember('second manager', { role: 'manager' });
const lead = createMember('lead', { permissions: ['editCatalog', 'manageTeam'] });
const cook = createMember('cook');
const reporter = createMember('reporter', { permissions: ['exportReports'] });
const twoSiteCook = createMember('two-site cook', { siteIds: ['north', 'south'] });
const southCook = createMember('south cook', { siteIds: ['south'] });
const COLLEAGUES = [manager, secondManager, lead, cook, reporter, twoSiteCook, southCook];

const NEW_COOK: MemberFields = {
  displayName: 'New cook',
  email: 'new@lidmark.test',
  role: 'staff',
  siteIds: ['north'],
  permissions: [],
};

function createTeam(actor: User, users = [admin, secondAdmin, ...COLLEAGUES]): Team {
  return { actor, users, siteIds: ['north', 'south'] };
}

function expectRefusal(action: () => unknown, code: ErrorCode) {
  expect(action).toThrow(expect.objectContaining({ code }));
}

describe('listVisibleMembers', () => {
  test('leaves out users who share no site with a manager', () => {
    expect(listVisibleMembers(createTeam(manager, [admin, twoSiteCook, southCook]))).toEqual([
      admin,
      twoSiteCook,
    ]);
  });

  test('refuses staff without manageTeam', () => {
    expectRefusal(() => listVisibleMembers(createTeam(cook)), 'forbidden');
  });
});

describe('prepareNewMember', () => {
  test.each<[string, User, Partial<MemberFields>]>([
    [
      'an administrator adding an administrator without sites',
      admin,
      { role: 'admin', siteIds: [] },
    ],
    ['an administrator adding a manager', admin, { role: 'manager', siteIds: ['south'] }],
    ['a manager granting any permission', manager, { permissions: ['exportReports'] }],
    ['staff granting a permission that they have', lead, { permissions: ['editCatalog'] }],
  ])('accepts %s', (_title, actor, fields) => {
    expect(prepareNewMember(createTeam(actor), { ...NEW_COOK, ...fields })).toMatchObject(fields);
  });

  test.each<[string, User, Partial<MemberFields>, ErrorCode]>([
    ['staff without manageTeam', cook, {}, 'forbidden'],
    ['a manager adding a manager', manager, { role: 'manager' }, 'forbidden'],
    ['a manager adding an administrator', manager, { role: 'admin' }, 'forbidden'],
    [
      'staff granting a permission that they lack',
      lead,
      { permissions: ['exportReports'] },
      'forbidden',
    ],
    [
      'a manager assigning a site that they lack',
      manager,
      { siteIds: ['south'] },
      'site_forbidden',
    ],
    ['a site of another organization', admin, { siteIds: ['foreign'] }, 'site_forbidden'],
    ['staff without a site', admin, { siteIds: [] }, 'invalid_request'],
  ])('refuses %s', (_title, actor, fields, code) => {
    expectRefusal(() => prepareNewMember(createTeam(actor), { ...NEW_COOK, ...fields }), code);
  });

  test('stores no permissions for a manager', () => {
    const fields: MemberFields = { ...NEW_COOK, role: 'manager', permissions: ['manageTeam'] };

    expect(prepareNewMember(createTeam(admin), fields).permissions).toEqual([]);
  });
});

describe('editing and resetting', () => {
  const UNMANAGEABLE_MEMBERS: [string, User, User, ErrorCode][] = [
    ['an administrator, for a manager', manager, admin, 'forbidden'],
    ['a manager, for a manager', manager, secondManager, 'forbidden'],
    ['staff with a site that the actor lacks', manager, twoSiteCook, 'forbidden'],
    ['staff with a permission that the actor lacks', lead, reporter, 'forbidden'],
    ['the actor, for staff', lead, lead, 'forbidden'],
    ['staff of another site', manager, southCook, 'not_found'],
  ];

  test.each(UNMANAGEABLE_MEMBERS)('refuses to edit %s', (_title, actor, member, code) => {
    const changes = { email: 'other@lidmark.test' };
    expectRefusal(() => prepareMemberUpdate(createTeam(actor), member.id, changes), code);
  });

  test.each(UNMANAGEABLE_MEMBERS)('refuses to reset %s', (_title, actor, member, code) => {
    expectRefusal(() => preparePasswordReset(createTeam(actor), member.id), code);
  });

  test('refuses a promotion to manager by a manager', () => {
    expectRefusal(
      () => prepareMemberUpdate(createTeam(manager), cook.id, { role: 'manager' }),
      'forbidden',
    );
  });

  test.each<MemberChanges>([
    { role: 'manager', siteIds: ['north'] },
    { siteIds: ['north'] },
    { status: 'disabled' },
  ])("refuses %j on an administrator's own account", (changes) => {
    expectRefusal(() => prepareMemberUpdate(createTeam(admin), admin.id, changes), 'forbidden');
  });

  test("accepts a new e-mail on an administrator's own account", () => {
    const { after } = prepareMemberUpdate(createTeam(admin), admin.id, {
      email: 'new@lidmark.test',
    });

    expect(after.email).toBe('new@lidmark.test');
  });

  test('refuses to demote an administrator without assigning a site', () => {
    expectRefusal(
      () => prepareMemberUpdate(createTeam(admin), secondAdmin.id, { role: 'manager' }),
      'invalid_request',
    );
  });

  test('ends check alerts on demotion to staff', () => {
    const { after } = prepareMemberUpdate(createTeam(admin), manager.id, { role: 'staff' });

    expect(after.receivesCheckAlerts).toBe(false);
  });
});

describe('the last active administrator', () => {
  const requester = { ...admin, deletionRequestedAt: TEST_NOW };
  const team = createTeam(requester, [requester, { ...secondAdmin, status: 'disabled' }]);

  test.each<MemberChanges>([{ status: 'disabled' }, { role: 'manager', siteIds: ['north'] }])(
    'cannot get %j',
    (changes) => {
      expectRefusal(() => prepareMemberUpdate(team, admin.id, changes), 'last_administrator');
    },
  );

  test('cannot be anonymised', () => {
    expectRefusal(() => prepareAnonymisation(team, admin.id), 'last_administrator');
  });
});

describe('prepareAnonymisation', () => {
  test.each<Partial<User>>([{ deletionRequestedAt: TEST_NOW }, { status: 'disabled' }])(
    'replaces the name and e-mail of a user with %j',
    (fields) => {
      const { after } = prepareAnonymisation(
        createTeam(admin, [admin, { ...cook, ...fields }]),
        cook.id,
      );

      expect(after).toMatchObject({
        displayName: ANONYMOUS_NAME,
        email: `${cook.id}@deleted.invalid`,
        status: 'disabled',
      });
    },
  );

  test('refuses an active user without a request', () => {
    expectRefusal(() => prepareAnonymisation(createTeam(admin), cook.id), 'not_found');
  });

  test('refuses a manager as the actor', () => {
    const team = createTeam(manager, [manager, { ...cook, status: 'disabled' }]);
    expectRefusal(() => prepareAnonymisation(team, cook.id), 'forbidden');
  });
});

test('prepareProfileUpdate refuses check alerts for staff', () => {
  expectRefusal(() => prepareProfileUpdate(cook, { receivesCheckAlerts: true }), 'forbidden');
});

test('diffMemberFields ignores the order of lists', () => {
  const edited = { ...twoSiteCook, displayName: 'Renamed', siteIds: ['south', 'north'] };

  expect(diffMemberFields(twoSiteCook, edited)).toEqual({ displayName: 'Renamed' });
});
