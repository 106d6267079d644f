import type { Page } from '@playwright/test';
import { captureScreen, expect, test } from '../support/e2e';

function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

test('home @main', async ({ page, openApp }) => {
  await openApp({ role: 'manager' });
  await expect(page.getByText('Use first')).toBeVisible();
  await captureScreen(page, 'home');
  await page.getByRole('button', { name: 'See all stock' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'home-use-first');
});

test('home of a new organization', async ({ page, openApp }) => {
  await openApp({ role: 'admin', isEmpty: true, hasPrinter: false });
  await expect(page.getByText('First steps')).toBeVisible();
  await captureScreen(page, 'home-empty');
  await page.getByRole('tab', { name: 'Stock' }).click();
  await expect(page.getByText('No stock')).toBeVisible();
  await captureScreen(page, 'stock-empty');
  await clickButton(page, 'Stock count');
  await captureScreen(page, 'stock-count-empty');
});

test('stock @main', async ({ page, openApp }) => {
  await openApp({ role: 'manager', path: '/stock' });
  await expect(page.getByText('Cooked prawns').first()).toBeVisible();
  await captureScreen(page, 'stock');
  await page.getByRole('radio', { name: /^Low/ }).click();
  await captureScreen(page, 'stock-low');
  await page.getByText('Double cream').first().click();
  await captureScreen(page, 'stock-item');
});

test('stock search without a match', async ({ page, openApp }) => {
  await openApp({ role: 'staff', path: '/stock' });
  await page.getByRole('searchbox').fill('saffron');
  await captureScreen(page, 'stock-no-match');
  await page.getByRole('searchbox').fill('pesto');
  await clickButton(page, /Basil pesto/);
  await captureScreen(page, 'stock-item-allergen-warning');
});

test('expired stock', async ({ page, openApp }) => {
  await openApp({ role: 'staff', path: '/stock?filter=expired' });
  await captureScreen(page, 'stock-expired-filter');
  await clickButton(page, 'Discard expired batches');
  await captureScreen(page, 'stock-expired');
  await clickButton(page, 'Discard 2 batches');
  await captureScreen(page, 'stock-expired-confirm');
  await clickButton(page, 'Discard');
  await captureScreen(page, 'stock-expired-done');
});

test('stock count @main', async ({ page, openApp }) => {
  await openApp({ role: 'staff', path: '/stock/count' });
  await page
    .getByRole('button', { name: /is right$/ })
    .first()
    .click();
  await expect(page.getByText(/^1 of \d+ counted/)).toBeVisible();
  await captureScreen(page, 'stock-count');
  await page.getByText('Basil pesto').click();
  await page.getByRole('radio', { name: '½' }).click();
  await captureScreen(page, 'stock-count-sheet');
});

test('receive stock @main', async ({ page, openApp }) => {
  await openApp({ role: 'staff', path: '/receive' });
  await clickButton(page, 'Add to stock');
  await captureScreen(page, 'receive-invalid');
  await clickButton(page, /^Choose an item/);
  await page.getByRole('searchbox').fill('double');
  await clickButton(page, /^Double cream/);
  await page.getByRole('radio', { name: 'In 3 days' }).click();
  await captureScreen(page, 'receive');
  await page.getByRole('switch', { name: 'Delivery check' }).click();
  await page.getByRole('switch', { name: 'Print labels' }).click();
  await page.getByText('One for each pack').scrollIntoViewIfNeeded();
  await captureScreen(page, 'receive-check');
  await page.getByRole('radio', { name: /^Rejected/ }).click();
  await clickButton(page, 'Save rejection');
  await captureScreen(page, 'receive-rejected');
});

test('receive from a shopping list', async ({ page, openApp }) => {
  await openApp({ role: 'manager' });
  const listId = await page.evaluate(
    () =>
      [...(window.lidmark.server?.database.rows.shoppingLists.values() ?? [])].find(
        ({ status }) => status === 'open',
      )?.id,
  );
  await openApp({ role: 'manager', path: `/receive?listId=${listId}` });
  await expect(page.getByRole('button', { name: 'Skip' })).toBeVisible();
  await captureScreen(page, 'receive-shopping');
});

test('site overview @main', async ({ page, openApp }) => {
  await openApp({ role: 'admin' });
  await clickButton(page, /switch site$/);
  await captureScreen(page, 'home-switch-site');
  await clickButton(page, 'Compare all sites');
  await expect(page.getByText(/^Worst first/)).toBeVisible();
  await captureScreen(page, 'overview');
  await clickButton(page, 'Back');
  await page.evaluate(() => window.lidmark.services.network.setCondition('offline'));
  await clickButton(page, /switch site$/);
  await clickButton(page, 'Compare all sites');
  await expect(page.getByText(/^These figures are from/)).toBeVisible();
  await captureScreen(page, 'overview-offline');
});
