export function usePhotoUploads(): void {}
