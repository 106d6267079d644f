import {
  generateId,
  getCoolingRecordId,
  HOUR_MS,
  MINUTE_MS,
  type CoolingRule,
} from '@lidmark/domain';
import { TEST_NOW, TestKitchen } from '../../support/domain';

const logId = generateId();

let kitchen: TestKitchen;

function startCooling(coolingRule: CoolingRule): void {
  kitchen = new TestKitchen();
  kitchen.applyIntent({ type: 'site.updateSettings', payload: { coolingRule } });
  kitchen.applyIntent({
    type: 'cooling.start',
    payload: { logId, batchId: null, name: 'Rice', valueC: 75 },
  });
}

function attemptReading(
  minute: number,
  valueC: number,
  { note = 'Checked', isFinal = false } = {},
) {
  return kitchen.attemptIntent({
    type: 'cooling.addReading',
    payload: { logId, valueC, note, isFinal },
    occurredAt: TEST_NOW + minute * MINUTE_MS,
  });
}

test.each<[CoolingRule, [minute: number, valueC: number][], string | null]>([
  ['singleStage', [[90, 8]], 'pass'],
  ['singleStage', [[60, 20]], null],
  ['singleStage', [[91, 4]], 'fail'],
  ['twoStage', [[120, 21]], null],
  [
    'twoStage',
    [
      [120, 21],
      [360, 5],
    ],
    'pass',
  ],
  ['twoStage', [[121, 5]], 'fail'],
  [
    'twoStage',
    [
      [100, 20],
      [361, 5],
    ],
    'fail',
  ],
])('under rule %s, readings %j give the result %s', (rule, readings, expected) => {
  startCooling(rule);

  for (const [minute, valueC] of readings) expect(attemptReading(minute, valueC)).toBe('applied');

  expect(kitchen.getRow('coolingLogs', logId).result).toBe(expected);
});

test.each([
  ['F', 'pass'],
  ['C', 'fail'],
] as const)(
  'a first stage of 21.11 °C (70 °F) in a log in °%s ends as a %s',
  (temperatureUnit, expected) => {
    kitchen = new TestKitchen();
    kitchen.applyIntent({ type: 'site.updateSettings', payload: { coolingRule: 'twoStage' } });
    const payload = { logId, batchId: null, name: 'Rice', valueC: 75, temperatureUnit };
    kitchen.applyIntent({ type: 'cooling.start', payload });

    attemptReading(120, 21.11);
    attemptReading(360, 5);

    expect(kitchen.getRow('coolingLogs', logId).result).toBe(expected);
  },
);

test('fails a log that is ended before it meets the rule', () => {
  startCooling('singleStage');

  attemptReading(30, 40, { isFinal: true });

  expect(kitchen.getRow('coolingLogs', logId).result).toBe('fail');
});

test('needs a note for a fail', () => {
  startCooling('singleStage');

  expect(attemptReading(95, 12, { note: '' })).toBe('note_required');
});

test('writes one safety record, which a later reading does not change', () => {
  startCooling('singleStage');

  attemptReading(60, 7);
  attemptReading(100, 12);

  expect([...kitchen.rows.records.values()]).toMatchObject([
    { type: 'cooling', result: 'pass', value: 7 },
  ]);
});

describe('cooling.start', () => {
  function attemptStart(valueC: number, knownRule: CoolingRule) {
    const payload = { logId, batchId: null, name: 'Rice', valueC, knownRule };
    return kitchen.attemptIntent({ type: 'cooling.start', payload });
  }

  beforeEach(() => {
    kitchen = new TestKitchen();
  });

  test('ignores a knownRule that the site never had', () => {
    attemptStart(75, 'twoStage');

    expect(kitchen.getRow('coolingLogs', logId).rule).toBe('singleStage');
  });

  test.each([
    [23, 'singleStage'],
    [24, 'twoStage'],
  ])('with a knownRule that was replaced %d hours earlier, uses rule %s', (hourCount, expected) => {
    kitchen.applyIntent({ type: 'site.updateSettings', payload: { coolingRule: 'twoStage' } });
    kitchen.now += hourCount * HOUR_MS;

    attemptStart(75, 'singleStage');

    expect(kitchen.getRow('coolingLogs', logId).rule).toBe(expected);
  });

  test('rejects a first temperature that already meets the rule', () => {
    expect(attemptStart(8, 'singleStage')).toBe('invalid_request');
  });
});

test.each([
  [60, 5, 50, 'fail'],
  [60, 50, 5, 'pass'],
  [100, 50, 5, 'fail'],
])(
  'a final reading after %d minutes, corrected from %d to %d °C, is a %s whatever the payload says',
  (minute, valueC, correctedValueC, expected) => {
    startCooling('singleStage');
    attemptReading(minute, valueC, { isFinal: true });
    const recordId = generateId();

    kitchen.applyIntent({
      type: 'record.correct',
      payload: {
        recordId,
        correctsId: getCoolingRecordId(logId),
        coolingLogId: logId,
        correctionReason: 'Typing error',
        value: correctedValueC,
        result: expected === 'pass' ? 'fail' : 'pass',
        note: 'Checked',
        photoId: null,
      },
    });

    expect(kitchen.getRow('records', recordId).result).toBe(expected);
  },
);
