import { countRemainingContainers, formatCount, type BatchWithItem } from '@lidmark/domain';
import type { SuccessorChoice } from '../../hooks/useBatchActions';
import { useNow } from '../../hooks/useNow';
import { useSite } from '../../hooks/useSession';
import { formatDayAndTime } from '../../utils/formatTime';
import { AppText, Button, FormSheet } from '../ui';
import { describeRemaining } from './batchText';
import { UseByChange } from './UseByChange';

interface ReprintSheetProps extends BatchWithItem {
  onConfirm: (choice: SuccessorChoice) => Promise<void>;
  onClose: () => void;
}

export function ReprintSheet({ batch, item, onConfirm, onClose }: ReprintSheetProps) {
  const containerCount = countRemainingContainers(batch);
  const firstPrepared = formatDayAndTime(batch.firstPreparedAt, useNow(), useSite());
  const reprints =
    batch.reprintCount > 0 ? ` and reprinted ${formatCount(batch.reprintCount, 'time')}` : '';

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      title="Reprint with fresh expiry"
      subtitle={describeRemaining(batch)}
      footer={
        <Button
          label={`Print ${formatCount(containerCount, 'new label')}`}
          icon="print-outline"
          onPress={() =>
            onConfirm({ action: 'reprinted', quantity: batch.remaining, containerCount })
          }
        />
      }
    >
      <UseByChange batch={batch} item={item} action="reprinted" />
      <AppText color="textSecondary" align="center">
        {`First prepared ${firstPrepared}${reprints}. A new date doesn’t make food fresher, so check it first. The old label will scan as replaced.`}
      </AppText>
    </FormSheet>
  );
}
