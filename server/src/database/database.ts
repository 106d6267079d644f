import { fillPlaceholders, sql, type SQL } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { PgDialect } from 'drizzle-orm/pg-core';
import { Pool, type PoolClient, type QueryResultRow } from 'pg';

/** The connection pool. */
export type Database = NodePgDatabase & { $client: Pool };

/** The connection pool or an open transaction. */
export type Queryable = NodePgDatabase & { $client: Pool | PoolClient };

const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;
const DEFAULT_POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 10_000;
const STATEMENT_TIMEOUT_MS = 30_000;

interface DatabaseOptions {
  poolSize?: number;
  onConnectionError?: (error: Error) => void;
}

export function connectDatabase(url: string, options: DatabaseOptions = {}): Database {
  const pool = new Pool({
    connectionString: url,
    max: options.poolSize ?? DEFAULT_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // Frees the version lock of an instance that stopped responding in the middle of a write.
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
    // Detects a database host that vanished without closing its connections.
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    // JIT compilation costs more than it saves on the wide, short queries of sync.
    options: '-c TimeZone=UTC -c jit=off',
  });
  // An `error` event without a listener ends the process, and a PostgreSQL restart emits one on
  // every connection. The pool discards those connections and opens new ones on demand.
  pool.on('error', (error) => options.onConnectionError?.(error));
  pool.on('connect', (client) => client.on('error', (error) => options.onConnectionError?.(error)));
  return drizzle({ client: pool, ...DRIZZLE_OPTIONS });
}

/** Commits when `work` resolves and rolls back when it rejects. */
export async function runTransaction<Result>(
  database: Database,
  work: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    await client.query('begin');
    const result = await work(drizzle({ client, ...DRIZZLE_OPTIONS }));
    await client.query('commit');
    client.release();
    return result;
  } catch (error) {
    await client.query('rollback').then(
      () => client.release(),
      (rollbackError: Error) => client.release(rollbackError),
    );
    throw error;
  }
}

/**
 * Compiles `query` once and returns a function that runs it as a prepared statement, on the pool
 * or in a transaction. `values` fills the query's `sql.placeholder`s. `name` must be unique.
 */
export function prepareStatement<ResultRow extends QueryResultRow>(name: string, query: SQL) {
  const { sql: text, params } = new PgDialect(DRIZZLE_OPTIONS).sqlToQuery(query);
  return async (database: Queryable, values: Record<string, unknown>): Promise<ResultRow[]> => {
    const statement = { name, text, values: fillPlaceholders(params, values) };
    return (await database.$client.query<ResultRow>(statement)).rows;
  };
}

/**
 * A placeholder whose value the planner cannot see. PostgreSQL then keeps one plan for a prepared
 * statement, instead of planning again for each empty array or recent version.
 */
export function definePlaceholder(
  name: string,
  type: 'uuid' | 'uuid[]' | 'text[]' | 'bigint',
): SQL {
  return sql`(select ${sql.placeholder(name)}::${sql.raw(type)})::${sql.raw(type)}`;
}
