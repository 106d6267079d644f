import { isManager } from '@lidmark/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { QueueEntry } from '../services/sync/queueEntry';
import { partitionPendingEntries } from '../services/sync/selectPush';
import { listSenderIds } from '../stores/sync/QueuePusher';
import { useAppRuntime } from './useAppRuntime';
import { useAccount } from './useSession';

export interface VisibleQueue {
  /** Sent as soon as the server answers. */
  sendable: QueueEntry[];
  /** Waiting for an author who cannot send, or for such an author's entry. */
  held: QueueEntry[];
  rejected: QueueEntry[];
  senderIds: ReadonlySet<string>;
}

/**
 * The user's own entries, and their colleagues' pending ones at the user's sites. Only a manager
 * sees a colleague's held or rejected entry, since nobody else can resolve it.
 */
export function useQueueEntries(): VisibleQueue {
  const { queue, session } = useAppRuntime();
  const { user, sites } = useAccount();
  const entries = useStore(queue, (state) => state.entries);
  const accounts = useStore(session, (state) => state.accounts);

  return useMemo(() => {
    const isOwn = (entry: QueueEntry) => entry.author.id === user.id;
    const isAtOwnSite = (entry: QueueEntry) => sites.some(({ id }) => id === entry.mutation.siteId);
    const canResolve = (entry: QueueEntry) =>
      isOwn(entry) || (isManager(user) && isAtOwnSite(entry));
    const senderIds = listSenderIds({ accounts });
    const { sendable, held } = partitionPendingEntries(entries, senderIds);
    return {
      sendable: sendable.filter((entry) => isOwn(entry) || isAtOwnSite(entry)),
      held: held.filter(canResolve),
      rejected: entries.filter((entry) => entry.state.status === 'rejected' && canResolve(entry)),
      senderIds,
    };
  }, [entries, accounts, user, sites]);
}
