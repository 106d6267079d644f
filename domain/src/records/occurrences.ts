import { addCalendarDays, getWeekdayIndex, MINUTE_MS } from '../common';
import type { CheckSchedule, CheckType, ScheduleRevision } from './schema';
import {
  getWorkingDate,
  getWorkingDayBounds,
  listWorkingInstants,
  type WorkingDayRules,
} from './workingDay';

export const CHECK_OPENS_BEFORE_MS = 60 * MINUTE_MS;
const OVERDUE_AFTER_MS = 30 * MINUTE_MS;

/** One scheduled time of one schedule. */
export interface CheckOccurrence {
  /** Unique among all occurrences. */
  key: string;
  scheduleId: string;
  type: CheckType;
  /** The target and limits of the revision in force at `scheduledAt`. */
  target: string;
  minC: number | null;
  maxC: number | null;
  workingDate: string;
  scheduledAt: number;
  opensAt: number;
  overdueAt: number;
  /** Exclusive. */
  closesAt: number;
}

export function getOccurrenceKey(scheduleId: string, scheduledAt: number): string {
  return `${scheduleId}/${scheduledAt}`;
}

/**
 * Keyed by instant, because a clock change can map two times of day to the same one. It can also
 * move a time out of the working day: one before the start is due at the start, and one that would
 * open only after the end is left out, since nobody could log it.
 */
function mapRevisionsByInstant(
  schedule: CheckSchedule,
  date: string,
  rules: WorkingDayRules,
  { startsAt, endsAt }: ReturnType<typeof getWorkingDayBounds>,
) {
  const weekdayIndex = getWeekdayIndex(date);
  const revisionsByInstant = new Map<number, ScheduleRevision>();
  schedule.revisions.forEach((revision, index) => {
    if (revision.archived || !revision.weekdays.includes(weekdayIndex)) return;
    const effectiveUntil = schedule.revisions[index + 1]?.effectiveFrom ?? Infinity;
    for (const workingInstant of listWorkingInstants(date, revision.timesOfDay, rules)) {
      const instant = Math.max(workingInstant, startsAt);
      if (instant - CHECK_OPENS_BEFORE_MS >= endsAt) continue;
      if (instant >= revision.effectiveFrom && instant < effectiveUntil) {
        revisionsByInstant.set(instant, revision);
      }
    }
  });
  return revisionsByInstant;
}

/** Lists the occurrences of `schedule` on the working day `date` in order, closed or not. */
export function listOccurrences(
  schedule: CheckSchedule,
  date: string,
  rules: WorkingDayRules,
): CheckOccurrence[] {
  const bounds = getWorkingDayBounds(date, rules);
  const entries = [...mapRevisionsByInstant(schedule, date, rules, bounds)].sort(
    ([a], [b]) => a - b,
  );
  return entries.map(([scheduledAt, { target, minC, maxC }], index) => {
    const overdueAt = scheduledAt + OVERDUE_AFTER_MS;
    const nextOpensAt = (entries[index + 1]?.[0] ?? Infinity) - CHECK_OPENS_BEFORE_MS;
    return {
      key: getOccurrenceKey(schedule.id, scheduledAt),
      scheduleId: schedule.id,
      type: schedule.type,
      target,
      minC,
      maxC,
      workingDate: date,
      scheduledAt,
      opensAt: scheduledAt - CHECK_OPENS_BEFORE_MS,
      overdueAt,
      // Without the lower bound, an hourly check would close at the very time that it is due.
      closesAt: Math.min(bounds.endsAt, Math.max(nextOpensAt, overdueAt)),
    };
  });
}

/** True when `scheduledAt` is an occurrence of `schedule` whose window contains `instant`. */
export function isInsideCheckWindow(
  schedule: CheckSchedule,
  scheduledAt: number,
  instant: number,
  rules: WorkingDayRules,
): boolean {
  const date = getWorkingDate(scheduledAt, rules);
  // A clock change can move the last occurrence of a working day past that day's end.
  return [date, addCalendarDays(date, -1)]
    .flatMap((workingDate) => listOccurrences(schedule, workingDate, rules))
    .some(
      (occurrence) =>
        occurrence.scheduledAt === scheduledAt &&
        instant >= occurrence.opensAt &&
        instant < occurrence.closesAt,
    );
}
