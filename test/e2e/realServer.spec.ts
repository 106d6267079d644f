import { expect } from '../support/e2e';
import { test } from '../support/e2e/serverFixture';

test('keeps a session on the real server across a reload', async ({ page, openApp, server }) => {
  await openApp({ role: 'manager', apiUrl: server.url });
  const pullResponse = page.waitForResponse(
    (response) => response.url().includes('since=') && response.request().method() === 'GET',
  );

  await page.reload();

  expect((await pullResponse).status()).toBe(200);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});
