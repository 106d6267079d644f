import { and, eq, inArray, lt } from 'drizzle-orm';
import { batches } from '../database/schema';
import type { ServerDependencies } from '../dependencies';
import { MAX_ROWS_PER_VERSION, runLockedWrite, type LockedWrite } from '../sync/versionLock';

function isDueToExpire(now: number) {
  return and(eq(batches.status, 'active'), lt(batches.expiresAt, now));
}

async function expireBatches({ transaction, orgId, version }: LockedWrite, now: number) {
  const dueIds = transaction
    .select({ id: batches.id })
    .from(batches)
    .where(and(eq(batches.orgId, orgId), isDueToExpire(now)))
    .limit(MAX_ROWS_PER_VERSION);
  const { rowCount } = await transaction
    .update(batches)
    .set({ status: 'expired', version, updatedAt: now })
    .where(inArray(batches.id, dueIds));
  return rowCount;
}

/** Sets the status of every active batch that is past its expiry to `expired`. */
export async function sweepExpiredBatches({ database, clock }: ServerDependencies): Promise<void> {
  const now = clock.getCurrentTime();
  const organizations = await database
    .selectDistinct({ orgId: batches.orgId })
    .from(batches)
    .where(isDueToExpire(now));
  for (const { orgId } of organizations) {
    let rowCount;
    do {
      rowCount = await runLockedWrite(database, orgId, (write) => expireBatches(write, now));
    } while (rowCount === MAX_ROWS_PER_VERSION);
  }
}
