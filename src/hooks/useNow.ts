import { getSiteDate } from '@lidmark/domain';
import { useStore } from 'zustand';
import { useAppRuntime } from './useAppRuntime';
import { useSite } from './useSession';

/** The time of the shared minute tick, for display. Actions use `services.getCurrentTime()`. */
export function useNow(): number {
  return useStore(useAppRuntime().clock, (state) => state.now);
}

/** The site's date as `YYYY-MM-DD`. It re-renders only at midnight. */
export function useToday(): string {
  const site = useSite();
  return useStore(useAppRuntime().clock, (state) => getSiteDate(state.now, site));
}
