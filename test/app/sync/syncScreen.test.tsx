import { DAY_MS, MINUTE_MS, type Role } from '@lidmark/domain';
import { screen } from '@testing-library/react-native';
import { DEMO_LOGINS, DEMO_SECOND_SITE_ID, DEMO_SITE_ID } from '../../../dev/demo/logins';
import { NetworkError } from '../../../src/services/api/Api';
import { loadAppRuntime } from '../../../src/stores/appRuntime';
import { createTestBatch, createTestItem } from '../../support/domain/rowBuilders';
import {
  buildCreateItemIntent,
  buildDiscardIntent,
  buildPrintIntent,
  buildSuccessorIntent,
  buildUseIntent,
} from '../../support/domain/intents';
import {
  advanceTimers,
  createTestBackend,
  loadDeviceAs,
  pressButton,
  renderApp,
  renderAppAs,
  restartApp,
  runInApp,
  type TestApp,
} from '../../support/app';
import { DEMO_TIME } from '../../support/demoTime';
import { dispatchIntents } from '../../support/sync/testDevice';

async function renderKitchen(role: Role, initialUrl = '/more') {
  const backend = createTestBackend();
  const item = createTestItem({ siteId: DEMO_SITE_ID });
  const batch = createTestBatch(item, { preparedAt: DEMO_TIME });
  backend.server.database.writeRows({ items: [item], batches: [batch] });
  return { batch, app: await renderAppAs(role, { backend, initialUrl }) };
}

type Intent = Parameters<typeof dispatchIntents>[1];

function dispatchInApp(app: TestApp, intent: Intent): Promise<void> {
  return runInApp(() => dispatchIntents(app.runtime, intent));
}

function goOffline(app: TestApp): Promise<void> {
  return runInApp(() => app.services.network.setCondition('offline'));
}

/** The manager's `winner` is earlier than the app's `loser`, and arrives after it. */
async function loseConflict(app: TestApp, loser: Intent, winner: Intent): Promise<void> {
  const otherPhone = await loadDeviceAs('manager', app.backend);
  await dispatchIntents(otherPhone, winner);
  app.clock.advanceTime(MINUTE_MS);
  await dispatchInApp(app, loser);
  await otherPhone.syncNow();
  await app.syncNow();
}

describe('the bar', () => {
  test('counts the changes made offline', async () => {
    const { app, batch } = await renderKitchen('staff');
    await goOffline(app);

    await dispatchInApp(app, buildUseIntent(batch.id, 1));
    await dispatchInApp(app, buildUseIntent(batch.id, 1));

    expect(screen.getByText('Offline – 2 changes pending')).toBeOnTheScreen();
  });

  test('shows "All changes saved" briefly after reconnecting', async () => {
    const { app, batch } = await renderKitchen('staff');
    await goOffline(app);
    await dispatchInApp(app, buildUseIntent(batch.id, 1));

    await runInApp(() => app.services.network.setCondition('online'));
    expect(screen.getByText('All changes saved')).toBeOnTheScreen();
    await advanceTimers(3000);

    expect(screen.queryByText('All changes saved')).toBeNull();
  });

  test('opens the pending changes in plain words', async () => {
    const { app, batch } = await renderKitchen('staff');
    await goOffline(app);
    await dispatchInApp(app, buildDiscardIntent(batch.id, 'dropped', 1.5));

    await pressButton('Offline – 1 change pending');

    expect(screen.getByText('Discarded Chicken stock')).toBeOnTheScreen();
    expect(screen.getByText(/^1\.5 L · Dropped/)).toBeOnTheScreen();
  });

  test('announces a lost conflict on any screen', async () => {
    const { app, batch } = await renderKitchen('staff');

    await loseConflict(app, buildUseIntent(batch.id), buildDiscardIntent(batch.id));

    expect(screen.getByRole('button', { name: '1 notice for you' })).toBeOnTheScreen();
    expect(app.services.haptics.playedFeedback).toContain('warning');
  });
});

describe('the Sync screen', () => {
  test('names who won a conflict, until the notice is dismissed for good', async () => {
    const { app, batch } = await renderKitchen('staff', '/sync');
    await loseConflict(app, buildUseIntent(batch.id), buildDiscardIntent(batch.id));
    expect(screen.getByText(/^Mia Kaur had already discarded it/)).toBeOnTheScreen();

    await pressButton('Dismiss');
    await restartApp(app, '/sync');

    expect(screen.getByText('Nothing waiting')).toBeOnTheScreen();
  });

  test('applies a use that raced a reprint to the successor', async () => {
    const { app, batch } = await renderKitchen('staff', '/sync');
    const reprint = buildSuccessorIntent(batch, 'reprinted', DEMO_TIME);
    await loseConflict(app, buildUseIntent(batch.id, 1), reprint);

    await pressButton('Apply it there');

    expect(app.server.database.rows.batches.get(reprint.payload.batchId)?.remaining).toBe(3);
    expect(screen.getByText('Nothing waiting')).toBeOnTheScreen();
  });

  test('prints a correct label from its notice', async () => {
    const { app, batch } = await renderKitchen('staff', '/sync');
    await dispatchInApp(app, buildPrintIntent(batch, { printedCode: '7K2MQ9XD4R' }));

    await pressButton('Print new label');

    expect(app.services.printer.jobs).toEqual([expect.stringContaining(batch.labelCode)]);
  });

  test('keeps a refused change under "Not saved" until it is dismissed', async () => {
    const { app } = await renderKitchen('manager');
    app.server.updateUser(DEMO_LOGINS.manager.id, { role: 'staff', permissions: [] });
    await dispatchInApp(app, buildCreateItemIntent({ name: 'Aioli' }));

    await pressButton('1 change not saved');
    expect(screen.getByText('Added Aioli to the catalog')).toBeOnTheScreen();
    expect(screen.getByText(/You don’t have permission/)).toBeOnTheScreen();
    await pressButton('Dismiss');

    expect(screen.queryByText('Added Aioli to the catalog')).toBeNull();
  });

  test('lets a manager remove the change of a colleague who signed out', async () => {
    const { app, batch } = await renderKitchen('staff');
    await goOffline(app);
    await dispatchInApp(app, buildUseIntent(batch.id, 1));
    const session = app.runtime.session.getState();
    await runInApp(() => session.signOut(DEMO_LOGINS.staff.id));
    app.services.network.setCondition('online');
    await runInApp(() => session.signIn(DEMO_LOGINS.manager));

    await pressButton('1 change on hold');
    expect(screen.getByText(/^Waiting for Tom Ward/)).toBeOnTheScreen();
    await pressButton('Remove');
    await pressButton('Remove change');

    expect(app.runtime.replica.getState().rows.batches.get(batch.id)?.remaining).toBe(4);
  });

  test('shows that the clock is wrong', async () => {
    const { app } = await renderKitchen('staff', '/sync');
    app.services.setClockSkew(DAY_MS);

    await pressButton('Sync now');

    expect(screen.getByText('This phone’s clock is wrong')).toBeOnTheScreen();
  });
});

test('sign-out warns about pending changes', async () => {
  const { app, batch } = await renderKitchen('staff', '/settings');
  await goOffline(app);
  await dispatchInApp(app, buildUseIntent(batch.id, 1));

  await pressButton(/^Sign out/);

  expect(screen.getByText('1 change not sent yet')).toBeOnTheScreen();
});

describe('the first sync', () => {
  async function openSecondSiteOffline() {
    const backend = createTestBackend({ hasDemoData: true });
    const app = await renderAppAs('manager', { backend });
    await runInApp(() => app.services.network.setCondition('unreachable'));
    await runInApp(() => app.runtime.session.getState().selectSite(DEMO_SECOND_SITE_ID));
    return app;
  }

  test('offers a downloaded site while offline', async () => {
    const app = await openSecondSiteOffline();

    await pressButton('Go back to Harbour Street');

    expect(app.getPathname()).toBe('/');
  });

  test('finishes on Retry', async () => {
    const app = await renderApp({
      async prepareDevice(services) {
        await (await loadAppRuntime(services)).session.getState().signIn(DEMO_LOGINS.staff);
        jest.spyOn(services.api, 'callRoute').mockRejectedValueOnce(new NetworkError('Dropped'));
      },
    });

    await pressButton('Retry');

    expect(app.getPathname()).toBe('/');
  });

  test('explains that a user has no site', async () => {
    const app = await renderApp();
    app.server.updateUser(DEMO_LOGINS.staff.id, { siteIds: [] });

    await runInApp(() => app.runtime.session.getState().signIn(DEMO_LOGINS.staff));

    expect(screen.getByText('You’re not on a site yet')).toBeOnTheScreen();
  });
});
