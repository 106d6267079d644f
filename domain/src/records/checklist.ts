import { compareByTimeAndId } from '../batches/foldEvents';
import { addCalendarDays, compareKeys, toSearchKey, type SiteZone } from '../common';
import type { SiteSettings } from '../sites/schema';
import { resolveCorrections, type ResolvedRecord } from './corrections';
import { getOccurrenceKey, listOccurrences, type CheckOccurrence } from './occurrences';
import type { CheckSchedule, SafetyRecord } from './schema';
import { getWorkingDayRules } from './workingDay';

export type CheckStatus = 'upcoming' | 'due' | 'overdue' | 'done' | 'missed';

export interface Check extends CheckOccurrence {
  status: CheckStatus;
  /** The first observation that was logged for the occurrence. */
  record: ResolvedRecord | null;
  /** Done, but only after it had become overdue. */
  isLate: boolean;
}

export interface ChecklistQuery {
  schedules: Iterable<CheckSchedule>;
  /** Must hold every record whose `scheduledAt` is in the range. Corrections have one too. */
  records: Iterable<SafetyRecord>;
  settings: Pick<SiteSettings, 'workingDayEnd' | 'earlierDayEnds' | 'closedDates'>;
  zone: SiteZone;
  /** Working days, both inclusive. */
  fromDate: string;
  toDate: string;
  now: number;
}

function mapRecordsByOccurrence(records: Iterable<SafetyRecord>): Map<string, ResolvedRecord> {
  const recordsByKey = new Map<string, ResolvedRecord>();
  for (const resolved of resolveCorrections(records)) {
    const { scheduleId, scheduledAt } = resolved.original;
    if (scheduleId === null || scheduledAt === null) continue;
    const key = getOccurrenceKey(scheduleId, scheduledAt);
    const earlier = recordsByKey.get(key);
    if (!earlier || compareByTimeAndId(resolved.original, earlier.original) < 0) {
      recordsByKey.set(key, resolved);
    }
  }
  return recordsByKey;
}

function getPendingStatus(occurrence: CheckOccurrence, now: number): CheckStatus {
  if (now < occurrence.opensAt) return 'upcoming';
  if (now >= occurrence.closesAt) return 'missed';
  return now >= occurrence.overdueAt ? 'overdue' : 'due';
}

function sortChecks(checks: Check[]): Check[] {
  return checks
    .map((check) => ({ check, targetKey: toSearchKey(check.target) }))
    .sort(
      (left, right) =>
        left.check.scheduledAt - right.check.scheduledAt ||
        compareKeys(left.targetKey, right.targetKey) ||
        compareKeys(left.check.key, right.check.key),
    )
    .map(({ check }) => check);
}

/** Lists checks by time, then target. A closed day has only the checks that were done anyway. */
export function listChecks(query: ChecklistQuery): Check[] {
  const { settings, zone, fromDate, toDate, now } = query;
  const rules = getWorkingDayRules(settings, zone);
  const schedules = [...query.schedules];
  const closedDates = new Set(settings.closedDates);
  const recordsByKey = mapRecordsByOccurrence(query.records);
  const checks: Check[] = [];

  for (let date = fromDate; date <= toDate; date = addCalendarDays(date, 1)) {
    const occurrences = schedules.flatMap((schedule) => listOccurrences(schedule, date, rules));
    for (const occurrence of occurrences) {
      const record = recordsByKey.get(occurrence.key) ?? null;
      if (!record && closedDates.has(date)) continue;
      checks.push({
        record,
        status: record ? 'done' : getPendingStatus(occurrence, now),
        isLate: record !== null && record.original.at >= occurrence.overdueAt,
        // Last, because V8 is several times slower when keys follow a spread.
        ...occurrence,
      });
    }
  }
  return sortChecks(checks);
}

export function isCheckOpen({ status }: Check): boolean {
  return status === 'due' || status === 'overdue';
}

/**
 * Returns the open check that follows `current` in a round: one of the same type if there is one,
 * later in `checks` before earlier. One reading never stands for two checks of one schedule.
 */
export function findNextOpenCheck(checks: readonly Check[], current: Check): Check | undefined {
  const index = checks.findIndex(({ key }) => key === current.key);
  const openChecks = [...checks.slice(index + 1), ...checks.slice(0, index + 1)].filter(
    (check) => isCheckOpen(check) && check.scheduleId !== current.scheduleId,
  );
  return openChecks.find(({ type }) => type === current.type) ?? openChecks[0];
}

export interface CheckSummary extends Record<CheckStatus, number> {
  total: number;
  late: number;
  /** Done checks whose latest result is a fail. */
  failed: number;
  /** Done as a share of done, overdue and missed, from 0 to 1; `null` when there are none. */
  completionRate: number | null;
}

export function summarizeChecks(checks: readonly Check[]): CheckSummary {
  const counts = { upcoming: 0, due: 0, overdue: 0, done: 0, missed: 0, late: 0, failed: 0 };
  for (const { status, isLate, record } of checks) {
    counts[status] += 1;
    if (isLate) counts.late += 1;
    if (record?.latest.result === 'fail') counts.failed += 1;
  }
  const expectedCount = counts.done + counts.overdue + counts.missed;
  const completionRate = expectedCount === 0 ? null : counts.done / expectedCount;
  return { ...counts, total: checks.length, completionRate };
}
