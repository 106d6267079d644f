import { MINUTE_MS } from '@lidmark/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppServices } from '../services/AppServices';
import type { Unsubscribe } from '../services/device/interfaces';

interface ClockState {
  /** The device's time at the last tick. */
  now: number;
  /** Ticks at the start of each minute and on foreground. */
  startTicking(): Unsubscribe;
}

export type ClockStore = StoreApi<ClockState>;

/** The one tick that drives every countdown and expiry on screen. */
export function createClockStore(services: AppServices): ClockStore {
  return createStore((set) => ({
    now: services.getCurrentTime(),

    startTicking() {
      let timeoutId: ReturnType<typeof setTimeout> | undefined;
      function handleTick(): void {
        const now = services.getCurrentTime();
        set({ now });
        clearTimeout(timeoutId);
        timeoutId = setTimeout(handleTick, MINUTE_MS - (now % MINUTE_MS));
      }
      handleTick();
      const unsubscribe = services.lifecycle.subscribe(handleTick);
      return () => {
        clearTimeout(timeoutId);
        unsubscribe();
      };
    },
  }));
}
