import { DAY_MS } from '@lidmark/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { DEMO_LOGINS } from '../../../dev/demo/logins';
import { advanceTimers, pressButton, restartApp, runInApp } from '../../support/app';
import { advanceMinutes } from '../../support/app/recordSteps';
import {
  dispatchInApp,
  goOffline,
  handOverToManager,
  loseConflict,
  printNewBatch,
  renderKitchen,
  saveRecordWithStalledPhoto,
} from '../../support/app/syncSteps';
import { DEMO_TIME } from '../../support/demoTime';
import {
  buildCreateItemIntent,
  buildDiscardIntent,
  buildPrintIntent,
  buildSuccessorIntent,
  buildUseIntent,
} from '../../support/domain/intents';

const MINUTES_PAST_SHELF_LIFE = 4 * 24 * 60;

function pressFirstDismissButton(): Promise<void> {
  const [button] = screen.getAllByRole('button', { name: 'Dismiss' });
  return runInApp(() => button && fireEvent.press(button));
}

describe('the bar', () => {
  test('counts the changes made offline', async () => {
    const { app, batch } = await renderKitchen('staff');
    await goOffline(app);

    await dispatchInApp(app, buildUseIntent(batch.id, 1));
    await dispatchInApp(app, buildUseIntent(batch.id, 1));

    expect(screen.getByText('Offline – 2 changes pending')).toBeOnTheScreen();
  });

  test('counts a new batch and its labels as one change', async () => {
    const { app, item } = await renderKitchen('staff');
    await goOffline(app);

    await printNewBatch(app, item);

    expect(screen.getByText('Offline – 1 change pending')).toBeOnTheScreen();
  });

  test('counts a record and its photo as one change', async () => {
    const { app } = await renderKitchen('staff');
    await goOffline(app);

    await saveRecordWithStalledPhoto(app);

    expect(screen.getByText('Offline – 1 change pending')).toBeOnTheScreen();
  });

  test('shows a change whose request has hung for 5 s', async () => {
    const { app, batch } = await renderKitchen('staff');
    await runInApp(() => app.services.network.setCondition('stalled'));
    await dispatchInApp(app, buildUseIntent(batch.id, 1));
    expect(screen.queryByText(/pending/)).toBeNull();

    await advanceTimers(5000);

    expect(screen.getByText('Sending – 1 change pending')).toBeOnTheScreen();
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

  test('does not offer to apply a use to a successor that has expired', async () => {
    const { app, batch } = await renderKitchen('staff', '/sync');
    const reprint = buildSuccessorIntent(batch, 'reprinted', DEMO_TIME);
    await loseConflict(app, buildUseIntent(batch.id, 1), reprint);

    await advanceMinutes(app, MINUTES_PAST_SHELF_LIFE);

    expect(screen.getByRole('button', { name: 'Open batch' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Apply it there' })).toBeNull();
  });

  test('prints a correct label from its notice', async () => {
    const { app, batch } = await renderKitchen('staff', '/sync');
    await dispatchInApp(app, buildPrintIntent(batch, { printedCode: '7K2MQ9XD4R' }));

    await pressButton('Print new label');

    expect(app.services.printer.jobs).toEqual([expect.stringContaining(batch.labelCode)]);
  });

  test('offers no new label for a batch that has expired since the notice', async () => {
    const { app, batch } = await renderKitchen('staff', '/sync');
    await dispatchInApp(app, buildPrintIntent(batch, { printedCode: '7K2MQ9XD4R' }));

    await advanceMinutes(app, MINUTES_PAST_SHELF_LIFE);

    expect(screen.getByRole('button', { name: 'Open batch' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Print new label' })).toBeNull();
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

  test('dismisses only one refused change on a double tap', async () => {
    const { app } = await renderKitchen('manager', '/sync');
    await goOffline(app);
    await dispatchInApp(app, buildCreateItemIntent({ name: 'Aioli' }));
    await dispatchInApp(app, buildCreateItemIntent({ name: 'Harissa' }));
    app.server.updateUser(DEMO_LOGINS.manager.id, { role: 'staff', permissions: [] });
    await runInApp(() => app.services.network.setCondition('online'));

    await pressFirstDismissButton();
    await pressFirstDismissButton();

    expect(screen.getAllByText(/^Added .* to the catalog$/)).toHaveLength(1);
  });

  test('lets a manager remove the change of a colleague who signed out', async () => {
    const { app, batch } = await renderKitchen('staff');
    await goOffline(app);
    await dispatchInApp(app, buildUseIntent(batch.id, 1));
    await handOverToManager(app);

    await pressButton('1 change on hold');
    expect(screen.getByText(/^Waiting for Tom Ward/)).toBeOnTheScreen();
    await pressButton('Remove');
    await pressButton('Remove change');

    expect(app.runtime.replica.getState().rows.batches.get(batch.id)?.remaining).toBe(4);
  });

  test('removes a held batch together with its labels', async () => {
    const { app, item } = await renderKitchen('staff');
    await goOffline(app);
    await printNewBatch(app, item);
    await handOverToManager(app);

    await pressButton('1 change on hold');
    await pressButton('Remove');
    expect(screen.getByText('Its labels will stop scanning')).toBeOnTheScreen();
    await pressButton('Remove change');

    expect(app.runtime.queue.getState().entries).toEqual([]);
  });

  test('lists a photo that is still uploading after its record was sent', async () => {
    const { app } = await renderKitchen('staff', '/sync');

    await saveRecordWithStalledPhoto(app);

    expect(screen.getByText('Photo for Freezer')).toBeOnTheScreen();
    expect(screen.queryByText('All changes saved')).toBeNull();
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

test('sign-out warns about a photo that is still uploading', async () => {
  const { app } = await renderKitchen('staff', '/settings');
  await saveRecordWithStalledPhoto(app);

  await pressButton(/^Sign out/);

  expect(screen.getByText('1 change not sent yet')).toBeOnTheScreen();
});
