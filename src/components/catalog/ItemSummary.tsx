import { formatAllergens, formatShelfLife, type ItemFields } from '@lidmark/domain';
import { AppText } from '../ui';

interface ItemSummaryProps {
  item: ItemFields;
  /** Shown between the shelf life and the allergens. */
  detail?: string;
}

/** A row's subtitle: `3 days · 4 L · CELERY`. */
export function ItemSummary({ item, detail }: ItemSummaryProps) {
  const facts = [formatShelfLife(item.shelfLifeMinutes), detail].filter(Boolean).join(' · ');
  if (item.allergens.length === 0) return `${facts} · no allergens`;
  return (
    <>
      {`${facts} · `}
      <AppText variant="captionStrong" color="textSecondary">
        {formatAllergens(item.allergens)}
      </AppText>
    </>
  );
}
