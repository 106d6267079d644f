/**
 * A map of rows by id that is cheap to copy. Copying a `Map` hashes every key again, which takes
 * most of a frame for 50,000 rows without a JIT. Copies of this table share one append-only index
 * from id to array slot, so a copy duplicates only the array.
 */
export class RowTable<Row extends { id: string }> implements ReadonlyMap<string, Row> {
  size = 0;
  private slotIndexById = new Map<string, number>();
  /** A slot is empty when its row was deleted, or exists only in another copy. */
  private slots: (Row | undefined)[] = [];

  /** Returns a table with the rows of `source`. Changing either leaves the other as it is. */
  static copyTable<Row extends { id: string }>(source: ReadonlyMap<string, Row>): RowTable<Row> {
    const table = new RowTable<Row>();
    if (source instanceof RowTable) {
      table.slotIndexById = source.slotIndexById;
      table.slots = source.slots.slice();
      table.size = source.size;
    } else {
      source.forEach((row) => table.putRow(row));
    }
    return table;
  }

  putRow(row: Row): void {
    let slotIndex = this.slotIndexById.get(row.id);
    if (slotIndex === undefined) {
      slotIndex = this.slotIndexById.size;
      this.slotIndexById.set(row.id, slotIndex);
    }
    if (!this.slots[slotIndex]) this.size += 1;
    this.slots[slotIndex] = row;
  }

  deleteRow(id: string): void {
    const slotIndex = this.slotIndexById.get(id);
    if (slotIndex === undefined || !this.slots[slotIndex]) return;
    this.slots[slotIndex] = undefined;
    this.size -= 1;
  }

  get(id: string): Row | undefined {
    const slotIndex = this.slotIndexById.get(id);
    return slotIndex === undefined ? undefined : this.slots[slotIndex];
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

  private listRows(): readonly Row[] {
    const isFull = this.size === this.slots.length;
    return (isFull ? this.slots : this.slots.filter(Boolean)) as Row[];
  }
}
