import { parseApiUrl } from '../../src/services/device/parseApiUrl';

test('removes the trailing slash', () => {
  expect(parseApiUrl('https://example.test/api/', { isRelease: true })).toBe(
    'https://example.test/api',
  );
});

test('accepts HTTP in a development build', () => {
  expect(parseApiUrl('http://127.0.0.1:3000', { isRelease: false })).toBe('http://127.0.0.1:3000');
});

test.each([
  [undefined, 'API_URL is not set'],
  ['', 'API_URL is not set'],
  ['example.test', 'must be an HTTP or HTTPS base URL'],
  ['https://', 'must be an HTTP or HTTPS base URL'],
  ['http://example.test', 'must use HTTPS'],
])('rejects %p in a release build', (value, expectedMessage) => {
  expect(() => parseApiUrl(value, { isRelease: true })).toThrow(expectedMessage);
});
