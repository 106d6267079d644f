import {
  BATCH_STAGES,
  HOUR_MS,
  isBatchOpen,
  MINUTE_MS,
  type Batch,
  type Mutation,
  type MutationIntent,
} from '@lidmark/domain';
import fc from 'fast-check';
import {
  buildCountIntent,
  buildDiscardIntent,
  buildPrintIntent,
  buildSuccessorIntent,
  buildUseIntent,
  TEST_NOW,
  TestKitchen,
} from '../../support/domain';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 150 };
const ACTIONS_WITHOUT_COUNT = [
  'use',
  'usePart',
  'discard',
  'discardPart',
  'print',
  'reprint',
  'freezePart',
] as const;
const ACTIONS = [...ACTIONS_WITHOUT_COUNT, 'count'] as const;

interface Step {
  action: (typeof ACTIONS)[number];
  quantity: number;
  minute: number;
  batchIndex: number;
}

function createStepsArbitrary(actions: readonly Step['action'][]): fc.Arbitrary<Step[]> {
  const step = fc.record({
    action: fc.constantFrom(...actions),
    quantity: fc.integer({ min: 1, max: 5000 }).map((thousandths) => thousandths / 1000),
    minute: fc.integer({ min: 1, max: 20 }),
    batchIndex: fc.nat(),
  });
  return fc.array(step, { minLength: 2, maxLength: 10 });
}

function buildIntent(batch: Batch, { action, quantity }: Step, at: number): MutationIntent {
  const intents = {
    use: buildUseIntent(batch.id),
    usePart: buildUseIntent(batch.id, quantity),
    discard: buildDiscardIntent(batch.id),
    discardPart: buildDiscardIntent(batch.id, 'dropped', quantity),
    print: buildPrintIntent(batch),
    count: buildCountIntent(batch.id, quantity),
    reprint: buildSuccessorIntent(batch, 'reprinted', at, { quantity: batch.quantity }),
    freezePart: buildSuccessorIntent(batch, 'frozen', at, { quantity }),
  };
  return intents[action];
}

function buildMutation(kitchen: TestKitchen, batch: Batch, step: Step): Mutation {
  const occurredAt = TEST_NOW + step.minute * MINUTE_MS;
  return kitchen.createMutation({ ...buildIntent(batch, step, occurredAt), occurredAt });
}

function createStockedKitchen() {
  const kitchen = new TestKitchen();
  return { kitchen, batch: kitchen.addBatch(kitchen.addItem(), { quantity: 4 }) };
}

/** Applies each step to the first batch or a descendant, and lists all batches after each. */
function listStates(steps: Step[]): Batch[][] {
  const { kitchen, batch } = createStockedKitchen();
  return steps.map((step) => {
    const batches = [...kitchen.rows.batches.values()];
    const target = batches[step.batchIndex % batches.length] ?? batch;
    kitchen.attemptIntent(buildMutation(kitchen, target, step));
    return [...kitchen.rows.batches.values()];
  });
}

test('no sequence of actions gives a negative quantity', () => {
  const property = fc.property(createStepsArbitrary(ACTIONS), (steps) => {
    expect(
      listStates(steps)
        .flat()
        .filter(({ remaining }) => remaining < 0),
    ).toEqual([]);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('no sequence of actions reopens a closed batch', () => {
  const property = fc.property(createStepsArbitrary(ACTIONS), (steps) => {
    const closedIds = new Set<string>();
    for (const batch of listStates(steps).flat()) {
      if (isBatchOpen(batch)) expect(closedIds).not.toContain(batch.id);
      else closedIds.add(batch.id);
    }
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

// A count is left out: one that would reopen a batch is rejected, which depends on arrival order.
test('the order of arrival does not change any batch', () => {
  const stepsAndOrder = createStepsArbitrary(ACTIONS_WITHOUT_COUNT).chain((steps) =>
    fc.tuple(
      fc.constant(steps),
      fc.shuffledSubarray([...steps.keys()], { minLength: steps.length }),
    ),
  );
  const property = fc.property(stepsAndOrder, ([steps, order]) => {
    const { kitchen, batch } = createStockedKitchen();
    const otherKitchen = kitchen.copyKitchen();
    const mutations = steps.map((step) => buildMutation(kitchen, batch, step));

    for (const mutation of mutations) kitchen.applyIntent(mutation);
    for (const mutation of order.flatMap((index) => mutations[index] ?? [])) {
      otherKitchen.applyIntent(mutation);
    }

    expect(otherKitchen.rows.batches).toEqual(kitchen.rows.batches);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('no chain of open, freeze, thaw and reprint gives more unfrozen time than the delivery had', () => {
  const shelfLife = fc.integer({ min: 60, max: 20_000 });
  const shelfLives = fc.record({
    shelfLifeMinutes: shelfLife,
    openedShelfLifeMinutes: fc.option(shelfLife),
    frozenShelfLifeMinutes: fc.option(shelfLife),
    thawedShelfLifeMinutes: fc.option(shelfLife),
  });
  const link = fc.tuple(
    fc.constantFrom('reprinted' as const, ...BATCH_STAGES),
    fc.integer({ min: 1, max: 24 }),
  );
  const property = fc.property(shelfLives, fc.array(link, { minLength: 4 }), (fields, chain) => {
    const kitchen = new TestKitchen();
    const delivery = kitchen.addDelivery(kitchen.addItem(fields), '2027-01-15');
    let batch = delivery;
    let frozenMs = 0;

    for (const [action, hourCount] of chain) {
      kitchen.now += hourCount * HOUR_MS;
      if (batch.storage === 'frozen') frozenMs += hourCount * HOUR_MS;
      const intent = buildSuccessorIntent(batch, action, kitchen.now);
      if (kitchen.attemptIntent(intent) !== 'applied') continue;

      const parent = batch;
      batch = kitchen.getBatch(intent.payload.batchId);
      if (action !== 'frozen') expect(batch.expiresAt).toBeLessThanOrEqual(parent.latestUseBy ?? 0);
      if (batch.storage !== 'frozen') {
        expect(batch.expiresAt - frozenMs).toBeLessThanOrEqual(delivery.expiresAt);
      }
    }
  });

  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 400 });
});
