import { LIMITS } from '@lidmark/domain';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { PhotoFiles } from './interfaces';

const JPEG_QUALITY = 0.7;

/** In the document directory, because the system may empty the cache before the upload. */
function getPhotoFile(photoId: string): File {
  return new File(Paths.document, 'photos', `${photoId}.jpg`);
}

async function compressPhoto(uri: string): Promise<File> {
  const context = ImageManipulator.manipulate(uri);
  // Measured after decoding: the size that a camera reports can ignore the EXIF rotation.
  const original = await context.renderAsync();
  if (Math.max(original.width, original.height) > LIMITS.photoPixels) {
    const longerSide = original.width >= original.height ? 'width' : 'height';
    context.resize({ [longerSide]: LIMITS.photoPixels });
  }
  const resized = await context.renderAsync();
  try {
    const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return new File(result.uri);
  } finally {
    // Each holds a native bitmap of tens of megabytes, which the garbage collector does not see.
    for (const sharedObject of [original, resized, context]) sharedObject.release();
  }
}

export const phonePhotoFiles: PhotoFiles = {
  async saveCompressedPhoto(photoId, photo) {
    const destination = getPhotoFile(photoId);
    destination.parentDirectory.create({ idempotent: true });
    const compressedFile = await compressPhoto(photo.uri);
    await compressedFile.move(destination, { overwrite: true });
  },
  getPhotoUri(photoId) {
    const file = getPhotoFile(photoId);
    return file.exists ? file.uri : null;
  },
  readPhoto: (photoId) => getPhotoFile(photoId).bytes(),
  async deletePhoto(photoId) {
    const file = getPhotoFile(photoId);
    if (file.exists) file.delete();
  },
};
