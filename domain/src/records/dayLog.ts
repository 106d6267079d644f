import { compareByTimeAndId } from '../batches/foldEvents';
import { addCalendarDays } from '../common';
import { listChecks, type Check, type ChecklistQuery } from './checklist';
import { getOriginalRecordId, resolveCorrections, type ResolvedRecord } from './corrections';
import { CHECK_OPENS_BEFORE_MS } from './occurrences';
import type { CheckSchedule, SafetyRecord } from './schema';
import { getWorkingDayBounds, getWorkingDayRules, type WorkingDayRules } from './workingDay';

/** Everything about one working day. Each observation is in `checks` or in `otherRecords`. */
export interface DayLog {
  checks: Check[];
  /** Unscheduled, repeated, or logged for a check that no longer exists. Newest first. */
  otherRecords: ResolvedRecord[];
  isClosed: boolean;
}

/** The instant that decides a record's working day. */
function getFilingTime(record: SafetyRecord): number {
  return record.scheduledAt ?? record.at;
}

/** Selects what `buildDayLog` needs of `records`. */
export function selectDayRecords(
  records: Iterable<SafetyRecord>,
  date: string,
  rules: WorkingDayRules,
): SafetyRecord[] {
  const { startsAt, endsAt } = getWorkingDayBounds(date, rules);
  const candidates = [...records].filter((record) => {
    if (record.correctsId !== null) return true;
    const time = getFilingTime(record);
    return time >= startsAt && time < endsAt + CHECK_OPENS_BEFORE_MS;
  });
  const originalIds = new Set(
    candidates.filter(({ correctsId }) => correctsId === null).map(({ id }) => id),
  );
  return candidates.filter((record) => originalIds.has(getOriginalRecordId(record)));
}

type DayLogQuery = Omit<ChecklistQuery, 'fromDate' | 'toDate' | 'records'> & {
  records: readonly SafetyRecord[];
  date: string;
};

/** Until the day ends, its checks include those of the next day that have already opened. */
export function buildDayLog(query: DayLogQuery): DayLog {
  const { date, records, settings, zone, now } = query;
  const rules = getWorkingDayRules(settings, zone);
  const { startsAt, endsAt } = getWorkingDayBounds(date, rules);
  const checks = listChecks({ ...query, fromDate: date, toDate: addCalendarDays(date, 1) }).filter(
    ({ workingDate, opensAt }) => workingDate === date || (opensAt <= now && now < endsAt),
  );
  const checkRecordIds = new Set(checks.map(({ record }) => record?.original.id));
  const otherRecords = resolveCorrections(records)
    .filter(({ original }) => {
      const time = getFilingTime(original);
      return time >= startsAt && time < endsAt && !checkRecordIds.has(original.id);
    })
    .sort((left, right) => compareByTimeAndId(right.original, left.original));
  return { checks, otherRecords, isClosed: settings.closedDates.includes(date) };
}

interface DayLogSource extends Omit<DayLogQuery, 'schedules' | 'records'> {
  schedules: ReadonlyMap<string, CheckSchedule>;
  records: ReadonlyMap<string, SafetyRecord>;
}

const lastResultsByTable = new WeakMap<
  DayLogSource['records'],
  { inputs: unknown[]; dayLog: DayLog }
>();

/** Memoized on the identity of each field, so that Home, the tab bar and Records share one result. */
export function getDayLog(source: DayLogSource): DayLog {
  const { records, schedules, settings, zone, date, now } = source;
  const inputs = [schedules, settings, zone, date, now];
  const last = lastResultsByTable.get(records);
  if (last?.inputs.every((input, index) => input === inputs[index])) return last.dayLog;
  const dayLog = buildDayLog({
    ...source,
    schedules: schedules.values(),
    records: selectDayRecords(records.values(), date, getWorkingDayRules(settings, zone)),
  });
  lastResultsByTable.set(records, { inputs, dayLog });
  return dayLog;
}
