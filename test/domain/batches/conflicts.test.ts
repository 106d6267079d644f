import { HOUR_MS, type Batch } from '@lidmark/domain';
import {
  buildDiscardIntent,
  buildSuccessorIntent,
  buildUseIntent,
  TEST_NOW,
  TestKitchen,
  type TestMutation,
} from '../../support/domain';

const EARLIER = TEST_NOW + HOUR_MS;
const LATER = TEST_NOW + 2 * HOUR_MS;

describe.each(['in order', 'in reverse'])('when two phones sync %s', (arrivalOrder) => {
  let kitchen: TestKitchen;
  let batch: Batch;

  beforeEach(() => {
    kitchen = new TestKitchen();
    batch = kitchen.addBatch(kitchen.addItem(), { quantity: 4 });
  });

  /** Each phone's mutations happen at its own time, 1 ms apart. */
  function syncPhones(earlierIntents: TestMutation[], laterIntents: TestMutation[]): void {
    const queues = [
      earlierIntents.map((intent, index) => ({ occurredAt: EARLIER + index, ...intent })),
      laterIntents.map((intent, index) => ({ occurredAt: LATER + index, ...intent })),
    ];
    if (arrivalOrder === 'in reverse') queues.reverse();
    for (const mutation of queues.flat()) kitchen.applyIntent(mutation);
  }

  test('the earliest final state wins', () => {
    syncPhones([buildDiscardIntent(batch.id)], [buildUseIntent(batch.id)]);

    expect(kitchen.getBatch(batch.id)).toMatchObject({ status: 'discarded', closedAt: EARLIER });
  });

  test('the losing event is kept as superseded', () => {
    syncPhones([buildDiscardIntent(batch.id)], [buildUseIntent(batch.id)]);

    expect(kitchen.getBatch(batch.id).events).toMatchObject([
      { type: 'discarded', isSuperseded: false, appliedQuantity: 4 },
      { type: 'used', isSuperseded: true, appliedQuantity: 0 },
    ]);
  });

  test('the lower mutation id wins a tie', () => {
    syncPhones(
      [
        {
          ...buildUseIntent(batch.id),
          id: 'ffffffff-0000-4000-8000-000000000000',
          occurredAt: LATER,
        },
      ],
      [{ ...buildDiscardIntent(batch.id), id: '11111111-0000-4000-8000-000000000000' }],
    );

    expect(kitchen.getBatch(batch.id).status).toBe('discarded');
  });

  test('partial uses add up', () => {
    syncPhones([buildUseIntent(batch.id, 1)], [buildUseIntent(batch.id, 2)]);

    expect(kitchen.getBatch(batch.id)).toMatchObject({ status: 'active', remaining: 1 });
  });

  test('partial uses stop at 0', () => {
    syncPhones([buildUseIntent(batch.id, 3)], [buildUseIntent(batch.id, 3)]);

    expect(kitchen.getBatch(batch.id)).toMatchObject({
      status: 'used',
      remaining: 0,
      events: [{ appliedQuantity: 3 }, { appliedQuantity: 1 }],
    });
  });

  test("a losing reprint's batch takes the winner's final state", () => {
    const reprint = buildSuccessorIntent(batch, 'reprinted', LATER);

    syncPhones([buildDiscardIntent(batch.id, 'spoiled')], [reprint]);

    expect(kitchen.getBatch(reprint.payload.batchId)).toMatchObject({
      status: 'discarded',
      discardReason: 'spoiled',
      remaining: 0,
      inheritedState: { at: EARLIER },
    });
  });

  test("a losing reprint's own successor takes the winner's final state", () => {
    const reprint = buildSuccessorIntent(batch, 'reprinted', LATER);
    const secondReprint = buildSuccessorIntent(
      { ...batch, id: reprint.payload.batchId },
      'reprinted',
      LATER,
    );

    syncPhones([buildUseIntent(batch.id)], [reprint, secondReprint]);

    expect(kitchen.getBatch(secondReprint.payload.batchId).status).toBe('used');
  });

  test("the later of two reprints links to the earlier one's batch", () => {
    const winner = buildSuccessorIntent(batch, 'reprinted', EARLIER);
    const loser = buildSuccessorIntent(batch, 'reprinted', LATER);

    syncPhones([winner], [loser]);

    expect(kitchen.getBatch(winner.payload.batchId).status).toBe('active');
    expect(kitchen.getBatch(loser.payload.batchId)).toMatchObject({
      status: 'replaced',
      replacedById: winner.payload.batchId,
    });
  });

  test('a partial use that raced a reprint is missing from its knownEventIds', () => {
    syncPhones([buildUseIntent(batch.id, 1)], [buildSuccessorIntent(batch, 'reprinted', LATER)]);

    expect(kitchen.getBatch(batch.id).events).toMatchObject([
      { type: 'partialUse', isSuperseded: false },
      { type: 'reprinted', isSuperseded: false, knownEventIds: [] },
    ]);
  });

  test('a use after a reprint leaves the successor open', () => {
    const reprint = buildSuccessorIntent(batch, 'reprinted', EARLIER);

    syncPhones([reprint], [buildUseIntent(batch.id)]);

    expect(kitchen.getBatch(reprint.payload.batchId)).toMatchObject({
      status: 'active',
      remaining: 4,
    });
  });
});
