import { ALLERGENS, STORAGE_TYPES, UNITS, type PrepRunLine } from '@lidmark/domain';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { defineDecimal, isOneOf, isSubsetOf } from './columns';
import { defineSyncedColumns, defineSyncedConstraints } from './sync';

export const items = pgTable(
  'items',
  {
    ...defineSyncedColumns(),
    name: text().notNull(),
    /** `toSearchKey(name)`. */
    nameKey: text().notNull(),
    category: text().notNull(),
    shelfLifeMinutes: integer().notNull(),
    openedShelfLifeMinutes: integer(),
    frozenShelfLifeMinutes: integer(),
    thawedShelfLifeMinutes: integer(),
    allergens: text({ enum: ALLERGENS }).array().notNull(),
    storage: text({ enum: STORAGE_TYPES }).notNull(),
    unit: text({ enum: UNITS }).notNull(),
    lowStockThreshold: defineDecimal(),
    archived: boolean().notNull(),
    custom: boolean().notNull(),
  },
  (table) => [
    ...defineSyncedConstraints('items', table),
    index('items_name_index').using('gin', table.nameKey.op('gin_trgm_ops')),
    check('items_name_check', sql`${table.name} <> ''`),
    check('items_shelf_life_check', sql`${table.shelfLifeMinutes} > 0`),
    check('items_threshold_check', sql`${table.lowStockThreshold} >= 0`),
    check('items_allergens_check', isSubsetOf(table.allergens, ALLERGENS)),
    check('items_storage_check', isOneOf(table.storage, STORAGE_TYPES)),
    check('items_unit_check', isOneOf(table.unit, UNITS)),
  ],
);

export const prepRuns = pgTable(
  'prep_runs',
  {
    ...defineSyncedColumns(),
    name: text().notNull(),
    lines: jsonb().$type<PrepRunLine[]>().notNull(),
    deleted: boolean().notNull(),
  },
  (table) => defineSyncedConstraints('prep_runs', table),
);
