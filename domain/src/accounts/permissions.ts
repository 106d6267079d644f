import { DomainError } from '../common';
import type { Permission, User } from './schema';

/** The fields of a user that authorization reads. It holds no personal data. */
export type Actor = Pick<User, 'id' | 'role' | 'permissions'>;

export function toActor({ id, role, permissions }: Actor): Actor {
  return { id, role, permissions };
}

/** True for managers and administrators. */
export function isManager(actor: Actor): boolean {
  return actor.role !== 'staff';
}

export function isAdministrator(actor: Actor): boolean {
  return actor.role === 'admin';
}

export function hasPermission(actor: Actor, permission: Permission): boolean {
  return isManager(actor) || actor.permissions.includes(permission);
}

/** `siteId` must be a site of the user's own organization. */
export function canAccessSite(user: Pick<User, 'role' | 'siteIds'>, siteId: string): boolean {
  return user.role === 'admin' || user.siteIds.includes(siteId);
}

export function assertPermission(actor: Actor, permission: Permission): void {
  if (!hasPermission(actor, permission)) {
    throw new DomainError('forbidden', `User ${actor.id} lacks permission ${permission}`);
  }
}

export function assertManager(actor: Actor): void {
  if (!isManager(actor)) {
    throw new DomainError('forbidden', `User ${actor.id} lacks role manager or admin`);
  }
}

export function assertAdministrator(actor: Actor): void {
  if (!isAdministrator(actor)) {
    throw new DomainError('forbidden', `User ${actor.id} lacks role admin`);
  }
}
