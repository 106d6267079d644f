import { DAY_MS, type PullResponse } from '@lidmark/domain';
import { requeueAfterRestore } from './requeueAfterRestore';
import type { SyncContext } from './SyncContext';

const ACKNOWLEDGED_RETENTION_MS = 7 * DAY_MS;

/** Call after a complete pull that began after the last push, which therefore shows its effects. */
async function confirmEntries(context: SyncContext, siteId: string, serverTime: number) {
  const hasChanged = await context.queue.getState().updateEntries(({ state, mutation }) => {
    if (state.status === 'pending' || state.status === 'rejected') return undefined;
    if (serverTime - state.acknowledgedAt > ACKNOWLEDGED_RETENTION_MS) return null;
    const isNowInReplica = state.status === 'acknowledged' && mutation.siteId === siteId;
    return isNowInReplica ? { ...state, status: 'confirmed' } : undefined;
  });
  if (hasChanged) context.replica.getState().rebuildRows();
}

export interface PullResult {
  accountVersion: string;
  /** True when a restore made entries pending again. */
  hasRequeuedEntries: boolean;
  /** False when storage refused the rows, which are then shown from memory. */
  isStored: boolean;
}

/** Pulls every page of the open replica. Resolves to null when the user left the site meanwhile. */
export async function pullReplica(
  context: SyncContext,
  userId: string,
  siteId: string,
): Promise<PullResult | null> {
  const { session, replica, sendTimedRequest } = context;
  let hasRequeuedEntries = false;
  let isStored: boolean;
  let page: PullResponse;
  do {
    const since = replica.getState().cursor;
    page = await sendTimedRequest(() =>
      session
        .getState()
        .authorizedApi.callRoute(userId, 'pullChanges', { query: { siteId, since } }),
    );
    if (await requeueAfterRestore(context, userId, page.epoch)) hasRequeuedEntries = true;
    const outcome = await replica.getState().mergePage(siteId, since, page);
    if (outcome === 'skipped') return null;
    isStored = outcome === 'stored';
  } while (page.hasMore);

  // After a restart, only the overlay can show an entry whose rows were not stored.
  if (isStored) await confirmEntries(context, siteId, page.serverTime);
  return { accountVersion: page.accountVersion, hasRequeuedEntries, isStored };
}
