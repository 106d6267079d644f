import { compareByTimeAndId } from '../batches/foldEvents';
import type { SafetyRecord } from './schema';

/** One observation. `original` says when and by whom it was made, and `latest` what it found. */
export interface ResolvedRecord {
  original: SafetyRecord;
  /** The newest correction, or `original` without one. */
  latest: SafetyRecord;
  /** Oldest first. */
  corrections: SafetyRecord[];
}

export function getOriginalRecordId(record: SafetyRecord): string {
  return record.correctsId ?? record.id;
}

/**
 * Groups corrections with their original. When the original is not among `records`, its oldest
 * correction stands in for it. The order of the result is unspecified.
 */
export function resolveCorrections(records: Iterable<SafetyRecord>): ResolvedRecord[] {
  const versionsByOriginalId = new Map<string, SafetyRecord[]>();
  for (const record of records) {
    const versions = versionsByOriginalId.get(getOriginalRecordId(record));
    if (versions) versions.push(record);
    else versionsByOriginalId.set(getOriginalRecordId(record), [record]);
  }
  return [...versionsByOriginalId.values()].flatMap((versions) => {
    const [original, ...corrections] = versions.sort(compareVersions);
    return original ? { original, corrections, latest: corrections.at(-1) ?? original } : [];
  });
}

/** The original comes first even when a slow clock dated a correction before it. */
function compareVersions(left: SafetyRecord, right: SafetyRecord): number {
  const correctionOrder = Number(left.correctsId !== null) - Number(right.correctsId !== null);
  return correctionOrder || compareByTimeAndId(left, right);
}

/** Returns `undefined` unless `records` holds the original of the record with id `recordId`. */
export function findResolvedRecord(
  records: readonly SafetyRecord[],
  recordId: string,
): ResolvedRecord | undefined {
  const originalId = records.find(({ id }) => id === recordId)?.correctsId ?? recordId;
  const versions = records.filter((record) => getOriginalRecordId(record) === originalId);
  return resolveCorrections(versions).find(({ original }) => original.id === originalId);
}
