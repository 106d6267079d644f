import type { CatalogItem } from '../catalog/schema';
import { formatQuantity, quantitySchema, subtractQuantity } from '../common';
import type { MutationIntent } from '../mutations/definitions';
import { calculateSuccessorExpiry, type DatingRules, type SuccessorAction } from './expiry';
import { isQuantityEvent } from './foldEvents';
import type { Batch, DiscardReason } from './schema';
import { getContainerQuantity, getRequiredAllergens } from './status';

/** The rule for an amount that is taken from `batch`. */
export function createAmountSchema({ remaining, unit }: Batch) {
  return quantitySchema.max(remaining, `Only ${formatQuantity(remaining, unit)} left`);
}

function isWholeBatch(batch: Batch, quantity: number): boolean {
  return subtractQuantity(batch.remaining, quantity) === 0;
}

/** The quantity of one container, or `null` when no more than one container remains. */
export function getPartialContainerQuantity(batch: Batch): number | null {
  const quantity = getContainerQuantity(batch);
  return batch.containerCount === 1 || isWholeBatch(batch, quantity) ? null : quantity;
}

function toTakenQuantity(batch: Batch, quantity: number): number | null {
  return isWholeBatch(batch, quantity) ? null : quantity;
}

export function buildBatchUse(batch: Batch, quantity: number): MutationIntent {
  return {
    type: 'batch.use',
    payload: { batchId: batch.id, quantity: toTakenQuantity(batch, quantity) },
  };
}

export function buildBatchDiscard(
  batch: Batch,
  quantity: number,
  reason: DiscardReason,
): MutationIntent {
  return {
    type: 'batch.discard',
    payload: { batchId: batch.id, quantity: toTakenQuantity(batch, quantity), reason },
  };
}

export interface SuccessorRequest {
  action: SuccessorAction;
  batchId: string;
  labelCode: string;
  /** A reprint takes all that remains, whatever this is. */
  quantity: number;
  containerCount: number;
  preparedAt: number;
}

/** Builds the intent that reprints, opens, freezes or thaws `parent` into a linked batch. */
export function buildBatchSuccessor(
  parent: Batch,
  item: CatalogItem,
  { action, quantity, ...fields }: SuccessorRequest,
  rules: DatingRules,
): MutationIntent {
  const takesAll = action === 'reprinted' || isWholeBatch(parent, quantity);
  const payload = {
    ...fields,
    parentId: parent.id,
    itemName: parent.itemNameSnapshot,
    allergens: getRequiredAllergens(parent, item),
    quantity: takesAll ? parent.remaining : quantity,
    expiresAt: calculateSuccessorExpiry(parent, item, action, fields.preparedAt, rules),
    knownEventIds: parent.events.filter(isQuantityEvent).map(({ id }) => id),
  };
  return action === 'reprinted'
    ? { type: 'batch.reprint', payload }
    : { type: 'batch.changeStage', payload: { ...payload, stage: action, takesAll } };
}
