import { MONDAY, ScheduledKitchen, TUESDAY } from '../../support/domain/checkSchedules';

const WEDNESDAY = '2027-01-13';

describe('a schedule edit that was made on Monday and arrives on Tuesday', () => {
  let kitchen: ScheduledKitchen;

  beforeEach(() => {
    kitchen = new ScheduledKitchen({ timesOfDay: ['08:00'] });
  });

  /** Returns the id of the revision. */
  function applyLateEdit(): string {
    kitchen.setTime('06:00', TUESDAY);
    return kitchen.applyIntent({
      type: 'schedule.update',
      payload: { scheduleId: kitchen.scheduleId, changes: { timesOfDay: ['10:00'] } },
      occurredAt: kitchen.getInstant('06:00'),
    }).id;
  }

  test('keeps done the check that another phone logged at the old time', () => {
    kitchen.setTime('08:00');
    kitchen.logCheck('08:00');

    applyLateEdit();

    expect(kitchen.listChecks()).toMatchObject([{ status: 'done' }]);
  });

  test('applies to the day of its arrival', () => {
    applyLateEdit();

    expect(kitchen.listChecks(TUESDAY)).toMatchObject([
      { scheduledAt: kitchen.getInstant('10:00', TUESDAY) },
    ]);
  });

  test("applies to Monday once the author's check at the new time arrives", () => {
    const knownRevisionId = applyLateEdit();
    const occurredAt = kitchen.getInstant('10:00');

    kitchen.applyIntent({ ...kitchen.buildCheckIntent('10:00', { knownRevisionId }), occurredAt });

    expect(kitchen.listChecks()).toMatchObject([{ scheduledAt: occurredAt, status: 'done' }]);
  });
});

test('a new workingDayEnd that arrives two days late leaves the days that have ended', () => {
  const kitchen = new ScheduledKitchen({ timesOfDay: ['01:30'], weekdays: [0] });
  kitchen.setTime('01:30', TUESDAY);
  kitchen.logCheck('01:30', { scheduledAt: kitchen.now });
  kitchen.setTime('12:00', WEDNESDAY);

  kitchen.applyIntent({
    type: 'site.updateSettings',
    payload: { workingDayEnd: '00:00' },
    occurredAt: kitchen.getInstant('12:00'),
  });

  expect(kitchen.listChecks(MONDAY, TUESDAY)).toMatchObject([{ status: 'done' }]);
});
