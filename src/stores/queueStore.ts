import type { Actor, Mutation } from '@lidmark/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../services/storage/interfaces';
import type { QueueEntry, QueueEntryState } from '../services/sync/queueEntry';
import { ENTRIES_PER_CHUNK, readQueue, writeQueueChunk } from '../services/sync/queueStorage';
import { createSerialQueue } from '../utils/serialQueue';

/** Returns an entry's next state, `null` to remove it, or `undefined` to leave it. */
type EntryUpdate = (entry: QueueEntry) => QueueEntryState | null | undefined;

export interface QueueState {
  /** Every author's and site's entries, in the order in which they were made. */
  entries: readonly QueueEntry[];
  unreadableChunkCount: number;
  deleteUnreadableChunks(): Promise<void>;
  /** Stores all of `mutations` in one write, or rejects with `StorageError` and stores none. */
  enqueueMutations(mutations: readonly Mutation[], author: Actor): Promise<void>;
  /** Resolves to whether any entry changed. */
  updateEntries(update: EntryUpdate): Promise<boolean>;
}

export type QueueStore = StoreApi<QueueState>;

/** The state changes only after storage has accepted the change. */
export async function loadQueueStore(storage: KeyValueStorage): Promise<QueueStore> {
  const stored = await readQueue(storage);
  const runSerially = createSerialQueue();
  let openChunk = { index: stored.nextChunkIndex, entryCount: 0 };

  return createStore((set, get) => {
    return {
      entries: stored.entries,
      unreadableChunkCount: stored.unreadableChunkIndexes.length,

      async deleteUnreadableChunks() {
        for (const index of stored.unreadableChunkIndexes)
          await writeQueueChunk(storage, index, []);
        set({ unreadableChunkCount: 0 });
      },

      enqueueMutations: (mutations, author) =>
        runSerially(async () => {
          if (openChunk.entryCount >= ENTRIES_PER_CHUNK) {
            openChunk = { index: openChunk.index + 1, entryCount: 0 };
          }
          const newEntries = mutations.map((mutation): QueueEntry => {
            return { mutation, author, chunkIndex: openChunk.index, state: { status: 'pending' } };
          });
          const entries = get().entries.concat(newEntries);
          const entryCount = openChunk.entryCount + newEntries.length;
          // The open chunk's entries are the last ones, so a long queue is not searched for them.
          await writeQueueChunk(storage, openChunk.index, entries.slice(-entryCount));
          openChunk.entryCount = entryCount;
          set({ entries });
        }),

      updateEntries: (update) =>
        runSerially(async () => {
          const nextStates = new Map<QueueEntry, QueueEntryState | null>();
          for (const entry of get().entries) {
            const nextState = update(entry);
            if (nextState !== undefined) nextStates.set(entry, nextState);
          }
          const chunkIndexes = new Set([...nextStates.keys()].map((entry) => entry.chunkIndex));
          for (const chunkIndex of chunkIndexes) {
            const entries = get().entries.flatMap((entry) => {
              const state = entry.chunkIndex === chunkIndex ? nextStates.get(entry) : undefined;
              if (state === undefined) return entry;
              return state === null ? [] : { ...entry, state };
            });
            await writeQueueChunk(storage, chunkIndex, entries);
            set({ entries });
          }
          return nextStates.size > 0;
        }),
    };
  });
}
