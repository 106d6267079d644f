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
function findOffsetIndex(instant: number, { utcOffsets }: SiteZone): number {
  let low = 0;
  let high = utcOffsets.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if ((utcOffsets[middle]?.from ?? Infinity) <= instant) low = middle;
    else high = middle - 1;
  }
  return low;
}

export function getUtcOffsetMs(instant: number, zone: SiteZone): number {
  return (zone.utcOffsets[findOffsetIndex(instant, zone)]?.offsetMinutes ?? 0) * MINUTE_MS;
}

/** Returns the instant at which UTC shows the time that the site shows at `instant`. */
function toWallClock(instant: number, zone: SiteZone): number {
  return instant + getUtcOffsetMs(instant, zone);
}

/** Formats `instant` in site time with a date-fns `pattern`. */
export function formatSiteTime(instant: number, zone: SiteZone, pattern: string): string {
  return format(new UTCDateMini(toWallClock(instant, zone)), pattern);
}

/** Formats a `YYYY-MM-DD` date with a date-fns `pattern`. */
export function formatCalendarDate(date: string, pattern: string): string {
  return format(new UTCDateMini(Date.parse(date)), pattern);
}

function padDigits(value: number, digitCount = 2): string {
  return String(value).padStart(digitCount, '0');
}

/** Formats as `YYYY-MM-DD`, in about half the time of `toISOString`. */
function formatUtcDate(instant: number): string {
  const date = new Date(instant);
  const year = padDigits(date.getUTCFullYear(), 4);
  return `${year}-${padDigits(date.getUTCMonth() + 1)}-${padDigits(date.getUTCDate())}`;
}

/** Returns the site's calendar date at `instant` as `YYYY-MM-DD`. */
export function getSiteDate(instant: number, zone: SiteZone): string {
  return formatUtcDate(toWallClock(instant, zone));
}

/** Returns the site's wall-clock time at `instant` as `HH:mm`. */
export function getSiteTimeOfDay(instant: number, zone: SiteZone): string {
  const wallClock = new Date(toWallClock(instant, zone));
  return `${padDigits(wallClock.getUTCHours())}:${padDigits(wallClock.getUTCMinutes())}`;
}

/**
 * Returns the instant of a wall-clock time. A time that occurs twice gives its first occurrence,
 * and a time that a clock change skips moves forward by the length of the gap.
 */
export function toInstant(date: string, timeOfDay: string, zone: SiteZone): number {
  const wallClock = Date.parse(`${date}T${timeOfDay}:00Z`);
  let index = findOffsetIndex(wallClock - DAY_MS, zone);
  let instant = wallClock - (zone.utcOffsets[index]?.offsetMinutes ?? 0) * MINUTE_MS;
  // Changes of a site's time zone can put several transitions in one day. Only those up to
  // `instant` count, so that a later one never moves an instant that has passed.
  let next = zone.utcOffsets[++index];
  while (next && next.from <= instant) {
    const shiftedInstant = wallClock - next.offsetMinutes * MINUTE_MS;
    if (shiftedInstant >= next.from) instant = shiftedInstant;
    next = zone.utcOffsets[++index];
  }
  return instant;
}

export function addCalendarDays(date: string, dayCount: number): string {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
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
