import { expect } from '../support/e2e';
import { test } from '../support/e2e/serverFixture';

const WINDOWS_1252_FILE = Buffer.from(
  'Item;Shelf life (days);Allergens;Storage;Unit\r\nPâté de campagne;1,5;dairy;fridge;kilos\r\n',
  'latin1',
);

test('imports a Windows-1252 file through the real server', async ({ page, openApp, server }) => {
  await openApp({ role: 'manager', apiUrl: server.url, path: '/catalog/import' });
  await page.evaluate(
    (bytes) => window.lidmark.services.filePicker.enqueueFile('prep.csv', Uint8Array.from(bytes)),
    [...WINDOWS_1252_FILE],
  );
  await page.getByRole('button', { name: 'Choose a CSV file' }).click();
  await page.getByRole('button', { name: 'Import 1 item' }).click();
  await expect(page.getByText('1 item imported')).toBeVisible();

  await page.getByRole('button', { name: 'View catalog' }).click();
  await page.getByRole('searchbox').fill('campagne');

  await expect(page.getByText('Pâté de campagne')).toBeVisible();
});
