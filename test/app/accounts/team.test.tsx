import { ANONYMOUS_NAME, type Role } from '@lidmark/domain';
import { screen } from '@testing-library/react-native';
import { DEMO_LOGINS, DEMO_SITE_ID, getDemoId } from '../../../dev/demo/logins';
import {
  createTestBackend,
  fillField,
  pressButton,
  pressByRole,
  renderAppAs,
  runInApp,
} from '../../support/app';

const COOK = DEMO_LOGINS.staff;

function openCook(role: Role = 'manager') {
  return renderAppAs(role, { initialUrl: `/team/${COOK.id}` });
}

describe('Team', () => {
  test('lists each member with their role and status', async () => {
    await renderAppAs('manager', { initialUrl: '/team' });

    expect(screen.getByRole('button', { name: /Tom Ward/ })).toHaveTextContent(
      /Staff · Harbour StreetActive/,
    );
  });

  test('offers to clear a search without matches', async () => {
    await renderAppAs('manager', { initialUrl: '/team' });
    await fillField('Search the team', 'zzz');

    await pressButton('Clear search');

    expect(screen.getByText('Tom Ward')).toBeOnTheScreen();
  });

  test('says that it needs a connection when offline', async () => {
    await renderAppAs('manager', {
      initialUrl: '/team',
      prepareDevice: (services) => services.network.setCondition('offline'),
    });

    expect(screen.getByText('Team needs a connection')).toBeOnTheScreen();
  });

  test('reloads when the app returns to the foreground', async () => {
    const app = await renderAppAs('manager', { initialUrl: '/team' });
    await runInApp(() => app.services.lifecycle.setForeground(false));
    app.server.updateUser(COOK.id, { displayName: 'Thomas Ward' });

    await runInApp(() => app.services.lifecycle.setForeground(true));

    expect(screen.getByText('Thomas Ward')).toBeOnTheScreen();
  });

  test('shows an added user on returning to the list', async () => {
    await renderAppAs('manager', { initialUrl: '/team' });
    await pressButton('Add user');
    await fillField('Name', 'Nia Bell');
    await fillField('E-mail', 'nia@lidmark.test');
    await pressButton('Create account');

    await pressButton('Done');

    expect(screen.getByRole('button', { name: /Nia Bell/ })).toHaveTextContent(/Pending/);
  });

  test('shows an address in use under the e-mail field', async () => {
    await renderAppAs('manager', { initialUrl: '/team/new' });
    await fillField('Name', 'Nia Bell');
    await fillField('E-mail', COOK.email);

    await pressButton('Create account');

    expect(screen.getByLabelText('E-mail')).toHaveProp(
      'accessibilityHint',
      'Someone already uses that e-mail address.',
    );
  });

  test('requires a site for staff', async () => {
    await renderAppAs('manager', { initialUrl: `/team/${COOK.id}/edit` });
    await pressByRole('checkbox', /Harbour Street/);

    await pressButton('Save changes');

    expect(screen.getByText('Choose at least one site')).toBeOnTheScreen();
  });

  test('offers staff with manageTeam only the staff role and their own permissions', async () => {
    const backend = createTestBackend();
    backend.server.updateUser(COOK.id, { permissions: ['manageTeam'] });

    await renderAppAs('staff', { backend, initialUrl: '/team/new' });

    expect(screen.getByRole('radio')).toHaveAccessibleName('Staff');
    expect(screen.getByRole('switch')).toHaveAccessibleName('Manage team');
  });

  test("an edit keeps a colleague's change to another field", async () => {
    const app = await openCook();
    await pressButton('Edit');
    await pressByRole('switch', 'Edit catalog');
    app.server.updateUser(COOK.id, { displayName: 'Thomas Ward' });

    await pressButton('Save changes');

    expect(screen.getByText('Thomas Ward')).toBeOnTheScreen();
    expect(screen.getByText('Edit catalog')).toBeOnTheScreen();
  });

  test('disables an account after a confirmation', async () => {
    const app = await openCook();
    await pressButton(/Disable account/);

    await pressButton('Disable');

    expect(app.server.database.users.get(COOK.id)?.status).toBe('disabled');
    expect(screen.getByRole('button', { name: /Enable account/ })).toBeOnTheScreen();
  });

  test('shows a reset password until Done', async () => {
    const app = await openCook();
    await pressButton(/Reset password/);
    await pressButton('Reset');
    const password = app.server.database.users.get(COOK.id)?.password ?? '';
    expect(screen.getByText(password)).toBeOnTheScreen();

    await pressButton('Done');

    expect(screen.queryByText(password)).toBeNull();
  });

  test('offers a manager no action on an administrator', async () => {
    await renderAppAs('manager', { initialUrl: `/team/${DEMO_LOGINS.admin.id}` });

    expect(screen.getByText(/access that you can’t manage/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit|Reset|Disable/ })).toBeNull();
  });
});

describe('Deletion requests', () => {
  test('anonymises after a confirmation', async () => {
    const backend = createTestBackend({ hasDemoData: true });
    await renderAppAs('admin', { backend, initialUrl: '/deletion-requests' });
    await pressButton(/Ben Fraser/);

    await pressButton('Delete for good');

    expect(backend.server.database.users.get(getDemoId('ben@lidmark.test'))?.displayName).toBe(
      ANONYMOUS_NAME,
    );
    expect(screen.queryByText('Ben Fraser')).toBeNull();
  });

  test("deletes a disabled member's data from Team", async () => {
    const backend = createTestBackend();
    backend.server.updateUser(COOK.id, { status: 'disabled' });
    const app = await renderAppAs('admin', { backend, initialUrl: '/team' });
    await pressButton(/Tom Ward/);
    await pressButton(/Delete personal data/);

    await pressButton('Delete for good');

    expect(app.getPathname()).toBe('/team');
    expect(screen.queryByText('Tom Ward')).toBeNull();
  });

  test('tells the last administrator why their own data stays', async () => {
    await renderAppAs('admin', { initialUrl: '/settings' });
    await pressButton(/Request data deletion/);
    await pressButton('Send request');
    await pressButton(/Deletion requests/);
    await pressButton(/Alex Morgan/);

    await pressButton('Delete for good');

    expect(screen.getByText('There must be at least one active administrator.')).toBeOnTheScreen();
  });

  test('More announces a new request after a sync', async () => {
    const app = await renderAppAs('admin', { initialUrl: '/more' });
    const { accessToken } = app.server.sessions.createSession(COOK.id, app.clock.getCurrentTime());
    await app.server.createApi().callRoute('requestDataDeletion', {}, accessToken);

    await runInApp(() => app.runtime.syncNow());

    expect(screen.getByText('1 waiting')).toBeOnTheScreen();
  });
});

test.each<[Role, string]>([
  ['staff', '/team'],
  ['staff', '/team/new'],
  ['staff', `/team/${COOK.id}`],
  ['manager', `/team/${DEMO_LOGINS.admin.id}/edit`],
  ['manager', '/organization'],
  ['manager', '/organization/sites/new'],
  ['manager', `/organization/sites/${DEMO_SITE_ID}`],
  ['manager', '/deletion-requests'],
])('role %s gets an explanation at the deep link %s', async (role, initialUrl) => {
  await renderAppAs(role, { initialUrl });

  expect(screen.getByText('You don’t have access to this')).toBeOnTheScreen();
});
