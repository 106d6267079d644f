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
import { getWindowCutoffs, WINDOW_CONDITIONS } from './replicaWindow';
import { SYNCED_TABLES } from './syncedTables';

/** A page ends with the version of the row at this count. */
export const PAGE_ROW_COUNT = 1000;

interface Page {
  rows: RowLists;
  version: number;
  hasMore: boolean;
}

/** One statement finds the page's last version and reads its rows, so both see one snapshot. */
function preparePageQuery(name: string, buildFilter: (tableName: TableName) => SQL) {
  function buildCondition(tableName: TableName): SQL {
    const { table } = SYNCED_TABLES[tableName];
    return sql`${table.siteId} = ${definePlaceholder('siteId', 'uuid')}
      and ${table.version} > ${definePlaceholder('version', 'bigint')} and ${buildFilter(tableName)}`;
  }
  const pageRowCount = sql.raw(String(PAGE_ROW_COUNT));
  const versionQueries = TABLE_NAMES.map(
    (tableName) => sql`(select version from ${SYNCED_TABLES[tableName].table}
      where ${buildCondition(tableName)} order by version limit ${pageRowCount})`,
  );
  const rowLists = buildRowListsJson(
    (tableName) => sql`${buildCondition(tableName)}
      and ${SYNCED_TABLES[tableName].table.version} <= page.last_version`,
  );
  return prepareStatement<Page>(
    name,
    sql`with page as materialized (
        select sync_version, coalesce(
          (select version from (${sql.join(versionQueries, sql` union all `)}) as versions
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

const selectChangePage = preparePageQuery('select_change_page', () => sql`true`);

const selectFirstSyncPage = preparePageQuery(
  'select_first_sync_page',
  (tableName) => sql`(${WINDOW_CONDITIONS[tableName]}
    or ${SYNCED_TABLES[tableName].table.version} > ${sql.placeholder('firstSyncVersion')})`,
);

const windowCounts = TABLE_NAMES.map((tableName) => {
  const { table } = SYNCED_TABLES[tableName];
  return sql`(select count(*) from ${table}
    where ${table.siteId} = ${sql.placeholder('siteId')} and ${WINDOW_CONDITIONS[tableName]})`;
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
