import { addCalendarDays, getSiteDate, toInstant, type SiteZone } from '../common';

/** A working day runs from one `workingDayEnd` to the next. */
export interface WorkingDayRules {
  zone: SiteZone;
  workingDayEnd: string;
}

/** A working day is named after the date that holds most of it: 04:00 ends the previous date's. */
function countDaysToEnd(workingDayEnd: string): number {
  return workingDayEnd <= '12:00' ? 1 : 0;
}

/** Returns the working day that contains `instant`, as `YYYY-MM-DD`. */
export function getWorkingDate(instant: number, { zone, workingDayEnd }: WorkingDayRules): string {
  const date = getSiteDate(instant, zone);
  const daysToEndDate = instant < toInstant(date, workingDayEnd, zone) ? 0 : 1;
  return addCalendarDays(date, daysToEndDate - countDaysToEnd(workingDayEnd));
}

/** Returns the instant at which `timeOfDay` occurs within the working day `date`. */
export function toWorkingInstant(date: string, timeOfDay: string, rules: WorkingDayRules): number {
  const { zone, workingDayEnd } = rules;
  const dayCount = countDaysToEnd(workingDayEnd) - (timeOfDay < workingDayEnd ? 0 : 1);
  return toInstant(addCalendarDays(date, dayCount), timeOfDay, zone);
}

/** `startsAt` is inclusive and `endsAt` is exclusive. */
export function getWorkingDayBounds(date: string, rules: WorkingDayRules) {
  return {
    startsAt: toWorkingInstant(date, rules.workingDayEnd, rules),
    endsAt: toWorkingInstant(addCalendarDays(date, 1), rules.workingDayEnd, rules),
  };
}
