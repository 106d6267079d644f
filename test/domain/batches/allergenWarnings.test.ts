import { buildItemUpdate, listMislabelledBatches, MINUTES_PER_DAY } from '@lidmark/domain';
import { buildUseIntent, TestKitchen } from '../../support/domain';

function createKitchen() {
  const kitchen = new TestKitchen();
  const item = kitchen.addItem({ frozenShelfLifeMinutes: 90 * MINUTES_PER_DAY });
  const fields = { ...item, allergens: [...item.allergens, 'soya' as const] };
  return {
    kitchen,
    batch: kitchen.addBatch(item),
    addAllergen: () =>
      kitchen.applyIntent({ type: 'item.update', payload: buildItemUpdate(item, fields) }),
    listMislabelledIds: () =>
      listMislabelledBatches(kitchen.rows.batches, kitchen.rows.items).map(({ id }) => id),
  };
}

test('lists every open batch of a lineage after its item gains an allergen', () => {
  const { kitchen, batch, addAllergen, listMislabelledIds } = createKitchen();
  const reprint = kitchen.addSuccessor(batch.id, 'reprinted');
  const frozen = kitchen.addSuccessor(reprint.id, 'frozen', { quantity: 2 });
  const thawed = kitchen.addSuccessor(frozen.id, 'thawed', { quantity: 1 });

  addAllergen();

  expect(new Set(listMislabelledIds())).toEqual(new Set([reprint.id, frozen.id, thawed.id]));
});

test('lists a successor that a phone printed before it received the allergen', () => {
  const { kitchen, batch, addAllergen, listMislabelledIds } = createKitchen();
  addAllergen();

  const reprint = kitchen.addSuccessor(batch.id, 'reprinted', { allergens: ['celery'] });

  expect(listMislabelledIds()).toEqual([reprint.id]);
});

test('leaves out a used batch', () => {
  const { kitchen, batch, addAllergen, listMislabelledIds } = createKitchen();
  kitchen.applyIntent(buildUseIntent(batch.id));

  addAllergen();

  expect(listMislabelledIds()).toEqual([]);
});
