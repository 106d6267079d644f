import type { Batch, CatalogItem, RowChanges, TableName } from '@lidmark/domain';
import { DEMO_LOGINS, DEMO_SITE_ID } from '../../../dev/demo/logins';
import { createTestBackend, type TestApp } from '../app';
import { DEMO_TIME } from '../demoTime';
import { createTestBatch, createTestItem } from '../domain/rowBuilders';

export function createSiteItem(name: string, fields: Partial<CatalogItem> = {}): CatalogItem {
  return createTestItem({ siteId: DEMO_SITE_ID, name, ...fields });
}

/** A batch of 4 that expires `expiresInMs` after the test's start time. */
export function createSiteBatch(item: CatalogItem, expiresInMs: number, fields?: Partial<Batch>) {
  const expiresAt = DEMO_TIME + expiresInMs;
  return createTestBatch(item, { createdBy: DEMO_LOGINS.staff.id, expiresAt, ...fields });
}

export function createBackendWith(rows: RowChanges) {
  const backend = createTestBackend();
  backend.server.database.writeRows(rows);
  return backend;
}

/** Pushes the device's queue, then reads one table of the server. */
export async function listServerRows<Table extends TableName>(app: TestApp, table: Table) {
  await app.syncNow();
  return [...app.server.database.rows[table].values()];
}
