import { DAY_MS } from '@lidmark/domain';
import { DEMO_LOGINS, DEMO_SITE_ID } from '../../dev/demo/logins';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { NetworkError } from '../../src/services/api/Api';
import { buildUseIntent, createTestBatch } from '../support/domain';
import { createFakeKitchen, loadTestDevice, type TestDevice } from '../support/sync';

function listReplicaKeys({ services }: TestDevice): string[] {
  return [...services.storage.entries.keys()].filter((key) => key.startsWith('replica/'));
}

/** Ten rows in pages of two, of which the third page is lost. */
async function interruptFirstSync() {
  const kitchen = createFakeKitchen();
  for (let index = 0; index < 8; index += 1) {
    kitchen.server.database.writeRows({ batches: [createTestBatch(kitchen.item)] });
  }
  kitchen.server.pullPageSize = 2;
  let pullCount = 0;
  kitchen.interceptCalls(async ({ name }, sendRequest) => {
    if (name === 'pullChanges') pullCount += 1;
    if (pullCount === 3) throw new NetworkError('Page 3 was dropped');
    return sendRequest();
  });
  const device = await kitchen.createDeviceAs('staff');
  kitchen.interceptCalls(null);
  return device;
}

describe('the first sync', () => {
  test('reports the share of rows that it has downloaded', async () => {
    const device = await interruptFirstSync();

    expect(device.replica.getState()).toMatchObject({ downloadProgress: 0.4, syncedAt: null });
  });

  test('resumes at the next page after a restart', async () => {
    const restarted = await loadTestDevice((await interruptFirstSync()).services);
    const { calledRoutes } = restarted.services.network;
    calledRoutes.length = 0;

    await restarted.syncNow();

    expect(calledRoutes.filter((name) => name === 'pullChanges')).toHaveLength(3);
    expect(restarted.getRows('batches').size).toBe(9);
  });
});

describe('the stored replica', () => {
  test('opens without the server after the access token has expired', async () => {
    const { clock, createDeviceAs } = createFakeKitchen();
    const { services } = await createDeviceAs('staff');
    clock.advanceTime(DAY_MS);
    services.network.setCondition('offline');

    const restarted = await loadTestDevice(services);
    await restarted.syncNow();

    expect(restarted.session.getState().activeUserId).toBe(DEMO_LOGINS.staff.id);
    expect(restarted.getRows('batches').size).toBe(1);
  });

  test.each([
    ['damaged', '[{"id":'],
    ['in an unknown format version', '{"formatVersion":99,"value":[]}'],
  ])('is reloaded, and the queue kept, when a chunk is %s', async (_description, text) => {
    const { batch, createDeviceAs } = createFakeKitchen();
    const device = await createDeviceAs('staff');
    await device.dispatchIntents(buildUseIntent(batch.id, 1));
    const chunkKey = listReplicaKeys(device).find((key) => key.includes('/batches/')) ?? '';
    await device.services.storage.setItem(chunkKey, text);

    const restarted = await loadTestDevice(device.services);
    expect(restarted.replica.getState().syncedAt).toBeNull();
    await restarted.syncNow();

    expect(restarted.getRows('batches').get(batch.id)?.remaining).toBe(3);
  });

  test('drops a batch 7 days after it was closed', async () => {
    const { batch, clock, createDeviceAs } = createFakeKitchen();
    const device = await createDeviceAs('staff');
    await device.dispatchIntents(buildUseIntent(batch.id));
    await device.syncNow();

    clock.advanceTime(8 * DAY_MS);
    await device.syncNow();

    expect((await loadTestDevice(device.services)).getRows('batches').size).toBe(0);
  });

  test('rewrites one bounded chunk when one of 5,000 batches changes', async () => {
    const { server, item, batch, createDeviceAs } = createFakeKitchen();
    server.database.writeRows({
      batches: Array.from({ length: 5000 }, () => createTestBatch(item)),
    });
    const device = await createDeviceAs('staff');
    const { entries } = device.services.storage;
    const previousEntries = new Map(entries);

    await device.dispatchIntents(buildUseIntent(batch.id, 1));
    await device.syncNow();

    const changedChunks = listReplicaKeys(device)
      .filter((key) => key.includes('/batches/') && entries.get(key) !== previousEntries.get(key))
      .map((key) => entries.get(key) ?? '');
    expect(changedChunks).toHaveLength(1);
    expect(changedChunks.join('').length).toBeLessThan(200_000);
  });

  test('reports a refused write, and stores the rows once storage accepts them', async () => {
    const { server, item, createDeviceAs } = createFakeKitchen();
    const device = await createDeviceAs('staff');
    server.database.writeRows({ batches: [createTestBatch(item)] });
    device.services.storage.isRefusingWrites = true;
    await device.syncNow();
    expect(device.getFailure()).toBe('storage');

    device.services.storage.isRefusingWrites = false;
    await device.syncNow();

    expect((await loadTestDevice(device.services)).getRows('batches').size).toBe(2);
  });

  test('is deleted when the last account loses access to its site', async () => {
    const { server, createDeviceAs } = createFakeKitchen();
    const device = await createDeviceAs('staff');
    expect(listReplicaKeys(device)).toContain(`replica/${DEMO_SITE_ID}/manifest`);
    server.updateUser(DEMO_LOGINS.staff.id, { siteIds: [] });

    await device.syncNow();
    await device.waitUntilReplicaOpen();

    expect(listReplicaKeys(device)).toEqual([]);
  });
});

describe('the scheduler', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function startDevice() {
    const kitchen = createFakeKitchen();
    const device = await loadTestDevice(
      createFakeServices({ api: kitchen.api, clock: kitchen.clock }),
    );
    await device.session.getState().signIn(DEMO_LOGINS.staff);
    device.start();
    await jest.advanceTimersByTimeAsync(0);
    const { network } = device.services;
    network.calledRoutes.length = 0;
    return { ...kitchen, device, network };
  }

  test('pulls every 10 s', async () => {
    const { network } = await startDevice();

    await jest.advanceTimersByTimeAsync(30_000);

    expect(network.calledRoutes).toEqual(['pullChanges', 'pullChanges', 'pullChanges']);
  });

  test('does not poll in the background', async () => {
    const { device, network } = await startDevice();

    device.services.lifecycle.setForeground(false);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(network.calledRoutes).toEqual([]);
  });

  test('backs off while the server is unreachable', async () => {
    const { network } = await startDevice();

    network.setCondition('unreachable');
    await jest.advanceTimersByTimeAsync(600_000);

    expect(network.calledRoutes.length).toBeGreaterThan(10);
    expect(network.calledRoutes.length).toBeLessThan(30);
  });

  test('pushes on reconnect without waiting for the backoff', async () => {
    const { batch, device, network, getServerBatch } = await startDevice();
    network.setCondition('offline');
    await device.dispatchIntents(buildUseIntent(batch.id));
    await jest.advanceTimersByTimeAsync(600_000);

    network.setCondition('online');
    await jest.advanceTimersByTimeAsync(0);

    expect(getServerBatch()?.status).toBe('used');
  });
});
