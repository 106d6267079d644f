import { RowTable, type TableChanges } from './RowTable';

interface IncrementalSelector<Row, Result> {
  calculate(rows: readonly Row[]): Result;
  /** Returns what `calculate` would after `changes`, or null if that needs every row. */
  update(previous: Result, changes: TableChanges<Row>): Result | null;
}

/**
 * Returns a selector that derives its result from that of its last call, when the table is a copy
 * of the last one. The last call affects only the time taken. A table must not be mutated.
 */
export function memoizeIncrementally<Row extends { id: string }, Result>({
  calculate,
  update,
}: IncrementalSelector<Row, Result>): (table: ReadonlyMap<string, Row>) => Result {
  let last: { table: ReadonlyMap<string, Row>; result: Result } | undefined;
  return (table) => {
    if (last?.table === table) return last.result;
    const changes = last && RowTable.diffTables(last.table, table);
    const updatedResult = last && changes && update(last.result, changes);
    last = { table, result: updatedResult ?? calculate([...table.values()]) };
    return last.result;
  };
}

/** Returns an incremental selector of the rows that match, in no particular order. */
export function createRowFilter<Row extends { id: string }>(isMatch: (row: Row) => boolean) {
  return memoizeIncrementally<Row, readonly Row[]>({
    calculate: (rows) => rows.filter(isMatch),
    update: (matches, { removedRows, addedRows }) =>
      matches.filter((row) => !removedRows.has(row)).concat(addedRows.filter(isMatch)),
  });
}
