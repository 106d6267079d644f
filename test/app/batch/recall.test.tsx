import { DAY_MS, HOUR_MS, isBatchOpen, RECALL_PAGE_SIZE, type Site } from '@lidmark/domain';
import { screen } from '@testing-library/react-native';
import { DEMO_ORGANIZATION_ID, DEMO_SITE_ID } from '../../../dev/demo/logins';
import {
  createTestBackend,
  fillField,
  flushUpdates,
  pressButton,
  renderAppAs,
  runInApp,
  type TestApp,
  type TestBackend,
} from '../../support/app';
import { readServerBatch, seedBatch } from '../../support/app/batches';
import { DEMO_TIME } from '../../support/demoTime';

const RECALLED = { supplierCode: 'LOT-77', source: 'delivery' } as const;

let backend: TestBackend;
let secondSite: Site;
beforeEach(() => {
  backend = createTestBackend();
  secondSite = backend.server.addSite({ orgId: DEMO_ORGANIZATION_ID, name: 'Market Lane' });
});

function openRecall() {
  return renderAppAs('admin', { backend, initialUrl: '/recall' });
}

async function searchRecall(text = 'lot-77') {
  await fillField('Supplier batch code', text);
  await pressButton('Search');
}

function setOnline({ services }: TestApp, isOnline: boolean) {
  return runInApp(() => services.network.setCondition(isOnline ? 'online' : 'offline'));
}

test('refuses staff', async () => {
  await renderAppAs('staff', { backend, initialUrl: '/recall' });
  expect(screen.getByText('You don’t have access to this')).toBeOnTheScreen();
});

test('refuses a search that would match every batch', async () => {
  await openRecall();
  await searchRecall(' ');
  expect(screen.getByText('Enter at least 2 letters or numbers')).toBeOnTheScreen();
});

test.each(['A%41-7', '50% + 2&b=#1?'])('searches for %s as typed', async (supplierCode) => {
  seedBatch(backend, { supplierCode });
  await openRecall();
  await searchRecall(supplierCode);
  expect(screen.getByText(`Supplier batch code: ${supplierCode}`)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Discard 1 batch' })).toBeOnTheScreen();
});

test('discards the matches of every site and nothing else', async () => {
  const batches = [
    seedBatch(backend, RECALLED),
    seedBatch(backend, RECALLED, { siteId: secondSite.id }),
    seedBatch(backend, { supplierCode: 'LOT-78' }),
  ];
  const app = await openRecall();
  await searchRecall();
  await pressButton('Discard 2 batches');
  await pressButton('Discard as recalled');

  const reasons = [];
  for (const { id } of batches) reasons.push((await readServerBatch(app, id)).discardReason);
  expect(reasons).toEqual(['recalled', 'recalled', null]);
});

test('discards open matches beyond the first page', async () => {
  for (let index = 0; index <= RECALL_PAGE_SIZE; index += 1) {
    const preparedAt = DEMO_TIME - HOUR_MS - index;
    seedBatch(backend, { ...RECALLED, preparedAt }, { siteId: secondSite.id });
  }
  const app = await openRecall();
  await searchRecall();
  await pressButton(`Discard ${RECALL_PAGE_SIZE + 1} batches`);
  await pressButton('Discard as recalled');
  await app.syncNow();
  await flushUpdates();
  expect([...app.server.database.rows.batches.values()].filter(isBatchOpen)).toEqual([]);
});

test('reports a discard as not sent until the server has it', async () => {
  seedBatch(backend, RECALLED, { siteId: secondSite.id });
  const app = await openRecall();
  await searchRecall();
  await pressButton('Discard 1 batch');
  await setOnline(app, false);
  await pressButton('Discard as recalled');
  expect(screen.getByText('1 discard has not reached the server')).toBeOnTheScreen();

  await setOnline(app, true);
  expect(screen.queryByText(/not reached the server/)).toBeNull();
  expect(await screen.findByText('4 L discarded')).toBeOnTheScreen();
});

test('keeps a batch in stock and says so when the server rejects its discard', async () => {
  const batch = seedBatch(backend, RECALLED, { siteId: secondSite.id });
  const app = await openRecall();
  await searchRecall();
  await pressButton('Discard 1 batch');
  await setOnline(app, false);
  await pressButton('Discard as recalled');
  // The server refuses a mutation whose batch belongs to another site.
  app.server.database.writeRows({
    batches: [{ ...batch, siteId: DEMO_SITE_ID }],
  });

  await setOnline(app, true);

  expect(await screen.findByText('1 discard was not saved')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Discard 1 batch' })).toBeOnTheScreen();
});

test('loads the closed matches beyond the first page on "Show older batches"', async () => {
  const closed = { status: 'used', remaining: 0, closedAt: DEMO_TIME } as const;
  for (let index = 0; index < RECALL_PAGE_SIZE; index += 1) {
    seedBatch(backend, { ...RECALLED, ...closed }, { siteId: secondSite.id });
  }
  // Its section comes first, so the virtualized list renders it once it is loaded.
  const oldest = {
    status: 'discarded',
    discardReason: 'recalled',
    preparedAt: DEMO_TIME - DAY_MS,
  } as const;
  seedBatch(
    backend,
    { ...RECALLED, ...closed, ...oldest },
    { siteId: secondSite.id, name: 'Brie' },
  );
  await openRecall();
  await searchRecall();

  await pressButton('Show older batches');

  expect(await screen.findByText('Brie')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Show older batches' })).toBeNull();
});

test('searches the replica offline and says that the list may be incomplete', async () => {
  seedBatch(backend, RECALLED);
  await setOnline(await openRecall(), false);
  await searchRecall();
  expect(await screen.findByText('This list may be incomplete')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Discard 1 batch' })).toBeOnTheScreen();
});

test('does not open the confirmation over a batch that was opened during a slow refresh', async () => {
  const batch = seedBatch(backend, RECALLED);
  const app = await openRecall();
  await searchRecall();
  app.services.network.setCondition('stalled');
  await pressButton('Discard 1 batch');
  await pressButton(new RegExp(batch.itemNameSnapshot));

  await setOnline(app, true);

  expect(screen.queryByText('Discard 1 batch?', { includeHiddenElements: true })).toBeNull();
});

test('does not open the confirmation by itself after a refresh found nothing to discard', async () => {
  const batch = seedBatch(backend, RECALLED);
  const app = await openRecall();
  await searchRecall();
  const usedBatch = { ...batch, status: 'used', remaining: 0, closedAt: DEMO_TIME } as const;
  backend.server.database.writeRows({ batches: [usedBatch] });
  await pressButton('Discard 1 batch');

  seedBatch(backend, RECALLED);
  await app.syncNow();

  expect(screen.queryByText('Discard 1 batch?')).toBeNull();
});
