import { toAnonymousUser, type User } from '@lidmark/domain';
import { and, eq, inArray, isNull, notExists, sql } from 'drizzle-orm';
import { getUser } from '../accounts/users';
import type { AuditEvent } from '../audit/auditEvents';
import { runTransaction, type Database, type Queryable } from '../database/database';
import { organizations, passwordResetCodes, sessions, sites, users } from '../database/schema';
import { saveAnonymisation } from '../team/deletionRequests';
import { saveUser } from '../team/saveUser';

async function listExistingSiteIds(transaction: Queryable, { orgId }: User, siteIds: string[]) {
  const rows = await transaction
    .select({ id: sites.id })
    .from(sites)
    .where(and(eq(sites.orgId, orgId), inArray(sites.id, siteIds)));
  return rows.map(({ id }) => id);
}

async function reapplyEvent(transaction: Queryable, event: AuditEvent, now: number): Promise<void> {
  const before = await getUser(transaction, event.userId);
  switch (event.type) {
    case 'accessChanged': {
      const siteIds = await listExistingSiteIds(transaction, before, event.access.siteIds);
      return saveUser(transaction, { before, after: { ...before, ...event.access, siteIds } }, now);
    }
    case 'passwordChanged':
      // The backup holds the replaced password, and the log does not hold the new one.
      await transaction.update(users).set({ passwordHash: null }).where(eq(users.id, before.id));
      return;
    case 'emailChanged':
      // The backup holds the replaced address, whose owner could request a reset code.
      return saveUser(transaction, { before, after: { ...before, status: 'disabled' } }, now);
    case 'anonymised':
      return saveAnonymisation(transaction, { before, after: toAnonymousUser(before) }, now);
  }
}

async function listOrganizationsWithoutAdministrator(transaction: Queryable) {
  const administrators = transaction
    .select({ id: users.id })
    .from(users)
    .where(
      and(eq(users.orgId, organizations.id), eq(users.role, 'admin'), eq(users.status, 'active')),
    );
  return transaction
    .select({ id: organizations.id, name: organizations.name })
    .from(organizations)
    .where(notExists(administrators));
}

/**
 * Makes a restored database safe to serve. `events` are the account changes after the backup,
 * oldest first. A second call with the same events leaves the accounts as they are.
 */
export function finishRestore(database: Database, events: AuditEvent[], now: number) {
  return runTransaction(database, async (transaction) => {
    await transaction.execute(sql`set local statement_timeout = 0`);
    await transaction.update(organizations).set({ epoch: sql`gen_random_uuid()` });
    // The backup holds tokens that were since rotated or signed out, and lacks their successors.
    await transaction.update(sessions).set({ revokedAt: now }).where(isNull(sessions.revokedAt));
    await transaction.delete(passwordResetCodes);

    const userIds = [...new Set(events.map(({ userId }) => userId))];
    const restoredUsers = await transaction
      .select({ id: users.id, anonymisedAt: users.anonymisedAt })
      .from(users)
      .where(inArray(users.id, userIds));
    const anonymisedAtById = new Map(restoredUsers.map((user) => [user.id, user.anonymisedAt]));
    // Anonymisation is final, so no event applies to a user who is already anonymous.
    const reappliedEvents = events.filter(({ userId }) => anonymisedAtById.get(userId) === null);
    // Address changes come last, so that a later `accessChanged` cannot enable the account again.
    const emailEvents = reappliedEvents.filter(({ type }) => type === 'emailChanged');
    const otherEvents = reappliedEvents.filter(({ type }) => type !== 'emailChanged');
    for (const event of [...otherEvents, ...emailEvents]) {
      await reapplyEvent(transaction, event, now);
    }

    return {
      reappliedEvents,
      missingUserIds: userIds.filter((userId) => !anonymisedAtById.has(userId)),
      organizationsWithoutAdministrator: await listOrganizationsWithoutAdministrator(transaction),
    };
  });
}
