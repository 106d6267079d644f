import { PERMISSIONS, ROLES, USER_STATUSES } from '@lidmark/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, isOneOf, isSubsetOf } from './columns';
import { organizations, sites } from './organizations';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid()
      .notNull()
      .references(() => organizations.id),
    displayName: text().notNull(),
    /** Trimmed and in lower case. */
    email: text().notNull(),
    /** Null when no password signs in, as after anonymisation. */
    passwordHash: text(),
    role: text({ enum: ROLES }).notNull(),
    /** Set on demotion: a former administrator's name may be on the rows of any site. */
    wasAdministrator: boolean().notNull().default(false),
    permissions: text({ enum: PERMISSIONS }).array().notNull(),
    status: text({ enum: USER_STATUSES }).notNull().default('active'),
    mustChangePassword: boolean().notNull(),
    receivesCheckAlerts: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    anonymisedAt: instant(),
  },
  (table) => [
    uniqueIndex('users_email_unique').on(table.email),
    index('users_org_index').on(table.orgId),
    check('users_role_check', isOneOf(table.role, ROLES)),
    check('users_status_check', isOneOf(table.status, USER_STATUSES)),
    check('users_permissions_check', isSubsetOf(table.permissions, PERMISSIONS)),
  ],
);

export function defineUserReference() {
  return uuid().references(() => users.id);
}

export const siteMembers = pgTable(
  'site_members',
  {
    userId: defineUserReference().notNull(),
    siteId: uuid()
      .notNull()
      .references(() => sites.id),
    /** False for a former member, whose name the site's phones still need. */
    isCurrent: boolean().notNull().default(true),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.siteId] }),
    index('site_members_site_index').on(table.siteId),
  ],
);

const DELETION_REQUEST_STATUSES = ['pending', 'done'] as const;

export const deletionRequests = pgTable(
  'deletion_requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: defineUserReference().notNull(),
    requestedAt: instant().notNull(),
    status: text({ enum: DELETION_REQUEST_STATUSES }).notNull().default('pending'),
    completedAt: instant(),
  },
  (table) => [
    uniqueIndex('deletion_requests_pending_unique')
      .on(table.userId)
      .where(sql`${table.status} = 'pending'`),
    check('deletion_requests_status_check', isOneOf(table.status, DELETION_REQUEST_STATUSES)),
  ],
);
