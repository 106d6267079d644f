import {
  createRowMaps,
  listRowsOutsideWindow,
  TABLE_NAMES,
  type PullResponse,
  type ReadonlyRowMaps,
  type Row,
  type TableName,
} from '@lidmark/domain';
import type { KeyValueStorage } from '../storage/interfaces';
import {
  parseVersionedJson,
  readVersionedJson,
  writeVersionedJson,
} from '../storage/versionedJson';
import { ReplicaChunks } from './ReplicaChunks';
import { RowDraft } from './RowDraft';

const KEY_PREFIX = 'replica/';

export interface ReplicaPosition {
  cursor: string | undefined;
  /** The server's time at the last pull that reached the end; null during a first sync. */
  syncedAt: number | null;
  totalRowCount: number;
}

interface Manifest extends ReplicaPosition {
  chunks: { table: TableName; index: number }[];
}

const INITIAL_POSITION: ReplicaPosition = { cursor: undefined, syncedAt: null, totalRowCount: 0 };

async function deleteKeys(storage: KeyValueStorage, shouldDelete: (key: string) => boolean) {
  const keys = (await storage.listKeys()).filter(shouldDelete);
  // Manifests go first, so that an interrupted deletion leaves no cursor without its rows.
  const manifestKeys = keys.filter((key) => key.endsWith('/manifest'));
  if (manifestKeys.length > 0) await storage.removeItems(manifestKeys);
  if (keys.length > 0) await storage.removeItems(keys);
}

export function deleteReplicasExcept(storage: KeyValueStorage, siteIds: ReadonlySet<string>) {
  return deleteKeys(
    storage,
    (key) => key.startsWith(KEY_PREFIX) && !siteIds.has(key.split('/')[1] ?? ''),
  );
}

/** Returns those of `siteIds` whose first sync has finished on this device. */
export async function listDownloadedSiteIds(storage: KeyValueStorage, siteIds: readonly string[]) {
  const texts = await storage.getItems(siteIds.map((siteId) => `${KEY_PREFIX}${siteId}/manifest`));
  return siteIds.filter((_siteId, index) => parseVersionedJson<Manifest>(texts[index])?.syncedAt);
}

/**
 * The server's rows for one site, in memory and in storage. `save` writes the changed chunks and
 * then the manifest with the cursor, so after a crash the next pull repeats whatever is missing.
 */
export class SiteReplica {
  rows: ReadonlyRowMaps = createRowMaps();
  position = INITIAL_POSITION;
  private chunks = new ReplicaChunks();
  private hasObsoleteStorage = false;
  private bufferedPages: PullResponse[] = [];

  constructor(
    private readonly storage: KeyValueStorage,
    readonly siteId: string,
  ) {}

  /** An unreadable replica loads as empty, which makes the next pull a first sync. */
  async load(): Promise<void> {
    try {
      await this.readStoredRows();
    } catch {
      this.reset();
    }
  }

  /** The `since` of the next pull. */
  getCursor(): string | undefined {
    return this.bufferedPages.at(-1)?.cursor ?? this.position.cursor;
  }

  /** A complete replica stays in use until the last page of the one that replaces it arrives. */
  mergePage(page: PullResponse): void {
    if (page.isReset) this.bufferedPages = [];
    this.bufferedPages.push(page);
    const isReloading = this.position.syncedAt !== null && this.bufferedPages[0]?.isReset;
    if (isReloading && page.hasMore) return;
    for (const bufferedPage of this.bufferedPages.splice(0)) this.applyPage(bufferedPage);
  }

  /** `serverTime` decides the window, so that a wrong device clock cannot drop rows. */
  pruneRows(serverTime: number): void {
    const references = listRowsOutsideWindow(this.rows, serverTime);
    const draft = new RowDraft(this.rows);
    draft.deleteRows(references);
    this.rows = draft.rows;
    for (const reference of references) this.chunks.markRowDeleted(reference);
  }

  async save(): Promise<void> {
    if (this.hasObsoleteStorage) {
      await deleteKeys(this.storage, (key) => key.startsWith(this.getKey('')));
      this.hasObsoleteStorage = false;
    }
    const emptyChunks = this.chunks.takeEmptyChunks();
    for (const chunk of this.chunks.dirtyChunks) {
      const rows = chunk.rowIds.map((id) => this.rows[chunk.table].get(id));
      await writeVersionedJson(this.storage, this.getChunkKey(chunk), rows);
      this.chunks.dirtyChunks.delete(chunk);
    }
    const chunks = [...this.chunks.chunks].map(({ table, index }) => ({ table, index }));
    const manifest: Manifest = { ...this.position, chunks };
    await writeVersionedJson(this.storage, this.getKey('manifest'), manifest);
    if (emptyChunks.length > 0) {
      await this.storage.removeItems(emptyChunks.map((chunk) => this.getChunkKey(chunk)));
    }
  }

  private applyPage(page: PullResponse): void {
    if (page.isReset) this.reset();
    const draft = new RowDraft(this.rows);
    draft.putRows(page.rows);
    this.rows = draft.rows;
    for (const table of TABLE_NAMES) {
      for (const { id } of page.rows[table]) this.chunks.markRowChanged({ table, id });
    }
    this.position = {
      cursor: page.cursor,
      syncedAt: page.hasMore ? this.position.syncedAt : page.serverTime,
      totalRowCount: page.totalRowCount ?? this.position.totalRowCount,
    };
  }

  private getKey(name: string): string {
    return `${KEY_PREFIX}${this.siteId}/${name}`;
  }

  private getChunkKey({ table, index }: Manifest['chunks'][number]): string {
    return this.getKey(`${table}/${index}`);
  }

  private reset(): void {
    this.rows = createRowMaps();
    this.position = INITIAL_POSITION;
    this.chunks = new ReplicaChunks();
    this.hasObsoleteStorage = true;
  }

  private async readStoredRows(): Promise<void> {
    const manifest = await readVersionedJson<Manifest>(this.storage, this.getKey('manifest'));
    if (!manifest) return;
    const { chunks, ...position } = manifest;
    const texts = await this.storage.getItems(chunks.map((chunk) => this.getChunkKey(chunk)));
    const draft = new RowDraft(createRowMaps());
    chunks.forEach((chunk, chunkPosition) => {
      const rows = parseVersionedJson<Row[]>(texts[chunkPosition]);
      if (!rows) throw new Error(`Replica chunk ${this.getChunkKey(chunk)} is unreadable`);
      draft.putRows({ [chunk.table]: rows });
      this.chunks.addChunk({ ...chunk, rowIds: rows.map((row) => row.id) });
    });
    this.rows = draft.rows;
    this.position = position;
  }
}
