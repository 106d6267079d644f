import {
  canConvertUnit,
  convertQuantity,
  divideQuantity,
  formatQuantity,
  fromBaseAmount,
  quantitySchema,
  subtractQuantity,
  toBaseAmount,
} from '@lidmark/domain';

test.each([
  ['g', 'kg', true],
  ['l', 'ml', true],
  ['kg', 'l', false],
  ['portion', 'each', false],
] as const)('conversion from %s to %s is possible: %s', (from, to, expected) => {
  expect(canConvertUnit(from, to)).toBe(expected);
});

test.each([
  [500, 'g', 'kg', 0.5],
  [1.005, 'l', 'ml', 1005],
] as const)('converts %d %s to %s as %d', (quantity, from, to, expected) => {
  expect(convertQuantity(quantity, from, to)).toBe(expected);
});

test('adds 0.7 kg and 0.1 kg to exactly 0.8 kg', () => {
  expect(toBaseAmount(0.7, 'kg') + toBaseAmount(0.1, 'kg')).toBe(toBaseAmount(0.8, 'kg'));
});

test('adds 500 g and 1 kg to 1.5 kg', () => {
  expect(fromBaseAmount(toBaseAmount(500, 'g') + toBaseAmount(1, 'kg'), 'kg')).toBe(1.5);
});

test.each([
  [1, 0.7, 0.3],
  [1, 2, 0],
])('subtracts from %d the deduction %d, leaving %d', (quantity, deduction, expected) => {
  expect(subtractQuantity(quantity, deduction)).toBe(expected);
});

test('rounds a division up, so that all parts together reach the total', () => {
  expect(divideQuantity(1, 3)).toBe(0.334);
});

test.each([
  [0.001, true],
  [1_000_000, true],
  [0, false],
  [-1, false],
  [0.0001, false],
  [1_000_001, false],
])('quantity %d is valid: %s', (quantity, expected) => {
  expect(quantitySchema.safeParse(quantity).success).toBe(expected);
});

test.each([
  [1.5, 'l', '1.5 L'],
  [1, 'portion', '1 portion'],
  [12, 'portion', '12 portions'],
] as const)('formats %d %s as "%s"', (quantity, unit, expected) => {
  expect(formatQuantity(quantity, unit)).toBe(expected);
});
