import {
  buildBatchDiscard,
  buildBatchSuccessor,
  buildBatchUse,
  DAY_MS,
  generateId,
  getPartialContainerQuantity,
  MINUTES_PER_DAY,
  type Batch,
  type SuccessorAction,
} from '@lidmark/domain';
import {
  createTestBatch,
  createTestItem,
  createTestLabelCode,
  TestKitchen,
} from '../../support/domain';

function applySuccessor(
  kitchen: TestKitchen,
  parent: Batch,
  action: SuccessorAction,
  quantity = parent.remaining,
): Batch {
  const batchId = generateId();
  const label = { batchId, labelCode: createTestLabelCode(), containerCount: 1 };
  const request = { ...label, action, quantity, preparedAt: kitchen.now };
  const rules = { datingMode: 'elapsed', zone: kitchen.zone } as const;
  const item = kitchen.getRow('items', parent.itemId);
  kitchen.applyIntent(buildBatchSuccessor(parent, item, request, rules));
  return kitchen.getBatch(batchId);
}

describe.each([
  ['buildBatchUse', buildBatchUse],
  [
    'buildBatchDiscard',
    (batch: Batch, amount: number) => buildBatchDiscard(batch, amount, 'other'),
  ],
])('%s', (_name, buildIntent) => {
  const batch = createTestBatch(createTestItem(), { remaining: 0.3 });

  test('sends a partial amount as it is', () => {
    expect(buildIntent(batch, 0.2).payload).toMatchObject({ quantity: 0.2 });
  });

  test.each([0.3, 1 - 0.7, 2])('sends null for %d, which takes all that remains', (amount) => {
    expect(buildIntent(batch, amount).payload).toMatchObject({ quantity: null });
  });
});

test.each([
  [6, 2],
  [2.5, 2],
  [2, null],
])('one container of three with %d of 6 L left is %s', (remaining, expected) => {
  const batch = createTestBatch(createTestItem(), { quantity: 6, containerCount: 3, remaining });
  expect(getPartialContainerQuantity(batch)).toBe(expected);
});

describe('buildBatchSuccessor', () => {
  const frozenShelfLifeMinutes = 90 * MINUTES_PER_DAY;

  test('carries the union of the snapshot and the item’s allergens', () => {
    const kitchen = new TestKitchen();
    const parent = kitchen.addBatch(kitchen.addItem(), { allergens: ['milk'] });
    const successor = applySuccessor(kitchen, parent, 'reprinted');
    expect(successor.allergensSnapshot).toEqual(['celery', 'milk']);
  });

  test.each([
    [1, 'active', 3],
    [4, 'replaced', 0],
  ])('freezing %d of 4 L leaves the parent %s', (quantity, status, remaining) => {
    const kitchen = new TestKitchen();
    const parent = kitchen.addBatch(kitchen.addItem({ frozenShelfLifeMinutes }));
    applySuccessor(kitchen, parent, 'frozen', quantity);
    expect(kitchen.getBatch(parent.id)).toMatchObject({ status, remaining });
  });

  test('gives food bought frozen 1 day when its item has no thawed shelf life', () => {
    const kitchen = new TestKitchen();
    const delivery = kitchen.addDelivery(kitchen.addItem({ storage: 'frozen' }), '2027-12-01');
    expect(applySuccessor(kitchen, delivery, 'thawed').expiresAt).toBe(kitchen.now + DAY_MS);
  });
});
