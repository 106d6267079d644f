import { RowTable } from '@lidmark/domain';
import fc from 'fast-check';

type Row = { id: string };

export function createRowTable<TableRow extends Row>(rows: TableRow[]): RowTable<TableRow> {
  return RowTable.copyTable(new Map(rows.map((row) => [row.id, row])));
}

/**
 * Generates 12 versions of a table, each a copy of the one before with a few of `rows` put or
 * deleted. Rows with the same id are versions of one row.
 */
export function generateTableVersions<TableRow extends Row>(rows: TableRow[]) {
  const edit = fc.record({
    row: fc.constantFrom(...rows),
    type: fc.constantFrom('put', 'put', 'put', 'delete'),
  });
  return fc
    .array(fc.array(edit, { maxLength: 3 }), { minLength: 12, maxLength: 12 })
    .map((editLists) => {
      let table = createRowTable(rows);
      return editLists.map((edits) => {
        if (edits.length > 0) table = RowTable.copyTable(table);
        for (const { row, type } of edits) {
          if (type === 'put') table.putRow(row);
          else table.deleteRow(row.id);
        }
        return table;
      });
    });
}
