import type { Permission, Role } from '@lidmark/domain';
import { screen } from '@testing-library/react-native';
import { DEMO_LOGINS, DEMO_SITE_ID } from '../../../dev/demo/logins';
import {
  createTestBackend,
  fillField,
  pressButton,
  pressByRole,
  renderAppAs,
  runInApp,
} from '../../support/app';
import { createTestItem } from '../../support/domain';

const RESTRICTED_LINKS = [
  'Catalog',
  'Reports',
  'Recall search',
  'Site overview',
  'Team',
  'Organization',
];

describe('More', () => {
  test.each<[Role, Permission[], string[]]>([
    ['staff', [], []],
    ['staff', ['editCatalog'], ['Catalog']],
    ['staff', ['exportReports', 'manageTeam'], ['Reports', 'Team']],
    ['manager', [], ['Catalog', 'Reports', 'Recall search', 'Team']],
    ['admin', [], ['Catalog', 'Reports', 'Recall search', 'Team', 'Organization']],
  ])('role %s with permissions %j sees %j', async (role, permissions, expectedLinks) => {
    const backend = createTestBackend();
    backend.server.updateUser(DEMO_LOGINS[role].id, { permissions });

    await renderAppAs(role, { backend, initialUrl: '/more' });

    expect(RESTRICTED_LINKS.filter((title) => screen.queryByText(title))).toEqual(expectedLinks);
  });
});

describe('Settings', () => {
  test('shows the printer and the app version', async () => {
    const app = await renderAppAs('staff', { initialUrl: '/settings' });

    expect(screen.getByText(/192\.0\.2\.10:9100\s57/)).toBeOnTheScreen();
    expect(screen.getByText(`Lidmark version ${app.services.appVersion}`)).toBeOnTheScreen();
  });

  test('prints a test label', async () => {
    const app = await renderAppAs('staff', { initialUrl: '/settings' });

    await pressButton('Test print');

    expect(app.services.printer.jobs).toHaveLength(1);
  });

  test("hides the managers' switches from staff", async () => {
    await renderAppAs('staff', { initialUrl: '/settings' });

    expect(screen.queryAllByRole('switch')).toEqual([]);
  });

  test('shows a deletion request as pending', async () => {
    await renderAppAs('staff', { initialUrl: '/settings' });
    await pressButton(/Request data deletion/);

    await pressButton('Send request');

    expect(screen.getByRole('button', { name: /Data deletion/ })).toHaveTextContent(/Pending/);
  });

  test('stores the opt-in to check alerts', async () => {
    const app = await renderAppAs('manager', { initialUrl: '/settings' });

    await pressByRole('switch', 'Check alerts by e-mail');

    expect(app.server.database.users.get(DEMO_LOGINS.manager.id)?.receivesCheckAlerts).toBe(true);
    expect(screen.getByRole('switch', { name: 'Check alerts by e-mail' })).toBeChecked();
  });

  test('leaves check alerts off when the server is unreachable', async () => {
    const app = await renderAppAs('manager', { initialUrl: '/settings' });
    await runInApp(() => app.services.network.setCondition('offline'));

    await pressByRole('switch', 'Check alerts by e-mail');

    expect(screen.getByRole('switch', { name: 'Check alerts by e-mail' })).not.toBeChecked();
  });

  test('previews a 7-day use-by before day-count dating is turned on', async () => {
    await renderAppAs('manager', { initialUrl: '/settings' });

    await pressByRole('switch', 'Day-count dating');

    expect(screen.getByText('Tue 16 Feb, 10:42')).toBeOnTheScreen();
    expect(screen.getByText('Mon 15 Feb, 23:59')).toBeOnTheScreen();
  });

  test('day-count dating that was turned on offline reaches the server later', async () => {
    const app = await renderAppAs('manager', { initialUrl: '/settings' });
    await runInApp(() => app.services.network.setCondition('offline'));
    await pressByRole('switch', 'Day-count dating');
    await pressButton('Turn on');

    await runInApp(() => app.services.network.setCondition('online'));
    await app.syncNow();

    expect(app.server.database.rows.siteSettings.get(DEMO_SITE_ID)?.datingMode).toBe('dayCount');
  });

  test('saves a new name from the profile', async () => {
    const app = await renderAppAs('staff', { initialUrl: '/settings/profile' });
    await pressButton('Edit name');
    await fillField('Name', 'Thomas Ward');

    await pressButton('Save name');

    expect(app.server.database.users.get(DEMO_LOGINS.staff.id)?.displayName).toBe('Thomas Ward');
  });
});

describe('Change password', () => {
  async function submitPasswordChange(currentPassword: string) {
    const app = await renderAppAs('staff', { initialUrl: '/settings' });
    await pressButton(/Change password/);
    await fillField('Current password', currentPassword);
    await fillField('New password', 'three ripe tomatoes');
    await pressButton('Save password');
    return app;
  }

  test('stores the password and returns to Settings', async () => {
    const app = await submitPasswordChange(DEMO_LOGINS.staff.password);

    expect(app.server.database.users.get(DEMO_LOGINS.staff.id)?.password).toBe(
      'three ripe tomatoes',
    );
    expect(app.getPathname()).toBe('/settings');
  });

  test('reports a wrong current password', async () => {
    await submitPasswordChange('wrong');

    expect(screen.getByText('That isn’t your current password.')).toBeOnTheScreen();
  });
});

describe('Organization', () => {
  test('shows a saved licence number', async () => {
    await renderAppAs('admin', { initialUrl: '/organization' });
    await pressButton(/Saltmarsh Kitchens/);
    await fillField('Licence number', 'FB-77');

    await pressButton('Save changes');

    expect(screen.getByText('Licence FB-77')).toBeOnTheScreen();
  });

  test('edits the time zone by search, and the temperature unit', async () => {
    await renderAppAs('admin', { initialUrl: '/organization' });
    await pressButton(/Harbour Street/);
    await pressButton(/Time zone/);
    await fillField('Search by city or country', 'brooklyn');
    await pressButton(/^New York/);
    await pressByRole('radio', 'Fahrenheit °F');

    await pressButton('Save changes');

    expect(screen.getByText('New York time · GBP · °F')).toBeOnTheScreen();
  });

  test('creates a site with a copy of a catalog', async () => {
    const backend = createTestBackend();
    const { database } = backend.server;
    database.writeRows({ items: [createTestItem({ siteId: DEMO_SITE_ID })] });
    await renderAppAs('admin', { backend, initialUrl: '/organization/sites/new' });
    await fillField('Name', 'Station Road');
    await pressByRole('radio', 'Copy Harbour Street');

    await pressButton('Create site');

    const siteNames = [...database.rows.items.values()].map(
      ({ siteId }) => database.sites.get(siteId)?.name,
    );
    expect(siteNames).toEqual(['Harbour Street', 'Station Road']);
  });

  test('stays at the current site after adding one that sorts first', async () => {
    const app = await renderAppAs('admin', { initialUrl: '/organization' });
    await pressButton('Add site');
    await fillField('Name', 'Abbey Road');

    await pressButton('Create site');

    expect(app.runtime.replica.getState().site?.id).toBe(DEMO_SITE_ID);
    expect(app.getPathname()).toBe('/organization');
  });

  test('refuses the name of another site', async () => {
    await renderAppAs('admin', { initialUrl: '/organization/sites/new' });
    await fillField('Name', 'harbour street');

    await pressButton('Create site');

    expect(screen.getByText('Another site has this name')).toBeOnTheScreen();
  });
});
