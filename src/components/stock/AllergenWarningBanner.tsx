import { router } from 'expo-router';
import { AlertBanner } from '../ui';
import { formatBatchCount } from './stockText';

interface AllergenWarningBannerProps {
  batchCount: number;
  /** Limits the linked list to one item. */
  itemId?: string;
}

export function AllergenWarningBanner({ batchCount, itemId }: AllergenWarningBannerProps) {
  if (batchCount === 0) return null;
  return (
    <AlertBanner
      title={`Allergen missing on ${formatBatchCount(batchCount)}`}
      message="The allergens changed after labelling."
      action={{
        label: 'Correct the labels',
        onPress: () =>
          router.navigate(itemId ? `/allergen-warnings?itemId=${itemId}` : '/allergen-warnings'),
      }}
    />
  );
}
