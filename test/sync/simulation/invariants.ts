import assert from 'node:assert/strict';
import {
  applyPushedMutation,
  createRowMaps,
  DomainError,
  listNotices,
  putRows,
  TABLE_NAMES,
  type Batch,
  type MutationType,
  type ReadonlyRowMaps,
  type Site,
  type User,
} from '@lidmark/domain';
import type { SimulatedPhone } from './SimulatedPhone';
import type { ProcessedMutation } from './SimulatedServer';

/** A mutation that a phone told its user it had saved. */
export interface SavedMutation {
  type: MutationType;
  author: User;
  phone: SimulatedPhone;
}

export interface SimulationLog {
  site: Site;
  savedMutations: ReadonlyMap<string, SavedMutation>;
  processedMutations: ReadonlyMap<string, ProcessedMutation>;
}

export function assertSameRows(actual: ReadonlyRowMaps, expected: ReadonlyRowMaps, label: string) {
  // A JSON round trip gives both sides the same prototypes and drops undefined fields.
  const toPlainRows = (rows: ReadonlyMap<string, unknown>): unknown =>
    JSON.parse(JSON.stringify(Object.fromEntries(rows)));
  for (const table of TABLE_NAMES) {
    try {
      assert.deepEqual(toPlainRows(actual[table]), toPlainRows(expected[table]));
    } catch (error) {
      throw new Error(`${label}: table ${table} differs\n${String(error)}`, { cause: error });
    }
  }
}

/** Applies each delivered mutation once, as its author, in the order of first delivery. */
function replayMutations(log: SimulationLog, serverRows: ReadonlyRowMaps) {
  const rows = createRowMaps();
  const outcomesById = new Map<string, string>();
  for (const [id, { mutation, receivedAt }] of log.processedMutations) {
    const actor = log.savedMutations.get(id)?.author;
    assert.ok(actor, `The server received mutation ${id}, which no phone saved`);
    // The server replaces a colliding label code with a random one.
    const createdBatch =
      'labelCode' in mutation.payload
        ? serverRows.batches.get(mutation.payload.batchId)
        : undefined;
    const claimLabelCode = (labelCode: string) => createdBatch?.labelCode ?? labelCode;
    try {
      const context = { actor, zone: log.site, rows, now: receivedAt, claimLabelCode };
      putRows(rows, applyPushedMutation(context, mutation));
      outcomesById.set(id, 'confirmed');
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      outcomesById.set(id, error.code);
    }
  }
  return { rows, outcomesById };
}

/** Each saved mutation took effect once, or had no effect and is listed under "Not saved". */
export function assertExactlyOnce(log: SimulationLog, serverRows: ReadonlyRowMaps): void {
  const { rows, outcomesById } = replayMutations(log, serverRows);
  assertSameRows(serverRows, rows, 'The database against each mutation applied once');
  for (const [id, { type, phone }] of log.savedMutations) {
    const { entries } = phone.runtime.queue.getState();
    const outcomes = entries
      .filter(({ mutation }) => mutation.id === id)
      .map(({ state }) => (state.status === 'rejected' ? state.code : state.status));
    const expectedOutcome = outcomesById.get(id) ?? 'delivered';
    assert.equal(
      outcomes.join(),
      expectedOutcome,
      `Mutation ${id} of type ${type} is [${outcomes.join()}] on its phone, not ${expectedOutcome}`,
    );
  }
}

/** Returns the number of superseded events, each of which has a notice on its author's phone. */
export function assertLosersNotified(log: SimulationLog, serverRows: ReadonlyRowMaps): number {
  const events = [...serverRows.batches.values()].flatMap((batch) => batch.events);
  const supersededEvents = events.filter((event) => event.isSuperseded);
  for (const { id } of supersededEvents) {
    const saved = log.savedMutations.get(id);
    assert.ok(saved, `No phone saved event ${id}`);
    const { batches } = saved.phone.runtime.replica.getState().serverRows;
    const hasNotice = listNotices(batches, saved.author.id).some(({ event }) => event.id === id);
    assert.ok(hasNotice, `Superseded event ${id} of type ${saved.type} has no notice`);
  }
  return supersededEvents.length;
}

/**
 * Returns the number of scheduled checks that phones logged. Each has a record, even when the
 * clock was wrong or another phone changed the schedule or the working day.
 */
export function assertScheduledChecksKept(log: SimulationLog, serverRows: ReadonlyRowMaps): number {
  const recordIds = [...log.processedMutations.values()].flatMap(
    ({ mutation: { type, payload } }) =>
      type === 'record.create' && payload.scheduledAt !== null ? [payload.recordId] : [],
  );
  for (const recordId of recordIds) {
    assert.ok(serverRows.records.has(recordId), `Scheduled record ${recordId} was rejected`);
  }
  return recordIds.length;
}

const STATUS_BY_CLOSING_EVENT_TYPE: Record<string, string> = {
  used: 'used',
  partialUse: 'used',
  adjusted: 'used',
  discarded: 'discarded',
  partialDiscard: 'discarded',
};

interface ExpectedState {
  status: string;
  at: number | null;
  userId: string | null;
}

/** Written without the domain's fold, so that the two check each other. */
function findEarliestFinalState(batch: Batch): ExpectedState {
  const events = batch.events
    .filter(({ type }) => type !== 'printed' && type !== 'received')
    .sort((left, right) => left.at - right.at || (left.id < right.id ? -1 : 1));
  let remainingThousandths = Math.round(batch.quantity * 1000);
  for (const { type, quantity = Infinity, at, userId } of events) {
    const thousandths = Math.round(quantity * 1000);
    remainingThousandths = type === 'adjusted' ? thousandths : remainingThousandths - thousandths;
    if (remainingThousandths <= 0) {
      return { status: STATUS_BY_CLOSING_EVENT_TYPE[type] ?? 'replaced', at, userId };
    }
  }
  return { status: 'active', at: null, userId: null };
}

/** A batch whose creating event lost a conflict takes its parent's final state. */
function findExpectedFinalState(batch: Batch, batches: ReadonlyRowMaps['batches']): ExpectedState {
  const parent = batches.get(batch.parentId ?? '');
  const creation = parent?.events.find(({ successorId }) => successorId === batch.id);
  return parent && creation?.isSuperseded
    ? findExpectedFinalState(parent, batches)
    : findEarliestFinalState(batch);
}

export function assertEarliestFinalStates({ batches }: ReadonlyRowMaps): void {
  for (const batch of batches.values()) {
    const { status, at, userId } = findExpectedFinalState(batch, batches);
    assert.deepEqual(
      [batch.id, batch.status, batch.closedAt, batch.closedBy],
      [batch.id, status, at, userId],
    );
  }
}
