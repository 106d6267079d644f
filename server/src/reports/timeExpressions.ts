import type { TimeSpan } from '@lidmark/domain';
import { and, gte, lt, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

export function isInSpan(column: PgColumn, { startsAt, endsAt }: TimeSpan): SQL | undefined {
  return and(gte(column, startsAt), lt(column, endsAt));
}

/** The number of the ascending `periodStarts` that are not after `column`. */
export function buildPeriodIndex(column: PgColumn, periodStarts: number[]): SQL {
  const thresholds = periodStarts.map((instant) => new Date(instant).toISOString());
  return sql`width_bucket(${column}, ${sql.param(thresholds)}::timestamptz[])`;
}
