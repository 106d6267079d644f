import { DAY_MS, generateId, HOUR_MS, type Batch } from '@lidmark/domain';
import { screen } from '@testing-library/react-native';
import { DEMO_LOGINS, DEMO_ORGANIZATION_ID } from '../../../dev/demo/logins';
import {
  createTestBackend,
  pressButton,
  renderAppAs,
  runInApp,
  type TestBackend,
} from '../../support/app';
import { seedBatch } from '../../support/app/batches';
import { DEMO_TIME } from '../../support/demoTime';
import { createFailedCoolingLog } from '../../support/reports/reportRows';

let backend: TestBackend;
beforeEach(() => {
  backend = createTestBackend();
});

function openBatch({ id }: Batch) {
  return renderAppAs('staff', { backend, initialUrl: `/batch/${id}` });
}

test('flags a batch whose unit does not convert to that of its item', async () => {
  await openBatch(seedBatch(backend, { unit: 'l' }, { unit: 'kg' }));

  expect(
    screen.getByText('This batch is in L, but the item is now counted in kg.'),
  ).toBeOnTheScreen();
});

test('warns anyone who scans it that a label shows a later use-by than its batch', async () => {
  const batch = seedBatch(backend);
  const printedExpiresAt = batch.expiresAt + DAY_MS;
  const events = batch.events.map((event) => ({ ...event, printedExpiresAt }));
  backend.server.database.writeRows({ batches: [{ ...batch, events }] });

  await openBatch(batch);

  expect(screen.getByText('The label may show a later use-by')).toBeOnTheScreen();
});

test('does not call a batch "In date" while the clock is wrong', async () => {
  const app = await openBatch(seedBatch(backend));

  await runInApp(() => app.services.setClockSkew(-5 * DAY_MS));
  await app.syncNow();

  expect(screen.getByText(/^It can’t tell if this is in date/)).toBeOnTheScreen();
  expect(screen.queryByText('In date')).toBeNull();
});

test('offers the way back from a batch that does not exist', async () => {
  const app = await renderAppAs('staff', { backend, initialUrl: `/batch/${generateId()}` });
  await screen.findByText('Batch not found');

  await pressButton('Go back');

  expect(app.getPathname()).toBe('/');
});

test('shows the failed cooling check of a batch at another site', async () => {
  const site = backend.server.addSite({ orgId: DEMO_ORGANIZATION_ID, name: 'Market Lane' });
  const batch = seedBatch(backend, {}, { siteId: site.id });
  backend.server.database.writeRows({ coolingLogs: [createFailedCoolingLog(batch, DEMO_TIME)] });

  await renderAppAs('admin', { backend, initialUrl: `/batch/${batch.id}` });

  expect(await screen.findByText(/^This batch belongs to/)).toBeOnTheScreen();
  expect(screen.getByText('Failed its cooling check')).toBeOnTheScreen();
});

test('shows a 100-day-old failed cooling check when no ancestor is in the replica', async () => {
  const closedAt = DEMO_TIME - 100 * DAY_MS;
  const closure = { status: 'replaced', closedAt, updatedAt: closedAt } as const;
  const root = seedBatch(backend, closure);
  const parent = seedBatch(backend, { ...closure, parentId: root.id, rootId: root.id });
  backend.server.database.writeRows({ coolingLogs: [createFailedCoolingLog(root, closedAt)] });

  await openBatch(seedBatch(backend, { parentId: parent.id, rootId: root.id }));

  expect(screen.getByText('Failed its cooling check')).toBeOnTheScreen();
});

test('tells the reader of a label that lost a race to go by the earlier use-by', async () => {
  const replacedById = seedBatch(backend).id;
  const closure = { status: 'replaced', discardReason: null, replacedById } as const;
  const [userId, at] = [DEMO_LOGINS.manager.id, DEMO_TIME - HOUR_MS];
  const loser = seedBatch(backend, {
    ...closure,
    stage: 'thawed',
    inheritedState: { ...closure, userId, at },
    closedBy: userId,
    closedAt: at,
  });

  await openBatch(loser);

  expect(screen.getByText(/go by the earlier use-by/)).toBeOnTheScreen();
});

test('warns before a reprint extends a use-by that was shortened by hand', async () => {
  await openBatch(seedBatch(backend, { isExpiryOverridden: true, expiresAt: DEMO_TIME + HOUR_MS }));

  await pressButton('Reprint with fresh expiry');

  expect(screen.getByText(/^The old use-by was set by hand/)).toBeOnTheScreen();
});

test('corrects one batch when a double tap lands on the row that took its place', async () => {
  seedBatch(backend, { allergensSnapshot: [] });
  seedBatch(backend, { allergensSnapshot: [] }, { name: 'Soup' });
  const app = await renderAppAs('staff', { backend, initialUrl: '/allergen-warnings' });

  await pressButton(/^Print corrected label for Chicken stock/);
  await pressButton(/^Print corrected label for Soup/);

  expect(app.services.printer.jobs).toHaveLength(1);
});

describe('Start cooling', () => {
  test('opens a cooling log for fresh chilled prep', async () => {
    const app = await openBatch(seedBatch(backend));
    await pressButton('More actions');

    await pressButton(/^Start cooling/);

    expect(app.getPathname()).toBe('/cooling/start');
    expect(screen.getByText('Chicken stock')).toBeOnTheScreen();
  });

  test('is not offered for prep that is over 6 hours old', async () => {
    await openBatch(seedBatch(backend, { preparedAt: DEMO_TIME - 7 * HOUR_MS }));

    await pressButton('More actions');

    expect(screen.getByRole('button', { name: /^Print another copy/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Start cooling/ })).toBeNull();
  });
});
