import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { QueuedChange } from '../services/sync/groupEntries';
import { isPending, type QueueEntry } from '../services/sync/queueEntry';
import { createChangeSelector } from '../services/sync/selectChanges';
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

/** The unsent changes and photos that the user may see. */
export function useQueuedChanges(): QueuedChanges {
  const { queue, session, photoUploads } = useAppRuntime();
  const { user, sites } = useAccount();
  const entries = useStore(queue, (state) => state.entries);
  const photos = useStore(photoUploads.pendingPhotos, (state) => state.value);
  const accounts = useStore(session, (state) => state.accounts);

  const senderIds = useMemo(() => listSenderIds({ accounts }), [accounts]);
  const selectChanges = useMemo(
    () => createChangeSelector({ user, sites }, senderIds),
    [user, sites, senderIds],
  );

  return useMemo(() => {
    const { sendable, held, rejected } = selectChanges(entries);
    const sendablePhotos = listSeparatePhotos(photos, entries).filter(
      (photo) => sites.some(({ id }) => id === photo.siteId) && canAuthorUpload(accounts, photo),
    );
    return { sendable: [...sendable, ...sendablePhotos], held, rejected, senderIds };
  }, [selectChanges, entries, photos, accounts, sites, senderIds]);
}
