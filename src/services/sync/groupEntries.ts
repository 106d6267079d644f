import type { QueueEntry } from './queueEntry';

/** One action as the user sees it. Printing a new batch queues two entries, and is one change. */
export interface QueuedChange {
  entry: QueueEntry;
  /** The author's `batch.recordPrint` entries for the batch that `entry` creates. */
  printEntries: QueueEntry[];
}

/** Groups entries into changes, as they are added in queue order. */
export class ChangeList {
  private readonly changes: QueuedChange[] = [];
  private readonly creationIndexByBatchId = new Map<string, number>();

  addEntry(entry: QueueEntry): void {
    const { mutation, author } = entry;
    if (mutation.type === 'batch.recordPrint') {
      const index = this.creationIndexByBatchId.get(mutation.payload.batchId) ?? -1;
      const creation = this.changes[index];
      if (creation?.entry.author.id === author.id) {
        // A new object, since an earlier result of `listChanges` holds the old one.
        this.changes[index] = { ...creation, printEntries: [...creation.printEntries, entry] };
        return;
      }
    }
    if ('labelCode' in mutation.payload) {
      this.creationIndexByBatchId.set(mutation.payload.batchId, this.changes.length);
    }
    this.changes.push({ entry, printEntries: [] });
  }

  listChanges(): QueuedChange[] {
    return this.changes.slice();
  }
}

export function listMutationIds({ entry, printEntries }: QueuedChange): string[] {
  return [entry, ...printEntries].map(({ mutation }) => mutation.id);
}
