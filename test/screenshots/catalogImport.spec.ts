import type { Page } from '@playwright/test';
import { captureScreen, expect, test } from '../support/e2e';

const CSV = `Prep list, February
Item;Category;Shelf life;Allergens;Storage;Unit;Supplier
Chicken stock;Sauces;2 days;celery, mustard;fridge;litres;
Aioli;Sauces;2 days;eggs;fridge;litres;
Flapjack;Pastry;5;oats, may contain nuts;dry store;each;
Romesco;Sauces;72h;almonds, sulfites;fridge;kg;
Pickled fennel;Veg;2 weeks;none;fridge;kg;
`;

async function chooseFile(page: Page, name: string, content: string) {
  await page.evaluate(
    (file) => window.lidmark.services.filePicker.enqueueFile(file.name, file.content),
    { name, content },
  );
  await page.getByRole('button', { name: 'Choose a CSV file' }).click();
}

test('catalog import @main', async ({ page, openApp }) => {
  await openApp({ role: 'manager', path: '/catalog/import' });
  await expect(page.getByText('Bring your spreadsheet')).toBeVisible();
  await captureScreen(page, 'import-choose');
  await chooseFile(page, 'Prep list.csv', CSV);
  await expect(page.getByText('Review import')).toBeVisible();
  await captureScreen(page, 'import-review');
  await page.getByRole('radio', { name: /^Added/ }).click();
  await captureScreen(page, 'import-review-added');
  await page.getByRole('button', { name: /^Import \d/ }).click();
  await expect(page.getByText(/items imported/)).toBeVisible();
  await captureScreen(page, 'import-done');
});

test('unusable import file', async ({ page, openApp }) => {
  await openApp({ role: 'manager', path: '/catalog/import', isEmpty: true });
  await chooseFile(page, 'Prices.csv', 'Name,Unit,Price\nButter,kg,7.20');
  await expect(page.getByText('Prices.csv can’t be imported')).toBeVisible();
  await captureScreen(page, 'import-unusable-file');
});
