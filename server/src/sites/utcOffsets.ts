import { tzOffset, tzScan } from '@date-fns/tz';
import { MINUTE_MS, type Site } from '@lidmark/domain';

// Reports reach 5 years back and shelf lives 5 years ahead.
const YEARS_BACK = 6;
const YEARS_AHEAD = 7;

const offsetsByZoneAndYear = new Map<string, Site['utcOffsets']>();

/** Returns the UTC offset transitions of the IANA zone `timezone` in the years around `now`. */
export function getUtcOffsets(timezone: string, now: number): Site['utcOffsets'] {
  const year = new Date(now).getUTCFullYear();
  const cacheKey = `${timezone} ${year}`;
  const cachedOffsets = offsetsByZoneAndYear.get(cacheKey);
  if (cachedOffsets) return cachedOffsets;

  const start = new Date(Date.UTC(year - YEARS_BACK, 0, 1));
  const end = new Date(Date.UTC(year + YEARS_AHEAD + 1, 0, 1));
  const offsets = [
    { from: start.getTime(), offsetMinutes: tzOffset(timezone, start) },
    ...tzScan(timezone, { start, end }).map(({ date, offset }) => ({
      from: findTransition(timezone, date.getTime(), offset),
      offsetMinutes: offset,
    })),
  ];
  offsetsByZoneAndYear.set(cacheKey, offsets);
  return offsets;
}

// tzScan reports the first whole UTC hour with the new offset, but Adelaide and St John's change
// on the half hour.
function findTransition(timezone: string, wholeHour: number, offsetMinutes: number): number {
  const halfHourEarlier = wholeHour - 30 * MINUTE_MS;
  const hasChanged = tzOffset(timezone, new Date(halfHourEarlier)) === offsetMinutes;
  return hasChanged ? halfHourEarlier : wholeHour;
}

/** True for an IANA zone name that this runtime knows. */
export function isTimezone(timezone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: timezone });
    return true;
  } catch {
    return false;
  }
}
