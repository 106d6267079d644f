import { DAY_MS } from '@lidmark/domain';
import { createTestBackend, pressButton, renderAppAs } from '../support/app';
import { readServerBatch, scanLabel, seedBatch } from '../support/app/batches';
import { DEMO_TIME } from '../support/demoTime';
import { extractLabelCode } from '../support/printer/extractLabelText';

test('reprinting a scanned batch replaces it with a batch that has a fresh expiry', async () => {
  const backend = createTestBackend();
  const batch = seedBatch(backend, { preparedAt: DEMO_TIME - DAY_MS });
  const app = await renderAppAs('staff', { backend, initialUrl: '/scan' });

  await scanLabel(app, batch.labelCode);
  await pressButton('Reprint with fresh expiry');
  await pressButton('Print 1 new label');

  const oldBatch = await readServerBatch(app, batch.id);
  const newBatch = await readServerBatch(app, oldBatch.replacedById);
  expect(oldBatch.status).toBe('replaced');
  expect(newBatch).toMatchObject({ status: 'active', remaining: 4, printCount: 1 });
  expect(newBatch.preparedAt).toBeGreaterThanOrEqual(DEMO_TIME);
  expect(newBatch.expiresAt).toBe(newBatch.preparedAt + 3 * DAY_MS);
  expect(app.services.printer.jobs.map(extractLabelCode)).toEqual([newBatch.labelCode]);
  expect(app.getPathname()).toBe(`/batch/${newBatch.id}`);
});
