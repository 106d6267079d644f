import {
  applyPushedMutation,
  DAY_MS,
  generateId,
  MAX_CLOCK_SKEW_MS,
  MUTATION_TYPES,
  parseMutation,
  type MutationIntent,
  type MutationType,
} from '@lidmark/domain';
import {
  buildUseIntent,
  createExamplePayloads,
  TEST_NOW,
  TEST_STAFF,
  TestKitchen,
} from '../../support/domain';

const RESTRICTED_TYPES: MutationType[] = [
  'item.create',
  'item.update',
  'item.setArchived',
  'schedule.create',
  'schedule.update',
  'site.updateSettings',
  'site.setClosedDates',
];

const TYPES_WITHOUT_EXISTING_ROW: MutationType[] = [
  'item.create',
  'shoppingList.create',
  'schedule.create',
  'site.updateSettings',
  'site.setClosedDates',
];

let kitchen: TestKitchen;

beforeEach(() => {
  kitchen = new TestKitchen();
});

function createExample(type: MutationType): MutationIntent {
  return { type, payload: createExamplePayloads(kitchen)[type] } as MutationIntent;
}

test.each(MUTATION_TYPES)('applying %s a second time changes nothing', (type) => {
  const mutation = kitchen.applyIntent(createExample(type));
  const expectedRows = kitchen.copyKitchen().rows;

  kitchen.attemptIntent(mutation);

  expect(kitchen.rows).toEqual(expectedRows);
});

test.each(RESTRICTED_TYPES)('refuses %s to staff without permissions', (type) => {
  expect(kitchen.attemptIntent(createExample(type), TEST_STAFF)).toBe('forbidden');
});

test.each(MUTATION_TYPES.filter((type) => !RESTRICTED_TYPES.includes(type)))(
  'allows %s to staff without permissions',
  (type) => {
    expect(kitchen.attemptIntent(createExample(type), TEST_STAFF)).toBe('applied');
  },
);

test.each(MUTATION_TYPES.filter((type) => !TYPES_WITHOUT_EXISTING_ROW.includes(type)))(
  'rejects %s that names a row of another site',
  (type) => {
    expect(kitchen.attemptIntent({ ...createExample(type), siteId: generateId() })).toBe(
      'not_found',
    );
  },
);

test.each([null, {}, { id: generateId(), type: 'batch.unknown' }])(
  'rejects the malformed mutation %#',
  (input) => {
    expect(() => parseMutation(input)).toThrow(
      expect.objectContaining({ code: 'invalid_request' }),
    );
  },
);

test('stamps a mutation from a slow clock after the last event that it saw', () => {
  const batch = kitchen.addBatch(kitchen.addItem());
  const { occurredAt } = kitchen.applyIntent(buildUseIntent(batch.id, 1));
  kitchen.now -= DAY_MS;

  expect(kitchen.createMutation(buildUseIntent(batch.id)).occurredAt).toBe(occurredAt + 1);
});

test.each([
  [MAX_CLOCK_SKEW_MS, MAX_CLOCK_SKEW_MS],
  [MAX_CLOCK_SKEW_MS + 1, 0],
])('stores a pushed time that is %d ms ahead as %d ms ahead', (aheadMs, expectedMs) => {
  const batch = kitchen.addBatch(kitchen.addItem());
  kitchen.now = TEST_NOW + DAY_MS;
  const mutation = kitchen.createMutation({
    ...buildUseIntent(batch.id),
    occurredAt: kitchen.now + aheadMs,
  });

  const { batches } = applyPushedMutation(kitchen.createContext(), mutation);

  expect(batches).toMatchObject([{ closedAt: kitchen.now + expectedMs }]);
});
