import {
  convertFromCelsius,
  describeInvalidTemperature,
  formatTemperature,
  formatTemperatureLimits,
  judgeTemperature,
  listTemperatureSeries,
  parseTemperature,
  TEMPERATURE_PRESETS,
  toTemperatureText,
} from '@lidmark/domain';
import { ScheduledKitchen } from '../../support/domain/checkSchedules';

test('5,9 fails a fridge of 0 to 5 °C', () => {
  const valueC = parseTemperature('5,9', 'C');

  expect(valueC !== null && judgeTemperature(valueC, TEMPERATURE_PRESETS.fridge)).toBe('fail');
});

test.each([
  ['', 'C', 'Enter the temperature'],
  ['.', 'C', 'Enter the temperature'],
  ['-', 'C', 'Enter the temperature'],
  ['301', 'C', 'Enter −80 to 300 °C'],
  ['-113', 'F', 'Enter −112 to 572 °F'],
] as const)('refuses "%s" in °%s with "%s"', (text, unit, expected) => {
  expect(parseTemperature(text, unit)).toBeNull();
  expect(describeInvalidTemperature(text, unit)).toBe(expected);
});

test('every reading in °F with one decimal converts back to itself', () => {
  const values = Array.from({ length: 6841 }, (_, index) => (index - 1120) / 10);

  const roundTrips = values.map((value) =>
    convertFromCelsius(parseTemperature(String(value), 'F') ?? NaN, 'F'),
  );

  expect(roundTrips).toEqual(values);
});

test.each(['C', 'F'] as const)('every stored temperature shown in °%s converts back', (unit) => {
  const valuesC = Array.from({ length: 38_001 }, (_, index) => (index - 8000) / 100);

  const changedValuesC = valuesC.filter(
    (valueC) => parseTemperature(toTemperatureText(valueC, unit), unit) !== valueC,
  );

  expect(changedValuesC.slice(0, 5)).toEqual([]);
});

test.each([
  [4.2, 'F', '39.56 °F or colder', '39.5', '39.6'],
  [4.44, 'F', '40 °F or colder', '40', '40.1'],
  [4.44, 'C', '4.44 °C or colder', '4.4', '4.5'],
  [-18, 'F', '−0.4 °F or colder', '-0.4', '-0.3'],
] as const)(
  'maxC %d in °%s shows as %s, passes %s and fails %s',
  (maxC, unit, expectedText, passingText, failingText) => {
    const limits = { minC: null, maxC };

    const results = [passingText, failingText].map((text) =>
      judgeTemperature(parseTemperature(text, unit) ?? NaN, limits),
    );

    expect([formatTemperatureLimits(limits, unit), ...results]).toEqual([
      expectedText,
      'pass',
      'fail',
    ]);
  },
);

test.each([
  [8, 'C', '8.0 °C'],
  [-19.5, 'C', '−19.5 °C'],
  [5.04, 'C', '5.04 °C'],
  [5, 'F', '41.0 °F'],
] as const)('formats %d in °%s as %s', (valueC, unit, expected) => {
  expect(formatTemperature(valueC, unit)).toBe(expected);
});

test.each([
  ['fridge', '0 to 5 °C'],
  ['freezer', '−18 °C or colder'],
  ['hotHolding', '63 °C or hotter'],
] as const)('formats the limits of preset %s as %s', (presetName, expected) => {
  expect(formatTemperatureLimits(TEMPERATURE_PRESETS[presetName], 'C')).toBe(expected);
});

test('a renamed target keeps its earlier readings in one series', () => {
  const kitchen = new ScheduledKitchen({ timesOfDay: ['08:00', '17:00'] });
  kitchen.setTime('08:00');
  kitchen.logCheck('08:00', { value: 3 });
  kitchen.updateSchedule({ target: 'Cold room' });
  kitchen.setTime('17:00');
  kitchen.logCheck('17:00', { target: 'Cold room', value: 4 });

  const { schedules, records } = kitchen.rows;

  expect(listTemperatureSeries(schedules, records.values(), 0)).toMatchObject([
    { target: 'Cold room', points: [{ valueC: 3 }, { valueC: 4 }] },
  ]);
});
