import {
  createRowFilter,
  getLastBatches,
  HOUR_MS,
  sortByExpiry,
  summarizeStock,
  type Batch,
  type StockRows,
} from '@lidmark/domain';
import fc from 'fast-check';
import { createTestBatch, createTestItem, createTestZone, TEST_NOW } from '../support/domain';
import { generateTableVersions } from '../support/domain/tableVersions';

// A selector calculates a plain Map from scratch, and updates its last result for a RowTable.

const LONDON = createTestZone();
const ITEMS = ['Stock', 'Aioli', 'Gravy'].map((name) => createTestItem({ name }));

const itemTables = generateTableVersions(
  ITEMS.flatMap((item) => [
    item,
    { ...item, lowStockThreshold: 6 },
    { ...item, unit: 'each' as const, allergens: ['fish' as const] },
  ]),
);

const batchTables = generateTableVersions(
  ITEMS.flatMap((item) =>
    [1, 2, 3].flatMap((hourCount): Batch[] => {
      const batch = createTestBatch(item, {
        preparedAt: TEST_NOW - hourCount * HOUR_MS,
        expiresAt: TEST_NOW + hourCount * HOUR_MS,
      });
      return [
        { ...batch, status: 'discarded', discardReason: 'misprint', closedAt: TEST_NOW },
        { ...batch, remaining: 1, createdAt: batch.createdAt - 1.5 * HOUR_MS },
        batch,
      ];
    }),
  ),
);

function readSummary(rows: StockRows, now: number) {
  const { groups, stocks, itemCounts } = summarizeStock(rows, now, LONDON);
  return { stocks, itemCounts, batches: groups.map((group) => sortByExpiry(group.openBatches)) };
}

test('an updated stock summary equals one calculated from scratch', () => {
  const instants = fc.array(
    fc.constantFrom(0, 1, 1.5, 2.5, 4).map((hourCount) => TEST_NOW + hourCount * HOUR_MS),
    { minLength: 12, maxLength: 12 },
  );
  const property = fc.property(itemTables, batchTables, instants, (items, batches, times) => {
    const updated = times.map((now, step) =>
      readSummary({ items: items[step], batches: batches[step] }, now),
    );

    expect(updated).toEqual(
      times.map((now, step) =>
        readSummary({ items: new Map(items[step]), batches: new Map(batches[step]) }, now),
      ),
    );
  });

  fc.assert(property, { seed: 1 });
});

test('updated last batches equal those calculated from scratch', () => {
  const property = fc.property(batchTables, (tables) => {
    const updated = tables.map(getLastBatches);

    expect(updated).toEqual(tables.map((table) => getLastBatches(new Map(table))));
  });

  fc.assert(property, { seed: 1 });
});

test('a row filter returns the matching rows of each version of a table', () => {
  const isFull = ({ remaining, quantity }: Batch) => remaining === quantity;
  const property = fc.property(batchTables, (tables) => {
    const updated = tables.map(createRowFilter(isFull));

    expect(updated.map(sortByExpiry)).toEqual(
      tables.map((table) => sortByExpiry([...table.values()].filter(isFull))),
    );
  });

  fc.assert(property, { seed: 1 });
});
