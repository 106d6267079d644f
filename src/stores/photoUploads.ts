import { generateId, hasErrorCode, type Account } from '@lidmark/domain';
import type { AppServices } from '../services/AppServices';
import type { CapturedPhoto } from '../services/device/interfaces';
import { SyncScheduler } from '../services/sync/SyncScheduler';
import type { SessionStore } from './sessionStore';
import type { StoredValues } from './storedValueStore';

export interface PendingPhoto {
  photoId: string;
  siteId: string;
  /** The photo is only ever sent with this user's token. */
  userId: string;
}

interface Dependencies {
  services: Pick<AppServices, 'photoFiles'>;
  session: SessionStore;
  storedValues: StoredValues;
}

export function canAuthorUpload(accounts: readonly Account[], photo: PendingPhoto): boolean {
  return accounts.some(
    ({ user, sites }) => user.id === photo.userId && sites.some(({ id }) => id === photo.siteId),
  );
}

export function createPhotoUploads({ services, session, storedValues }: Dependencies) {
  const { photoFiles } = services;
  const pendingPhotos = storedValues.getStore<PendingPhoto[]>('pendingPhotos', []);
  // Uploads have their own scheduler, so that a slow one never delays the mutation queue.
  const scheduler = new SyncScheduler(uploadPendingPhotos);

  /** Compresses `photo`, stores it for upload and returns its new id. */
  async function enqueuePhoto(photo: CapturedPhoto, owner: Omit<PendingPhoto, 'photoId'>) {
    const photoId = generateId();
    await photoFiles.saveCompressedPhoto(photoId, photo);
    await pendingPhotos.getState().updateValue((photos) => [...photos, { ...owner, photoId }]);
    scheduler.requestSync();
    return photoId;
  }

  async function uploadPhoto({ photoId, siteId, userId }: PendingPhoto): Promise<void> {
    try {
      if (photoFiles.getPhotoUri(photoId) !== null) {
        await session.getState().authorizedApi.callRoute(userId, 'uploadPhoto', {
          query: { id: photoId, siteId },
          body: await photoFiles.readPhoto(photoId),
        });
        await photoFiles.deletePhoto(photoId);
      }
    } catch (error) {
      // Sending these again cannot succeed. The file stays, so this phone still shows the photo.
      if (!hasErrorCode(error, 'invalid_file', 'payload_too_large', 'already_exists')) throw error;
    }
    await pendingPhotos
      .getState()
      .updateValue((photos) => photos.filter((photo) => photo.photoId !== photoId));
  }

  /** Resolves to false when an upload failed. One failure does not stop the others. */
  async function uploadPendingPhotos(): Promise<boolean> {
    let hasFailure = false;
    for (const photo of pendingPhotos.getState().value) {
      if (!canAuthorUpload(session.getState().accounts, photo)) continue;
      await uploadPhoto(photo).catch(() => {
        hasFailure = true;
      });
    }
    return !hasFailure;
  }

  return { pendingPhotos, scheduler, enqueuePhoto };
}
