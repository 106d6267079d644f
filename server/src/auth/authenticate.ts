import { DomainError, type User } from '@lidmark/domain';
import { sql } from 'drizzle-orm';
import { userJson } from '../accounts/users';
import { prepareStatement } from '../database/database';
import { buildJsonObject } from '../database/json';
import { organizations, sessions, users } from '../database/schema';
import type { ServerDependencies } from '../dependencies';
import { verifyAccessToken } from './accessTokens';

export interface Authentication {
  user: User;
  sessionId: string;
  /** Read with the user, so that a pull with no changes needs no further query. */
  organizationState: { syncVersion: number; accountVersion: number; epoch: string };
}

const { syncVersion, accountVersion, epoch } = organizations;

const selectAuthentication = prepareStatement<Authentication & { isRevoked: boolean }>(
  'select_authentication',
  sql`select ${userJson} as "user", ${sessions.id} as "sessionId",
      ${buildJsonObject({ syncVersion, accountVersion, epoch })} as "organizationState",
      ${sessions.revokedAt} is not null as "isRevoked"
    from ${sessions}
    join ${users} on ${users.id} = ${sessions.userId}
    join ${organizations} on ${organizations.id} = ${users.orgId}
    where ${sessions.id} = ${sql.placeholder('sessionId')}`,
);

export function assertUserActive({ id, status }: Pick<User, 'id' | 'status'>): void {
  if (status === 'disabled') throw new DomainError('disabled', `User ${id} is disabled`);
}

/** Reads the user on every request, so that disabling and permission changes apply at once. */
export async function authenticateRequest(
  dependencies: ServerDependencies,
  authorizationHeader: string | undefined,
): Promise<Authentication> {
  const token = authorizationHeader?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw new DomainError('unauthenticated', 'The request has no Bearer token');

  const sessionId = await verifyAccessToken(dependencies, token);
  const [row] = await selectAuthentication(dependencies.database, { sessionId });
  if (row) assertUserActive(row.user);
  if (!row || row.isRevoked) {
    throw new DomainError('unauthenticated', `Session ${sessionId} has ended`);
  }
  return { user: row.user, sessionId, organizationState: row.organizationState };
}
