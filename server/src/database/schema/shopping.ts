import { SHOPPING_LIST_STATUSES, UNITS } from '@lidmark/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { items } from './catalog';
import { defineDecimal, instant, isOneOf } from './columns';
import { defineSyncedColumns, defineSyncedConstraints } from './sync';
import { defineUserReference } from './users';

export const shoppingLists = pgTable(
  'shopping_lists',
  {
    ...defineSyncedColumns(),
    title: text().notNull(),
    status: text({ enum: SHOPPING_LIST_STATUSES }).notNull(),
    deleted: boolean().notNull(),
    createdBy: defineUserReference().notNull(),
    createdAt: instant().notNull(),
    completedAt: instant(),
  },
  (table) => [
    ...defineSyncedConstraints('shopping_lists', table),
    index('shopping_lists_completed_index').on(table.siteId, table.completedAt, table.id),
    check('shopping_lists_status_check', isOneOf(table.status, SHOPPING_LIST_STATUSES)),
  ],
);

export const shoppingLines = pgTable(
  'shopping_lines',
  {
    listId: uuid()
      .notNull()
      .references(() => shoppingLists.id),
    id: uuid().notNull(),
    /** The list's site, copied so that a search can read lines by site. */
    siteId: uuid().notNull(),
    /** The index in `ShoppingList.lines`. */
    position: integer().notNull(),
    itemId: uuid().references(() => items.id),
    name: text().notNull(),
    /** `toSearchKey(name)`. */
    nameKey: text().notNull(),
    category: text().notNull(),
    qty: defineDecimal().notNull(),
    unit: text({ enum: UNITS }).notNull(),
    checked: boolean().notNull(),
    purchasedQty: defineDecimal(),
    price: defineDecimal(),
    checkedBy: defineUserReference(),
    checkedAt: instant(),
    batchId: uuid(),
  },
  (table) => [
    primaryKey({ columns: [table.listId, table.id] }),
    index('shopping_lines_name_index').using('gin', table.nameKey.op('gin_trgm_ops')),
    check('shopping_lines_quantity_check', sql`${table.qty} > 0 and ${table.purchasedQty} > 0`),
    check('shopping_lines_price_check', sql`${table.price} >= 0`),
    check('shopping_lines_unit_check', isOneOf(table.unit, UNITS)),
  ],
);
