import { HOUR_MS, isBatchOpen, RECALL_PAGE_SIZE, type Site } from '@lidmark/domain';
import { screen } from '@testing-library/react-native';
import { DEMO_ORGANIZATION_ID } from '../../../dev/demo/logins';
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

test('searches the replica offline and says that the list may be incomplete', async () => {
  seedBatch(backend, RECALLED);
  await setOnline(await openRecall(), false);
  await searchRecall();
  expect(await screen.findByText('This list may be incomplete')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Discard 1 batch' })).toBeOnTheScreen();
});
