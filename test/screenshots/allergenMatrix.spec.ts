import { captureScreen, expect, test } from '../support/e2e';

test('allergen matrix @main', async ({ page, openApp }) => {
  await openApp({ role: 'manager', path: '/allergen-matrix' });
  await expect(page.getByText('Aioli')).toBeVisible();
  await captureScreen(page, 'matrix');
  await page.getByRole('button', { name: 'Check for a guest' }).click();
  await page.getByRole('checkbox', { name: 'Milk' }).click();
  await page.getByRole('checkbox', { name: 'Tree nuts' }).click();
  await captureScreen(page, 'matrix-choose-allergens');
  await page.getByRole('button', { name: /^Show \d+ items/ }).click();
  await captureScreen(page, 'matrix-filtered');
  await page.getByRole('searchbox').fill('ba');
  await expect(page.getByText('Contains milk or tree nuts')).toBeVisible();
  await expect(page.getByText('Smoked bacon')).toBeVisible();
  await captureScreen(page, 'matrix-search');
});

test('empty allergen matrix', async ({ page, openApp }) => {
  await openApp({ role: 'staff', path: '/allergen-matrix', isEmpty: true });
  await expect(page.getByText('No catalog items yet')).toBeVisible();
  await captureScreen(page, 'matrix-empty');
});
