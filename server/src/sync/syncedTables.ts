import { toCodeKey, toSearchKey, type Row, type TableName } from '@lidmark/domain';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import * as schema from '../database/schema';

type WithColumns<Key extends string> = PgTable & Record<Key, PgColumn>;

/** A table that stores one array field of a synced row, with an element in each of its rows. */
export interface ChildTable {
  field: 'events' | 'lines';
  table: WithColumns<'id' | 'position'>;
  parentKey: 'batchId' | 'listId';
  parentColumn: PgColumn;
  /** True when the domain leaves an absent field out instead of setting it to null. */
  omitsNulls: boolean;
}

export interface SyncedTable {
  table: WithColumns<'id' | 'siteId' | 'version' | 'updatedAt'>;
  children?: ChildTable;
}

export const SYNCED_TABLES: Record<TableName, SyncedTable> = {
  siteSettings: { table: schema.siteSettings },
  items: { table: schema.items },
  batches: {
    table: schema.batches,
    children: {
      field: 'events',
      table: schema.batchEvents,
      parentKey: 'batchId',
      parentColumn: schema.batchEvents.batchId,
      omitsNulls: true,
    },
  },
  prepRuns: { table: schema.prepRuns },
  shoppingLists: {
    table: schema.shoppingLists,
    children: {
      field: 'lines',
      table: schema.shoppingLines,
      parentKey: 'listId',
      parentColumn: schema.shoppingLines.listId,
      omitsNulls: false,
    },
  },
  schedules: { table: schema.schedules },
  records: { table: schema.records },
  coolingLogs: { table: schema.coolingLogs },
};

/** Each search key column, with the field that it derives from and the function that derives it. */
export const SEARCH_KEY_SOURCES: Record<
  string,
  { field: string; toKey: (text: string) => string }
> = {
  nameKey: { field: 'name', toKey: toSearchKey },
  supplierCodeKey: { field: 'supplierCode', toKey: toCodeKey },
  supplierNameKey: { field: 'supplierName', toKey: toSearchKey },
};

type Fields = Record<string, unknown>;

export function addSearchKeys(fields: Fields): Fields {
  const searchKeys = Object.entries(SEARCH_KEY_SOURCES).flatMap(([key, { field, toKey }]) => {
    const text = fields[field];
    return typeof text === 'string' ? [[key, toKey(text)]] : [];
  });
  return { ...fields, ...Object.fromEntries(searchKeys) };
}

export function listChildRows({ field, parentKey }: ChildTable, row: Row): Fields[] {
  const children = (row as Fields)[field] as Fields[];
  return children.map((child, position) =>
    addSearchKeys({ ...child, [parentKey]: row.id, siteId: row.siteId, position }),
  );
}
