import {
  formatAllergens,
  formatLabelCode,
  formatQuantity,
  getBatchStatus,
  getSiteDate,
  isBatchOpen,
  listMissingAllergens,
  type Batch,
} from '@lidmark/domain';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useNow } from '../../hooks/useNow';
import { useRow } from '../../hooks/useRows';
import { useSite } from '../../hooks/useSession';
import { AppText, DayDot, ListItem, StatusBadge } from '../ui';
import { describeUseBy, STAGE_NAMES, STATUS_BADGES } from './batchText';

export function openBatch(batchId: string): void {
  router.navigate(`/batch/${batchId}`);
}

interface BatchRowProps {
  batch: Batch;
  /** `code` tells the batches of one item apart. */
  titleSource?: 'name' | 'code';
  /** A control at the end of the row. */
  action?: ReactNode;
}

/** A list row that opens a batch of the current site. */
export const BatchRow = memo(function BatchRow({
  batch,
  titleSource = 'name',
  action,
}: BatchRowProps) {
  const now = useNow();
  const site = useSite();
  const item = useRow('items', batch.itemId);
  const status = getBatchStatus(batch, now);
  const isOpen = isBatchOpen(batch);
  const missingAllergens = isOpen ? listMissingAllergens(batch, item) : [];
  const today = getSiteDate(now, site);
  const useByDate = getSiteDate(batch.expiresAt, site);
  const urgencyColor = status === 'expired' ? 'danger' : 'warning';
  const summary = [
    batch.stage && STAGE_NAMES[batch.stage],
    formatQuantity(isOpen ? batch.remaining : batch.quantity, batch.unit),
  ];

  return (
    <ListItem
      leading={<DayDot date={useByDate} today={today} />}
      title={titleSource === 'name' ? batch.itemNameSnapshot : formatLabelCode(batch.labelCode)}
      subtitle={
        <>
          {summary.filter(Boolean).join(' · ')}
          {isOpen && (
            <AppText variant="caption" color={useByDate <= today ? urgencyColor : 'textSecondary'}>
              {` · ${describeUseBy(batch.expiresAt, now, site)}`}
            </AppText>
          )}
          {missingAllergens.length > 0 && (
            <AppText variant="captionStrong" color="danger">
              {`\nLabel is missing ${formatAllergens(missingAllergens)}`}
            </AppText>
          )}
        </>
      }
      trailing={status !== 'active' && !action && <StatusBadge {...STATUS_BADGES[status]} />}
      action={action}
      onPress={() => openBatch(batch.id)}
    />
  );
});
