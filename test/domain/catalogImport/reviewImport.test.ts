import {
  ALLERGENS,
  buildCatalogCsvRows,
  LIMITS,
  parseCatalogFile,
  reviewCatalogImport,
  STORAGE_TYPES,
  UNITS,
  type CatalogItem,
} from '@lidmark/domain';
import fc from 'fast-check';
import { formatCsv } from '../../../server/src/csv/csvWriter';
import { createTestItem, TEST_SITE_ID } from '../../support/domain';

const HEADER = 'Name,Shelf life,Allergens,Storage,Unit';
const STOCK_FILE = `${HEADER}\nChicken stock,3 days,celery,chilled,l`;

function reviewText(text: string, items: CatalogItem[], stockedItemIds: string[] = []) {
  const catalog = { siteId: TEST_SITE_ID, items, stockedItemIds: new Set(stockedItemIds) };
  return reviewCatalogImport(parseCatalogFile(text), catalog);
}

test('keeps the fields whose columns the file lacks', () => {
  const item = createTestItem({ lowStockThreshold: 2, frozenShelfLifeMinutes: 1440 });
  expect(reviewText(STOCK_FILE, [item]).unchanged).toHaveLength(1);
});

test('clears a field whose cell is blank', () => {
  const text = `${HEADER},Frozen shelf life\nChicken stock,3 days,celery,chilled,l,`;
  const { changed } = reviewText(text, [createTestItem({ frozenShelfLifeMinutes: 1440 })]);
  expect(changed[0]?.fields.frozenShelfLifeMinutes).toBeNull();
});

test('converts the threshold with the unit', () => {
  const item = createTestItem({ unit: 'ml', lowStockThreshold: 1500 });
  expect(reviewText(STOCK_FILE, [item], [item.id]).changed[0]?.fields.lowStockThreshold).toBe(1.5);
});

test('refuses an unconvertible unit for an item in stock', () => {
  const item = createTestItem({ unit: 'kg' });
  expect(reviewText(STOCK_FILE, [item], [item.id]).refused[0]?.message).toMatch(/in stock/);
});

test('restores an archived item instead of adding a second', () => {
  const item = createTestItem({ archived: true });
  expect(reviewText(STOCK_FILE, [item]).changed).toMatchObject([
    { itemId: item.id, isRestored: true },
  ]);
});

test('prefers an active item to its archived namesake', () => {
  const items = [createTestItem({ archived: true }), createTestItem()];
  expect(reviewText(STOCK_FILE, items).unchanged).toHaveLength(1);
});

test('never matches a one-off item', () => {
  expect(reviewText(STOCK_FILE, [createTestItem({ custom: true })]).added).toHaveLength(1);
});

test('refuses a name that several items have', () => {
  const { refused } = reviewText(STOCK_FILE, [createTestItem(), createTestItem()]);
  expect(refused[0]?.message).toMatch(/several items/);
});

test('refuses a name that differs from an item only in its accents', () => {
  const text = `${HEADER}\nPâte,3 days,gluten,chilled,kg`;
  expect(reviewText(text, [createTestItem({ name: 'Pâté' })]).refused[0]?.message).toMatch(
    /accents/,
  );
});

test('uses the existing spelling of a category', () => {
  const text = `${HEADER},Category\nAioli,2 days,eggs,chilled,kg,SAUCES`;
  expect(reviewText(text, [createTestItem()]).added[0]?.fields.category).toBe('Sauces');
});

test('reads any exported item back as unchanged', () => {
  const text = fc
    .string({ unit: fc.constantFrom(...'=+-@\'",; aé½豆'), minLength: 1, maxLength: 8 })
    .map((value) => value.trim() || 'a');
  const minutes = fc.integer({ min: 1, max: LIMITS.shelfLifeMinutes });
  const fields = fc.record({
    name: text,
    category: text,
    shelfLifeMinutes: minutes,
    openedShelfLifeMinutes: fc.option(minutes),
    frozenShelfLifeMinutes: fc.option(minutes),
    thawedShelfLifeMinutes: fc.option(minutes),
    allergens: fc.subarray([...ALLERGENS]),
    storage: fc.constantFrom(...STORAGE_TYPES),
    unit: fc.constantFrom(...UNITS),
    lowStockThreshold: fc.option(
      fc.integer({ min: 1, max: 9_999_999 }).map((value) => value / 1000),
    ),
  });
  fc.assert(
    fc.property(fields.map(createTestItem), (item) => {
      const { added, changed, refused, unchanged } = reviewText(
        formatCsv(buildCatalogCsvRows([item])).toString(),
        [item],
      );
      expect([...added, ...changed, ...refused]).toEqual([]);
      expect(unchanged).toHaveLength(1);
    }),
    { seed: 1, numRuns: 300 },
  );
});
