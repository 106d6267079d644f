import type { Batch } from '../batches/schema';
import { DomainError, MINUTE_MS } from '../common';
import type { ReadonlyRowMaps, RowReference } from '../sync/tables';
import type { MutationContext, MutationDefinition, RowChanges } from './defineMutation';
import { mutationDefinitions, type Mutation } from './definitions';

/** How far a phone's clock may differ from the server's. */
export const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

function getDefinition(mutation: Mutation): MutationDefinition {
  return mutationDefinitions[mutation.type];
}

export function listWrittenRows(mutation: Mutation): RowReference[] {
  return getDefinition(mutation).listWrittenRows(mutation.payload, mutation.siteId);
}

/** Every row that the mutation names, whether it exists yet or not. */
export function listMutationRows(mutation: Mutation): RowReference[] {
  const readRows = getDefinition(mutation).listReadRows?.(mutation.payload, mutation.siteId);
  return [...listWrittenRows(mutation), ...(readRows ?? [])];
}

/** The rows that handlers reach through `batch`. Load them too, and theirs in turn. */
export function listLinkedRows(batch: Batch): RowReference[] {
  const successors = batch.events.flatMap(({ successorId }) =>
    successorId ? [{ table: 'batches' as const, id: successorId }] : [],
  );
  return [{ table: 'items', id: batch.itemId }, ...successors];
}

function listEventTimes(rows: ReadonlyRowMaps, { table, id }: RowReference): number[] {
  if (table === 'batches') {
    const batch = rows.batches.get(id);
    return batch ? [batch.createdAt, ...batch.events.map((event) => event.at)] : [];
  }
  if (table === 'shoppingLists') {
    return rows.shoppingLists.get(id)?.lines.map((line) => line.checkedAt ?? 0) ?? [];
  }
  if (table === 'coolingLogs') {
    return rows.coolingLogs.get(id)?.readings.map((reading) => reading.at) ?? [];
  }
  return [];
}

/**
 * Sets `occurredAt` to `now`, or to just after the latest event on the rows that the mutation
 * writes, so that a slow clock cannot order an action before one that its author had seen.
 */
export function stampMutation(rows: ReadonlyRowMaps, mutation: Mutation, now: number): Mutation {
  const eventTimes = listWrittenRows(mutation).flatMap((row) => listEventTimes(rows, row));
  const occurredAt = eventTimes.reduce((latest, time) => Math.max(latest, time + 1), now);
  return { ...mutation, occurredAt };
}

/**
 * Checks permissions and returns the changed rows, or throws `DomainError`. The caller has already
 * checked that the actor can access `mutation.siteId`.
 */
export function applyMutation(context: MutationContext, mutation: Mutation): RowChanges {
  const { id: mutationId, siteId, occurredAt } = mutation;
  for (const { table, id } of listMutationRows(mutation)) {
    const row = context.rows[table].get(id);
    if (row && row.siteId !== siteId) {
      throw new DomainError('not_found', `Row ${id} of ${table} is not in site ${siteId}`);
    }
  }
  const handlerContext = { ...context, mutationId, siteId, occurredAt };
  return getDefinition(mutation).apply(handlerContext, mutation.payload);
}

/** The server's `applyMutation`: a time too far ahead of `context.now` is stamped again. */
export function applyPushedMutation(context: MutationContext, mutation: Mutation): RowChanges {
  const isAhead = mutation.occurredAt > context.now + MAX_CLOCK_SKEW_MS;
  return applyMutation(
    context,
    isAhead ? stampMutation(context.rows, mutation, context.now) : mutation,
  );
}
