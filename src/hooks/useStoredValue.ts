import { useStore } from 'zustand';
import type { StoredValueState } from '../stores/storedValueStore';
import { useAppRuntime } from './useAppRuntime';

/** A small JSON value that stays on this device. The first caller's `defaultValue` is kept. */
export function useStoredValue<Value>(key: string, defaultValue: Value): StoredValueState<Value> {
  return useStore(useAppRuntime().storedValues.getStore(key, defaultValue));
}
