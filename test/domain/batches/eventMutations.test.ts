import {
  countContainers,
  getContainerQuantity,
  listMissingAllergens,
  type Batch,
  type CatalogItem,
} from '@lidmark/domain';
import {
  buildCountIntent,
  buildDiscardIntent,
  buildPrintIntent,
  buildUseIntent,
  TEST_MANAGER,
  TEST_STAFF,
  TestKitchen,
} from '../../support/domain';

let kitchen: TestKitchen;
let item: CatalogItem;
let batch: Batch;

beforeEach(() => {
  kitchen = new TestKitchen();
  item = kitchen.addItem({ unit: 'kg' });
  batch = kitchen.addBatch(item, { quantity: 1 }, TEST_STAFF);
});

describe('batch.recordPrint', () => {
  test('adds each print to printCount', () => {
    kitchen.applyIntent(buildPrintIntent(batch, { copies: 2 }));
    kitchen.applyIntent(buildPrintIntent(batch, { copies: 3 }));

    expect(kitchen.getBatch(batch.id).printCount).toBe(5);
  });

  test('clears a missing allergen only with a complete correction', () => {
    const changedItem: CatalogItem = { ...item, allergens: ['celery', 'milk'] };
    kitchen.applyIntent(buildPrintIntent(batch));
    expect(listMissingAllergens(kitchen.getBatch(batch.id), changedItem)).toEqual(['milk']);

    kitchen.applyIntent(buildPrintIntent(batch, { correctedAllergens: changedItem.allergens }));

    expect(listMissingAllergens(kitchen.getBatch(batch.id), changedItem)).toEqual([]);
  });
});

describe('batch.use', () => {
  test('closes the batch when all of it is used', () => {
    kitchen.applyIntent(buildUseIntent(batch.id), TEST_STAFF);

    expect(kitchen.getBatch(batch.id)).toMatchObject({
      status: 'used',
      remaining: 0,
      closedBy: TEST_STAFF.id,
    });
  });

  test('uses up 1 kg with 0.7 and then 0.3', () => {
    kitchen.applyIntent(buildUseIntent(batch.id, 0.7));
    kitchen.applyIntent(buildUseIntent(batch.id, 0.3));

    expect(kitchen.getBatch(batch.id)).toMatchObject({ status: 'used', remaining: 0 });
  });

  test('leaves 4 L in 2 containers when one of 3 containers of 6 L is used', () => {
    const stock = kitchen.addBatch(kitchen.addItem(), { quantity: 6, containerCount: 3 });

    kitchen.applyIntent(buildUseIntent(stock.id, getContainerQuantity(stock)));

    const { remaining } = kitchen.getBatch(stock.id);
    expect([remaining, countContainers(stock, remaining)]).toEqual([4, 2]);
  });

  test('rejects an expired batch', () => {
    kitchen.now = batch.expiresAt + 1;

    expect(kitchen.attemptIntent(buildUseIntent(batch.id))).toBe('batch_expired');
  });

  test('accepts a use before the expiry that arrives after the sweep', () => {
    kitchen.now = batch.expiresAt + 1;
    kitchen.rows.batches.set(batch.id, { ...batch, status: 'expired' });

    kitchen.applyIntent({ ...buildUseIntent(batch.id), occurredAt: batch.expiresAt });

    expect(kitchen.getBatch(batch.id).status).toBe('used');
  });
});

describe('batch.discard', () => {
  test('closes an expired batch with the reason', () => {
    kitchen.now = batch.expiresAt + 1;

    kitchen.applyIntent(buildDiscardIntent(batch.id, 'expired'), TEST_STAFF);

    expect(kitchen.getBatch(batch.id)).toMatchObject({
      status: 'discarded',
      discardReason: 'expired',
    });
  });

  test('keeps the batch active after a partial discard', () => {
    kitchen.applyIntent(buildDiscardIntent(batch.id, 'dropped', 0.25));

    expect(kitchen.getBatch(batch.id)).toMatchObject({ status: 'active', remaining: 0.75 });
  });

  test.each([
    ['its author', 'applied', TEST_STAFF],
    ['someone else', 'forbidden', TEST_MANAGER],
  ])('answers reason misprint from %s with %s', (_actorName, expected, actor) => {
    expect(kitchen.attemptIntent(buildDiscardIntent(batch.id, 'misprint'), actor)).toBe(expected);
  });

  test('rejects reason misprint for a reprint', () => {
    const reprint = kitchen.addSuccessor(batch.id, 'reprinted');

    expect(kitchen.attemptIntent(buildDiscardIntent(reprint.id, 'misprint'))).toBe('forbidden');
  });
});

describe('batch.count', () => {
  test.each([
    [0.4, 'active'],
    [1.5, 'active'],
    [0, 'used'],
  ])('sets remaining to %d with status %s', (remaining, status) => {
    kitchen.applyIntent(buildCountIntent(batch.id, remaining));

    expect(kitchen.getBatch(batch.id)).toMatchObject({ remaining, status });
  });

  test('rejects a late count that would reopen the batch', () => {
    const count = kitchen.createMutation(buildCountIntent(batch.id, 5));
    kitchen.applyIntent({ ...buildUseIntent(batch.id, 1), occurredAt: count.occurredAt + 1 });

    expect(kitchen.attemptIntent(count)).toBe('batch_closed');
  });
});
