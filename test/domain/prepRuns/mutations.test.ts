import { generateId } from '@lidmark/domain';
import { TestKitchen, type Intent } from '../../support/domain';

const runId = generateId();

function buildSaveIntent(itemId: string): Intent<'prepRun.save'> {
  const lines = [{ itemId, quantity: 4, unit: 'l' as const, copies: 2 }];
  return { type: 'prepRun.save', payload: { runId, name: 'Morning prep', lines } };
}

test('rejects a line whose item does not exist', () => {
  expect(new TestKitchen().attemptIntent(buildSaveIntent(generateId()))).toBe('not_found');
});

test('keeps a deleted run as a hidden row', () => {
  const kitchen = new TestKitchen();
  kitchen.applyIntent(buildSaveIntent(kitchen.addItem().id));

  kitchen.applyIntent({ type: 'prepRun.delete', payload: { runId } });

  expect(kitchen.getRow('prepRuns', runId).deleted).toBe(true);
});
