import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { FilePicker, FileSharing, SharedFile } from './interfaces';

const UNIFORM_TYPE_IDENTIFIERS: Record<SharedFile['mimeType'], string> = {
  'text/csv': 'public.comma-separated-values-text',
  'application/pdf': 'com.adobe.pdf',
};

export const phoneFileSharing: FileSharing = {
  async shareFile({ name, mimeType, bytes }) {
    // The file stays in the cache: on Android the receiving app reads it after shareAsync resolves.
    const file = new File(Paths.cache, name.replace(/[^\w.-]+/g, '-'));
    file.create({ overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] });
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
};

export const phoneFilePicker: FilePicker = {
  async pickFile() {
    // No type filter: Android's document providers report CSV under several unrelated MIME types.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
  },
};
