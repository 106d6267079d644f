import { describeInvalidDecimal, parseDecimal } from '@lidmark/domain';

test.each([
  ['5', 5],
  ['5.9', 5.9],
  ['5,9', 5.9],
  [' 2.5 ', 2.5],
  ['-18', -18],
  ['−18', -18],
  ['-0', 0],
  ['.5', 0.5],
  ['5,', 5],
  ['0,125', 0.125],
  ['1.250', 1.25],
  ['1,25', 1.25],
])('parses "%s" as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', ' ', '.', ',', '-', '1e3', '5 kg', '0x10', '1.2.3', '1,250', '12,000', 'Infinity'])(
  'returns null for "%s"',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);

test.each([
  ['1,250', 'Type 1250 or 1,25'],
  ['10,000', 'Type 10000 or 10'],
  ['1,255', 'Type 1255 or 1.255'],
  ['abc', 'Enter a number'],
])('describes "%s" as "%s"', (text, expected) => {
  expect(describeInvalidDecimal(text)).toBe(expected);
});
