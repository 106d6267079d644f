import {
  DAY_MS,
  generateId,
  getLineBatchId,
  type CatalogItem,
  type ShoppingLine,
} from '@lidmark/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { DEMO_SITE_ID } from '../../../dev/demo/logins';
import {
  confirmPicker,
  fillField,
  flushUpdates,
  pressButton,
  pressByRole,
  renderAppAs,
} from '../../support/app';
import { DEMO_TIME } from '../../support/demoTime';
import { createTestLine, createTestList } from '../../support/shopping';
import {
  createBackendWith,
  createSiteBatch,
  createSiteItem,
  listServerRows,
} from '../../support/stock/stockFixtures';

const cream = createSiteItem('Double cream', { allergens: ['milk'] });
const flour = createSiteItem('Flour', { unit: 'kg', storage: 'ambient' });

function renderReceive(query = `itemId=${cream.id}`) {
  const backend = createBackendWith({ items: [cream, flour] });
  return renderAppAs('staff', { backend, initialUrl: `/receive?${query}` });
}

async function saveWithUseByTomorrow(buttonName = 'Add to stock') {
  await pressByRole('radio', 'Tomorrow');
  await pressButton(buttonName);
}

test('creates a delivery batch that lasts until the end of its use-by date', async () => {
  const app = await renderReceive('');

  await pressButton(/Choose an item/);
  await pressButton(/^Flour/);
  await pressByRole('radio', 'g');
  await fillField('Quantity', '750');
  await pressButton(/Use by/);
  await confirmPicker({ date: '2027-03-10' });
  await fillField('Supplier', ' Mill & Co ');
  await fillField('Supplier batch code', 'L-204');
  await pressButton('Add to stock');

  expect(await listServerRows(app, 'batches')).toMatchObject([
    {
      itemId: flour.id,
      source: 'delivery',
      remaining: 750,
      unit: 'g',
      expiresAt: Date.parse('2027-03-10T23:59:59.999Z'),
      supplierName: 'Mill & Co',
      supplierCode: 'L-204',
    },
  ]);
});

test('names each invalid field and saves nothing', async () => {
  const app = await renderReceive();

  await fillField('Quantity', '0');
  await pressButton('Add to stock');

  expect(screen.getByText('Enter more than 0')).toBeOnTheScreen();
  expect(screen.getByText('Choose the use-by date')).toBeOnTheScreen();
  expect(await listServerRows(app, 'batches')).toEqual([]);
});

test('makes one batch when both save buttons are tapped together', async () => {
  const app = await renderReceive();
  await pressByRole('radio', 'Tomorrow');

  fireEvent.press(screen.getByRole('button', { name: 'Save and add another' }));
  fireEvent.press(screen.getByRole('button', { name: 'Add to stock' }));
  await flushUpdates();

  expect(await listServerRows(app, 'batches')).toHaveLength(1);
});

test('"Save and add another" keeps only the supplier', async () => {
  await renderReceive();
  await fillField('Supplier', 'Meadow Farm');
  await fillField('Supplier batch code', 'L-204');

  await saveWithUseByTomorrow('Save and add another');

  expect(screen.getByText('Choose an item')).toBeOnTheScreen();
  expect(screen.getByLabelText('Supplier')).toHaveDisplayValue('Meadow Farm');
  expect(screen.getByLabelText('Supplier batch code')).toHaveDisplayValue('');
});

test('fills the supplier from an earlier delivery', async () => {
  const batch = createSiteBatch(cream, DAY_MS, { source: 'delivery', supplierName: 'Meadow Farm' });
  const backend = createBackendWith({ items: [cream], batches: [batch] });
  await renderAppAs('staff', { backend, initialUrl: '/receive' });

  await pressByRole('radio', 'Meadow Farm');

  expect(screen.getByLabelText('Supplier')).toHaveDisplayValue('Meadow Farm');
});

test('proposes the quantity of the last delivery of a preselected item', async () => {
  const batch = createSiteBatch(cream, DAY_MS, { source: 'delivery', quantity: 12 });
  const backend = createBackendWith({ items: [cream], batches: [batch] });

  await renderAppAs('staff', { backend, initialUrl: `/receive?itemId=${cream.id}` });

  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('12');
});

test('proposes a new quantity when the item is changed before a quantity is typed', async () => {
  const sugar = createSiteItem('Sugar', { unit: 'kg' });
  const batches = [createSiteBatch(flour, DAY_MS, { source: 'delivery', quantity: 25 })];
  const backend = createBackendWith({ items: [flour, sugar], batches });
  await renderAppAs('staff', { backend, initialUrl: '/receive' });
  await pressButton(/Choose an item/);
  await pressButton(/^Flour/);
  await pressByRole('radio', 'Tomorrow');

  await pressButton(/^Flour/);
  await pressButton(/^Sugar/);

  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('1');
});

test('prints one label for each pack when asked', async () => {
  const app = await renderReceive();
  await pressByRole('switch', 'Print labels');
  await pressButton('Increase copies');

  await saveWithUseByTomorrow();

  expect(app.services.printer.jobs).toHaveLength(2);
  expect(await listServerRows(app, 'batches')).toMatchObject([
    { containerCount: 2, printCount: 2 },
  ]);
});

test('keeps the input after a failed save, so that a second try succeeds', async () => {
  const app = await renderReceive();
  app.services.storage.isRefusingWrites = true;
  await saveWithUseByTomorrow();
  app.services.storage.isRefusingWrites = false;

  await pressButton('Add to stock');

  expect(await listServerRows(app, 'batches')).toHaveLength(1);
});

test('asks before Back drops typed input', async () => {
  await renderReceive();
  await fillField('Supplier', 'Meadow Farm');

  await pressButton('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

describe('delivery check', () => {
  test('an accepted delivery makes a passing record that links to its batch', async () => {
    const app = await renderReceive();
    await fillField('Supplier', 'Meadow Farm');
    await pressByRole('switch', 'Delivery check');
    await pressButton(/Temperature/);
    await pressButton('3');
    await pressButton('Done');

    await saveWithUseByTomorrow();

    const [batch] = await listServerRows(app, 'batches');
    expect(await listServerRows(app, 'records')).toMatchObject([
      {
        type: 'delivery',
        target: 'Double cream, Meadow Farm',
        value: 3,
        result: 'pass',
        batchId: batch?.id,
      },
    ]);
  });

  async function rejectDelivery(note: string) {
    const app = await renderReceive();
    await pressByRole('switch', 'Delivery check');
    await pressByRole('radio', /Rejected/);
    await fillField('Why was it rejected?', note);
    await pressButton('Save rejection');
    return app;
  }

  test('a rejected delivery needs a note', async () => {
    const app = await rejectDelivery(' ');

    expect(screen.getByText('Say why you rejected it')).toBeOnTheScreen();
    expect(await listServerRows(app, 'records')).toEqual([]);
  });

  test('a rejected delivery makes a failing record and no stock', async () => {
    const app = await rejectDelivery('Split packs');

    expect(await listServerRows(app, 'records')).toMatchObject([
      { type: 'delivery', result: 'fail', note: 'Split packs', batchId: null },
    ]);
    expect(await listServerRows(app, 'batches')).toEqual([]);
  });
});

describe('from a shopping list', () => {
  function createLine(item: CatalogItem, fields: Partial<ShoppingLine> = {}): ShoppingLine {
    const { id: itemId, name, category, unit } = item;
    return createTestLine({ itemId, name, category, unit, checked: true, ...fields });
  }

  function renderList(...lines: ShoppingLine[]) {
    const list = createTestList({ siteId: DEMO_SITE_ID, completedAt: DEMO_TIME, lines });
    const backend = createBackendWith({ items: [cream, flour], shoppingLists: [list] });
    return renderAppAs('staff', { backend, initialUrl: `/receive?listId=${list.id}` });
  }

  test('adds the purchased quantity under the batch id of the line', async () => {
    const line = createLine(cream, { purchasedQty: 3 });
    const app = await renderList(line);

    await saveWithUseByTomorrow();

    const batchId = getLineBatchId(line.id);
    expect(await listServerRows(app, 'batches')).toMatchObject([{ id: batchId, quantity: 3 }]);
    expect(await listServerRows(app, 'shoppingLists')).toMatchObject([{ lines: [{ batchId }] }]);
  });

  test('moves on to the next bought catalog line that is not in stock', async () => {
    await renderList(
      createLine(cream),
      createLine(cream, { checked: false }),
      createLine(cream, { itemId: null }),
      createLine(cream, { batchId: generateId() }),
      createLine(flour),
    );

    await saveWithUseByTomorrow('Save and next');

    expect(screen.getByText('2 of 2 · Market')).toBeOnTheScreen();
    expect(screen.getByText('Flour')).toBeOnTheScreen();
  });

  test('skips a line without adding it', async () => {
    const app = await renderList(createLine(cream), createLine(flour));

    await pressButton('Skip');
    await saveWithUseByTomorrow();

    expect(await listServerRows(app, 'batches')).toMatchObject([{ itemId: flour.id }]);
  });

  test('skips one line on a double tap', async () => {
    await renderList(createLine(cream), createLine(flour), createLine(cream));

    await pressButton('Skip');
    await pressButton('Skip');

    expect(screen.getByText('2 of 3 · Market')).toBeOnTheScreen();
  });

  test('leaves the quantity blank when the unit of the line does not convert', async () => {
    await renderList(createLine(flour, { unit: 'each' }));

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('');
  });

  test('says so when every line is already in stock', async () => {
    await renderList(createLine(cream, { batchId: generateId() }));

    expect(screen.getByText('Nothing left to add')).toBeOnTheScreen();
  });
});
