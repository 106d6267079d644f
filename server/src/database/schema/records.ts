import {
  CHECK_RESULTS,
  CHECK_TYPES,
  COOLING_RULES,
  RECORD_TYPES,
  TEMPERATURE_UNITS,
  type CoolingLog,
  type CoolingReading,
  type ScheduleRevision,
} from '@lidmark/domain';
import { sql } from 'drizzle-orm';
import { check, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { bytea, defineDecimal, instant, isOneOf } from './columns';
import { sites } from './organizations';
import { defineSyncedColumns, defineSyncedConstraints } from './sync';
import { defineUserReference } from './users';

export const schedules = pgTable(
  'schedules',
  {
    ...defineSyncedColumns(),
    type: text({ enum: CHECK_TYPES }).notNull(),
    revisions: jsonb().$type<ScheduleRevision[]>().notNull(),
  },
  (table) => [
    ...defineSyncedConstraints('schedules', table),
    check('schedules_type_check', isOneOf(table.type, CHECK_TYPES)),
  ],
);

export const records = pgTable(
  'records',
  {
    ...defineSyncedColumns(),
    type: text({ enum: RECORD_TYPES }).notNull(),
    target: text().notNull(),
    value: defineDecimal(),
    minC: defineDecimal(),
    maxC: defineDecimal(),
    result: text({ enum: CHECK_RESULTS }).notNull(),
    note: text().notNull(),
    /** No foreign key: the photo is uploaded separately, before or after the record. */
    photoId: uuid(),
    scheduleId: uuid().references(() => schedules.id),
    scheduledAt: instant(),
    batchId: uuid(),
    correctsId: uuid(),
    correctionReason: text(),
    userId: defineUserReference().notNull(),
    at: instant().notNull(),
  },
  (table) => [
    ...defineSyncedConstraints('records', table),
    index('records_time_index').on(table.siteId, table.at, table.id),
    index('records_updated_index').on(table.siteId, table.updatedAt),
    index('records_scheduled_index')
      .on(table.siteId, table.scheduledAt)
      .where(sql`${table.scheduledAt} is not null`),
    index('records_correction_index')
      .on(table.correctsId)
      .where(sql`${table.correctsId} is not null`),
    index('records_photo_index')
      .on(table.photoId)
      .where(sql`${table.photoId} is not null`),
    check('records_type_check', isOneOf(table.type, RECORD_TYPES)),
    check('records_result_check', isOneOf(table.result, CHECK_RESULTS)),
  ],
);

export const coolingLogs = pgTable(
  'cooling_logs',
  {
    ...defineSyncedColumns(),
    batchId: uuid(),
    name: text().notNull(),
    rule: text({ enum: COOLING_RULES }).notNull(),
    temperatureUnit: text({ enum: TEMPERATURE_UNITS }).notNull(),
    startedAt: instant().notNull(),
    readings: jsonb().$type<CoolingReading[]>().notNull(),
    result: text({ enum: CHECK_RESULTS }),
    finishedAt: instant(),
    latestCorrection: jsonb().$type<CoolingLog['latestCorrection']>(),
  },
  (table) => [
    ...defineSyncedConstraints('cooling_logs', table),
    index('cooling_logs_time_index').on(table.siteId, table.startedAt, table.id),
    index('cooling_logs_batch_index').on(table.batchId),
    check('cooling_logs_rule_check', isOneOf(table.rule, COOLING_RULES)),
    check('cooling_logs_temperature_unit_check', isOneOf(table.temperatureUnit, TEMPERATURE_UNITS)),
    check('cooling_logs_result_check', isOneOf(table.result, CHECK_RESULTS)),
  ],
);

export const photos = pgTable(
  'photos',
  {
    /** Chosen by the phone. */
    id: uuid().primaryKey(),
    siteId: uuid()
      .notNull()
      .references(() => sites.id),
    uploadedBy: defineUserReference().notNull(),
    uploadedAt: instant().notNull(),
    content: bytea().notNull(),
  },
  (table) => [index('photos_uploaded_index').on(table.uploadedAt)],
);

/** One row for each check alert that was mailed, so that no instance sends it again. */
export const sentCheckAlerts = pgTable(
  'sent_check_alerts',
  {
    userId: defineUserReference().notNull(),
    /** Identifies the failed record or the missed check. */
    alertKey: text().notNull(),
    sentAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.alertKey] })],
);
