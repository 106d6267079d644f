import { getLatestRevision } from '@lidmark/domain';
import { ScheduledKitchen, TUESDAY } from '../../support/domain/checkSchedules';

let kitchen: ScheduledKitchen;
let knownRevisionId: string;

beforeEach(() => {
  kitchen = new ScheduledKitchen({ timesOfDay: ['08:00', '17:00'] });
  knownRevisionId = getLatestRevision(kitchen.getRow('schedules', kitchen.scheduleId)).id;
});

test.each([
  ['08:00', '06:59', false],
  ['08:00', '07:00', true],
  ['08:00', '15:59', true],
  ['08:00', '16:00', false],
  ['09:00', '09:00', false],
])('a record for the %s check made at %s counts for it: %s', (scheduledTime, time, expected) => {
  kitchen.setTime(time);

  const recordId = kitchen.logCheck(scheduledTime);

  expect(kitchen.getRow('records', recordId).scheduledAt !== null).toBe(expected);
});

test('judges the window at the time of the reading, not of the push', () => {
  kitchen.setTime('12:00', TUESDAY);
  const intent = { ...kitchen.buildCheckIntent('08:00'), occurredAt: kitchen.getInstant('08:05') };

  kitchen.applyIntent(intent);

  expect(kitchen.listChecks()[0]?.status).toBe('done');
});

describe('a check logged by a phone that had not seen a change', () => {
  test.each([[{ timesOfDay: ['10:00'] }], [{ archived: true }]])(
    'is kept as unscheduled after the schedule change %j',
    (changes) => {
      kitchen.setTime('06:00');
      kitchen.updateSchedule(changes);
      kitchen.setTime('08:00');

      const recordId = kitchen.logCheck('08:00', { knownRevisionId });

      expect(kitchen.getRow('records', recordId)).toMatchObject({ scheduledAt: null, maxC: 5 });
    },
  );

  test('is kept as unscheduled after the working day was shortened', () => {
    kitchen.applyIntent({ type: 'site.updateSettings', payload: { workingDayEnd: '00:00' } });
    kitchen.setTime('00:10', TUESDAY);

    const recordId = kitchen.logCheck('17:00', { knownRevisionId });

    expect(kitchen.getRow('records', recordId).scheduledAt).toBeNull();
  });

  test('is kept as a fail with a default note when only the new limits fail it', () => {
    kitchen.setTime('06:00');
    kitchen.updateSchedule({ maxC: 3 });
    kitchen.setTime('08:00');

    const recordId = kitchen.logCheck('08:00', { value: 4, knownRevisionId });

    expect(kitchen.getRow('records', recordId)).toMatchObject({
      result: 'fail',
      note: 'The limits were changed while this phone was offline.',
    });
  });

  test('still needs a note when it also fails the limits that the phone showed', () => {
    kitchen.setTime('06:00');
    kitchen.updateSchedule({ maxC: 3 });
    kitchen.setTime('08:00');

    expect(
      kitchen.attemptIntent(kitchen.buildCheckIntent('08:00', { value: 8, knownRevisionId })),
    ).toBe('note_required');
  });
});
