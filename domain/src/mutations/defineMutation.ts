import type { z } from 'zod';
import type { Actor } from '../accounts/permissions';
import { DomainError, type SiteZone } from '../common';
import { createDefaultSiteSettings, type SiteSettings } from '../sites/schema';
import type { ReadonlyRowMaps, Row, RowLists, RowReference, TableName } from '../sync/tables';

/** What the phone, the server and the fake each supply to apply a mutation. */
export interface MutationContext {
  actor: Actor;
  zone: SiteZone;
  /** Must hold every existing row that `listMutationRows` and `listLinkedRows` name. */
  rows: ReadonlyRowMaps;
  /** Becomes the `updatedAt` of the changed rows. */
  now: number;
  /** Returns `labelCode`, or a new code when another batch of the organization has it. */
  claimLabelCode(labelCode: string): string;
}

export interface HandlerContext extends MutationContext {
  mutationId: string;
  siteId: string;
  occurredAt: number;
}

/** The rows that a mutation inserted or replaced. */
export type RowChanges = Partial<RowLists>;

export interface MutationDefinition<Schema extends z.ZodType = z.ZodType> {
  payload: Schema;
  listWrittenRows(payload: z.output<Schema>, siteId: string): RowReference[];
  listReadRows?(payload: z.output<Schema>, siteId: string): RowReference[];
  /**
   * Pure; throws `DomainError` to reject. Applying a mutation to rows that already show its effect
   * must reject or change nothing, because a pull can arrive before the push's acknowledgement.
   */
  apply(context: HandlerContext, payload: z.output<Schema>): RowChanges;
}

export function defineMutation<Schema extends z.ZodType>(
  definition: MutationDefinition<Schema>,
): MutationDefinition<Schema> {
  return definition;
}

export function requireRow<Table extends TableName>(
  context: Pick<MutationContext, 'rows'>,
  table: Table,
  id: string,
): Row<Table> {
  const row = context.rows[table].get(id);
  if (!row) throw new DomainError('not_found', `Row ${id} does not exist in ${table}`);
  return row;
}

export function assertNewRow(context: MutationContext, table: TableName, id: string): void {
  if (context.rows[table].has(id)) {
    throw new DomainError('already_exists', `Row ${id} already exists in ${table}`);
  }
}

export function getSiteSettings(rows: ReadonlyRowMaps, siteId: string): SiteSettings {
  return rows.siteSettings.get(siteId) ?? createDefaultSiteSettings(siteId);
}
