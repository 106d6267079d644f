import type { RowReference, TableName } from '@lidmark/domain';

// Android fails to read a value over about 2 MB. These counts keep the largest rows well below it.
const ROWS_PER_CHUNK: Record<TableName, number> = {
  siteSettings: 1,
  items: 250,
  batches: 100,
  prepRuns: 25,
  shoppingLists: 5,
  schedules: 10,
  records: 100,
  coolingLogs: 25,
};

export interface ReplicaChunk {
  table: TableName;
  index: number;
  rowIds: string[];
}

/** Assigns each row to a storage value for life, and tracks which values need rewriting. */
export class ReplicaChunks {
  readonly chunks = new Set<ReplicaChunk>();
  readonly dirtyChunks = new Set<ReplicaChunk>();
  private readonly chunksByRowId = new Map<TableName, Map<string, ReplicaChunk>>();
  private readonly lastChunkByTable = new Map<TableName, ReplicaChunk>();
  private nextIndex = 0;

  /** Registers a chunk that was read from storage, or a new empty one. */
  addChunk(chunk: ReplicaChunk): ReplicaChunk {
    this.chunks.add(chunk);
    this.lastChunkByTable.set(chunk.table, chunk);
    this.nextIndex = Math.max(this.nextIndex, chunk.index + 1);
    return chunk;
  }

  markRowChanged({ table, id }: RowReference): void {
    const chunkByRowId = this.getChunkByRowId(table);
    let chunk = chunkByRowId.get(id);
    if (!chunk) {
      chunk = this.getChunkWithRoom(table);
      chunk.rowIds.push(id);
      chunkByRowId.set(id, chunk);
    }
    this.dirtyChunks.add(chunk);
  }

  markRowDeleted({ table, id }: RowReference): void {
    const chunkByRowId = this.getChunkByRowId(table);
    const chunk = chunkByRowId.get(id);
    if (!chunk) return;
    chunk.rowIds = chunk.rowIds.filter((rowId) => rowId !== id);
    chunkByRowId.delete(id);
    this.dirtyChunks.add(chunk);
  }

  /** Unregisters and returns the chunks that hold no rows. */
  takeEmptyChunks(): ReplicaChunk[] {
    const emptyChunks = [...this.dirtyChunks].filter((chunk) => chunk.rowIds.length === 0);
    for (const chunk of emptyChunks) {
      this.chunks.delete(chunk);
      this.dirtyChunks.delete(chunk);
    }
    return emptyChunks;
  }

  /** Built at a table's first change, which keeps the work out of the app's start. */
  private getChunkByRowId(table: TableName): Map<string, ReplicaChunk> {
    const builtIndex = this.chunksByRowId.get(table);
    if (builtIndex) return builtIndex;
    const chunkByRowId = new Map<string, ReplicaChunk>();
    for (const chunk of this.chunks) {
      if (chunk.table === table) chunk.rowIds.forEach((id) => chunkByRowId.set(id, chunk));
    }
    this.chunksByRowId.set(table, chunkByRowId);
    return chunkByRowId;
  }

  private getChunkWithRoom(table: TableName): ReplicaChunk {
    const chunk = this.lastChunkByTable.get(table);
    if (chunk && this.chunks.has(chunk) && chunk.rowIds.length < ROWS_PER_CHUNK[table])
      return chunk;
    return this.addChunk({ table, index: this.nextIndex, rowIds: [] });
  }
}
