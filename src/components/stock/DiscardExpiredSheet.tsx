import { buildBatchDiscard, type Batch, type DiscardReason } from '@lidmark/domain';
import { useState } from 'react';
import { useDispatch } from '../../hooks/useDispatch';
import { showToast } from '../../utils/showToast';
import { REASON_NAMES } from '../batch/batchText';
import { ConfirmSheet, OptionTiles } from '../ui';
import { formatBatchCount } from './stockText';

const REASON_OPTIONS = [
  { value: 'expired', label: 'Thrown away', icon: 'trash-outline', detail: 'Counts as waste' },
  {
    value: 'alreadyUsed',
    label: REASON_NAMES.alreadyUsed,
    icon: 'restaurant-outline',
    detail: 'In time, never scanned',
  },
] as const;

interface DiscardExpiredSheetProps {
  batches: readonly Batch[];
  onClose: () => void;
}

export function DiscardExpiredSheet({ batches, onClose }: DiscardExpiredSheetProps) {
  const dispatch = useDispatch();
  const [reason, setReason] = useState<DiscardReason>('expired');
  const countText = formatBatchCount(batches.length);

  async function handleConfirm() {
    const intents = batches.map((batch) => buildBatchDiscard(batch, batch.remaining, reason));
    if (!(await dispatch(...intents))) return;
    onClose();
    showToast({ message: `${countText} discarded` });
  }

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={`Discard ${countText}?`}
      message="This can’t be undone."
      confirmLabel="Discard"
      isDestructive
      onConfirm={handleConfirm}
    >
      <OptionTiles
        accessibilityLabel="What happened to the food"
        options={REASON_OPTIONS}
        value={reason}
        onSelect={setReason}
      />
    </ConfirmSheet>
  );
}
