import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../services/storage/interfaces';
import { readVersionedJson, writeVersionedJson } from '../services/storage/versionedJson';
import { createSerialQueue } from '../utils/serialQueue';

interface StoredValueState<Value> {
  value: Value;
  /** Stores the new value before showing it; rejects with `StorageError` and changes nothing. */
  updateValue(update: (value: Value) => Value): Promise<void>;
}

export type StoredValueStore<Value> = StoreApi<StoredValueState<Value>>;

/** Loads a store of one small JSON value that is kept on the device. */
export async function loadStoredValueStore<Value>(
  storage: KeyValueStorage,
  key: string,
  defaultValue: Value,
): Promise<StoredValueStore<Value>> {
  const runSerially = createSerialQueue();
  const storedValue = await readVersionedJson<Value>(storage, key);
  return createStore((set, get) => ({
    value: storedValue ?? defaultValue,
    updateValue: (update) =>
      runSerially(async () => {
        const value = update(get().value);
        if (value === get().value) return;
        await writeVersionedJson(storage, key, value);
        set({ value });
      }),
  }));
}
