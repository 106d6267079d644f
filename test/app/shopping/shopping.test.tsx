import {
  buildLineAdditions,
  buildLineTick,
  createCatalogLine,
  DAY_MS,
  type MutationIntent,
  type ShoppingList,
} from '@lidmark/domain';
import { screen } from '@testing-library/react-native';
import { DEMO_LOGINS, DEMO_SITE_ID } from '../../../dev/demo/logins';
import {
  createTestBackend,
  fillField,
  loadDeviceAs,
  pressButton,
  pressByRole,
  renderAppAs,
  restartApp,
  runInApp,
} from '../../support/app';
import { DEMO_TIME } from '../../support/demoTime';
import { createTestItem } from '../../support/domain';
import { createTestLine, createTestList } from '../../support/shopping';

const butter = createTestItem({
  siteId: DEMO_SITE_ID,
  name: 'Butter',
  unit: 'kg',
  lowStockThreshold: 2,
});
const lemonLine = createTestLine({ name: 'Lemons' });
const saltLine = createTestLine({ name: 'Salt' });

function createSiteList(fields: Partial<ShoppingList>): ShoppingList {
  return createTestList({ siteId: DEMO_SITE_ID, createdBy: DEMO_LOGINS.manager.id, ...fields });
}

function renderWithLists(initialUrl: string, shoppingLists: ShoppingList[]) {
  const backend = createTestBackend();
  backend.server.database.writeRows({ items: [butter], shoppingLists });
  return renderAppAs('staff', { backend, initialUrl });
}

async function renderList(fields: Partial<ShoppingList> = { lines: [lemonLine, saltLine] }) {
  const list = createSiteList(fields);
  const app = await renderWithLists(`/shopping/${list.id}`, [list]);
  return {
    app,
    list,
    async readServerList() {
      await app.syncNow();
      return app.server.database.rows.shoppingLists.get(list.id);
    },
    async dispatchOnOtherPhone(...intents: MutationIntent[]) {
      const phone = await loadDeviceAs('manager', app.backend);
      const actor = { id: DEMO_LOGINS.manager.id, role: 'manager' as const, permissions: [] };
      await phone.dispatcher.dispatchMutations({ actor, siteId: DEMO_SITE_ID }, intents);
      await phone.syncNow();
    },
  };
}

describe('lists', () => {
  test('shows the empty state', async () => {
    await renderWithLists('/shopping', []);
    expect(screen.getByText('No shopping lists')).toBeOnTheScreen();
  });

  test('adds a catalog item with its quantity', async () => {
    const { readServerList } = await renderList({});
    await pressButton('Add item');
    await pressButton(/^Butter/);
    await fillField('Quantity to buy', '2,5');
    await pressButton('Add to list');
    expect((await readServerList())?.lines).toMatchObject([{ itemId: butter.id, qty: 2.5 }]);
  });

  test('adds typed text as a line', async () => {
    const { readServerList } = await renderList({});
    await pressButton('Add item');
    await fillField('Search the catalog', 'Blue roll');
    await pressButton('Add “Blue roll”');
    await pressButton('Add to list');
    expect((await readServerList())?.lines).toMatchObject([{ itemId: null, name: 'Blue roll' }]);
  });

  test('ticks a line that is saved with a price', async () => {
    await renderList();
    await pressButton('Edit Lemons');
    await fillField('Price', '4,20');
    await pressButton('Save and tick');
    expect(screen.getByText('£4.20 so far')).toBeOnTheScreen();
  });

  test('refuses an ambiguous price', async () => {
    await renderList();
    await pressButton('Edit Lemons');
    await fillField('Price', '1,250');
    await pressButton('Save and tick');
    expect(screen.getByText('Type 1250 or 1,25')).toBeOnTheScreen();
  });

  test('removes a line', async () => {
    const { readServerList } = await renderList();
    await pressButton('Edit Lemons');
    await pressButton('Remove from list');
    await pressButton('Remove');
    expect((await readServerList())?.lines).toEqual([saltLine]);
  });

  test('shares the list as text', async () => {
    const { app } = await renderList();
    await pressButton('Share list');
    expect(app.services.fileSharing.sharedTexts).toEqual([expect.stringContaining('Salt – 2 kg')]);
  });

  test('deletes a list without ticks', async () => {
    const { readServerList } = await renderList();
    await pressButton('List options');
    await pressButton('Delete list');
    await pressButton('Delete');
    expect((await readServerList())?.deleted).toBe(true);
  });
});

describe('completion', () => {
  test('says where the list went after the last tick', async () => {
    await renderList({ lines: [lemonLine] });
    await pressByRole('checkbox', /Lemons/);
    expect(screen.getByText('This list is kept in History.')).toBeOnTheScreen();
  });

  test('marks unticked lines as not bought', async () => {
    await renderList();
    await pressButton('Complete');
    await pressButton('Complete list');
    expect(screen.getAllByText('Not bought')).toHaveLength(2);
  });

  test('reopens a completed list', async () => {
    const { readServerList } = await renderList({ completedAt: DEMO_TIME, lines: [lemonLine] });
    await pressButton('Reopen');
    expect((await readServerList())?.status).toBe('open');
  });

  test('opens Receive stock for the bought catalog lines', async () => {
    const line = createTestLine({ name: 'Butter', itemId: butter.id, checked: true });
    await renderList({ completedAt: DEMO_TIME, lines: [{ ...lemonLine, checked: true }, line] });
    await pressButton(/^Add to stock/);
    expect(screen.getByText('1 of 1 · Market')).toBeOnTheScreen();
  });

  test('leaves an unticked line with an earlier price unticked when its quantity changes', async () => {
    const { readServerList } = await renderList({ lines: [{ ...lemonLine, price: 3 }] });
    await pressButton('Edit Lemons');
    await fillField('Quantity to buy', '5');
    await pressButton('Save');
    expect((await readServerList())?.lines).toMatchObject([{ qty: 5, checked: false }]);
  });
});

describe('offline', () => {
  test('keeps a tick through a restart', async () => {
    const { app, list } = await renderList();
    await runInApp(() => app.services.network.setCondition('offline'));
    await pressByRole('checkbox', /Lemons/);
    await restartApp(app, `/shopping/${list.id}`);
    expect(screen.getByRole('checkbox', { name: /Lemons/ })).toBeChecked();
  });

  test('completes a list whose lines two phones ticked', async () => {
    const { app, list, readServerList, dispatchOnOtherPhone } = await renderList();
    await runInApp(() => app.services.network.setCondition('offline'));
    await pressByRole('checkbox', /Lemons/);
    await dispatchOnOtherPhone(buildLineTick(list.id, saltLine.id, true));
    await runInApp(() => app.services.network.setCondition('online'));
    expect((await readServerList())?.status).toBe('completed');
  });

  test('adds a low item once when two phones add it', async () => {
    const { app, list, readServerList, dispatchOnOtherPhone } = await renderList({});
    await runInApp(() => app.services.network.setCondition('offline'));
    await pressButton('Add low stock');
    await dispatchOnOtherPhone(
      ...buildLineAdditions(list.id, [createCatalogLine(list.id, butter)]),
    );
    await runInApp(() => app.services.network.setCondition('online'));
    expect((await readServerList())?.lines).toHaveLength(1);
  });
});

describe('history', () => {
  const recentList = createSiteList({
    title: 'Last week',
    completedAt: DEMO_TIME - 7 * DAY_MS,
    lines: [{ ...lemonLine, checked: true, price: 3 }],
  });
  const oldList = createSiteList({
    title: 'Last year',
    completedAt: DEMO_TIME - 365 * DAY_MS,
    lines: [createTestLine({ name: 'Saffron', checked: true, price: 18.5 })],
  });

  test('finds a purchase that only the server holds', async () => {
    await renderWithLists('/shopping/history', [recentList, oldList]);
    await fillField('Search by item', 'saff');
    expect(await screen.findByRole('button', { name: /Saffron/ })).toHaveTextContent(/£18.50/);
  });

  test('opens a list that only the server holds', async () => {
    await renderWithLists('/shopping/history', [oldList]);
    await pressButton(/Last year/);
    expect(await screen.findByText('Saffron')).toBeOnTheScreen();
  });

  test('searches the replica offline and says what is missing', async () => {
    const app = await renderWithLists('/shopping/history', [recentList, oldList]);
    await runInApp(() => app.services.network.setCondition('offline'));
    await fillField('Search by item', 'lemon');
    expect(await screen.findByText('Older purchases need a connection')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Lemons/ })).toBeOnTheScreen();
  });
});
