import {
  canStartCooling,
  countUnprintedLabels,
  DAY_MS,
  generateId,
  hasFailedCooling,
  HOUR_MS,
  listBatchActions,
  listMislabelledBatches,
  typedLabelCodeSchema,
  type Batch,
  type CatalogItem,
} from '@lidmark/domain';
import {
  createTestBatch,
  createTestItem,
  TEST_MANAGER,
  TEST_NOW,
  TEST_STAFF,
  TestKitchen,
} from '../../support/domain';

const STAGE_LIVES = {
  openedShelfLifeMinutes: 60,
  frozenShelfLifeMinutes: 60,
  thawedShelfLifeMinutes: 60,
};
const BASIC_ACTIONS = ['use', 'discard', 'reprint', 'printCopy'];

describe('listBatchActions', () => {
  test.each<[string, Partial<CatalogItem>, Partial<Batch>, string[]]>([
    ['an item without stage shelf lives', {}, {}, []],
    ['chilled food', STAGE_LIVES, {}, ['opened', 'frozen']],
    ['opened food', STAGE_LIVES, { stage: 'opened' }, ['frozen']],
    ['frozen food', STAGE_LIVES, { storage: 'frozen' }, ['thawed']],
    ['thawed food', STAGE_LIVES, { stage: 'thawed', hasBeenThawed: true }, ['opened']],
    ['food bought frozen without a thawed shelf life', {}, { storage: 'frozen' }, []],
    ['food frozen here', {}, { storage: 'frozen', timeLeftAtFreezingMs: DAY_MS }, ['thawed']],
  ])('offers the possible stages for %s', (_title, itemFields, batchFields, stages) => {
    const item = createTestItem(itemFields);
    const actions = listBatchActions(
      createTestBatch(item, batchFields),
      item,
      TEST_STAFF,
      TEST_NOW,
    );
    expect(actions).toEqual([...BASIC_ACTIONS, ...stages]);
  });

  test.each([
    [TEST_STAFF, ['discard']],
    [TEST_MANAGER, ['discard', 'reprint']],
  ])('limits an expired batch by role (%#)', (actor, expected) => {
    const item = createTestItem(STAGE_LIVES);
    const batch = createTestBatch(item);
    expect(listBatchActions(batch, item, actor, batch.expiresAt + 1)).toEqual(expected);
  });

  test.each(['used', 'discarded', 'replaced'] as const)('offers nothing once %s', (status) => {
    const item = createTestItem(STAGE_LIVES);
    const batch = createTestBatch(item, { status });
    expect(listBatchActions(batch, item, TEST_MANAGER, TEST_NOW)).toEqual([]);
  });
});

test.each<[Partial<Batch>, boolean]>([
  [{}, true],
  [{ source: 'delivery' }, false],
  [{ storage: 'ambient' }, false],
  [{ preparedAt: TEST_NOW - 7 * HOUR_MS }, false],
])('canStartCooling for a batch with %j is %s', (fields, expected) => {
  expect(canStartCooling(createTestBatch(createTestItem(), fields), [], TEST_NOW)).toBe(expected);
});

test.each<[Partial<Batch>, number]>([
  [{ printCount: 0 }, 5],
  [{ printCount: 2 }, 3],
  [{ printCount: 6 }, 0],
  [{ printCount: 0, remaining: 1 }, 1],
  [{ printCount: 0, source: 'delivery' }, 0],
])('countUnprintedLabels for 5 containers with %j is %d', (fields, expected) => {
  const batch = createTestBatch(createTestItem(), { quantity: 5, containerCount: 5, ...fields });
  expect(countUnprintedLabels(batch)).toBe(expected);
});

describe('hasFailedCooling', () => {
  function logCooling(kitchen: TestKitchen, batchId: string, valueC: number) {
    const logId = generateId();
    const reading = { logId, valueC, note: 'Told the chef', isFinal: true };
    kitchen.applyIntent({
      type: 'cooling.start',
      payload: { logId, batchId, name: 'Stock', valueC: 75 },
    });
    kitchen.applyIntent({ type: 'cooling.addReading', payload: reading });
  }

  test.each([
    [30, true],
    [5, false],
  ])('for the reprint of a batch that ended at %d °C is %s', (valueC, expected) => {
    const kitchen = new TestKitchen();
    const { id } = kitchen.addBatch(kitchen.addItem());
    logCooling(kitchen, id, valueC);
    const reprint = kitchen.addSuccessor(id, 'reprinted');
    expect(hasFailedCooling(reprint, kitchen.rows.coolingLogs.values())).toBe(expected);
  });

  test('is true for a second reprint that arrived before the failed log', () => {
    const kitchen = new TestKitchen();
    const { id } = kitchen.addBatch(kitchen.addItem());
    const reprint = kitchen.addSuccessor(kitchen.addSuccessor(id, 'reprinted').id, 'reprinted');
    logCooling(kitchen, id, 30);
    expect(hasFailedCooling(reprint, kitchen.rows.coolingLogs.values())).toBe(true);
  });
});

test('typedLabelCodeSchema reads a code as a person types it', () => {
  expect(typedLabelCodeSchema.parse(' 7k2mq-9xdOl ')).toBe('7K2MQ9XD01');
});

describe('listMislabelledBatches', () => {
  const [stock, soup] = [createTestItem(), createTestItem({ name: 'Soup' })];
  const stockBatch = createTestBatch(stock, { allergensSnapshot: [] });
  const soupBatch = createTestBatch(soup, { allergensSnapshot: [], expiresAt: TEST_NOW });
  const closedBatch = createTestBatch(stock, { allergensSnapshot: [], closedAt: TEST_NOW });
  const rows = [stockBatch, soupBatch, closedBatch, createTestBatch(stock)];
  const batches = new Map(rows.map((batch) => [batch.id, batch]));
  const items = new Map([stock, soup].map((item) => [item.id, item]));

  test('lists open batches that lack an allergen, earliest expiry first', () => {
    expect(listMislabelledBatches(batches, items)).toEqual([soupBatch, stockBatch]);
  });

  test('limits the list to itemId', () => {
    expect(listMislabelledBatches(batches, items, stock.id)).toEqual([stockBatch]);
  });
});
