import { matchesSearchTerms, splitSearchTerms, toSearchKey } from '@lidmark/domain';

test.each([
  ['creme', 'Crème fraîche', true],
  ['crème', 'Creme anglaise', true],
  ['STOCK chick', 'Chicken stock', true],
  ['  ', 'Chicken stock', true],
  ['chicken soup', 'Chicken stock', false],
])('query "%s" matches "%s": %s', (query, name, expected) => {
  expect(matchesSearchTerms(toSearchKey(name), splitSearchTerms(query))).toBe(expected);
});
