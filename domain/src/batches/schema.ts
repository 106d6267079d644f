import { z } from 'zod';
import {
  allergenListSchema,
  idSchema,
  labelCodeSchema,
  storageTypeSchema,
  timestampSchema,
  unitSchema,
} from '../common';

export const FINAL_BATCH_STATUSES = ['used', 'discarded', 'replaced'] as const;
export const BATCH_STATUSES = ['active', 'expired', ...FINAL_BATCH_STATUSES] as const;
export type BatchStatus = (typeof BATCH_STATUSES)[number];

export const BATCH_SOURCES = ['prep', 'delivery'] as const;

export const BATCH_STAGES = ['opened', 'frozen', 'thawed'] as const;
export type BatchStage = (typeof BATCH_STAGES)[number];

export const DISCARD_REASONS = [
  'expired',
  'spoiled',
  'dropped',
  'other',
  'recalled',
  'alreadyUsed',
  'misprint',
] as const;
export type DiscardReason = (typeof DISCARD_REASONS)[number];

export const BATCH_EVENT_TYPES = [
  'printed',
  'received',
  'used',
  'partialUse',
  'discarded',
  'partialDiscard',
  'adjusted',
  'reprinted',
  ...BATCH_STAGES,
] as const;
export type BatchEventType = (typeof BATCH_EVENT_TYPES)[number];

export const batchEventSchema = z.object({
  /** The id of the mutation that made the event. */
  id: idSchema,
  type: z.enum(BATCH_EVENT_TYPES),
  userId: idSchema,
  at: timestampSchema,
  /** In the batch's unit. Absent when the event takes all that remains. For `adjusted`, the count. */
  quantity: z.number().optional(),
  reason: z.enum(DISCARD_REASONS).optional(),
  /** The batch that a `reprinted`, `opened`, `frozen` or `thawed` event created. */
  successorId: idSchema.optional(),
  /** With `successorId`: the quantity events that the author's phone had seen. */
  knownEventIds: z.array(idSchema).optional(),
  /** For `printed`: the number of labels written, and the code and expiry on them. */
  copies: z.int().optional(),
  printedCode: labelCodeSchema.optional(),
  printedExpiresAt: timestampSchema.optional(),
  /** For the `printed` event that completes a corrected label: the allergens on it. */
  correctedAllergens: allergenListSchema.optional(),
  /** Derived: how much the event took from the batch. Negative for a count that added stock. */
  appliedQuantity: z.number(),
  /** Derived: true when the batch had reached a final state before this event. */
  isSuperseded: z.boolean(),
});
export type BatchEvent = z.infer<typeof batchEventSchema>;

export const finalStateSchema = z.object({
  status: z.enum(FINAL_BATCH_STATUSES),
  discardReason: z.enum(DISCARD_REASONS).nullable(),
  replacedById: idSchema.nullable(),
  userId: idSchema,
  at: timestampSchema,
});
export type FinalState = z.infer<typeof finalStateSchema>;

export const batchSchema = z.object({
  id: idSchema,
  siteId: idSchema,
  itemId: idSchema,
  itemNameSnapshot: z.string(),
  /** The allergens that the phone printed, whatever the catalog held on arrival. */
  allergensSnapshot: allergenListSchema,
  labelCode: labelCodeSchema,
  source: z.enum(BATCH_SOURCES),
  storage: storageTypeSchema,
  quantity: z.number(),
  unit: unitSchema,
  containerCount: z.int(),
  preparedAt: timestampSchema,
  expiresAt: timestampSchema,
  isExpiryOverridden: z.boolean(),
  /** The cap on the expiry of a reprint. */
  latestUseBy: timestampSchema.nullable(),
  supplierCode: z.string().nullable(),
  supplierName: z.string().nullable(),
  createdBy: idSchema,
  createdAt: timestampSchema,

  /** The batch that this one was reprinted, opened, frozen or thawed from. */
  parentId: idSchema.nullable(),
  /** The first batch of the `parentId` chain, which may have left the replica. Null on that batch. */
  rootId: idSchema.nullable(),
  firstPreparedAt: timestampSchema,
  reprintCount: z.int(),
  stage: z.enum(BATCH_STAGES).nullable(),
  timeLeftAtFreezingMs: z.number().nullable(),
  hasBeenThawed: z.boolean(),
  /**
   * The parent's final state, when the event that created this batch lost a conflict to it.
   * Such a batch is a duplicate of food that is counted elsewhere, so reports leave it out.
   */
  inheritedState: finalStateSchema.nullable(),

  /** Ordered by `(at, id)`. The fields below are derived from it by `foldBatchEvents`. */
  events: z.array(batchEventSchema),
  status: z.enum(BATCH_STATUSES),
  remaining: z.number(),
  printCount: z.int(),
  discardReason: z.enum(DISCARD_REASONS).nullable(),
  replacedById: idSchema.nullable(),
  closedAt: timestampSchema.nullable(),
  closedBy: idSchema.nullable(),
  updatedAt: timestampSchema,
});
export type Batch = z.infer<typeof batchSchema>;
