import { formatCount, type RecallSearch } from '@lidmark/domain';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useRecallDiscards } from '../../hooks/useRecallDiscards';
import { useRecallMatches } from '../../hooks/useRecallMatches';
import { showToast } from '../../utils/showToast';
import { AppText, Button, EmptyView, LoadingPlaceholder, navigateBack, ScreenLayout } from '../ui';
import { RecallBanners } from './RecallBanners';
import { RecallDiscardSheet } from './RecallDiscardSheet';
import { RecallResults } from './RecallResults';
import { isOutstanding } from './RecallRow';
import { RECALL_FIELD_NAMES } from './RecallSearchScreen';

export function RecallResultsScreen({ search }: { search: RecallSearch }) {
  const { batches, isLoading, error, hasMore, loadMore, refreshMatches } = useRecallMatches(search);
  const { statusByBatchId, discardBatches } = useRecallDiscards();
  const [isConfirming, setIsConfirming] = useState(false);
  const outstanding = batches.filter((batch) =>
    isOutstanding(batch, statusByBatchId.get(batch.id)),
  );
  const pendingCount = batches.filter(({ id }) => statusByBatchId.get(id) === 'pending').length;
  const rejectedCount = outstanding.filter(({ id }) => statusByBatchId.has(id)).length;
  const batchCountText = formatCount(outstanding.length, 'batch', 'batches');

  // The confirmation waits for a refresh, during which the user can leave and matches can close.
  const canConfirm = useIsFocused() && outstanding.length > 0;
  if (isConfirming && !canConfirm) setIsConfirming(false);

  // Once the discards are sent, the server shows any successor that raced them on another device.
  const hadPendingRef = useRef(false);
  useEffect(() => {
    if (hadPendingRef.current && pendingCount === 0) void refreshMatches();
    hadPendingRef.current = pendingCount > 0;
  }, [pendingCount, refreshMatches]);

  async function handleDiscardPress() {
    if (!error) await refreshMatches();
    setIsConfirming(true);
  }

  async function handleConfirm() {
    if (!(await discardBatches(outstanding))) return;
    setIsConfirming(false);
    showToast({ message: `${batchCountText} marked as recalled` });
  }

  const discardButton = (
    <Button
      label={`Discard ${batchCountText}`}
      variant="danger"
      icon="trash-outline"
      onPress={handleDiscardPress}
    />
  );
  const listFooter = hasMore ? (
    <Button label="Show older batches" variant="dashed" onPress={loadMore} />
  ) : (
    <AppText variant="caption" color="textSecondary" align="center">
      Batches made on a phone that is still offline aren’t listed yet.
    </AppText>
  );

  return (
    <ScreenLayout
      title="Recall"
      subtitle={`${RECALL_FIELD_NAMES[search.field]}: ${search.text}`}
      isScrollable={false}
      footer={!isLoading && outstanding.length > 0 && discardButton}
    >
      {isLoading ? (
        <LoadingPlaceholder />
      ) : (
        <RecallResults
          batches={batches}
          statusByBatchId={statusByBatchId}
          onRefresh={refreshMatches}
          header={
            <RecallBanners
              searchError={error}
              pendingCount={pendingCount}
              rejectedCount={rejectedCount}
              onRetry={refreshMatches}
            />
          }
          footer={listFooter}
          empty={
            <EmptyView
              illustration="search"
              title={error ? 'No match on this phone' : `No batch matches “${search.text}”`}
              message="The code or supplier may not have been entered on delivery, so search by item too."
              action={{ label: 'Change search', onPress: navigateBack }}
            />
          }
        />
      )}
      {isConfirming && (
        <RecallDiscardSheet
          batches={outstanding}
          isIncomplete={error !== null}
          onConfirm={handleConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ScreenLayout>
  );
}
