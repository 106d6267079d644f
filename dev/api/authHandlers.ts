import { DomainError, MINUTE_MS, type authRoutes } from '@lidmark/domain';
import { requireActiveUser } from './authentication';
import { getRandomBytes } from './FakeDatabase';
import type { FakeHandlers, PublicContext } from './handlerTypes';

const RESET_CODE_LENGTH = 8;
const RESET_CODE_LIFETIME_MS = 15 * MINUTE_MS;
const MAX_RESET_ATTEMPT_COUNT = 5;

/** Counts the attempt, and deletes the stored code when `code` matches it. */
function redeemResetCode({ database, now }: PublicContext, userId: string, code: string): boolean {
  const resetCode = database.resetCodes.get(userId);
  if (!resetCode || now >= resetCode.expiresAt) return false;
  resetCode.attemptCount += 1;
  if (resetCode.attemptCount > MAX_RESET_ATTEMPT_COUNT || resetCode.code !== code) return false;
  database.resetCodes.delete(userId);
  return true;
}

export const authHandlers: FakeHandlers<typeof authRoutes> = {
  login({ database, sessions, now }, { body }) {
    const candidate = database.findUserByEmail(body.email);
    if (candidate?.password !== body.password) {
      throw new DomainError('invalid_credentials', 'The email and password do not match a user');
    }
    const user = requireActiveUser(database, candidate.id);
    return { ...sessions.createSession(user.id, now), account: database.buildAccount(user) };
  },

  refreshTokens({ database, sessions, now }, { body }) {
    const session = sessions.requireByRefreshToken(body.refreshToken);
    requireActiveUser(database, session.userId);
    return sessions.rotateTokens(session, body.refreshToken, now);
  },

  logout({ sessions, session }) {
    sessions.revokeSession(session);
    return {};
  },

  changePassword({ database, sessions, session, user }, { body }) {
    if (body.currentPassword !== user.password) {
      throw new DomainError('wrong_password', 'currentPassword does not match');
    }
    sessions.revokeUserSessions(user.id, session);
    return database.buildAccount(
      database.saveUser({ ...user, password: body.newPassword, mustChangePassword: false }),
    );
  },

  requestPasswordReset({ database, sentMails, now }, { body }) {
    const user = database.findUserByEmail(body.email);
    if (user?.status !== 'active') return {};
    const code = Array.from(getRandomBytes(RESET_CODE_LENGTH), (byte) => byte % 10).join('');
    const expiresAt = now + RESET_CODE_LIFETIME_MS;
    database.resetCodes.set(user.id, { code, expiresAt, attemptCount: 0 });
    sentMails.push({
      to: user.email,
      subject: 'Your Lidmark reset code',
      text: `Enter ${code} in Lidmark to choose a new password. The code works for 15 minutes.`,
    });
    return {};
  },

  resetPassword(context, { body }) {
    const { database, sessions } = context;
    const user = database.findUserByEmail(body.email);
    if (user?.status !== 'active' || !redeemResetCode(context, user.id, body.code)) {
      throw new DomainError('invalid_reset_code', 'The reset code is wrong, used or expired');
    }
    database.saveUser({ ...user, password: body.newPassword, mustChangePassword: false });
    sessions.revokeUserSessions(user.id);
    return {};
  },

  getAccount({ database, user }) {
    return database.buildAccount(user);
  },
};
