import {
  isBatchOpen,
  isRecentlyCounted,
  listCountBatches,
  STORAGE_NAMES,
  type Batch,
  type StorageType,
} from '@lidmark/domain';
import { useCallback, useMemo, useState } from 'react';
import { CountRow } from '../../../src/components/stock/CountRow';
import { CountSheet } from '../../../src/components/stock/CountSheet';
import { getBatchId } from '../../../src/components/stock/ItemBatches';
import {
  AppText,
  Button,
  EmptyView,
  GroupedList,
  navigateBack,
  ProgressBar,
  ScreenLayout,
  SectionHeader,
  SegmentTabs,
} from '../../../src/components/ui';
import { useDispatch } from '../../../src/hooks/useDispatch';
import { useNow } from '../../../src/hooks/useNow';
import { useRow, useRows } from '../../../src/hooks/useRows';

const STORAGE_OPTIONS = (['chilled', 'frozen', 'ambient'] as const).map((value) => ({
  value,
  label: STORAGE_NAMES[value],
}));

/** Each count is saved as it is entered, so an interrupted round loses nothing. */
export default function StockCountScreen() {
  const dispatch = useDispatch();
  const allBatches = useRows('batches');
  const now = useNow();
  const [storage, setStorage] = useState<StorageType>('chilled');
  const [editedBatchId, setEditedBatchId] = useState<string | null>(null);
  const editedBatch = useRow('batches', editedBatchId);

  const batches = useMemo(
    () => listCountBatches(allBatches, storage, now),
    [allBatches, storage, now],
  );
  const sections = useMemo(() => [{ key: 'count', items: batches }], [batches]);
  const countedCount = useMemo(
    () => batches.filter((batch) => isRecentlyCounted(batch, now)).length,
    [batches, now],
  );
  const isComplete = countedCount === batches.length;

  const handleCount = useCallback(
    (batchId: string, remaining: number) =>
      dispatch({ type: 'batch.count', payload: { batchId, remaining } }),
    [dispatch],
  );
  const renderItem = useCallback(
    (batch: Batch) => <CountRow batch={batch} onEdit={setEditedBatchId} onCount={handleCount} />,
    [handleCount],
  );

  return (
    <ScreenLayout
      title="Stock count"
      isScrollable={false}
      footer={
        countedCount > 0 && (
          <Button
            label={isComplete ? 'Done' : 'Finish later'}
            variant={isComplete ? 'primary' : 'secondary'}
            onPress={navigateBack}
          />
        )
      }
    >
      <SegmentTabs options={STORAGE_OPTIONS} value={storage} onChange={setStorage} />
      {batches.length > 0 && (
        <>
          <SectionHeader title={`${countedCount} of ${batches.length} counted`} />
          <ProgressBar
            progress={countedCount / batches.length}
            tone={isComplete ? 'success' : 'neutral'}
            accessibilityLabel="Batches counted"
          />
        </>
      )}
      <GroupedList
        key={storage}
        sections={sections}
        getKey={getBatchId}
        renderItem={renderItem}
        header={
          batches.length > 0 ? (
            <AppText variant="caption" color="textSecondary">
              Tick what’s right, or tap a batch to change it. Each one saves straight away.
            </AppText>
          ) : undefined
        }
        empty={
          <EmptyView
            illustration="stock"
            title={`No ${storage} stock to count`}
            message="Choose another storage type above. Expired food isn’t counted."
          />
        }
      />
      {editedBatch && isBatchOpen(editedBatch) && (
        <CountSheet
          batch={editedBatch}
          onCount={handleCount}
          onClose={() => setEditedBatchId(null)}
        />
      )}
    </ScreenLayout>
  );
}
