import type { PickedFile, SharedFile } from '../../src/services/device/interfaces';
import type { MemoryStorage } from '../fakes/MemoryStorage';

export function downloadFile({ name, mimeType, bytes }: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function openFileDialog(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise((resolve) => {
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      if (!file) return resolve(null);
      const readBytes = async () => new Uint8Array(await file.arrayBuffer());
      resolve({ name: file.name, byteCount: file.size, readBytes });
    };
    input.click();
  });
}

/** Keeps `storage` across reloads of this browser tab. */
export function persistStorage(storage: MemoryStorage, storageKey: string): void {
  const savedEntries = JSON.parse(sessionStorage.getItem(storageKey) ?? '[]') as [string, string][];
  for (const [key, value] of savedEntries) storage.entries.set(key, value);
  storage.subscribe(() => sessionStorage.setItem(storageKey, JSON.stringify([...storage.entries])));
}
