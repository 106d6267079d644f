import { addCalendarDays, formatCalendarDate } from '../common';
import type { DateRange } from './schema';

export const RANGE_PRESET_NAMES = {
  last7Days: '7 days',
  last30Days: '30 days',
  thisMonth: 'This month',
  lastMonth: 'Last month',
  last3Months: '3 months',
  last12Months: '12 months',
} as const;
export type RangePreset = keyof typeof RANGE_PRESET_NAMES;

const PRESET_DAY_COUNTS = { last7Days: 7, last30Days: 30, last3Months: 92, last12Months: 365 };

function getMonthToDate(date: string): DateRange {
  return { from: `${date.slice(0, 7)}-01`, to: date };
}

export function getPresetRange(preset: RangePreset, today: string): DateRange {
  const thisMonth = getMonthToDate(today);
  if (preset === 'thisMonth') return thisMonth;
  if (preset === 'lastMonth') return getMonthToDate(addCalendarDays(thisMonth.from, -1));
  return { from: addCalendarDays(today, 1 - PRESET_DAY_COUNTS[preset]), to: today };
}

/** Formats as `1 to 31 Mar 2027`, `1 Feb to 31 Mar 2027` or `1 Dec 2026 to 31 Mar 2027`. */
export function formatDateRange({ from, to }: DateRange): string {
  const toText = formatCalendarDate(to, 'd MMM yyyy');
  if (from === to) return toText;
  if (from.slice(0, 7) === to.slice(0, 7)) return `${formatCalendarDate(from, 'd')} to ${toText}`;
  const isSameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatCalendarDate(from, isSameYear ? 'd MMM' : 'd MMM yyyy')} to ${toText}`;
}
