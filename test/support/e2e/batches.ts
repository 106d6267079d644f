import type { Batch } from '@lidmark/domain';
import { expect, type Page } from '@playwright/test';
import { DEMO_SITE_ID } from '../../../dev/demo/logins';

/** Returns the demo kitchen's newest batch of `itemName` that has `fields`; by default an open one. */
export async function findDemoBatch(
  page: Page,
  itemName: string,
  fields: Partial<Batch> = { closedAt: null },
): Promise<Batch> {
  const expectedFields = { siteId: DEMO_SITE_ID, itemNameSnapshot: itemName, ...fields };
  const batch = await page.evaluate(
    (entries) =>
      [...(window.lidmark.server?.database.rows.batches.values() ?? [])]
        .filter((row) => entries.every(([key, value]) => row[key as keyof Batch] === value))
        .sort((left, right) => right.createdAt - left.createdAt)[0],
    Object.entries(expectedFields),
  );
  if (!batch) throw new Error(`No demo batch has ${JSON.stringify(expectedFields)}`);
  return batch;
}

/** Shows `text` to the camera once the Scan tab has started it. */
export async function scanCode(page: Page, text: string): Promise<void> {
  await expect
    .poll(() => page.evaluate(() => window.lidmark.services.camera.isScannerMounted))
    .toBe(true);
  await page.evaluate((code) => window.lidmark.services.camera.scanCode(code), text);
}

/** Scans the batch that `findDemoBatch` returns, from the Scan tab. */
export async function scanDemoBatch(page: Page, itemName: string, fields?: Partial<Batch>) {
  await scanCode(page, (await findDemoBatch(page, itemName, fields)).labelCode);
  await expect(page.getByRole('heading', { name: itemName })).toBeVisible();
}

export function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}
