import { generateId } from '@lidmark/domain';
import { DEMO_LOGINS } from '../../dev/demo/logins';
import { NetworkError } from '../../src/services/api/Api';
import { buildCreateRecordIntent, buildUseIntent, createTestBatch } from '../support/domain';
import { createFakeKitchen, loadTestDevice } from '../support/sync';

type Kitchen = ReturnType<typeof createFakeKitchen>;

/** Returns the database to its state before any push. */
function restoreBackup({ server: { database }, batch }: Kitchen): void {
  database.rows.records.clear();
  database.mutationResults.clear();
  database.writeRows({ batches: [batch] });
  database.epoch = generateId();
}

describe('after a restore from a backup', () => {
  test('the phone resends the changes that the backup lacks', async () => {
    const kitchen = createFakeKitchen();
    const device = await kitchen.createDeviceAs('staff');
    await device.dispatchIntents(buildCreateRecordIntent());
    await device.syncNow();
    restoreBackup(kitchen);

    await device.syncNow();

    expect(kitchen.server.database.rows.records.size).toBe(1);
  });

  test('resent changes precede a pending change that depends on them', async () => {
    const kitchen = createFakeKitchen();
    const device = await kitchen.createDeviceAs('staff');
    const original = buildCreateRecordIntent();
    await device.dispatchIntents(original);
    await device.syncNow();
    const correctsId = original.payload.recordId;
    await device.dispatchIntents({
      type: 'record.correct',
      payload: {
        ...original.payload,
        recordId: generateId(),
        correctsId,
        correctionReason: 'Typo',
      },
    });
    restoreBackup(kitchen);

    await device.syncNow();

    expect(device.listEntryStatuses()).toEqual(['confirmed', 'confirmed']);
    expect(kitchen.server.database.rows.records.size).toBe(2);
  });
});

describe('after a restore, an applied change of a signed-out author', () => {
  async function restoreAfterHandOver() {
    const kitchen = createFakeKitchen();
    const device = await kitchen.createDeviceAs('staff');
    await device.dispatchIntents(buildUseIntent(kitchen.batch.id, 1));
    await device.syncNow();
    await device.session.getState().signOut(DEMO_LOGINS.staff.id);
    restoreBackup(kitchen);
    await device.session.getState().signIn(DEMO_LOGINS.manager);
    await device.syncNow();
    return { ...kitchen, device };
  }

  test('is not shown on top of the restored rows', async () => {
    const { batch, device } = await restoreAfterHandOver();

    expect(device.getRows('batches').get(batch.id)?.remaining).toBe(4);
  });

  test('does not hold a colleague’s change to the same row', async () => {
    const { batch, device, getServerBatch } = await restoreAfterHandOver();

    await device.dispatchIntents(buildUseIntent(batch.id, 2));
    await device.syncNow();

    expect(getServerBatch()?.remaining).toBe(2);
  });

  test('is resent at the author’s next sign-in', async () => {
    const { device, getServerBatch } = await restoreAfterHandOver();

    await device.session.getState().signIn(DEMO_LOGINS.staff);
    await device.syncNow();

    expect(getServerBatch()?.remaining).toBe(3);
  });
});

describe('a reload of a complete replica', () => {
  /** Five batches in pages of two, of which the second page is lost. */
  async function interruptReload() {
    const kitchen = createFakeKitchen();
    const { database } = kitchen.server;
    for (let index = 0; index < 4; index += 1) {
      database.writeRows({ batches: [createTestBatch(kitchen.item)] });
    }
    const device = await kitchen.createDeviceAs('staff');
    database.rows.batches.delete(kitchen.batch.id);
    database.epoch = generateId();
    kitchen.server.pullPageSize = 2;
    let pullCount = 0;
    kitchen.interceptCalls(async ({ name }, sendRequest) => {
      if (name === 'pullChanges') pullCount += 1;
      if (pullCount === 2) throw new NetworkError('Page 2 was dropped');
      return sendRequest();
    });
    await device.syncNow();
    kitchen.interceptCalls(null);
    return device;
  }

  test('keeps the previous rows in use while it is incomplete', async () => {
    const device = await interruptReload();

    expect(device.replica.getState().syncedAt).not.toBeNull();
    expect(device.getRows('batches').size).toBe(5);
  });

  test('keeps the previous rows in storage while it is incomplete', async () => {
    const restarted = await loadTestDevice((await interruptReload()).services);

    expect(restarted.getRows('batches').size).toBe(5);
  });

  test('replaces the rows with its last page', async () => {
    const device = await interruptReload();

    await device.syncNow();

    expect(device.getRows('batches').size).toBe(4);
  });
});
