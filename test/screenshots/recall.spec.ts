import { captureScreen, expect, test } from '../support/e2e';
import { clickButton } from '../support/e2e/batches';

test('recall @main', async ({ page, openApp }) => {
  await openApp({ role: 'admin', path: '/recall' });
  await captureScreen(page, 'recall');
  await page.getByRole('radio', { name: 'Item' }).click();
  await page.getByLabel('Item name').fill('parmesan');
  await clickButton(page, 'Search');
  await expect(page.getByText('Still in the kitchen')).toBeVisible();
  await captureScreen(page, 'recall-results');
  await clickButton(page, /^Discard \d/);
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'recall-confirm');
  await page.evaluate(() => window.lidmark.services.network.setCondition('offline'));
  await clickButton(page, 'Discard as recalled');
  await expect(page.getByText(/not reached the server/)).toBeVisible();
  await captureScreen(page, 'recall-not-sent');
  await clickButton(page, 'Back');
  await page.getByLabel('Item name').fill('stock');
  await clickButton(page, 'Search');
  await expect(page.getByText('This list may be incomplete')).toBeVisible();
  await captureScreen(page, 'recall-offline');
});

test('recall without a match', async ({ page, openApp }) => {
  await openApp({ role: 'manager', path: '/recall/results?field=supplierCode&text=L2291' });
  await expect(page.getByText(/^No batch matches/)).toBeVisible();
  await captureScreen(page, 'recall-no-match');
});
