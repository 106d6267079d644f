import type { Page } from '@playwright/test';
import { expect, test } from '../support/e2e';
import { createLargeStock, writePreviewRows } from '../support/stock/previewStock';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last();
}

test('discarding the expired stock clears its tile on Home', async ({ page, openApp }) => {
  await openApp({ role: 'staff' });

  await getButton(page, '2 Expired').click();
  await getButton(page, 'Discard expired batches').click();
  await getButton(page, 'Discard 2 batches').click();
  await getButton(page, 'Discard').click();
  await getButton(page, 'Done').click();
  await page.getByRole('tab', { name: /Home/ }).click();

  await expect(getButton(page, '0 Expired')).toBeVisible();
});

test('receiving a low item takes it off the low list', async ({ page, openApp }) => {
  await openApp({ role: 'staff' });

  await getButton(page, '3 Low stock').click();
  await getButton(page, /Double cream/).click();
  await getButton(page, 'Receive this item').click();
  await page.getByRole('textbox', { name: 'Quantity' }).fill('4');
  await page.getByRole('radio', { name: 'In 3 days' }).click();
  await getButton(page, 'Add to stock').click();
  await expect(page.getByText('5 L in stock')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('radio', { name: 'Low · 2' })).toBeChecked();
});

test('a search typed after opening a tile keeps every character', async ({ page, openApp }) => {
  await openApp({ role: 'staff' });
  await getButton(page, '3 Low stock').click();

  await page.getByRole('searchbox').pressSequentially('lemon');

  await expect(page.getByRole('searchbox')).toHaveValue('lemon');
  await expect(page.getByText('1 item', { exact: true })).toBeVisible();
});

test('the site overview opens another site', async ({ page, openApp }) => {
  await openApp({ role: 'admin' });

  await getButton(page, 'Harbour Street, switch site').click();
  await getButton(page, 'Compare all sites').click();
  await expect(page.getByText(/^Worst first/)).toBeVisible();
  await getButton(page, /Market Lane.*Act now/).click();

  await expect(getButton(page, 'Market Lane, switch site')).toBeVisible();
});

test('Stock mounts only the rows near the viewport with 5,000 batches', async ({
  page,
  openApp,
}) => {
  await openApp({ role: 'staff', path: '/stock', isEmpty: true });

  await writePreviewRows(page, createLargeStock(500, 10));

  const rows = page.getByRole('button', { name: /Item \d+/ });
  await expect(rows.first()).toContainText('10 batches', { timeout: 60_000 });
  expect(await rows.count()).toBeLessThan(50);
});
