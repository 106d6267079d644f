import { DomainError, type Account } from '@lidmark/domain';
import { and, eq, inArray, or, sql } from 'drizzle-orm';
import type { Queryable } from '../database/database';
import { organizations, siteMembers, users } from '../database/schema';
import type { PublicContext } from '../http/routeTypes';
import { listAccessibleSites } from '../sites/siteAccess';
import { getUser } from './users';

/** Includes the epoch, because a restore makes the counter repeat values. */
export function formatAccountVersion(state: { epoch: string; accountVersion: number }): string {
  return `${state.epoch}.${state.accountVersion}`;
}

/** Makes every phone fetch its account. Call it in the transaction that changes a user or site. */
export async function bumpAccountVersion(database: Queryable, orgId: string): Promise<void> {
  await database
    .update(organizations)
    .set({ accountVersion: sql`${organizations.accountVersion} + 1` })
    .where(eq(organizations.id, orgId));
}

function listPeople(database: Queryable, orgId: string, siteIds: string[]) {
  const memberIds = database
    .select({ userId: siteMembers.userId })
    .from(siteMembers)
    .where(inArray(siteMembers.siteId, siteIds));
  return database
    .select({ id: users.id, displayName: users.displayName })
    .from(users)
    .where(
      and(
        eq(users.orgId, orgId),
        or(eq(users.role, 'admin'), eq(users.wasAdministrator, true), inArray(users.id, memberIds)),
      ),
    )
    .orderBy(users.displayName, users.id);
}

export async function readAccount(
  { database, now }: Pick<PublicContext, 'database' | 'now'>,
  { id: userId, orgId }: { id: string; orgId: string },
): Promise<Account> {
  // The version is read first: a concurrent change then leaves it stale, and the phone refetches.
  const [row] = await database.select().from(organizations).where(eq(organizations.id, orgId));
  if (!row) throw new DomainError('not_found', `Organization ${orgId} does not exist`);
  const { id, name, licenceNumber, createdAt } = row;

  const user = await getUser(database, userId);
  const sites = await listAccessibleSites({ database, user, now });
  const siteIds = sites.map((site) => site.id);
  return {
    version: formatAccountVersion(row),
    user,
    organization: { id, name, licenceNumber, createdAt },
    sites,
    people: await listPeople(database, orgId, siteIds),
  };
}
