import {
  buildItemUpdate,
  DAY_MS,
  HOUR_MS,
  MINUTES_PER_DAY,
  type Batch,
  type CatalogItem,
  type SuccessorAction,
} from '@lidmark/domain';
import {
  buildSuccessorIntent,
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
  item = kitchen.addItem({
    shelfLifeMinutes: 3 * MINUTES_PER_DAY,
    openedShelfLifeMinutes: 2 * MINUTES_PER_DAY,
    frozenShelfLifeMinutes: 90 * MINUTES_PER_DAY,
    thawedShelfLifeMinutes: 2 * MINUTES_PER_DAY,
  });
  batch = kitchen.addBatch(item, { quantity: 4 });
  kitchen.now += HOUR_MS;
});

function attemptAction(parent: Batch, action: SuccessorAction, actor = TEST_MANAGER) {
  return kitchen.attemptIntent(buildSuccessorIntent(parent, action, kitchen.now), actor);
}

describe('batch.reprint', () => {
  test('creates a batch with a fresh expiry and the remaining quantity', () => {
    kitchen.applyIntent(buildUseIntent(batch.id, 1));

    expect(kitchen.addSuccessor(batch.id, 'reprinted')).toMatchObject({
      status: 'active',
      remaining: 3,
      expiresAt: kitchen.now + 3 * DAY_MS,
      firstPreparedAt: batch.preparedAt,
      reprintCount: 1,
    });
  });

  test('links the replaced batch to its successor', () => {
    const reprint = kitchen.addSuccessor(batch.id, 'reprinted');

    expect(kitchen.getBatch(batch.id)).toMatchObject({
      status: 'replaced',
      replacedById: reprint.id,
    });
  });

  test.each([
    ['staff', 'forbidden', TEST_STAFF],
    ['a manager', 'applied', TEST_MANAGER],
  ])('answers %s who reprints an expired batch with %s', (_actorName, expected, actor) => {
    kitchen.now = batch.expiresAt + 1;

    expect(attemptAction(batch, 'reprinted', actor)).toBe(expected);
  });

  test("never passes a delivery's use-by date, however often it is reprinted", () => {
    const delivery = kitchen.addDelivery(item, '2027-01-12');
    const reprint = kitchen.addSuccessor(delivery.id, 'reprinted');

    expect(kitchen.addSuccessor(reprint.id, 'reprinted').expiresAt).toBe(delivery.expiresAt);
  });

  test('does not give a chilled batch the shelf life of an item that is now frozen', () => {
    const fields = { ...item, storage: 'frozen', shelfLifeMinutes: 90 * MINUTES_PER_DAY } as const;
    kitchen.applyIntent({ type: 'item.update', payload: buildItemUpdate(item, fields) });

    expect(kitchen.addSuccessor(batch.id, 'reprinted').expiresAt).toBe(batch.expiresAt);
  });

  test('rejects a delivery whose use-by date has passed', () => {
    const delivery = kitchen.addDelivery(item, '2027-01-12');
    kitchen.now = delivery.expiresAt + 1;

    expect(attemptAction(delivery, 'reprinted')).toBe('use_by_passed');
  });
});

describe('batch.changeStage', () => {
  test('gives an opened batch its opened shelf life', () => {
    expect(kitchen.addSuccessor(batch.id, 'opened').expiresAt).toBe(kitchen.now + 2 * DAY_MS);
  });

  test('never opens past the existing use-by', () => {
    kitchen.now = batch.expiresAt - HOUR_MS;

    expect(kitchen.addSuccessor(batch.id, 'opened').expiresAt).toBe(batch.expiresAt);
  });

  test("freezes past a delivery's use-by date", () => {
    const delivery = kitchen.addDelivery(item, '2027-01-12');

    expect(kitchen.addSuccessor(delivery.id, 'frozen')).toMatchObject({
      storage: 'frozen',
      expiresAt: kitchen.now + 90 * DAY_MS,
    });
  });

  test('leaves the rest in the parent when a part is frozen', () => {
    kitchen.addSuccessor(batch.id, 'frozen', { quantity: 1.5 });

    expect(kitchen.getBatch(batch.id)).toMatchObject({ status: 'active', remaining: 2.5 });
  });

  test.each([
    [24, 24],
    [60, 48],
  ])(
    'frozen with %d h left and thawed a month later, has %d h left',
    (hoursLeft, expectedHours) => {
      kitchen.now = batch.expiresAt - hoursLeft * HOUR_MS;
      const frozenBatch = kitchen.addSuccessor(batch.id, 'frozen');
      kitchen.now += 30 * DAY_MS;

      expect(kitchen.addSuccessor(frozenBatch.id, 'thawed')).toMatchObject({
        storage: 'chilled',
        expiresAt: kitchen.now + expectedHours * HOUR_MS,
      });
    },
  );

  test('gains no time from a freezing time earlier than the prep time', () => {
    const preparedAt = batch.preparedAt - 10 * DAY_MS;

    expect(kitchen.addSuccessor(batch.id, 'frozen', { preparedAt }).timeLeftAtFreezingMs).toBe(
      3 * DAY_MS,
    );
  });

  test.each<[SuccessorAction, SuccessorAction[]]>([
    ['thawed', []],
    ['opened', ['opened']],
    ['opened', ['frozen']],
    ['frozen', ['frozen']],
    ['frozen', ['frozen', 'thawed']],
    ['frozen', ['frozen', 'thawed', 'opened', 'reprinted']],
  ])('rejects stage %s after %j', (stage, earlierActions) => {
    const parent = earlierActions.reduce(
      ({ id }, action) => kitchen.addSuccessor(id, action),
      batch,
    );

    expect(attemptAction(parent, stage)).toBe('stage_not_allowed');
  });

  test.each(['opened', 'frozen'] as const)('rejects stage %s for an expired batch', (stage) => {
    kitchen.now = batch.expiresAt + 1;

    expect(attemptAction(batch, stage)).toBe('batch_expired');
  });
});
