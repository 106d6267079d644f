import {
  countElapsedMinutes,
  generateId,
  HOUR_MS,
  judgeNextReading,
  listCoolingProgress,
  MINUTE_MS,
  type CoolingRule,
} from '@lidmark/domain';
import { TEST_NOW, TestKitchen } from '../../support/domain';

function startLog(coolingRule: CoolingRule) {
  const kitchen = new TestKitchen();
  kitchen.applyIntent({ type: 'site.updateSettings', payload: { coolingRule } });
  const logId = generateId();
  const payload = { logId, batchId: null, name: 'Cooked rice', valueC: 75 };
  kitchen.applyIntent({ type: 'cooling.start', payload });
  return { kitchen, logId };
}

test.each([
  [40, 40],
  [90, 91],
])(
  'a reading %d minutes and 5 seconds into a 90-minute log counts as %d minutes',
  (minuteCount, expected) => {
    const { kitchen, logId } = startLog('singleStage');
    const reading = {
      id: '',
      valueC: 7,
      note: '',
      userId: '',
      at: TEST_NOW + minuteCount * MINUTE_MS + 5000,
    };

    expect(countElapsedMinutes(kitchen.getRow('coolingLogs', logId), reading)).toBe(expected);
  },
);

test('the countdown moves to the second stage once the first is met', () => {
  const { kitchen, logId } = startLog('twoStage');
  kitchen.now += HOUR_MS;

  const payload = { logId, valueC: 20, note: '', isFinal: false };
  kitchen.applyIntent({ type: 'cooling.addReading', payload });

  expect(listCoolingProgress(kitchen.rows.coolingLogs.values())).toMatchObject([
    { target: { maxC: 5 }, deadline: TEST_NOW + 6 * HOUR_MS },
  ]);
});

test.each([
  [8, 90, 'pass'],
  [8.1, 90, null],
  [4, 91, 'fail'],
])('a next reading of %d °C after %d minutes is judged %s', (valueC, minuteCount, expected) => {
  const { kitchen, logId } = startLog('singleStage');
  const log = kitchen.getRow('coolingLogs', logId);

  expect(judgeNextReading(log, valueC, TEST_NOW + minuteCount * MINUTE_MS)).toBe(expected);
});
