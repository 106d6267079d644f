import type { SafetyRecord } from '@lidmark/domain';
import { toByteArray } from 'base64-js';
import { SAMPLE_PHOTO } from '../fakes/samplePhoto';

/** The sample photo, as the upload of each record that names a photo. */
export function listDemoPhotos(records: SafetyRecord[]) {
  const bytes = toByteArray(SAMPLE_PHOTO.uri.slice(SAMPLE_PHOTO.uri.indexOf(',') + 1));
  return records.flatMap(({ photoId, siteId, userId, at }) =>
    photoId === null ? [] : { id: photoId, siteId, uploadedBy: userId, uploadedAt: at, bytes },
  );
}
