import { DomainError, MINUTE_MS } from '@lidmark/domain';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { throttleCounters } from '../database/schema';
import type { PublicContext } from '../http/routeTypes';
import { hashWithSecret } from './passwords';

const WINDOW_MINUTES = 15;

/** Attempts per window. Address limits are high because a whole kitchen shares one router. */
export const THROTTLE_LIMITS = {
  password: { account: 10, address: 200 },
  resetRequest: { account: 3, address: 50 },
  resetCode: { account: 15, address: 100 },
} as const;

type ThrottledAction = keyof typeof THROTTLE_LIMITS;
type Scope = 'account' | 'address';

function hashKey(context: PublicContext, action: ThrottledAction, scope: Scope, email: string) {
  const subject = scope === 'account' ? email : context.clientAddress;
  return hashWithSecret(context.config.tokenSecret, `throttle:${action}:${scope}`, subject);
}

async function incrementCounter({ database, now }: PublicContext, keyHash: string) {
  const { attemptCount, expiresAt } = throttleCounters;
  const hasExpired = lte(expiresAt, now);
  const [counter] = await database
    .insert(throttleCounters)
    .values({ keyHash, attemptCount: 1, expiresAt: now + WINDOW_MINUTES * MINUTE_MS })
    .onConflictDoUpdate({
      target: throttleCounters.keyHash,
      set: {
        attemptCount: sql`case when ${hasExpired} then 1 else ${attemptCount} + 1 end`,
        expiresAt: sql`case when ${hasExpired} then excluded.expires_at else ${expiresAt} end`,
      },
    })
    .returning({ attemptCount });
  return counter?.attemptCount ?? 1;
}

/**
 * Counts an attempt and throws `rate_limited` past a limit. Counting precedes the check of the
 * secret, so parallel requests cannot exceed the limit.
 */
export async function countAttempt(context: PublicContext, action: ThrottledAction, email: string) {
  for (const scope of ['address', 'account'] as const) {
    const limit = THROTTLE_LIMITS[action][scope];
    if ((await incrementCounter(context, hashKey(context, action, scope, email))) > limit) {
      const message = `The limit is ${limit} attempts per ${scope} in ${WINDOW_MINUTES} minutes`;
      throw new DomainError('rate_limited', message);
    }
  }
}

/** Lifts the account's password limit, for when the password was proven or replaced. */
export async function clearPasswordAttempts(context: PublicContext, email: string) {
  await context.database
    .delete(throttleCounters)
    .where(eq(throttleCounters.keyHash, hashKey(context, 'password', 'account', email)));
}

/** Takes back the attempt of a correct password, so that only failures count. */
export async function refundPasswordAttempt(context: PublicContext, email: string) {
  const { keyHash, attemptCount } = throttleCounters;
  await clearPasswordAttempts(context, email);
  await context.database
    .update(throttleCounters)
    .set({ attemptCount: sql`${attemptCount} - 1` })
    .where(and(eq(keyHash, hashKey(context, 'password', 'address', email)), gt(attemptCount, 0)));
}
