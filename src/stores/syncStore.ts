import { assertManager, hasErrorCode, MAX_CLOCK_SKEW_MS } from '@lidmark/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { NetworkError } from '../services/api/Api';
import type { AppServices } from '../services/AppServices';
import { StorageError } from '../services/storage/versionedJson';
import { isPending, isRetryable } from '../services/sync/queueEntry';
import { SyncScheduler } from '../services/sync/SyncScheduler';
import { getActiveAccount } from './sessionStore';
import type { StoredValueStore } from './storedValueStore';
import { listSenderIds } from './sync/QueuePusher';
import type { SyncContext } from './sync/SyncContext';
import { SyncCycle } from './sync/SyncCycle';

export type SyncFailure = 'offline' | 'server' | 'storage';

export interface SyncState {
  /** Why the last cycle failed; null when it succeeded. */
  failure: SyncFailure | null;
  scheduler: SyncScheduler;
  /** Sends the retryable entries among `mutationIds` again. */
  retryEntries(mutationIds: readonly string[]): Promise<void>;
  /** Removes the rejected entries among `mutationIds`. */
  dismissEntries(mutationIds: readonly string[]): Promise<void>;
  /** Rolls back pending entries whose author cannot send them. The active user must be a manager. */
  removeHeldEntries(mutationIds: readonly string[]): Promise<void>;
}

export type SyncStore = StoreApi<SyncState>;

interface Dependencies extends Omit<SyncContext, 'sendTimedRequest'> {
  services: AppServices;
  isClockWrong: StoredValueStore<boolean>;
  waitUntilReplicaOpen(): Promise<void>;
}

function classifyFailure(error: unknown): SyncFailure | null {
  if (hasErrorCode(error, 'disabled', 'unauthenticated')) return null; // The session has ended.
  if (error instanceof NetworkError || hasErrorCode(error, 'unavailable')) return 'offline';
  return error instanceof StorageError ? 'storage' : 'server';
}

export function createSyncStore(dependencies: Dependencies): SyncStore {
  const { services, session, queue, replica, isClockWrong } = dependencies;

  const cycle = new SyncCycle({
    session,
    queue,
    replica,
    async sendTimedRequest(sendRequest) {
      const sentAt = services.getCurrentTime();
      const response = await sendRequest();
      // The server read its clock at some point between sending and receiving.
      const isWrong =
        response.serverTime < sentAt - MAX_CLOCK_SKEW_MS ||
        response.serverTime > services.getCurrentTime() + MAX_CLOCK_SKEW_MS;
      await isClockWrong
        .getState()
        .updateValue(() => isWrong)
        // Full storage must neither disable the guard nor discard the response.
        .catch(() => isClockWrong.setState({ value: isWrong }));
      return response;
    },
  });

  return createStore((set, get) => ({
    failure: null,

    scheduler: new SyncScheduler(async () => {
      const failure = await dependencies
        .waitUntilReplicaOpen()
        .then(() => cycle.runCycle())
        .then(() => null, classifyFailure);
      set({ failure });
      return failure === null;
    }),

    async retryEntries(mutationIds) {
      await queue
        .getState()
        .updateEntries((entry) =>
          mutationIds.includes(entry.mutation.id) && isRetryable(entry)
            ? { status: 'pending' }
            : undefined,
        );
      replica.getState().rebuildRows();
      get().scheduler.requestSync();
    },

    async dismissEntries(mutationIds) {
      await queue
        .getState()
        .updateEntries(({ mutation, state }) =>
          mutationIds.includes(mutation.id) && state.status === 'rejected' ? null : undefined,
        );
    },

    async removeHeldEntries(mutationIds) {
      const account = getActiveAccount(session.getState());
      if (!account) return;
      assertManager(account.user);
      const senderIds = listSenderIds(session.getState());
      await queue.getState().updateEntries((entry) => {
        const isHeld = isPending(entry) && !senderIds.has(entry.author.id);
        return isHeld && mutationIds.includes(entry.mutation.id) ? null : undefined;
      });
      replica.getState().rebuildRows();
      get().scheduler.requestSync();
    },
  }));
}
