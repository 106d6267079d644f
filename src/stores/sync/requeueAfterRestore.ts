import { getAcknowledgedEpoch } from '../../services/sync/queueEntry';
import type { SyncContext } from './SyncContext';

/** An organization's epoch changes only through a restore, so it is compared per organization. */
export function listOrganizationSiteIds({ session }: SyncContext, userId: string): Set<string> {
  const { accounts } = session.getState();
  const orgId = accounts.find((account) => account.user.id === userId)?.user.orgId;
  return new Set(
    accounts
      .filter((account) => account.user.orgId === orgId)
      .flatMap((account) => account.sites.map((site) => site.id)),
  );
}

/**
 * Makes every entry that was acknowledged in an epoch other than `epoch` pending again, since the
 * restored database may lack it. Resolves to whether there was any.
 */
export async function requeueAfterRestore(
  context: SyncContext,
  userId: string,
  epoch: string,
): Promise<boolean> {
  const siteIds = listOrganizationSiteIds(context, userId);
  const hasRequeued = await context.queue.getState().updateEntries((entry) => {
    const isFromOtherEpoch = (getAcknowledgedEpoch(entry) ?? epoch) !== epoch;
    return isFromOtherEpoch && siteIds.has(entry.mutation.siteId)
      ? { status: 'pending', isResend: true }
      : undefined;
  });
  if (hasRequeued) context.replica.getState().rebuildRows();
  return hasRequeued;
}
