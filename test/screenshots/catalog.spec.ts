import { captureScreen, expect, test } from '../support/e2e';

test('catalog and item form @main', async ({ page, openApp }) => {
  await openApp({ role: 'manager', path: '/catalog' });
  await captureScreen(page, 'catalog-list');

  await page.getByRole('searchbox').fill('chicken stock');
  await page.getByRole('button', { name: /Chicken stock/ }).click();
  await captureScreen(page, 'catalog-edit');

  await page.getByRole('button', { name: /^Opened, frozen/ }).click();
  await page.getByRole('textbox', { name: 'After thawing' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'catalog-edit-stages');

  await page.getByRole('checkbox', { name: 'Soya' }).click();
  await page.getByRole('button', { name: 'Archive item' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'catalog-edit-end');

  await page.getByRole('button', { name: 'Archive item' }).click();
  await captureScreen(page, 'catalog-archive-sheet');
});

test('archived item', async ({ page, openApp }) => {
  await openApp({ role: 'manager', path: '/catalog' });
  await page.getByRole('tab', { name: 'Archived' }).click();
  await captureScreen(page, 'catalog-archived');

  await page.getByRole('button', { name: /Pumpkin soup/ }).click();
  await captureScreen(page, 'catalog-archived-item');
});

test('new item with a duplicate name and no shelf life', async ({ page, openApp }) => {
  await openApp({ role: 'manager', path: '/catalog/new' });
  await captureScreen(page, 'catalog-new');

  await page.getByRole('textbox', { name: 'Name' }).fill('aioli');
  await page.getByRole('checkbox', { name: 'Eggs' }).click();
  await page.getByRole('button', { name: 'Save item' }).click();
  await expect(page.getByText('Enter the shelf life')).toBeVisible();
  await captureScreen(page, 'catalog-new-invalid');
});

test('item picker', async ({ page, openApp }) => {
  await openApp({ role: 'staff', path: '/receive' });
  await page.getByRole('button', { name: /Choose an item/ }).click();
  await expect(page.getByRole('dialog', { name: 'Choose an item' })).toBeVisible();
  await captureScreen(page, 'catalog-item-picker');
});

test('empty catalog', async ({ page, openApp }) => {
  await openApp({ role: 'manager', path: '/catalog', isEmpty: true });
  await captureScreen(page, 'catalog-empty');
});
