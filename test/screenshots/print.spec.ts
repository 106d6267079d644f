import { ALLERGEN_NAMES } from '@lidmark/domain';
import type { Page } from '@playwright/test';
import { DEMO_SITE_ID } from '../../dev/demo/logins';
import { captureScreen, expect, test } from '../support/e2e';

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

async function openChickenStock(page: Page): Promise<void> {
  await page.getByRole('searchbox').fill('chicken stock');
  await pressButton(page, /^\w+ \d+ \w+ Chicken stock/);
  await expect(page.getByRole('img', { name: /^Label preview/ })).toBeVisible();
}

test('print list and form @main', async ({ page, openApp }) => {
  await openApp({ role: 'staff', path: '/print' });
  await expect(page.getByText('Printer ready')).toBeVisible();
  await captureScreen(page, 'print-list');

  await openChickenStock(page);
  await captureScreen(page, 'print-form');

  await pressButton(page, /^Print \d+ label/);
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await captureScreen(page, 'print-confirmation');
});

test('printer offline @main', async ({ page, openApp }) => {
  await openApp({ role: 'staff', path: '/print' });
  await page.evaluate(() => window.lidmark.services.printer.setMode('refuse'));
  await pressButton(page, /^Print [A-Z]/);
  await expect(page.getByText('Printer offline – retry')).toBeVisible();
  await captureScreen(page, 'print-offline');
});

test('restart after a kill during a print @main', async ({ page, openApp }) => {
  // The preview's storage does not outlive the page, so it is seeded before the app reads it.
  await page.addInitScript((siteId) => {
    window.addEventListener('lidmarkready', () => {
      const { server, services } = window.lidmark;
      const batch = [...(server?.database.rows.batches.values() ?? [])].find(
        (row) =>
          row.siteId === siteId && !row.closedAt && row.expiresAt > services.getCurrentTime(),
      );
      const value = [{ siteId, batchId: batch?.id, copies: 5, isInterrupted: true }];
      services.storage.entries.set(
        'value/unprintedLabels',
        JSON.stringify({ formatVersion: 1, value }),
      );
    });
  }, DEMO_SITE_ID);
  await openApp({ role: 'staff', path: '/print' });
  await expect(page.getByText(/Some labels may have come out/)).toBeVisible();
  await captureScreen(page, 'print-after-kill');
});

test('no match and custom item @main', async ({ page, openApp }) => {
  await openApp({ role: 'manager', path: '/print' });
  await page.getByRole('searchbox').fill('Staff curry');
  await captureScreen(page, 'print-no-match');

  await pressButton(page, 'Custom item');
  await captureScreen(page, 'print-custom-sheet');

  await page.getByRole('textbox', { name: 'Shelf life' }).fill('2');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'print-custom-invalid');

  await page.getByRole('checkbox', { name: 'No allergens' }).click();
  await pressButton(page, 'Continue');
  await expect(page.getByRole('img', { name: /^Label preview/ })).toBeVisible();
  await captureScreen(page, 'print-custom-form');
});

test('prep time that has already expired', async ({ page, openApp }) => {
  await openApp({ role: 'manager', path: '/print' });
  await openChickenStock(page);
  await pressButton(page, /^Prepared/);
  await page.getByLabel('Picker date').fill('2027-02-01');
  await pressButton(page, 'Confirm picker');
  await captureScreen(page, 'print-form-expired');
});

test('empty catalog', async ({ page, openApp }) => {
  await openApp({ role: 'manager', path: '/print', isEmpty: true, hasPrinter: false });
  await captureScreen(page, 'print-empty');
});

test('printer not set up', async ({ page, openApp }) => {
  await openApp({ role: 'staff', path: '/print', hasPrinter: false });
  await pressButton(page, /^Print [A-Z]/);
  await captureScreen(page, 'print-no-printer');
});

test('label too small', async ({ page, openApp }) => {
  await openApp({ role: 'staff', path: '/print' });
  await pressButton(page, 'Printer ready');
  await page.getByRole('radio', { name: '51 × 25 mm' }).click();
  await pressButton(page, 'Save printer');
  await pressButton(page, 'Custom item');
  await page.getByRole('textbox', { name: 'Name' }).fill('Staff buffet');
  await page.getByRole('textbox', { name: 'Shelf life' }).fill('1');
  for (const { name } of Object.values(ALLERGEN_NAMES)) {
    await page.getByRole('checkbox', { name, exact: true }).click();
  }
  await pressButton(page, 'Continue');
  await expect(page.getByText('This label can’t be printed')).toBeVisible();
  await captureScreen(page, 'print-form-too-small');

  await pressButton(page, 'Print 1 label');
  await expect(page.getByText('Label too small for Staff buffet')).toBeVisible();
  await captureScreen(page, 'print-label-too-small');
});

test('wrong clock', async ({ page, openApp }) => {
  await openApp({ role: 'staff', path: '/print' });
  await page.evaluate(() => {
    const { services } = window.lidmark;
    services.setClockSkew(3 * 60 * 60 * 1000);
    services.lifecycle.setForeground(true);
  });
  await expect
    .poll(() =>
      page.evaluate(() => window.lidmark.services.storage.entries.has('value/isClockWrong')),
    )
    .toBe(true);
  await pressButton(page, /^Print [A-Z]/);
  await expect(page.getByRole('dialog', { name: 'This phone’s clock is wrong' })).toBeVisible();
  await captureScreen(page, 'print-clock-wrong');

  await page.evaluate(() => window.lidmark.services.network.setCondition('offline'));
  await expect(page.getByText('Can’t check while offline')).toBeVisible();
  await captureScreen(page, 'print-clock-wrong-offline');
});

test('printer settings @main', async ({ page, openApp }) => {
  await openApp({ role: 'staff', path: '/printer' });
  await captureScreen(page, 'printer-settings');

  await page.evaluate(() => window.lidmark.services.printer.setMode('refuse'));
  await pressButton(page, 'Test print');
  await captureScreen(page, 'printer-settings-offline');

  await page.getByRole('radio', { name: 'Other size' }).click();
  await page.getByRole('img', { name: /^Label preview/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'printer-settings-size');
});
