import {
  applyMutation,
  RowTable,
  TABLE_NAMES,
  type Actor,
  type Mutation,
  type ReadonlyRowMaps,
  type Row,
  type RowChanges,
  type RowReference,
  type SiteZone,
  type TableName,
} from '@lidmark/domain';

/**
 * Copy-on-write changes to row maps. An untouched table keeps its identity, so that selectors
 * memoized on it do not run again.
 */
export class RowDraft {
  rows: ReadonlyRowMaps;
  private readonly copiedTables = new Map<TableName, RowTable<Row>>();

  constructor(baseRows: ReadonlyRowMaps) {
    this.rows = baseRows;
  }

  putRows(changes: RowChanges): void {
    for (const table of TABLE_NAMES) {
      const rows: Row[] = changes[table] ?? [];
      if (rows.length === 0) continue;
      const writableTable = this.getWritableTable(table);
      rows.forEach((row) => writableTable.putRow(row));
    }
  }

  deleteRows(references: readonly RowReference[]): void {
    for (const { table, id } of references) this.getWritableTable(table).deleteRow(id);
  }

  /** Throws `DomainError`, leaving the draft unchanged, when the mutation is rejected. */
  applyMutation(mutation: Mutation, actor: Actor, zone: SiteZone): void {
    const context = {
      actor,
      zone,
      rows: this.rows,
      now: mutation.occurredAt,
      // Only the server knows every code of the organization.
      claimLabelCode: (labelCode: string) => labelCode,
    };
    this.putRows(applyMutation(context, mutation));
  }

  private getWritableTable(table: TableName): RowTable<Row> {
    let rowsById = this.copiedTables.get(table);
    if (!rowsById) {
      rowsById = RowTable.copyTable<Row>(this.rows[table]);
      this.copiedTables.set(table, rowsById);
      this.rows = { ...this.rows, [table]: rowsById };
    }
    return rowsById;
  }
}
