import { DAY_MS } from '@lidmark/domain';
import { and, eq, lt, notExists } from 'drizzle-orm';
import {
  passwordResetCodes,
  photos,
  records,
  sessions,
  throttleCounters,
} from '../database/schema';
import type { ServerDependencies } from '../dependencies';

/** A photo's record may wait this long in a phone's queue. */
const ORPHANED_PHOTO_RETENTION_MS = 30 * DAY_MS;

/** Deletes expired sessions, reset codes and throttle counters, and photos without a record. */
export async function deleteExpiredData({ database, clock }: ServerDependencies): Promise<void> {
  const now = clock.getCurrentTime();
  for (const table of [sessions, passwordResetCodes, throttleCounters]) {
    await database.delete(table).where(lt(table.expiresAt, now));
  }
  const recordsOfPhoto = database
    .select({ id: records.id })
    .from(records)
    .where(eq(records.photoId, photos.id));
  await database
    .delete(photos)
    .where(
      and(lt(photos.uploadedAt, now - ORPHANED_PHOTO_RETENTION_MS), notExists(recordsOfPhoto)),
    );
}
