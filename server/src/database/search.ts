import { splitSearchTerms } from '@lidmark/domain';
import { and, like, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

/** The SQL form of `matchesSearchTerms`, for a column that holds a `toSearchKey` value. */
export function buildSearchCondition(keyColumn: PgColumn, query: string): SQL | undefined {
  const patterns = splitSearchTerms(query).map((term) => `%${term.replace(/[\\%_]/g, '\\$&')}%`);
  return and(...patterns.map((pattern) => like(keyColumn, pattern)));
}
