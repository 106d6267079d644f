import type { QueueEntry } from './queueEntry';

/** One action as the user sees it. Printing a new batch queues two entries, and is one change. */
export interface QueuedChange {
  entry: QueueEntry;
  /** The author's `batch.recordPrint` entries for the batch that `entry` creates. */
  printEntries: QueueEntry[];
}

function getCreatedBatchId({ mutation }: QueueEntry): string | undefined {
  return 'labelCode' in mutation.payload ? mutation.payload.batchId : undefined;
}

export function groupEntries(entries: readonly QueueEntry[]): QueuedChange[] {
  const changes: QueuedChange[] = [];
  const creationsByBatchId = new Map<string, QueuedChange>();
  for (const entry of entries) {
    const { mutation, author } = entry;
    const creation =
      mutation.type === 'batch.recordPrint' && creationsByBatchId.get(mutation.payload.batchId);
    if (creation && creation.entry.author.id === author.id) {
      creation.printEntries.push(entry);
      continue;
    }
    const change: QueuedChange = { entry, printEntries: [] };
    changes.push(change);
    const batchId = getCreatedBatchId(entry);
    if (batchId) creationsByBatchId.set(batchId, change);
  }
  return changes;
}

export function listMutationIds({ entry, printEntries }: QueuedChange): string[] {
  return [entry, ...printEntries].map(({ mutation }) => mutation.id);
}
