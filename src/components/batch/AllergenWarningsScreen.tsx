import {
  countRemainingContainers,
  formatCount,
  formatLabelCode,
  getBatchStatus,
  listMislabelledBatches,
  type Batch,
} from '@lidmark/domain';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useBatchLabels } from '../../hooks/useBatchLabels';
import { useNow } from '../../hooks/useNow';
import { useRows } from '../../hooks/useRows';
import {
  AlertBanner,
  Button,
  EmptyView,
  GroupedList,
  IconButton,
  navigateBack,
  ScreenLayout,
} from '../ui';
import { BatchRow } from './BatchRow';

const TITLE = 'Allergen warnings';

function getBatchId({ id }: Batch): string {
  return id;
}

/** Lists the open batches whose labels lack an allergen, of one item or of all. */
export function AllergenWarningsScreen({ itemId }: { itemId?: string }) {
  const { print, syncNow } = useAppRuntime();
  const isPrinting = useStore(print, ({ progress }) => progress !== null);
  const batches = useRows('batches');
  const items = useRows('items');
  const now = useNow();
  const { printCorrections } = useBatchLabels();
  const mislabelledBatches = useMemo(
    () => listMislabelledBatches(batches, items, itemId),
    [batches, items, itemId],
  );

  const renderBatch = useCallback(
    (batch: Batch) => (
      <BatchRow
        batch={batch}
        action={
          getBatchStatus(batch, now) === 'active' && (
            <IconButton
              variant="outlined"
              icon="print-outline"
              accessibilityLabel={`Print corrected label for ${batch.itemNameSnapshot} ${formatLabelCode(batch.labelCode)}`}
              isDisabled={isPrinting}
              onPress={() => printCorrections([batch])}
            />
          )
        }
      />
    ),
    [now, isPrinting, printCorrections],
  );

  if (mislabelledBatches.length === 0) {
    return (
      <ScreenLayout title={TITLE} footer={<Button label="Done" onPress={navigateBack} />}>
        <EmptyView
          illustration="done"
          title="No labels to correct"
          message="If you have just printed corrected labels, stick them over the old ones now."
        />
      </ScreenLayout>
    );
  }

  const active = mislabelledBatches.filter((batch) => getBatchStatus(batch, now) === 'active');
  const expired = mislabelledBatches.filter((batch) => getBatchStatus(batch, now) === 'expired');
  const labelCount = active.reduce((count, batch) => count + countRemainingContainers(batch), 0);

  return (
    <ScreenLayout
      title={TITLE}
      isScrollable={false}
      footer={
        labelCount > 0 && (
          <Button
            label={`Print ${formatCount(labelCount, 'corrected label')}`}
            icon="print-outline"
            isBusy={isPrinting}
            onPress={() => printCorrections(active)}
          />
        )
      }
    >
      <GroupedList
        header={
          <AlertBanner
            title={`${formatCount(mislabelledBatches.length, 'batch is', 'batches are')} missing an allergen`}
            message="It was added after the labels were printed. Cover every old label with a corrected one. Dates and codes stay the same."
          />
        }
        sections={[
          { key: 'active', title: 'Relabel', items: active },
          { key: 'expired', title: 'Expired: discard', items: expired },
        ]}
        getKey={getBatchId}
        renderItem={renderBatch}
        onRefresh={syncNow}
      />
    </ScreenLayout>
  );
}
