import { z } from 'zod';
import {
  allergenListSchema,
  DomainError,
  idSchema,
  labelCodeSchema,
  LIMITS,
  mergeAllergens,
  nameSchema,
  quantitySchema,
} from '../common';
import { assertNewRow, getSiteSettings, type HandlerContext } from '../mutations/defineMutation';
import type { DatingRules } from './expiry';
import type { Batch } from './schema';

/** The payload fields of every mutation that creates a batch: what the phone put on its label. */
export const newBatchSchema = z.object({
  batchId: idSchema,
  labelCode: labelCodeSchema,
  itemName: nameSchema,
  allergens: allergenListSchema,
  quantity: quantitySchema,
  containerCount: z.int().min(1).max(LIMITS.copies),
});

type BatchDetails = Pick<Batch, 'itemId' | 'storage' | 'unit' | 'preparedAt' | 'expiresAt'> &
  Partial<Batch>;

export function getDatingRules({ rows, siteId, zone }: HandlerContext): DatingRules {
  return { datingMode: getSiteSettings(rows, siteId).datingMode, zone };
}

export function assertExpiryInFuture({ occurredAt }: HandlerContext, expiresAt: number): void {
  if (expiresAt <= occurredAt) {
    throw new DomainError(
      'expiry_in_past',
      `expiresAt ${expiresAt} is not later than occurredAt ${occurredAt}`,
    );
  }
}

export function createBatch(
  context: HandlerContext,
  label: z.infer<typeof newBatchSchema>,
  details: BatchDetails,
): Batch {
  assertNewRow(context, 'batches', label.batchId);
  return {
    id: label.batchId,
    siteId: context.siteId,
    itemNameSnapshot: label.itemName,
    allergensSnapshot: mergeAllergens(label.allergens),
    labelCode: context.claimLabelCode(label.labelCode),
    source: 'prep',
    quantity: label.quantity,
    containerCount: label.containerCount,
    isExpiryOverridden: false,
    latestUseBy: null,
    supplierCode: null,
    supplierName: null,
    createdBy: context.actor.id,
    createdAt: context.occurredAt,
    parentId: null,
    rootId: null,
    firstPreparedAt: details.preparedAt,
    reprintCount: 0,
    stage: null,
    timeLeftAtFreezingMs: null,
    hasBeenThawed: false,
    inheritedState: null,
    events: [],
    status: 'active',
    remaining: label.quantity,
    printCount: 0,
    discardReason: null,
    replacedById: null,
    closedAt: null,
    closedBy: null,
    updatedAt: context.now,
    ...details,
  };
}
