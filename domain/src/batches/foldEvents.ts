import { compareKeys, roundQuantity, subtractQuantity } from '../common';
import type { Batch, BatchEvent, BatchEventType, FinalState } from './schema';

type QuantityEventType = Exclude<BatchEventType, 'printed' | 'received'>;

/** The final status that a batch reaches when an event of each type leaves nothing in it. */
const FINAL_STATUS_BY_EVENT_TYPE: Record<QuantityEventType, FinalState['status']> = {
  used: 'used',
  partialUse: 'used',
  adjusted: 'used',
  discarded: 'discarded',
  partialDiscard: 'discarded',
  reprinted: 'replaced',
  opened: 'replaced',
  frozen: 'replaced',
  thawed: 'replaced',
};

export function isQuantityEvent(
  event: BatchEvent,
): event is BatchEvent & { type: QuantityEventType } {
  return event.type !== 'printed' && event.type !== 'received';
}

export function compareByTimeAndId(
  left: { at: number; id: string },
  right: { at: number; id: string },
): number {
  return left.at - right.at || compareKeys(left.id, right.id);
}

function calculateRemaining(remaining: number, event: BatchEvent): number {
  if (event.quantity === undefined) return 0;
  return event.type === 'adjusted' ? event.quantity : subtractQuantity(remaining, event.quantity);
}

/**
 * Derives a batch's state from its events in `(at, id)` order. The result does not depend on the
 * order of arrival: the earliest final state wins and supersedes every later quantity event.
 */
export function foldBatchEvents(batch: Batch): Batch {
  let finalState = batch.inheritedState;
  let remaining = finalState ? 0 : batch.quantity;
  let printCount = 0;
  const events: BatchEvent[] = [];

  for (const event of [...batch.events].sort(compareByTimeAndId)) {
    if (!isQuantityEvent(event)) {
      printCount += event.copies ?? 0;
      events.push(event);
    } else if (finalState) {
      events.push({ ...event, appliedQuantity: 0, isSuperseded: true });
    } else {
      const nextRemaining = calculateRemaining(remaining, event);
      const appliedQuantity = roundQuantity(remaining - nextRemaining);
      events.push({ ...event, appliedQuantity, isSuperseded: false });
      remaining = nextRemaining;
      if (remaining === 0) {
        finalState = {
          status: FINAL_STATUS_BY_EVENT_TYPE[event.type],
          discardReason: event.reason ?? null,
          replacedById: event.successorId ?? null,
          userId: event.userId,
          at: event.at,
        };
      }
    }
  }

  return {
    ...batch,
    events,
    remaining,
    printCount,
    status: finalState?.status ?? (batch.status === 'expired' ? 'expired' : 'active'),
    discardReason: finalState?.discardReason ?? null,
    replacedById: finalState?.replacedById ?? null,
    closedAt: finalState?.at ?? null,
    closedBy: finalState?.userId ?? null,
  };
}
