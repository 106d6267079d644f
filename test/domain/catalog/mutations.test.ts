import { buildItemUpdate, type CatalogItem, type ItemFields } from '@lidmark/domain';
import {
  buildCreateItemIntent,
  buildUseIntent,
  createTestActor,
  TestKitchen,
  type Intent,
} from '../../support/domain';

let kitchen: TestKitchen;
let item: CatalogItem;

beforeEach(() => {
  kitchen = new TestKitchen();
  item = kitchen.addItem({ allergens: ['celery'], unit: 'kg', lowStockThreshold: 2 });
});

/** The save of a form that was opened before any other edit. */
function buildEdit(changes: Partial<ItemFields>): Intent<'item.update'> {
  return { type: 'item.update', payload: buildItemUpdate(item, { ...item, ...changes }) };
}

function applyEdits(...edits: Partial<ItemFields>[]): CatalogItem {
  for (const changes of edits) kitchen.applyIntent(buildEdit(changes));
  return kitchen.getRow('items', item.id);
}

test('lets staff with editCatalog create an item', () => {
  const actor = createTestActor('staff', ['editCatalog']);

  expect(kitchen.attemptIntent(buildCreateItemIntent(), actor)).toBe('applied');
});

test('stores allergens once each, in the standard order', () => {
  expect(kitchen.addItem({ allergens: ['milk', 'celery', 'milk'] }).allergens).toEqual([
    'celery',
    'milk',
  ]);
});

test.each<Partial<ItemFields>>([
  { name: ' ' },
  { name: 'x'.repeat(61) },
  { name: 'a\0b' },
  { shelfLifeMinutes: 0 },
  { lowStockThreshold: 0 },
])('rejects the fields %j', (fields) => {
  expect(kitchen.attemptIntent(buildCreateItemIntent(fields))).toBe('invalid_request');
});

test('keeps an allergen that someone else added when a stale form is saved', () => {
  const editedItem = applyEdits({ allergens: ['celery', 'milk'] }, { allergens: ['fish'] });

  expect(editedItem.allergens).toEqual(['fish', 'milk']);
});

test('merges concurrent edits of different fields', () => {
  expect(applyEdits({ name: 'Brown stock' }, { category: 'Bases' })).toMatchObject({
    name: 'Brown stock',
    category: 'Bases',
  });
});

test('converts a threshold that was entered before someone else changed the unit', () => {
  expect(
    applyEdits({ unit: 'g', lowStockThreshold: 2000 }, { lowStockThreshold: 3 }),
  ).toMatchObject({ unit: 'g', lowStockThreshold: 3000 });
});

test.each([
  ['g', 'applied'],
  ['each', 'unit_in_use'],
] as const)('answers a change from kg to %s with %s while a batch is open', (unit, expected) => {
  kitchen.addBatch(item);

  expect(kitchen.attemptIntent(buildEdit({ unit }))).toBe(expected);
});

test('accepts any unit once every batch is closed', () => {
  kitchen.applyIntent(buildUseIntent(kitchen.addBatch(item).id));

  expect(applyEdits({ unit: 'each' }).unit).toBe('each');
});

test('archives an item without removing it', () => {
  kitchen.applyIntent({ type: 'item.setArchived', payload: { itemId: item.id, archived: true } });

  expect(kitchen.getRow('items', item.id).archived).toBe(true);
});
