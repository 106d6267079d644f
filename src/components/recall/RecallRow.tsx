import {
  formatLabelCode,
  formatQuantity,
  getBatchStatus,
  isBatchOpen,
  listBatchOutcomes,
  STORAGE_NAMES,
  type Batch,
} from '@lidmark/domain';
import { memo } from 'react';
import { useNow } from '../../hooks/useNow';
import type { DiscardStatus } from '../../hooks/useRecallDiscards';
import { useAccount, useSite } from '../../hooks/useSession';
import type { Tone } from '../../theme';
import { formatDay } from '../../utils/formatTime';
import { openBatch } from '../batch/BatchRow';
import { describeOrigin, STATUS_BADGES } from '../batch/batchText';
import { AppText, Icon, ListItem, StatusBadge } from '../ui';

interface RecallRowProps {
  batch: Batch;
  /** The batch that it was made from, when that has a row above it. */
  parent: Batch | undefined;
  discardStatus: DiscardStatus | undefined;
}

function getBadge(batch: Batch, discardStatus: DiscardStatus | undefined, now: number) {
  const createBadge = (label: string, tone: Tone) => ({ label, tone });
  if (discardStatus === 'pending') return createBadge('Not sent', 'warning');
  if (isOutstanding(batch, discardStatus)) return createBadge('In stock', 'danger');
  if (isBatchOpen(batch) || batch.discardReason === 'recalled') {
    return createBadge('Recalled', 'success');
  }
  return batch.discardReason === 'alreadyUsed'
    ? STATUS_BADGES.used
    : STATUS_BADGES[getBatchStatus(batch, now)];
}

/** True for a batch that still has to be discarded. Rows of other sites show no unsent change. */
export function isOutstanding(batch: Batch, discardStatus: DiscardStatus | undefined): boolean {
  return isBatchOpen(batch) && (discardStatus === undefined || discardStatus === 'rejected');
}

function describeOutcomes(batch: Batch): string {
  if (batch.inheritedState) return 'A second label for food that is listed here';
  const { unit } = batch;
  const remainder = isBatchOpen(batch) ? [`${formatQuantity(batch.remaining, unit)} left`] : [];
  const outcomes = listBatchOutcomes(batch).map(
    ({ outcome, quantity }) => `${formatQuantity(quantity, unit)} ${outcome}`,
  );
  return [...remainder, ...outcomes].join(' · ');
}

export const RecallRow = memo(function RecallRow(props: RecallRowProps) {
  const { batch, parent, discardStatus } = props;
  const isSuccessor = parent !== undefined;
  const now = useNow();
  const currentSite = useSite();
  const site = useAccount().sites.find(({ id }) => id === batch.siteId) ?? currentSite;
  const origin = `${describeOrigin(batch, parent)} ${formatDay(batch.createdAt, now, site)}`;
  const supplier = [batch.supplierName, batch.supplierCode].filter(Boolean).join(' · ');
  const lines = [
    `${site.name} · ${STORAGE_NAMES[batch.storage]}`,
    !isSuccessor && supplier,
    `${isSuccessor ? 'Label' : `${origin} ·`} ${formatLabelCode(batch.labelCode)}`,
  ];

  return (
    <ListItem
      leading={isSuccessor && <Icon name="return-down-forward" color="textSecondary" />}
      title={isSuccessor ? origin : batch.itemNameSnapshot}
      subtitle={
        <>
          <AppText variant="captionStrong">{`${describeOutcomes(batch)}\n`}</AppText>
          {lines.filter(Boolean).join('\n')}
        </>
      }
      trailing={<StatusBadge {...getBadge(batch, discardStatus, now)} />}
      onPress={() => openBatch(batch.id)}
    />
  );
});
