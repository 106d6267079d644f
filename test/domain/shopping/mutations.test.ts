import { generateId, getLineBatchId, LIMITS, type ShoppingList } from '@lidmark/domain';
import { buildReceiveIntent, TEST_NOW, TestKitchen, type Intent } from '../../support/domain';

const listId = generateId();
const milkLineId = generateId();
const eggsLineId = generateId();

let kitchen: TestKitchen;

function buildAddLinesIntent(
  lineIds: string[],
  itemId: string | null = null,
): Intent<'shoppingLine.add'> {
  const line = { itemId, name: 'Supplies', category: '', qty: 1, unit: 'each' } as const;
  return {
    type: 'shoppingLine.add',
    payload: { listId, lines: lineIds.map((id) => ({ ...line, id })) },
  };
}

function setChecked(lineId: string, checked: boolean, occurredAt?: number): void {
  const intent = { type: 'shoppingLine.setChecked', payload: { listId, lineId, checked } } as const;
  kitchen.applyIntent(occurredAt === undefined ? intent : { ...intent, occurredAt });
}

function setCompleted(isCompleted: boolean): void {
  kitchen.applyIntent({ type: 'shoppingList.setCompleted', payload: { listId, isCompleted } });
}

function getList(): ShoppingList {
  return kitchen.getRow('shoppingLists', listId);
}

beforeEach(() => {
  kitchen = new TestKitchen();
  kitchen.applyIntent({ type: 'shoppingList.create', payload: { listId, title: 'Market' } });
  kitchen.applyIntent(buildAddLinesIntent([milkLineId, eggsLineId]));
});

test('stays open while a line is unticked', () => {
  setChecked(milkLineId, true);

  expect(getList().status).toBe('open');
});

test('completes when the last line is ticked', () => {
  setChecked(milkLineId, true);
  setChecked(eggsLineId, true);

  expect(getList()).toMatchObject({ status: 'completed', completedAt: expect.any(Number) });
});

test('completes when the last unticked line is removed', () => {
  setChecked(milkLineId, true);

  kitchen.applyIntent({ type: 'shoppingLine.remove', payload: { listId, lineId: eggsLineId } });

  expect(getList()).toMatchObject({ status: 'completed', lines: [{ id: milkLineId }] });
});

test('stays open when every line is removed', () => {
  for (const lineId of [milkLineId, eggsLineId]) {
    kitchen.applyIntent({ type: 'shoppingLine.remove', payload: { listId, lineId } });
  }

  expect(getList().status).toBe('open');
});

test('keeps the latest tick when an earlier untick arrives afterwards', () => {
  setChecked(milkLineId, true, TEST_NOW + 2);
  setChecked(milkLineId, false, TEST_NOW + 1);

  expect(getList().lines[0]?.checked).toBe(true);
});

test('reopens after a mistaken completion', () => {
  setCompleted(true);
  setCompleted(false);

  expect(getList()).toMatchObject({ status: 'open', completedAt: null });
});

test('reopens when a line arrives after completion', () => {
  setCompleted(true);

  kitchen.applyIntent(buildAddLinesIntent([generateId()]));

  expect(getList().status).toBe('open');
});

test('accepts a price after completion', () => {
  setCompleted(true);

  kitchen.applyIntent({
    type: 'shoppingLine.update',
    payload: { listId, lineId: milkLineId, changes: { price: 1.15 } },
  });

  expect(getList()).toMatchObject({
    status: 'completed',
    lines: [{ price: 1.15 }, { price: null }],
  });
});

test('never adds a catalog item twice', () => {
  const item = kitchen.addItem();

  kitchen.applyIntent(buildAddLinesIntent([generateId()], item.id));
  kitchen.applyIntent(buildAddLinesIntent([generateId()], item.id));

  expect(getList().lines.filter(({ itemId }) => itemId === item.id)).toHaveLength(1);
});

test('rejects lines beyond the limit of a list', () => {
  const mutationCount = LIMITS.linesPerShoppingList / LIMITS.linesPerMutation;

  const outcomes = Array.from({ length: mutationCount }, () =>
    kitchen.attemptIntent(
      buildAddLinesIntent(Array.from({ length: LIMITS.linesPerMutation }, generateId)),
    ),
  );

  expect(outcomes.slice(-2)).toEqual(['applied', 'list_full']);
});

test('refuses to delete a list with a ticked line', () => {
  setChecked(milkLineId, true);

  expect(kitchen.attemptIntent({ type: 'shoppingList.delete', payload: { listId } })).toBe(
    'forbidden',
  );
});

test('restores a deleted list when a tick arrives', () => {
  kitchen.applyIntent({ type: 'shoppingList.delete', payload: { listId } });

  setChecked(milkLineId, true);

  expect(getList().deleted).toBe(false);
});

test('adds a line to stock only once', () => {
  const item = kitchen.addItem();
  const overrides = {
    batchId: getLineBatchId(milkLineId),
    shoppingLine: { listId, lineId: milkLineId },
  };
  kitchen.addDelivery(item, '2027-01-20', overrides);

  expect(kitchen.attemptIntent(buildReceiveIntent(item, '2027-01-20', overrides))).toBe(
    'already_exists',
  );
});
