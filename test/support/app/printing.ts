import type { Batch, CatalogItem, RowChanges } from '@lidmark/domain';
import { DEMO_LOGINS, DEMO_SITE_ID } from '../../../dev/demo/logins';
import { DEMO_TIME } from '../demoTime';
import { createTestBatch, createTestItem } from '../domain';
import { extractLabelText } from '../printer/extractLabelText';
import { createTestBackend, type TestApp, type TestBackend } from './renderApp';

/** By default Chicken stock: 3 days, celery, in litres. */
export function createSiteItem(fields: Partial<CatalogItem> = {}): CatalogItem {
  return createTestItem({ siteId: DEMO_SITE_ID, ...fields });
}

/** By default 4 of the item's unit, prepared a minute before the test starts. */
export function createSiteBatch(item: CatalogItem, fields: Partial<Batch> = {}): Batch {
  const defaults = { preparedAt: DEMO_TIME - 60_000, createdBy: DEMO_LOGINS.manager.id };
  return createTestBatch(item, { ...defaults, ...fields });
}

export function createBackendWithRows(rows: RowChanges): TestBackend {
  const backend = createTestBackend();
  backend.server.database.writeRows(rows);
  return backend;
}

/** Syncs, then returns the server's batches that were created since the test started. */
export async function listNewBatches(app: TestApp): Promise<Batch[]> {
  await app.syncNow();
  const batches = [...app.server.database.rows.batches.values()];
  return batches.filter(({ createdAt }) => createdAt >= DEMO_TIME);
}

export function listPrintedTexts(app: TestApp): string[] {
  return app.services.printer.jobs.map(extractLabelText);
}
