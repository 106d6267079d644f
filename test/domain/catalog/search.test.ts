import {
  findDuplicateItem,
  getCatalogIndex,
  searchCatalog,
  suggestCategories,
  type CatalogFilter,
  type CatalogItem,
} from '@lidmark/domain';
import { createTestItem } from '../../support/domain';

const STOCK = createTestItem({ name: 'Chicken stock', category: 'Sauces' });
const ITEMS: CatalogItem[] = [
  createTestItem({ name: 'Stock cubes', category: 'Dry goods' }),
  STOCK,
  createTestItem({ name: 'Éclairs', category: '' }),
  createTestItem({ name: 'Crème fraîche', category: 'Dairy' }),
  createTestItem({ name: 'Fish stock', category: 'Fish', archived: true }),
  createTestItem({ name: 'Staff stock', custom: true }),
];
const INDEX = getCatalogIndex(new Map(ITEMS.map((item) => [item.id, item])));

function searchNames(filter: CatalogFilter): string[] {
  return searchCatalog(INDEX, filter).map(({ name }) => name);
}

test('lists active catalog items in name order for a blank query', () => {
  expect(searchNames({ query: ' ' })).toEqual([
    'Chicken stock',
    'Crème fraîche',
    'Éclairs',
    'Stock cubes',
  ]);
});

test.each([
  ['creme', 'Crème fraîche'],
  ['STOCK chick', 'Chicken stock'],
  ['cübes', 'Stock cubes'],
])('matches %s to %s', (query, expectedName) => {
  expect(searchNames({ query })).toEqual([expectedName]);
});

test('ranks names that start with the query first', () => {
  expect(searchNames({ query: 'stock' })).toEqual(['Stock cubes', 'Chicken stock']);
});

test('applies the category and the query together', () => {
  expect(searchNames({ query: 'stock', category: 'Sauces' })).toEqual(['Chicken stock']);
});

test('searches only archived items with isArchived', () => {
  expect(searchNames({ query: 'stock', isArchived: true })).toEqual(['Fish stock']);
});

test('lists the non-empty categories of active items', () => {
  expect(INDEX.categories).toEqual(['Dairy', 'Dry goods', 'Sauces']);
});

test('suggests the categories that contain the typed text', () => {
  expect(suggestCategories(INDEX, 'GOO')).toEqual(['Dry goods']);
});

test('finds an archived duplicate of a name', () => {
  expect(findDuplicateItem(INDEX, ' fish  STOCK')).toMatchObject({ archived: true });
});

test('does not report an item as its own duplicate', () => {
  expect(findDuplicateItem(INDEX, STOCK.name, STOCK.id)).toBeUndefined();
});
