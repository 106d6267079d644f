import {
  assertAdministrator,
  assertManager,
  assertPermission,
  canAccessSite,
  hasPermission,
  isAdministrator,
  isManager,
} from '../accounts/permissions';
import { PERMISSIONS, ROLES, type Permission, type Role, type User } from '../accounts/schema';
import { DomainError } from '../common';
import {
  hasRequiredSites,
  memberFieldsSchema,
  type MemberChanges,
  type MemberFields,
  type Profile,
  type TeamMember,
} from './schema';

export const ANONYMOUS_NAME = 'Former team member';

/** One organization at one moment. The server reads it under the organization's lock. */
export interface Team {
  actor: User;
  /** Every user who has not been anonymised. */
  users: readonly User[];
  siteIds: readonly string[];
}

type Access = Pick<User, 'role' | 'siteIds' | 'permissions'>;

export function canManageTeam(actor: User): boolean {
  return hasPermission(actor, 'manageTeam');
}

export function listAssignableRoles(actor: User): readonly Role[] {
  return isAdministrator(actor) ? ROLES : ['staff'];
}

export function listGrantablePermissions(actor: User): Permission[] {
  return PERMISSIONS.filter((permission) => hasPermission(actor, permission));
}

/** True when `actor` may grant `access`, and may therefore edit or reset someone who has it. */
function canManageAccess(actor: User, access: Access): boolean {
  return (
    canManageTeam(actor) &&
    listAssignableRoles(actor).includes(access.role) &&
    access.siteIds.every((siteId) => canAccessSite(actor, siteId)) &&
    access.permissions.every((permission) => hasPermission(actor, permission))
  );
}

/** True when `actor` may change the member's access, status and password. */
export function canManageMember(actor: User, member: TeamMember): boolean {
  return member.id !== actor.id && canManageAccess(actor, member);
}

/** True when `actor` may change the member's name and e-mail. Nobody is above an administrator. */
export function canEditMember(actor: User, member: TeamMember): boolean {
  return isAdministrator(actor) || canManageMember(actor, member);
}

function isLastAdministrator(users: readonly TeamMember[], userId: string): boolean {
  const administrators = users.filter((user) => isAdministrator(user) && user.status === 'active');
  return administrators.length === 1 && administrators[0]?.id === userId;
}

/** Lists everyone who shares a site with the actor. */
export function listVisibleMembers({ actor, users }: Omit<Team, 'siteIds'>): User[] {
  assertPermission(actor, 'manageTeam');
  return users.filter(
    (user) => isAdministrator(actor) || actor.siteIds.some((id) => canAccessSite(user, id)),
  );
}

function getVisibleMember(team: Team, userId: string): User {
  const member = listVisibleMembers(team).find(({ id }) => id === userId);
  if (!member) throw new DomainError('not_found', `User ${userId} is not in the actor's team`);
  return member;
}

function assertManagement(isAllowed: boolean, actor: User, userId: string): void {
  if (!isAllowed) {
    throw new DomainError('forbidden', `User ${actor.id} cannot make this change to ${userId}`);
  }
}

function assertNotLastAdministrator({ users }: Team, userId: string): void {
  if (isLastAdministrator(users, userId)) {
    throw new DomainError('last_administrator', `User ${userId} is the last active administrator`);
  }
}

function assertGrantable({ actor, siteIds }: Team, access: Access): void {
  const foreignSiteId = access.siteIds.find(
    (siteId) => !siteIds.includes(siteId) || !canAccessSite(actor, siteId),
  );
  if (foreignSiteId) {
    throw new DomainError('site_forbidden', `User ${actor.id} cannot assign ${foreignSiteId}`);
  }
  if (!canManageAccess(actor, access)) {
    throw new DomainError('forbidden', `User ${actor.id} cannot grant this role or permission`);
  }
  if (!hasRequiredSites(access)) {
    throw new DomainError('invalid_request', `siteIds is empty for role ${access.role}`);
  }
}

/** Sorts both lists. Only staff store permissions, so that a later demotion grants none. */
function normalizeAccess<Fields extends Access>(fields: Fields): Fields {
  const granted = fields.role === 'staff' ? fields.permissions : [];
  return {
    ...fields,
    siteIds: [...new Set(fields.siteIds)].sort(),
    permissions: PERMISSIONS.filter((permission) => granted.includes(permission)),
  };
}

/** Returns the fields of `after` that differ, so that a stale form cannot undo another edit. */
export function diffMemberFields(before: MemberFields, after: MemberFields): MemberChanges {
  const [previous, next] = [normalizeAccess(before), normalizeAccess(after)];
  const changedKeys = memberFieldsSchema
    .keyof()
    .options.filter((key) => String(previous[key]) !== String(next[key]));
  return Object.fromEntries(changedKeys.map((key) => [key, next[key]]));
}

/** Returns the fields to store for a new user, or throws. */
export function prepareNewMember(team: Team, fields: MemberFields): MemberFields {
  assertPermission(team.actor, 'manageTeam');
  assertGrantable(team, fields);
  return normalizeAccess(fields);
}

/** Returns the member before and after `changes`, or throws. */
export function prepareMemberUpdate(team: Team, userId: string, changes: MemberChanges) {
  const { actor } = team;
  const before = getVisibleMember(team, userId);
  assertManagement(canEditMember(actor, before), actor, userId);

  const after: User = normalizeAccess({ ...before, ...changes });
  if (!isAdministrator(after) || after.status !== 'active') {
    assertNotLastAdministrator(team, userId);
  }
  const { role, siteIds, permissions } = diffMemberFields(before, after);
  if (role || siteIds || permissions || after.status !== before.status) {
    assertManagement(canManageMember(actor, before), actor, userId);
    assertGrantable(team, after);
  }
  const receivesCheckAlerts = after.receivesCheckAlerts && isManager(after);
  return { before, after: { ...after, receivesCheckAlerts } };
}

/** Returns the member whose password the actor may reset, or throws. */
export function preparePasswordReset(team: Team, userId: string): User {
  const member = getVisibleMember(team, userId);
  assertManagement(canManageMember(team.actor, member), team.actor, userId);
  return member;
}

export function prepareProfileUpdate(user: User, changes: Partial<Profile>): User {
  if (changes.receivesCheckAlerts) assertManager(user);
  return { ...user, ...changes };
}

/**
 * Returns the member before and after anonymisation, or throws. A disabled member needs no request,
 * because they cannot sign in to make one.
 */
export function prepareAnonymisation(team: Team, userId: string) {
  assertAdministrator(team.actor);
  const before = getVisibleMember(team, userId);
  assertNotLastAdministrator(team, userId);
  if (before.deletionRequestedAt === null && before.status === 'active') {
    throw new DomainError('not_found', `Active user ${userId} has no pending deletion request`);
  }
  return { before, after: toAnonymousUser(before) };
}

export function toAnonymousUser(user: User): User {
  return {
    ...user,
    displayName: ANONYMOUS_NAME,
    // The address must stay unique, and the top-level domain `invalid` never receives mail.
    email: `${user.id}@deleted.invalid`,
    status: 'disabled',
    receivesCheckAlerts: false,
    deletionRequestedAt: null,
  };
}
