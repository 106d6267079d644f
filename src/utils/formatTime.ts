import {
  countCalendarDays,
  DAY_MS,
  formatCount,
  formatSiteTime,
  getSiteDate,
  getSiteTimeOfDay,
  HOUR_MS,
  MINUTE_MS,
  type SiteZone,
} from '@lidmark/domain';

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

/** Formats as `Thu 14 Jan`, with the year when it is not the year of `now`. */
export function formatDay(instant: number, now: number, zone: SiteZone): string {
  const isSameYear = getSiteDate(instant, zone).slice(0, 4) === getSiteDate(now, zone).slice(0, 4);
  return formatSiteTime(instant, zone, isSameYear ? 'EEE d MMM' : 'd MMM yyyy');
}

/** Formats as `Thu 14 Jan, 09:30`. */
export function formatDayAndTime(instant: number, now: number, zone: SiteZone): string {
  return `${formatDay(instant, now, zone)}, ${getSiteTimeOfDay(instant, zone)}`;
}

/** Formats as `today`, `tomorrow`, `yesterday` or `Thu 14 Jan`. */
export function formatRelativeDay(instant: number, now: number, zone: SiteZone): string {
  const dayCount = countCalendarDays(getSiteDate(now, zone), getSiteDate(instant, zone));
  return RELATIVE_DAY_NAMES[dayCount] ?? formatDay(instant, now, zone);
}

/** Formats in the largest whole unit, rounding down: `45 min`, `3 h`, `2 days`. */
export function formatDuration(durationMs: number): string {
  if (durationMs < HOUR_MS) return `${Math.max(1, Math.floor(durationMs / MINUTE_MS))} min`;
  if (durationMs < 2 * DAY_MS) return `${Math.floor(durationMs / HOUR_MS)} h`;
  return formatCount(Math.floor(durationMs / DAY_MS), 'day');
}
