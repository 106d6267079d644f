import { captureScreen, expect, test } from '../support/e2e';

test('not found @main', async ({ page, openApp }) => {
  await openApp({ role: 'staff', path: '/no-such-screen' });
  await expect(page.getByText('There’s nothing here')).toBeVisible();
  await captureScreen(page, 'error-not-found');
});

test('not allowed', async ({ page, openApp }) => {
  await openApp({ role: 'staff', path: '/team' });
  await expect(page.getByText('You don’t have access to this')).toBeVisible();
  await captureScreen(page, 'error-not-allowed');
});

test('error boundary @main', async ({ page, openApp }) => {
  await openApp({ role: 'staff' });
  await page.evaluate(() => {
    window.lidmark.services.camera.QrScanner = () => {
      throw new Error('QrScanner failed to render');
    };
  });
  await page.getByRole('tab', { name: 'Scan' }).click();
  await expect(page.getByText('Lidmark hit a problem')).toBeVisible();
  await captureScreen(page, 'error-boundary');

  // The scanner still throws, so Retry must not return to its tab.
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');
});
