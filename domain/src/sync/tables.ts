import { z } from 'zod';
import { batchSchema } from '../batches/schema';
import { catalogItemSchema } from '../catalog/schema';
import { coolingLogSchema } from '../cooling/schema';
import { prepRunSchema } from '../prepRuns/schema';
import { checkScheduleSchema, safetyRecordSchema } from '../records/schema';
import { shoppingListSchema } from '../shopping/schema';
import { siteSettingsSchema } from '../sites/schema';

/**
 * The rows that sync, by table. Each has `id`, `siteId` and `updatedAt`. A row includes its
 * children (a batch its events, a list its lines). Tables are in foreign key order.
 */
export const rowListsSchema = z.object({
  siteSettings: z.array(siteSettingsSchema),
  items: z.array(catalogItemSchema),
  batches: z.array(batchSchema),
  prepRuns: z.array(prepRunSchema),
  shoppingLists: z.array(shoppingListSchema),
  schedules: z.array(checkScheduleSchema),
  records: z.array(safetyRecordSchema),
  coolingLogs: z.array(coolingLogSchema),
});

export type TableName = keyof z.infer<typeof rowListsSchema>;
export type Row<Table extends TableName = TableName> = z.infer<
  typeof rowListsSchema
>[Table][number];

export const TABLE_NAMES = rowListsSchema.keyof().options;

export type RowLists = { [Table in TableName]: Row<Table>[] };
export type RowMaps = { [Table in TableName]: Map<string, Row<Table>> };
export type ReadonlyRowMaps = { readonly [Table in TableName]: ReadonlyMap<string, Row<Table>> };

export interface RowReference {
  table: TableName;
  id: string;
}

export function createRowLists(): RowLists {
  return Object.fromEntries(TABLE_NAMES.map((table) => [table, []])) as unknown as RowLists;
}

export function createRowMaps(): RowMaps {
  return Object.fromEntries(TABLE_NAMES.map((table) => [table, new Map()])) as RowMaps;
}

/** Inserts or replaces each row of `rows` in `target`. */
export function putRows(target: RowMaps, rows: Partial<RowLists>): void {
  for (const table of TABLE_NAMES) {
    const rowsById: Map<string, Row> = target[table];
    for (const row of rows[table] ?? []) rowsById.set(row.id, row);
  }
}

export function countRows(rows: RowLists): number {
  return TABLE_NAMES.reduce((count, table) => count + rows[table].length, 0);
}
