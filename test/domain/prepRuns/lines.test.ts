import { getRunLineStatus, listPrintableLines, type CatalogItem } from '@lidmark/domain';
import { createTestItem } from '../../support/domain';

test.each<[Partial<CatalogItem>, string]>([
  [{ unit: 'l' }, 'ready'],
  [{ unit: 'ml' }, 'ready'],
  [{ unit: 'kg' }, 'unitChanged'],
  [{ archived: true }, 'archived'],
])('gives a line in litres whose item has %j the status %s', (fields, expectedStatus) => {
  expect(getRunLineStatus({ unit: 'l' }, createTestItem(fields))).toBe(expectedStatus);
});

test('pairs only ready lines with their current item', () => {
  const item = createTestItem();
  const archivedItem = createTestItem({ archived: true });
  const items = new Map([item, archivedItem].map((row) => [row.id, row]));
  const lines = [...items.keys()].map((itemId) => ({ itemId, unit: item.unit }));

  expect(listPrintableLines(lines, items)).toEqual([{ ...lines[0], item }]);
});
