import { router } from 'expo-router';
import { DangerLink } from './DangerLink';
import { formatBatchCount } from './stockText';

interface AllergenWarningBannerProps {
  batchCount: number;
  /** Limits the linked list to one item. */
  itemId?: string;
}

export function AllergenWarningBanner({ batchCount, itemId }: AllergenWarningBannerProps) {
  if (batchCount === 0) return null;
  return (
    <DangerLink
      title="Allergen not on label"
      message={`Relabel ${formatBatchCount(batchCount)} now`}
      onPress={() =>
        router.navigate(itemId ? `/allergen-warnings?itemId=${itemId}` : '/allergen-warnings')
      }
    />
  );
}
