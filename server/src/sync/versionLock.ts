import { DomainError } from '@lidmark/domain';
import { sql } from 'drizzle-orm';
import {
  prepareStatement,
  runTransaction,
  type Database,
  type Queryable,
} from '../database/database';
import { KeyedSemaphore } from '../database/KeyedSemaphore';
import { organizations } from '../database/schema';

/** A pull never splits a version, so a larger write takes several versions. */
export const MAX_ROWS_PER_VERSION = 500;

/** One write holds the lock while the next waits for it in PostgreSQL. */
const CONNECTIONS_PER_ORGANIZATION = 2;
/** Below the app's request timeout, so that no write starts after its phone has given up. */
const WRITE_QUEUE_TIMEOUT_MS = 10_000;

// Further writes wait here: blocked on one organization's lock, they would take the whole pool.
const writeQueue = new KeyedSemaphore(CONNECTIONS_PER_ORGANIZATION, WRITE_QUEUE_TIMEOUT_MS);

/** A transaction that holds its organization's version lock. */
export interface LockedWrite {
  transaction: Queryable;
  orgId: string;
  epoch: string;
  /** The first version of this write. Stamp it on every row that is changed with plain SQL. */
  version: number;
}

const updateVersion = prepareStatement<{ version: string; epoch: string }>(
  'increment_sync_version',
  sql`update ${organizations} set sync_version = sync_version + 1
    where ${organizations.id} = ${sql.placeholder('orgId')}
    returning sync_version as version, epoch`,
);

export async function incrementVersion(transaction: Queryable, orgId: string) {
  const [row] = await updateVersion(transaction, { orgId });
  if (!row) throw new DomainError('not_found', `Organization ${orgId} does not exist`);
  return { version: Number(row.version), epoch: row.epoch };
}

/**
 * Runs `work` in a transaction that locks the organization's version counter until commit.
 * Versions therefore become visible in order, and a pull cannot skip a row.
 */
export function runLockedWrite<Result>(
  database: Database,
  orgId: string,
  work: (write: LockedWrite) => Promise<Result>,
): Promise<Result> {
  return writeQueue.runTask(orgId, () =>
    runTransaction(database, async (transaction) =>
      work({ transaction, orgId, ...(await incrementVersion(transaction, orgId)) }),
    ),
  );
}
