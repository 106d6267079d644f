import {
  assertAdministrator,
  DomainError,
  generateId,
  listVisibleMembers,
  prepareAnonymisation,
  prepareMemberUpdate,
  prepareNewMember,
  preparePasswordReset,
  prepareProfileUpdate,
  type Team,
  type teamRoutes,
  type User,
} from '@lidmark/domain';
import { createUser } from './accountFactories';
import type { FakeDatabase, StoredDeletionRequest, StoredUser } from './FakeDatabase';
import type { FakeHandlers, UserContext } from './handlerTypes';

function generateTemporaryPassword(): string {
  return generateId().slice(9, 23);
}

function findRequest(database: FakeDatabase, userId: string): StoredDeletionRequest | undefined {
  return [...database.deletionRequests.values()].find((request) => request.userId === userId);
}

export function findOrCreateDeletionRequest(
  database: FakeDatabase,
  userId: string,
  now: number,
): StoredDeletionRequest {
  const request = findRequest(database, userId) ?? {
    id: generateId(),
    userId,
    requestedAt: now,
    status: 'pending',
  };
  database.deletionRequests.set(request.id, request);
  return request;
}

function readTeam({ database, user }: UserContext): Team {
  return {
    actor: user,
    users: database
      .listUsers(user.orgId)
      .filter(({ id }) => findRequest(database, id)?.status !== 'done'),
    siteIds: database.listAccessibleSites({ ...user, role: 'admin' }).map(({ id }) => id),
  };
}

function saveUser(
  { database, sessions }: UserContext,
  user: User,
  changes: Partial<StoredUser> = {},
) {
  if ((database.findUserByEmail(user.email)?.id ?? user.id) !== user.id) {
    throw new DomainError('email_taken', 'Another user has this e-mail address');
  }
  const stored = database.users.get(user.id);
  // The fake keeps a disabled user's sessions, which report the cause, until they are enabled.
  if (stored?.status === 'disabled' && user.status === 'active')
    sessions.revokeUserSessions(user.id);
  if (user.status === 'disabled' || user.email !== stored?.email)
    database.resetCodes.delete(user.id);
  return database.saveUser({ password: generateId(), ...stored, ...user, ...changes });
}

export const teamHandlers: FakeHandlers<typeof teamRoutes> = {
  listTeamMembers: (context) => ({ members: listVisibleMembers(readTeam(context)) }),

  addTeamMember(context, { body }) {
    const password = generateTemporaryPassword();
    const fields = prepareNewMember(readTeam(context), body);
    const user = createUser({
      ...fields,
      orgId: context.user.orgId,
      password,
      mustChangePassword: true,
    });
    return { member: saveUser(context, user), temporaryPassword: password };
  },

  updateTeamMember: (context, { params, body }) =>
    saveUser(context, prepareMemberUpdate(readTeam(context), params.userId, body).after),

  resetMemberPassword(context, { params }) {
    const password = generateTemporaryPassword();
    const user = preparePasswordReset(readTeam(context), params.userId);
    context.sessions.revokeUserSessions(user.id);
    context.database.resetCodes.delete(user.id);
    const member = saveUser(context, user, { password, mustChangePassword: true });
    return { member, temporaryPassword: password };
  },

  anonymiseTeamMember(context, { params }) {
    const { after } = prepareAnonymisation(readTeam(context), params.userId);
    saveUser(context, after, { password: generateId() });
    findOrCreateDeletionRequest(context.database, after.id, context.now).status = 'done';
    return {};
  },

  updateProfile: (context, { body }) =>
    context.database.buildAccount(saveUser(context, prepareProfileUpdate(context.user, body))),

  requestDataDeletion(context) {
    const { requestedAt } = findOrCreateDeletionRequest(
      context.database,
      context.user.id,
      context.now,
    );
    const user = saveUser(context, context.user, { deletionRequestedAt: requestedAt });
    return context.database.buildAccount(user);
  },

  withdrawDeletionRequest(context) {
    const { database, user } = context;
    const request = findRequest(database, user.id);
    if (request) database.deletionRequests.delete(request.id);
    return database.buildAccount(saveUser(context, user, { deletionRequestedAt: null }));
  },

  listDeletionRequests({ database, user }) {
    assertAdministrator(user);
    const requests = database.listUsers(user.orgId).flatMap(({ id, displayName, email }) => {
      const request = findRequest(database, id);
      return request ? [{ ...request, displayName, email }] : [];
    });
    return { requests: requests.sort((left, right) => left.requestedAt - right.requestedAt) };
  },
};
