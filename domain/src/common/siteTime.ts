import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';
import { z } from 'zod';

// Time zone conversion from a table of UTC offsets that the server sends. Hermes would need slow
// Intl polyfills to convert from a zone name, and the phone's own zone must never be used.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 24 * 60;

/** Offsets in ascending order of `from`. The first one also covers all earlier instants. */
export const utcOffsetsSchema = z.array(z.object({ from: z.number(), offsetMinutes: z.number() }));

/** The part of a site that time conversion needs. */
export interface SiteZone {
  utcOffsets: z.infer<typeof utcOffsetsSchema>;
}

/** A binary search, since a checklist makes thousands of conversions without a JIT. */
export function getUtcOffsetMs(instant: number, { utcOffsets }: SiteZone): number {
  let low = 0;
  let high = utcOffsets.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if ((utcOffsets[middle]?.from ?? Infinity) <= instant) low = middle;
    else high = middle - 1;
  }
  return (utcOffsets[low]?.offsetMinutes ?? 0) * MINUTE_MS;
}

function toWallClock(instant: number, zone: SiteZone): Date {
  return new UTCDateMini(instant + getUtcOffsetMs(instant, zone));
}

/** Formats `instant` in site time with a date-fns `pattern`. */
export function formatSiteTime(instant: number, zone: SiteZone, pattern: string): string {
  return format(toWallClock(instant, zone), pattern);
}

/** Formats a `YYYY-MM-DD` date with a date-fns `pattern`. */
export function formatCalendarDate(date: string, pattern: string): string {
  return format(new UTCDateMini(Date.parse(date)), pattern);
}

/** Returns the site's calendar date at `instant` as `YYYY-MM-DD`. */
export function getSiteDate(instant: number, zone: SiteZone): string {
  return toWallClock(instant, zone).toISOString().slice(0, 10);
}

/** Returns the site's wall-clock time at `instant` as `HH:mm`. */
export function getSiteTimeOfDay(instant: number, zone: SiteZone): string {
  return toWallClock(instant, zone).toISOString().slice(11, 16);
}

/**
 * Returns the instant of a wall-clock time. A time that occurs twice gives its first occurrence,
 * and a time that a clock change skips moves forward by the length of the gap.
 */
export function toInstant(date: string, timeOfDay: string, zone: SiteZone): number {
  const wallClock = Date.parse(`${date}T${timeOfDay}:00Z`);
  const offsetBefore = getUtcOffsetMs(wallClock - DAY_MS, zone);
  const offsetAfter = getUtcOffsetMs(wallClock + DAY_MS, zone);
  const matchingOffset = [offsetBefore, offsetAfter].find(
    (offset) => getUtcOffsetMs(wallClock - offset, zone) === offset,
  );
  return wallClock - (matchingOffset ?? offsetBefore);
}

export function addCalendarDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the number of days from `fromDate` to `toDate`; negative when `toDate` is earlier. */
export function countCalendarDays(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

/** Returns 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(date: string): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

export function getStartOfDay(date: string, zone: SiteZone): number {
  return toInstant(date, '00:00', zone);
}

/** Returns the last millisecond of `date`, which displays as 23:59. */
export function getEndOfDay(date: string, zone: SiteZone): number {
  return getStartOfDay(addCalendarDays(date, 1), zone) - 1;
}
