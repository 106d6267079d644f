import { buildLineTick, DAY_MS, type MutationIntent } from '@lidmark/domain';
import { screen } from '@testing-library/react-native';
import { DEMO_SITE_ID } from '../../dev/demo/logins';
import { getActiveAccount } from '../../src/stores/sessionStore';
import { renderAppAs, runInApp, type TestApp } from '../support/app';
import { createTestLine, createTestList } from '../support/shopping';
import { createBackendWith, createSiteBatch, createSiteItem } from '../support/stock/stockFixtures';

const OTHER_NAMES = ['Basil', 'Carrots', 'Fennel', 'Leeks', 'Onions', 'Spinach'];
const ROW_NAMES = [...OTHER_NAMES, 'Lemons'];

/** A row that renders gives its title a new props object, and a skipped row keeps the old one. */
async function listRenderedRows(action: () => Promise<unknown>): Promise<string[]> {
  const propsBefore = ROW_NAMES.map((name) => screen.getByText(name).props);
  await action();
  return ROW_NAMES.filter((name, index) => screen.getByText(name).props !== propsBefore[index]);
}

/** Covers the local change, the push, and the pull that confirms it. */
async function dispatchAndSync({ runtime, syncNow }: TestApp, intent: MutationIntent) {
  const account = getActiveAccount(runtime.session.getState());
  if (!account) throw new Error('No account is signed in');
  const scope = { actor: account.user, siteId: DEMO_SITE_ID };
  await runInApp(() => runtime.dispatcher.dispatchMutations(scope, [intent]));
  await syncNow();
}

test('using part of a batch renders only the Stock row of its item', async () => {
  const otherItems = OTHER_NAMES.map((name) => createSiteItem(name));
  const lemons = createSiteItem('Lemons');
  const lemonBatch = createSiteBatch(lemons, DAY_MS);
  const backend = createBackendWith({
    items: [...otherItems, lemons],
    batches: [...otherItems.map((item) => createSiteBatch(item, DAY_MS)), lemonBatch],
  });
  const app = await renderAppAs('staff', { backend, initialUrl: '/stock' });

  const renderedRows = await listRenderedRows(() =>
    dispatchAndSync(app, { type: 'batch.use', payload: { batchId: lemonBatch.id, quantity: 1 } }),
  );

  expect(renderedRows).toEqual(['Lemons']);
});

test('ticking a shopping line renders only that line', async () => {
  const lemonLine = createTestLine({ name: 'Lemons' });
  const lines = [...OTHER_NAMES.map((name) => createTestLine({ name })), lemonLine];
  const list = createTestList({ siteId: DEMO_SITE_ID, lines });
  const backend = createBackendWith({ shoppingLists: [list] });
  const app = await renderAppAs('staff', { backend, initialUrl: `/shopping/${list.id}` });

  const renderedRows = await listRenderedRows(() =>
    dispatchAndSync(app, buildLineTick(list.id, lemonLine.id, true)),
  );

  expect(renderedRows).toEqual(['Lemons']);
});
