import { DomainError, MINUTE_MS, type ParsedRouteInput } from '@lidmark/domain';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { bumpAccountVersion } from '../accounts/account';
import { readUsers } from '../accounts/users';
import { logAuditEvent } from '../audit/auditEvents';
import { runTransaction } from '../database/database';
import { passwordResetCodes, users } from '../database/schema';
import type { PublicContext } from '../http/routeTypes';
import { generateRandomText, hashPassword, hashWithSecret } from './passwords';
import { replacePassword } from './replacePassword';
import { clearPasswordAttempts, countAttempt } from './throttle';

const CODE_LENGTH = 8;
const CODE_LIFETIME_MINUTES = 15;
const MAX_CODE_ATTEMPTS = 5;

function hashResetCode({ config }: PublicContext, userId: string, code: string): string {
  return hashWithSecret(config.tokenSecret, `reset:${userId}`, code);
}

async function findActiveUser({ database }: PublicContext, email: string) {
  const [user] = await readUsers(database, and(eq(users.email, email), eq(users.status, 'active')));
  return user;
}

async function sendResetCode(context: PublicContext, userId: string, email: string) {
  const code = generateRandomText('0123456789', CODE_LENGTH);
  const fields = {
    codeHash: hashResetCode(context, userId, code),
    attemptCount: 0,
    expiresAt: context.now + CODE_LIFETIME_MINUTES * MINUTE_MS,
  };
  await context.database
    .insert(passwordResetCodes)
    .values({ userId, ...fields })
    .onConflictDoUpdate({ target: passwordResetCodes.userId, set: fields });
  await context.mailer.sendMail({
    to: email,
    subject: 'Your Lidmark reset code',
    text: [
      `Your reset code is ${code}`,
      `Enter it in Lidmark within ${CODE_LIFETIME_MINUTES} minutes to choose a new password.`,
      'If you did not ask for it, ignore this e-mail. Your password has not changed.',
    ].join('\n\n'),
  });
}

export async function requestPasswordReset(context: PublicContext, email: string): Promise<void> {
  await countAttempt(context, 'resetRequest', email);
  const user = await findActiveUser(context, email);
  if (!user) return;
  // Not awaited: a slow or failed delivery would reveal that the address has an account.
  sendResetCode(context, user.id, email).catch((error: unknown) =>
    context.log.error({ err: error, userId: user.id }, 'Reset code was not sent'),
  );
}

/** Counts one attempt at the user's code, and returns whether `submittedHash` matches it. */
async function verifyResetCode(context: PublicContext, userId: string, submittedHash: string) {
  const { attemptCount, expiresAt, codeHash } = passwordResetCodes;
  const isUsersCode = eq(passwordResetCodes.userId, userId);
  const [storedCode] = await context.database
    .update(passwordResetCodes)
    .set({ attemptCount: sql`${attemptCount} + 1` })
    .where(and(isUsersCode, gt(expiresAt, context.now), lt(attemptCount, MAX_CODE_ATTEMPTS)))
    .returning({ codeHash });
  return storedCode?.codeHash === submittedHash;
}

function createInvalidCodeError(): DomainError {
  return new DomainError('invalid_reset_code', 'The reset code is wrong, used or expired');
}

export async function resetPassword(
  context: PublicContext,
  { email, code, newPassword }: ParsedRouteInput<'resetPassword'>['body'],
): Promise<void> {
  await countAttempt(context, 'resetCode', email);
  const user = await findActiveUser(context, email);
  if (!user) throw createInvalidCodeError();
  const codeHash = hashResetCode(context, user.id, code);
  if (!(await verifyResetCode(context, user.id, codeHash))) throw createInvalidCodeError();

  const passwordHash = await hashPassword(newPassword);
  await runTransaction(context.database, async (transaction) => {
    await bumpAccountVersion(transaction, user.orgId);
    // The code is spent under the lock, because another reset or a disabling may have voided it.
    const { rowCount } = await transaction
      .delete(passwordResetCodes)
      .where(
        and(eq(passwordResetCodes.userId, user.id), eq(passwordResetCodes.codeHash, codeHash)),
      );
    if (rowCount === 0) throw createInvalidCodeError();
    const { now } = context;
    await replacePassword(transaction, { user, passwordHash, mustChangePassword: false, now });
  });
  logAuditEvent(context, { type: 'passwordChanged', userId: user.id });
  await clearPasswordAttempts(context, email);
}
