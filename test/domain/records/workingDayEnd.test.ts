import { getSiteSettings, getWorkingDate, getWorkingDayRules, HOUR_MS } from '@lidmark/domain';
import fc from 'fast-check';
import { MONDAY, ScheduledKitchen, TUESDAY } from '../../support/domain/checkSchedules';

const WEDNESDAY = '2027-01-13';

function setWorkingDayEnd(kitchen: ScheduledKitchen, workingDayEnd: string): void {
  kitchen.applyIntent({ type: 'site.updateSettings', payload: { workingDayEnd } });
}

function getCurrentWorkingDate({ rows, siteId, zone, now }: ScheduledKitchen): string {
  return getWorkingDate(now, getWorkingDayRules(getSiteSettings(rows, siteId), zone));
}

test('an after-midnight check that was done stays done on its day', () => {
  const kitchen = new ScheduledKitchen({ timesOfDay: ['01:30'], weekdays: [0] });
  kitchen.setTime('01:30', TUESDAY);
  kitchen.logCheck('01:30', { scheduledAt: kitchen.now });
  kitchen.setTime('12:00', WEDNESDAY);

  setWorkingDayEnd(kitchen, '00:00');

  expect(kitchen.listChecks(MONDAY, TUESDAY)).toMatchObject([
    { workingDate: MONDAY, status: 'done' },
  ]);
});

test('a new end that is still ahead applies to the current day', () => {
  const kitchen = new ScheduledKitchen();
  kitchen.setTime('15:00');

  setWorkingDayEnd(kitchen, '02:00');

  expect(kitchen.listChecks()).toMatchObject([{ closesAt: kitchen.getInstant('02:00', TUESDAY) }]);
});

test('a new end that has already passed leaves an open check open', () => {
  const kitchen = new ScheduledKitchen({ timesOfDay: ['23:30'] });
  kitchen.setTime('01:00', TUESDAY);

  setWorkingDayEnd(kitchen, '00:00');

  expect(kitchen.listChecks()).toMatchObject([{ status: 'overdue' }]);
});

test('a later end does not reopen a missed check', () => {
  const kitchen = new ScheduledKitchen({ timesOfDay: ['23:30'] });
  kitchen.setTime('05:00', TUESDAY);

  setWorkingDayEnd(kitchen, '06:00');

  expect(kitchen.listChecks()).toMatchObject([{ status: 'missed' }]);
});

describe('after any sequence of changes', () => {
  const changesArbitrary = fc.array(
    fc.record({
      delayHours: fc.integer({ min: 0, max: 30 }),
      workingDayEnd: fc.constantFrom('00:00', '01:30', '04:00', '12:00', '12:01', '23:00'),
    }),
    { minLength: 1, maxLength: 5 },
  );

  function createKitchen(): ScheduledKitchen {
    const kitchen = new ScheduledKitchen({ timesOfDay: ['01:30', '12:00', '23:30'] });
    kitchen.setTime('09:00', TUESDAY);
    return kitchen;
  }

  test('the days that had ended are unchanged', () => {
    const property = fc.property(changesArbitrary, (changes) => {
      const kitchen = createKitchen();
      for (const { delayHours, workingDayEnd } of changes) {
        kitchen.now += delayHours * HOUR_MS;
        const currentDate = getCurrentWorkingDate(kitchen);
        const listPastChecks = () =>
          kitchen
            .listChecks(MONDAY, currentDate)
            .filter((check) => check.workingDate < currentDate);
        const expected = listPastChecks();

        setWorkingDayEnd(kitchen, workingDayEnd);

        expect(listPastChecks()).toEqual(expected);
      }
    });
    fc.assert(property, { seed: 1 });
  });

  test('each daily check still occurs exactly once', () => {
    const listCheckTimes = (kitchen: ScheduledKitchen) =>
      kitchen
        .listChecks(MONDAY, '2027-01-25')
        .map(({ scheduledAt }) => scheduledAt)
        .filter((scheduledAt) => scheduledAt < kitchen.getInstant('00:00', '2027-01-24'));
    const expected = listCheckTimes(createKitchen());

    const property = fc.property(changesArbitrary, (changes) => {
      const kitchen = createKitchen();
      for (const { delayHours, workingDayEnd } of changes) {
        kitchen.now += delayHours * HOUR_MS;
        setWorkingDayEnd(kitchen, workingDayEnd);
      }

      expect(listCheckTimes(kitchen)).toEqual(expected);
    });
    fc.assert(property, { seed: 1 });
  });
});
