import { formatCount, listMislabelledBatches, type ImportReview } from '@lidmark/domain';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useRows } from '../../hooks/useRows';
import { AlertBanner, Button, EmptyView, ScreenLayout, useAnnouncement } from '../ui';

export function DoneStep({ review: { added, changed, refused } }: { review: ImportReview }) {
  const batches = useRows('batches');
  const items = useRows('items');
  const batchCount = useMemo(() => {
    const changedItemIds = new Set(changed.map(({ itemId }) => itemId));
    return listMislabelledBatches(batches, items).filter(({ itemId }) => changedItemIds.has(itemId))
      .length;
  }, [batches, items, changed]);
  const title = `${formatCount(added.length + changed.length, 'item')} imported`;
  const outcomes = [
    added.length > 0 && `${added.length} added`,
    changed.length > 0 && `${changed.length} changed`,
    refused.length > 0 && `${formatCount(refused.length, 'row')} left out`,
  ];
  useAnnouncement(title);

  return (
    <ScreenLayout
      title="Import and export"
      footer={
        batchCount > 0 ? (
          <Button label="Correct the labels" onPress={() => router.replace('/allergen-warnings')} />
        ) : (
          <Button label="View catalog" onPress={() => router.dismissTo('/catalog')} />
        )
      }
    >
      {batchCount > 0 && (
        <AlertBanner
          title={`${formatCount(batchCount, 'batch needs', 'batches need')} a new label`}
          message="Food in stock has an allergen that its label doesn’t show."
        />
      )}
      <EmptyView illustration="done" title={title} message={outcomes.filter(Boolean).join(' · ')} />
    </ScreenLayout>
  );
}
