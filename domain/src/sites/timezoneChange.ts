import { getUtcOffsetMs, MINUTE_MS, type SiteZone } from '../common';

type UtcOffsets = SiteZone['utcOffsets'];

/**
 * Returns `earlierOffsets` before `changedAt` and `laterOffsets` from then on. A new time zone is
 * thus one more clock change, and no earlier instant moves to another date or time of day.
 */
export function joinUtcOffsets(
  earlierOffsets: UtcOffsets,
  laterOffsets: UtcOffsets,
  changedAt: number,
): UtcOffsets {
  const offsetMinutes = getUtcOffsetMs(changedAt, { utcOffsets: laterOffsets }) / MINUTE_MS;
  return [
    ...earlierOffsets.filter(({ from }) => from < changedAt),
    { from: changedAt, offsetMinutes },
    ...laterOffsets.filter(({ from }) => from > changedAt),
  ];
}
