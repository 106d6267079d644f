import { formatLabelCode, generateLabelCode, parseLabelCode } from '@lidmark/domain';
import fc from 'fast-check';

test.each([
  ['7K2MQ-9XD4R', '7K2MQ9XD4R'],
  [' 7k2mq 9xd4r ', '7K2MQ9XD4R'],
  ['OoIiL-l2345', '0011112345'],
])('reads "%s" as %s', (text, expected) => {
  expect(parseLabelCode(text)).toBe(expected);
});

test.each(['', '7K2MQ9XD4', '7K2MQ9XD4RR', '7K2MQ9XD4U', 'https://example.com'])(
  'returns null for "%s"',
  (text) => {
    expect(parseLabelCode(text)).toBeNull();
  },
);

test('reads back the formatted form of every generated code', () => {
  const property = fc.property(fc.uint8Array({ minLength: 10, maxLength: 10 }), (bytes) => {
    const code = generateLabelCode(() => bytes);
    expect(parseLabelCode(formatLabelCode(code))).toBe(code);
  });

  fc.assert(property, { seed: 1 });
});
