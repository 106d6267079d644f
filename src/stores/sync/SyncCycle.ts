import { hasErrorCode } from '@lidmark/domain';
import { NetworkError } from '../../services/api/Api';
import { StorageError } from '../../services/storage/versionedJson';
import { getSyncTarget } from '../sessionStore';
import { pullReplica, type PullResult } from './pullReplica';
import { QueuePusher } from './QueuePusher';
import type { SyncContext } from './SyncContext';

/** One round of sync: push the queue, pull the open replica, and refresh stale accounts. */
export class SyncCycle {
  private readonly pusher: QueuePusher;
  /** Accounts are also refreshed once per app start, which renews the sites' UTC offsets. */
  private readonly staleUserIds: Set<string>;

  constructor(private readonly context: SyncContext) {
    this.pusher = new QueuePusher(context);
    this.staleUserIds = new Set(context.session.getState().accounts.map(({ user }) => user.id));
  }

  async runCycle(): Promise<void> {
    try {
      await this.pusher.pushQueue();
    } catch (error) {
      // A push that the server or storage refuses must not block other people's changes.
      if (!(error instanceof NetworkError)) await this.pullChanges();
      throw error;
    }
    const result = await this.pullChanges();
    if (result?.hasRequeuedEntries) await this.runCycle();
  }

  private async pullChanges(): Promise<PullResult | null> {
    const result = await this.pullOpenSite();
    await this.refreshStaleAccounts();
    if (result && !result.isStored) throw new StorageError('Storing the pulled rows failed');
    return result;
  }

  private markAccountsStale(): void {
    for (const { user } of this.context.session.getState().accounts) this.staleUserIds.add(user.id);
  }

  private async pullOpenSite(): Promise<PullResult | null> {
    const { session, replica } = this.context;
    const target = getSyncTarget(session.getState(), replica.getState().site?.id);
    if (!target) {
      // With no pull to report the account version, only the accounts themselves show a change.
      this.markAccountsStale();
      return null;
    }
    const { account, site } = target;
    if (replica.getState().site?.id !== site.id) return null;

    try {
      const result = await pullReplica(this.context, account.user.id, site.id);
      if (result && result.accountVersion !== account.version) this.markAccountsStale();
      return result;
    } catch (error) {
      if (!hasErrorCode(error, 'site_forbidden', 'password_change_required')) throw error;
      this.markAccountsStale();
      return null;
    }
  }

  private async refreshStaleAccounts(): Promise<void> {
    const { session } = this.context;
    for (const { user } of session.getState().accounts) {
      if (!this.staleUserIds.has(user.id)) continue;
      try {
        await session.getState().refreshAccount(user.id);
      } catch (error) {
        // These refusals have already removed the account from the device.
        if (!hasErrorCode(error, 'disabled', 'unauthenticated')) throw error;
      }
      this.staleUserIds.delete(user.id);
    }
  }
}
