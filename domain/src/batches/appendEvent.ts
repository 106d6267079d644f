import { DomainError } from '../common';
import type { HandlerContext } from '../mutations/defineMutation';
import { foldBatchEvents } from './foldEvents';
import type { Batch, BatchEvent } from './schema';
import { getFinalState } from './status';

type EventDetails = Omit<BatchEvent, 'id' | 'userId' | 'at' | 'appliedQuantity' | 'isSuperseded'>;

export function assertNotExpired({ occurredAt }: HandlerContext, batch: Batch): void {
  if (occurredAt > batch.expiresAt) {
    throw new DomainError(
      'batch_expired',
      `Batch ${batch.id} expired at ${batch.expiresAt}, before occurredAt ${occurredAt}`,
    );
  }
}

/** Returns `batch` with the mutation's event folded in. An event is never added twice. */
export function appendEvent(context: HandlerContext, batch: Batch, details: EventDetails): Batch {
  const { mutationId, actor, occurredAt, now } = context;
  if (batch.events.some((event) => event.id === mutationId)) {
    throw new DomainError('already_exists', `Batch ${batch.id} already has event ${mutationId}`);
  }
  const event: BatchEvent = {
    ...details,
    id: mutationId,
    userId: actor.id,
    at: occurredAt,
    appliedQuantity: 0,
    isSuperseded: false,
  };
  return foldBatchEvents({ ...batch, events: [...batch.events, event], updatedAt: now });
}

/**
 * Returns `batch` followed by each descendant whose creating event is superseded. Those take on
 * the winning final state, so that their stickers scan as what really became of the food.
 */
export function listWithSupersededSuccessors(context: HandlerContext, batch: Batch): Batch[] {
  const inheritedState = getFinalState(batch);
  const successors = batch.events.flatMap(({ successorId, isSuperseded }) => {
    const successor = isSuperseded && successorId && context.rows.batches.get(successorId);
    if (!successor) return [];
    const closedSuccessor = foldBatchEvents({
      ...successor,
      inheritedState,
      updatedAt: context.now,
    });
    return listWithSupersededSuccessors(context, closedSuccessor);
  });
  return [batch, ...successors];
}
