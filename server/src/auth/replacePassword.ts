import type { User } from '@lidmark/domain';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../database/database';
import { passwordResetCodes, users } from '../database/schema';
import { revokeUserSessions } from './sessions';

interface PasswordReplacement {
  user: Pick<User, 'id'>;
  passwordHash: string;
  mustChangePassword: boolean;
  now: number;
  keptSessionId?: string;
}

/**
 * Stores the password and voids the user's reset code and other sessions. Call `bumpAccountVersion`
 * first: every writer locks the organization before its users, which rules out deadlocks.
 */
export async function replacePassword(
  transaction: Queryable,
  { user, passwordHash, mustChangePassword, now, keptSessionId }: PasswordReplacement,
): Promise<void> {
  await transaction
    .update(users)
    .set({ passwordHash, mustChangePassword })
    .where(eq(users.id, user.id));
  await transaction.delete(passwordResetCodes).where(eq(passwordResetCodes.userId, user.id));
  await revokeUserSessions(transaction, user.id, now, keptSessionId);
}
