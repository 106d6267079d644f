import type { Batch, BatchEvent, FinalState } from '../batches/schema';
import { getFinalState, isBatchOpen } from '../batches/status';
import { createRowFilter, deriveId } from '../common';
import type { MutationIntent } from '../mutations/definitions';

type BatchMap = ReadonlyMap<string, Batch>;

/** What became of one user's `event` on `batch`. An event has at most one notice. */
export type Notice = { batch: Batch; event: BatchEvent } & (
  | { kind: 'superseded'; finalState: FinalState }
  /** A use or discard raced the reprint that led to `successor`, which is still open. */
  | { kind: 'missingFromSuccessor'; successor: Batch }
  | { kind: 'wrongLabelCode' | 'lateLabelExpiry' }
);

const REAPPLICABLE_EVENT_TYPES = ['used', 'partialUse', 'discarded', 'partialDiscard'];

/** The same on every device, so that the server applies a reapplied event once. */
function getReapplicationId(event: BatchEvent): string {
  return deriveId(event.id, 'reapplication');
}

/** Returns the batch that replaced `batch`, the one that replaced that, and so on. */
function listSuccessors(batches: BatchMap, batch: Batch): Batch[] {
  const successor = batch.replacedById === null ? undefined : batches.get(batch.replacedById);
  return successor ? [successor, ...listSuccessors(batches, successor)] : [];
}

function isMissingFromSuccessor(batch: Batch, event: BatchEvent): boolean {
  if (batch.replacedById === null) return false;
  if (!REAPPLICABLE_EVENT_TYPES.includes(event.type) || event.reason === 'misprint') return false;
  if (batch.inheritedState) return true;
  const replacement = batch.events.find(({ successorId }) => successorId === batch.replacedById);
  // With a quantity of its own, a successor does not depend on what its parent had left.
  if (!replacement || replacement.quantity !== undefined) return false;
  return !replacement.knownEventIds?.includes(event.id);
}

function findConflictNotice(batches: BatchMap, batch: Batch, event: BatchEvent): Notice | null {
  if (isMissingFromSuccessor(batch, event)) {
    const successors = listSuccessors(batches, batch);
    const reapplicationId = getReapplicationId(event);
    if (successors.some(({ events }) => events.some(({ id }) => id === reapplicationId))) {
      return null;
    }
    const successor = successors.find(isBatchOpen);
    if (successor) return { kind: 'missingFromSuccessor', batch, event, successor };
  }
  const finalState = event.isSuperseded ? getFinalState(batch) : null;
  return finalState && { kind: 'superseded', batch, event, finalState };
}

function findLabelFault(batch: Batch, { printedCode, printedExpiresAt }: BatchEvent) {
  if (printedCode === undefined || printedExpiresAt === undefined) return null;
  if (printedCode !== batch.labelCode) return 'wrongLabelCode';
  return printedExpiresAt > batch.expiresAt ? 'lateLabelExpiry' : null;
}

/** A later print with the right code and expiry, by anyone, resolves the notice. */
function findLabelNotice(batch: Batch, userId: string): Notice | null {
  let notice: Notice | null = null;
  for (const event of batch.events) {
    if (event.type !== 'printed') continue;
    const kind = findLabelFault(batch, event);
    if (kind === null) notice = null;
    else if (event.userId === userId) notice = { kind, batch, event };
  }
  return notice;
}

/** True for the few batches that can have a notice for any user. */
function isNoticeCandidate(batch: Batch): boolean {
  const { events } = batch;
  if (!isBatchOpen(batch)) {
    return batch.replacedById !== null || events.some((event) => event.isSuperseded);
  }
  return events.some((event) => findLabelFault(batch, event));
}

const listNoticeCandidates = createRowFilter(isNoticeCandidate);

/** Lists the notices of `userId` among the synced batches, newest first. */
export function listNotices(batches: BatchMap, userId: string): Notice[] {
  const notices: Notice[] = [];
  for (const batch of listNoticeCandidates(batches)) {
    // Only a final state can supersede an event, and only food in stock needs a right label.
    if (isBatchOpen(batch)) {
      const notice = findLabelNotice(batch, userId);
      if (notice) notices.push(notice);
      continue;
    }
    for (const event of batch.events) {
      const notice = event.userId === userId && findConflictNotice(batches, batch, event);
      if (notice) notices.push(notice);
    }
  }
  return notices.sort((left, right) => right.event.at - left.event.at);
}

/** Builds the mutation that repeats the use or discard `event` on `successor`. */
export function buildReapplication(
  event: BatchEvent,
  successor: Batch,
): MutationIntent & { id: string } {
  const id = getReapplicationId(event);
  const takenQuantity = event.quantity ?? Infinity;
  const payload = {
    batchId: successor.id,
    quantity: takenQuantity < successor.remaining ? takenQuantity : null,
  };
  return event.reason
    ? { id, type: 'batch.discard', payload: { ...payload, reason: event.reason } }
    : { id, type: 'batch.use', payload };
}
