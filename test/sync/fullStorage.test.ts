import { DAY_MS } from '@lidmark/domain';
import { DEMO_LOGINS } from '../../dev/demo/logins';
import { getActiveAccount } from '../../src/stores/sessionStore';
import { buildUseIntent, createTestBatch } from '../support/domain';
import { createFakeKitchen, loadTestDevice } from '../support/sync';

async function createFullDevice() {
  const kitchen = createFakeKitchen();
  const device = await kitchen.createDeviceAs('staff');
  await device.dispatchIntents(buildUseIntent(kitchen.batch.id, 1));
  device.services.storage.isRefusingWrites = true;
  return { ...kitchen, device };
}

describe('a phone whose storage refuses writes', () => {
  test('shows every page of its colleagues’ changes, and reports the fault', async () => {
    const { server, item, device } = await createFullDevice();
    for (let index = 0; index < 4; index += 1) {
      server.database.writeRows({ batches: [createTestBatch(item)] });
    }
    server.pullPageSize = 2;

    await device.syncNow();

    expect([device.getRows('batches').size, device.getFailure()]).toEqual([5, 'storage']);
  });

  test('learns of a change to its user’s permissions', async () => {
    const { server, device } = await createFullDevice();
    server.updateUser(DEMO_LOGINS.staff.id, { permissions: ['editCatalog'] });

    await device.syncNow();

    expect(getActiveAccount(device.session.getState())?.user.permissions).toEqual(['editCatalog']);
  });

  test('detects a wrong clock', async () => {
    const { device } = await createFullDevice();
    device.services.setClockSkew(DAY_MS);

    await device.syncNow();

    expect(device.isClockWrong.getState().value).toBe(true);
  });

  test('applies a pending change once, however often it is sent', async () => {
    const { batch, device, getServerBatch } = await createFullDevice();

    await device.syncNow();
    await device.syncNow();

    expect(getServerBatch()?.remaining).toBe(3);
    expect(device.getRows('batches').get(batch.id)?.remaining).toBe(3);
  });

  test('still shows that change after a restart', async () => {
    const { batch, device } = await createFullDevice();
    await device.syncNow();

    const restarted = await loadTestDevice(device.services);

    expect(restarted.getRows('batches').get(batch.id)?.remaining).toBe(3);
  });
});
