import {
  buildRecallDiscards,
  generateId,
  groupByLineage,
  LIMITS,
  listBatchOutcomes,
  recallSearchSchema,
} from '@lidmark/domain';
import {
  buildDiscardIntent,
  buildUseIntent,
  createTestBatch,
  createTestItem,
  TEST_NOW,
  TestKitchen,
} from '../../support/domain';

const item = createTestItem();

test.each(['', ' a ', '--', '\u200b\u200b'])('recallSearchSchema refuses the text %j', (text) => {
  expect(recallSearchSchema.safeParse({ field: 'item', text }).success).toBe(false);
});

describe('groupByLineage', () => {
  const root = createTestBatch(item);
  const child = createTestBatch(item, { parentId: root.id, preparedAt: TEST_NOW + 1 });
  const grandchild = createTestBatch(item, { parentId: child.id, preparedAt: TEST_NOW + 3 });
  const sibling = createTestBatch(item, { parentId: root.id, preparedAt: TEST_NOW + 2 });

  test('puts each successor after its parent', () => {
    expect(groupByLineage([sibling, grandchild, root, child])).toEqual([
      [root, child, grandchild, sibling],
    ]);
  });

  test('keeps a batch whose parent is not loaded', () => {
    expect(groupByLineage([child, sibling])).toEqual([[sibling], [child]]);
  });
});

describe('listBatchOutcomes', () => {
  test('totals each outcome', () => {
    const kitchen = new TestKitchen();
    const { id } = kitchen.addBatch(kitchen.addItem());
    kitchen.applyIntent(buildUseIntent(id, 0.1));
    kitchen.applyIntent(buildDiscardIntent(id, 'dropped', 1));
    kitchen.applyIntent(buildUseIntent(id, 0.2));
    kitchen.addSuccessor(id, 'frozen');
    expect(listBatchOutcomes(kitchen.getBatch(id))).toEqual([
      { outcome: 'used', quantity: 0.3 },
      { outcome: 'discarded', quantity: 1 },
      { outcome: 'frozen', quantity: 2.7 },
    ]);
  });

  test('counts the reason alreadyUsed as used', () => {
    const kitchen = new TestKitchen();
    const { id } = kitchen.addBatch(kitchen.addItem());
    kitchen.applyIntent(buildDiscardIntent(id, 'alreadyUsed'));
    expect(listBatchOutcomes(kitchen.getBatch(id))).toEqual([{ outcome: 'used', quantity: 4 }]);
  });
});

test('buildRecallDiscards groups by site, up to the push limit', () => {
  const batches = Array.from({ length: LIMITS.mutationsPerPush + 1 }, () => createTestBatch(item));
  const otherBatch = createTestBatch(item, { siteId: generateId() });
  const groups = buildRecallDiscards([otherBatch, ...batches]);
  expect(groups.map(({ siteId, intents }) => [siteId, intents.length])).toEqual([
    [otherBatch.siteId, 1],
    [item.siteId, LIMITS.mutationsPerPush],
    [item.siteId, 1],
  ]);
});
