import { is, sql } from 'drizzle-orm';
import { PgTable } from 'drizzle-orm/pg-core';
import * as schema from '../../../server/src/database/schema';
import type { TestServer } from '../server';

// A refused call may store its result, count an attempt and increment the sync version.
const { processedMutations, throttleCounters, organizations } = schema;
const BOOKKEEPING_TABLES: PgTable[] = [processedMutations, throttleCounters, organizations];

// `xmin` is the id of the transaction that last wrote a row.
const tableDigests = Object.entries(schema).flatMap(([name, table]) =>
  is(table, PgTable) && !BOOKKEEPING_TABLES.includes(table)
    ? sql`(select count(*) || ':' || sum(xmin::text::bigint) from ${table}) as ${sql.identifier(name)}`
    : [],
);

/** Returns a digest for each table, which changes with every insert, update and delete. */
export async function readDatabaseState({ database }: TestServer) {
  const { rows } = await database.execute(sql`select ${sql.join(tableDigests, sql`, `)},
    (select jsonb_agg(to_jsonb(entry) - 'sync_version' order by id) from ${organizations} entry)
      as organizations`);
  return rows;
}
