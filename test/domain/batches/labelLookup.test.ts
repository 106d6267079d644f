import { getScanTargetId, HOUR_MS, MINUTES_PER_DAY, type SuccessorAction } from '@lidmark/domain';
import { buildSuccessorIntent, TestKitchen } from '../../support/domain';

/** Two phones act on one frozen batch; `winningAction` happens first. */
function raceActions(winningAction: SuccessorAction, losingAction: SuccessorAction) {
  const kitchen = new TestKitchen();
  const item = kitchen.addItem({
    storage: 'frozen',
    shelfLifeMinutes: 90 * MINUTES_PER_DAY,
    thawedShelfLifeMinutes: MINUTES_PER_DAY,
  });
  const parent = kitchen.addBatch(item);
  const winnerId = kitchen.addSuccessor(parent.id, winningAction).id;
  kitchen.now += HOUR_MS;
  const losingIntent = buildSuccessorIntent(parent, losingAction, kitchen.now);
  kitchen.applyIntent(losingIntent);
  const loser = kitchen.getBatch(losingIntent.payload.batchId);
  return { winnerId, loserId: loser.id, targetId: getScanTargetId(loser, kitchen.rows.batches) };
}

test.each(['reprinted', 'thawed'] as const)(
  'opens the winner for the losing label when both phones %s the batch',
  (action) => {
    const { winnerId, targetId } = raceActions(action, action);

    expect(targetId).toBe(winnerId);
  },
);

test('does not open a frozen winner for a THAWED label', () => {
  const { loserId, targetId } = raceActions('reprinted', 'thawed');

  expect(targetId).toBe(loserId);
});
