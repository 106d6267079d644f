import {
  countBatchesLacking,
  formatAllergens,
  formatCount,
  subtractAllergens,
  type Batch,
  type CatalogItem,
} from '@lidmark/domain';
import { useWatch } from 'react-hook-form';
import { AlertBanner } from '../ui';
import type { ItemFormControl } from './ItemFormFields';

interface AllergenChangeWarningProps {
  control: ItemFormControl;
  original: CatalogItem;
  openBatches: readonly Batch[];
}

/** Says what an unsaved change of allergens means for labels, new and already printed. */
export function AllergenChangeWarning({
  control,
  original,
  openBatches,
}: AllergenChangeWarningProps) {
  const allergens = useWatch({ control, name: 'allergens' });
  if (allergens === null) return null;
  const added = subtractAllergens(allergens, original.allergens);
  const removed = subtractAllergens(original.allergens, allergens);
  const batchCount = countBatchesLacking(openBatches, added);
  return (
    <>
      {batchCount > 0 && (
        <AlertBanner
          title={`${formatCount(batchCount, 'batch', 'batches')} in stock will need new labels`}
          message="You can print them as soon as you save."
        />
      )}
      {removed.length > 0 && (
        <AlertBanner
          tone="warning"
          title={`New labels will no longer say ${formatAllergens(removed)}`}
        />
      )}
    </>
  );
}
