import { hasErrorCode, LIMITS, type MutationResult } from '@lidmark/domain';
import {
  getAcknowledgedEpoch,
  type QueueEntry,
  type QueueEntryState,
} from '../../services/sync/queueEntry';
import { listSendableEntries, selectPush } from '../../services/sync/selectPush';
import type { SessionState } from '../sessionStore';
import { listOrganizationSiteIds, requeueAfterRestore } from './requeueAfterRestore';
import type { SyncContext } from './SyncContext';

const MAX_SERVER_ERROR_COUNT = 3;

/** The users whose entries the server would accept now. */
export function listSenderIds({ accounts }: Pick<SessionState, 'accounts'>): Set<string> {
  return new Set(
    accounts.filter(({ user }) => !user.mustChangePassword).map(({ user }) => user.id),
  );
}

function toEntryState(result: MutationResult, epoch: string, serverTime: number): QueueEntryState {
  return result.outcome === 'applied'
    ? { status: 'acknowledged', epoch, acknowledgedAt: serverTime }
    : { status: 'rejected', code: result.code };
}

/** Sends the pending entries in order, each with its author's token. */
export class QueuePusher {
  private readonly serverErrorCounts = new Map<string, number>();

  constructor(private readonly context: SyncContext) {}

  /** Rejects when the rest of the queue has to wait for a later cycle. */
  async pushQueue(): Promise<void> {
    const { session, queue } = this.context;
    let maxCount: number = LIMITS.mutationsPerPush;
    for (;;) {
      const senderIds = listSenderIds(session.getState());
      const sendable = listSendableEntries(queue.getState().entries, senderIds);
      const entries = selectPush(sendable, maxCount);
      const [firstEntry] = entries;
      if (!firstEntry) return;
      const authorId = firstEntry.author.id;

      try {
        await this.pushEntries(authorId, entries);
      } catch (error) {
        if (hasErrorCode(error, 'server_error', 'invalid_request', 'payload_too_large')) {
          // Halving the request isolates the mutation that the server cannot process.
          if (entries.length > 1) maxCount = Math.ceil(entries.length / 2);
          else if (await this.rejectAfterRepeatedErrors(firstEntry))
            maxCount = LIMITS.mutationsPerPush;
          else throw error;
          continue;
        }
        if (hasErrorCode(error, 'password_change_required')) {
          await session.getState().refreshAccount(authorId);
        }
        // Entries of an author who can no longer send are held, and the others go ahead.
        if (listSenderIds(session.getState()).has(authorId)) throw error;
      }
    }
  }

  private findKnownEpoch(authorId: string): string | undefined {
    const siteIds = listOrganizationSiteIds(this.context, authorId);
    const entry = this.context.queue
      .getState()
      .entries.find((entry) => getAcknowledgedEpoch(entry) && siteIds.has(entry.mutation.siteId));
    return entry && getAcknowledgedEpoch(entry);
  }

  private async pushEntries(authorId: string, entries: readonly QueueEntry[]): Promise<void> {
    const { session, queue, replica, sendTimedRequest } = this.context;
    const body = {
      epoch: this.findKnownEpoch(authorId),
      mutations: entries.map((entry) => entry.mutation),
    };
    const { epoch, serverTime, results } = await sendTimedRequest(() =>
      session.getState().authorizedApi.callRoute(authorId, 'pushMutations', { body }),
    );
    if (await requeueAfterRestore(this.context, authorId, epoch)) return;
    if (results.length !== entries.length) {
      throw new Error(`Push of ${entries.length} mutations returned ${results.length} results`);
    }

    const resultsById = new Map(results.map((result) => [result.id, result]));
    await queue.getState().updateEntries(({ mutation }) => {
      const result = resultsById.get(mutation.id);
      return result && toEntryState(result, epoch, serverTime);
    });
    if (results.some((result) => result.outcome === 'rejected')) replica.getState().rebuildRows();
  }

  /** Resolves to whether the entry was moved to "Not saved". */
  private async rejectAfterRepeatedErrors({ author, mutation }: QueueEntry): Promise<boolean> {
    // An empty push succeeds only on a healthy server, so an outage is not blamed on the entry.
    await this.pushEntries(author.id, []);
    const errorCount = (this.serverErrorCounts.get(mutation.id) ?? 0) + 1;
    this.serverErrorCounts.set(mutation.id, errorCount);
    if (errorCount < MAX_SERVER_ERROR_COUNT) return false;

    this.serverErrorCounts.delete(mutation.id);
    await this.context.queue
      .getState()
      .updateEntries((entry) =>
        entry.mutation.id === mutation.id
          ? { status: 'rejected', code: 'server_error' }
          : undefined,
      );
    this.context.replica.getState().rebuildRows();
    return true;
  }
}
