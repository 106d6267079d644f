import { addCalendarDays } from '../common';
import { listChecks, summarizeChecks, type Check } from '../records/checklist';
import {
  getOriginalRecordId,
  resolveCorrections,
  type ResolvedRecord,
} from '../records/corrections';
import type { RecordType, SafetyRecord } from '../records/schema';
import { getWorkingDate, getWorkingDayBounds, getWorkingDayRules } from '../records/workingDay';
import type { DateRange } from './schema';
import { toTimeSpan, type Pages, type RecordGroup, type ReportContext } from './source';

const DAYS_PER_CHECK_PAGE = 14;

export const REPORT_RECORD_TYPE_NAMES: Record<RecordType, string> = {
  temperature: 'Temperature',
  cleaning: 'Cleaning',
  delivery: 'Delivery',
  cooling: 'Cooling',
};

export interface RecordEntry extends SafetyRecord {
  /** The records that replace this one, oldest first, whether or not they are in the range. */
  corrections: SafetyRecord[];
}

/** Reads every record in the range, corrections included. */
export async function* readRecordEntries({
  source,
  range,
  site,
}: ReportContext): Pages<RecordEntry> {
  for await (const records of source.readRecords(toTimeSpan(range, site))) {
    const allCorrections = await source.readCorrections(records.map(getOriginalRecordId));
    const originals = records.filter(({ correctsId }) => correctsId === null);
    const correctionsById = new Map<string, SafetyRecord[]>();
    for (const { original, corrections } of resolveCorrections([...originals, ...allCorrections])) {
      [original, ...corrections].forEach(({ id }, index) =>
        correctionsById.set(id, corrections.slice(index)),
      );
    }
    yield records.map((record) => ({
      ...record,
      corrections: correctionsById.get(record.id) ?? [],
    }));
  }
}

/** Returns the newest correction of the entry, or the entry itself. */
export function getLatestRecord(entry: RecordEntry): SafetyRecord {
  return entry.corrections.at(-1) ?? entry;
}

/** A corrected observation counts once, with its latest result. `rows` also counts corrections. */
export function countRecords(groups: RecordGroup[]) {
  const counts = { rows: 0, pass: 0, fail: 0, corrections: 0 };
  for (const { isCorrection, latestResult, recordCount, correctionCount } of groups) {
    counts.rows += recordCount;
    counts.corrections += correctionCount;
    if (!isCorrection) counts[latestResult] += recordCount;
  }
  return counts;
}

export interface CheckDay {
  date: string;
  isClosed: boolean;
  checks: Check[];
  /** Logged for a check that already had a record, or that a schedule edit removed. */
  extraRecords: ResolvedRecord[];
}

async function readCheckPage(context: ReportContext, { from, to }: DateRange): Promise<CheckDay[]> {
  const { source, schedules, settings, site, now } = context;
  const rules = getWorkingDayRules(settings, site);
  const records = await source.readScheduledRecords({
    startsAt: getWorkingDayBounds(from, rules).startsAt,
    // A clock change can move the last check of a working day past that day's end.
    endsAt: getWorkingDayBounds(addCalendarDays(to, 1), rules).endsAt,
  });
  const query = { schedules, records, settings, zone: site, now };
  const checks = listChecks({ ...query, fromDate: from, toDate: to });
  const matchedIds = new Set(checks.map(({ record }) => record?.original.id));
  const extraRecords = resolveCorrections(records).filter(
    ({ original }) => !matchedIds.has(original.id),
  );
  const days: CheckDay[] = [];
  for (let date = from; date <= to; date = addCalendarDays(date, 1)) {
    const { startsAt, endsAt } = getWorkingDayBounds(date, rules);
    days.push({
      date,
      isClosed: settings.closedDates.includes(date),
      checks: checks.filter(({ workingDate }) => workingDate === date),
      extraRecords: extraRecords.filter(
        ({ original: { scheduledAt } }) =>
          scheduledAt !== null && scheduledAt >= startsAt && scheduledAt < endsAt,
      ),
    });
  }
  return days;
}

/** Reads the checks of each working day in the range that has begun. */
export async function* readCheckDays(context: ReportContext): Pages<CheckDay> {
  const { range, site, settings, now } = context;
  const today = getWorkingDate(now, getWorkingDayRules(settings, site));
  const lastDate = range.to < today ? range.to : today;
  for (let from = range.from; from <= lastDate; from = addCalendarDays(from, DAYS_PER_CHECK_PAGE)) {
    const pageEnd = addCalendarDays(from, DAYS_PER_CHECK_PAGE - 1);
    yield await readCheckPage(context, { from, to: pageEnd < lastDate ? pageEnd : lastDate });
  }
}

export async function countChecks(context: ReportContext) {
  const counts = { done: 0, late: 0, missed: 0, overdue: 0, closedDates: [] as string[] };
  for await (const days of readCheckDays(context)) {
    const summary = summarizeChecks(days.flatMap(({ checks }) => checks));
    counts.done += summary.done;
    counts.late += summary.late;
    counts.missed += summary.missed;
    counts.overdue += summary.overdue;
    counts.closedDates.push(...days.filter(({ isClosed }) => isClosed).map(({ date }) => date));
  }
  return { ...counts, expected: counts.done + counts.missed + counts.overdue };
}
