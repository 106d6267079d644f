import { HOUR_MS, joinUtcOffsets, MINUTE_MS, type Check } from '@lidmark/domain';
import fc from 'fast-check';
import { createTestZone } from '../../support/domain';
import { MONDAY, ScheduledKitchen } from '../../support/domain/checkSchedules';

const FRIDAY = '2027-01-15';

const changeArbitrary = fc.record({
  delayMinutes: fc.integer({ min: 1, max: 30 * 60 }),
  timezone: fc.constantFrom(
    'Europe/Paris',
    'America/New_York',
    'America/Los_Angeles',
    'Asia/Kolkata',
    'Asia/Tokyo',
    'Pacific/Auckland',
  ),
});

function createKitchen(): ScheduledKitchen {
  const kitchen = new ScheduledKitchen({ timesOfDay: ['01:30', '08:00', '12:00', '20:00'] });
  kitchen.setTime('04:00');
  return kitchen;
}

function changeTimezone({ zone, now }: ScheduledKitchen, timezone: string): void {
  zone.utcOffsets = joinUtcOffsets(zone.utcOffsets, createTestZone(timezone).utcOffsets, now);
}

function listCheckTimes(checks: Check[]): number[] {
  return checks.map(({ scheduledAt }) => scheduledAt);
}

test('a later check falls due by the new zone', () => {
  const kitchen = createKitchen();
  kitchen.setTime('10:00');

  changeTimezone(kitchen, 'America/New_York');

  expect(kitchen.listChecks()[1]?.scheduledAt).toBe(Date.parse('2027-01-11T12:00-05:00'));
});

test('a time of day that the change repeats has no second check', () => {
  const kitchen = createKitchen();
  kitchen.setTime('08:00');
  kitchen.logCheck('08:00');
  kitchen.now += HOUR_MS;

  changeTimezone(kitchen, 'America/New_York');

  expect(kitchen.listChecks().map(({ status }) => status)).toEqual([
    'done',
    'upcoming',
    'upcoming',
    'upcoming',
  ]);
});

test('a change neither adds, moves nor removes a check whose time has passed', () => {
  const property = fc.property(changeArbitrary, ({ delayMinutes, timezone }) => {
    const kitchen = createKitchen();
    kitchen.now += delayMinutes * MINUTE_MS;
    const listPastTimes = () =>
      listCheckTimes(kitchen.listChecks(MONDAY, FRIDAY)).filter((time) => time < kitchen.now);
    const expected = listPastTimes();

    changeTimezone(kitchen, timezone);

    expect(listPastTimes()).toEqual(expected);
  });
  fc.assert(property, { seed: 1 });
});

test('every check after a change can be logged when it opens', () => {
  const property = fc.property(changeArbitrary, ({ delayMinutes, timezone }) => {
    const kitchen = createKitchen();
    kitchen.now += delayMinutes * MINUTE_MS;
    const changedAt = kitchen.now;
    changeTimezone(kitchen, timezone);
    const listLaterChecks = () =>
      kitchen.listChecks(MONDAY, FRIDAY).filter(({ scheduledAt }) => scheduledAt >= changedAt);

    for (const { scheduledAt, opensAt } of listLaterChecks()) {
      kitchen.now = Math.max(changedAt, opensAt);
      kitchen.logCheck('08:00', { scheduledAt });
    }

    expect(listLaterChecks().filter(({ status }) => status !== 'done')).toEqual([]);
  });
  fc.assert(property, { seed: 1 });
});
