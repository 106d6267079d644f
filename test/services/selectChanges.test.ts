import { generateId, type Actor, type MutationIntent } from '@lidmark/domain';
import fc from 'fast-check';
import type { QueueEntry, QueueEntryState } from '../../src/services/sync/queueEntry';
import { createChangeSelector } from '../../src/services/sync/selectChanges';
import {
  buildPrintIntent,
  buildSuccessorIntent,
  buildUseIntent,
  createTestBatch,
  createTestItem,
  TEST_MANAGER,
  TEST_NOW,
  TEST_SITE_ID,
  TEST_STAFF,
} from '../support/domain';

const BATCH = createTestBatch(createTestItem());
const REPRINT = buildSuccessorIntent(BATCH, 'reprinted', TEST_NOW);
const PRINT = buildPrintIntent({ ...BATCH, id: REPRINT.payload.batchId });

function createEntry(
  intent: MutationIntent,
  author: Actor = TEST_MANAGER,
  state: QueueEntryState = { status: 'pending' },
): QueueEntry {
  const mutation = { ...intent, id: generateId(), siteId: TEST_SITE_ID, occurredAt: TEST_NOW };
  return { mutation, author, chunkIndex: 0, state };
}

/** The staff member is signed out, so their entries are held. */
function createManagerSelector() {
  const viewer = { user: TEST_MANAGER, sites: [{ id: TEST_SITE_ID }] };
  return createChangeSelector(viewer, new Set([TEST_MANAGER.id]));
}

test('each result equals that of a new selector, whichever queues were read before and after', () => {
  const entry = fc
    .tuple(
      fc.constantFrom(REPRINT, PRINT, buildUseIntent(BATCH.id)),
      fc.constantFrom(TEST_MANAGER, TEST_MANAGER, TEST_STAFF),
      fc.constantFrom(undefined, undefined, { status: 'rejected', code: 'not_found' }),
    )
    .map((args) => createEntry(...args));
  const range = fc.tuple(fc.constantFrom(0, 0, 1), fc.nat(8));
  const property = fc.property(fc.array(entry), fc.array(range), (entries, ranges) => {
    const queues = ranges.map(([start, end]) => entries.slice(start, end));

    const results = queues.map(createManagerSelector());

    expect(results).toEqual(queues.map((queue) => createManagerSelector()(queue)));
  });

  fc.assert(property, { seed: 1 });
});

test('adds an appended print to the change that created its batch', () => {
  const [creation, print] = [createEntry(REPRINT), createEntry(PRINT)];
  const selectChanges = createManagerSelector();
  selectChanges([creation]);

  const { sendable } = selectChanges([creation, print]);

  expect(sendable).toEqual([{ entry: creation, printEntries: [print] }]);
});
