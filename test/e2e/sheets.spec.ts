import { expect, test } from '../support/e2e';
import { fillField, pressButton } from '../support/e2e/formActions';

// Role queries skip what is hidden from screen readers.
test.beforeEach(async ({ page, openApp }) => {
  await openApp({ role: 'staff', path: '/settings/profile' });
  await pressButton(page, 'Edit name');
  await fillField(page, 'Name', 'Tom Wardle');
});

test('hides the screen behind a sheet from screen readers', async ({ page }) => {
  await expect(page.getByRole('heading')).toHaveText(['Your name']);
});

test('exposes only the top one of two sheets', async ({ page }) => {
  await pressButton(page, 'Close');

  await expect(page.getByRole('heading')).toHaveText(['Discard changes?']);
});

test('exposes the lower sheet when the top one closes', async ({ page }) => {
  await pressButton(page, 'Close');

  await pressButton(page, 'Keep editing');

  await expect(page.getByRole('heading')).toHaveText(['Your name']);
});

test('exposes the screen when two sheets close together', async ({ page }) => {
  await pressButton(page, 'Close');

  await pressButton(page, 'Discard changes');

  await expect(page.getByRole('heading')).toHaveText(['Profile']);
});
