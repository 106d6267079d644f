import { generateId, hasErrorCode } from '@lidmark/domain';
import type { CapturedPhoto, Unsubscribe } from '../services/device/interfaces';
import { SyncScheduler } from '../services/sync/SyncScheduler';
import type { AppRuntime } from './appRuntime';
import type { StoredValueStore } from './storedValueStore';

interface PendingPhoto {
  photoId: string;
  siteId: string;
  /** The photo is only ever sent with this user's token. */
  userId: string;
}

function getPendingPhotos(runtime: AppRuntime): StoredValueStore<PendingPhoto[]> {
  return runtime.storedValues.getStore<PendingPhoto[]>('pendingPhotos', []);
}

/** Compresses `photo`, stores it for upload and returns its new id. */
export async function enqueuePhoto(
  runtime: AppRuntime,
  photo: CapturedPhoto,
  owner: Omit<PendingPhoto, 'photoId'>,
): Promise<string> {
  const photoId = generateId();
  await runtime.services.photoFiles.saveCompressedPhoto(photoId, photo);
  await getPendingPhotos(runtime)
    .getState()
    .updateValue((photos) => [...photos, { ...owner, photoId }]);
  return photoId;
}

async function uploadPhoto(runtime: AppRuntime, { photoId, siteId, userId }: PendingPhoto) {
  const { photoFiles } = runtime.services;
  try {
    if (photoFiles.getPhotoUri(photoId) !== null) {
      await runtime.session.getState().authorizedApi.callRoute(userId, 'uploadPhoto', {
        query: { id: photoId, siteId },
        body: await photoFiles.readPhoto(photoId),
      });
      await photoFiles.deletePhoto(photoId);
    }
  } catch (error) {
    // Sending these again cannot succeed. The file stays, so this phone still shows the photo.
    if (!hasErrorCode(error, 'invalid_file', 'payload_too_large', 'already_exists')) throw error;
  }
  await getPendingPhotos(runtime)
    .getState()
    .updateValue((photos) => photos.filter((photo) => photo.photoId !== photoId));
}

function canAuthorUpload(runtime: AppRuntime, { userId, siteId }: PendingPhoto): boolean {
  return runtime.session
    .getState()
    .accounts.some(
      ({ user, sites }) => user.id === userId && sites.some(({ id }) => id === siteId),
    );
}

/** Resolves to false when an upload failed. One failure does not stop the others. */
async function uploadPendingPhotos(runtime: AppRuntime): Promise<boolean> {
  let hasFailure = false;
  for (const photo of getPendingPhotos(runtime).getState().value) {
    if (!canAuthorUpload(runtime, photo)) continue;
    await uploadPhoto(runtime, photo).catch(() => {
      hasFailure = true;
    });
  }
  return !hasFailure;
}

/** Uploads have their own scheduler, so that a slow one never delays the mutation queue. */
export function startPhotoUploads(runtime: AppRuntime): Unsubscribe {
  const scheduler = new SyncScheduler(() => uploadPendingPhotos(runtime));
  const stopScheduler = scheduler.start(runtime.services);
  const unsubscribe = getPendingPhotos(runtime).subscribe((state, previousState) => {
    if (state.value.length > previousState.value.length) scheduler.requestSync();
  });
  return () => {
    stopScheduler();
    unsubscribe();
  };
}
