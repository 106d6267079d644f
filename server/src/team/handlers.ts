import {
  assertAdministrator,
  assertPermission,
  listVisibleMembers,
  prepareMemberUpdate,
  prepareNewMember,
  preparePasswordReset,
  prepareProfileUpdate,
  type teamRoutes,
} from '@lidmark/domain';
import { readAccount } from '../accounts/account';
import { insertUser } from '../accounts/users';
import { logAuditEvent, logUserUpdate } from '../audit/auditEvents';
import { generateTemporaryPassword, hashPassword } from '../auth/passwords';
import { replacePassword } from '../auth/replacePassword';
import { clearPasswordAttempts } from '../auth/throttle';
import type { RouteHandlers, UserContext } from '../http/routeTypes';
import {
  anonymiseUser,
  deletePendingRequest,
  insertDeletionRequest,
  readDeletionRequests,
} from './deletionRequests';
import { readTeamUsers, runWithLockedTeam } from './lockedTeam';
import { saveUser } from './saveUser';

/** Hashing is slow, so it runs after a first permission check and before the lock is taken. */
async function createTemporaryPassword({ user }: UserContext) {
  assertPermission(user, 'manageTeam');
  const temporaryPassword = generateTemporaryPassword();
  return { temporaryPassword, passwordHash: await hashPassword(temporaryPassword) };
}

export const teamHandlers: RouteHandlers<typeof teamRoutes> = {
  async listTeamMembers(_, { database, user }) {
    const users = await readTeamUsers(database, user.orgId);
    return { members: listVisibleMembers({ actor: user, users }) };
  },

  async addTeamMember({ body }, context) {
    const { temporaryPassword, passwordHash } = await createTemporaryPassword(context);
    const member = await runWithLockedTeam(context, (transaction, team) =>
      insertUser(transaction, {
        ...prepareNewMember(team, body),
        orgId: team.actor.orgId,
        passwordHash,
        mustChangePassword: true,
        createdAt: context.now,
      }),
    );
    return { member, temporaryPassword };
  },

  async updateTeamMember({ params, body }, context) {
    const savedUpdate = await runWithLockedTeam(context, async (transaction, team) => {
      const update = prepareMemberUpdate(team, params.userId, body);
      await saveUser(transaction, update, context.now);
      return update;
    });
    logUserUpdate(context, savedUpdate);
    return savedUpdate.after;
  },

  async resetMemberPassword({ params }, context) {
    const { temporaryPassword, passwordHash } = await createTemporaryPassword(context);
    const member = await runWithLockedTeam(context, async (transaction, team) => {
      const user = preparePasswordReset(team, params.userId);
      const { now } = context;
      await replacePassword(transaction, { user, passwordHash, mustChangePassword: true, now });
      return { ...user, mustChangePassword: true };
    });
    logAuditEvent(context, { type: 'passwordChanged', userId: member.id });
    await clearPasswordAttempts(context, member.email);
    return { member, temporaryPassword };
  },

  async anonymiseTeamMember({ params }, context) {
    await anonymiseUser(context, params.userId);
    return {};
  },

  async updateProfile({ body }, context) {
    await runWithLockedTeam(context, (transaction, { actor }) =>
      saveUser(
        transaction,
        { before: actor, after: prepareProfileUpdate(actor, body) },
        context.now,
      ),
    );
    return readAccount(context, context.user);
  },

  async requestDataDeletion(_, context) {
    await runWithLockedTeam(context, (transaction, { actor }) =>
      insertDeletionRequest(transaction, actor.id, context.now),
    );
    return readAccount(context, context.user);
  },

  async withdrawDeletionRequest(_, context) {
    await runWithLockedTeam(context, (transaction, { actor }) =>
      deletePendingRequest(transaction, actor.id),
    );
    return readAccount(context, context.user);
  },

  async listDeletionRequests(_, { database, user }) {
    assertAdministrator(user);
    return { requests: await readDeletionRequests(database, user.orgId) };
  },
};
