import { TZDate } from '@date-fns/tz';
import {
  addCalendarDays,
  countCalendarDays,
  DAY_MS,
  formatSiteTime,
  getEndOfDay,
  getSiteDate,
  getSiteTimeOfDay,
  getStartOfDay,
  getWeekdayIndex,
  HOUR_MS,
  MINUTE_MS,
  toInstant,
} from '@lidmark/domain';
import { format } from 'date-fns/format';
import fc from 'fast-check';
import { createTestZone, TEST_NOW } from '../../support/domain';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 150 };
const PATTERN = 'EEE d MMM yyyy HH:mm';

describe.each([
  'Europe/London',
  'America/Los_Angeles',
  'America/St_Johns',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
])('in %s', (timezone) => {
  const zone = createTestZone(timezone);
  const instantNearTransition = fc
    .tuple(fc.constantFrom(...zone.utcOffsets), fc.integer({ min: -120, max: 120 }))
    .map(([{ from }, minutes]) => from + minutes * MINUTE_MS);
  const anyInstant = fc.oneof(
    instantNearTransition,
    fc.integer({ min: TEST_NOW - 1800 * DAY_MS, max: TEST_NOW + 1800 * DAY_MS }),
  );

  test('formats an instant as @date-fns/tz does', () => {
    const property = fc.property(anyInstant, (instant) => {
      expect(formatSiteTime(instant, zone, PATTERN)).toBe(
        format(new TZDate(instant, timezone), PATTERN),
      );
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('converts a wall-clock time to an instant that shows that time', () => {
    const property = fc.property(anyInstant, (instant) => {
      const converted = toInstant(
        getSiteDate(instant, zone),
        getSiteTimeOfDay(instant, zone),
        zone,
      );
      expect(formatSiteTime(converted, zone, PATTERN)).toBe(formatSiteTime(instant, zone, PATTERN));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('puts every instant between the start and the end of its day', () => {
    const property = fc.property(anyInstant, (instant) => {
      const date = getSiteDate(instant, zone);
      expect(instant).toBeGreaterThanOrEqual(getStartOfDay(date, zone));
      expect(instant).toBeLessThanOrEqual(getEndOfDay(date, zone));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

test.each([
  ['a repeated time to its first occurrence', '2027-10-31', '2027-10-31T00:30:00Z'],
  ['a skipped time forward by the gap', '2027-03-28', '2027-03-28T01:30:00Z'],
])('converts %s', (_description, date, expected) => {
  expect(toInstant(date, '01:30', createTestZone())).toBe(Date.parse(expected));
});

test.each([
  ['2027-03-28', 23],
  ['2027-10-31', 25],
])('gives %s in London %d hours', (date, hourCount) => {
  const zone = createTestZone();

  expect(getEndOfDay(date, zone) + 1 - getStartOfDay(date, zone)).toBe(hourCount * HOUR_MS);
});

test('adds calendar days across a leap day', () => {
  expect(addCalendarDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('counts calendar days backwards as a negative number', () => {
  expect(countCalendarDays('2027-04-01', '2027-03-27')).toBe(-5);
});

test('indexes weekdays from Monday', () => {
  expect(['2027-01-11', '2027-01-17'].map(getWeekdayIndex)).toEqual([0, 6]);
});
