import {
  buildLineAdditions,
  buildLineUpdate,
  calculateListTotal,
  createFreeTextLine,
  createLowStockLines,
  formatPrice,
  formatShoppingListText,
  generateId,
  groupLinesByCategory,
  groupPurchasesByMonth,
  LIMITS,
  listLinesToStock,
  sumPrices,
} from '@lidmark/domain';
import { createTestItem, createTestZone, TEST_NOW, TestKitchen } from '../../support/domain';
import { createTestLine, createTestList } from '../../support/shopping';

describe('prices', () => {
  test('sums without a floating-point error', () => {
    expect(sumPrices([0.1, 0.2, null])).toBe(0.3);
  });

  test('has no sum when no price was entered', () => {
    expect(sumPrices([null])).toBeNull();
  });

  test.each([
    [1204.5, 'GBP', '£1,204.50'],
    [1.255, 'EUR', '€1.255'],
    [500, 'JPY', '¥500'],
  ])('formats %d %s as %s', (price, currency, expected) => {
    expect(formatPrice(price, currency)).toBe(expected);
  });

  test('leaves an unticked line out of the total', () => {
    const lines = [createTestLine({ checked: true, price: 4 }), createTestLine({ price: 9 })];
    expect(calculateListTotal(createTestList({ lines }))).toBe(4);
  });
});

describe('low stock', () => {
  const item = createTestItem({ name: 'Butter', unit: 'kg' });
  const lowStockItems = [{ item, quantity: 0.5, shortfall: 1.5 }];

  test('proposes the shortfall', () => {
    expect(createLowStockLines(createTestList(), lowStockItems)).toMatchObject([
      { itemId: item.id, name: 'Butter', qty: 1.5, unit: 'kg' },
    ]);
  });

  test('skips an item that the list has', () => {
    const list = createTestList({ lines: [createTestLine({ itemId: item.id })] });
    expect(createLowStockLines(list, lowStockItems)).toEqual([]);
  });

  test('adds more lines than one mutation holds', () => {
    const kitchen = new TestKitchen();
    const listId = generateId();
    const lineCount = 2 * LIMITS.linesPerMutation + 1;
    const lines = Array.from({ length: lineCount }, () => createFreeTextLine('Salt'));
    kitchen.applyIntent({ type: 'shoppingList.create', payload: { listId, title: 'Market' } });

    for (const intent of buildLineAdditions(listId, lines)) kitchen.applyIntent(intent);

    expect(kitchen.getRow('shoppingLists', listId).lines).toHaveLength(lineCount);
  });
});

describe('lines', () => {
  test('sends only the edited field', () => {
    const line = createTestLine();
    expect(buildLineUpdate(generateId(), line, { ...line, price: 3 }).payload).toEqual(
      expect.objectContaining({ changes: { price: 3 } }),
    );
  });

  test('groups by category name with the uncategorized last', () => {
    const lines = ['', 'Veg', 'Dairy', 'veg'].map((category) => createTestLine({ category }));
    expect(groupLinesByCategory(lines).map(({ title }) => title)).toEqual([
      'Dairy',
      'Veg',
      'Other',
    ]);
  });

  test('offers only bought catalog lines without a batch for stock', () => {
    const line = createTestLine({ checked: true, itemId: generateId() });
    const lines = [
      line,
      createTestLine({ checked: true }),
      createTestLine({ itemId: generateId() }),
      createTestLine({ checked: true, itemId: generateId(), batchId: generateId() }),
    ];
    expect(listLinesToStock(createTestList({ lines }))).toEqual([line]);
  });

  test('formats a list as text', () => {
    const lines = [
      createTestLine({ name: 'Blue roll', qty: 12, unit: 'each' }),
      createTestLine({ category: 'Veg', checked: true, purchasedQty: 3 }),
    ];
    expect(formatShoppingListText(createTestList({ lines }))).toBe(
      'Market\n\nVeg\n✓ Lemons – 3 kg\n\nOther\n• Blue roll – 12 each',
    );
  });
});

describe('history', () => {
  const zone = createTestZone('America/Los_Angeles');

  test('files a list under the month of the site’s time zone', () => {
    const list = createTestList({ completedAt: Date.UTC(2027, 3, 1, 0, 30) });
    expect(groupPurchasesByMonth([list], '', zone)).toMatchObject([{ date: '2027-03-01' }]);
  });

  test('totals only the bought lines that match a search', () => {
    const lines = [
      createTestLine({ name: 'Crème fraîche', checked: true, price: 4.2 }),
      createTestLine({ name: 'Crème de marrons', price: 6 }),
      createTestLine({ name: 'Lemons', checked: true, price: 3 }),
    ];
    const list = createTestList({ completedAt: TEST_NOW, lines });
    expect(groupPurchasesByMonth([list], 'creme', zone)).toMatchObject([
      { total: 4.2, entries: [{ line: lines[0] }] },
    ]);
  });
});
