import {
  divideQuantity,
  mergeAllergens,
  subtractAllergens,
  toBaseAmount,
  type Allergen,
} from '../common';
import type { CatalogItem } from '../catalog/schema';
import type { Batch, BatchStatus, FinalState } from './schema';

/** True until the batch is used, discarded or replaced. An expired batch is still open. */
export function isBatchOpen(batch: Batch): boolean {
  return batch.closedAt === null;
}

/** The stored status, with expiry evaluated at `now` since the sweep runs only every 15 minutes. */
export function getBatchStatus(batch: Batch, now: number): BatchStatus {
  return batch.status === 'active' && now > batch.expiresAt ? 'expired' : batch.status;
}

export function getFinalState(batch: Batch): FinalState | null {
  const { status, discardReason, replacedById, closedBy, closedAt } = batch;
  if (status === 'active' || status === 'expired' || closedBy === null || closedAt === null) {
    return null;
  }
  return { status, discardReason, replacedById, userId: closedBy, at: closedAt };
}

export function getContainerQuantity(batch: Batch): number {
  return divideQuantity(batch.quantity, batch.containerCount);
}

/** Returns how many containers hold `quantity` of the batch; a started container counts as one. */
export function countContainers(batch: Batch, quantity: number): number {
  const containerAmount = toBaseAmount(getContainerQuantity(batch), batch.unit);
  const containerCount = Math.ceil(toBaseAmount(quantity, batch.unit) / containerAmount);
  return Math.min(Math.max(containerCount, 1), batch.containerCount);
}

/** The allergens on the batch's newest complete set of labels. */
export function getLabelledAllergens(batch: Batch): Allergen[] {
  const corrections = batch.events.map((event) => event.correctedAllergens ?? []);
  return mergeAllergens(batch.allergensSnapshot, ...corrections);
}

/** The allergens that any new label for this batch or its successor must carry. */
export function getRequiredAllergens(batch: Batch, item: CatalogItem | undefined): Allergen[] {
  return mergeAllergens(getLabelledAllergens(batch), item?.allergens ?? []);
}

/** The item's allergens that the batch's labels lack. */
export function listMissingAllergens(batch: Batch, item: CatalogItem | undefined): Allergen[] {
  const addedAllergens = subtractAllergens(item?.allergens ?? [], batch.allergensSnapshot);
  if (addedAllergens.length === 0) return addedAllergens;
  return subtractAllergens(addedAllergens, getLabelledAllergens(batch));
}

/** True when a label went out with a later expiry than the batch was given at sync. */
export function hasLateLabel({ events, expiresAt }: Batch): boolean {
  return events.some(({ printedExpiresAt = expiresAt }) => printedExpiresAt > expiresAt);
}
