import type { CatalogItem } from '../catalog/schema';
import { subtractAllergens, type Allergen } from '../common';
import type { Batch } from './schema';
import { getLabelledAllergens, isBatchOpen, listMissingAllergens } from './status';

/** Lists the open batches whose labels lack an allergen of their item, earliest expiry first. */
export function listMislabelledBatches(
  batches: ReadonlyMap<string, Batch>,
  items: ReadonlyMap<string, CatalogItem>,
  itemId?: string,
): Batch[] {
  const mislabelledBatches: Batch[] = [];
  for (const batch of batches.values()) {
    if (!isBatchOpen(batch) || (itemId !== undefined && batch.itemId !== itemId)) continue;
    if (listMissingAllergens(batch, items.get(batch.itemId)).length > 0) {
      mislabelledBatches.push(batch);
    }
  }
  return mislabelledBatches.sort((left, right) => left.expiresAt - right.expiresAt);
}

/** The allergens that corrected labels added, and that the batch's first labels still lack. */
export function listCorrectedAllergens(batch: Batch): Allergen[] {
  return subtractAllergens(getLabelledAllergens(batch), batch.allergensSnapshot);
}
