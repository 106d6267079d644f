import { groupBatchesByItem, type Batch } from '@lidmark/domain';
import fc from 'fast-check';
import { createTestBatch, createTestItem, TEST_NOW } from '../../support/domain';

const STOCK = createTestItem({ name: 'Stock' });
const AIOLI = createTestItem({ name: 'Aioli' });

function createTable(batches: Batch[]): Map<string, Batch> {
  return new Map(batches.map((batch) => [batch.id, batch]));
}

function listSortedIds(batches: readonly Batch[] = []): string[] {
  return batches.map(({ id }) => id).sort();
}

test('groups each table correctly, whichever table was grouped before it', () => {
  const allBatches = [STOCK, STOCK, AIOLI].flatMap((item) => [
    createTestBatch(item),
    createTestBatch(item, { closedAt: TEST_NOW }),
  ]);

  fc.assert(
    fc.property(fc.shuffledSubarray(allBatches), (batches) => {
      const group = groupBatchesByItem(createTable(batches)).get(STOCK.id);

      const stockBatches = batches.filter(({ itemId }) => itemId === STOCK.id);
      expect([listSortedIds(group?.openBatches), listSortedIds(group?.closedBatches)]).toEqual([
        listSortedIds(stockBatches.filter(({ closedAt }) => closedAt === null)),
        listSortedIds(stockBatches.filter(({ closedAt }) => closedAt !== null)),
      ]);
    }),
    { seed: 1 },
  );
});

test('keeps the group of an item whose batches did not change', () => {
  const [stockBatch, aioliBatch] = [createTestBatch(STOCK), createTestBatch(AIOLI)];
  const groups = groupBatchesByItem(createTable([stockBatch, aioliBatch]));

  const nextGroups = groupBatchesByItem(createTable([{ ...stockBatch, remaining: 1 }, aioliBatch]));

  expect(nextGroups.get(AIOLI.id)).toBe(groups.get(AIOLI.id));
});
