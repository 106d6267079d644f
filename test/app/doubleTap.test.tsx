import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createTestBackend, fillField, flushUpdates, renderAppAs, runInApp } from '../support/app';
import { seedBatch } from '../support/app/batches';

/** Both presses arrive before the next render, as they do while the JavaScript thread is busy. */
async function doubleTapButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await flushUpdates();
}

test('opens a batch once on a double tap of its row', async () => {
  const backend = createTestBackend();
  const batch = seedBatch(backend);
  const app = await renderAppAs('staff', { backend, initialUrl: `/stock/${batch.itemId}` });
  await doubleTapButton(/use by/i);

  await runInApp(() => router.back());

  expect(app.getPathname()).toBe(`/stock/${batch.itemId}`);
});

test('opens the Sync screen once on a double tap of the bar', async () => {
  const app = await renderAppAs('staff');
  await runInApp(() => app.services.network.setCondition('offline'));
  await doubleTapButton(/^Offline/);

  await runInApp(() => router.back());

  expect(app.getPathname()).toBe('/');
});

test('opens the recall results once when the search is submitted twice', async () => {
  const app = await renderAppAs('manager', { initialUrl: '/recall' });
  await fillField('Supplier batch code', 'lot-77');
  const input = screen.getByLabelText('Supplier batch code');
  await runInApp(() => {
    fireEvent(input, 'submitEditing');
    fireEvent(input, 'submitEditing');
  });

  await runInApp(() => router.back());

  expect(app.getPathname()).toBe('/recall');
});

test('hides a sheet when a second tap has already left its screen', async () => {
  await renderAppAs('staff', { initialUrl: '/scan' });
  const enterCodeButton = screen.getByRole('button', { name: 'Enter code by hand' });
  const homeTab = screen.getByRole('tab', { name: 'Home' });

  await runInApp(() => {
    fireEvent.press(enterCodeButton);
    fireEvent.press(homeTab);
  });

  expect(screen.queryByLabelText('Label code', { includeHiddenElements: true })).toBeNull();
});
