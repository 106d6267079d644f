import { setImmediate } from 'node:timers/promises';
import type { Pages, TimeSpan } from '@lidmark/domain';
import { and, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { isInSpan } from './timeExpressions';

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

function isAfterEntry<Entry>({ span, keyColumns, getKey }: KeysetQuery<Entry>, entry: Entry) {
  const key = getKey(entry);
  const keyValues = key.map((value, index) => sql.param(value, keyColumns[index]));
  return and(
    // The row comparison alone does not narrow the scan of an index with fewer columns.
    isInSpan(keyColumns[0], { ...span, startsAt: key[0] ?? span.startsAt }),
    sql`(${sql.join(keyColumns, sql`, `)}) > (${sql.join(keyValues, sql`, `)})`,
  );
}

/**
 * Reads the rows of `span` with one short statement a page, one page ahead of the caller. No
 * connection or transaction is held between pages, so a slow client cannot exhaust the pool or
 * reach the statement timeout.
 */
export async function* readKeysetPages<Entry>(query: KeysetQuery<Entry>): Pages<Entry> {
  const { span, keyColumns, pageSize = REPORT_PAGE_SIZE } = query;
  // A Drizzle query runs again on every `await`, and the promise of an async function does not.
  const readPage = async (where: SQL | undefined) =>
    query.readPage({ where, orderBy: keyColumns, limit: pageSize });

  let page = await readPage(isInSpan(keyColumns[0], span));
  for (let lastEntry = page[pageSize - 1]; lastEntry; lastEntry = page[pageSize - 1]) {
    const nextPage = readPage(isAfterEntry(query, lastEntry));
    // The statement is sent before the caller's synchronous work begins. The race also handles
    // a rejection of `nextPage` after the caller has stopped reading.
    await Promise.race([nextPage, setImmediate()]);
    yield page;
    page = await nextPage;
  }
  if (page.length > 0) yield page;
}
