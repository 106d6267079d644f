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

function sortOccurrences(occurrences: CheckOccurrence[]): CheckOccurrence[] {
  return occurrences
    .map((occurrence) => ({ occurrence, targetKey: toSearchKey(occurrence.target) }))
    .sort(
      (left, right) =>
        left.occurrence.scheduledAt - right.occurrence.scheduledAt ||
        compareKeys(left.targetKey, right.targetKey) ||
        compareKeys(left.occurrence.key, right.occurrence.key),
    )
    .map(({ occurrence }) => occurrence);
}

/** Lists the occurrences of every schedule by time, then target, closed days included. */
export function listAllOccurrences(
  query: Omit<ChecklistQuery, 'records' | 'now'>,
): CheckOccurrence[] {
  const rules = getWorkingDayRules(query.settings, query.zone);
  const schedules = [...query.schedules];
  const occurrences: CheckOccurrence[] = [];
  for (let date = query.fromDate; date <= query.toDate; date = addCalendarDays(date, 1)) {
    for (const schedule of schedules) occurrences.push(...listOccurrences(schedule, date, rules));
  }
  return sortOccurrences(occurrences);
}

/** Keeps the order of `occurrences`. A closed day has only the checks that were done anyway. */
export function resolveChecks(
  occurrences: readonly CheckOccurrence[],
  { records, settings, now }: Pick<ChecklistQuery, 'records' | 'settings' | 'now'>,
): Check[] {
  const closedDates = new Set(settings.closedDates);
  const recordsByKey = mapRecordsByOccurrence(records);
  const checks: Check[] = [];
  for (const occurrence of occurrences) {
    const record = recordsByKey.get(occurrence.key) ?? null;
    if (!record && closedDates.has(occurrence.workingDate)) continue;
    checks.push({
      record,
      status: record ? 'done' : getPendingStatus(occurrence, now),
      isLate: record !== null && record.original.at >= occurrence.overdueAt,
      // Last, because V8 is several times slower when keys follow a spread.
      ...occurrence,
    });
  }
  return checks;
}

/** Lists checks by time, then target. */
export function listChecks(query: ChecklistQuery): Check[] {
  return resolveChecks(listAllOccurrences(query), query);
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
