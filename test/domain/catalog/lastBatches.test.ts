import {
  generateId,
  getLastBatches,
  getUsualAmount,
  HOUR_MS,
  listRecentItems,
  type Batch,
} from '@lidmark/domain';
import { createTestBatch, createTestItem, TEST_NOW } from '../../support/domain';

const STOCK = createTestItem();
const AIOLI = createTestItem({ name: 'Aioli' });
const EARLIER_BATCH = createTestBatch(STOCK, { preparedAt: TEST_NOW - HOUR_MS });

function findLastBatches(...batches: Batch[]) {
  return getLastBatches(new Map(batches.map((batch) => [batch.id, batch])));
}

test('returns the newest batch of an item', () => {
  const newestBatch = createTestBatch(STOCK);

  expect(findLastBatches(newestBatch, EARLIER_BATCH).get(STOCK.id)).toBe(newestBatch);
});

test.each<[string, Partial<Batch>]>([
  ['a delivery', { source: 'delivery' }],
  ['a successor', { parentId: generateId() }],
  ['a misprint', { discardReason: 'misprint' }],
])('ignores %s', (_kind, fields) => {
  const lastBatches = findLastBatches(EARLIER_BATCH, createTestBatch(STOCK, fields));

  expect(lastBatches.get(STOCK.id)).toBe(EARLIER_BATCH);
});

test('repeats the quantity, unit and container count of the last batch', () => {
  const lastBatch = createTestBatch(STOCK, { quantity: 750, unit: 'ml', containerCount: 3 });

  expect(getUsualAmount(STOCK, lastBatch)).toEqual({ quantity: 750, unit: 'ml', copies: 3 });
});

test('uses a default amount when the unit of the last batch no longer converts', () => {
  expect(getUsualAmount({ unit: 'kg' }, EARLIER_BATCH)).toEqual({
    quantity: 1,
    unit: 'kg',
    copies: 1,
  });
});

test('does not list an item as recent when the unit of its last batch no longer converts', () => {
  const lastBatches = findLastBatches(EARLIER_BATCH);

  expect(listRecentItems([{ ...STOCK, unit: 'kg' }], lastBatches, lastBatches)).toEqual([]);
});

test('appends an item that was first printed after the snapshot', () => {
  const lastBatches = findLastBatches(EARLIER_BATCH, createTestBatch(AIOLI));

  const recentItems = listRecentItems([AIOLI, STOCK], lastBatches, findLastBatches(EARLIER_BATCH));

  expect(recentItems).toEqual([STOCK, AIOLI]);
});
