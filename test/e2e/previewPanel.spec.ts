import type { Page } from '@playwright/test';
import { DEMO_TIME } from '../support/demoTime';
import { expect, test } from '../support/e2e';

test.use({ viewport: { width: 1280, height: 900 }, isMobile: false, hasTouch: false });

/** Opens the preview with its panel, and returns the app's frame on the Print tab. */
async function openPanel(page: Page) {
  await page.goto(`/print?api=&as=staff&now=${DEMO_TIME}`);
  const app = page.frameLocator('iframe');
  await expect(app.getByText('Printer ready')).toBeVisible({ timeout: 90_000 });
  return app;
}

test('scans a printed label that is clicked in the panel', async ({ page }) => {
  const app = await openPanel(page);
  await app.getByRole('searchbox').fill('chicken stock');
  await app.getByRole('button', { name: 'Print Chicken stock' }).click();
  await app.getByRole('tab', { name: 'Scan' }).click();
  await expect(app.getByText('Point at the QR code')).toBeVisible();

  await page.getByRole('button', { name: 'Label 1' }).click({ timeout: 60_000 });

  await expect(app.getByRole('heading', { name: 'Chicken stock' })).toBeVisible();
});

test('switches the conditions of the printer, the network and the camera', async ({ page }) => {
  const app = await openPanel(page);

  await page.getByRole('combobox', { name: 'Printer' }).selectOption('Switched off');
  await page.getByRole('combobox', { name: 'Network' }).selectOption('Airplane mode');
  await page.getByRole('combobox', { name: 'Camera' }).selectOption('Denied');
  await app
    .getByRole('button', { name: /^Print [A-Z]/ })
    .first()
    .click();
  await app.getByRole('tab', { name: 'Scan' }).click();

  await expect(app.getByText('Printer offline – retry')).toBeVisible();
  await expect(app.getByText('Offline – 1 change pending')).toBeVisible();
  await expect(app.getByText('Camera access is off')).toBeVisible();
});
