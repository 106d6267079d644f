import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { defineUserReference } from './users';

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: defineUserReference().notNull(),
    expiresAt: instant().notNull(),
    /** A revoked session is kept until it expires, so that a disabled user is told the cause. */
    revokedAt: instant(),
  },
  (table) => [
    index('sessions_user_index').on(table.userId),
    index('sessions_expiry_index').on(table.expiresAt),
  ],
);

export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    tokenHash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    /** The hash of the token that was exchanged for this one. */
    parentHash: text(),
  },
  (table) => [index('refresh_tokens_session_index').on(table.sessionId)],
);

export const passwordResetCodes = pgTable('password_reset_codes', {
  userId: defineUserReference().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull().default(0),
  expiresAt: instant().notNull(),
});

export const throttleCounters = pgTable('throttle_counters', {
  /** A keyed hash, so that the table holds no e-mail or network address. */
  keyHash: text().primaryKey(),
  attemptCount: integer().notNull(),
  expiresAt: instant().notNull(),
});
