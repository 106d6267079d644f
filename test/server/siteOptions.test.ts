import { searchSiteOptions, siteFieldsSchema } from '@lidmark/domain';
import { listCurrencyOptions, listTimezoneOptions } from '../../server/src/sites/siteOptions';
import { isTimezone } from '../../server/src/sites/utcOffsets';

test.each([
  ['new york', 'America/New_York'],
  ['MANCHESTER', 'Europe/London'],
  ['united kingdom', 'Europe/London'],
  ['koln', 'Europe/Berlin'],
  ['calcutta', 'Asia/Kolkata'],
  ['london', 'Europe/London'],
])('the first time zone for "%s" is %s', (query, expectedTimezone) => {
  expect(searchSiteOptions(listTimezoneOptions(), query)[0]?.value).toBe(expectedTimezone);
});

test.each([
  ['usd', 'USD'],
  ['euro', 'EUR'],
  ['pound british', 'GBP'],
])('the first currency for "%s" is %s', (query, expectedCode) => {
  expect(searchSiteOptions(listCurrencyOptions(), query)[0]?.value).toBe(expectedCode);
});

test('every listed time zone is accepted for a site', () => {
  const refusedOptions = listTimezoneOptions().filter(
    ({ value }) => !isTimezone(value) || !siteFieldsSchema.shape.timezone.safeParse(value).success,
  );

  expect(refusedOptions).toEqual([]);
});
