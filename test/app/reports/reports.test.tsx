import { toActor } from '@lidmark/domain';
import { screen } from '@testing-library/react-native';
import { DEMO_LOGINS, DEMO_SITE_ID } from '../../../dev/demo/logins';
import {
  confirmPicker,
  createTestBackend,
  pressButton,
  pressByRole,
  renderAppAs,
  runInApp,
  type TestApp,
} from '../../support/app';
import { buildCreateRecordIntent } from '../../support/domain';
import { createCompletedList, createTestRecord } from '../../support/reports/reportRows';

const OWNER = { siteId: DEMO_SITE_ID, userId: DEMO_LOGINS.manager.id };

function renderReports() {
  const backend = createTestBackend();
  backend.server.database.writeRows({
    records: [
      createTestRecord(OWNER, '2027-02-01T08:00Z'),
      createTestRecord(OWNER, '2027-02-01T17:00Z', { value: 8, result: 'fail', note: 'Shut door' }),
    ],
    shoppingLists: [createCompletedList(OWNER, '2026-11-05T10:00Z', [{ price: 4.5 }])],
  });
  return renderAppAs('manager', { backend, initialUrl: '/reports' });
}

/** Queues a record whose push never finishes, while other calls still reach the server. */
async function queueUnsentRecord(app: TestApp) {
  const { api } = app.services;
  const callRoute = api.callRoute.bind(api);
  api.callRoute = (name, input, accessToken) =>
    name === 'pushMutations' ? new Promise(() => undefined) : callRoute(name, input, accessToken);
  const actor = toActor({ id: OWNER.userId, role: 'manager', permissions: [] });
  await runInApp(() =>
    app.runtime.dispatcher.dispatchMutations({ actor, siteId: DEMO_SITE_ID }, [
      buildCreateRecordIntent(),
    ]),
  );
}

test('shows headline figures, a described chart and the preview', async () => {
  await renderReports();

  expect(await screen.findByLabelText('50% Pass rate')).toBeVisible();
  expect(screen.getByRole('img', { name: /Lowest: Mon 1 Feb, 1 of 2 passed/ })).toBeVisible();
  expect(screen.getByText('8.0 °C')).toBeVisible();
});

test('disables the export of an empty report', async () => {
  await renderReports();

  await pressByRole('tab', 'Purchases');

  expect(screen.getByText('No purchases in this range')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
});

test('widens an empty range to 12 months', async () => {
  await renderReports();
  await pressByRole('tab', 'Purchases');

  await pressButton('Show 12 months');

  expect(await screen.findByLabelText('£4.50 Spent')).toBeVisible();
});

test('moves the start date with an end date that is before it', async () => {
  await renderReports();
  await pressByRole('radio', 'Dates');

  await pressButton(/^To/);
  await confirmPicker({ date: '2026-12-24' });

  expect(screen.getByText('24 Dec 2026')).toBeVisible();
});

test('names the limit for a range of more than 5 years', async () => {
  await renderReports();
  await pressByRole('radio', 'Dates');

  await pressButton(/^From/);
  await confirmPicker({ date: '2020-01-01' });

  expect(screen.getByText('Choose a range of 5 years or less')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
});

test('exports the chosen site', async () => {
  const backend = createTestBackend({ hasDemoData: true });
  const app = await renderAppAs('admin', { backend, initialUrl: '/reports' });

  await pressByRole('radio', 'Market Lane');
  await pressButton('Export CSV');

  expect(app.services.fileSharing.sharedFiles[0]?.name).toMatch(/^safety-market-lane-/);
});

test('asks before exporting while a change is unsynced', async () => {
  const app = await renderReports();
  await queueUnsentRecord(app);

  await pressButton('Export CSV');

  expect(screen.getByText('1 change not synced yet')).toBeVisible();
  expect(app.services.fileSharing.sharedFiles).toEqual([]);
});

test('exports despite an unsynced change after confirmation', async () => {
  const app = await renderReports();
  await queueUnsentRecord(app);
  await pressButton('Export CSV');

  await pressButton('Export anyway');

  expect(app.services.fileSharing.sharedFiles).toHaveLength(1);
});

test('shows a failed download and shares nothing', async () => {
  const app = await renderReports();
  app.services.network.setCondition('losingResponses');

  await pressButton('Export CSV');

  expect(screen.getByText('No connection. Check the Wi-Fi and try again.')).toBeOnTheScreen();
  expect(app.services.fileSharing.sharedFiles).toEqual([]);
});

test('links to Records while offline', async () => {
  const app = await renderReports();
  await runInApp(() => app.services.network.setCondition('offline'));
  await pressByRole('tab', 'Waste');
  expect(screen.getByText('Reports need a connection')).toBeVisible();

  await pressButton('Open Records');

  expect(app.getPathname()).toBe('/records');
});

test('loads the report by itself after reconnecting', async () => {
  const app = await renderReports();
  await runInApp(() => app.services.network.setCondition('offline'));
  await app.syncNow();
  await screen.findByText('Reports need a connection');

  await runInApp(() => app.services.network.setCondition('online'));

  expect(await screen.findByLabelText('50% Pass rate')).toBeVisible();
});

test('explains a deep link to staff without the permission', async () => {
  await renderAppAs('staff', { initialUrl: '/reports' });

  expect(screen.getByText('You don’t have access to this')).toBeVisible();
});
