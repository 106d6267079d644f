import {
  compareKeys,
  DomainError,
  formatTimezone,
  toSearchKey,
  type SiteOption,
} from '@lidmark/domain';
import { rawTimeZones } from '@vvo/tzdb';
import { isTimezone } from './utcOffsets';

/** Intl names a withdrawn currency with its years, as in "Turkish Lira (1922–2005)". */
const WITHDRAWN_CURRENCY_NAME = /\(\d{4}/;

function sortByTitle(options: SiteOption[]): SiteOption[] {
  return options.sort((left, right) =>
    compareKeys(toSearchKey(left.title), toSearchKey(right.title)),
  );
}

/** A zone is found by its identifiers, its name, its country and its largest cities. */
export function listTimezoneOptions(): SiteOption[] {
  return sortByTitle(
    rawTimeZones.map(({ name, alternativeName, countryName, mainCities, group }) => ({
      value: name,
      title: formatTimezone(name),
      subtitle: `${countryName} · ${alternativeName}`,
      searchKey: toSearchKey(
        [name, alternativeName, countryName, ...mainCities, ...group]
          .join(' ')
          .replaceAll('_', ' '),
      ),
    })),
  );
}

export function listCurrencyOptions(): SiteOption[] {
  const names = new Intl.DisplayNames('en', { type: 'currency' });
  const options = Intl.supportedValuesOf('currency').map((code) => {
    const title = names.of(code) ?? code;
    return { value: code, title, subtitle: code, searchKey: toSearchKey(`${code} ${title}`) };
  });
  return sortByTitle(options.filter(({ title }) => !WITHDRAWN_CURRENCY_NAME.test(title)));
}

export function assertTimezone(timezone: string): void {
  if (!isTimezone(timezone)) {
    throw new DomainError('invalid_request', `timezone ${timezone} is not an IANA time zone`);
  }
}
