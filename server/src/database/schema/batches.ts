import {
  ALLERGENS,
  BATCH_EVENT_TYPES,
  BATCH_SOURCES,
  BATCH_STAGES,
  BATCH_STATUSES,
  DISCARD_REASONS,
  STORAGE_TYPES,
  UNITS,
  type FinalState,
} from '@lidmark/domain';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { items } from './catalog';
import { defineDecimal, instant, isOneOf, isSubsetOf } from './columns';
import { defineSyncedColumns, defineSyncedConstraints } from './sync';
import { defineUserReference } from './users';

export const batches = pgTable(
  'batches',
  {
    ...defineSyncedColumns(),
    itemId: uuid()
      .notNull()
      .references(() => items.id),
    itemNameSnapshot: text().notNull(),
    allergensSnapshot: text({ enum: ALLERGENS }).array().notNull(),
    labelCode: text().notNull(),
    source: text({ enum: BATCH_SOURCES }).notNull(),
    storage: text({ enum: STORAGE_TYPES }).notNull(),
    quantity: defineDecimal().notNull(),
    unit: text({ enum: UNITS }).notNull(),
    containerCount: integer().notNull(),
    preparedAt: instant().notNull(),
    expiresAt: instant().notNull(),
    isExpiryOverridden: boolean().notNull(),
    latestUseBy: instant(),
    supplierCode: text(),
    /** `toCodeKey(supplierCode)`. */
    supplierCodeKey: text(),
    supplierName: text(),
    /** `toSearchKey(supplierName)`. */
    supplierNameKey: text(),
    createdBy: defineUserReference().notNull(),
    createdAt: instant().notNull(),
    // A parent and its successor refer to each other and a large write may store them in separate
    // statements, so `parentId`, `rootId` and `replacedById` have no foreign key.
    parentId: uuid(),
    rootId: uuid(),
    firstPreparedAt: instant().notNull(),
    reprintCount: integer().notNull(),
    stage: text({ enum: BATCH_STAGES }),
    timeLeftAtFreezingMs: bigint({ mode: 'number' }),
    hasBeenThawed: boolean().notNull(),
    inheritedState: jsonb().$type<FinalState>(),
    status: text({ enum: BATCH_STATUSES }).notNull(),
    remaining: defineDecimal().notNull(),
    printCount: integer().notNull(),
    discardReason: text({ enum: DISCARD_REASONS }),
    replacedById: uuid(),
    closedAt: instant(),
    closedBy: defineUserReference(),
  },
  (table) => [
    ...defineSyncedConstraints('batches', table),
    uniqueIndex('batches_label_code_unique').on(table.orgId, table.labelCode),
    index('batches_item_index').on(table.itemId, table.createdAt, table.id),
    index('batches_created_index').on(table.siteId, table.createdAt, table.id),
    index('batches_open_pull_index')
      .on(table.siteId, table.version)
      .where(sql`${table.closedAt} is null`),
    index('batches_closed_index')
      .on(table.siteId, table.updatedAt)
      .where(sql`${table.closedAt} is not null`),
    index('batches_closed_recall_index')
      .on(table.orgId, table.createdAt, table.id)
      .where(sql`${table.closedAt} is not null`),
    index('batches_open_recall_index')
      .on(table.orgId, table.createdAt, table.id)
      .where(sql`${table.closedAt} is null`),
    index('batches_parent_index')
      .on(table.parentId)
      .where(sql`${table.parentId} is not null`),
    // With `itemId`, the overview counts expired items from this index alone.
    index('batches_open_index')
      .on(table.siteId, table.expiresAt, table.itemId)
      .where(sql`${table.closedAt} is null`),
    index('batches_open_item_index')
      .on(table.itemId)
      .where(sql`${table.closedAt} is null`),
    index('batches_sweep_index')
      .on(table.orgId, table.expiresAt)
      .where(sql`${table.status} = 'active'`),
    index('batches_supplier_code_index')
      .using('gin', table.supplierCodeKey.op('gin_trgm_ops'))
      .where(sql`${table.supplierCodeKey} is not null`),
    index('batches_supplier_name_index')
      .using('gin', table.supplierNameKey.op('gin_trgm_ops'))
      .where(sql`${table.supplierNameKey} is not null`),
    check('batches_quantity_check', sql`${table.quantity} >= 0 and ${table.remaining} >= 0`),
    check('batches_count_check', sql`${table.containerCount} > 0 and ${table.printCount} >= 0`),
    check('batches_label_code_check', sql`${table.labelCode} ~ '^[0-9A-HJKMNP-TV-Z]{10}$'`),
    check('batches_allergens_check', isSubsetOf(table.allergensSnapshot, ALLERGENS)),
    check('batches_source_check', isOneOf(table.source, BATCH_SOURCES)),
    check('batches_storage_check', isOneOf(table.storage, STORAGE_TYPES)),
    check('batches_unit_check', isOneOf(table.unit, UNITS)),
    check('batches_stage_check', isOneOf(table.stage, BATCH_STAGES)),
    check('batches_status_check', isOneOf(table.status, BATCH_STATUSES)),
    check('batches_discard_reason_check', isOneOf(table.discardReason, DISCARD_REASONS)),
  ],
);

export const batchEvents = pgTable(
  'batch_events',
  {
    batchId: uuid()
      .notNull()
      .references(() => batches.id),
    id: uuid().notNull(),
    /** The batch's site, copied so that reports can read events by site and time. */
    siteId: uuid().notNull(),
    /** The index in `Batch.events`. */
    position: integer().notNull(),
    type: text({ enum: BATCH_EVENT_TYPES }).notNull(),
    userId: defineUserReference().notNull(),
    at: instant().notNull(),
    quantity: defineDecimal(),
    reason: text({ enum: DISCARD_REASONS }),
    successorId: uuid(),
    knownEventIds: uuid().array(),
    copies: integer(),
    printedCode: text(),
    printedExpiresAt: instant(),
    correctedAllergens: text({ enum: ALLERGENS }).array(),
    appliedQuantity: defineDecimal().notNull(),
    isSuperseded: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.batchId, table.id] }),
    index('batch_events_report_index').on(table.siteId, table.type, table.at, table.id),
    check('batch_events_type_check', isOneOf(table.type, BATCH_EVENT_TYPES)),
    check('batch_events_reason_check', isOneOf(table.reason, DISCARD_REASONS)),
    check('batch_events_quantity_check', sql`${table.quantity} >= 0`),
  ],
);
