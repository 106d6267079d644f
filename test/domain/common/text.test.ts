import { formatShelfLife, getInitials } from '@lidmark/domain';

test.each([
  [1440, '1 day'],
  [2160, '36 hours'],
  [90, '90 minutes'],
])('formats a shelf life of %d minutes as "%s"', (minutes, expected) => {
  expect(formatShelfLife(minutes)).toBe(expected);
});

test.each([
  ['Mia Kaur', 'MK'],
  ['ana de la Cruz', 'AC'],
  ['Łukasz Żak', 'ŁŻ'],
  ['Tom', 'T'],
])('gives "%s" the initials %s', (displayName, expected) => {
  expect(getInitials(displayName)).toBe(expected);
});
