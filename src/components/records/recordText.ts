import {
  addCalendarDays,
  describeExceededLimit,
  formatCalendarDate,
  formatTemperatureLimits,
  getSiteTimeOfDay,
  type Check,
  type CheckResult,
  type RecordType,
  type SafetyRecord,
  type Site,
  type TemperatureUnit,
} from '@lidmark/domain';
import type { Tone } from '../../theme';
import type { IconName } from '../ui';

interface RecordTypeText {
  name: string;
  icon: IconName;
  targetLabel: string;
  targetExample: string;
  resultNames: Record<CheckResult, string>;
}

const PASS_OR_FAIL = { pass: 'Pass', fail: 'Fail' };

export const RECORD_TYPE_TEXT: Record<RecordType, RecordTypeText> = {
  temperature: {
    name: 'Temperature',
    icon: 'thermometer-outline',
    targetLabel: 'Location or equipment',
    targetExample: 'e.g. Walk-in fridge',
    resultNames: PASS_OR_FAIL,
  },
  cleaning: {
    name: 'Cleaning',
    icon: 'sparkles-outline',
    targetLabel: 'Location or equipment',
    targetExample: 'e.g. Prep surfaces',
    resultNames: PASS_OR_FAIL,
  },
  delivery: {
    name: 'Delivery',
    icon: 'cube-outline',
    targetLabel: 'Supplier or goods',
    targetExample: 'e.g. Dairy delivery',
    resultNames: { pass: 'Accepted', fail: 'Rejected' },
  },
  cooling: {
    name: 'Cooling',
    icon: 'snow-outline',
    targetLabel: 'Food',
    targetExample: 'e.g. Cooked rice',
    resultNames: PASS_OR_FAIL,
  },
};

export interface Badge {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function getResultBadge(type: RecordType, result: CheckResult): Badge {
  const label = RECORD_TYPE_TEXT[type].resultNames[result];
  return result === 'pass'
    ? { label, tone: 'success', icon: 'checkmark' }
    : { label, tone: 'danger', icon: 'close' };
}

/** The result with the cause of a fail: `Fail · above 5 °C`. */
export function getReadingBadge(
  record: Pick<SafetyRecord, 'type' | 'result' | 'minC' | 'maxC'>,
  valueC: number,
  unit: TemperatureUnit,
): Badge {
  const badge = getResultBadge(record.type, record.result);
  const isOutOfTime = record.type === 'cooling' && record.maxC === null;
  const cause = isOutOfTime ? 'out of time' : describeExceededLimit(valueC, record, unit);
  return { ...badge, label: joinDetails(badge.label, cause) };
}

/** Joins the parts that are present with a middle dot. A temperature never wraps before its unit. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ').replaceAll(' °', '\u00A0°');
}

/** Formats as `Due 08:00 · 0 to 5 °C`. */
export function describeDueCheck(check: Check, site: Site): string {
  return joinDetails(
    `Due ${getSiteTimeOfDay(check.scheduledAt, site)}`,
    formatTemperatureLimits(check, site.temperatureUnit),
  );
}

/** Formats as `Today`, `Yesterday`, `Sat 6 Feb` or, in another year, `Mon 5 Oct 2026`. */
export function formatWorkingDate(date: string, currentDate: string): string {
  if (date === currentDate) return 'Today';
  if (date === addCalendarDays(currentDate, -1)) return 'Yesterday';
  const isSameYear = date.slice(0, 4) === currentDate.slice(0, 4);
  return formatCalendarDate(date, isSameYear ? 'EEE d MMM' : 'EEE d MMM yyyy');
}
