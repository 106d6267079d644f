const SLOTS_PER_PAGE = 256;
/** A copy starts a new index when the shared one has more than this many ids for each row. */
const MAX_IDS_PER_ROW = 2;

/** A slot is empty when its row was deleted, or exists only in another copy. */
type Page<Row> = (Row | undefined)[];

/** An edited row is in both: its old object is removed and its new one is added. */
export interface TableChanges<Row> {
  removedRows: ReadonlySet<Row>;
  addedRows: readonly Row[];
}

/**
 * A map of rows by id that is cheap to copy, and to compare with its copies. Copying a `Map` hashes
 * every key again, which takes most of a frame for 50,000 rows without a JIT. Copies of this table
 * share one append-only index from id to slot, and each page of slots until one of them changes it.
 */
export class RowTable<Row extends { id: string }> implements ReadonlyMap<string, Row> {
  size = 0;
  private slotIndexById = new Map<string, number>();
  private pages: (Page<Row> | undefined)[] = [];
  /** The pages that no other copy has, by index. */
  private unsharedPages: (Page<Row> | undefined)[] = [];
  private cachedRows: readonly Row[] | undefined;

  /** Returns a table with the rows of `source`. Changing either leaves the other as it is. */
  static copyTable<Row extends { id: string }>(source: ReadonlyMap<string, Row>): RowTable<Row> {
    const table = new RowTable<Row>();
    if (source instanceof RowTable && source.slotIndexById.size <= MAX_IDS_PER_ROW * source.size) {
      table.slotIndexById = source.slotIndexById;
      table.pages = source.pages.slice();
      table.size = source.size;
      source.unsharedPages = [];
    } else {
      source.forEach((row) => table.putRow(row));
    }
    return table;
  }

  /** Reads only the pages that differ. Returns null for two tables that do not share an index. */
  static diffTables<Row extends { id: string }>(
    previous: ReadonlyMap<string, Row>,
    next: ReadonlyMap<string, Row>,
  ): TableChanges<Row> | null {
    const changes = { removedRows: new Set<Row>(), addedRows: [] as Row[] };
    if (previous === next) return changes;
    if (!(previous instanceof RowTable && next instanceof RowTable)) return null;
    if (previous.slotIndexById !== next.slotIndexById) return null;

    const pageCount = Math.max(previous.pages.length, next.pages.length);
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
      const previousPage: Page<Row> | undefined = previous.pages[pageIndex];
      const nextPage: Page<Row> | undefined = next.pages[pageIndex];
      if (previousPage === nextPage) continue;
      for (let offset = 0; offset < SLOTS_PER_PAGE; offset += 1) {
        const previousRow = previousPage?.[offset];
        const nextRow = nextPage?.[offset];
        if (previousRow === nextRow) continue;
        if (previousRow) changes.removedRows.add(previousRow);
        if (nextRow) changes.addedRows.push(nextRow);
      }
    }
    return changes;
  }

  putRow(row: Row): void {
    let slotIndex = this.slotIndexById.get(row.id);
    if (slotIndex === undefined) {
      slotIndex = this.slotIndexById.size;
      this.slotIndexById.set(row.id, slotIndex);
    }
    this.writeSlot(slotIndex, row);
  }

  deleteRow(id: string): void {
    const slotIndex = this.slotIndexById.get(id);
    if (slotIndex !== undefined) this.writeSlot(slotIndex, undefined);
  }

  get(id: string): Row | undefined {
    const slotIndex = this.slotIndexById.get(id);
    if (slotIndex === undefined) return undefined;
    const offset = slotIndex % SLOTS_PER_PAGE;
    return this.pages[(slotIndex - offset) / SLOTS_PER_PAGE]?.[offset];
  }

  has(id: string): boolean {
    return this.get(id) !== undefined;
  }

  values() {
    return this.listRows().values();
  }

  keys() {
    return this.listRows()
      .map((row) => row.id)
      .values();
  }

  entries() {
    return this.listRows()
      .map((row): [string, Row] => [row.id, row])
      .values();
  }

  [Symbol.iterator]() {
    return this.entries();
  }

  forEach(callback: (row: Row, id: string, table: ReadonlyMap<string, Row>) => void): void {
    this.listRows().forEach((row) => callback(row, row.id, this));
  }

  private writeSlot(slotIndex: number, row: Row | undefined): void {
    const offset = slotIndex % SLOTS_PER_PAGE;
    const pageIndex = (slotIndex - offset) / SLOTS_PER_PAGE;
    const page = (this.unsharedPages[pageIndex] ??= this.pages[pageIndex]?.slice() ?? []);
    this.pages[pageIndex] = page;
    this.size += (row ? 1 : 0) - (page[offset] ? 1 : 0);
    page[offset] = row;
    this.cachedRows = undefined;
  }

  private listRows(): readonly Row[] {
    if (!this.cachedRows) {
      const slots = ([] as Page<Row>).concat(...this.pages);
      this.cachedRows = (slots.length === this.size ? slots : slots.filter(Boolean)) as Row[];
    }
    return this.cachedRows;
  }
}
