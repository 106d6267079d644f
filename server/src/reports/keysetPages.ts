import type { Pages, TimeSpan } from '@lidmark/domain';
import { and, gte, lt, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

const REPORT_PAGE_SIZE = 1000;

/** The clauses that select one page. The caller adds its own conditions to `where`. */
export interface PageClauses {
  where: SQL | undefined;
  orderBy: PgColumn[];
  limit: number;
}

interface KeysetQuery<Entry> {
  span: TimeSpan;
  /** A time column followed by the columns that make the order unique. */
  keyColumns: [PgColumn, ...PgColumn[]];
  getKey(entry: Entry): [number | null, ...string[]];
  readPage(clauses: PageClauses): Promise<Entry[]>;
  pageSize?: number;
}

export function isInSpan(column: PgColumn, { startsAt, endsAt }: TimeSpan): SQL | undefined {
  return and(gte(column, startsAt), lt(column, endsAt));
}

/**
 * Reads the rows of `span` with one short statement a page. No connection or transaction is held
 * between pages, so a slow client cannot exhaust the pool or reach the statement timeout.
 */
export async function* readKeysetPages<Entry>(query: KeysetQuery<Entry>): Pages<Entry> {
  const { span, keyColumns, pageSize = REPORT_PAGE_SIZE } = query;
  const [timeColumn] = keyColumns;
  let where = isInSpan(timeColumn, span);
  for (;;) {
    const page = await query.readPage({ where, orderBy: keyColumns, limit: pageSize });
    const lastEntry = page.at(-1);
    if (!lastEntry) return;
    yield page;
    if (page.length < pageSize) return;
    const key = query.getKey(lastEntry);
    const keyValues = key.map((value, index) => sql.param(value, keyColumns[index]));
    where = and(
      // The row comparison alone does not narrow the scan of an index with fewer columns.
      isInSpan(timeColumn, { ...span, startsAt: key[0] ?? span.startsAt }),
      sql`(${sql.join(keyColumns, sql`, `)}) > (${sql.join(keyValues, sql`, `)})`,
    );
  }
}
