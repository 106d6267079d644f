import {
  formatTemperatureLimits,
  type ScheduleFields,
  type TemperatureUnit,
} from '@lidmark/domain';
import { joinDetails } from '../recordText';

/** Indexed from Monday. */
export const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** Formats as `08:00, 17:00 · Every day · 0 to 5 °C`. */
export function describeSchedule(fields: ScheduleFields, unit: TemperatureUnit): string {
  const dayNames = WEEKDAY_NAMES.filter((_, index) => fields.weekdays.includes(index));
  return joinDetails(
    fields.timesOfDay.join(', '),
    dayNames.length === WEEKDAY_NAMES.length ? 'Every day' : dayNames.join(', '),
    formatTemperatureLimits(fields, unit),
  );
}
