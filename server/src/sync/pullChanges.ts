import {
  createRowLists,
  DomainError,
  TABLE_NAMES,
  type ParsedRouteInput,
  type PullResponse,
  type RowLists,
  type TableName,
} from '@lidmark/domain';
import { sql, type SQL } from 'drizzle-orm';
import { formatAccountVersion } from '../accounts/account';
import { definePlaceholder, prepareStatement } from '../database/database';
import { organizations } from '../database/schema';
import type { UserContext } from '../http/routeTypes';
import { getAccessibleSite, listAccessibleSites } from '../sites/siteAccess';
import { formatCursor, parseCursor, type Cursor } from './cursor';
import { buildRowListsJson } from './readRows';
import { getWindowCutoffs, WINDOW_SELECTIONS, type RowSelection } from './replicaWindow';
import { SYNCED_TABLES } from './syncedTables';

/** A page ends with the version of the row at this count. */
export const PAGE_ROW_COUNT = 1000;

interface Page {
  rows: RowLists;
  version: number;
  hasMore: boolean;
}

function joinQueries(queries: SQL[]): SQL {
  return sql.join(queries, sql` union all `);
}

/** The `from` and `where` clauses for the rows of `selection` that are after the cursor. */
function buildSource(tableName: TableName, { condition, isFoundByTime }: RowSelection) {
  const { table } = SYNCED_TABLES[tableName];
  // No index matches `version + 0`, so the planner cannot choose to walk the history by version.
  const version = isFoundByTime ? sql`(${table.version} + 0)` : sql`${table.version}`;
  const clauses = sql`from ${table} where ${table.siteId} = ${definePlaceholder('siteId', 'uuid')}
    and ${version} > ${definePlaceholder('version', 'bigint')} and ${condition}`;
  return { version, clauses };
}

/** One statement finds the page's last version and reads its rows, so both see one snapshot. */
function preparePageQuery(name: string, listSelections: (tableName: TableName) => RowSelection[]) {
  const listSources = (tableName: TableName) =>
    listSelections(tableName).map((selection) => buildSource(tableName, selection));
  const pageRowCount = sql.raw(String(PAGE_ROW_COUNT));
  const versionQueries = TABLE_NAMES.flatMap(listSources).map(
    ({ version, clauses }) =>
      sql`(select ${version} as version ${clauses} order by 1 limit ${pageRowCount})`,
  );
  const rowLists = buildRowListsJson((tableName) => {
    const idQueries = listSources(tableName).map(
      ({ version, clauses }) => sql`select id ${clauses} and ${version} <= page.last_version`,
    );
    return sql`${SYNCED_TABLES[tableName].table.id} = any(array(${joinQueries(idQueries)}))`;
  });
  return prepareStatement<Page>(
    name,
    sql`with page as materialized (
        select sync_version, coalesce(
          (select version from (${joinQueries(versionQueries)}) as versions
            order by version offset ${pageRowCount} - 1 limit 1),
          sync_version
        ) as last_version
        from ${organizations} where ${organizations.id} = ${definePlaceholder('orgId', 'uuid')}
      )
      select ${rowLists} as "rows", to_json(last_version) as "version",
        last_version < sync_version as "hasMore"
      from page`,
  );
}

const selectChangePage = preparePageQuery('select_change_page', () => [{ condition: sql`true` }]);

/** The window's rows, and every row that has changed since the first sync began. */
const selectFirstSyncPage = preparePageQuery('select_first_sync_page', (tableName) => {
  const { version } = SYNCED_TABLES[tableName].table;
  const firstSyncVersion = definePlaceholder('firstSyncVersion', 'bigint');
  return [
    ...WINDOW_SELECTIONS[tableName].map((selection) => ({
      ...selection,
      condition: sql`${selection.condition} and ${version} + 0 <= ${firstSyncVersion}`,
    })),
    { condition: sql`${version} > ${firstSyncVersion}` },
  ];
});

const windowCounts = TABLE_NAMES.flatMap((tableName) => {
  const { table } = SYNCED_TABLES[tableName];
  return WINDOW_SELECTIONS[tableName].map(
    ({ condition }) => sql`(select count(*) from ${table}
      where ${table.siteId} = ${sql.placeholder('siteId')} and ${condition})`,
  );
});

const selectWindowRowCount = prepareStatement<{ rowCount: number }>(
  'select_window_row_count',
  sql`select (${sql.join(windowCounts, sql` + `)})::integer as "rowCount"`,
);

async function resolveSiteId(context: UserContext, siteId: string | undefined): Promise<string> {
  if (siteId !== undefined) {
    if (context.user.siteIds.includes(siteId)) return siteId;
    return (await getAccessibleSite(context, siteId)).id;
  }
  const [firstSite] = await listAccessibleSites(context);
  if (!firstSite) throw new DomainError('site_forbidden', `User ${context.user.id} has no site`);
  return firstSite.id;
}

async function readPage(context: UserContext, cursor: Cursor): Promise<Page> {
  const { database, user, organizationState, now } = context;
  if (cursor.version === organizationState.syncVersion) {
    return { rows: createRowLists(), version: cursor.version, hasMore: false };
  }
  const selectPage =
    cursor.version < cursor.firstSyncVersion ? selectFirstSyncPage : selectChangePage;
  const values = { ...cursor, ...getWindowCutoffs(now), orgId: user.orgId };
  const [page] = await selectPage(database, values);
  if (!page) throw new DomainError('not_found', `Organization ${user.orgId} does not exist`);
  return page;
}

async function countWindowRows({ database, now }: UserContext, siteId: string): Promise<number> {
  const [result] = await selectWindowRowCount(database, { siteId, ...getWindowCutoffs(now) });
  return result?.rowCount ?? 0;
}

export async function pullChanges(
  context: UserContext,
  query: ParsedRouteInput<'pullChanges'>['query'],
): Promise<PullResponse> {
  const { epoch, syncVersion } = context.organizationState;
  const siteId = await resolveSiteId(context, query.siteId);
  const since = parseCursor(query.since ?? '');
  const isUsable =
    since?.epoch === epoch &&
    since.siteId === siteId &&
    Math.max(since.version, since.firstSyncVersion) <= syncVersion;
  const cursor = isUsable ? since : { epoch, siteId, version: 0, firstSyncVersion: syncVersion };

  const { rows, version, hasMore } = await readPage(context, cursor);
  return {
    rows,
    cursor: formatCursor({ ...cursor, version }),
    isReset: !isUsable,
    hasMore,
    totalRowCount: isUsable ? null : await countWindowRows(context, siteId),
    accountVersion: formatAccountVersion(context.organizationState),
    epoch,
    serverTime: context.clock.getCurrentTime(),
  };
}
