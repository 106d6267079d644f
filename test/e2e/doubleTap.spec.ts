import type { Page } from '@playwright/test';
import { DOUBLE_TAP_MS } from '../../src/hooks/useDoubleTapGuard';
import { expect, test } from '../support/e2e';
import { clickButton } from '../support/e2e/batches';

/** Keeps the double-tap interval from ending, so that any later tap is its second half. */
async function suspendDoubleTapTimeouts(page: Page): Promise<void> {
  await page.evaluate((suspendedDelayMs) => {
    const setRealTimeout = window.setTimeout;
    Object.assign(window, {
      setTimeout: (...args: Parameters<Window['setTimeout']>) =>
        args[1] === suspendedDelayMs ? 0 : setRealTimeout(...args),
    });
  }, DOUBLE_TAP_MS);
}

test.beforeEach(async ({ page, openApp }) => {
  await openApp({ role: 'staff', path: '/stock/expired' });
  await suspendDoubleTapTimeouts(page);
  await clickButton(page, 'Discard 2 batches');
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport({ ratio: 1 });
});

test('a double tap presses nothing in the sheet that it opened', async ({ page }) => {
  await page.getByRole('radio', { name: /^Already used up/ }).click({ force: true });

  await expect(page.getByRole('radio', { name: /^Thrown away/ })).toBeChecked();
});

test('a double tap does not close the sheet that it opened', async ({ page }) => {
  await page.mouse.click(195, 100);

  await expect(page.getByRole('dialog', { name: 'Discard 2 batches?' })).toBeVisible();
});
