import { DAY_MS, listRowsOutsideWindow } from '@lidmark/domain';
import {
  buildCreateRecordIntent,
  buildUseIntent,
  createTestItem,
  TestKitchen,
} from '../../support/domain';

function listPrunedTables({ rows, now }: TestKitchen, dayCount: number): string[] {
  return listRowsOutsideWindow(rows, now + dayCount * DAY_MS).map(({ table }) => table);
}

test('keeps an open batch however old it is', () => {
  const kitchen = new TestKitchen();
  kitchen.addBatch(kitchen.addItem());

  expect(listPrunedTables(kitchen, 400)).toEqual([]);
});

test.each([
  [7, []],
  [8, ['batches', 'items']],
])('%d days after a custom batch closed, prunes %j', (dayCount, expected) => {
  const kitchen = new TestKitchen();
  const fields = createTestItem();
  const batch = kitchen.addBatch(fields, { customItem: { fields, saveToCatalog: false } });
  kitchen.applyIntent(buildUseIntent(batch.id));

  expect(listPrunedTables(kitchen, dayCount)).toEqual(expected);
});

test.each([
  [90, []],
  [91, ['records']],
])('%d days after a record, prunes %j', (dayCount, expected) => {
  const kitchen = new TestKitchen();
  kitchen.applyIntent(buildCreateRecordIntent());

  expect(listPrunedTables(kitchen, dayCount)).toEqual(expected);
});
