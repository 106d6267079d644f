/** Returns the server's base URL without a trailing slash. A release build must use HTTPS. */
export function parseApiUrl(value: unknown, { isRelease }: { isRelease: boolean }): string {
  if (typeof value !== 'string' || value === '') {
    throw new Error('API_URL is not set. Set it to the address of the Lidmark server.');
  }
  const scheme = /^(https?):\/\/[^\s/?#]+[^\s?#]*$/.exec(value)?.[1];
  if (!scheme) throw new Error(`API_URL must be an HTTP or HTTPS base URL, received ${value}`);
  if (isRelease && scheme !== 'https') {
    throw new Error(`API_URL must use HTTPS in a release build, received ${value}`);
  }
  return value.replace(/\/+$/, '');
}
