import {
  createRowMaps,
  HOUR_MS,
  MINUTE_MS,
  TABLE_NAMES,
  type PullResponse,
  type ReadonlyRowMaps,
  type Site,
} from '@lidmark/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../services/storage/interfaces';
import { overlayEntries } from '../services/sync/overlayEntries';
import { deleteReplicasExcept, SiteReplica } from '../services/sync/SiteReplica';
import { createSerialQueue } from '../utils/serialQueue';
import type { QueueStore } from './queueStore';

const PRUNE_INTERVAL_MS = HOUR_MS;
const IDLE_SAVE_INTERVAL_MS = MINUTE_MS;

/** `unstored` rows are in memory only. A page is `skipped` when its site or cursor is not open. */
type MergeOutcome = 'stored' | 'unstored' | 'skipped';

export interface ReplicaState {
  /** The site that `rows` belongs to; null until its replica has been read from storage. */
  site: Site | null;
  /** What the screens show: the server's rows with the unconfirmed queue entries on top. */
  rows: ReadonlyRowMaps;
  /** The rows as last pulled. A dispatch does not change them. */
  serverRows: ReadonlyRowMaps;
  cursor: string | undefined;
  /** Server time of the last complete pull; null until the first sync has finished. */
  syncedAt: number | null;
  /** From 0 to 1, during the first sync. */
  downloadProgress: number;
  /** Opens the replica of `site`, if given, and deletes those outside `accessibleSiteIds`. */
  openSite(site: Site | undefined, accessibleSiteIds: ReadonlySet<string>): Promise<void>;
  mergePage(siteId: string, since: string | undefined, page: PullResponse): Promise<MergeOutcome>;
  /** Recomputes `rows` after queue entries were confirmed, rejected or requeued. */
  rebuildRows(): void;
}

export type ReplicaStore = StoreApi<ReplicaState>;

function calculateDownloadProgress({ rows, position }: SiteReplica): number {
  const rowCount = TABLE_NAMES.reduce((count, table) => count + rows[table].size, 0);
  return position.totalRowCount === 0 ? 0 : Math.min(rowCount / position.totalRowCount, 1);
}

export function createReplicaStore(storage: KeyValueStorage, queue: QueueStore): ReplicaStore {
  const runSerially = createSerialQueue();
  const closedState = {
    site: null,
    rows: createRowMaps(),
    serverRows: createRowMaps(),
    cursor: undefined,
    syncedAt: null,
    downloadProgress: 0,
  };
  let replica: SiteReplica | null = null;
  let savedRows: ReadonlyRowMaps | null = null;
  let savedAt = 0;
  let prunedAt = 0;

  return createStore((set, get) => {
    function publishReplica(source: SiteReplica, site: Site, hasNewRows: boolean): void {
      set({
        site,
        rows: hasNewRows ? overlayEntries(source.rows, queue.getState().entries, site) : get().rows,
        serverRows: source.rows,
        cursor: source.getCursor(),
        syncedAt: source.position.syncedAt,
        downloadProgress: calculateDownloadProgress(source),
      });
    }

    return {
      ...closedState,

      openSite: (site, accessibleSiteIds) =>
        runSerially(async () => {
          if (site && site.id !== replica?.siteId) {
            const nextReplica = new SiteReplica(storage, site.id);
            await nextReplica.load();
            replica = nextReplica;
            prunedAt = 0;
          }
          if (replica && !accessibleSiteIds.has(replica.siteId)) {
            replica = null;
            set(closedState);
          }
          if (replica && site) publishReplica(replica, site, site.id !== get().site?.id);
          await deleteReplicasExcept(storage, accessibleSiteIds);
        }),

      mergePage: (siteId, since, page) =>
        runSerially(async () => {
          const { site, cursor } = get();
          if (!replica || site?.id !== siteId || cursor !== since) return 'skipped';
          const previousRows = replica.rows;
          replica.mergePage(page);
          if (!page.hasMore && page.serverTime - prunedAt > PRUNE_INTERVAL_MS) {
            replica.pruneRows(page.serverTime);
            prunedAt = page.serverTime;
          }
          publishReplica(replica, site, replica.rows !== previousRows);
          // A poll that brought no rows only moves the cursor, which is safe to store late.
          if (replica.rows !== savedRows || page.serverTime - savedAt > IDLE_SAVE_INTERVAL_MS) {
            try {
              await replica.save();
            } catch {
              return 'unstored';
            }
            savedRows = replica.rows;
            savedAt = page.serverTime;
          }
          return 'stored';
        }),

      rebuildRows() {
        const { site } = get();
        if (replica && site?.id === replica.siteId) publishReplica(replica, site, true);
      },
    };
  });
}
