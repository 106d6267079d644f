import { expect, test } from '../support/e2e';
import { clickButton, findDemoBatch } from '../support/e2e/batches';

test('a recalled supplier code discards the opened successor', async ({ page, openApp }) => {
  await openApp({ role: 'manager', path: '/recall' });
  const { id, supplierCode } = await findDemoBatch(page, 'Parmesan');
  await page.getByLabel('Supplier batch code').fill(supplierCode ?? '');
  await clickButton(page, 'Search');
  await clickButton(page, 'Discard 1 batch');
  await clickButton(page, 'Discard as recalled');

  await expect(page.getByText('Recalled: take off the shelves')).toBeVisible();
  await expect
    .poll(() => findDemoBatch(page, 'Parmesan', { id }))
    .toMatchObject({ stage: 'opened', discardReason: 'recalled' });
});
