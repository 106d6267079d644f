import {
  compareByTimeAndId,
  compareKeys,
  type PrintEntry,
  type ReportSource,
  type TimeSpan,
} from '@lidmark/domain';
import { and, count, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { alias, type PgColumn, type PgSelect } from 'drizzle-orm/pg-core';
import type { Database } from '../database/database';
import { buildJsonObject } from '../database/json';
import { batches, batchEvents, items } from '../database/schema';
import { readKeysetPages, type PageClauses } from './keysetPages';
import { buildPeriodIndex, isInSpan } from './timeExpressions';

const parents = alias(batches, 'parents');

const BATCH_FIELDS = {
  batchId: batches.id,
  itemId: batches.itemId,
  itemNameSnapshot: batches.itemNameSnapshot,
  labelCode: batches.labelCode,
  unit: batches.unit,
  expiresAt: batches.expiresAt,
};

const EVENT_FIELDS = { id: batchEvents.id, at: batchEvents.at, userId: batchEvents.userId };

interface EventKey {
  at: number;
  id: string;
  batchId: string;
}

function readEventPages<Entry extends EventKey>(
  span: TimeSpan,
  readPage: (clauses: PageClauses) => Promise<Entry[]>,
) {
  // An event id is unique only within its batch.
  const keyColumns: [PgColumn, ...PgColumn[]] = [
    batchEvents.at,
    batchEvents.id,
    batchEvents.batchId,
  ];
  return readKeysetPages<Entry>({
    span,
    keyColumns,
    getKey: ({ at, id, batchId }) => [at, id, batchId],
    readPage,
  });
}

function compareEventKeys(left: EventKey, right: EventKey): number {
  return compareByTimeAndId(left, right) || compareKeys(left.batchId, right.batchId);
}

function isSiteEvent(siteId: string, type: 'printed' | 'discarded' | 'partialDiscard') {
  return and(
    eq(batchEvents.siteId, siteId),
    eq(batchEvents.type, type),
    isNull(batches.inheritedState),
  );
}

function selectDiscards(
  database: Database,
  siteId: string,
  type: 'discarded' | 'partialDiscard',
  { where, orderBy, limit }: PageClauses,
) {
  return database
    .select({
      ...BATCH_FIELDS,
      ...EVENT_FIELDS,
      type: batchEvents.type,
      reason: batchEvents.reason,
      appliedQuantity: batchEvents.appliedQuantity,
    })
    .from(batchEvents)
    .innerJoin(batches, eq(batches.id, batchEvents.batchId))
    .where(and(isSiteEvent(siteId, type), where))
    .orderBy(...orderBy)
    .limit(limit);
}

const PRINT_ATTRIBUTE_FIELDS = {
  correctedAllergens: batchEvents.correctedAllergens,
  reprintCount: batches.reprintCount,
  stage: batches.stage,
  isExpiryOverridden: batches.isExpiryOverridden,
  parentReprintCount: parents.reprintCount,
  isCustomItem: items.custom,
  // Most prints are their batch's first event, which needs no lookup.
  isFirstPrint: sql<boolean>`${batchEvents.position} = 0 or not exists (
    select from ${batchEvents} earlier
    where earlier.batch_id = ${batchEvents.batchId} and earlier.type = 'printed'
      and earlier.position < ${batchEvents.position})`,
};

const PRINT_FIELDS = {
  ...BATCH_FIELDS,
  ...EVENT_FIELDS,
  ...PRINT_ATTRIBUTE_FIELDS,
  copies: batchEvents.copies,
  allergensSnapshot: batches.allergensSnapshot,
  quantity: batches.quantity,
  preparedAt: batches.preparedAt,
  firstPreparedAt: batches.firstPreparedAt,
  discardReason: batches.discardReason,
} satisfies Record<keyof (PrintEntry & EventKey), PgColumn | SQL>;

function joinPrintTables<Query extends PgSelect>(query: Query) {
  return query
    .innerJoin(batches, eq(batches.id, batchEvents.batchId))
    .innerJoin(items, eq(items.id, batches.itemId))
    .leftJoin(parents, eq(parents.id, batches.parentId));
}

/** One JSON column a row, because Drizzle takes twice as long to map this many columns. */
async function selectPrints(
  database: Database,
  siteId: string,
  { where, orderBy, limit }: PageClauses,
) {
  const query = database
    .select({ entry: sql<PrintEntry & EventKey>`${buildJsonObject(PRINT_FIELDS)}` })
    .from(batchEvents)
    .where(and(isSiteEvent(siteId, 'printed'), where))
    .orderBy(...orderBy)
    .limit(limit);
  const rows = await joinPrintTables(query.$dynamic());
  return rows.map(({ entry }) => entry);
}

function selectPrintGroups(
  database: Database,
  siteId: string,
  span: TimeSpan,
  periodStarts: number[],
) {
  const periodIndex = buildPeriodIndex(batchEvents.at, periodStarts);
  const query = database
    .select({
      ...PRINT_ATTRIBUTE_FIELDS,
      at: sql`min(${batchEvents.at})`.mapWith(batchEvents.at),
      printCount: count(),
      labelCount: sql`coalesce(sum(${batchEvents.copies}), 0)`.mapWith(Number),
    })
    .from(batchEvents)
    .where(and(isSiteEvent(siteId, 'printed'), isInSpan(batchEvents.at, span)))
    .groupBy(periodIndex, ...Object.values(PRINT_ATTRIBUTE_FIELDS));
  return joinPrintTables(query.$dynamic());
}

export function createBatchSource(
  database: Database,
  siteId: string,
): Pick<ReportSource, 'readDiscards' | 'readOpenBatches' | 'readPrints' | 'readPrintGroups'> {
  return {
    readDiscards: (span) =>
      readEventPages(span, async (clauses) => {
        // The index is ordered within one event type, so each type is read separately and merged.
        const fullDiscards = await selectDiscards(database, siteId, 'discarded', clauses);
        const partialDiscards = await selectDiscards(database, siteId, 'partialDiscard', clauses);
        return [...fullDiscards, ...partialDiscards].sort(compareEventKeys).slice(0, clauses.limit);
      }),

    readOpenBatches: (span) =>
      readKeysetPages({
        span,
        keyColumns: [batches.expiresAt, batches.id],
        readPage: ({ where, orderBy, limit }: PageClauses) =>
          database
            .select({ ...BATCH_FIELDS, remaining: batches.remaining })
            .from(batches)
            .where(and(eq(batches.siteId, siteId), isNull(batches.closedAt), where))
            .orderBy(...orderBy)
            .limit(limit),
        getKey: ({ expiresAt, batchId }) => [expiresAt, batchId],
      }),

    readPrints: (span) =>
      readEventPages(span, (clauses) => selectPrints(database, siteId, clauses)),

    readPrintGroups: (span, periodStarts) =>
      selectPrintGroups(database, siteId, span, periodStarts),
  };
}

/** Reads the batches that were received from a supplier, by `createdAt`. */
export function readDeliveries(database: Database, siteId: string, span: TimeSpan) {
  return readKeysetPages({
    span,
    keyColumns: [batches.createdAt, batches.id],
    readPage: ({ where, orderBy, limit }: PageClauses) =>
      database
        .select({
          ...BATCH_FIELDS,
          createdAt: batches.createdAt,
          createdBy: batches.createdBy,
          quantity: batches.quantity,
          supplierName: batches.supplierName,
          supplierCode: batches.supplierCode,
        })
        .from(batches)
        .where(and(eq(batches.siteId, siteId), eq(batches.source, 'delivery'), where))
        .orderBy(...orderBy)
        .limit(limit),
    getKey: ({ createdAt, batchId }) => [createdAt, batchId],
  });
}
