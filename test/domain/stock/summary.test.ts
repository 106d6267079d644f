import {
  DAY_MS,
  filterStock,
  HOUR_MS,
  listCountBatches,
  listLowStockItems,
  listUseFirstBatches,
  MINUTE_MS,
  RowTable,
  searchStock,
  STOCK_STATUS_FILTERS,
  summarizeStock,
  type Batch,
  type CatalogItem,
  type ItemStock,
} from '@lidmark/domain';
import fc from 'fast-check';
import {
  buildCountIntent,
  createTestBatch,
  createTestItem,
  createTestZone,
  TEST_NOW,
  TestKitchen,
} from '../../support/domain';
import { createRowTable } from '../../support/domain/tableVersions';

const LONDON = createTestZone();

function createRows(items: CatalogItem[], batches: Batch[]) {
  return { items: createRowTable(items), batches: createRowTable(batches) };
}

function summarizeRows(items: CatalogItem[], batches: Batch[], now = TEST_NOW) {
  return summarizeStock(createRows(items, batches), now, LONDON);
}

function listNames(stocks: readonly ItemStock[]): string[] {
  return stocks.map(({ item }) => item.name);
}

describe('low stock', () => {
  const butter = createTestItem({ name: 'Butter', unit: 'kg', lowStockThreshold: 2 });

  test('0.7 kg and 0.1 kg are not below a threshold of 0.8 kg', () => {
    const item = { ...butter, lowStockThreshold: 0.8 };
    const batches = [0.7, 0.1].map((quantity) => createTestBatch(item, { quantity }));

    expect(summarizeRows([item], batches).stocks).toMatchObject([{ quantity: 0.8, isLow: false }]);
  });

  test('500 g and 1 kg total 1.5 kg, which is below a threshold of 2 kg', () => {
    const batches = [
      createTestBatch(butter, { quantity: 500, unit: 'g' }),
      createTestBatch(butter, { quantity: 1 }),
    ];

    expect(summarizeRows([butter], batches).stocks).toMatchObject([{ quantity: 1.5, isLow: true }]);
  });

  test('lists an item with a threshold and no batch as low', () => {
    expect(summarizeRows([butter], []).stocks).toMatchObject([{ quantity: 0, isLow: true }]);
  });

  test('leaves expired batches out of the total', () => {
    const batch = createTestBatch(butter, { quantity: 5, expiresAt: TEST_NOW - 1 });

    expect(summarizeRows([butter], [batch]).stocks).toMatchObject([{ quantity: 0, isLow: true }]);
  });

  test.each([{ custom: true }, { archived: true }, { lowStockThreshold: null }])(
    'lists the stock of an item with %o, but never as low',
    (fields) => {
      const item = { ...butter, ...fields };
      const { stocks } = summarizeRows([item], [createTestBatch(item, { quantity: 1 })]);

      expect(stocks).toMatchObject([{ quantity: 1, isLow: false }]);
    },
  );

  test('returns the shortfall of each low item in name order', () => {
    const apples = createTestItem({ name: 'apples', unit: 'each', lowStockThreshold: 12 });
    const rows = createRows([butter, apples], [createTestBatch(butter, { quantity: 1.7 })]);

    expect(listLowStockItems(rows, TEST_NOW)).toEqual([
      { item: apples, quantity: 0, shortfall: 12 },
      { item: butter, quantity: 1.7, shortfall: 0.3 },
    ]);
  });

  test('rounds a shortfall of less than 0.001 up', () => {
    const rows = createRows([butter], [createTestBatch(butter, { quantity: 1999.9, unit: 'g' })]);

    expect(listLowStockItems(rows, TEST_NOW)).toMatchObject([{ shortfall: 0.001 }]);
  });
});

describe('summarizeStock', () => {
  const item = createTestItem();

  test('flags a batch whose unit does not convert and leaves it out of the total', () => {
    const batches = [createTestBatch(item), createTestBatch(item, { unit: 'portion' })];

    expect(summarizeRows([item], batches).stocks).toMatchObject([
      { quantity: 4, unconvertibleCount: 1 },
    ]);
  });

  test('leaves out an item whose batches are all closed', () => {
    const batch = createTestBatch(item, { status: 'used', remaining: 0, closedAt: TEST_NOW });

    expect(summarizeRows([item], [batch]).stocks).toEqual([]);
  });

  test('counts only the batches whose label lacks an allergen of the item', () => {
    const milkItem = createTestItem({ allergens: ['milk'] });
    const batches = [
      createTestBatch(milkItem, { allergensSnapshot: [] }),
      createTestBatch(milkItem, { allergensSnapshot: ['celery', 'milk'] }),
      createTestBatch(milkItem),
    ];

    expect(summarizeRows([milkItem], batches).mislabelledBatchCount).toBe(1);
  });

  test.each([
    ['2027-01-12T04:59:59.999Z', 1],
    ['2027-01-12T05:00:00.000Z', 0],
  ])('ends today at midnight in New York: expiry %s counts %i', (expiry, expectedCount) => {
    const rows = createRows([item], [createTestBatch(item, { expiresAt: Date.parse(expiry) })]);

    const { itemCounts } = summarizeStock(rows, TEST_NOW, createTestZone('America/New_York'));

    expect(itemCounts.expiringToday).toBe(expectedCount);
  });

  test('moves an item from expiring to expired when only the time changes', () => {
    const rows = createRows([item], [createTestBatch(item, { expiresAt: TEST_NOW })]);

    const before = summarizeStock(rows, TEST_NOW, LONDON).itemCounts;
    const after = summarizeStock(rows, TEST_NOW + 1, LONDON).itemCounts;

    expect(before).toMatchObject({ expiringToday: 1, expired: 0 });
    expect(after).toMatchObject({ expiringToday: 0, expired: 1 });
  });

  test('recalculates only the item whose batch changed', () => {
    const otherItem = createTestItem({ name: 'Gravy' });
    const [batch, otherBatch] = [createTestBatch(item), createTestBatch(otherItem)];
    const rows = createRows([item, otherItem], [batch, otherBatch]);
    const before = summarizeStock(rows, TEST_NOW, LONDON);
    const batches = RowTable.copyTable(rows.batches);
    batches.putRow({ ...batch, remaining: 1 });

    const after = summarizeStock({ ...rows, batches }, TEST_NOW, LONDON);

    expect(after.stocks[0]?.quantity).toBe(1);
    expect(after.stocks[1]).toBe(before.stocks[1]);
  });

  test('orders items by first expiry, with those out of stock last', () => {
    const none = createTestItem({ name: 'None', lowStockThreshold: 1 });
    const later = createTestItem({ name: 'Later' });
    const expired = createTestItem({ name: 'Expired' });
    const batches = [createTestBatch(later), createTestBatch(expired, { expiresAt: TEST_NOW - 1 })];

    const { stocks } = summarizeRows([none, later, expired], batches);

    expect(listNames(stocks)).toEqual(['Expired', 'Later', 'None']);
  });
});

describe('filterStock', () => {
  test('totals only the batches in the chosen storage', () => {
    const item = createTestItem();
    const batches = [
      createTestBatch(item),
      createTestBatch(item, { storage: 'frozen', quantity: 2 }),
    ];

    expect(filterStock(summarizeRows([item], batches), 'frozen')).toMatchObject([{ quantity: 2 }]);
  });

  test('keeps the low flag of the whole stock on a narrowed row', () => {
    const item = createTestItem({ lowStockThreshold: 5 });
    const batches = [createTestBatch(item), createTestBatch(item, { expiresAt: TEST_NOW + 1 })];

    expect(filterStock(summarizeRows([item], batches), 'within24h')).toMatchObject([
      { quantity: 4, isLow: false },
    ]);
  });

  test('lists a low item without batches under its own storage', () => {
    const item = createTestItem({ name: 'Peas', storage: 'frozen', lowStockThreshold: 1 });

    expect(listNames(filterStock(summarizeRows([item], []), 'frozen'))).toEqual(['Peas']);
  });
});

test.each(['creme', 'FRAICHE crè'])('searchStock finds Crème fraîche by %s', (query) => {
  const items = ['Crème fraîche', 'Butter'].map((name) =>
    createTestItem({ name, lowStockThreshold: 1 }),
  );

  expect(listNames(searchStock(summarizeRows(items, []).stocks, query))).toEqual(['Crème fraîche']);
});

describe('for any stock', () => {
  const items = [null, 2, 6, 20].map((lowStockThreshold) => createTestItem({ lowStockThreshold }));
  const batchesArbitrary = fc.array(
    fc
      .tuple(fc.constantFrom(...items), fc.integer({ min: -DAY_MS, max: 2 * DAY_MS }))
      .map(([item, offsetMs]) => createTestBatch(item, { expiresAt: TEST_NOW + offsetMs })),
  );

  test.each(STOCK_STATUS_FILTERS)('filter %s lists as many items as its count', (filter) => {
    const property = fc.property(batchesArbitrary, (batches) => {
      const summary = summarizeRows(items, batches);
      expect(filterStock(summary, filter)).toHaveLength(summary.itemCounts[filter]);
    });
    fc.assert(property, { seed: 1 });
  });

  test('listUseFirstBatches returns the unexpired batches that expire first', () => {
    const property = fc.property(batchesArbitrary, (batches) => {
      const expectedExpiries = batches
        .map(({ expiresAt }) => expiresAt)
        .filter((expiresAt) => expiresAt >= TEST_NOW)
        .sort((left, right) => left - right)
        .slice(0, 3);
      const listed = listUseFirstBatches(summarizeRows(items, batches), 3);
      expect(listed.map(({ expiresAt }) => expiresAt)).toEqual(expectedExpiries);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('listCountBatches', () => {
  test('lists the unexpired batches of one storage type by name', () => {
    const [eclairs, fish] = [createTestItem({ name: 'Éclairs' }), createTestItem({ name: 'Fish' })];
    const expectedBatches = [createTestBatch(eclairs), createTestBatch(fish)];
    const { batches } = createRows(
      [],
      [
        createTestBatch(fish, { storage: 'frozen' }),
        createTestBatch(fish, { expiresAt: TEST_NOW - 1 }),
        ...[...expectedBatches].reverse(),
      ],
    );

    expect(listCountBatches(batches, 'chilled', TEST_NOW)).toEqual(expectedBatches);
  });

  test.each([
    [MINUTE_MS, 1],
    [4 * HOUR_MS, 0],
  ])('%i ms after a count of 0 it lists %i batches', (elapsedMs, expectedCount) => {
    const kitchen = new TestKitchen();
    kitchen.applyIntent(buildCountIntent(kitchen.addBatch(kitchen.addItem()).id, 0));

    const batches = listCountBatches(kitchen.rows.batches, 'chilled', TEST_NOW + elapsedMs);

    expect(batches).toHaveLength(expectedCount);
  });
});
