import { captureScreen, expect, test } from '../support/e2e';

test('saved prep runs @main', async ({ page, openApp }) => {
  await openApp({ role: 'staff', path: '/prep-run' });
  await captureScreen(page, 'prep-run-list');

  await page.getByRole('button', { name: /Morning prep \d/ }).click();
  await captureScreen(page, 'prep-run-saved');

  await page.evaluate(() => window.lidmark.services.printer.setMode({ failAfterJobs: 4 }));
  await page.getByRole('button', { name: /^Print \d+ labels/ }).click();
  await expect(page.getByText('Printer connection lost – retry')).toBeVisible();
  await captureScreen(page, 'prep-run-interrupted');
});

test('new prep run', async ({ page, openApp }) => {
  await openApp({ role: 'staff', path: '/prep-run/new' });
  await page.getByRole('checkbox', { name: /Aioli/ }).click();
  await page.getByRole('checkbox', { name: /Basil pesto/ }).click();
  await captureScreen(page, 'prep-run-items');

  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await captureScreen(page, 'prep-run-save');
});

test('no prep runs', async ({ page, openApp }) => {
  await openApp({ role: 'staff', path: '/prep-run', isEmpty: true });
  await captureScreen(page, 'prep-run-empty');
});
