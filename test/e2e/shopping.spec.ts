import { expect, test } from '../support/e2e';
import { fillField, pressButton } from '../support/e2e/formActions';

test('turns low stock into a completed list, and each bought line into stock', async ({
  page,
  openApp,
}) => {
  await openApp({ role: 'staff', path: '/shopping' });
  await pressButton(page, 'New list');
  await fillField(page, 'Title', 'Friday market');
  await pressButton(page, 'Create list');
  await pressButton(page, 'Add low stock');
  for (const name of ['Lemons', 'Double cream', 'Parmesan']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await expect(page.getByText('Completed today')).toBeVisible();

  await pressButton(page, 'Add to stock, 3 items');
  for (const [index, saveLabel] of ['Save and next', 'Save and next', 'Add to stock'].entries()) {
    await expect(page.getByText(`${index + 1} of 3 · Friday market`)).toBeVisible();
    await page.getByRole('radio', { name: 'In 3 days' }).click();
    await pressButton(page, saveLabel);
  }

  await expect(page.getByRole('button', { name: /· Added to stock/ })).toHaveCount(3);
});
