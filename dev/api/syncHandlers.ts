import {
  applyPushedMutation,
  createRowLists,
  DomainError,
  isTransientRejection,
  listRowsOutsideWindow,
  parseMutation,
  TABLE_NAMES,
  toActor,
  type MutationResult,
  type Row,
  type RowLists,
  type syncRoutes,
  type TableName,
} from '@lidmark/domain';
import type { FakeDatabase } from './FakeDatabase';
import type { FakeHandlers, UserContext } from './handlerTypes';

interface Cursor {
  version: number;
  /** The version at which the first sync began. The replica window applies to rows up to it. */
  firstSyncVersion: number;
}

interface VersionedRow {
  table: TableName;
  row: Row;
  version: number;
}

function formatCursor(database: FakeDatabase, siteId: string, cursor: Cursor): string {
  return [database.epoch, siteId, cursor.version, cursor.firstSyncVersion].join(':');
}

/** Returns `null` for a cursor that this database cannot serve. */
function parseCursor(database: FakeDatabase, siteId: string, text: string): Cursor | null {
  const [, , version, firstSyncVersion] = text.split(':');
  const cursor = { version: Number(version), firstSyncVersion: Number(firstSyncVersion) };
  const isUsable =
    formatCursor(database, siteId, cursor) === text && cursor.version <= database.latestVersion;
  return isUsable ? cursor : null;
}

/** Ordered by version. */
function listChangedRows({ database, now }: UserContext, siteId: string, cursor: Cursor) {
  const isFirstSync = cursor.version < cursor.firstSyncVersion;
  const outsideWindow = isFirstSync ? listRowsOutsideWindow(database.rows, now) : [];
  const outsideIds = new Set(outsideWindow.map(({ id }) => id));
  const changedRows: VersionedRow[] = [];
  for (const table of TABLE_NAMES) {
    for (const row of database.rows[table].values()) {
      const version = database.getRowVersion(row.id);
      const isOmitted = version <= cursor.firstSyncVersion && outsideIds.has(row.id);
      if (row.siteId === siteId && version > cursor.version && !isOmitted) {
        changedRows.push({ table, row, version });
      }
    }
  }
  return changedRows.sort((left, right) => left.version - right.version);
}

function groupRowsByTable(versionedRows: VersionedRow[]): RowLists {
  const rows = createRowLists();
  for (const { table, row } of versionedRows) (rows[table] as Row[]).push(row);
  return rows;
}

function evaluateMutation({ database, user, now }: UserContext, input: { id: string }) {
  try {
    const mutation = parseMutation(input);
    const context = {
      actor: toActor(user),
      zone: database.requireSite(user, mutation.siteId),
      rows: database.rows,
      now,
      claimLabelCode: (labelCode: string) => database.claimLabelCode(user.orgId, labelCode),
    };
    database.writeRows(applyPushedMutation(context, mutation));
    return { id: input.id, outcome: 'applied' } as const;
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    const { code, status, message } = error;
    return { id: input.id, outcome: 'rejected', code, status, message } as const;
  }
}

function applyMutationOnce(context: UserContext, input: { id: string }): MutationResult {
  const { mutationResults } = context.database;
  const key = `${context.user.id}:${input.id}`;
  const result = mutationResults.get(key) ?? evaluateMutation(context, input);
  const isRetryable = result.outcome === 'rejected' && isTransientRejection(result.code);
  if (!isRetryable) mutationResults.set(key, result);
  return result;
}

export const syncHandlers: FakeHandlers<typeof syncRoutes> = {
  pullChanges(context, { query }) {
    const { database, user, pullPageSize, now } = context;
    const siteId = database.requireSite(user, query.siteId).id;
    const sinceCursor = parseCursor(database, siteId, query.since ?? '');
    const cursor = sinceCursor ?? { version: 0, firstSyncVersion: database.latestVersion };
    const changedRows = listChangedRows(context, siteId, cursor);
    // A page ends at a version boundary, so it can hold more than pullPageSize rows.
    const lastVersion = changedRows[pullPageSize - 1]?.version ?? database.latestVersion;
    const pageRows = changedRows.filter(({ version }) => version <= lastVersion);
    const hasMore = pageRows.length < changedRows.length;
    const version = hasMore ? lastVersion : database.latestVersion;
    return {
      rows: groupRowsByTable(pageRows),
      cursor: formatCursor(database, siteId, { ...cursor, version }),
      isReset: sinceCursor === null,
      hasMore,
      totalRowCount: sinceCursor === null ? changedRows.length : null,
      accountVersion: database.getAccountVersion(user.orgId),
      epoch: database.epoch,
      serverTime: now,
    };
  },

  pushMutations(context, { body }) {
    const { epoch } = context.database;
    const isSameEpoch = (body.epoch ?? epoch) === epoch;
    const mutations = isSameEpoch ? body.mutations : [];
    const results = mutations.map((mutation) => applyMutationOnce(context, mutation));
    return { epoch, serverTime: context.now, results };
  },
};
