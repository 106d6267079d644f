import {
  DomainError,
  hasErrorCode,
  type RouteInput,
  type RouteName,
  type RouteOutput,
  type TokenPair,
} from '@lidmark/domain';
import type { Api } from '../api/Api';
import type { SecureStorage } from '../storage/interfaces';
import { readVersionedJson, writeVersionedJson } from '../storage/versionedJson';

/** Why the server ended a session. */
export type SessionEndReason = 'disabled' | 'unauthenticated';

function getTokenKey(userId: string): string {
  return `tokens.${userId}`;
}

/** Calls the API as one of the device's users, and keeps each user's tokens fresh. */
export class AuthorizedApi {
  private readonly tokensByUserId = new Map<string, TokenPair>();
  private readonly refreshByUserId = new Map<string, Promise<TokenPair>>();

  constructor(
    private readonly api: Api,
    private readonly secureStorage: SecureStorage,
    private readonly onSessionEnded: (userId: string, reason: SessionEndReason) => Promise<void>,
  ) {}

  async saveTokens(userId: string, tokens: TokenPair): Promise<void> {
    await writeVersionedJson(this.secureStorage, getTokenKey(userId), tokens);
    this.tokensByUserId.set(userId, tokens);
  }

  async deleteTokens(userId: string): Promise<void> {
    this.tokensByUserId.delete(userId);
    await this.secureStorage.removeItem(getTokenKey(userId));
  }

  /** Deletes the tokens, and revokes them in the background if the server is reachable. */
  async revokeTokens(userId: string): Promise<void> {
    const tokens = await this.loadTokens(userId);
    await this.deleteTokens(userId);
    if (!tokens) return;
    this.requestTokens(tokens)
      .then(({ accessToken }) => this.api.callRoute('logout', {}, accessToken))
      .catch(() => undefined); // Unrevoked tokens expire on the server.
  }

  /** A 401 triggers one refresh. Only the server's refusal ends the session. */
  async callRoute<Name extends RouteName>(
    userId: string,
    name: Name,
    input: RouteInput<Name>,
  ): Promise<RouteOutput<Name>> {
    try {
      const tokens = await this.requireTokens(userId);
      return await this.api.callRoute(name, input, tokens.accessToken).catch(async (error) => {
        if (!hasErrorCode(error, 'unauthenticated')) throw error;
        const { accessToken } = await this.refreshTokens(userId, tokens);
        return this.api.callRoute(name, input, accessToken);
      });
    } catch (error) {
      if (hasErrorCode(error, 'disabled')) await this.onSessionEnded(userId, 'disabled');
      if (hasErrorCode(error, 'unauthenticated')) {
        await this.onSessionEnded(userId, 'unauthenticated');
      }
      throw error;
    }
  }

  private async loadTokens(userId: string): Promise<TokenPair | undefined> {
    if (!this.tokensByUserId.has(userId)) {
      const tokens = await readVersionedJson<TokenPair>(this.secureStorage, getTokenKey(userId));
      // A refresh may have stored newer tokens during the read.
      if (tokens && !this.tokensByUserId.has(userId)) this.tokensByUserId.set(userId, tokens);
    }
    return this.tokensByUserId.get(userId);
  }

  private async requireTokens(userId: string): Promise<TokenPair> {
    const tokens = await this.loadTokens(userId);
    if (!tokens) throw new DomainError('unauthenticated', `User ${userId} has no stored tokens`);
    return tokens;
  }

  private requestTokens({ refreshToken }: TokenPair): Promise<TokenPair> {
    return this.api.callRoute('refreshTokens', { body: { refreshToken } });
  }

  /** Concurrent callers share one request, and a late caller takes its stored result. */
  private refreshTokens(userId: string, refusedTokens: TokenPair): Promise<TokenPair> {
    if (this.tokensByUserId.get(userId) !== refusedTokens) return this.requireTokens(userId);
    const refresh =
      this.refreshByUserId.get(userId) ??
      this.rotateTokens(userId, refusedTokens).finally(() => this.refreshByUserId.delete(userId));
    this.refreshByUserId.set(userId, refresh);
    return refresh;
  }

  private async rotateTokens(userId: string, refusedTokens: TokenPair): Promise<TokenPair> {
    // After a sign-out or a new sign-in, the outcome concerns a session that the device has left.
    const isSameSession = () => this.tokensByUserId.get(userId) === refusedTokens;
    try {
      const tokens = await this.requestTokens(refusedTokens);
      if (isSameSession()) await this.saveTokens(userId, tokens);
    } catch (error) {
      if (isSameSession()) throw error;
    }
    return this.requireTokens(userId);
  }
}
