import { compareByTimeAndId, compareKeys, type ReportSource, type TimeSpan } from '@lidmark/domain';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { alias, type PgColumn } from 'drizzle-orm/pg-core';
import type { Database } from '../database/database';
import { batches, batchEvents, items } from '../database/schema';
import { readKeysetPages, type PageClauses } from './keysetPages';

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

function selectPrints(database: Database, siteId: string, { where, orderBy, limit }: PageClauses) {
  return database
    .select({
      ...BATCH_FIELDS,
      ...EVENT_FIELDS,
      copies: batchEvents.copies,
      correctedAllergens: batchEvents.correctedAllergens,
      allergensSnapshot: batches.allergensSnapshot,
      quantity: batches.quantity,
      preparedAt: batches.preparedAt,
      firstPreparedAt: batches.firstPreparedAt,
      reprintCount: batches.reprintCount,
      stage: batches.stage,
      isExpiryOverridden: batches.isExpiryOverridden,
      discardReason: batches.discardReason,
      parentReprintCount: parents.reprintCount,
      isCustomItem: items.custom,
      // Most prints are their batch's first event, which needs no lookup.
      isFirstPrint: sql<boolean>`${batchEvents.position} = 0 or not exists (
        select from ${batchEvents} earlier
        where earlier.batch_id = ${batchEvents.batchId} and earlier.type = 'printed'
          and earlier.position < ${batchEvents.position})`,
    })
    .from(batchEvents)
    .innerJoin(batches, eq(batches.id, batchEvents.batchId))
    .innerJoin(items, eq(items.id, batches.itemId))
    .leftJoin(parents, eq(parents.id, batches.parentId))
    .where(and(isSiteEvent(siteId, 'printed'), where))
    .orderBy(...orderBy)
    .limit(limit);
}

export function createBatchSource(
  database: Database,
  siteId: string,
): Pick<ReportSource, 'readDiscards' | 'readOpenBatches' | 'readPrints'> {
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
