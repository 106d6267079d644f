import { groupByLineage, type Batch, type BatchLineage } from '@lidmark/domain';
import { useCallback, useMemo, type ReactElement } from 'react';
import type { DiscardStatus } from '../../hooks/useRecallDiscards';
import { GroupedList, type ListSection } from '../ui';
import { isOutstanding, RecallRow } from './RecallRow';

interface RecallEntry {
  batch: Batch;
  isSuccessor: boolean;
}

/** One outlined group for each lineage, all under one title. */
function buildSections(title: string, lineages: BatchLineage[]): ListSection<RecallEntry>[] {
  return lineages.map((lineage, lineageIndex) => ({
    key: lineage[0].id,
    title: lineageIndex === 0 ? title : undefined,
    items: lineage.map((batch, index) => ({ batch, isSuccessor: index > 0 })),
  }));
}

function getEntryKey({ batch }: RecallEntry): string {
  return batch.id;
}

interface RecallResultsProps {
  batches: readonly Batch[];
  statusByBatchId: ReadonlyMap<string, DiscardStatus>;
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
  onRefresh: () => Promise<void>;
}

export function RecallResults({ batches, statusByBatchId, ...listProps }: RecallResultsProps) {
  const sections = useMemo(() => {
    const lineages = groupByLineage(batches);
    const hasStock = (lineage: BatchLineage) =>
      lineage.some((batch) => isOutstanding(batch, statusByBatchId.get(batch.id)));
    return [
      ...buildSections('Still in the kitchen', lineages.filter(hasStock)),
      ...buildSections(
        'Used or discarded',
        lineages.filter((lineage) => !hasStock(lineage)),
      ),
    ];
  }, [batches, statusByBatchId]);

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
