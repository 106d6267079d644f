import {
  canAccessSite,
  compareKeys,
  DomainError,
  joinUtcOffsets,
  toSearchKey,
  type Site,
} from '@lidmark/domain';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { prepareStatement, type Queryable } from '../database/database';
import { buildJsonObject } from '../database/json';
import { sites } from '../database/schema';
import type { UserContext } from '../http/routeTypes';
import { getUtcOffsets } from './utcOffsets';

type SiteAccessContext = Pick<UserContext, 'user' | 'now'> & { database: Queryable };

type SiteRow = typeof sites.$inferInsert & { id: string };

export function toSite({ earlierTimezones = [], ...fields }: SiteRow, now: number): Site {
  const utcOffsets = earlierTimezones.reduceRight(
    (laterOffsets, { timezone, until }) =>
      joinUtcOffsets(getUtcOffsets(timezone, now), laterOffsets, until),
    getUtcOffsets(fields.timezone, now),
  );
  return { ...fields, utcOffsets };
}

/** Lists the sites that the user can access, ordered by name. */
export async function listAccessibleSites({
  database,
  user,
  now,
}: SiteAccessContext): Promise<Site[]> {
  const rows = await database.select().from(sites).where(eq(sites.orgId, user.orgId));
  return rows
    .filter((row) => canAccessSite(user, row.id))
    .sort((left, right) => compareKeys(toSearchKey(left.name), toSearchKey(right.name)))
    .map((row) => toSite(row, now));
}

const selectSites = prepareStatement<{ site: typeof sites.$inferSelect }>(
  'select_sites',
  sql`select ${buildJsonObject(getTableColumns(sites))} as site from ${sites}
    where ${sites.orgId} = ${sql.placeholder('orgId')}
      and ${sites.id} = any(${sql.placeholder('siteIds')})`,
);

/** Returns those of `siteIds` that the user can access. */
export async function findAccessibleSites(
  { database, user, now }: SiteAccessContext,
  siteIds: string[],
): Promise<Site[]> {
  const rows = await selectSites(database, {
    orgId: user.orgId,
    siteIds: siteIds.filter((siteId) => canAccessSite(user, siteId)),
  });
  return rows.map(({ site }) => toSite(site, now));
}

/** Throws `site_forbidden` unless the site exists and the user can access it. */
export async function getAccessibleSite(context: SiteAccessContext, siteId: string): Promise<Site> {
  const [site] = await findAccessibleSites(context, [siteId]);
  if (!site) {
    throw new DomainError('site_forbidden', `User ${context.user.id} cannot access site ${siteId}`);
  }
  return site;
}
