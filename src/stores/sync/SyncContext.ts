import type { QueueStore } from '../queueStore';
import type { ReplicaStore } from '../replicaStore';
import type { SessionStore } from '../sessionStore';

export interface SyncContext {
  session: SessionStore;
  queue: QueueStore;
  replica: ReplicaStore;
  /** Runs a sync request and compares the `serverTime` of its response with the device's clock. */
  sendTimedRequest<Response extends { serverTime: number }>(
    sendRequest: () => Promise<Response>,
  ): Promise<Response>;
}
