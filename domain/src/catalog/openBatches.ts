import type { Batch } from '../batches/schema';
import { getLabelledAllergens, isBatchOpen } from '../batches/status';
import {
  listConvertibleUnits,
  subtractAllergens,
  UNITS,
  type Allergen,
  type Unit,
} from '../common';
import type { CatalogItem } from './schema';

export function listOpenItemBatches(batches: Iterable<Batch>, itemId: string): Batch[] {
  const openBatches: Batch[] = [];
  for (const batch of batches) {
    if (batch.itemId === itemId && isBatchOpen(batch)) openBatches.push(batch);
  }
  return openBatches;
}

/** While `item` has open batches, its unit can change only to a convertible one. */
export function listAllowedUnits(
  item: CatalogItem,
  openBatches: readonly Batch[],
): readonly Unit[] {
  return openBatches.length > 0 ? listConvertibleUnits(item.unit) : UNITS;
}

/** Counts the batches whose labels lack any of `allergens`. */
export function countBatchesLacking(
  openBatches: readonly Batch[],
  allergens: readonly Allergen[],
): number {
  return openBatches.filter(
    (batch) => subtractAllergens(allergens, getLabelledAllergens(batch)).length > 0,
  ).length;
}
