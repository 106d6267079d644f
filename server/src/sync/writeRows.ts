import { TABLE_NAMES, type Row, type RowLists, type TableName } from '@lidmark/domain';
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { prepareStatement } from '../database/database';
import { isInstantColumn } from '../database/json';
import { addSearchKeys, listChildRows, SYNCED_TABLES, type ChildTable } from './syncedTables';
import { incrementVersion, MAX_ROWS_PER_VERSION, type LockedWrite } from './versionLock';

function joinList(parts: SQL[]): SQL {
  return sql.join(parts, sql`, `);
}

function getColumnName(column: PgColumn): SQL {
  return sql`${sql.identifier(toSnakeCase(column.name))}`;
}

/** Reads the JSON array in a placeholder as rows that have the columns of `table`. */
function buildJsonSource(table: PgTable, placeholderName: string): SQL {
  const columns = Object.entries(getTableColumns(table));
  const definitions = columns.map(([key, column]) => {
    const type = isInstantColumn(column) ? 'double precision' : column.getSQLType();
    return sql`${sql.identifier(key)} ${sql.raw(type)}`;
  });
  const values = columns.map(([key, column]) => {
    const field = sql.identifier(key);
    const value = isInstantColumn(column) ? sql`to_timestamp(${field} / 1000)` : field;
    return sql`${value} as ${getColumnName(column)}`;
  });
  return sql`select ${joinList(values)}
    from json_to_recordset(${sql.placeholder(placeholderName)}) as source(${joinList(definitions)})`;
}

function buildUpsert(table: PgTable, keyColumns: PgColumn[], source: SQL): SQL {
  const columns = Object.values(getTableColumns(table));
  const assignments = columns
    .filter((column) => !keyColumns.includes(column))
    .map((column) => sql`${getColumnName(column)} = excluded.${getColumnName(column)}`);
  return sql`insert into ${table} (${joinList(columns.map(getColumnName))}) ${source}
    on conflict (${joinList(keyColumns.map(getColumnName))}) do update set ${joinList(assignments)}`;
}

function buildChildWrites({ table, parentColumn }: ChildTable): SQL {
  const keyColumns = [parentColumn, table.id];
  const key = joinList(keyColumns.map(getColumnName));
  return sql`, children as (${buildJsonSource(table, 'children')}),
    removed_children as (
      delete from ${table} where ${parentColumn} = any(array(select id from written))
        and (${key}) not in (select ${key} from children)
    ),
    written_children as (
      ${buildUpsert(table, keyColumns, sql`select * from children`)}
      where ${table} is distinct from excluded
    )`;
}

function prepareWrite(tableName: TableName) {
  const { table, children } = SYNCED_TABLES[tableName];
  return prepareStatement<{ rowCount: number }>(
    `write_${tableName}`,
    sql`with written as (
        ${buildUpsert(table, [table.id], buildJsonSource(table, 'rows'))}
        where ${table.siteId} = excluded.site_id returning id
      ) ${children && buildChildWrites(children)}
      select count(*)::integer as "rowCount" from written`,
  );
}

const writeStatements = TABLE_NAMES.map((tableName) => ({
  tableName,
  runWrite: prepareWrite(tableName),
}));

/**
 * Inserts or replaces synced rows with their children, in bulk, keeping each row's `updatedAt`.
 * Throws when a row's id exists in another site or its site is in another organization.
 */
export async function writeRows(write: LockedWrite, rowLists: Partial<RowLists>): Promise<void> {
  const { transaction, orgId } = write;
  let { version } = write;
  let versionRowCount = 0;

  for (const { tableName, runWrite } of writeStatements) {
    const { children } = SYNCED_TABLES[tableName];
    const rows: Row[] = rowLists[tableName] ?? [];
    for (let offset = 0; offset < rows.length; offset += MAX_ROWS_PER_VERSION) {
      const chunk = rows.slice(offset, offset + MAX_ROWS_PER_VERSION);
      if (versionRowCount + chunk.length > MAX_ROWS_PER_VERSION) {
        ({ version } = await incrementVersion(transaction, orgId));
        versionRowCount = 0;
      }
      versionRowCount += chunk.length;

      const [result] = await runWrite(transaction, {
        rows: JSON.stringify(chunk.map((row) => addSearchKeys({ ...row, orgId, version }))),
        children: children && JSON.stringify(chunk.flatMap((row) => listChildRows(children, row))),
      });
      if (result?.rowCount !== chunk.length) {
        throw new Error(`A row written to ${tableName} has the id of a row in another site`);
      }
    }
  }
}
