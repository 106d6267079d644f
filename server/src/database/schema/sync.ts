import type { MutationResult } from '@lidmark/domain';
import {
  bigint,
  foreignKey,
  index,
  jsonb,
  pgTable,
  primaryKey,
  uuid,
  type ExtraConfigColumn,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { sites } from './organizations';
import { defineUserReference } from './users';

/** The columns of every synced table. `orgId` and `version` never leave the server. */
export function defineSyncedColumns() {
  return {
    id: uuid().primaryKey(),
    orgId: uuid().notNull(),
    siteId: uuid().notNull(),
    /** The organization's sync version at the row's last change. */
    version: bigint({ mode: 'number' }).notNull(),
    updatedAt: instant().notNull(),
  };
}

/** The index that a pull reads, and the proof that the row's site is in its organization. */
export function defineSyncedConstraints(
  tableName: string,
  table: Record<'orgId' | 'siteId' | 'version', ExtraConfigColumn>,
) {
  return [
    index(`${tableName}_pull_index`).on(table.siteId, table.version),
    foreignKey({
      name: `${tableName}_site_fk`,
      columns: [table.orgId, table.siteId],
      foreignColumns: [sites.orgId, sites.id],
    }),
  ];
}

export const processedMutations = pgTable(
  'processed_mutations',
  {
    userId: defineUserReference().notNull(),
    mutationId: uuid().notNull(),
    result: jsonb().$type<MutationResult>().notNull(),
    receivedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.mutationId] })],
);
