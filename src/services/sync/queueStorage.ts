import type { KeyValueStorage } from '../storage/interfaces';
import { parseVersionedJson, writeVersionedJson } from '../storage/versionedJson';
import type { QueueEntry } from './queueEntry';

const KEY_PREFIX = 'queue/';

/** A chunk takes no more entries once it holds this many, which bounds the cost of an enqueue. */
export const ENTRIES_PER_CHUNK = 25;

export interface StoredQueue {
  entries: QueueEntry[];
  /** Unreadable chunks stay in storage until the user has been told. */
  unreadableChunkIndexes: number[];
  nextChunkIndex: number;
}

export async function readQueue(storage: KeyValueStorage): Promise<StoredQueue> {
  const chunkIndexes = (await storage.listKeys())
    .filter((key) => key.startsWith(KEY_PREFIX))
    .map((key) => Number(key.slice(KEY_PREFIX.length)))
    .sort((left, right) => left - right);
  const texts = await storage.getItems(chunkIndexes.map((index) => KEY_PREFIX + index));
  const chunks = texts.map((text) => parseVersionedJson<QueueEntry[]>(text));
  return {
    entries: chunks.flatMap((chunk) => chunk ?? []),
    unreadableChunkIndexes: chunkIndexes.filter((_index, position) => !chunks[position]),
    nextChunkIndex: (chunkIndexes.at(-1) ?? -1) + 1,
  };
}

/** Stores those of `entries` that belong to `chunkIndex`, in one atomic write. */
export async function writeQueueChunk(
  storage: KeyValueStorage,
  chunkIndex: number,
  entries: readonly QueueEntry[],
): Promise<void> {
  const chunk = entries.filter((entry) => entry.chunkIndex === chunkIndex);
  if (chunk.length === 0) await storage.removeItems([KEY_PREFIX + chunkIndex]);
  else await writeVersionedJson(storage, KEY_PREFIX + chunkIndex, chunk);
}
