import { screen } from '@testing-library/react-native';
import { DEMO_SITE_ID } from '../../dev/demo/logins';
import {
  createTestBackend,
  loadDeviceAs,
  pressButton,
  pressByRole,
  renderAppAs,
  runInApp,
} from '../support/app';
import { createTestItem } from '../support/domain/rowBuilders';

test('stock received in airplane mode is pending, then appears on a second device', async () => {
  const backend = createTestBackend();
  const item = createTestItem({ siteId: DEMO_SITE_ID, name: 'Double cream' });
  backend.server.database.writeRows({ items: [item] });
  const secondDevice = await loadDeviceAs('manager', backend);
  const app = await renderAppAs('staff', { backend, initialUrl: `/receive?itemId=${item.id}` });
  await runInApp(() => app.services.network.setCondition('offline'));

  await pressByRole('radio', 'In 3 days');
  await pressButton('Add to stock');
  expect(screen.getByText('Offline – 1 change pending')).toBeOnTheScreen();
  await runInApp(() => app.services.network.setCondition('online'));
  await secondDevice.syncNow();

  expect(screen.getByText('All changes saved')).toBeOnTheScreen();
  expect([...secondDevice.replica.getState().rows.batches.values()]).toMatchObject([
    { itemNameSnapshot: 'Double cream', source: 'delivery', remaining: 1 },
  ]);
});
