import type { CatalogItem } from '../catalog/schema';
import { getInitials, type SiteZone } from '../common';
import type { LabelContent } from '../label';
import type { Batch } from './schema';
import { getRequiredAllergens } from './status';

/** What a label for `batch` says today. It includes allergens that `item` has gained since. */
export function getBatchLabelContent(
  batch: Batch,
  item: CatalogItem | undefined,
  creatorName: string,
  zone: SiteZone,
): LabelContent {
  return {
    itemName: batch.itemNameSnapshot,
    allergens: getRequiredAllergens(batch, item),
    preparedAt: batch.preparedAt,
    expiresAt: batch.expiresAt,
    initials: getInitials(creatorName),
    labelCode: batch.labelCode,
    storage: batch.storage,
    source: batch.source,
    stage: batch.stage,
    zone,
  };
}
