import { useEffect } from 'react';
import { startPhotoUploads } from '../stores/photoUploads';
import { useAppRuntime } from './useAppRuntime';

/** Uploads the device's pending photos while the caller is mounted. */
export function usePhotoUploads(): void {
  const runtime = useAppRuntime();
  useEffect(() => startPhotoUploads(runtime), [runtime]);
}
