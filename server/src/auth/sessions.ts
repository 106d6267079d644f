import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { DAY_MS, DomainError, type TokenPair } from '@lidmark/domain';
import { and, eq, isNull, ne, or } from 'drizzle-orm';
import { runTransaction, type Queryable } from '../database/database';
import { refreshTokens, sessions, users } from '../database/schema';
import type { ServerDependencies } from '../dependencies';
import { signAccessToken } from './accessTokens';
import { assertUserActive } from './authenticate';

/** A session ends after this long without a refresh. */
const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
const REFRESH_TOKEN_BYTES = 32;

function hashRefreshToken(refreshToken: string): string {
  return createHash('sha256').update(refreshToken).digest('base64url');
}

async function insertRefreshToken(database: Queryable, sessionId: string, parentHash?: string) {
  const refreshToken = randomBytes(REFRESH_TOKEN_BYTES).toString('base64url');
  const tokenHash = hashRefreshToken(refreshToken);
  await database.insert(refreshTokens).values({ tokenHash, sessionId, parentHash });
  return refreshToken;
}

export async function createSession(
  dependencies: Pick<ServerDependencies, 'config' | 'clock'> & { database: Queryable },
  userId: string,
): Promise<TokenPair> {
  const { database, clock } = dependencies;
  const id = randomUUID();
  const expiresAt = clock.getCurrentTime() + SESSION_IDLE_TIMEOUT_MS;
  await database.insert(sessions).values({ id, userId, expiresAt });
  return {
    refreshToken: await insertRefreshToken(database, id),
    accessToken: await signAccessToken(dependencies, id),
  };
}

/**
 * Exchanges `refreshToken` for a new pair. The token stays valid until one of its successors is
 * used, so a lost response does not end the session.
 */
export function rotateTokens(
  dependencies: ServerDependencies,
  refreshToken: string,
): Promise<TokenPair> {
  const tokenHash = hashRefreshToken(refreshToken);
  const isThisToken = eq(refreshTokens.tokenHash, tokenHash);
  const now = dependencies.clock.getCurrentTime();

  return runTransaction(dependencies.database, async (transaction) => {
    const [row] = await transaction
      .select({ session: sessions, user: { id: users.id, status: users.status } })
      .from(refreshTokens)
      .innerJoin(sessions, eq(sessions.id, refreshTokens.sessionId))
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(isThisToken)
      .for('no key update', { of: sessions });
    if (row) assertUserActive(row.user);
    // Read again: the refresh that held the session's lock may have deleted this token.
    const isStored = (await transaction.$count(refreshTokens, isThisToken)) > 0;
    if (!row || !isStored || row.session.revokedAt !== null || row.session.expiresAt <= now) {
      throw new DomainError('unauthenticated', 'The refresh token is invalid or has expired');
    }

    const sessionId = row.session.id;
    await transaction
      .update(sessions)
      .set({ expiresAt: now + SESSION_IDLE_TIMEOUT_MS })
      .where(eq(sessions.id, sessionId));
    // Earlier successors stay: this request may be a delayed duplicate, and the phone holds one.
    await transaction
      .delete(refreshTokens)
      .where(
        and(
          eq(refreshTokens.sessionId, sessionId),
          ne(refreshTokens.tokenHash, tokenHash),
          or(isNull(refreshTokens.parentHash), ne(refreshTokens.parentHash, tokenHash)),
        ),
      );
    return {
      refreshToken: await insertRefreshToken(transaction, sessionId, tokenHash),
      accessToken: await signAccessToken(dependencies, sessionId),
    };
  });
}

export async function revokeSession(database: Queryable, sessionId: string, now: number) {
  await database.update(sessions).set({ revokedAt: now }).where(eq(sessions.id, sessionId));
}

/** Ends every session of the user except `keptSessionId`. */
export async function revokeUserSessions(
  database: Queryable,
  userId: string,
  now: number,
  keptSessionId?: string,
): Promise<void> {
  await database
    .update(sessions)
    .set({ revokedAt: now })
    .where(
      and(
        eq(sessions.userId, userId),
        isNull(sessions.revokedAt),
        keptSessionId === undefined ? undefined : ne(sessions.id, keptSessionId),
      ),
    );
}
