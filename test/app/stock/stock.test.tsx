import { DAY_MS, formatLabelCode, HOUR_MS, type RowChanges } from '@lidmark/domain';
import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressByRole, renderAppAs } from '../../support/app';
import { DEMO_TIME } from '../../support/demoTime';
import {
  createBackendWith,
  createSiteBatch,
  createSiteItem,
  listServerRows,
} from '../../support/stock/stockFixtures';

const soup = createSiteItem('Soup');
const peas = createSiteItem('Peas', { storage: 'frozen', unit: 'kg' });

function renderStock(initialUrl: string, batches: RowChanges['batches']) {
  const backend = createBackendWith({ items: [soup, peas], batches });
  return renderAppAs('staff', { backend, initialUrl });
}

describe('list', () => {
  const batches = [
    createSiteBatch(soup, 3 * DAY_MS),
    createSiteBatch(soup, DAY_MS, { quantity: 500, unit: 'ml' }),
    createSiteBatch(peas, 30 * DAY_MS),
  ];

  test('shows "No stock" without batches', async () => {
    await renderStock('/stock', []);

    expect(screen.getByText('No stock')).toBeOnTheScreen();
  });

  test('shows the total and the nearest expiry of an item', async () => {
    await renderStock('/stock', batches);

    expect(screen.getByText('4.5 L')).toBeOnTheScreen();
    expect(screen.getByText('2 batches · first tomorrow')).toBeOnTheScreen();
  });

  test('filters by storage type', async () => {
    await renderStock('/stock', batches);

    await pressByRole('radio', 'Frozen');

    expect(screen.getByText('Peas')).toBeOnTheScreen();
    expect(screen.queryByText('Soup')).toBeNull();
  });

  test('names a search without a match and can clear it', async () => {
    await renderStock('/stock', batches);

    await fillField('Search stock', 'saffron');
    expect(screen.getByText('No stock matches “saffron”')).toBeOnTheScreen();
    await pressButton('Show all stock');

    expect(screen.getByText('Soup')).toBeOnTheScreen();
  });

  test('opens the batches of an item in use-first order', async () => {
    await renderStock('/stock', batches);

    await pressButton(/Soup/);

    const codes = screen.getAllByText(/^\w{5}-\w{5}$/).map(({ props }) => props.children);
    const expectedBatches = batches.slice(0, 2).reverse();
    expect(codes).toEqual(expectedBatches.map(({ labelCode }) => formatLabelCode(labelCode)));
  });

  test('leads from the low filter to the shopping lists', async () => {
    const backend = createBackendWith({ items: [{ ...soup, lowStockThreshold: 2 }] });
    const app = await renderAppAs('staff', { backend, initialUrl: '/stock?filter=low' });

    await pressButton('Go to shopping lists');

    expect(app.getPathname()).toBe('/shopping');
  });

  test('flags a batch whose unit does not convert', async () => {
    await renderStock(`/stock/${soup.id}`, [createSiteBatch(soup, DAY_MS, { unit: 'portion' })]);

    expect(screen.getByText('1 batch in a different unit')).toBeOnTheScreen();
    expect(screen.getByText('0 L in stock')).toBeOnTheScreen();
  });
});

describe('expired batches', () => {
  const batches = [createSiteBatch(soup, -HOUR_MS), createSiteBatch(peas, -HOUR_MS)];

  test('discards all of them together with reason expired', async () => {
    const app = await renderStock('/stock?filter=expired', batches);

    await pressButton('Discard expired batches');
    await pressButton('Discard 2 batches');
    await pressButton('Discard');

    const discarded = { status: 'discarded', discardReason: 'expired' };
    expect(await listServerRows(app, 'batches')).toMatchObject([discarded, discarded]);
  });

  test('leaves a deselected batch open', async () => {
    const app = await renderStock('/stock/expired', batches);

    await pressByRole('checkbox', /Peas/);
    await pressButton('Discard 1 batch');
    await pressButton('Discard');

    expect(await listServerRows(app, 'batches')).toMatchObject([
      { remaining: 0 },
      { remaining: 4 },
    ]);
  });

  test('drops a batch from the confirmation once a colleague has discarded it', async () => {
    const closedBatch = createSiteBatch(soup, -HOUR_MS);
    const app = await renderStock('/stock/expired', [closedBatch, createSiteBatch(peas, -HOUR_MS)]);
    await pressButton('Discard 2 batches');

    app.server.database.writeRows({
      batches: [{ ...closedBatch, status: 'discarded', remaining: 0, closedAt: DEMO_TIME }],
    });
    await app.syncNow();

    expect(screen.getByText('Discard 1 batch?')).toBeOnTheScreen();
  });

  test('records food that was already used up as such', async () => {
    const app = await renderStock(`/stock/expired?itemId=${soup.id}`, batches);

    await pressButton('Discard 1 batch');
    await pressByRole('radio', /Already used up/);
    await pressButton('Discard');

    expect(await listServerRows(app, 'batches')).toMatchObject([
      { discardReason: 'alreadyUsed' },
      { discardReason: null },
    ]);
  });
});

describe('stock count', () => {
  const batches = [createSiteBatch(soup, DAY_MS)];

  async function countSoup(text: string) {
    const app = await renderStock('/stock/count', batches);
    await pressButton(/^(?!4 L).*Soup/);
    await fillField('What’s left', text);
    await pressButton('Save count');
    return app;
  }

  test('records the entered quantity as an adjustment', async () => {
    const app = await countSoup('1,5');

    expect(await listServerRows(app, 'batches')).toMatchObject([
      { remaining: 1.5, events: [{ type: 'adjusted', appliedQuantity: 2.5 }] },
    ]);
  });

  test('keeps a batch that was counted as 0 on the list', async () => {
    await countSoup('0');

    expect(screen.getByText('None left')).toBeOnTheScreen();
  });

  test('refuses a blank count instead of reading it as 0', async () => {
    const app = await countSoup('');

    expect(screen.getByText('Enter a number')).toBeOnTheScreen();
    expect(await listServerRows(app, 'batches')).toMatchObject([{ remaining: 4, events: [] }]);
  });

  test('confirms an unchanged quantity with one tap', async () => {
    await renderStock('/stock/count', batches);

    await pressButton('4 L of Soup is right');

    expect(screen.getByText('1 of 1 counted')).toBeOnTheScreen();
  });
});
