import { groupByLineage, isBatchOpen, type Batch, type BatchLineage } from '@lidmark/domain';
import { useCallback, useMemo, type ReactElement } from 'react';
import type { DiscardStatus } from '../../hooks/useRecallDiscards';
import { GroupedList, type ListSection } from '../ui';
import { isOutstanding, RecallRow } from './RecallRow';

interface RecallEntry {
  batch: Batch;
  parent: Batch | undefined;
}

type StatusByBatchId = ReadonlyMap<string, DiscardStatus>;

const SECTION_TITLES = {
  inStock: 'Still in the kitchen',
  recalled: 'Recalled: take off the shelves',
  finished: 'Used or discarded',
};

function getSectionTitle(lineage: BatchLineage, statusByBatchId: StatusByBatchId): string {
  if (lineage.some((batch) => isOutstanding(batch, statusByBatchId.get(batch.id)))) {
    return SECTION_TITLES.inStock;
  }
  // An open batch that is not outstanding has a discard in the queue.
  const isRecalled = (batch: Batch) => isBatchOpen(batch) || batch.discardReason === 'recalled';
  return lineage.some(isRecalled) ? SECTION_TITLES.recalled : SECTION_TITLES.finished;
}

/** One outlined group for each lineage. Only the first group under a title shows it. */
function buildSections(
  batches: readonly Batch[],
  statusByBatchId: StatusByBatchId,
): ListSection<RecallEntry>[] {
  const lineages = groupByLineage(batches);
  return Object.values(SECTION_TITLES).flatMap((title) =>
    lineages
      .filter((lineage) => getSectionTitle(lineage, statusByBatchId) === title)
      .map((lineage, lineageIndex) => ({
        key: lineage[0].id,
        title: lineageIndex === 0 ? title : undefined,
        items: lineage.map((batch) => ({
          batch,
          parent: lineage.find(({ id }) => id === batch.parentId),
        })),
      })),
  );
}

function getEntryKey({ batch }: RecallEntry): string {
  return batch.id;
}

interface RecallResultsProps {
  batches: readonly Batch[];
  statusByBatchId: StatusByBatchId;
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
  onRefresh: () => Promise<void>;
}

export function RecallResults({ batches, statusByBatchId, ...listProps }: RecallResultsProps) {
  const sections = useMemo(
    () => buildSections(batches, statusByBatchId),
    [batches, statusByBatchId],
  );

  const renderEntry = useCallback(
    (entry: RecallEntry) => (
      <RecallRow {...entry} discardStatus={statusByBatchId.get(entry.batch.id)} />
    ),
    [statusByBatchId],
  );

  return (
    <GroupedList {...listProps} sections={sections} getKey={getEntryKey} renderItem={renderEntry} />
  );
}
