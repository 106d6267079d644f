import { formatLabelCode } from '@lidmark/domain';
import { screen } from '@testing-library/react-native';
import { createTestBackend, fillField, pressButton, renderAppAs } from '../support/app';
import { seedBatch } from '../support/app/batches';

test('with the camera denied, Scan explains why and a typed code opens the batch', async () => {
  const backend = createTestBackend();
  const batch = seedBatch(backend);
  const app = await renderAppAs('staff', {
    backend,
    initialUrl: '/scan',
    prepareDevice: ({ camera }) => {
      camera.permission = 'denied';
    },
  });
  expect(screen.getByText(/needs the camera to read QR codes/)).toBeOnTheScreen();

  await fillField('Label code', formatLabelCode(batch.labelCode).toLowerCase());
  await pressButton('Find batch');

  expect(app.getPathname()).toBe(`/batch/${batch.id}`);
  expect(screen.getByRole('heading', { name: 'Chicken stock' })).toBeOnTheScreen();
});
