import { DomainError, generateId, MINUTE_MS, type TokenPair } from '@lidmark/domain';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

export interface Session {
  userId: string;
  refreshToken: string;
  /** Valid until `refreshToken` is first used, because a refresh response can be lost. */
  previousRefreshToken: string | null;
}

export class FakeSessions {
  private readonly sessions = new Set<Session>();
  private readonly accessTokens = new Map<string, { session: Session; expiresAt: number }>();

  createSession(userId: string, now: number): TokenPair {
    const session = { userId, refreshToken: generateId(), previousRefreshToken: null };
    this.sessions.add(session);
    return this.issueTokens(session, now);
  }

  requireByAccessToken(accessToken: string | undefined, now: number): Session {
    const grant = this.accessTokens.get(accessToken ?? '');
    if (!grant || now >= grant.expiresAt || !this.sessions.has(grant.session)) {
      throw new DomainError('unauthenticated', 'The access token is missing, expired or revoked');
    }
    return grant.session;
  }

  requireByRefreshToken(refreshToken: string): Session {
    const session = [...this.sessions].find((candidate) =>
      [candidate.refreshToken, candidate.previousRefreshToken].includes(refreshToken),
    );
    if (!session) throw new DomainError('unauthenticated', 'The refresh token is not valid');
    return session;
  }

  rotateTokens(session: Session, usedRefreshToken: string, now: number): TokenPair {
    session.previousRefreshToken = usedRefreshToken;
    session.refreshToken = generateId();
    return this.issueTokens(session, now);
  }

  revokeSession(session: Session): void {
    this.sessions.delete(session);
  }

  revokeUserSessions(userId: string, keptSession?: Session): void {
    for (const session of this.sessions) {
      if (session.userId === userId && session !== keptSession) this.sessions.delete(session);
    }
  }

  private issueTokens(session: Session, now: number): TokenPair {
    const accessToken = generateId();
    this.accessTokens.set(accessToken, { session, expiresAt: now + ACCESS_TOKEN_LIFETIME_MS });
    return { accessToken, refreshToken: session.refreshToken };
  }
}
