import { expect } from '../support/e2e';
import { pressButton } from '../support/e2e/recordSteps';
import { test } from '../support/e2e/serverFixture';

test('a photo is uploaded to the real server and read back', async ({ page, openApp, server }) => {
  await openApp({ role: 'staff', path: '/records?tab=cleaning', apiUrl: server.url });
  await pressButton(page, 'New record');
  await page.getByLabel('Location or equipment').fill('Slicer');
  await pressButton(page, 'Next');
  await page.getByRole('radio', { name: 'Pass' }).click();
  await pressButton(page, 'Add photo');
  await pressButton(page, 'Take photo');

  const upload = page.waitForResponse(
    (response) => response.url().includes('/photos?') && response.request().method() === 'POST',
  );
  await pressButton(page, 'Save record');
  await upload;
  const download = page.waitForResponse(
    (response) => response.url().includes('/photos/') && response.request().method() === 'GET',
  );
  await pressButton(page, /Slicer/);

  expect((await download).status()).toBe(200);
  await expect(page.getByLabel('Photo of the record')).toBeVisible();
});
