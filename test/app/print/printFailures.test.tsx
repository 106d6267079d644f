import { ALLERGENS, HOUR_MS, MINUTE_MS } from '@lidmark/domain';
import { screen } from '@testing-library/react-native';
import type { FakePrinterMode } from '../../../dev/printer/FakeLabelPrinter';
import {
  advanceTimers,
  fillField,
  pressButton,
  pressByRole,
  renderAppAs,
  restartApp,
  runInApp,
} from '../../support/app';
import { createBackendWithRows, createSiteItem, listNewBatches } from '../../support/app/printing';

function openPrintForm({ item = createSiteItem(), hasPrinter = true } = {}) {
  const backend = createBackendWithRows({ items: [item] });
  return renderAppAs('staff', { backend, hasPrinter, initialUrl: `/print/${item.id}` });
}

async function printFiveCopies(printerMode: FakePrinterMode) {
  const app = await openPrintForm();
  app.services.printer.setMode(printerMode);
  for (let copies = 1; copies < 5; copies += 1) await pressButton('Increase copies');
  await pressButton('Print 5 labels');
  return app;
}

describe('printer failure', () => {
  test('names the cause and sends nothing when the printer reports media out', async () => {
    const app = await printFiveCopies('mediaOut');

    expect(screen.getByText('Printer out of labels – load a roll and retry')).toBeOnTheScreen();
    expect(await listNewBatches(app)).toMatchObject([{ printCount: 0 }]);
    expect(app.services.printer.jobs).toEqual([]);
  });

  test('counts 2 labels when the write fails after copy 2 of 5', async () => {
    const app = await printFiveCopies({ failAfterJobs: 2 });

    expect(await listNewBatches(app)).toMatchObject([{ printCount: 2 }]);
  });

  test('sends 3 labels on Retry when the write failed after copy 2 of 5', async () => {
    const app = await printFiveCopies({ failAfterJobs: 2 });
    app.services.printer.setMode('ready');

    await pressButton('Retry');

    expect(app.services.printer.jobs).toHaveLength(5);
    expect(await listNewBatches(app)).toMatchObject([{ printCount: 5 }]);
  });

  test('reports a hanging printer as offline after the timeout', async () => {
    await printFiveCopies('hang');

    await advanceTimers(5000);

    expect(await screen.findByText('Printer offline – retry')).toBeOnTheScreen();
  });

  test('removes the banner on Dismiss', async () => {
    await printFiveCopies('refuse');

    await pressButton('Dismiss');

    expect(screen.queryByText('Printer offline – retry')).not.toBeOnTheScreen();
  });
});

describe('restart', () => {
  const REPEAT_WARNING = /labels may have come out.*Retry prints 5 labels/;

  async function killAppDuringPrint() {
    const app = await printFiveCopies('hang');
    app.services.printer.setMode('ready');
    await restartApp(app);
    return app;
  }

  test('says that Retry can repeat labels when the app was killed during the print', async () => {
    await killAppDuringPrint();

    expect(screen.getByText(REPEAT_WARNING)).toBeOnTheScreen();
  });

  test('resends nothing by itself', async () => {
    const app = await killAppDuringPrint();

    await advanceTimers(MINUTE_MS);

    expect(app.services.printer.jobs).toEqual([]);
  });

  test('keeps the warning when Retry finds the printer offline', async () => {
    const app = await killAppDuringPrint();
    app.services.printer.setMode('refuse');

    await pressButton('Retry');

    expect(screen.getByText(REPEAT_WARNING)).toBeOnTheScreen();
  });

  test('gives the exact count when the print had failed before the restart', async () => {
    const app = await printFiveCopies({ failAfterJobs: 2 });

    await restartApp(app);

    expect(screen.getByText('Chicken stock saved, 3 labels still to print.')).toBeOnTheScreen();
  });
});

describe('refusal', () => {
  test('leads to Printer Settings when no printer is set up', async () => {
    const app = await openPrintForm({ hasPrinter: false });
    await pressButton('Print 1 label');

    await pressButton('Open Printer Settings');

    expect(app.getPathname()).toBe('/printer');
    expect(await listNewBatches(app)).toEqual([]);
  });

  test('saves no batch when the allergens do not fit the label', async () => {
    const item = createSiteItem({ allergens: [...ALLERGENS] });
    const app = await openPrintForm({ item });
    const { updateValue } = app.runtime.printerConfig.getState();
    await runInApp(() =>
      updateValue((config) => config && { ...config, labelWidthMm: 51, labelHeightMm: 25 }),
    );

    await pressButton('Print 1 label');

    expect(screen.getByText('Label too small for Chicken stock')).toBeOnTheScreen();
    expect(await listNewBatches(app)).toEqual([]);
  });
});

describe('wrong clock', () => {
  async function printWithWrongClock() {
    const app = await openPrintForm();
    app.services.setClockSkew(HOUR_MS);
    await app.syncNow();
    await pressButton('Print 1 label');
    return app;
  }

  test('stops printing', async () => {
    const app = await printWithWrongClock();

    expect(screen.getByText('This phone’s clock is wrong')).toBeOnTheScreen();
    expect(app.services.printer.jobs).toEqual([]);
  });

  test('cannot be confirmed while the server is reachable', async () => {
    await printWithWrongClock();

    expect(screen.queryByRole('button', { name: /time are right/ })).not.toBeOnTheScreen();
  });

  test('allows printing once the clock agrees', async () => {
    const app = await printWithWrongClock();
    app.services.setClockSkew(0);
    await pressButton('Check again');
    await advanceTimers(1000);

    await pressButton('Print 1 label');

    expect(app.services.printer.jobs).toHaveLength(1);
  });

  test('allows printing offline once the user confirms the time', async () => {
    const app = await printWithWrongClock();
    await runInApp(() => app.services.network.setCondition('offline'));
    await pressButton('This date and time are right');
    await advanceTimers(1000);

    await pressButton('Print 1 label');

    expect(app.services.printer.jobs).toHaveLength(1);
  });
});

describe('Printer Settings', () => {
  function openPrinterSettings() {
    return renderAppAs('staff', { hasPrinter: false, initialUrl: '/printer' });
  }

  test('stores the address, size and resolution', async () => {
    const app = await openPrinterSettings();
    await fillField('Printer address', '192.0.2.20');
    await pressByRole('radio', '50 × 30 mm');
    await pressByRole('radio', '300 dpi');

    await pressButton('Save printer');

    expect(app.runtime.printerConfig.getState().value).toEqual({
      host: '192.0.2.20',
      port: 9100,
      labelWidthMm: 50,
      labelHeightMm: 30,
      dpi: 300,
    });
  });

  test('rejects an incomplete address', async () => {
    await openPrinterSettings();
    await fillField('Printer address', '192.0.2');

    await pressButton('Save printer');

    expect(screen.getByText('Enter an address like 192.168.1.50')).toBeOnTheScreen();
  });

  test('prints the test label at the resolution that the printer reports', async () => {
    const app = await openPrinterSettings();
    jest
      .spyOn(app.services.printer, 'queryStatus')
      .mockResolvedValue({ fault: null, dotsPerMm: 12 });
    await fillField('Printer address', '192.0.2.20');

    await pressButton('Test print');

    expect(app.services.printer.jobs).toEqual([expect.stringContaining(`^PW${57 * 12}`)]);
    expect(screen.getByRole('radio', { name: '300 dpi' })).toBeChecked();
  });

  test('explains local network access when the test print fails', async () => {
    const app = await openPrinterSettings();
    app.services.printer.setMode('refuse');
    await fillField('Printer address', '192.0.2.20');

    await pressButton('Test print');

    expect(screen.getByText(/turn on Local Network/)).toBeOnTheScreen();
  });
});
