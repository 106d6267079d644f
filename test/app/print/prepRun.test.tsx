import { generateId, type CatalogItem, type PrepRun } from '@lidmark/domain';
import { screen } from '@testing-library/react-native';
import { DEMO_SITE_ID } from '../../../dev/demo/logins';
import {
  DEMO_TIME,
  fillField,
  pressButton,
  pressByRole,
  renderAppAs,
  restartApp,
} from '../../support/app';
import {
  createBackendWithRows,
  createSiteItem,
  listNewBatches,
  listPrintedTexts,
} from '../../support/app/printing';

const STOCK = createSiteItem();
const AIOLI = createSiteItem({ name: 'Aioli', allergens: ['eggs'], unit: 'kg' });
const MORNING_PREP: PrepRun = {
  id: generateId(),
  siteId: DEMO_SITE_ID,
  name: 'Morning prep',
  lines: [
    { itemId: STOCK.id, quantity: 12, unit: 'l', copies: 12 },
    { itemId: AIOLI.id, quantity: 2, unit: 'kg', copies: 8 },
  ],
  deleted: false,
  updatedAt: DEMO_TIME,
};

async function openPrepRuns(aioliChanges: Partial<CatalogItem> = {}) {
  const items = [STOCK, { ...AIOLI, ...aioliChanges }];
  const backend = createBackendWithRows({ items, prepRuns: [MORNING_PREP] });
  const app = await renderAppAs('staff', { backend, initialUrl: '/print' });
  await pressButton('Prep run');
  return app;
}

async function openMorningPrep(aioliChanges?: Partial<CatalogItem>) {
  const app = await openPrepRuns(aioliChanges);
  await pressButton(/^Morning prep/);
  return app;
}

test('prints the 20 labels of a saved run in three taps over one connection', async () => {
  const app = await openMorningPrep();
  const printJobs = jest.spyOn(app.services.printer, 'printJobs');

  await pressButton('Print 20 labels');

  expect(printJobs).toHaveBeenCalledTimes(1);
  expect(await listNewBatches(app)).toMatchObject([
    { itemId: STOCK.id, quantity: 12, printCount: 12 },
    { itemId: AIOLI.id, quantity: 2, printCount: 8 },
  ]);
});

test('prints a saved run from its row', async () => {
  const app = await openPrepRuns();

  await pressButton('Print Morning prep');

  expect(app.services.printer.jobs).toHaveLength(20);
});

test('resumes at the first unprinted label', async () => {
  const app = await openMorningPrep();
  app.services.printer.setMode({ failAfterJobs: 14 });
  await pressButton('Print 20 labels');
  app.services.printer.setMode('ready');

  await pressButton('Retry');

  expect(listPrintedTexts(app).map((text) => text.split('\n')[0])).toEqual([
    ...Array(12).fill('Chicken stock'),
    ...Array(8).fill('Aioli'),
  ]);
});

test('says that Retry can repeat labels when the app was killed during the run', async () => {
  const app = await openMorningPrep();
  app.services.printer.setMode('hang');
  await pressButton('Print 20 labels');

  await restartApp(app);

  expect(screen.getByText(/labels may have come out.*Retry prints 20 labels/)).toBeOnTheScreen();
});

test('discards every batch of the run on Undo', async () => {
  const app = await openMorningPrep();
  await pressButton('Print 20 labels');

  await pressButton('Undo');

  expect(await listNewBatches(app)).toMatchObject([
    { discardReason: 'misprint' },
    { discardReason: 'misprint' },
  ]);
});

test('skips an item that was archived since the run was saved', async () => {
  const app = await openMorningPrep({ archived: true });
  expect(screen.getByText('Won’t print: archived in the catalog')).toBeOnTheScreen();

  await pressButton('Print 12 labels');

  expect(await listNewBatches(app)).toMatchObject([{ itemId: STOCK.id }]);
});

test('includes an item whose unit changed once its quantity is set again', async () => {
  const app = await openMorningPrep({ unit: 'portion' });
  await pressButton(/Tap to set the quantity/);

  await pressButton('Print 13 labels');

  expect(await listNewBatches(app)).toMatchObject([{ unit: 'l' }, { unit: 'portion' }]);
});

test('saves a new run for the site', async () => {
  const app = await openPrepRuns();
  await pressButton('New run');
  await pressByRole('checkbox', /Aioli/);
  await pressButton('Done');
  await fillField('Quantity', '1,5');
  await pressButton('Increase copies');
  await pressButton('Save');
  await fillField('Name', 'Evening prep');

  await pressButton('Save run');

  await app.syncNow();
  expect([...app.server.database.rows.prepRuns.values()]).toContainEqual(
    expect.objectContaining({
      name: 'Evening prep',
      lines: [{ itemId: AIOLI.id, quantity: 1.5, unit: 'kg', copies: 2 }],
    }),
  );
});

test('rejects the name of another run', async () => {
  await openPrepRuns();
  await pressButton('New run');
  await pressByRole('checkbox', /Aioli/);
  await pressButton('Done');
  await pressButton('Save');
  await fillField('Name', 'morning prep');

  await pressButton('Save run');

  expect(screen.getByText('Another run has this name')).toBeOnTheScreen();
});

test('deletes a saved run', async () => {
  await openMorningPrep();
  await pressButton('Delete this run');

  await pressButton('Delete run');

  expect(screen.getByText('No saved runs yet')).toBeOnTheScreen();
});
