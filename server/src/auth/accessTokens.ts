import { DomainError, MINUTE_MS } from '@lidmark/domain';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { ServerDependencies } from '../dependencies';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const ALGORITHM = 'HS256';

type TokenDependencies = Pick<ServerDependencies, 'config' | 'clock'>;

export function signAccessToken({ config, clock }: TokenDependencies, sessionId: string) {
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setExpirationTime(Math.floor((clock.getCurrentTime() + ACCESS_TOKEN_LIFETIME_MS) / 1000))
    .sign(new TextEncoder().encode(config.tokenSecret));
}

/** Returns the token's session id, or throws `unauthenticated`. */
export async function verifyAccessToken({ config, clock }: TokenDependencies, token: string) {
  try {
    const { payload } = await jwtVerify<{ sid: string }>(
      token,
      new TextEncoder().encode(config.tokenSecret),
      {
        algorithms: [ALGORITHM],
        requiredClaims: ['sid', 'exp'],
        currentDate: new Date(clock.getCurrentTime()),
      },
    );
    return payload.sid;
  } catch (error) {
    if (!(error instanceof errors.JOSEError)) throw error;
    throw new DomainError('unauthenticated', 'The access token is invalid or has expired');
  }
}
