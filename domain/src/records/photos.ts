import { DomainError, LIMITS } from '../common';

const START_OF_IMAGE = 0xffd8;
const MARKER_PREFIX = 0xff;
/** Markers C0 to CF start a frame, except these three, which share the range. */
const NON_FRAME_MARKERS = [0xc4, 0xc8, 0xcc];
/** Marker, segment length, sample precision, height and width. */
const FRAME_HEADER_BYTES = 9;

function isFrameMarker(marker: number): boolean {
  return marker >= 0xc0 && marker <= 0xcf && !NON_FRAME_MARKERS.includes(marker);
}

/** Reads the frame header. Returns `null` when `bytes` is not a JPEG. */
function readJpegSize(bytes: Uint8Array): { width: number; height: number } | null {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  if (view.byteLength < 2 || view.getUint16(0) !== START_OF_IMAGE) return null;
  let offset = 2;
  while (offset + FRAME_HEADER_BYTES <= view.byteLength) {
    if (view.getUint8(offset) !== MARKER_PREFIX) return null;
    const marker = view.getUint8(offset + 1);
    if (isFrameMarker(marker)) {
      return { height: view.getUint16(offset + 5), width: view.getUint16(offset + 7) };
    }
    const isPaddingByte = marker === MARKER_PREFIX;
    offset += isPaddingByte ? 1 : 2 + view.getUint16(offset + 2);
  }
  return null;
}

export function assertValidPhoto(bytes: Uint8Array): void {
  const size = readJpegSize(bytes);
  if (!size || size.width === 0 || size.height === 0) {
    throw new DomainError('invalid_file', 'The body is not a JPEG image');
  }
  if (Math.max(size.width, size.height) > LIMITS.photoPixels) {
    throw new DomainError(
      'payload_too_large',
      `The photo is ${size.width} x ${size.height} px; the limit is ${LIMITS.photoPixels} px a side`,
    );
  }
}

/** A repeated upload succeeds and changes nothing, unless the id belongs to another site. */
export function assertPhotoSite(photoId: string, storedSiteId: string | undefined, siteId: string) {
  if (storedSiteId !== siteId) {
    throw new DomainError('already_exists', `Photo id ${photoId} is in use outside site ${siteId}`);
  }
}
