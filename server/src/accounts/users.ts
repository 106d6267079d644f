import { DomainError, generateId, type User } from '@lidmark/domain';
import { and, eq, notInArray, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../database/database';
import { isConstraintViolation } from '../database/databaseErrors';
import { buildJsonObject, toMilliseconds } from '../database/json';
import { deletionRequests, siteMembers, users } from '../database/schema';

/** A row of `users` as the domain's `User`. */
export const userJson = buildJsonObject({
  id: users.id,
  orgId: users.orgId,
  siteIds: sql`array(select ${siteMembers.siteId} from ${siteMembers}
    where ${siteMembers.userId} = ${users.id} and ${siteMembers.isCurrent} order by 1)`,
  displayName: users.displayName,
  email: users.email,
  role: users.role,
  permissions: users.permissions,
  status: users.status,
  mustChangePassword: users.mustChangePassword,
  receivesCheckAlerts: users.receivesCheckAlerts,
  deletionRequestedAt: sql`(select ${toMilliseconds(deletionRequests.requestedAt)}
    from ${deletionRequests}
    where ${deletionRequests.userId} = ${users.id} and ${deletionRequests.status} = 'pending')`,
});

/** Reads the users that match `condition`, a condition on the `users` table. */
export async function readUsers(database: Queryable, condition: SQL | undefined): Promise<User[]> {
  const rows = await database
    .select({ user: sql<User>`${userJson}` })
    .from(users)
    .where(condition)
    .orderBy(users.displayName, users.id);
  return rows.map(({ user }) => user);
}

export async function getUser(database: Queryable, userId: string): Promise<User> {
  const [user] = await readUsers(database, eq(users.id, userId));
  if (!user) throw new DomainError('not_found', `User ${userId} does not exist`);
  return user;
}

/** Makes `siteIds` the user's current sites. Other memberships are kept as former ones. */
export async function setUserSites(database: Queryable, userId: string, siteIds: string[]) {
  await database
    .update(siteMembers)
    .set({ isCurrent: false })
    .where(and(eq(siteMembers.userId, userId), notInArray(siteMembers.siteId, siteIds)));
  if (siteIds.length === 0) return;
  await database
    .insert(siteMembers)
    .values([...new Set(siteIds)].map((siteId) => ({ userId, siteId })))
    .onConflictDoUpdate({
      target: [siteMembers.userId, siteMembers.siteId],
      set: { isCurrent: true },
    });
}

/** Throws `email_taken` for an address in use. The caller checks `siteIds` and bumps the version. */
export async function insertUser(
  database: Queryable,
  { siteIds, id = generateId(), ...fields }: typeof users.$inferInsert & { siteIds: string[] },
): Promise<User> {
  try {
    await database.insert(users).values({ id, ...fields });
  } catch (error) {
    if (!isConstraintViolation(error, 'users_email_unique')) throw error;
    throw new DomainError('email_taken', 'Another user has this e-mail address');
  }
  await setUserSites(database, id, siteIds);
  return getUser(database, id);
}
