import { DomainError } from '@lidmark/domain';
import type { FakeDatabase, StoredUser } from './FakeDatabase';
import type { PublicContext, UserContext } from './handlerTypes';

export function requireActiveUser(database: FakeDatabase, userId: string): StoredUser {
  const user = database.users.get(userId);
  if (user?.status !== 'active') throw new DomainError('disabled', `User ${userId} is disabled`);
  return user;
}

export function authenticateRequest(
  context: PublicContext,
  access: 'session' | 'user',
  accessToken: string | undefined,
): UserContext {
  const session = context.sessions.requireByAccessToken(accessToken, context.now);
  const user = requireActiveUser(context.database, session.userId);
  if (access === 'user' && user.mustChangePassword) {
    throw new DomainError('password_change_required', `User ${user.id} must change their password`);
  }
  return { ...context, user, session };
}
