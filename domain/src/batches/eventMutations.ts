import { z } from 'zod';
import {
  allergenListSchema,
  countedQuantitySchema,
  DomainError,
  idSchema,
  labelCodeSchema,
  LIMITS,
  quantitySchema,
  timestampSchema,
} from '../common';
import { defineMutation, requireRow, type HandlerContext } from '../mutations/defineMutation';
import type { RowReference } from '../sync/tables';
import { appendEvent, assertNotExpired, listWithSupersededSuccessors } from './appendEvent';
import { DISCARD_REASONS, type Batch } from './schema';

/** `null` takes all that remains. A phone sends it whenever it sees nothing left afterwards. */
const takenQuantitySchema = quantitySchema.nullable();

function listBatchRow({ batchId }: { batchId: string }): RowReference[] {
  return [{ table: 'batches', id: batchId }];
}

function assertUndoAllowed({ actor }: HandlerContext, batch: Batch): void {
  if (batch.parentId !== null || batch.createdBy !== actor.id) {
    throw new DomainError(
      'forbidden',
      `Reason misprint needs batch ${batch.id} to be a first print by user ${actor.id}`,
    );
  }
}

export const batchEventMutations = {
  'batch.recordPrint': defineMutation({
    payload: z.object({
      batchId: idSchema,
      copies: z.int().min(1).max(LIMITS.copies),
      printedCode: labelCodeSchema,
      printedExpiresAt: timestampSchema,
      /** Set once every label of a correction is written. */
      correctedAllergens: allergenListSchema.optional(),
    }),
    listWrittenRows: listBatchRow,
    apply(context, { batchId, ...details }) {
      const batch = requireRow(context, 'batches', batchId);
      return { batches: [appendEvent(context, batch, { type: 'printed', ...details })] };
    },
  }),

  'batch.use': defineMutation({
    payload: z.object({ batchId: idSchema, quantity: takenQuantitySchema }),
    listWrittenRows: listBatchRow,
    apply(context, { batchId, quantity }) {
      const batch = requireRow(context, 'batches', batchId);
      assertNotExpired(context, batch);
      const usedBatch = appendEvent(
        context,
        batch,
        quantity === null ? { type: 'used' } : { type: 'partialUse', quantity },
      );
      return { batches: listWithSupersededSuccessors(context, usedBatch) };
    },
  }),

  'batch.discard': defineMutation({
    payload: z.object({
      batchId: idSchema,
      quantity: takenQuantitySchema,
      reason: z.enum(DISCARD_REASONS),
    }),
    listWrittenRows: listBatchRow,
    apply(context, { batchId, quantity, reason }) {
      const batch = requireRow(context, 'batches', batchId);
      if (reason === 'misprint') assertUndoAllowed(context, batch);
      const discardedBatch = appendEvent(
        context,
        batch,
        quantity === null
          ? { type: 'discarded', reason }
          : { type: 'partialDiscard', reason, quantity },
      );
      return { batches: listWithSupersededSuccessors(context, discardedBatch) };
    },
  }),

  'batch.count': defineMutation({
    payload: z.object({ batchId: idSchema, remaining: countedQuantitySchema }),
    listWrittenRows: listBatchRow,
    apply(context, { batchId, remaining }) {
      const batch = requireRow(context, 'batches', batchId);
      assertNotExpired(context, batch);
      const countedBatch = appendEvent(context, batch, { type: 'adjusted', quantity: remaining });
      // A count is the only event that can add stock. Arriving late, it must not undo a closure.
      if (batch.closedAt !== null && (countedBatch.closedAt ?? Infinity) > batch.closedAt) {
        throw new DomainError(
          'batch_closed',
          `Count ${remaining} would reopen batch ${batchId}, closed at ${batch.closedAt}`,
        );
      }
      return { batches: listWithSupersededSuccessors(context, countedBatch) };
    },
  }),
};
