import { generateId, MINUTE_MS } from '@lidmark/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { DEMO_LOGINS, DEMO_SECOND_SITE_ID } from '../../../dev/demo/logins';
import { DEMO_PINS, provisionSharedDevice } from '../../../dev/demo/sharedDevice';
import {
  advanceTimers,
  createTestBackend,
  fillField,
  flushUpdates,
  loadDeviceAs,
  pressButton,
  pressByRole,
  renderApp,
  renderAppAs,
  runInApp,
} from '../../support/app';
import { buildCreateRecordIntent } from '../../support/domain/intents';
import { dispatchIntents } from '../../support/sync/testDevice';

async function enterPin(pin: string): Promise<void> {
  for (const digit of pin) {
    fireEvent.press(screen.getByLabelText(digit));
    await advanceTimers(0);
  }
  await flushUpdates();
}

function renderSharedDevice(initialUrl?: string) {
  return renderApp({ initialUrl, prepareDevice: provisionSharedDevice });
}

async function unlockAsStaff(): Promise<void> {
  await pressButton(/Tom Ward/);
  await enterPin(DEMO_PINS.staff);
}

test('a single-account phone has no switch button', async () => {
  await renderAppAs('staff');

  expect(screen.queryByRole('button', { name: /^Switch user/ })).toBeNull();
});

test('the first person sets a PIN, then a second signs in and chooses theirs', async () => {
  const app = await renderAppAs('manager', { initialUrl: '/shared-device' });
  await pressButton('Add a person');
  await enterPin(DEMO_PINS.manager.repeat(2));
  await pressButton('Lock and hand over');

  await pressButton('Add a person');
  await fillField('E-mail', DEMO_LOGINS.staff.email);
  await fillField('Password', DEMO_LOGINS.staff.password);
  await pressButton('Sign in');
  expect(app.getPathname()).toBe('/choose-pin');
  await enterPin(DEMO_PINS.staff.repeat(2));

  expect(screen.getByRole('button', { name: 'Switch user from Tom Ward' })).toBeOnTheScreen();
});

test('a new PIN that is repeated differently is not stored', async () => {
  const app = await renderAppAs('manager', { initialUrl: '/shared-device' });
  await pressButton('Add a person');

  await enterPin('12341235');

  expect(screen.getByText('Those didn’t match. Start again.')).toBeOnTheScreen();
  expect(app.runtime.session.getState().pinUserIds).toEqual([]);
});

test('a deep link lands on the name picker while the device is locked', async () => {
  const app = await renderSharedDevice('/stock');

  expect(app.getPathname()).toBe('/switch-user');
});

test('a name and PIN open Home offline', async () => {
  const app = await renderSharedDevice();
  await runInApp(() => app.services.network.setCondition('offline'));

  await unlockAsStaff();

  expect(screen.getByRole('button', { name: 'Switch user from Tom Ward' })).toBeOnTheScreen();
});

test('five wrong PINs lead to Sign In with the e-mail filled in', async () => {
  await renderSharedDevice();
  await pressButton(/Tom Ward/);

  await enterPin('0000'.repeat(5));
  await pressButton('Use my password');

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(DEMO_LOGINS.staff.email);
});

test('the name picker returns after 5 idle minutes', async () => {
  const app = await renderSharedDevice();
  await unlockAsStaff();

  await advanceTimers(5 * MINUTE_MS);
  await flushUpdates();

  expect(app.getPathname()).toBe('/switch-user');
});

test('the name picker sounds the alarm of an overdue cooling log', async () => {
  const app = await renderSharedDevice();
  const payload = { logId: generateId(), batchId: null, name: 'Beef ragù', valueC: 70 };
  const otherPhone = await loadDeviceAs('manager', app.backend);
  await dispatchIntents(otherPhone, { type: 'cooling.start', payload });
  await otherPhone.syncNow();

  app.clock.advanceTime(91 * MINUTE_MS);
  await advanceTimers(MINUTE_MS);

  expect(screen.getByText('Cooling overdue: Beef ragù')).toBeOnTheScreen();
});

test('the name picker says why a disabled user was signed out', async () => {
  const app = await renderSharedDevice();
  await unlockAsStaff();
  app.server.updateUser(DEMO_LOGINS.staff.id, { status: 'disabled' });

  await app.syncNow();
  await flushUpdates();

  expect(screen.getByText('Account disabled, contact your administrator')).toBeOnTheScreen();
  expect(screen.queryByText('Tom Ward')).toBeNull();
});

test('a person sees neither the rows nor the pending changes of a colleague’s site', async () => {
  const backend = createTestBackend({ hasDemoData: true });
  backend.server.updateUser(DEMO_LOGINS.manager.id, { siteIds: [DEMO_SECOND_SITE_ID] });
  const app = await renderApp({ backend, prepareDevice: provisionSharedDevice });
  const session = app.runtime.session.getState();
  await runInApp(() => session.unlockDevice(DEMO_LOGINS.manager.id, DEMO_PINS.manager));
  await runInApp(() => app.services.network.setCondition('offline'));
  await runInApp(() => dispatchIntents(app.runtime, buildCreateRecordIntent()));

  await pressButton(/^Switch user/);
  await unlockAsStaff();

  expect(screen.getByText('Harbour Street')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Offline' })).toBeOnTheScreen();
});

test('the option keeps the screen awake', async () => {
  const app = await renderAppAs('staff', { initialUrl: '/shared-device' });

  await pressByRole('switch', 'Keep the screen awake');

  expect(app.services.screenWakeLock.isEnabled).toBe(true);
});
