import { useStoredValue } from './useStoredValue';

/** Whether this device keeps its screen on while the app is open. */
export function useKeepAwakeSetting() {
  return useStoredValue('keepsScreenAwake', false);
}
