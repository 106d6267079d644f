import { HOUR_MS, type Batch, type CatalogItem } from '@lidmark/domain';
import { DEMO_LOGINS, DEMO_SITE_ID } from '../../../dev/demo/logins';
import { createTestBatch, createTestItem } from '../domain';
import { runInApp } from './interactions';
import type { TestApp, TestBackend } from './renderApp';

/** Stores an item and a printed batch of it on the server: by default 4 L made an hour ago. */
export function seedBatch(
  { server, clock }: TestBackend,
  batchFields: Partial<Batch> = {},
  itemFields: Partial<CatalogItem> = {},
): Batch {
  const item = createTestItem({ siteId: DEMO_SITE_ID, ...itemFields });
  const createdBy = DEMO_LOGINS.manager.id;
  const batch = createTestBatch(item, {
    createdBy,
    preparedAt: clock.getCurrentTime() - HOUR_MS,
    ...batchFields,
  });
  const printEvent = {
    id: batch.id,
    type: 'printed',
    userId: createdBy,
    at: batch.createdAt,
    copies: batch.containerCount,
    appliedQuantity: 0,
    isSuperseded: false,
  } as const;
  const printedBatch = {
    ...batch,
    events: [printEvent],
    printCount: batch.containerCount,
    ...batchFields,
  };
  server.database.writeRows({ items: [item], batches: [printedBatch] });
  return printedBatch;
}

export function scanLabel(app: TestApp, text: string): Promise<void> {
  return runInApp(() => app.services.camera.scanCode(text));
}

/** Syncs, and returns the server's copy of a batch. */
export async function readServerBatch(app: TestApp, batchId: string | null): Promise<Batch> {
  await app.syncNow();
  const batch = app.server.database.rows.batches.get(batchId ?? '');
  if (!batch) throw new Error(`The server has no batch ${batchId}`);
  return batch;
}
