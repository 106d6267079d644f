import {
  createRowMaps,
  listLinkedRows,
  listMutationRows,
  putRows,
  TABLE_NAMES,
  type Mutation,
  type MutationResult,
  type RowLists,
  type RowMaps,
  type RowReference,
} from '@lidmark/domain';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { definePlaceholder, prepareStatement } from '../database/database';
import { batches, processedMutations, schedules } from '../database/schema';
import { buildRowListsJson, readRows } from './readRows';
import { SYNCED_TABLES } from './syncedTables';
import type { LockedWrite } from './versionLock';

/** Everything that a push reads from the database. */
export interface PushState {
  rows: RowMaps;
  storedResults: Map<string, MutationResult>;
  /** Those of the pushed label codes that a batch of the organization has. */
  takenLabelCodes: Set<string>;
}

// Rows are read by id alone, so that the domain can reject an id from another site or organization.
const rowsById = buildRowListsJson(
  (tableName) =>
    sql`${SYNCED_TABLES[tableName].table.id} = any(${definePlaceholder(tableName, 'uuid[]')})`,
);

const selectRows = prepareStatement<{ rows: RowLists }>(
  'select_rows_by_id',
  sql`select ${rowsById} as "rows"`,
);

// A subquery for each key forces one index lookup each, however small the table was at planning.
const selectPushState = prepareStatement<{
  rows: RowLists;
  results: (MutationResult | null)[];
  labelCodes: (string | null)[];
}>(
  'select_push_state',
  sql`select ${rowsById} as "rows",
    array(
      select (select ${processedMutations.result} from ${processedMutations}
        where ${processedMutations.userId} = ${definePlaceholder('userId', 'uuid')}
          and ${processedMutations.mutationId} = pushed.id)
      from unnest(${definePlaceholder('mutationIds', 'uuid[]')}) as pushed(id)
    ) as "results",
    array(
      select (select ${batches.labelCode} from ${batches}
        where ${batches.orgId} = ${definePlaceholder('orgId', 'uuid')}
          and ${batches.labelCode} = pushed.code)
      from unnest(${definePlaceholder('labelCodes', 'text[]')}) as pushed(code)
    ) as "labelCodes"`,
);

function groupIdsByTable(references: RowReference[]): Record<string, string[]> {
  return Object.fromEntries(
    TABLE_NAMES.map((tableName) => [
      tableName,
      [...new Set(references.filter(({ table }) => table === tableName).map(({ id }) => id))],
    ]),
  );
}

/** Loads the rows that `lists` links to, then the rows that those link to, and so on. */
async function loadLinkedRows(write: LockedWrite, rows: RowMaps, lists: RowLists): Promise<void> {
  const missingRows = lists.batches
    .flatMap(listLinkedRows)
    .filter(({ table, id }) => !rows[table].has(id));
  if (missingRows.length === 0) return;
  const [result] = await selectRows(write.transaction, groupIdsByTable(missingRows));
  if (!result) return;
  putRows(rows, result.rows);
  await loadLinkedRows(write, rows, result.rows);
}

/** A unit change depends on the item's open batches, which its mutation does not name. */
async function loadOpenBatches(write: LockedWrite, rows: RowMaps, mutations: Mutation[]) {
  const itemIds = mutations.flatMap(({ type, payload }) =>
    type === 'item.update' && payload.changes.unit ? [payload.itemId] : [],
  );
  if (itemIds.length === 0) return;
  const where = and(
    eq(batches.orgId, write.orgId),
    inArray(batches.itemId, itemIds),
    isNull(batches.closedAt),
  );
  putRows(rows, { batches: await readRows(write.transaction, 'batches', { where }) });
}

/** A reading that names no schedule takes its limits from the schedule of the same target. */
async function loadSiteSchedules(write: LockedWrite, rows: RowMaps, mutations: Mutation[]) {
  const siteIds = mutations.flatMap(({ type, payload, siteId }) =>
    type === 'record.create' && payload.scheduleId === null ? [siteId] : [],
  );
  if (siteIds.length === 0) return;
  const where = and(eq(schedules.orgId, write.orgId), inArray(schedules.siteId, siteIds));
  putRows(rows, { schedules: await readRows(write.transaction, 'schedules', { where }) });
}

export async function loadPushState(
  write: LockedWrite,
  userId: string,
  mutationIds: string[],
  mutations: Mutation[],
): Promise<PushState> {
  const [state] = await selectPushState(write.transaction, {
    ...groupIdsByTable(mutations.flatMap(listMutationRows)),
    orgId: write.orgId,
    userId,
    mutationIds,
    labelCodes: mutations.flatMap(({ payload }) =>
      'labelCode' in payload ? [payload.labelCode] : [],
    ),
  });
  if (!state) throw new Error('Statement select_push_state returned no row');

  const rows = createRowMaps();
  putRows(rows, state.rows);
  await loadLinkedRows(write, rows, state.rows);
  await loadOpenBatches(write, rows, mutations);
  await loadSiteSchedules(write, rows, mutations);
  return {
    rows,
    storedResults: new Map(
      state.results.flatMap((result) => (result ? [[result.id, result]] : [])),
    ),
    takenLabelCodes: new Set(state.labelCodes.filter((code) => code !== null)),
  };
}
