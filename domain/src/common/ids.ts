import uuid from 'react-native-uuid';

export function generateId(): string {
  return uuid.v4();
}

/** Returns the same UUID on every device for the same `namespaceId` and `name`. */
export function deriveId(namespaceId: string, name: string): string {
  return String(uuid.v5(name, namespaceId));
}
