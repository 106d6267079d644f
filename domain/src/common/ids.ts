import uuid from 'react-native-uuid';
// The v5 of react-native-uuid encodes its digest twice and so keeps only half of the bits.
import { v5 as createNameBasedUuid } from 'uuid';

export function generateId(): string {
  return uuid.v4();
}

/** Returns the same UUID on every device for the same `namespaceId` and `name`. */
export function deriveId(namespaceId: string, name: string): string {
  return createNameBasedUuid(name, namespaceId);
}
