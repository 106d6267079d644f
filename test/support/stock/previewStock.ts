import { HOUR_MS, type RowChanges } from '@lidmark/domain';
import type { Page } from '@playwright/test';
import { DEMO_LOGINS, DEMO_SITE_ID } from '../../../dev/demo/logins';
import { DEMO_TIME } from '../demoTime';
import { createTestBatch, createTestItem } from '../domain/rowBuilders';

/** Writes `rows` to the preview's in-memory server. The app receives them with its next pull. */
export async function writePreviewRows(page: Page, rows: RowChanges): Promise<void> {
  // A string crosses into the page far faster than Playwright's own serialization of the rows.
  await page.evaluate((json) => {
    window.lidmark.server?.database.writeRows(JSON.parse(json));
    window.lidmark.services.lifecycle.setForeground(true);
  }, JSON.stringify(rows));
}

/** Items named `Item 0`, `Item 1` and so on, whose first batches expire in that order. */
export function createLargeStock(itemCount: number, batchesPerItem: number): RowChanges {
  const items = Array.from({ length: itemCount }, (_, index) =>
    createTestItem({ siteId: DEMO_SITE_ID, name: `Item ${index}` }),
  );
  const batches = items.flatMap((item, itemIndex) =>
    Array.from({ length: batchesPerItem }, (_, batchIndex) =>
      createTestBatch(item, {
        createdBy: DEMO_LOGINS.staff.id,
        expiresAt: DEMO_TIME + (1 + itemIndex + batchIndex) * HOUR_MS,
      }),
    ),
  );
  return { items, batches };
}
