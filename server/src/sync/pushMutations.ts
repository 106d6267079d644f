import { randomBytes } from 'node:crypto';
import {
  applyPushedMutation,
  createRowMaps,
  DomainError,
  generateLabelCode,
  isTransientRejection,
  parseMutation,
  putRows,
  TABLE_NAMES,
  type Mutation,
  type MutationResult,
  type ParsedRouteInput,
  type RouteOutput,
  type RowChanges,
  type RowMaps,
  type Site,
} from '@lidmark/domain';
import { sql } from 'drizzle-orm';
import { prepareStatement } from '../database/database';
import { processedMutations } from '../database/schema';
import { truncateMessage } from '../http/errorHandler';
import type { UserContext } from '../http/routeTypes';
import { findAccessibleSites } from '../sites/siteAccess';
import { loadPushState, type PushState } from './loadPushState';
import { runLockedWrite } from './versionLock';
import { writeRows } from './writeRows';

interface PushEntry {
  id: string;
  /** The error of a malformed mutation. */
  mutation: Mutation | DomainError;
}

const insertResults = prepareStatement(
  'insert_mutation_results',
  sql`insert into ${processedMutations} (user_id, mutation_id, result, received_at)
    select ${sql.placeholder('userId')}, (result ->> 'id')::uuid, result, ${sql.placeholder('receivedAt')}
    from jsonb_array_elements(${sql.placeholder('results')}) as result`,
);

function catchDomainError<Result>(work: () => Result): Result | DomainError {
  try {
    return work();
  } catch (error) {
    if (error instanceof DomainError) return error;
    throw error;
  }
}

function applyEntry(
  { user, now }: UserContext,
  sites: Site[],
  { rows, takenLabelCodes }: PushState,
  { mutation }: PushEntry,
): RowChanges {
  if (mutation instanceof DomainError) throw mutation;
  const zone = sites.find((site) => site.id === mutation.siteId);
  if (!zone) {
    const message = `User ${user.id} cannot access site ${mutation.siteId}`;
    throw new DomainError('site_forbidden', message);
  }
  const claimLabelCode = (code: string) =>
    takenLabelCodes.has(code) ? generateLabelCode(randomBytes) : code;
  return applyPushedMutation({ actor: user, zone, rows, now, claimLabelCode }, mutation);
}

function toResult(id: string, outcome: RowChanges | DomainError): MutationResult {
  if (!(outcome instanceof DomainError)) return { id, outcome: 'applied' };
  const { status, code, message } = outcome;
  return { id, outcome: 'rejected', status, code, message: truncateMessage(message) };
}

/** Applies `entries` in order to the rows of `state`, in memory. */
function applyEntries(context: UserContext, sites: Site[], state: PushState, entries: PushEntry[]) {
  const changedRows = createRowMaps();
  const newResults: MutationResult[] = [];

  const results = entries.map((entry) => {
    const storedResult = state.storedResults.get(entry.id);
    if (storedResult) return storedResult;

    const outcome = catchDomainError(() => applyEntry(context, sites, state, entry));
    if (!(outcome instanceof DomainError)) {
      putRows(state.rows, outcome);
      putRows(changedRows, outcome);
      for (const batch of outcome.batches ?? []) state.takenLabelCodes.add(batch.labelCode);
    }
    const result = toResult(entry.id, outcome);
    if (result.outcome === 'applied' || !isTransientRejection(result.code)) {
      state.storedResults.set(entry.id, result);
      newResults.push(result);
    }
    return result;
  });
  return { results, newResults, changedRows };
}

function toRowLists(rows: RowMaps): RowChanges {
  return Object.fromEntries(TABLE_NAMES.map((table) => [table, [...rows[table].values()]]));
}

/** Commits the effects and the results of all mutations in one transaction. */
export async function pushMutations(
  context: UserContext,
  body: ParsedRouteInput<'pushMutations'>['body'],
): Promise<RouteOutput<'pushMutations'>> {
  const { database, user, clock, now } = context;
  const entries = body.mutations.map((input) => ({
    id: input.id,
    mutation: catchDomainError(() => parseMutation(input)),
  }));
  const mutations = entries.flatMap(({ mutation }) =>
    mutation instanceof DomainError ? [] : [mutation],
  );
  const mutationIds = entries.map(({ id }) => id);
  const sites = await findAccessibleSites(context, [
    ...new Set(mutations.map(({ siteId }) => siteId)),
  ]);

  const response = await runLockedWrite(database, user.orgId, async (write) => {
    const { epoch } = write;
    if (body.epoch !== undefined && body.epoch !== epoch) return { epoch, results: [] };

    const state = await loadPushState(write, user.id, mutationIds, mutations);
    const { results, newResults, changedRows } = applyEntries(context, sites, state, entries);
    await writeRows(write, toRowLists(changedRows));
    await insertResults(write.transaction, {
      userId: user.id,
      results: JSON.stringify(newResults),
      receivedAt: new Date(now),
    });
    return { epoch, results };
  });
  return { ...response, serverTime: clock.getCurrentTime() };
}
