import {
  addCalendarDays,
  findNextOpenCheck,
  generateId,
  getDayLog,
  getSiteTimeOfDay,
  getWorkingDate,
  summarizeChecks,
} from '@lidmark/domain';
import { buildCreateScheduleIntent } from '../../support/domain';
import { MONDAY, ScheduledKitchen, TUESDAY } from '../../support/domain/checkSchedules';

function listTimes(kitchen: ScheduledKitchen, date = MONDAY): string[] {
  return kitchen.listChecks(date).map((check) => getSiteTimeOfDay(check.scheduledAt, kitchen.zone));
}

function readDayLog(kitchen: ScheduledKitchen, date = MONDAY) {
  const [schedules, records] = [new Map(kitchen.rows.schedules), new Map(kitchen.rows.records)];
  return getDayLog({ ...kitchen.buildChecklistQuery(), schedules, records, date });
}

function correctRecord(kitchen: ScheduledKitchen, correctsId: string, value: number): string {
  const recordId = generateId();
  const observation = { value, result: 'pass', note: 'Checked again', photoId: null } as const;
  kitchen.applyIntent({
    type: 'record.correct',
    payload: { ...observation, recordId, correctsId, correctionReason: 'Typing error' },
  });
  return recordId;
}

test.each([
  ['04:00', '03:59', MONDAY],
  ['04:00', '04:00', TUESDAY],
  ['00:00', '00:00', TUESDAY],
  ['23:00', '22:59', TUESDAY],
  ['23:00', '23:00', '2027-01-13'],
])('with workingDayEnd %s, Tuesday %s is in working day %s', (workingDayEnd, time, expected) => {
  const kitchen = new ScheduledKitchen();
  const instant = kitchen.getInstant(time, TUESDAY);
  const rules = { zone: kitchen.zone, workingDayEnd, earlierDayEnds: [] };

  expect(getWorkingDate(instant, rules)).toBe(expected);
});

describe('status', () => {
  test.each([
    ['06:59', 'upcoming'],
    ['07:00', 'due'],
    ['08:29', 'due'],
    ['08:30', 'overdue'],
    ['15:59', 'overdue'],
    ['16:00', 'missed'],
  ])('at %s, an 08:00 check before one at 17:00 is %s', (time, expected) => {
    const kitchen = new ScheduledKitchen({ timesOfDay: ['08:00', '17:00'] });
    kitchen.setTime(time);

    expect(kitchen.listChecks()[0]?.status).toBe(expected);
  });

  test.each([
    ['00:10', 'overdue'],
    ['04:00', 'missed'],
  ])('at %s the next morning, a 23:30 check is %s', (time, expected) => {
    const kitchen = new ScheduledKitchen({ timesOfDay: ['23:30'] });
    kitchen.setTime(time, TUESDAY);

    expect(kitchen.listChecks()[0]?.status).toBe(expected);
  });

  test('an hourly check stays due for 30 minutes after its time', () => {
    const kitchen = new ScheduledKitchen({ timesOfDay: ['08:00', '09:00'] });
    kitchen.setTime('08:29');

    expect(kitchen.listChecks()[0]?.status).toBe('due');
  });

  test.each([
    ['08:29', false],
    ['08:30', true],
  ])('a check logged at %s is done with isLate %s', (time, isLate) => {
    const kitchen = new ScheduledKitchen();
    kitchen.setTime(time);
    kitchen.logCheck('08:00');

    expect(kitchen.listChecks()).toMatchObject([{ status: 'done', isLate }]);
  });
});

describe('occurrences', () => {
  test.each(['2027-03-28', '2027-10-31'])('a 01:30 check appears once a day around %s', (date) => {
    const kitchen = new ScheduledKitchen({ timesOfDay: ['01:30'] });
    const dates = [addCalendarDays(date, -1), date];

    expect(kitchen.listChecks(dates[0], dates[1]).map((check) => check.workingDate)).toEqual(dates);
  });

  test('a time after midnight follows the weekday of its working day', () => {
    const kitchen = new ScheduledKitchen({ timesOfDay: ['01:30'], weekdays: [0] });

    expect(kitchen.listChecks(MONDAY, TUESDAY)).toMatchObject([
      { workingDate: MONDAY, scheduledAt: kitchen.getInstant('01:30', TUESDAY) },
    ]);
  });

  test('an edit changes only the times after it', () => {
    const kitchen = new ScheduledKitchen({ timesOfDay: ['08:00', '17:00'] });
    kitchen.setTime('12:00');

    kitchen.updateSchedule({ timesOfDay: ['09:00', '18:00'] });

    expect(listTimes(kitchen)).toEqual(['08:00', '18:00']);
  });

  test('an archived schedule keeps its earlier days', () => {
    const kitchen = new ScheduledKitchen();
    kitchen.setTime('06:00', TUESDAY);

    kitchen.updateSchedule({ archived: true });

    expect(kitchen.listChecks(MONDAY, TUESDAY)).toMatchObject([{ workingDate: MONDAY }]);
  });

  test('a closed day keeps only the checks that were done', () => {
    const kitchen = new ScheduledKitchen({ timesOfDay: ['08:00', '17:00'] });
    kitchen.setTime('08:00');
    kitchen.logCheck('08:00');

    kitchen.applyIntent({
      type: 'site.setClosedDates',
      payload: { dates: [MONDAY], isClosed: true },
    });

    expect(listTimes(kitchen)).toEqual(['08:00']);
  });
});

describe('corrections', () => {
  test('a check shows its newest correction and keeps the time of the original', () => {
    const kitchen = new ScheduledKitchen();
    kitchen.setTime('08:00');
    const originalId = kitchen.logCheck('08:00', { value: 3 });
    kitchen.setTime('12:00');
    const firstCorrectionId = correctRecord(kitchen, originalId, 4);
    kitchen.setTime('13:00');

    correctRecord(kitchen, firstCorrectionId, 9);

    expect(kitchen.listChecks()).toMatchObject([
      { isLate: false, record: { original: { id: originalId }, latest: { value: 9 } } },
    ]);
  });

  test("a later day's correction is filed under the original's day", () => {
    const kitchen = new ScheduledKitchen();
    kitchen.setTime('12:00');
    const originalId = kitchen.logCheck('08:00', { scheduledAt: null });
    kitchen.setTime('12:00', TUESDAY);

    correctRecord(kitchen, originalId, 4);

    expect(readDayLog(kitchen).otherRecords).toMatchObject([{ latest: { value: 4 } }]);
    expect(readDayLog(kitchen, TUESDAY).otherRecords).toEqual([]);
  });
});

describe('getDayLog', () => {
  test('lists a second record of one check among the other records', () => {
    const kitchen = new ScheduledKitchen();
    kitchen.setTime('08:00');
    kitchen.logCheck('08:00');
    kitchen.setTime('08:05');

    const secondId = kitchen.logCheck('08:00');

    expect(readDayLog(kitchen).otherRecords).toMatchObject([{ original: { id: secondId } }]);
  });

  test('keeps a record whose check an edit removed after it was logged early', () => {
    const kitchen = new ScheduledKitchen();
    kitchen.setTime('07:30');
    const recordId = kitchen.logCheck('08:00');

    kitchen.updateSchedule({ timesOfDay: ['10:00'] });

    expect(readDayLog(kitchen).otherRecords).toMatchObject([{ original: { id: recordId } }]);
  });

  test("offers the next day's check once it has opened", () => {
    const kitchen = new ScheduledKitchen({ timesOfDay: ['04:30'] });
    kitchen.setTime('03:45', TUESDAY);

    expect(readDayLog(kitchen).checks.at(-1)).toMatchObject({
      workingDate: TUESDAY,
      status: 'due',
    });
  });
});

test('the completion rate leaves out checks that are not yet overdue', () => {
  const kitchen = new ScheduledKitchen({ timesOfDay: ['06:00', '08:00', '12:00', '17:00'] });
  kitchen.setTime('08:00');
  kitchen.logCheck('08:00');
  kitchen.setTime('12:00');

  expect(summarizeChecks(kitchen.listChecks()).completionRate).toBe(0.5);
});

test('a round moves on to another schedule, not to the next time of the same one', () => {
  const kitchen = new ScheduledKitchen({ timesOfDay: ['08:00', '08:30'] });
  kitchen.applyIntent(buildCreateScheduleIntent({ target: 'Freezer', timesOfDay: ['09:00'] }));
  kitchen.setTime('08:10');
  const checks = kitchen.listChecks();

  const nextTargets = checks.map((check) => findNextOpenCheck(checks, check)?.target);

  expect(nextTargets).toEqual(['Freezer', 'Freezer', 'Walk-in fridge']);
});
