import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../services/storage/interfaces';
import { parseVersionedJson, writeVersionedJson } from '../services/storage/versionedJson';
import { createSerialQueue } from '../utils/serialQueue';

const KEY_PREFIX = 'value/';

export interface StoredValueState<Value> {
  value: Value;
  /** Stores the new value before showing it; rejects with `StorageError` and changes nothing. */
  updateValue(update: (value: Value) => Value): Promise<void>;
}

export type StoredValueStore<Value> = StoreApi<StoredValueState<Value>>;

export interface StoredValues {
  /** Returns the same store for every call with the same `key`. */
  getStore<Value>(key: string, defaultValue: Value): StoredValueStore<Value>;
}

function createStoredValueStore<Value>(
  storage: KeyValueStorage,
  storageKey: string,
  initialValue: Value,
): StoredValueStore<Value> {
  const runSerially = createSerialQueue();
  return createStore((set, get) => ({
    value: initialValue,
    updateValue: (update) =>
      runSerially(async () => {
        const value = update(get().value);
        if (value === get().value) return;
        await writeVersionedJson(storage, storageKey, value);
        set({ value });
      }),
  }));
}

/** Reads every small device-local value up front, so that screens get them synchronously. */
export async function loadStoredValues(storage: KeyValueStorage): Promise<StoredValues> {
  const storageKeys = (await storage.listKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const texts = await storage.getItems(storageKeys);
  const storesByKey = new Map<string, unknown>();

  return {
    getStore<Value>(key: string, defaultValue: Value) {
      if (!storesByKey.has(key)) {
        const storageKey = KEY_PREFIX + key;
        const value = parseVersionedJson<Value>(texts[storageKeys.indexOf(storageKey)]);
        storesByKey.set(key, createStoredValueStore(storage, storageKey, value ?? defaultValue));
      }
      return storesByKey.get(key) as StoredValueStore<Value>;
    },
  };
}
