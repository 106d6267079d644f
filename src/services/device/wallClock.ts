import type { WallClock } from './interfaces';

// The pickers exchange instants. They run in UTC, which has no skipped or repeated hour, so the
// phone's own time zone cannot change a value.

export function convertWallClockToUtcDate({ date, time }: WallClock): Date {
  return new Date(`${date}T${time}:00Z`);
}

export function convertUtcDateToWallClock(utcDate: Date): WallClock {
  const isoText = utcDate.toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

// Android's calendar dialog reads its minimum and maximum in the phone's zone whatever
// `timeZoneName` is, so it exchanges local noon, which exists on every calendar date.

export function convertCalendarDateToLocalNoon(date: string): Date {
  const utcDate = new Date(date);
  return new Date(utcDate.getUTCFullYear(), utcDate.getUTCMonth(), utcDate.getUTCDate(), 12);
}

export function convertLocalDateToCalendarDate(localDate: Date): string {
  const utcTime = Date.UTC(localDate.getFullYear(), localDate.getMonth(), localDate.getDate());
  return convertUtcDateToWallClock(new Date(utcTime)).date;
}
