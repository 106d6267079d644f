import type { Team, User } from '@lidmark/domain';
import { and, eq, isNull } from 'drizzle-orm';
import { bumpAccountVersion } from '../accounts/account';
import { getUser, readUsers } from '../accounts/users';
import { assertUserActive } from '../auth/authenticate';
import { runTransaction, type Queryable } from '../database/database';
import { sites, users } from '../database/schema';
import type { UserContext } from '../http/routeTypes';

export function readTeamUsers(database: Queryable, orgId: string): Promise<User[]> {
  return readUsers(database, and(eq(users.orgId, orgId), isNull(users.anonymisedAt)));
}

/**
 * Runs `work` under the organization's lock. The actor is read again after locking, so that two
 * administrators cannot disable or demote each other at the same time.
 */
export function runWithLockedTeam<Result>(
  { database, user }: UserContext,
  work: (transaction: Queryable, team: Team) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async (transaction) => {
    await bumpAccountVersion(transaction, user.orgId);
    const actor = await getUser(transaction, user.id);
    assertUserActive(actor);
    const siteRows = await transaction
      .select({ id: sites.id })
      .from(sites)
      .where(eq(sites.orgId, user.orgId));
    return work(transaction, {
      actor,
      users: await readTeamUsers(transaction, user.orgId),
      siteIds: siteRows.map(({ id }) => id),
    });
  });
}
