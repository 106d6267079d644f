import { MINUTES_PER_DAY } from './siteTime';

/** Formats as `1 label` or `2 labels`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Formats in the largest unit that divides `minutes` exactly: `3 days`, `36 hours`. */
export function formatShelfLife(minutes: number): string {
  if (minutes % MINUTES_PER_DAY === 0) return formatCount(minutes / MINUTES_PER_DAY, 'day');
  if (minutes % 60 === 0) return formatCount(minutes / 60, 'hour');
  return formatCount(minutes, 'minute');
}

/** Returns the first letters of the first and last words of `displayName`. */
export function getInitials(displayName: string): string {
  const letters = displayName
    .normalize('NFC')
    .split(/\s+/)
    .flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return (letters.length > 1 ? `${letters[0]}${letters.at(-1)}` : letters.join('')).toUpperCase();
}
