import { expect, test } from '../support/e2e';

test('turns low stock into a completed list that leads to Receive stock', async ({
  page,
  openApp,
}) => {
  await openApp({ role: 'staff', path: '/shopping' });
  await page.getByRole('button', { name: 'New list' }).click();
  await page.getByLabel('Title').fill('Friday market');
  await page.getByRole('button', { name: 'Create list' }).click();
  await page.getByRole('button', { name: 'Add low stock' }).click();
  for (const name of ['Lemons', 'Double cream', 'Parmesan']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await expect(page.getByText('Completed today')).toBeVisible();

  await page.getByRole('button', { name: /^Add to stock/ }).click();

  await expect(page).toHaveURL(/\/receive\?listId=/);
});
