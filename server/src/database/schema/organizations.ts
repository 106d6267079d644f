import { TEMPERATURE_UNITS } from '@lidmark/domain';
import { sql } from 'drizzle-orm';
import { bigint, check, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant, isOneOf } from './columns';

export const organizations = pgTable('organizations', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  licenceNumber: text().notNull(),
  createdAt: instant().notNull(),
  /** The sync version counter. Every writer of synced rows locks it until commit. */
  syncVersion: bigint({ mode: 'number' }).notNull().default(0),
  /** Incremented when the organization, one of its sites or one of its users changes. */
  accountVersion: bigint({ mode: 'number' }).notNull().default(0),
  /** Replaced after a restore from a backup, which invalidates every cursor. */
  epoch: uuid().notNull().defaultRandom(),
});

export const sites = pgTable(
  'sites',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid()
      .notNull()
      .references(() => organizations.id),
    name: text().notNull(),
    timezone: text().notNull(),
    /** Oldest first. Each zone applied up to the instant `until`, exclusive. */
    earlierTimezones: jsonb().$type<{ timezone: string; until: number }[]>().notNull().default([]),
    currency: text().notNull(),
    temperatureUnit: text({ enum: TEMPERATURE_UNITS }).notNull(),
  },
  (table) => [
    unique('sites_org_id_id_unique').on(table.orgId, table.id),
    check('sites_currency_check', sql`${table.currency} ~ '^[A-Z]{3}$'`),
    check('sites_temperature_unit_check', isOneOf(table.temperatureUnit, TEMPERATURE_UNITS)),
  ],
);
