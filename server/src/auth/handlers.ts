import { DomainError, type authRoutes, type Credentials } from '@lidmark/domain';
import { and, eq } from 'drizzle-orm';
import { bumpAccountVersion, readAccount } from '../accounts/account';
import { logAuditEvent } from '../audit/auditEvents';
import { runTransaction, type Queryable } from '../database/database';
import { users } from '../database/schema';
import type { PublicContext, RouteHandlers } from '../http/routeTypes';
import { assertUserActive } from './authenticate';
import { requestPasswordReset, resetPassword } from './passwordReset';
import { hashPassword, verifyPassword } from './passwords';
import { replacePassword } from './replacePassword';
import { createSession, revokeSession, rotateTokens } from './sessions';
import { countAttempt, refundPasswordAttempt } from './throttle';

/** Returns the user's row when `password` is theirs. Failures count towards the throttle. */
async function verifyCredentials(context: PublicContext, { email, password }: Credentials) {
  await countAttempt(context, 'password', email);
  const [user] = await context.database.select().from(users).where(eq(users.email, email));
  const isCorrect = await verifyPassword(user?.passwordHash ?? null, password);
  if (!user?.passwordHash || !isCorrect) return null;
  await refundPasswordAttempt(context, email);
  return { ...user, passwordHash: user.passwordHash };
}

/** Verification is slow, and a reset or a disabling that committed meanwhile takes precedence. */
async function lockVerifiedUser(
  transaction: Queryable,
  { id, passwordHash }: { id: string; passwordHash: string },
): Promise<void> {
  const [user] = await transaction
    .select({ id: users.id, status: users.status })
    .from(users)
    .where(and(eq(users.id, id), eq(users.passwordHash, passwordHash)))
    .for('share');
  if (!user) throw new DomainError('invalid_credentials', 'The password has changed');
  assertUserActive(user);
}

export const authHandlers: RouteHandlers<typeof authRoutes> = {
  async login({ body }, context) {
    const user = await verifyCredentials(context, body);
    if (!user) throw new DomainError('invalid_credentials', 'The e-mail or password is wrong');

    const tokens = await runTransaction(context.database, async (transaction) => {
      await lockVerifiedUser(transaction, user);
      return createSession({ ...context, database: transaction }, user.id);
    });
    return { ...tokens, account: await readAccount(context, user) };
  },

  refreshTokens: ({ body }, context) => rotateTokens(context, body.refreshToken),

  async logout(_, { database, sessionId, now }) {
    await revokeSession(database, sessionId, now);
    return {};
  },

  async changePassword({ body }, context) {
    const { database, user, sessionId, now } = context;
    const credentials = { email: user.email, password: body.currentPassword };
    const verifiedUser = await verifyCredentials(context, credentials);
    if (!verifiedUser) throw new DomainError('wrong_password', 'currentPassword is wrong');
    const passwordHash = await hashPassword(body.newPassword);
    await runTransaction(database, async (transaction) => {
      await bumpAccountVersion(transaction, user.orgId);
      await lockVerifiedUser(transaction, verifiedUser);
      await replacePassword(transaction, {
        user,
        passwordHash,
        mustChangePassword: false,
        now,
        keptSessionId: sessionId,
      });
    });
    logAuditEvent(context, { type: 'passwordChanged', userId: user.id });
    return readAccount(context, user);
  },

  async requestPasswordReset({ body }, context) {
    await requestPasswordReset(context, body.email);
    return {};
  },

  async resetPassword({ body }, context) {
    await resetPassword(context, body);
    return {};
  },

  getAccount: (_, context) => readAccount(context, context.user),
};
