import { prepareAnonymisation, type DeletionRequest, type User } from '@lidmark/domain';
import { and, eq } from 'drizzle-orm';
import { logAuditEvent } from '../audit/auditEvents';
import type { Queryable } from '../database/database';
import { deletionRequests, users } from '../database/schema';
import type { UserContext } from '../http/routeTypes';
import { runWithLockedTeam } from './lockedTeam';
import { saveUser } from './saveUser';

function buildPendingCondition(userId: string) {
  return and(eq(deletionRequests.userId, userId), eq(deletionRequests.status, 'pending'));
}

/** Does nothing when the user already has a pending request. */
export async function insertDeletionRequest(database: Queryable, userId: string, now: number) {
  await database
    .insert(deletionRequests)
    .values({ userId, requestedAt: now })
    .onConflictDoNothing();
}

export async function deletePendingRequest(database: Queryable, userId: string) {
  await database.delete(deletionRequests).where(buildPendingCondition(userId));
}

export function readDeletionRequests(
  database: Queryable,
  orgId: string,
): Promise<DeletionRequest[]> {
  const { id, userId, requestedAt, status } = deletionRequests;
  return database
    .select({ id, userId, requestedAt, status, displayName: users.displayName, email: users.email })
    .from(deletionRequests)
    .innerJoin(users, eq(users.id, userId))
    .where(eq(users.orgId, orgId))
    .orderBy(requestedAt, id);
}

/** Only `users` holds names and addresses: every other table refers to a person by id. */
export async function saveAnonymisation(
  transaction: Queryable,
  update: { before: User; after: User },
  now: number,
): Promise<void> {
  const userId = update.after.id;
  await saveUser(transaction, update, now);
  await transaction
    .update(users)
    .set({ passwordHash: null, anonymisedAt: now })
    .where(eq(users.id, userId));
  // A disabled user may have made no request, and the deletion is recorded either way.
  await insertDeletionRequest(transaction, userId, now);
  await transaction
    .update(deletionRequests)
    .set({ status: 'done', completedAt: now })
    .where(buildPendingCondition(userId));
}

export async function anonymiseUser(context: UserContext, userId: string): Promise<void> {
  await runWithLockedTeam(context, (transaction, team) =>
    saveAnonymisation(transaction, prepareAnonymisation(team, userId), context.now),
  );
  logAuditEvent(context, { type: 'anonymised', userId });
}
