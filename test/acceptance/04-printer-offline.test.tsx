import { screen } from '@testing-library/react-native';
import { pressButton, renderAppAs } from '../support/app';
import { createBackendWithRows, createSiteItem, listNewBatches } from '../support/app/printing';

async function printWithPrinterOff() {
  const app = await renderAppAs('staff', {
    backend: createBackendWithRows({ items: [createSiteItem()] }),
    initialUrl: '/print',
    prepareDevice: ({ printer }) => printer.setMode('refuse'),
  });
  await pressButton(/Chicken stock/);
  await pressButton('Print 1 label');
  return app;
}

test('saves the batch with printCount 0 and says that the printer is offline', async () => {
  const app = await printWithPrinterOff();

  expect(screen.getByText('Printer offline – retry')).toBeOnTheScreen();
  expect(await listNewBatches(app)).toMatchObject([{ status: 'active', printCount: 0 }]);
});

test('prints the saved batch on Retry', async () => {
  const app = await printWithPrinterOff();
  app.services.printer.setMode('ready');

  await pressButton('Retry');

  expect(app.services.printer.jobs).toHaveLength(1);
  expect(await listNewBatches(app)).toMatchObject([{ printCount: 1 }]);
  expect(screen.queryByText('Printer offline – retry')).not.toBeOnTheScreen();
});
