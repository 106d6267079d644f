import type { KeyValueStorage } from './interfaces';

/** Raise it, and migrate in `parseVersionedJson`, when the shape of any stored value changes. */
export const STORAGE_FORMAT_VERSION = 1;

/** The device refused a write, usually because it is full. */
export class StorageError extends Error {
  override readonly name = 'StorageError';
}

export async function writeVersionedJson(
  storage: Pick<KeyValueStorage, 'setItem'>,
  key: string,
  value: unknown,
): Promise<void> {
  try {
    await storage.setItem(key, JSON.stringify({ formatVersion: STORAGE_FORMAT_VERSION, value }));
  } catch (error) {
    throw new StorageError(`Writing storage key ${key} failed`, { cause: error });
  }
}

/** Returns `undefined` when `text` is absent, damaged or in an unknown format version. */
export function parseVersionedJson<Value>(text: string | null | undefined): Value | undefined {
  if (!text) return undefined;
  try {
    const stored = JSON.parse(text) as { formatVersion: number; value: Value };
    return stored.formatVersion === STORAGE_FORMAT_VERSION ? stored.value : undefined;
  } catch {
    return undefined;
  }
}

export async function readVersionedJson<Value>(
  storage: Pick<KeyValueStorage, 'getItem'>,
  key: string,
): Promise<Value | undefined> {
  return parseVersionedJson<Value>(await storage.getItem(key));
}
