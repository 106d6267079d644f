import {
  findScheduleRevision,
  generateId,
  HOUR_MS,
  judgeTemperature,
  resolveCorrections,
  type SafetyRecord,
  type ScheduleFields,
} from '@lidmark/domain';
import {
  buildCreateRecordIntent,
  buildCreateScheduleIntent,
  TEST_NOW,
  TestKitchen,
  type Intent,
  type PayloadOverrides,
} from '../../support/domain';

let kitchen: TestKitchen;
let scheduleId: string;

beforeEach(() => {
  kitchen = new TestKitchen();
  const intent = buildCreateScheduleIntent({ minC: 0, maxC: 5 });
  kitchen.applyIntent(intent);
  scheduleId = intent.payload.scheduleId;
});

function addRecord(
  overrides: PayloadOverrides<'record.create'>,
  occurredAt = kitchen.now,
): SafetyRecord {
  const intent = buildCreateRecordIntent({ scheduleId, ...overrides });
  kitchen.applyIntent({ ...intent, occurredAt });
  return kitchen.getRow('records', intent.payload.recordId);
}

function buildScheduleUpdate(changes: Partial<ScheduleFields>): Intent<'schedule.update'> {
  return { type: 'schedule.update', payload: { scheduleId, changes } };
}

test.each([
  [0, 0, 5, 'pass'],
  [5, 0, 5, 'pass'],
  [5.9, 0, 5, 'fail'],
  [-0.1, 0, 5, 'fail'],
  [-30, null, -18, 'pass'],
  [62, 63, null, 'fail'],
  [20, null, null, null],
])('judges %d °C with limits %s to %s as %s', (valueC, minC, maxC, expected) => {
  expect(judgeTemperature(valueC, { minC, maxC })).toBe(expected);
});

describe('record.create', () => {
  test('computes the result from the limits, whatever the payload says', () => {
    expect(addRecord({ value: 8, result: 'pass', note: 'Shut the door' }).result).toBe('fail');
  });

  test('keeps the chosen result when there are no limits', () => {
    const overrides = { scheduleId: null, target: 'Van', note: 'Smells off' };

    expect(addRecord({ ...overrides, result: 'fail' }).result).toBe('fail');
  });

  test("applies a scheduled target's limits when the payload names no schedule", () => {
    const record = addRecord({ scheduleId: null, target: 'walk-in FRIDGE', value: 8 });

    expect(record).toMatchObject({ scheduleId, maxC: 5, result: 'fail' });
  });

  test('does not apply the limits of a schedule that was created after the reading', () => {
    const record = addRecord({ scheduleId: null, value: 8 }, TEST_NOW - HOUR_MS);

    expect(record).toMatchObject({ scheduleId: null, maxC: null });
  });

  test("stores the schedule's target, so that one target cannot use another's limits", () => {
    expect(addRecord({ target: 'Freezer 1' }).target).toBe('Walk-in fridge');
  });

  test.each([
    [{ value: 8, note: ' ' }, 'note_required'],
    [{ value: null }, 'invalid_request'],
    [{ value: 301 }, 'invalid_request'],
  ])('rejects %j with %s', (overrides, expected) => {
    expect(kitchen.attemptIntent(buildCreateRecordIntent({ scheduleId, ...overrides }))).toBe(
      expected,
    );
  });

  test('stores the limits in force at the time of the reading', () => {
    kitchen.now += 2 * HOUR_MS;
    kitchen.applyIntent(buildScheduleUpdate({ maxC: 2 }));

    expect(addRecord({ value: 4 }, TEST_NOW + HOUR_MS)).toMatchObject({ maxC: 5, result: 'pass' });
  });

  test('stores both device time and server time', () => {
    kitchen.now += HOUR_MS;

    expect(addRecord({}, TEST_NOW)).toMatchObject({ at: TEST_NOW, updatedAt: kitchen.now });
  });
});

describe('record.correct', () => {
  function buildCorrection(correctsId: string, correctionReason: string): Intent<'record.correct'> {
    const observation = {
      value: 9,
      result: 'pass',
      note: 'Moved the food',
      photoId: null,
    } as const;
    return {
      type: 'record.correct',
      payload: { ...observation, recordId: generateId(), correctsId, correctionReason },
    };
  }

  test("adds a record judged by the original's limits and keeps the original", () => {
    const original = addRecord({ value: 3 });

    kitchen.applyIntent(buildCorrection(original.id, 'Typing error'));

    expect([...kitchen.rows.records.values()]).toMatchObject([
      original,
      { correctsId: original.id, value: 9, result: 'fail' },
    ]);
  });

  test('becomes the latest version when a slow clock dates it before the one it corrects', () => {
    const first = buildCorrection(addRecord({}).id, 'Typing error');
    kitchen.applyIntent({ ...first, occurredAt: kitchen.now + HOUR_MS });
    const second = buildCorrection(first.payload.recordId, 'Wrong fridge');

    kitchen.applyIntent(second);

    expect(resolveCorrections(kitchen.rows.records.values())).toMatchObject([
      { latest: { id: second.payload.recordId } },
    ]);
  });

  test('needs a reason', () => {
    expect(kitchen.attemptIntent(buildCorrection(addRecord({}).id, ''))).toBe('invalid_request');
  });
});

describe('schedule.update', () => {
  test('applies only from its own time onwards', () => {
    kitchen.now += HOUR_MS;

    kitchen.applyIntent(buildScheduleUpdate({ timesOfDay: ['17:00', '09:00', '17:00'] }));

    const schedule = kitchen.getRow('schedules', scheduleId);
    expect(findScheduleRevision(schedule, kitchen.now - 1)?.timesOfDay).toEqual(['08:00']);
    expect(findScheduleRevision(schedule, kitchen.now)?.timesOfDay).toEqual(['09:00', '17:00']);
  });

  test('rejects a minimum above the maximum', () => {
    expect(kitchen.attemptIntent(buildScheduleUpdate({ minC: 6 }))).toBe('invalid_request');
  });
});
