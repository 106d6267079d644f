export interface Cursor {
  epoch: string;
  siteId: string;
  /** The phone has every row up to this version. */
  version: number;
  /** The organization's version when the first sync began. The window applies up to it. */
  firstSyncVersion: number;
}

const CURSOR_PATTERN = /^([\da-f-]{36})_([\da-f-]{36})_(\d{1,15})_(\d{1,15})$/;

export function formatCursor({ epoch, siteId, version, firstSyncVersion }: Cursor): string {
  return [epoch, siteId, version, firstSyncVersion].join('_');
}

/** Returns null for a malformed cursor. */
export function parseCursor(text: string): Cursor | null {
  const [, epoch, siteId, version, firstSyncVersion] = CURSOR_PATTERN.exec(text) ?? [];
  if (!epoch || !siteId) return null;
  return { epoch, siteId, version: Number(version), firstSyncVersion: Number(firstSyncVersion) };
}
