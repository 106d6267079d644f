import { DAY_MS, DomainError, LIMITS, MINUTE_MS } from '@lidmark/domain';
import { DEMO_LOGINS, DEMO_SITE_ID } from '../../dev/demo/logins';
import { StorageError } from '../../src/services/storage/versionedJson';
import { buildCreateItemIntent, buildCreateRecordIntent, buildUseIntent } from '../support/domain';
import { createFakeKitchen, loadTestDevice } from '../support/sync';

type Kitchen = ReturnType<typeof createFakeKitchen>;

function failPushesContaining(kitchen: Kitchen, text: string): void {
  kitchen.interceptCalls(async ({ name, input }, sendRequest) => {
    if (name === 'pushMutations' && JSON.stringify(input).includes(text)) {
      throw new DomainError('server_error', `The push contains ${text}`);
    }
    return sendRequest();
  });
}

describe('the queue', () => {
  test('shows a pending change after a restart', async () => {
    const { batch, createDeviceAs } = createFakeKitchen();
    const device = await createDeviceAs('staff');
    await device.dispatchIntents(buildUseIntent(batch.id, 1));

    const restarted = await loadTestDevice(device.services);

    expect(restarted.getRows('batches').get(batch.id)?.remaining).toBe(3);
  });

  test('neither queues nor shows a change that storage refuses', async () => {
    const { batch, createDeviceAs } = createFakeKitchen();
    const device = await createDeviceAs('staff');
    device.services.storage.isRefusingWrites = true;

    await expect(device.dispatchIntents(buildUseIntent(batch.id))).rejects.toThrow(StorageError);

    expect(device.listEntryStatuses()).toEqual([]);
    expect(device.getRows('batches').get(batch.id)?.remaining).toBe(4);
  });

  test('keeps the readable entries and reports an unreadable chunk', async () => {
    const { batch, createDeviceAs } = createFakeKitchen();
    const device = await createDeviceAs('staff');
    await device.dispatchIntents(buildUseIntent(batch.id, 1));
    await device.services.storage.setItem('queue/7', '{"formatVer');

    const restarted = await loadTestDevice(device.services);

    expect(restarted.listEntryStatuses()).toEqual(['pending']);
    expect(restarted.queue.getState().unreadableChunkCount).toBe(1);
  });

  test('drops a confirmed entry after 7 days', async () => {
    const { clock, createDeviceAs } = createFakeKitchen();
    const device = await createDeviceAs('staff');
    await device.dispatchIntents(buildCreateRecordIntent());
    await device.syncNow();

    clock.advanceTime(7 * DAY_MS + MINUTE_MS);
    await device.syncNow();

    expect(device.listEntryStatuses()).toEqual([]);
  });
});

describe('a push', () => {
  test('splits a queue that exceeds the limit of one request', async () => {
    const { server, createDeviceAs } = createFakeKitchen();
    const device = await createDeviceAs('staff');
    const count = LIMITS.mutationsPerPush + 1;
    await device.dispatchIntents(...Array.from({ length: count }, () => buildCreateRecordIntent()));

    await device.syncNow();

    expect(server.database.rows.records.size).toBe(count);
  });

  test('rolls back a refused change and sends the later ones', async () => {
    const { server, createDeviceAs } = createFakeKitchen();
    const device = await createDeviceAs('manager');
    const intent = buildCreateItemIntent();
    await device.dispatchIntents(intent, buildCreateRecordIntent());
    server.updateUser(DEMO_LOGINS.manager.id, { role: 'staff', permissions: [] });

    await device.syncNow();

    expect(device.listEntryStatuses()).toEqual(['rejected', 'confirmed']);
    expect(device.getRows('items').has(intent.payload.itemId)).toBe(false);
  });

  test('rejects only the mutation that repeatedly draws a 500', async () => {
    const kitchen = createFakeKitchen();
    const device = await kitchen.createDeviceAs('staff');
    const notes = ['first', 'faulty', 'last'];
    await device.dispatchIntents(...notes.map((note) => buildCreateRecordIntent({ note })));
    failPushesContaining(kitchen, 'faulty');

    for (let cycleIndex = 0; cycleIndex < 3; cycleIndex += 1) await device.syncNow();

    expect(device.listEntryStatuses()).toEqual(['confirmed', 'rejected', 'confirmed']);
  });

  test('saves a mutation that drew a 500 when it is retried', async () => {
    const kitchen = createFakeKitchen();
    const device = await kitchen.createDeviceAs('staff');
    await device.dispatchIntents(buildCreateRecordIntent({ note: 'faulty' }));
    failPushesContaining(kitchen, 'faulty');
    for (let cycleIndex = 0; cycleIndex < 3; cycleIndex += 1) await device.syncNow();
    kitchen.interceptCalls(null);

    await device.sync.getState().retryEntries(device.listMutationIds());
    await device.syncNow();

    expect(kitchen.server.database.rows.records.size).toBe(1);
  });

  test('saves a change on Retry once its author has regained access to the site', async () => {
    const { server, createDeviceAs } = createFakeKitchen();
    const device = await createDeviceAs('staff');
    await device.dispatchIntents(buildCreateRecordIntent());
    server.updateUser(DEMO_LOGINS.staff.id, { siteIds: [] });
    await device.syncNow();
    expect(device.listEntryStatuses()).toEqual(['rejected']);
    server.updateUser(DEMO_LOGINS.staff.id, { siteIds: [DEMO_SITE_ID] });

    await device.sync.getState().retryEntries(device.listMutationIds());
    await device.syncNow();

    expect(server.database.rows.records.size).toBe(1);
  });

  test('rejects nothing while every request draws a 500', async () => {
    const device = await createFakeKitchen().createDeviceAs('staff');
    await device.dispatchIntents(buildCreateRecordIntent());
    device.services.network.setCondition('failing');

    for (let cycleIndex = 0; cycleIndex < 5; cycleIndex += 1) await device.syncNow();

    expect([device.getFailure(), device.listEntryStatuses()]).toEqual(['server', ['pending']]);
  });
});

describe('the clock guard', () => {
  test.each([
    [4 * MINUTE_MS, false],
    [-4 * MINUTE_MS, false],
    [6 * MINUTE_MS, true],
    [-DAY_MS, true],
  ])('with a skew of %i ms sets isClockWrong to %s', async (skewMs, expected) => {
    const device = await createFakeKitchen().createDeviceAs('staff');
    device.services.setClockSkew(skewMs);

    await device.syncNow();

    expect(device.isClockWrong.getState().value).toBe(expected);
  });

  test('clears once the clock agrees', async () => {
    const device = await createFakeKitchen().createDeviceAs('staff');
    device.services.setClockSkew(DAY_MS);
    await device.syncNow();

    device.services.setClockSkew(0);
    await device.syncNow();

    expect(device.isClockWrong.getState().value).toBe(false);
  });
});
