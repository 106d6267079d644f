import { HOUR_MS, joinUtcOffsets, MINUTE_MS } from '@lidmark/domain';
import fc from 'fast-check';
import { createTestZone } from '../../support/domain';
import { MONDAY, ScheduledKitchen } from '../../support/domain/checkSchedules';

const SUNDAY = '2027-01-17';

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

function changeTimezone(kitchen: ScheduledKitchen, timezone: string): void {
  const { zone, now } = kitchen;
  const utcOffsets = joinUtcOffsets(zone.utcOffsets, createTestZone(timezone).utcOffsets, now);
  Object.assign(kitchen, { zone: { utcOffsets } });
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

test('no sequence of changes adds, moves or removes a check whose time has passed', () => {
  const property = fc.property(fc.array(changeArbitrary, { maxLength: 4 }), (changes) => {
    const kitchen = createKitchen();
    const listPastTimes = () =>
      kitchen
        .listChecks(MONDAY, SUNDAY)
        .map(({ scheduledAt }) => scheduledAt)
        .filter((scheduledAt) => scheduledAt < kitchen.now);

    for (const { delayMinutes, timezone } of changes) {
      kitchen.now += delayMinutes * MINUTE_MS;
      const expected = listPastTimes();

      changeTimezone(kitchen, timezone);

      expect(listPastTimes()).toEqual(expected);
    }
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
      kitchen.listChecks(MONDAY, SUNDAY).filter(({ scheduledAt }) => scheduledAt >= changedAt);

    for (const { scheduledAt, opensAt } of listLaterChecks()) {
      kitchen.now = Math.max(changedAt, opensAt);
      kitchen.logCheck('08:00', { scheduledAt });
    }

    expect(listLaterChecks().filter(({ status }) => status !== 'done')).toEqual([]);
  });
  fc.assert(property, { seed: 1 });
});
