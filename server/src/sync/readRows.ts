import { TABLE_NAMES, type Row, type TableName } from '@lidmark/domain';
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Queryable } from '../database/database';
import { buildJsonObject } from '../database/json';
import { SEARCH_KEY_SOURCES, SYNCED_TABLES, type ChildTable } from './syncedTables';

function pickDomainColumns(table: PgTable, serverOnlyKeys: string[]): Record<string, PgColumn> {
  return Object.fromEntries(
    Object.entries(getTableColumns(table)).filter(
      ([key]) => !serverOnlyKeys.includes(key) && !(key in SEARCH_KEY_SOURCES),
    ),
  );
}

function buildChildrenJson(children: ChildTable, parentId: PgColumn): SQL {
  const { table, parentKey, parentColumn, omitsNulls } = children;
  const child = buildJsonObject(pickDomainColumns(table, [parentKey, 'siteId', 'position']));
  const element = omitsNulls ? sql`json_strip_nulls(${child})` : child;
  return sql`(select coalesce(json_agg(${element} order by ${table.position}), '[]')
    from ${table} where ${parentColumn} = ${parentId})`;
}

/** A row with its children as the domain's row type, so that one statement reads both. */
function buildRowJson(tableName: TableName): SQL {
  const { table, children } = SYNCED_TABLES[tableName];
  return buildJsonObject({
    ...pickDomainColumns(table, ['orgId', 'version']),
    ...(children && { [children.field]: buildChildrenJson(children, table.id) }),
  });
}

/** The rows of every table that match its condition, as the domain's `RowLists`. */
export function buildRowListsJson(buildCondition: (tableName: TableName) => SQL): SQL {
  const lists = TABLE_NAMES.map((tableName) => [
    tableName,
    sql`(select coalesce(json_agg(${buildRowJson(tableName)}), '[]')
      from ${SYNCED_TABLES[tableName].table} where ${buildCondition(tableName)})`,
  ]);
  return buildJsonObject(Object.fromEntries(lists));
}

interface RowQuery {
  /** Must limit the rows to sites that the user can access. */
  where: SQL | undefined;
  orderBy?: (PgColumn | SQL)[];
  limit?: number;
}

/** Reads synced rows in the domain's form: batches with their events, lists with their lines. */
export async function readRows<Table extends TableName>(
  database: Queryable,
  tableName: Table,
  { where, orderBy = [], limit }: RowQuery,
): Promise<Row<Table>[]> {
  const query = database
    .select({ row: sql<Row<Table>>`${buildRowJson(tableName)}` })
    .from(SYNCED_TABLES[tableName].table)
    .where(where)
    .orderBy(...orderBy);
  const rows = await (limit === undefined ? query : query.limit(limit));
  return rows.map(({ row }) => row);
}
