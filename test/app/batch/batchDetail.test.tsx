import {
  DAY_MS,
  generateId,
  HOUR_MS,
  MINUTE_MS,
  MINUTES_PER_DAY,
  type Batch,
  type CatalogItem,
  type Role,
} from '@lidmark/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { DEMO_LOGINS } from '../../../dev/demo/logins';
import {
  advanceTimers,
  createTestBackend,
  fillField,
  flushUpdates,
  pressButton,
  pressByRole,
  renderAppAs,
  runInApp,
} from '../../support/app';
import { readServerBatch, seedBatch } from '../../support/app/batches';
import { DEMO_TIME } from '../../support/demoTime';
import { TEST_STAFF } from '../../support/domain';
import { extractLabelCode, extractLabelText } from '../../support/printer/extractLabelText';

const THREE_CONTAINERS = { quantity: 6, containerCount: 3 };
const EXPIRED = { preparedAt: DEMO_TIME - 3 * DAY_MS - 3 * HOUR_MS };
const REPRINT = { name: 'Reprint with fresh expiry' };

async function openBatch(
  batchFields: Partial<Batch> = {},
  { role = 'staff', item }: { role?: Role; item?: Partial<CatalogItem> } = {},
) {
  const backend = createTestBackend();
  const batch = seedBatch(backend, batchFields, item);
  const app = await renderAppAs(role, { backend, initialUrl: `/batch/${batch.id}` });
  return {
    app,
    batch,
    printer: app.services.printer,
    readBatch: () => readServerBatch(app, batch.id),
  };
}

describe('mark used', () => {
  test('takes one container, once, on a double tap', async () => {
    const { readBatch } = await openBatch(THREE_CONTAINERS);
    await pressButton('Mark used');
    const button = screen.getByRole('button', { name: 'One container (2 L)' });
    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();
    expect((await readBatch()).remaining).toBe(4);
  });

  test('takes a typed amount', async () => {
    await openBatch();
    await pressButton('Mark used');
    await pressButton('Other amount');
    await fillField('Amount', '1,5');
    await pressButton('Save amount');
    expect(screen.getByText('2.5 L left of 4 L · Chilled')).toBeOnTheScreen();
  });

  test('refuses more than remains', async () => {
    await openBatch();
    await pressButton('Mark used');
    await pressButton('Other amount');
    await fillField('Amount', '5');
    await pressButton('Save amount');
    expect(screen.getByText('Only 4 L left')).toBeOnTheScreen();
  });
});

describe('discard', () => {
  test('needs a reason', async () => {
    const { readBatch } = await openBatch();
    await pressButton('Discard');
    await pressButton('Discard 4 L');
    expect(screen.getByText('Choose a reason')).toBeOnTheScreen();
    expect((await readBatch()).status).toBe('active');
  });

  test('takes one container with its reason', async () => {
    await openBatch(THREE_CONTAINERS);
    await pressButton('Discard');
    await pressByRole('radio', 'Dropped');
    await pressButton('Discard 2 L');
    expect(screen.getByText('2 L discarded: dropped')).toBeOnTheScreen();
  });

  test('closes a whole expired batch in two taps', async () => {
    const { readBatch } = await openBatch({ ...EXPIRED, ...THREE_CONTAINERS });
    await pressButton('Discard');
    await pressButton('Discard 6 L');
    expect(await readBatch()).toMatchObject({ status: 'discarded', discardReason: 'expired' });
  });

  test('offers "Already used up" under the reason other', async () => {
    const { readBatch } = await openBatch(EXPIRED);
    await pressButton('Discard');
    await pressByRole('radio', 'Other');
    await pressByRole('switch', 'Already used up');
    await pressButton('Mark 4 L as used up');
    expect((await readBatch()).discardReason).toBe('alreadyUsed');
  });
});

describe('expiry', () => {
  test('turns an open screen red and closes its Mark used sheet', async () => {
    const { app } = await openBatch({ expiresAt: DEMO_TIME + 30_000 });
    await pressButton('Mark used');
    app.clock.advanceTime(MINUTE_MS);
    await advanceTimers(MINUTE_MS);
    expect(screen.getByText('Do not use. Discard it now.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(All|Mark used)/ })).toBeNull();
  });

  test('hides reprint from staff', async () => {
    await openBatch(EXPIRED);
    expect(screen.getByText('Expired 3 h ago')).toBeOnTheScreen();
    expect(screen.queryByRole('button', REPRINT)).toBeNull();
  });

  test('offers reprint to a manager', async () => {
    await openBatch(EXPIRED, { role: 'manager' });
    expect(screen.getByRole('button', REPRINT)).toBeEnabled();
  });

  test('disables reprint, with the reason, after latestUseBy', async () => {
    await openBatch({ ...EXPIRED, latestUseBy: DEMO_TIME - HOUR_MS }, { role: 'manager' });
    expect(screen.getByRole('button', REPRINT)).toBeDisabled();
    expect(screen.getByText(/final use-by has passed/)).toBeOnTheScreen();
  });
});

describe('labels', () => {
  test('prints another copy with the same code', async () => {
    const { batch, printer, readBatch } = await openBatch();
    await pressButton('More actions');
    await pressButton(/^Print another copy/);
    expect(printer.jobs.map(extractLabelCode)).toEqual([batch.labelCode]);
    expect((await readBatch()).printCount).toBe(2);
  });

  test('retries every label of a batch that never printed', async () => {
    const { printer } = await openBatch({ ...THREE_CONTAINERS, events: [], printCount: 0 });
    await pressButton('Retry printing');
    expect(printer.jobs).toHaveLength(3);
    expect(screen.queryByText(/not printed/)).toBeNull();
  });

  test('saves a reprint that the printer refuses, with printCount 0', async () => {
    const { app, printer, readBatch } = await openBatch();
    printer.setMode('refuse');
    await pressButton(REPRINT.name);
    await pressButton('Print 1 new label');
    const successor = await readServerBatch(app, (await readBatch()).replacedById);
    expect(successor.printCount).toBe(0);
    expect(screen.getByText('Printer offline – retry')).toBeOnTheScreen();
  });

  test('leaves the batch unchanged when a reprint finds no printer set up', async () => {
    const { app, readBatch } = await openBatch();
    await runInApp(() => app.runtime.printerConfig.getState().updateValue(() => null));
    await pressButton(REPRINT.name);
    await pressButton('Print 1 new label');
    expect((await readBatch()).status).toBe('active');
  });

  test('prints a corrected label for each remaining container', async () => {
    const { printer } = await openBatch({
      ...THREE_CONTAINERS,
      remaining: 3,
      allergensSnapshot: [],
    });
    await pressButton('Print corrected label');
    expect(printer.jobs.map(extractLabelText)).toEqual(
      Array(2).fill(expect.stringContaining('CELERY')),
    );
  });

  test('notes what older labels lack after a correction', async () => {
    await openBatch({ allergensSnapshot: [] });
    await pressButton('Print corrected label');
    expect(screen.queryByText('Label is missing CELERY')).toBeNull();
    expect(screen.getByText('Older labels are missing CELERY')).toBeOnTheScreen();
  });

  test('keeps the allergen warning when only some corrected labels print', async () => {
    const { app } = await openBatch({ ...THREE_CONTAINERS, allergensSnapshot: [] });
    app.services.printer.setMode({ failAfterJobs: 2 });
    await pressButton('Print corrected label');
    expect(screen.getByText('Label is missing CELERY')).toBeOnTheScreen();
    expect(screen.queryByText(/^In date/)).toBeNull();
  });

  test('corrects every listed batch from the allergen warnings', async () => {
    const backend = createTestBackend();
    seedBatch(backend, { ...THREE_CONTAINERS, allergensSnapshot: [] });
    seedBatch(backend, { allergensSnapshot: [] }, { name: 'Soup' });
    const app = await renderAppAs('staff', { backend, initialUrl: '/allergen-warnings' });
    await pressButton('Print 4 corrected labels');
    expect(app.services.printer.jobs).toHaveLength(4);
    expect(screen.getByText('No labels to correct')).toBeOnTheScreen();
  });
});

test('shows a failed cooling check instead of "In date"', async () => {
  const { app, batch } = await openBatch();
  const logId = generateId();
  const scope = { actor: { ...TEST_STAFF, id: DEMO_LOGINS.staff.id }, siteId: batch.siteId };
  await runInApp(() =>
    app.runtime.dispatcher.dispatchMutations(scope, [
      { type: 'cooling.start', payload: { logId, batchId: batch.id, name: 'Stock', valueC: 75 } },
      { type: 'cooling.addReading', payload: { logId, valueC: 30, note: 'Warm', isFinal: true } },
    ]),
  );
  expect(screen.getByText('Failed its cooling check')).toBeOnTheScreen();
  expect(screen.queryByText('In date')).toBeNull();
});

describe('freezing', () => {
  async function freezeOneContainer() {
    const item = { frozenShelfLifeMinutes: 90 * MINUTES_PER_DAY };
    const context = await openBatch(THREE_CONTAINERS, { item });
    await pressButton('More actions');
    await pressButton(/^Freeze/);
    await pressByRole('radio', 'One container (2 L)');
    await pressButton('Freeze and print 1 label');
    return context;
  }

  test('moves part of a batch to a linked batch with a FROZEN label', async () => {
    const { printer, readBatch } = await freezeOneContainer();
    expect(printer.jobs.map(extractLabelText)).toEqual([expect.stringContaining('FROZEN')]);
    expect(screen.getByText('2 L left of 2 L · Frozen')).toBeOnTheScreen();
    expect(await readBatch()).toMatchObject({ status: 'active', remaining: 4 });
  });

  test('names freezing as the origin of a batch whose parent was a reprint', async () => {
    await openBatch({ reprintCount: 1 }, { item: { frozenShelfLifeMinutes: MINUTES_PER_DAY } });
    await pressButton('More actions');
    await pressButton(/^Freeze/);
    await pressButton('Freeze and print 1 label');
    expect(screen.getByText('Frozen from an earlier batch')).toBeOnTheScreen();
  });

  test('links the two batches both ways in the history', async () => {
    const { app, batch } = await freezeOneContainer();
    const frozenPathname = app.getPathname();
    await pressButton(/^Frozen from an earlier batch/);
    expect(app.getPathname()).toBe(`/batch/${batch.id}`);
    await pressButton(/^2 L frozen/);
    expect(app.getPathname()).toBe(frozenPathname);
  });
});
