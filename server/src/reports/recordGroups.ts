import type { CheckResult, RecordGroup, TimeSpan } from '@lidmark/domain';
import { and, count, desc, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../database/database';
import { records } from '../database/schema';
import { buildPeriodIndex, isInSpan } from './timeExpressions';

const corrections = alias(records, 'corrections');

export function selectRecordGroups(
  database: Database,
  siteId: string,
  span: TimeSpan,
  periodStarts: number[],
): Promise<RecordGroup[]> {
  // The order is that of the domain's `resolveCorrections`. The window counts rows before `limit`.
  const latest = database
    .select({ result: corrections.result, count: sql`count(*) over ()`.as('correction_count') })
    .from(corrections)
    .where(eq(corrections.correctsId, records.id))
    .orderBy(desc(corrections.at), desc(corrections.id))
    .limit(1)
    .as('latest');
  const attributes = {
    isCorrection: sql<boolean>`${records.correctsId} is not null`,
    latestResult: sql<CheckResult>`coalesce(${latest.result}, ${records.result})`,
  };
  return database
    .select({
      ...attributes,
      at: sql`min(${records.at})`.mapWith(records.at),
      recordCount: count(),
      correctionCount: sql`coalesce(sum(${latest.count}), 0)`.mapWith(Number),
    })
    .from(records)
    .leftJoinLateral(latest, sql`true`)
    .where(and(eq(records.siteId, siteId), isInSpan(records.at, span)))
    .groupBy(buildPeriodIndex(records.at, periodStarts), ...Object.values(attributes));
}
