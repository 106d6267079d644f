import type { QueueEntry } from './queueEntry';

/** One action as the user sees it. Printing a new batch queues two entries, and is one change. */
export interface QueuedChange {
  entry: QueueEntry;
  /** The author's `batch.recordPrint` entries for the batch that `entry` creates. */
  printEntries: QueueEntry[];
}

export function groupEntries(entries: readonly QueueEntry[]): QueuedChange[] {
  const changes: QueuedChange[] = [];
  const creationsByBatchId = new Map<string, QueuedChange>();
  entries.forEach((entry) => {
    const { mutation, author } = entry;
    const creation =
      mutation.type === 'batch.recordPrint' && creationsByBatchId.get(mutation.payload.batchId);
    if (creation && creation.entry.author.id === author.id) {
      creation.printEntries.push(entry);
      return;
    }
    const change: QueuedChange = { entry, printEntries: [] };
    changes.push(change);
    if ('labelCode' in mutation.payload) creationsByBatchId.set(mutation.payload.batchId, change);
  });
  return changes;
}

export function listMutationIds({ entry, printEntries }: QueuedChange): string[] {
  return [entry, ...printEntries].map(({ mutation }) => mutation.id);
}
