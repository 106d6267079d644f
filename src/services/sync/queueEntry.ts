import { isTransientRejection, type Actor, type ErrorCode, type Mutation } from '@lidmark/domain';

export type QueueEntryState =
  /** Waiting to be pushed. With `isResend`, the server had applied it before a restore. */
  | { status: 'pending'; isResend?: true }
  /** Applied by the server; the replica shows it once a later pull completes. */
  | { status: 'acknowledged'; epoch: string; acknowledgedAt: number }
  /** In the replica. Kept for 7 days, to be resent if the server is restored from a backup. */
  | { status: 'confirmed'; epoch: string; acknowledgedAt: number }
  /** Rolled back, and listed under "Not saved" until dismissed. */
  | { status: 'rejected'; code: ErrorCode };

export interface QueueEntry {
  mutation: Mutation;
  /** The entry is only ever sent with this user's token. */
  author: Actor;
  /** The storage value that holds the entry. */
  chunkIndex: number;
  state: QueueEntryState;
}

export function isPending(entry: QueueEntry): boolean {
  return entry.state.status === 'pending';
}

export function isResend({ state }: QueueEntry): boolean {
  return state.status === 'pending' && state.isResend === true;
}

/**
 * True while the screens show the entry's effect on top of the server's rows. A resend can be days
 * old, so showing it could undo a later edit that the backup holds.
 */
export function isOverlaid(entry: QueueEntry): boolean {
  return (isPending(entry) && !isResend(entry)) || entry.state.status === 'acknowledged';
}

/** The server stores no outcome for these rejections, so sending the entry again can succeed. */
export function isRetryable({ state }: QueueEntry): boolean {
  return (
    state.status === 'rejected' &&
    (state.code === 'server_error' || isTransientRejection(state.code))
  );
}

export function getAcknowledgedEpoch({ state }: QueueEntry): string | undefined {
  return 'epoch' in state ? state.epoch : undefined;
}
