import { COOLING_RULES, DATING_MODES, type SiteSettings } from '@lidmark/domain';
import { sql } from 'drizzle-orm';
import { check, date, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { isOneOf } from './columns';
import { defineSyncedColumns, defineSyncedConstraints } from './sync';

export const siteSettings = pgTable(
  'site_settings',
  {
    ...defineSyncedColumns(),
    datingMode: text({ enum: DATING_MODES }).notNull(),
    coolingRule: text({ enum: COOLING_RULES }).notNull(),
    previousCoolingRule: jsonb().$type<SiteSettings['previousCoolingRule']>(),
    workingDayEnd: text().notNull(),
    earlierDayEnds: jsonb().$type<SiteSettings['earlierDayEnds']>().notNull().default([]),
    closedDates: date().array().notNull(),
  },
  (table) => [
    ...defineSyncedConstraints('site_settings', table),
    check('site_settings_id_check', sql`${table.id} = ${table.siteId}`),
    check('site_settings_dating_mode_check', isOneOf(table.datingMode, DATING_MODES)),
    check('site_settings_cooling_rule_check', isOneOf(table.coolingRule, COOLING_RULES)),
  ],
);
