import type { CapturedPhoto, PhotoFiles } from '../../src/services/device/interfaces';

/** Stores the data URIs that `FakeCamera` returns, without resizing them. */
export class MemoryPhotoFiles implements PhotoFiles {
  readonly urisByPhotoId = new Map<string, string>();

  async saveCompressedPhoto(photoId: string, photo: CapturedPhoto): Promise<void> {
    this.urisByPhotoId.set(photoId, photo.uri);
  }

  getPhotoUri(photoId: string): string | null {
    return this.urisByPhotoId.get(photoId) ?? null;
  }

  async readPhoto(photoId: string): Promise<Uint8Array> {
    const uri = this.getPhotoUri(photoId);
    if (uri === null) throw new Error(`No photo is stored for photoId ${photoId}`);
    const base64 = uri.slice(uri.indexOf(',') + 1);
    return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  }

  async deletePhoto(photoId: string): Promise<void> {
    this.urisByPhotoId.delete(photoId);
  }
}
