import { buildExportFileName, formatDateRange, formatShare, getPresetRange } from '@lidmark/domain';

test.each([
  ['last7Days', '2027-03-03', '2027-02-25', '2027-03-03'],
  ['thisMonth', '2027-03-31', '2027-03-01', '2027-03-31'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-01-01', '2026-12-01', '2026-12-31'],
  ['last12Months', '2027-03-31', '2026-04-01', '2027-03-31'],
] as const)('preset %s on %s is %s to %s', (preset, today, from, to) => {
  expect(getPresetRange(preset, today)).toEqual({ from, to });
});

test.each([
  ['2027-03-31', '31 Mar 2027'],
  ['2027-03-01', '1 to 31 Mar 2027'],
  ['2027-02-01', '1 Feb to 31 Mar 2027'],
  ['2026-03-01', '1 Mar 2026 to 31 Mar 2027'],
])('formats the range from %s as %s', (from, expectedText) => {
  expect(formatDateRange({ from, to: '2027-03-31' })).toBe(expectedText);
});

test.each([
  [999, 1000, '99%'],
  [3, 3, '100%'],
  [0, 0, '–'],
])('formats %d of %d as %s', (count, totalCount, expectedText) => {
  expect(formatShare(count, totalCount)).toBe(expectedText);
});

test('reduces a site name to ASCII words in a file name', () => {
  expect(buildExportFileName(['waste', '../Café "Łódź"'], 'csv')).toBe('waste-cafe-lodz.csv');
});
