import { compareByTimeAndId } from '../batches/foldEvents';
import { addCalendarDays, createRowFilter, memoizeLast, type SiteZone } from '../common';
import { listAllOccurrences, resolveChecks, type Check, type ChecklistQuery } from './checklist';
import { getOriginalRecordId, resolveCorrections, type ResolvedRecord } from './corrections';
import { CHECK_OPENS_BEFORE_MS } from './occurrences';
import type { CheckSchedule, SafetyRecord } from './schema';
import { getWorkingDayBounds, getWorkingDayRules } from './workingDay';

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

function dropUnrelatedCorrections(records: readonly SafetyRecord[]): SafetyRecord[] {
  const originalIds = new Set(
    records.filter(({ correctsId }) => correctsId === null).map(({ id }) => id),
  );
  return records.filter((record) => originalIds.has(getOriginalRecordId(record)));
}

interface DayLogSource extends Pick<ChecklistQuery, 'settings' | 'zone' | 'now'> {
  schedules: ReadonlyMap<string, CheckSchedule>;
  records: ReadonlyMap<string, SafetyRecord>;
  date: string;
}

/** Does the work that neither a new record nor the minute tick changes, and returns the rest. */
function createDayLogSelector(
  schedules: DayLogSource['schedules'],
  settings: DayLogSource['settings'],
  zone: SiteZone,
  date: string,
) {
  const { startsAt, endsAt } = getWorkingDayBounds(date, getWorkingDayRules(settings, zone));
  const occurrences = listAllOccurrences({
    schedules: schedules.values(),
    settings,
    zone,
    fromDate: date,
    toDate: addCalendarDays(date, 1),
  });
  const listCandidates = createRowFilter((record: SafetyRecord) => {
    if (record.correctsId !== null) return true;
    const time = getFilingTime(record);
    return time >= startsAt && time < endsAt + CHECK_OPENS_BEFORE_MS;
  });

  return memoizeLast((table: DayLogSource['records'], now: number): DayLog => {
    const records = dropUnrelatedCorrections(listCandidates(table));
    // Until the day ends, its checks include those of the next day that have already opened.
    const dayOccurrences = occurrences.filter(
      ({ workingDate, opensAt }) => workingDate === date || (opensAt <= now && now < endsAt),
    );
    const checks = resolveChecks(dayOccurrences, { records, settings, now });
    const checkRecordIds = new Set(checks.map(({ record }) => record?.original.id));
    const otherRecords = resolveCorrections(records)
      .filter(({ original }) => {
        const time = getFilingTime(original);
        return time >= startsAt && time < endsAt && !checkRecordIds.has(original.id);
      })
      .sort((left, right) => compareByTimeAndId(right.original, left.original));
    return { checks, otherRecords, isClosed: settings.closedDates.includes(date) };
  });
}

const getDayLogSelector = memoizeLast(createDayLogSelector);

/** Memoized on the identity of each field, so that Home, the tab bar and Records share one result. */
export function getDayLog({ schedules, settings, zone, date, records, now }: DayLogSource): DayLog {
  return getDayLogSelector(schedules, settings, zone, date)(records, now);
}
