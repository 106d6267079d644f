import { formatLabelCode, MINUTE_MS, type Permission, type Role } from '@lidmark/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { DEMO_LOGINS } from '../../../dev/demo/logins';
import {
  advanceTimers,
  confirmPicker,
  fillField,
  flushUpdates,
  pressButton,
  pressByRole,
  renderAppAs,
} from '../../support/app';
import {
  createBackendWithRows,
  createSiteItem,
  listNewBatches,
  listPrintedTexts,
} from '../../support/app/printing';

const STOCK = createSiteItem();

function openPrintForm(role: Role = 'staff', permissions: Permission[] = []) {
  const backend = createBackendWithRows({ items: [STOCK] });
  backend.server.updateUser(DEMO_LOGINS.staff.id, { permissions });
  return renderAppAs(role, { backend, initialUrl: `/print/${STOCK.id}` });
}

describe('label', () => {
  test('prints the code that the preview shows', async () => {
    const app = await openPrintForm();
    const previewText = screen.getByRole('img', { name: /^Label preview/ }).props['aria-label'];

    await pressButton('Print 1 label');

    const [batch] = await listNewBatches(app);
    expect(previewText).toContain(`Code ${formatLabelCode(String(batch?.labelCode))}`);
  });

  test('prints an allergen that was added while the form was open', async () => {
    const app = await openPrintForm();
    app.server.database.writeRows({ items: [{ ...STOCK, allergens: ['celery', 'soya'] }] });
    await app.syncNow();

    await pressButton('Print 1 label');

    expect(listPrintedTexts(app)).toEqual([expect.stringContaining('CELERY, SOYA')]);
  });

  test('creates one batch for two taps 100 ms apart', async () => {
    const app = await openPrintForm();
    await pressButton('Increase copies');
    const button = screen.getByRole('button', { name: 'Print 2 labels' });

    fireEvent.press(button);
    await advanceTimers(100);
    fireEvent.press(button);
    await flushUpdates();

    expect(await listNewBatches(app)).toHaveLength(1);
  });
});

describe('prep time', () => {
  test('is the time of the tap, not of opening the form', async () => {
    const app = await openPrintForm();
    app.clock.advanceTime(20 * MINUTE_MS);

    await pressButton('Print 1 label');

    expect(listPrintedTexts(app)).toEqual([expect.stringContaining('Prep 9 Feb 11:02')]);
  });

  test('moves the use-by when it is set earlier', async () => {
    const app = await openPrintForm();
    await pressButton(/^Prepared/);
    await confirmPicker({ time: '07:15' });

    await pressButton('Print 1 label');

    expect(listPrintedTexts(app)).toEqual([expect.stringContaining('12 Feb 2027 07:15')]);
  });

  test.each([
    [{ time: '11:30' }, 'The prep time can’t be later than now'],
    [{ date: '2027-02-01' }, 'Food prepared then is already past its use-by'],
  ])('blocks printing when it is set to %j', async (picked, expectedMessage) => {
    await openPrintForm();
    await pressButton(/^Prepared/);

    await confirmPicker(picked);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Print 1 label' })).toBeDisabled();
  });
});

describe('expiry override', () => {
  test('is not offered without permission overrideExpiry', async () => {
    await openPrintForm();

    expect(screen.queryByRole('button', { name: /^Use by/ })).not.toBeOnTheScreen();
  });

  test('rejects a later expiry for role staff', async () => {
    await openPrintForm('staff', ['overrideExpiry']);
    await pressButton(/^Use by/);

    await confirmPicker({ time: '18:00' });

    expect(screen.getByText('Only a manager can set a later use-by')).toBeOnTheScreen();
  });

  test.each([
    ['staff', '2027-02-10'],
    ['manager', '2027-02-14'],
  ] as const)('stores the expiry that role %s sets to %s', async (role, date) => {
    const app = await openPrintForm(role, ['overrideExpiry']);
    await pressButton(/^Use by/);
    await confirmPicker({ date, time: '12:00' });

    await pressButton('Print 1 label');

    expect(await listNewBatches(app)).toMatchObject([
      { expiresAt: Date.parse(`${date}T12:00:00Z`), isExpiryOverridden: true },
    ]);
  });
});

describe('quantity', () => {
  test('stores a typed quantity in the unit chosen afterwards', async () => {
    const app = await openPrintForm();
    await fillField('Quantity', '750');
    await pressByRole('radio', 'ml');

    await pressButton('Print 1 label');

    expect(await listNewBatches(app)).toMatchObject([{ quantity: 750, unit: 'ml' }]);
  });

  test('converts an untouched quantity with the unit', async () => {
    await openPrintForm();

    await pressByRole('radio', 'ml');

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('1000');
  });

  test('prints nothing for an ambiguous quantity', async () => {
    const app = await openPrintForm();
    await fillField('Quantity', '1,250');

    await pressButton('Print 1 label');

    expect(screen.getByText('Type 1250 or 1,25')).toBeOnTheScreen();
    expect(app.services.printer.jobs).toEqual([]);
  });
});

describe('custom item', () => {
  async function fillCustomItem(role: Role) {
    const app = await renderAppAs(role, { initialUrl: '/print' });
    await pressButton('Custom item');
    await fillField('Name', 'Sauce 50%25 & more');
    await fillField('Shelf life', '4');
    await pressByRole('radio', 'hours');
    return app;
  }

  test('needs an answer about allergens', async () => {
    await fillCustomItem('staff');

    await pressButton('Continue');

    expect(screen.getByText('Choose the allergens, or tap “No allergens”')).toBeOnTheScreen();
  });

  test('does not offer Save to catalog to role staff', async () => {
    await fillCustomItem('staff');

    expect(screen.queryByRole('switch', { name: 'Save to catalog' })).not.toBeOnTheScreen();
  });

  test('joins the catalog when a manager turns on Save to catalog', async () => {
    const app = await fillCustomItem('manager');
    await pressByRole('checkbox', 'Milk');
    await pressByRole('switch', 'Save to catalog');
    await pressButton('Continue');

    await pressButton('Print 1 label');

    await app.syncNow();
    expect([...app.server.database.rows.items.values()]).toMatchObject([
      { name: 'Sauce 50%25 & more', shelfLifeMinutes: 240, allergens: ['milk'], custom: false },
    ]);
  });
});
