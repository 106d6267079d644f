import { LIMITS } from '@lidmark/domain';
import { screen } from '@testing-library/react-native';
import { DEMO_SITE_ID } from '../../../dev/demo/logins';
import { createTestBackend, pressButton, renderAppAs, runInApp } from '../../support/app';
import { createTestBatch, createTestItem } from '../../support/domain';

const FILE = `Name,Shelf life,Allergens,Storage,Unit
Chicken stock,3 days,milk,fridge,litres
Aioli,2 days,eggs,fridge,kg
Soup,2 days,,fridge,l`;

const item = createTestItem({ siteId: DEMO_SITE_ID });

async function renderImport({ hasBatch = false } = {}) {
  const backend = createTestBackend();
  const batches = hasBatch ? [createTestBatch(item)] : [];
  backend.server.database.writeRows({ items: [item], batches });
  const app = await renderAppAs('manager', { backend, initialUrl: '/catalog/import' });
  return {
    app,
    async chooseFile(content: string | Uint8Array = FILE, name = 'prep.csv') {
      app.services.filePicker.enqueueFile(name, content);
      await pressButton('Choose a CSV file');
    },
  };
}

test('highlights added and removed allergens', async () => {
  await (await renderImport()).chooseFile();
  expect(screen.getByText('Adds MILK')).toBeOnTheScreen();
  expect(screen.getByText('Removes CELERY')).toBeOnTheScreen();
});

test('shows the thawed shelf life of an added item', async () => {
  const { chooseFile } = await renderImport();
  await chooseFile('Name,Life,Allergens,Storage,Unit,Once thawed\nPeas,1 year,none,frozen,kg,24h');
  expect(screen.getByText(/Thawed shelf life: 1 day/)).toBeOnTheScreen();
});

test('shows the row number and cause of a refused row', async () => {
  await (await renderImport()).chooseFile();
  expect(screen.getByText('Row 4')).toBeOnTheScreen();
  expect(screen.getByText(/No allergens are given/)).toBeOnTheScreen();
});

test('brings imported items onto the phone', async () => {
  const { app, chooseFile } = await renderImport();
  await chooseFile();
  await pressButton('Import 2 items');
  expect(app.runtime.replica.getState().rows.items.size).toBe(2);
});

test('leads to the labels that now lack an allergen', async () => {
  const { app, chooseFile } = await renderImport({ hasBatch: true });
  await chooseFile();
  await pressButton('Import 2 items');
  await pressButton('Correct the labels');
  expect(app.getPathname()).toBe('/allergen-warnings');
});

test('reviews again when the catalog changed meanwhile', async () => {
  const { app, chooseFile } = await renderImport();
  await chooseFile();
  app.server.database.writeRows({ items: [{ ...item, allergens: ['fish'] }] });
  await pressButton('Import 2 items');
  expect(screen.getByText('The catalog has changed')).toBeOnTheScreen();
  expect(screen.getByText('Removes FISH')).toBeOnTheScreen();
});

test('keeps the review when the connection drops', async () => {
  const { app, chooseFile } = await renderImport();
  await chooseFile();
  await runInApp(() => app.services.network.setCondition('offline'));
  await pressButton('Import 2 items');
  expect(screen.getByText('Import needs a connection')).toBeOnTheScreen();
  expect(screen.getByText('Adds MILK')).toBeOnTheScreen();
});

test.each([
  ['prep.xlsx', 'PK', /It is a workbook/],
  ['prep.csv', new Uint8Array(LIMITS.catalogCsvBytes + 1), /larger than 2 MB/],
])('refuses %s without an upload', async (name, content, cause) => {
  const { app, chooseFile } = await renderImport();
  await chooseFile(content, name);
  expect(screen.getByText(cause)).toBeOnTheScreen();
  expect(app.services.network.calledRoutes).not.toContain('reviewCatalogImport');
});

test('shares the catalog as CSV', async () => {
  const { app } = await renderImport();
  await pressButton('Export 1 item');
  const [file] = app.services.fileSharing.sharedFiles;
  expect(new TextDecoder().decode(file?.bytes)).toContain('Chicken stock,Sauces,3 days,Celery');
});

test('synchronizes before an export, so that the file has the pending edits', async () => {
  const { app } = await renderImport();
  const earlierCallCount = app.services.network.calledRoutes.length;

  await pressButton('Export 1 item');

  const calledRoutes = app.services.network.calledRoutes.slice(earlierCallCount);
  expect(calledRoutes).toEqual(['pullChanges', 'exportCatalog']);
});

test('is closed to staff without the editCatalog permission', async () => {
  await renderAppAs('staff', { initialUrl: '/catalog/import' });
  expect(screen.getByText('You don’t have access to this')).toBeOnTheScreen();
});
