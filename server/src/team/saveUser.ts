import { DomainError, isAdministrator, type User } from '@lidmark/domain';
import { eq } from 'drizzle-orm';
import { setUserSites } from '../accounts/users';
import { revokeUserSessions } from '../auth/sessions';
import type { Queryable } from '../database/database';
import { isConstraintViolation } from '../database/databaseErrors';
import { passwordResetCodes, users } from '../database/schema';

/** Stores an edited user. Disabling revokes their sessions, so that enabling revives none. */
export async function saveUser(
  transaction: Queryable,
  { before, after }: { before: User; after: User },
  now: number,
): Promise<void> {
  const { id, displayName, email, role, permissions, status, receivesCheckAlerts } = after;
  const demotion = isAdministrator(before) && !isAdministrator(after) && { wasAdministrator: true };
  try {
    await transaction
      .update(users)
      .set({ displayName, email, role, permissions, status, receivesCheckAlerts, ...demotion })
      .where(eq(users.id, id));
  } catch (error) {
    if (!isConstraintViolation(error, 'users_email_unique')) throw error;
    throw new DomainError('email_taken', 'Another user has this e-mail address');
  }
  await setUserSites(transaction, id, after.siteIds);
  if (status === 'disabled') await revokeUserSessions(transaction, id, now);
  if (status === 'disabled' || email !== before.email) {
    await transaction.delete(passwordResetCodes).where(eq(passwordResetCodes.userId, id));
  }
}
