import { listExpiredBatches, type Batch } from '@lidmark/domain';
import { useLocalSearchParams } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { DiscardExpiredSheet } from '../../../src/components/stock/DiscardExpiredSheet';
import { ExpiredBatchRow } from '../../../src/components/stock/ExpiredBatchRow';
import { getBatchId } from '../../../src/components/stock/ItemBatches';
import { formatBatchCount } from '../../../src/components/stock/stockText';
import {
  Button,
  EmptyView,
  GroupedList,
  navigateBack,
  ScreenLayout,
} from '../../../src/components/ui';
import { useNow } from '../../../src/hooks/useNow';
import { useRows } from '../../../src/hooks/useRows';

export default function ExpiredStockScreen() {
  const { itemId } = useLocalSearchParams<{ itemId?: string }>();
  const allBatches = useRows('batches');
  const now = useNow();
  const batches = useMemo(
    () => listExpiredBatches(allBatches, now).filter((batch) => !itemId || batch.itemId === itemId),
    [allBatches, now, itemId],
  );
  const sections = useMemo(() => [{ key: 'expired', items: batches }], [batches]);
  // A batch that expires while the screen is open joins the list unselected.
  const [selectedIds, setSelectedIds] = useState(() => new Set(batches.map(getBatchId)));
  const [idsToConfirm, setIdsToConfirm] = useState<ReadonlySet<string> | null>(null);
  // A batch that a colleague closes meanwhile drops out of the open confirmation.
  const batchesToConfirm = batches.filter(({ id }) => idsToConfirm?.has(id));
  const selectedBatches = batches.filter(({ id }) => selectedIds.has(id));
  const isAllSelected = selectedBatches.length === batches.length;

  const handleToggle = useCallback((batchId: string) => {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(batchId)) nextIds.add(batchId);
      return nextIds;
    });
  }, []);

  const renderItem = useCallback(
    (batch: Batch) => (
      <ExpiredBatchRow
        batch={batch}
        isSelected={selectedIds.has(batch.id)}
        onToggle={handleToggle}
      />
    ),
    [selectedIds, handleToggle],
  );

  return (
    <ScreenLayout
      title="Expired"
      isScrollable={false}
      headerAction={
        batches.length > 1 && (
          <Button
            label={isAllSelected ? 'Select none' : 'Select all'}
            variant="text"
            isCompact
            onPress={() => setSelectedIds(new Set(isAllSelected ? [] : batches.map(getBatchId)))}
          />
        )
      }
      footer={
        batches.length > 0 && (
          <Button
            label={
              selectedBatches.length > 0
                ? `Discard ${formatBatchCount(selectedBatches.length)}`
                : 'Select what to discard'
            }
            icon="trash-outline"
            variant="danger"
            isDisabled={selectedBatches.length === 0}
            onPress={() => setIdsToConfirm(selectedIds)}
          />
        )
      }
    >
      <GroupedList
        sections={sections}
        getKey={getBatchId}
        renderItem={renderItem}
        empty={
          <EmptyView
            illustration="done"
            title="No expired food left"
            message="There is nothing here to throw away."
            action={{ label: 'Done', onPress: navigateBack }}
          />
        }
      />
      {batchesToConfirm.length > 0 && (
        <DiscardExpiredSheet batches={batchesToConfirm} onClose={() => setIdsToConfirm(null)} />
      )}
    </ScreenLayout>
  );
}
