import { compareByTimeAndId } from '../batches/foldEvents';
import { deriveId } from '../common';
import type { CheckResult, SafetyRecord } from '../records/schema';
import { getFinalCoolingLimit, judgeCooling } from './rules';
import type { CoolingLog, CoolingReading } from './schema';

export function getCoolingRecordId(logId: string): string {
  return deriveId(logId, 'record');
}

/** The safety record of the reading that ends `log`. */
export function createCoolingRecord(
  log: CoolingLog,
  reading: CoolingReading,
  result: CheckResult,
): SafetyRecord {
  const isOutOfTime = judgeCooling(log, reading.at) === 'fail';
  return {
    id: getCoolingRecordId(log.id),
    siteId: log.siteId,
    type: 'cooling',
    target: log.name,
    value: reading.valueC,
    minC: null,
    // Once the time has run out no temperature passes, in a correction either.
    maxC: isOutOfTime ? null : getFinalCoolingLimit(log.rule),
    result,
    note: reading.note,
    photoId: null,
    scheduleId: null,
    scheduledAt: null,
    batchId: log.batchId,
    correctsId: null,
    correctionReason: null,
    userId: reading.userId,
    at: reading.at,
    updatedAt: log.updatedAt,
  };
}

/** Returns the log that `original`, a record that is not a correction, ended. */
export function findCoolingLog(
  logs: Iterable<CoolingLog>,
  original: SafetyRecord,
): CoolingLog | undefined {
  if (original.type !== 'cooling') return undefined;
  // The time is compared first because deriving an id computes a hash.
  return [...logs].find(
    ({ id, finishedAt }) => finishedAt === original.at && getCoolingRecordId(id) === original.id,
  );
}

/**
 * Gives `log` the result of the newest correction of its record, in any order of arrival. A batch's
 * warning reads the log, because a replica keeps a failed log for longer than its record.
 */
export function applyCoolingCorrection(log: CoolingLog, correction: SafetyRecord): CoolingLog {
  if (log.latestCorrection && compareByTimeAndId(log.latestCorrection, correction) > 0) return log;
  const { id, at, result, updatedAt } = correction;
  return { ...log, result, latestCorrection: { id, at }, updatedAt };
}
