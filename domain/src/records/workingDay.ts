import { addCalendarDays, getSiteDate, toInstant, type SiteZone } from '../common';
import type { SiteSettings } from '../sites/schema';

export type WorkingDaySettings = Pick<SiteSettings, 'workingDayEnd' | 'earlierDayEnds'>;

/** A working day runs from the end of the previous one to its own end. */
export interface WorkingDayRules extends WorkingDaySettings {
  zone: SiteZone;
}

interface WallClockTime {
  date: string;
  timeOfDay: string;
}

export function getWorkingDayRules(settings: WorkingDaySettings, zone: SiteZone): WorkingDayRules {
  return { zone, workingDayEnd: settings.workingDayEnd, earlierDayEnds: settings.earlierDayEnds };
}

/** A working day is named after the date that holds most of it: 04:00 ends the previous date's. */
function getDayEnd(date: string, settings: WorkingDaySettings): WallClockTime {
  const { workingDayEnd } =
    settings.earlierDayEnds.find(({ lastDate }) => date <= lastDate) ?? settings;
  const endDate = workingDayEnd <= '12:00' ? addCalendarDays(date, 1) : date;
  return { date: endDate, timeOfDay: workingDayEnd };
}

function getEndInstant(date: string, rules: WorkingDayRules): number {
  const end = getDayEnd(date, rules);
  return toInstant(end.date, end.timeOfDay, rules.zone);
}

/** Returns the working day that contains `instant`, as `YYYY-MM-DD`. */
export function getWorkingDate(instant: number, rules: WorkingDayRules): string {
  let date = addCalendarDays(getSiteDate(instant, rules.zone), -1);
  while (instant >= getEndInstant(date, rules)) date = addCalendarDays(date, 1);
  return date;
}

/** `startsAt` is inclusive and `endsAt` is exclusive. */
export function getWorkingDayBounds(date: string, rules: WorkingDayRules) {
  return {
    startsAt: getEndInstant(addCalendarDays(date, -1), rules),
    endsAt: getEndInstant(date, rules),
  };
}

/**
 * Lists the instants at which `timesOfDay` occur within the working day `date`. Each occurs once,
 * except on the longer or shorter day on which a new `workingDayEnd` takes effect.
 */
export function listWorkingInstants(
  date: string,
  timesOfDay: readonly string[],
  rules: WorkingDayRules,
): number[] {
  const start = getDayEnd(addCalendarDays(date, -1), rules);
  const end = getDayEnd(date, rules);
  const instants: number[] = [];
  for (const calendarDate of new Set([start.date, date, end.date])) {
    for (const timeOfDay of timesOfDay) {
      const isBeforeStart = calendarDate === start.date && timeOfDay < start.timeOfDay;
      const isAfterEnd = calendarDate === end.date && timeOfDay >= end.timeOfDay;
      if (isBeforeStart || isAfterEnd) continue;
      instants.push(toInstant(calendarDate, timeOfDay, rules.zone));
    }
  }
  return instants;
}

/**
 * Returns the settings after `workingDayEnd` is changed at `instant`. Days that have ended keep
 * their end, and so does the current day when the new end has already passed.
 */
export function changeWorkingDayEnd(
  rules: WorkingDayRules,
  workingDayEnd: string,
  instant: number,
): WorkingDaySettings {
  const { earlierDayEnds } = rules;
  const currentDate = getWorkingDate(instant, rules);
  const newEndsAt = getEndInstant(currentDate, { ...rules, workingDayEnd, earlierDayEnds: [] });
  const lastDate = newEndsAt > instant ? addCalendarDays(currentDate, -1) : currentDate;
  const isRecorded = earlierDayEnds.some((dayEnd) => dayEnd.lastDate >= lastDate);
  if (isRecorded || workingDayEnd === rules.workingDayEnd) return { workingDayEnd, earlierDayEnds };
  return {
    workingDayEnd,
    earlierDayEnds: [...earlierDayEnds, { lastDate, workingDayEnd: rules.workingDayEnd }],
  };
}
