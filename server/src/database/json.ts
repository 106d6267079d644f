import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

export function isInstantColumn(column: PgColumn): boolean {
  return column.getSQLType() === 'timestamp with time zone';
}

/** Converts a `timestamptz` expression to epoch milliseconds. */
export function toMilliseconds(expression: PgColumn | SQL): SQL {
  // `extract` computes in `numeric`, which is slower. A double holds every millisecond exactly.
  return sql`round(date_part('epoch', ${expression}) * 1000)`;
}

/**
 * Builds a JSON object in the domain's form, with instants as epoch milliseconds. The keys of
 * `fields` must be constants of the source code.
 */
export function buildJsonObject(fields: Record<string, PgColumn | SQL>): SQL {
  const pairs = Object.entries(fields).map(([key, field]) => {
    const value = 'columnType' in field && isInstantColumn(field) ? toMilliseconds(field) : field;
    return sql`${sql.raw(`'${key}'`)}, ${value}`;
  });
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}
