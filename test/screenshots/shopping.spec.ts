import { captureScreen, expect, test } from '../support/e2e';
import { pressButton } from '../support/e2e/formActions';

test('shopping lists @main', async ({ page, openApp }) => {
  await openApp({ role: 'staff', path: '/shopping' });
  await expect(page.getByText('Cash and carry')).toBeVisible();
  await captureScreen(page, 'shopping-lists');
  await pressButton(page, /^Cash and carry/);
  await expect(page.getByText('2 of 7 ticked')).toBeVisible();
  await captureScreen(page, 'shopping-list');
  await pressButton(page, 'Edit Double cream');
  await page.getByLabel('Price').fill('6.40');
  await captureScreen(page, 'shopping-edit-line');
  await pressButton(page, 'Save and tick');
  await pressButton(page, 'Complete');
  await captureScreen(page, 'shopping-complete-sheet');
  await pressButton(page, 'Complete list');
  await expect(page.getByText('Completed today')).toBeVisible();
  await captureScreen(page, 'shopping-completed');
});

test('shopping list sheets', async ({ page, openApp }) => {
  await openApp({ role: 'staff', path: '/shopping' });
  await pressButton(page, /^Cash and carry/);
  await pressButton(page, 'List options');
  await captureScreen(page, 'shopping-options');
  await pressButton(page, 'Close');
  await pressButton(page, 'Add item');
  await page.getByRole('searchbox').fill('cream');
  await captureScreen(page, 'shopping-add-item');
  await pressButton(page, 'Add “cream”');
  await expect(page.getByRole('button', { name: 'Add to list' })).toBeVisible();
  await captureScreen(page, 'shopping-new-line');
});

test('empty shopping', async ({ page, openApp }) => {
  await openApp({ role: 'staff', path: '/shopping/history', isEmpty: true });
  await expect(page.getByText('No purchases yet')).toBeVisible();
  await captureScreen(page, 'shopping-history-empty');
  await page.getByRole('tab', { name: 'Lists' }).click();
  await captureScreen(page, 'shopping-lists-empty');
  await pressButton(page, 'New list');
  await page.getByLabel('Title').fill('Friday market');
  await captureScreen(page, 'shopping-new-list');
  await pressButton(page, 'Create list');
  await expect(page.getByText('Nothing on this list')).toBeVisible();
  await captureScreen(page, 'shopping-list-empty');
});

test('purchase history @main', async ({ page, openApp }) => {
  await openApp({ role: 'staff', path: '/shopping/history' });
  await expect(page.getByText(/^Weekly order/).first()).toBeVisible();
  await captureScreen(page, 'shopping-history');
  await page.getByRole('searchbox').fill('butter');
  await expect(page.getByText('Butter', { exact: true }).first()).toBeVisible();
  await captureScreen(page, 'shopping-history-search');
});

test('older purchases', async ({ page, openApp }) => {
  await openApp({ role: 'staff', path: '/shopping/history' });
  await expect(page.getByText(/^Weekly order/).first()).toBeVisible();
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 5000);
  await pressButton(page, /25 Sep 2026/);
  await expect(page.getByText(/^Completed .* 2026/)).toBeVisible();
  await captureScreen(page, 'shopping-older-list');
  await pressButton(page, 'Back');
  await page.evaluate(() => window.lidmark.services.network.setCondition('offline'));
  await page.getByRole('searchbox').fill('lemon');
  await expect(page.getByText('Older purchases need a connection')).toBeVisible();
  await captureScreen(page, 'shopping-history-offline');
});
