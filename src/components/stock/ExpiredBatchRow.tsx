import { formatLabelCode, formatQuantity, type Batch } from '@lidmark/domain';
import { memo } from 'react';
import { useNow } from '../../hooks/useNow';
import { useSite } from '../../hooks/useSession';
import { describeUseBy } from '../batch/batchText';
import { CheckboxRow } from '../ui';

interface ExpiredBatchRowProps {
  batch: Batch;
  isSelected: boolean;
  onToggle: (batchId: string) => void;
}

export const ExpiredBatchRow = memo(function ExpiredBatchRow({
  batch,
  isSelected,
  onToggle,
}: ExpiredBatchRowProps) {
  const expiryText = describeUseBy(batch.expiresAt, useNow(), useSite());
  return (
    <CheckboxRow
      title={batch.itemNameSnapshot}
      subtitle={`${expiryText} · ${formatLabelCode(batch.labelCode)}`}
      value={formatQuantity(batch.remaining, batch.unit)}
      isChecked={isSelected}
      hasStrikethrough={false}
      onChange={() => onToggle(batch.id)}
    />
  );
});
