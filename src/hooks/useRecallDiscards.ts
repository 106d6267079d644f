import { buildRecallDiscards, type Batch } from '@lidmark/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { QueueEntry, QueueEntryState } from '../services/sync/queueEntry';
import { runAction } from '../utils/runAction';
import { useAppRuntime } from './useAppRuntime';
import { useUser } from './useSession';

export type DiscardStatus = QueueEntryState['status'];

function mapDiscardStatuses(entries: readonly QueueEntry[]): Map<string, DiscardStatus> {
  const statusByBatchId = new Map<string, DiscardStatus>();
  for (const { mutation, state } of entries) {
    if (mutation.type === 'batch.discard' && mutation.payload.reason === 'recalled') {
      statusByBatchId.set(mutation.payload.batchId, state.status);
    }
  }
  return statusByBatchId;
}

/** Discards recalled batches at any of the user's sites, and tracks each discard in the queue. */
export function useRecallDiscards() {
  const { dispatcher, queue } = useAppRuntime();
  const actor = useUser();
  const entries = useStore(queue, (state) => state.entries);
  const statusByBatchId = useMemo(() => mapDiscardStatuses(entries), [entries]);

  function discardBatches(batches: readonly Batch[]): Promise<boolean> {
    return runAction(async () => {
      for (const { siteId, intents } of buildRecallDiscards(batches)) {
        await dispatcher.dispatchMutations({ actor, siteId }, intents);
      }
    });
  }

  return { statusByBatchId, discardBatches };
}
