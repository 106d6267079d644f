import { buildReapplication, DAY_MS, listNotices, MINUTE_MS } from '@lidmark/domain';
import {
  buildDiscardIntent,
  buildPrintIntent,
  buildSuccessorIntent,
  buildUseIntent,
  TEST_MANAGER,
  TEST_NOW,
  TEST_STAFF,
  TestKitchen,
  type TestMutation,
} from '../../support/domain';

/** The staff member's notices are under test; the manager is on another phone. */
function createKitchen() {
  const kitchen = new TestKitchen();
  const batch = kitchen.addBatch(kitchen.addItem());
  const stampAt = (minute: number, intent: TestMutation) => ({
    ...intent,
    occurredAt: TEST_NOW + minute * MINUTE_MS,
  });
  return {
    kitchen,
    batch,
    applyMine: (minute: number, intent: TestMutation) =>
      kitchen.applyIntent(stampAt(minute, intent), TEST_STAFF),
    applyTheirs: (minute: number, intent: TestMutation) =>
      kitchen.applyIntent(stampAt(minute, intent), TEST_MANAGER),
    buildReprint: (parent = batch) => buildSuccessorIntent(parent, 'reprinted', TEST_NOW),
    listMyNotices: () => listNotices(kitchen.rows.batches, TEST_STAFF.id),
  };
}

describe('a superseded event', () => {
  test('gives its author a notice with the winning final state', () => {
    const { batch, applyMine, applyTheirs, listMyNotices } = createKitchen();
    applyMine(2, buildUseIntent(batch.id));
    applyTheirs(1, buildDiscardIntent(batch.id));

    expect(listMyNotices()).toMatchObject([
      { kind: 'superseded', finalState: { status: 'discarded', userId: TEST_MANAGER.id } },
    ]);
  });

  test('gives the winner no notice', () => {
    const { batch, applyMine, applyTheirs, listMyNotices } = createKitchen();
    applyMine(1, buildUseIntent(batch.id));
    applyTheirs(2, buildDiscardIntent(batch.id));

    expect(listMyNotices()).toEqual([]);
  });

  test('includes an event on a batch whose own reprint lost', () => {
    const { batch, applyMine, applyTheirs, buildReprint, listMyNotices } = createKitchen();
    const reprint = buildReprint();
    applyTheirs(2, reprint);
    applyMine(3, buildUseIntent(reprint.payload.batchId, 1));
    applyTheirs(1, buildDiscardIntent(batch.id));

    expect(listMyNotices()).toMatchObject([
      { kind: 'superseded', batch: { id: reprint.payload.batchId } },
    ]);
  });
});

describe('a use that raced a reprint', () => {
  test.each([
    ['before', 1],
    ['after', 3],
  ])('links to the successor when it happened %s the reprint', (_order, minute) => {
    const { batch, applyMine, applyTheirs, buildReprint, listMyNotices } = createKitchen();
    const reprint = buildReprint();
    applyMine(minute, buildUseIntent(batch.id, 1));
    applyTheirs(2, reprint);

    expect(listMyNotices()).toMatchObject([
      { kind: 'missingFromSuccessor', successor: { id: reprint.payload.batchId } },
    ]);
  });

  test('has no notice when the reprinting phone had seen it', () => {
    const { kitchen, batch, applyMine, applyTheirs, buildReprint, listMyNotices } = createKitchen();
    applyMine(1, buildUseIntent(batch.id, 1));
    applyTheirs(2, buildReprint(kitchen.getBatch(batch.id)));

    expect(listMyNotices()).toEqual([]);
  });

  test('links to the open end of a chain of reprints', () => {
    const { kitchen, batch, applyMine, applyTheirs, buildReprint, listMyNotices } = createKitchen();
    const firstReprint = buildReprint();
    applyTheirs(1, firstReprint);
    const secondReprint = buildReprint(kitchen.getBatch(firstReprint.payload.batchId));
    applyTheirs(2, secondReprint);
    applyMine(3, buildUseIntent(batch.id));

    expect(listMyNotices()).toMatchObject([{ successor: { id: secondReprint.payload.batchId } }]);
  });

  test('has no notice once it is reapplied to the successor', () => {
    const { kitchen, batch, applyMine, applyTheirs, buildReprint, listMyNotices } = createKitchen();
    const reprint = buildReprint();
    applyTheirs(1, reprint);
    applyMine(2, buildUseIntent(batch.id, 1));
    const successor = kitchen.getBatch(reprint.payload.batchId);

    for (const { event } of listMyNotices()) applyMine(3, buildReapplication(event, successor));

    expect(kitchen.getBatch(successor.id).remaining).toBe(3);
    expect(listMyNotices()).toEqual([]);
  });

  test('is reapplied as a discard with its reason when it was one', () => {
    const { batch, applyMine, applyTheirs, buildReprint, listMyNotices } = createKitchen();
    applyTheirs(1, buildReprint());
    applyMine(2, buildDiscardIntent(batch.id, 'dropped'));

    expect(listMyNotices().map(({ event }) => buildReapplication(event, batch))).toMatchObject([
      { type: 'batch.discard', payload: { quantity: null, reason: 'dropped' } },
    ]);
  });
});

describe('a printed label', () => {
  test.each([
    ['another code', { printedCode: '7K2MQ9XD4R' }, ['wrongLabelCode']],
    ['a later use-by', { printedExpiresAt: TEST_NOW + 9 * DAY_MS }, ['lateLabelExpiry']],
    ['the batch’s code and use-by', {}, []],
  ])('with %s gives the expected notices', (_description, overrides, expectedKinds) => {
    const { batch, applyMine, listMyNotices } = createKitchen();
    applyMine(1, buildPrintIntent(batch, overrides));

    expect(listMyNotices().map(({ kind }) => kind)).toEqual(expectedKinds);
  });

  test('has no notice once a colleague prints a correct one', () => {
    const { batch, applyMine, applyTheirs, listMyNotices } = createKitchen();
    applyMine(1, buildPrintIntent(batch, { printedCode: '7K2MQ9XD4R' }));
    applyTheirs(2, buildPrintIntent(batch));

    expect(listMyNotices()).toEqual([]);
  });
});
