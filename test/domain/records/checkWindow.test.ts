import { getLatestRevision } from '@lidmark/domain';
import { ScheduledKitchen, TUESDAY } from '../../support/domain/checkSchedules';

let kitchen: ScheduledKitchen;
let knownRules: { revisionId: string; workingDayEnd: string };

beforeEach(() => {
  kitchen = new ScheduledKitchen({ timesOfDay: ['08:00', '17:00'] });
  const { id } = getLatestRevision(kitchen.getRow('schedules', kitchen.scheduleId));
  knownRules = { revisionId: id, workingDayEnd: '04:00' };
});

test.each([
  ['08:00', '06:59', 'outside_check_window'],
  ['08:00', '07:00', 'applied'],
  ['08:00', '15:59', 'applied'],
  ['08:00', '16:00', 'outside_check_window'],
  ['09:00', '09:00', 'outside_check_window'],
])('record.create with scheduledAt %s at %s is %s', (scheduledTime, time, expected) => {
  kitchen.setTime(time);

  expect(kitchen.attemptIntent(kitchen.buildCheckIntent(scheduledTime, { knownRules }))).toBe(
    expected,
  );
});

test('judges the window at the time of the reading, not of the push', () => {
  kitchen.setTime('12:00', TUESDAY);
  const intent = { ...kitchen.buildCheckIntent('08:00'), occurredAt: kitchen.getInstant('08:05') };

  expect(kitchen.attemptIntent(intent)).toBe('applied');
});

describe('a check logged by a phone that had not seen a change', () => {
  test.each([[{ timesOfDay: ['10:00'] }], [{ archived: true }]])(
    'is kept as unscheduled after the schedule change %j',
    (changes) => {
      kitchen.setTime('06:00');
      kitchen.updateSchedule(changes);
      kitchen.setTime('08:00');

      const recordId = kitchen.logCheck('08:00', { knownRules });

      expect(kitchen.getRow('records', recordId)).toMatchObject({ scheduledAt: null, maxC: 5 });
    },
  );

  test('is kept as unscheduled after the working day was shortened', () => {
    kitchen.applyIntent({ type: 'site.updateSettings', payload: { workingDayEnd: '00:00' } });
    kitchen.setTime('00:10', TUESDAY);

    const recordId = kitchen.logCheck('17:00', { knownRules });

    expect(kitchen.getRow('records', recordId).scheduledAt).toBeNull();
  });

  test('is kept as a fail with a default note when only the new limits fail it', () => {
    kitchen.setTime('06:00');
    kitchen.updateSchedule({ maxC: 3 });
    kitchen.setTime('08:00');

    const recordId = kitchen.logCheck('08:00', { value: 4, knownRules });

    expect(kitchen.getRow('records', recordId)).toMatchObject({
      result: 'fail',
      note: 'The limits were changed while this phone was offline.',
    });
  });

  test('still needs a note when it also fails the limits that the phone showed', () => {
    kitchen.setTime('06:00');
    kitchen.updateSchedule({ maxC: 3 });
    kitchen.setTime('08:00');

    expect(kitchen.attemptIntent(kitchen.buildCheckIntent('08:00', { value: 8, knownRules }))).toBe(
      'note_required',
    );
  });
});
