import {
  countCalendarDays,
  formatCount,
  formatSiteTime,
  getSiteDate,
  getSiteTimeOfDay,
  type ItemStock,
  type SiteZone,
} from '@lidmark/domain';
import type { ColorName } from '../../theme';

export function formatBatchCount(count: number): string {
  return formatCount(count, 'batch', 'batches');
}

/** Formats as `11:30 today`, `tomorrow`, `15 Jan` or `15 Jan 2028`. */
function formatExpiry(expiresAt: number, today: string, zone: SiteZone): string {
  const date = getSiteDate(expiresAt, zone);
  if (date === today) return `${getSiteTimeOfDay(expiresAt, zone)} today`;
  if (countCalendarDays(today, date) === 1) return 'tomorrow';
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return formatSiteTime(expiresAt, zone, isSameYear ? 'd MMM' : 'd MMM yyyy');
}

/** The line under an item's name: its most urgent expiry. */
export function describeStockExpiry(
  { expiredCount, activeCount, nextExpiresAt }: ItemStock,
  today: string,
  zone: SiteZone,
): { text: string; color: ColorName } {
  if (expiredCount > 0) {
    return { text: `${formatBatchCount(expiredCount)} expired`, color: 'danger' };
  }
  if (activeCount === 0) return { text: 'None in stock', color: 'textSecondary' };
  const expiry = formatExpiry(nextExpiresAt, today, zone);
  return {
    text: activeCount === 1 ? `Use by ${expiry}` : `${activeCount} batches · first ${expiry}`,
    color: getSiteDate(nextExpiresAt, zone) === today ? 'warning' : 'textSecondary',
  };
}
