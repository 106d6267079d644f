import {
  formatLabelCode,
  formatQuantity,
  getSiteDate,
  isBatchOpen,
  isRecentlyCounted,
  type Batch,
} from '@lidmark/domain';
import { memo } from 'react';
import { useNow } from '../../hooks/useNow';
import { useSite } from '../../hooks/useSession';
import { AppText, DayDot, IconButton, ListItem, StatusBadge } from '../ui';

interface CountRowProps {
  batch: Batch;
  onEdit: (batchId: string) => void;
  onCount: (batchId: string, remaining: number) => Promise<boolean>;
}

export const CountRow = memo(function CountRow({ batch, onEdit, onCount }: CountRowProps) {
  const now = useNow();
  const site = useSite();
  const isOpen = isBatchOpen(batch);
  const isCounted = isRecentlyCounted(batch, now);
  const quantityText = isOpen ? formatQuantity(batch.remaining, batch.unit) : 'None left';

  return (
    <ListItem
      leading={<DayDot date={getSiteDate(batch.expiresAt, site)} today={getSiteDate(now, site)} />}
      title={batch.itemNameSnapshot}
      subtitle={
        <>
          <AppText variant="subheading">{quantityText}</AppText>
          {` · ${formatLabelCode(batch.labelCode)}`}
        </>
      }
      trailing={isCounted && <StatusBadge label="Counted" tone="success" />}
      action={
        !isCounted && (
          <IconButton
            icon="checkmark"
            variant="outlined"
            accessibilityLabel={`${quantityText} of ${batch.itemNameSnapshot} is right`}
            onPress={() => onCount(batch.id, batch.remaining)}
          />
        )
      }
      onPress={isOpen ? () => onEdit(batch.id) : undefined}
    />
  );
});
