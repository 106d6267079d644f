import { sql, type SQL } from 'drizzle-orm';
import { customType, numeric, type PgColumn } from 'drizzle-orm/pg-core';

/** A `timestamptz` column that reads and writes epoch milliseconds. */
export const instant = customType<{ data: number; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  toDriver: (milliseconds) => new Date(milliseconds).toISOString(),
  fromDriver: (text) => new Date(text).getTime(),
});

export const bytea = customType<{ data: Uint8Array; driverData: Uint8Array }>({
  dataType: () => 'bytea',
});

/** An exact `numeric` column that reads and writes numbers. The domain limits its decimals. */
export function defineDecimal() {
  return numeric({ mode: 'number' });
}

function toArrayLiteral(values: readonly string[]): SQL {
  return sql.raw(`'{${values.join(',')}}'::text[]`);
}

/** A check expression for a `text` column. `values` must be constants of the source code. */
export function isOneOf(column: PgColumn, values: readonly string[]): SQL {
  return sql`${column} = any(${toArrayLiteral(values)})`;
}

/** A check expression for a `text[]` column. `values` must be constants of the source code. */
export function isSubsetOf(column: PgColumn, values: readonly string[]): SQL {
  return sql`${column} <@ ${toArrayLiteral(values)}`;
}
