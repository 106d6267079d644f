import { useStore } from 'zustand';
import { isPending } from '../services/sync/queueEntry';
import { useAppRuntime } from './useAppRuntime';
import { useUser } from './useSession';

/** The number of the signed-in user's changes that the server has not received. */
export function usePendingCount(): number {
  const userId = useUser().id;
  return useStore(
    useAppRuntime().queue,
    ({ entries }) =>
      entries.filter((entry) => isPending(entry) && entry.author.id === userId).length,
  );
}
