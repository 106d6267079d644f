import { z } from 'zod';
import { assertManager } from '../accounts/permissions';
import { DomainError, idSchema, timestampSchema, type StorageType } from '../common';
import {
  defineMutation,
  requireRow,
  type HandlerContext,
  type RowChanges,
} from '../mutations/defineMutation';
import type { RowReference } from '../sync/tables';
import { appendEvent, assertNotExpired, listWithSupersededSuccessors } from './appendEvent';
import { assertExpiryInFuture, createBatch, getDatingRules, newBatchSchema } from './createBatch';
import { calculateSuccessorExpiry, isStageReachable, type SuccessorAction } from './expiry';
import { foldBatchEvents } from './foldEvents';
import { BATCH_STAGES, type Batch, type BatchStage } from './schema';
import { getFinalState } from './status';

const MAX_KNOWN_EVENT_COUNT = 1000;

const successorSchema = newBatchSchema.extend({
  parentId: idSchema,
  preparedAt: timestampSchema,
  expiresAt: timestampSchema,
  /** The ids of the parent's quantity events in the author's replica. */
  knownEventIds: z.array(idSchema).max(MAX_KNOWN_EVENT_COUNT),
});
type SuccessorPayload = z.infer<typeof successorSchema>;

/** Returns where the batch that `action` makes from `parent` is stored. */
export function getSuccessorStorage(parent: Batch, action: SuccessorAction): StorageType {
  if (action === 'frozen') return 'frozen';
  return action === 'thawed' ? 'chilled' : parent.storage;
}

function getLineage(
  parent: Batch,
  action: SuccessorAction,
  preparedAt: number,
  expiresAt: number,
): Partial<Batch> {
  const isReprint = action === 'reprinted';
  return {
    parentId: parent.id,
    rootId: parent.rootId ?? parent.id,
    firstPreparedAt: parent.firstPreparedAt,
    supplierCode: parent.supplierCode,
    supplierName: parent.supplierName,
    reprintCount: parent.reprintCount + (isReprint ? 1 : 0),
    stage: isReprint ? parent.stage : action,
    latestUseBy: isReprint ? parent.latestUseBy : expiresAt,
    hasBeenThawed: parent.hasBeenThawed || action === 'thawed',
    timeLeftAtFreezingMs:
      action === 'frozen' ? parent.expiresAt - preparedAt : parent.timeLeftAtFreezingMs,
  };
}

function createSuccessor(
  context: HandlerContext,
  parent: Batch,
  action: SuccessorAction,
  payload: SuccessorPayload,
  takesAll: boolean,
): RowChanges {
  assertExpiryInFuture(context, payload.expiresAt);
  const item = requireRow(context, 'items', parent.itemId);
  // A freezing time before the parent's preparedAt would add to the time left at freezing.
  const preparedAt = Math.min(Math.max(payload.preparedAt, parent.preparedAt), context.occurredAt);
  const expiresAt = Math.min(
    payload.expiresAt,
    calculateSuccessorExpiry(parent, item, action, preparedAt, getDatingRules(context)),
  );
  const updatedParent = appendEvent(context, parent, {
    type: action,
    successorId: payload.batchId,
    knownEventIds: payload.knownEventIds,
    ...(takesAll ? {} : { quantity: payload.quantity }),
  });
  const isSuperseded = updatedParent.events.some(
    (event) => event.id === context.mutationId && event.isSuperseded,
  );
  const successor = createBatch(context, payload, {
    ...getLineage(parent, action, preparedAt, expiresAt),
    itemId: parent.itemId,
    storage: getSuccessorStorage(parent, action),
    unit: parent.unit,
    preparedAt,
    expiresAt,
    inheritedState: isSuperseded ? getFinalState(updatedParent) : null,
  });
  return {
    batches: [...listWithSupersededSuccessors(context, updatedParent), foldBatchEvents(successor)],
  };
}

function assertStageReachable(batch: Batch, stage: BatchStage): void {
  if (!isStageReachable(batch, stage)) {
    throw new DomainError('stage_not_allowed', `Batch ${batch.id} cannot reach stage ${stage}`);
  }
}

function listParentAndSuccessor({ parentId, batchId }: SuccessorPayload): RowReference[] {
  return [
    { table: 'batches', id: parentId },
    { table: 'batches', id: batchId },
  ];
}

function listSettingsRow(_payload: SuccessorPayload, siteId: string): RowReference[] {
  return [{ table: 'siteSettings', id: siteId }];
}

export const batchSuccessorMutations = {
  'batch.reprint': defineMutation({
    payload: successorSchema,
    listWrittenRows: listParentAndSuccessor,
    listReadRows: listSettingsRow,
    apply(context, payload) {
      const parent = requireRow(context, 'batches', payload.parentId);
      if (context.occurredAt > parent.expiresAt) assertManager(context.actor);
      if (parent.latestUseBy !== null && context.occurredAt > parent.latestUseBy) {
        throw new DomainError(
          'use_by_passed',
          `latestUseBy ${parent.latestUseBy} of batch ${parent.id} has passed`,
        );
      }
      return createSuccessor(context, parent, 'reprinted', payload, true);
    },
  }),

  'batch.changeStage': defineMutation({
    payload: successorSchema.extend({ stage: z.enum(BATCH_STAGES), takesAll: z.boolean() }),
    listWrittenRows: listParentAndSuccessor,
    listReadRows: listSettingsRow,
    apply(context, payload) {
      const parent = requireRow(context, 'batches', payload.parentId);
      assertNotExpired(context, parent);
      assertStageReachable(parent, payload.stage);
      return createSuccessor(context, parent, payload.stage, payload, payload.takesAll);
    },
  }),
};
