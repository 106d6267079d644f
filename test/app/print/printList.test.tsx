import { HOUR_MS } from '@lidmark/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import type { FakePrinterMode } from '../../../dev/printer/FakeLabelPrinter';
import {
  advanceTimers,
  DEMO_TIME,
  fillField,
  flushUpdates,
  pressButton,
  pressByRole,
  renderAppAs,
} from '../../support/app';
import {
  createBackendWithRows,
  createSiteBatch,
  createSiteItem,
  listNewBatches,
} from '../../support/app/printing';

const STOCK = createSiteItem();
const AIOLI = createSiteItem({ name: 'Aioli', allergens: ['eggs'] });
const CREAM = createSiteItem({ name: 'Crème fraîche', category: 'Dairy', allergens: ['milk'] });

function openPrintTab(printerMode: FakePrinterMode = 'ready') {
  const batches = [
    createSiteBatch(STOCK, { quantity: 6, containerCount: 3, preparedAt: DEMO_TIME - 2 * HOUR_MS }),
    createSiteBatch(AIOLI),
  ];
  return renderAppAs('staff', {
    backend: createBackendWithRows({ items: [STOCK, AIOLI, CREAM], batches }),
    initialUrl: '/print',
    prepareDevice: ({ printer }) => printer.setMode(printerMode),
  });
}

function listVisibleNames(): unknown[] {
  const names = screen.queryAllByText(/^(Aioli|Chicken stock|Crème fraîche)$/);
  return names.map((name) => name.props.children);
}

describe('search', () => {
  test('lists recent items first, newest first', async () => {
    await openPrintTab();

    expect(listVisibleNames()).toEqual(['Aioli', 'Chicken stock', 'Crème fraîche']);
  });

  test.each([
    ['creme', 'Crème fraîche'],
    ['STOCK chick', 'Chicken stock'],
  ])('finds only the matching item for %s', async (query, expectedName) => {
    await openPrintTab();

    await fillField('Search the catalog', query);

    expect(listVisibleNames()).toEqual([expectedName]);
  });

  test('filters by category', async () => {
    await openPrintTab();

    await pressByRole('radio', 'Dairy');

    expect(listVisibleNames()).toEqual(['Crème fraîche']);
  });

  test('prefills the custom item with a query that has no match', async () => {
    await openPrintTab();
    await fillField('Search the catalog', 'Staff curry');

    await pressButton('Custom item');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Staff curry');
  });
});

describe('one-tap print', () => {
  test('prints one copy with the last quantity', async () => {
    const app = await openPrintTab();

    await pressButton('Print Chicken stock');

    expect(await listNewBatches(app)).toMatchObject([{ quantity: 6, unit: 'l', printCount: 1 }]);
  });

  test('creates one batch for two taps 100 ms apart', async () => {
    const app = await openPrintTab();

    fireEvent.press(screen.getByRole('button', { name: 'Print Chicken stock' }));
    await advanceTimers(100);
    await pressButton('Print Chicken stock');

    expect(await listNewBatches(app)).toHaveLength(1);
  });

  test('creates a second batch for a tap one second later', async () => {
    const app = await openPrintTab();

    await pressButton('Print Chicken stock');
    await advanceTimers(1000);
    await pressButton('Print Chicken stock');

    expect(await listNewBatches(app)).toHaveLength(2);
  });

  test('keeps the order of the rows', async () => {
    await openPrintTab();

    await pressButton('Print Chicken stock');

    expect(listVisibleNames()).toEqual(['Aioli', 'Chicken stock', 'Crème fraîche']);
  });

  test('discards the batch as a misprint on Undo', async () => {
    const app = await openPrintTab();
    await pressButton('Print Chicken stock');

    await pressButton('Undo');

    expect(await listNewBatches(app)).toMatchObject([{ discardReason: 'misprint' }]);
  });
});

describe('printer status', () => {
  test.each([
    ['ready', 'Printer ready'],
    ['refuse', 'Printer offline'],
    ['mediaOut', 'Out of labels'],
    ['hang', 'Checking…'],
  ] as const)('shows the status of a printer in mode %s as %s', async (mode, expectedLabel) => {
    await openPrintTab(mode);

    expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
  });

  test('asks the printer again on the next minute', async () => {
    const app = await openPrintTab();
    app.services.printer.setMode('refuse');

    await advanceTimers(60_000);
    await flushUpdates();

    expect(screen.getByRole('button', { name: 'Printer offline' })).toBeOnTheScreen();
  });
});
