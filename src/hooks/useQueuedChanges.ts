import { isManager } from '@lidmark/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { groupEntries, type QueuedChange } from '../services/sync/groupEntries';
import { isPending, type QueueEntry } from '../services/sync/queueEntry';
import { partitionPendingEntries } from '../services/sync/selectPush';
import { canAuthorUpload, type PendingPhoto } from '../stores/photoUploads';
import { listSenderIds } from '../stores/sync/QueuePusher';
import { useAppRuntime } from './useAppRuntime';
import { useAccount } from './useSession';

export type PendingChange = QueuedChange | PendingPhoto;

export interface QueuedChanges {
  /** Sent as soon as the server answers. */
  sendable: PendingChange[];
  /** Waiting for an author who cannot send, or for such an author's entry. */
  held: QueuedChange[];
  rejected: QueuedChange[];
  senderIds: ReadonlySet<string>;
}

export function getAuthorId(change: PendingChange): string {
  return 'entry' in change ? change.entry.author.id : change.userId;
}

/** A photo is part of its record's change, and one of its own once the record has been sent. */
function listSeparatePhotos(photos: readonly PendingPhoto[], entries: readonly QueueEntry[]) {
  if (photos.length === 0) return [];
  const attachedPhotoIds = new Set(
    entries
      .filter(isPending)
      .map(({ mutation: { payload } }) => ('photoId' in payload ? payload.photoId : null)),
  );
  return photos.filter(({ photoId }) => !attachedPhotoIds.has(photoId));
}

/**
 * The user's own changes, and their colleagues' pending ones at the user's sites. Only a manager
 * sees a colleague's held or rejected change, since nobody else can resolve it.
 */
export function useQueuedChanges(): QueuedChanges {
  const { queue, session, photoUploads } = useAppRuntime();
  const { user, sites } = useAccount();
  const entries = useStore(queue, (state) => state.entries);
  const photos = useStore(photoUploads.pendingPhotos, (state) => state.value);
  const accounts = useStore(session, (state) => state.accounts);

  return useMemo(() => {
    const isOwnSite = (siteId: string) => sites.some(({ id }) => id === siteId);
    const isVisible = ({ author, mutation }: QueueEntry) =>
      author.id === user.id || isOwnSite(mutation.siteId);
    const canResolve = (entry: QueueEntry) =>
      entry.author.id === user.id || (isManager(user) && isVisible(entry));
    const senderIds = listSenderIds({ accounts });
    const { sendable, held } = partitionPendingEntries(entries, senderIds);
    const rejected = entries.filter(({ state }) => state.status === 'rejected');
    const sendablePhotos = listSeparatePhotos(photos, entries).filter(
      (photo) => isOwnSite(photo.siteId) && canAuthorUpload(accounts, photo),
    );
    return {
      sendable: [...groupEntries(sendable.filter(isVisible)), ...sendablePhotos],
      held: groupEntries(held.filter(canResolve)),
      rejected: groupEntries(rejected.filter(canResolve)),
      senderIds,
    };
  }, [entries, photos, accounts, user, sites]);
}
