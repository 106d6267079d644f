import { DEMO_LOGINS } from '../../../dev/demo/logins';
import { fillField, pressButton, renderAppAs, runInApp, type TestApp } from '../../support/app';

/** Presses `saveLabel`, leaves the form before the server responds, and then lets it respond. */
async function leaveWhileSaving({ services: { network } }: TestApp, saveLabel: string) {
  await runInApp(() => network.setCondition('stalled'));
  await pressButton(saveLabel);
  await pressButton('Back');
  await pressButton('Discard changes');
  await runInApp(() => network.setCondition('online'));
}

describe('a response that arrives after the form was left closes no other screen', () => {
  test('Change password', async () => {
    const app = await renderAppAs('staff', { initialUrl: '/settings' });
    await pressButton(/Change password/);
    await fillField('Current password', DEMO_LOGINS.staff.password);
    await fillField('New password', 'three ripe tomatoes');

    await leaveWhileSaving(app, 'Save password');

    expect(app.getPathname()).toBe('/settings');
  });

  test('Add site', async () => {
    const app = await renderAppAs('admin', { initialUrl: '/organization' });
    await pressButton('Add site');
    await fillField('Name', 'Station Road');

    await leaveWhileSaving(app, 'Create site');

    expect(app.getPathname()).toBe('/organization');
  });

  test('Edit user', async () => {
    const memberPath = `/team/${DEMO_LOGINS.staff.id}`;
    const app = await renderAppAs('manager', { initialUrl: memberPath });
    await pressButton('Edit');
    await fillField('Name', 'Thomas Ward');

    await leaveWhileSaving(app, 'Save changes');

    expect(app.getPathname()).toBe(memberPath);
  });
});
