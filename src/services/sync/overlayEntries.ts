import { DomainError, type ReadonlyRowMaps, type Site } from '@lidmark/domain';
import { isOverlaid, type QueueEntry } from './queueEntry';
import { RowDraft } from './RowDraft';

/** Returns what the screens show: `serverRows` with the site's unconfirmed entries on top. */
export function overlayEntries(
  serverRows: ReadonlyRowMaps,
  entries: readonly QueueEntry[],
  site: Site,
): ReadonlyRowMaps {
  const draft = new RowDraft(serverRows);
  for (const entry of entries) {
    if (entry.mutation.siteId !== site.id || !isOverlaid(entry)) continue;
    try {
      draft.applyMutation(entry.mutation, entry.author, site);
    } catch (error) {
      // Either the server's rows already show the entry, or the server will reject it too.
      if (!(error instanceof DomainError)) throw error;
    }
  }
  return draft.rows;
}
