import { z } from 'zod';
import type { CatalogItem } from '../catalog/schema';
import {
  DomainError,
  generateId,
  idSchema,
  matchesSearchTerms,
  nameSchema,
  shortTextSchema,
  splitSearchTerms,
  toSearchKey,
} from '../common';
import { TEMPERATURE_UNITS, type Site } from './schema';

export const organizationFieldsSchema = z.object({
  name: nameSchema,
  licenceNumber: shortTextSchema,
});

export const siteFieldsSchema = z.object({
  name: nameSchema,
  timezone: z.string().regex(/^[A-Za-z][\w/+-]{0,63}$/, 'Choose a time zone'),
  currency: z.string().regex(/^[A-Z]{3}$/, 'Choose a currency'),
  temperatureUnit: z.enum(TEMPERATURE_UNITS),
});

export const newSiteSchema = siteFieldsSchema.extend({
  /** The site whose catalog the new site starts with. */
  catalogSourceSiteId: idSchema.nullable(),
});
export type NewSite = z.infer<typeof newSiteSchema>;

/** One choice of a time zone or currency. */
export const siteOptionSchema = z.object({
  value: z.string(),
  title: z.string(),
  subtitle: z.string(),
  /** `toSearchKey` of everything that finds the option. */
  searchKey: z.string(),
});
export type SiteOption = z.infer<typeof siteOptionSchema>;

/** Formats `America/New_York` as `New York`. */
export function formatTimezone(timezone: string): string {
  return timezone.slice(timezone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Returns the options that match `query`: first those whose title or value starts with it. */
export function searchSiteOptions(options: readonly SiteOption[], query: string): SiteOption[] {
  const terms = splitSearchTerms(query);
  const prefix = terms.join(' ');
  const matches = options.filter(({ searchKey }) => matchesSearchTerms(searchKey, terms));
  const hasPrefix = ({ title, value }: SiteOption) =>
    [title, value].some((text) => toSearchKey(text).startsWith(prefix));
  return [...matches.filter(hasPrefix), ...matches.filter((option) => !hasPrefix(option))];
}

/** People choose a site by name, so names must differ by more than case and accents. */
export function isSiteNameTaken(sites: readonly Site[], name: string, ownSiteId?: string): boolean {
  return sites.some(
    (site) => site.id !== ownSiteId && toSearchKey(site.name) === toSearchKey(name),
  );
}

export function assertUniqueSiteName(
  sites: readonly Site[],
  { id, name }: Pick<Site, 'id' | 'name'>,
) {
  if (isSiteNameTaken(sites, name, id)) {
    throw new DomainError('already_exists', `Another site has the name of site ${id}`);
  }
}

/** Returns copies of `items` for the site `siteId`, without custom and archived items. */
export function copyCatalog(
  items: readonly CatalogItem[],
  siteId: string,
  now: number,
): CatalogItem[] {
  return items
    .filter((item) => !item.custom && !item.archived)
    .map((item) => ({ ...item, id: generateId(), siteId, updatedAt: now }));
}
