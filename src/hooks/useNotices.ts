import { listNotices, type Notice } from '@lidmark/domain';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { runAction } from '../utils/runAction';
import { useAppRuntime } from './useAppRuntime';
import { useUser } from './useSession';
import { useStoredValue } from './useStoredValue';

// Far more than the notices that one user collects within a replica's window.
const MAX_DISMISSAL_COUNT = 1000;

function useDismissedEventIds() {
  return useStoredValue<string[]>(`dismissedNotices/${useUser().id}`, []);
}

/** The user's notices for the current site. They change only with a pull, never with a tap. */
export function useNotices(): Notice[] {
  const userId = useUser().id;
  const batches = useStore(useAppRuntime().replica, (state) => state.serverRows.batches);
  const dismissedEventIds = useDismissedEventIds().value;
  const notices = useMemo(() => listNotices(batches, userId), [batches, userId]);
  return useMemo(
    () => notices.filter(({ event }) => !dismissedEventIds.includes(event.id)),
    [notices, dismissedEventIds],
  );
}

export function useDismissNotice(): (notice: Notice) => Promise<boolean> {
  const { updateValue } = useDismissedEventIds();
  return useCallback(
    ({ event }) =>
      runAction(() => updateValue((ids) => [...ids, event.id].slice(-MAX_DISMISSAL_COUNT))),
    [updateValue],
  );
}
