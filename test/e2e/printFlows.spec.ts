import type { Page } from '@playwright/test';
import { expect, test } from '../support/e2e';

function countPrintedLabels(page: Page): Promise<number> {
  return page.evaluate(() => window.lidmark.services.printer.jobs.length);
}

test('prints one label for a double tap on a recent item', async ({ page, openApp }) => {
  await openApp({ role: 'staff', path: '/print' });

  await page
    .getByRole('button', { name: /^Print [A-Z]/ })
    .first()
    .dblclick();

  await expect(page.getByText(/^1 label printed/)).toBeVisible();
  expect(await countPrintedLabels(page)).toBe(1);
});

test('resumes a saved prep run after the connection is lost', async ({ page, openApp }) => {
  await openApp({ role: 'staff', path: '/print' });
  await page.evaluate(() => window.lidmark.services.printer.setMode({ failAfterJobs: 4 }));
  await page.getByRole('button', { name: 'Prep run' }).click();
  await page.getByRole('button', { name: /^Morning prep/ }).click();
  await page.getByRole('button', { name: 'Print 9 labels' }).click();
  await expect(page.getByText('Printer connection lost – retry')).toBeVisible();
  await page.evaluate(() => window.lidmark.services.printer.setMode('ready'));

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText('5 labels printed')).toBeVisible();
  expect(await countPrintedLabels(page)).toBe(9);
});

test('keeps a custom item while the printer is set up', async ({ page, openApp }) => {
  await openApp({ role: 'staff', path: '/print', hasPrinter: false });
  await page.getByRole('button', { name: 'Custom item' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Mayo 50%25 & #2?');
  await page.getByRole('textbox', { name: 'Shelf life' }).fill('2');
  await page.getByRole('checkbox', { name: 'Eggs' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Print 1 label' }).click();
  await page.getByRole('button', { name: 'Open Printer Settings' }).click();
  await page.getByRole('textbox', { name: 'Printer address' }).fill('192.0.2.20');
  await page.getByRole('button', { name: 'Save printer' }).click();

  await page.getByRole('button', { name: 'Print 1 label' }).click();

  await expect(page.getByText('1 label printed for Mayo 50%25 & #2?')).toBeVisible();
});

test.describe('on a tablet', () => {
  test.use({ viewport: { width: 1024, height: 768 } });

  test('prints from the form beside the list', async ({ page, openApp }) => {
    await openApp({ role: 'staff', path: '/print' });
    await page.getByText('Aioli', { exact: true }).click();
    await expect(page.getByRole('searchbox')).toBeVisible();

    await page.getByRole('button', { name: 'Print 1 label' }).click();

    await expect(page.getByText('1 label printed for Aioli')).toBeVisible();
    await expect(page.getByText('Choose an item')).toBeVisible();
  });

  test('asks before another item replaces a typed quantity', async ({ page, openApp }) => {
    await openApp({ role: 'staff', path: '/print' });
    await page.getByText('Aioli', { exact: true }).click();
    await page.getByRole('textbox', { name: 'Quantity' }).fill('7');

    await page.getByText('Chicken stock', { exact: true }).click();

    await expect(page.getByRole('dialog', { name: 'Discard changes?' })).toBeVisible();
  });
});
