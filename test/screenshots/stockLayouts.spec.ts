import { ALLERGENS, HOUR_MS, type RowChanges } from '@lidmark/domain';
import type { Page } from '@playwright/test';
import { DEMO_LOGINS, DEMO_SITE_ID } from '../../dev/demo/logins';
import { DEMO_TIME } from '../support/demoTime';
import { createTestBatch, createTestItem } from '../support/domain';
import { captureScreen, expect, test } from '../support/e2e';
import { pressButton } from '../support/e2e/formActions';
import { createTestLine, createTestList } from '../support/shopping';
import { writePreviewRows } from '../support/stock/previewStock';

function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

/** One low item with a 60-character name and all allergens, in stock and on a shopping list. */
function createLongNameRows(): RowChanges {
  const name = 'Slow-roasted Herdwick lamb shoulder with wild garlic gnocchi';
  const owner = { siteId: DEMO_SITE_ID, createdBy: DEMO_LOGINS.staff.id };
  const item = createTestItem({
    siteId: DEMO_SITE_ID,
    name,
    unit: 'portion',
    allergens: [...ALLERGENS],
    lowStockThreshold: 2000,
  });
  const line = createTestLine({ itemId: item.id, name, qty: 750, unit: item.unit });
  return {
    items: [item],
    batches: [createTestBatch(item, { ...owner, quantity: 1250, expiresAt: DEMO_TIME + HOUR_MS })],
    shoppingLists: [createTestList({ ...owner, title: name, lines: [line] })],
  };
}

test('stock with 60-character names @main', async ({ page, openApp }) => {
  await openApp({ role: 'staff', isEmpty: true });
  await writePreviewRows(page, createLongNameRows());
  await expect(page.getByText(/Herdwick/)).toBeVisible();
  await captureScreen(page, 'home-long-name');
  await openTab(page, 'Stock');
  await captureScreen(page, 'stock-long-name');
  await pressButton(page, 'Stock count');
  await captureScreen(page, 'stock-count-long-name');
  await pressButton(page, 'Back');
  await openTab(page, 'Home');
  await pressButton(page, '1 Open shopping list');
  await pressButton(page, /^Slow-roasted/);
  await captureScreen(page, 'shopping-long-name');
  await page.getByRole('checkbox').click();
  await pressButton(page, /^Add to stock/);
  await captureScreen(page, 'receive-long-name');
});

test.describe('tablet in portrait', () => {
  test.use({ viewport: { width: 768, height: 1024 }, deviceScaleFactor: 1 });

  test('Home, Stock and the allergen matrix', async ({ page, openApp }) => {
    await openApp({ role: 'manager' });
    await writePreviewRows(page, createLongNameRows());
    await expect(page.getByText(/Herdwick/)).toBeVisible();
    await captureScreen(page, 'home-tablet-portrait');
    await openTab(page, 'Stock');
    await pressButton(page, /Herdwick/);
    await captureScreen(page, 'stock-tablet-portrait');
    await openTab(page, 'More');
    await pressButton(page, /^Allergen matrix/);
    await page.getByRole('searchbox', { name: 'Search the catalog' }).fill('ro');
    await captureScreen(page, 'matrix-tablet-portrait');
  });
});
