import { screen } from '@testing-library/react-native';
import { createTestBackend, pressButton, renderAppAs } from '../support/app';
import { readServerBatch, scanLabel, seedBatch } from '../support/app/batches';

test('a batch that was marked used scans as used, with no actions', async () => {
  const backend = createTestBackend();
  const batch = seedBatch(backend);
  const app = await renderAppAs('staff', { backend, initialUrl: '/scan' });

  await scanLabel(app, batch.labelCode);
  await pressButton('Mark used');
  await pressButton('All (4 L)');
  await pressButton('Back');
  await scanLabel(app, batch.labelCode);

  expect(await readServerBatch(app, batch.id)).toMatchObject({ status: 'used', remaining: 0 });
  expect(screen.getByText('Used up')).toBeOnTheScreen();
  expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', { name: 'Back' })]);
});
