import type { PoolClient } from 'pg';
import type { Database } from './database';

/**
 * Runs `work` while holding the advisory lock `lockName`. When another connection holds it, `wait`
 * blocks until it is free and `skip` returns without running `work`.
 */
export async function runWithAdvisoryLock(
  database: Database,
  lockName: string,
  whenHeld: 'wait' | 'skip',
  work: (client: PoolClient) => Promise<void>,
): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query('set statement_timeout = 0');
    const { rowCount } = await client.query(
      whenHeld === 'wait'
        ? 'select pg_advisory_lock(hashtext($1))'
        : 'select where pg_try_advisory_lock(hashtext($1))',
      [lockName],
    );
    if (rowCount === 0) return;
    await work(client);
    await client.query('select pg_advisory_unlock_all()');
  } finally {
    // Closing the connection discards its timeout setting, and the lock if `work` failed.
    client.release(true);
  }
}
