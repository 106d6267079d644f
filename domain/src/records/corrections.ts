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

/**
 * Groups corrections, and corrections of corrections, with their original. A correction whose
 * original is not among `records` stands in for it. The order of the result is unspecified.
 */
export function resolveCorrections(records: Iterable<SafetyRecord>): ResolvedRecord[] {
  const recordsById = new Map<string, SafetyRecord>();
  for (const record of records) recordsById.set(record.id, record);

  function findOriginal(record: SafetyRecord): SafetyRecord {
    const corrected = record.correctsId === null ? undefined : recordsById.get(record.correctsId);
    return corrected ? findOriginal(corrected) : record;
  }

  const resolvedById = new Map<string, ResolvedRecord>();
  for (const record of recordsById.values()) {
    const original = findOriginal(record);
    const resolved = resolvedById.get(original.id) ?? {
      original,
      latest: original,
      corrections: [],
    };
    resolvedById.set(original.id, resolved);
    if (record === original) continue;
    resolved.corrections.push(record);
    resolved.latest = resolved.corrections.sort(compareByTimeAndId).at(-1) ?? record;
  }
  return [...resolvedById.values()];
}

/** Returns the observation that `recordId` belongs to, as its original or as a correction. */
export function findResolvedRecord(
  records: Iterable<SafetyRecord>,
  recordId: string,
): ResolvedRecord | undefined {
  return resolveCorrections(records).find(
    ({ original, corrections }) =>
      original.id === recordId || corrections.some(({ id }) => id === recordId),
  );
}
