import { MINUTE_MS } from '@lidmark/domain';
import { DEMO_LOGINS } from '../../dev/demo/logins';
import { IDLE_TIMEOUT_MS } from '../../src/stores/IdleLock';
import { isPinSetupRequired } from '../../src/stores/sessionStore';
import { buildCreateRecordIntent, buildUseIntent } from '../support/domain';
import { createFakeKitchen, loadTestDevice, type TestDevice } from '../support/sync';

const { manager, staff } = DEMO_LOGINS;
const MANAGER_PIN = '1357';
const STAFF_PIN = '2468';

/** The staff member is active. */
async function createSharedDevice() {
  const kitchen = createFakeKitchen();
  const device = await kitchen.createDeviceAs('manager');
  const session = device.session.getState();
  await session.setPin(MANAGER_PIN);
  await session.signIn(staff);
  await session.setPin(STAFF_PIN);
  return { ...kitchen, device, session };
}

function getActiveUserId({ session }: TestDevice): string | null {
  return session.getState().activeUserId;
}

async function enterWrongPins({ session }: TestDevice, count: number): Promise<void> {
  for (let index = 0; index < count; index += 1) {
    await session.getState().unlockDevice(manager.id, '0000');
  }
}

describe('a PIN', () => {
  test('switches user offline', async () => {
    const { device, session } = await createSharedDevice();
    device.services.network.setCondition('offline');
    await session.lockDevice();

    await session.unlockDevice(manager.id, MANAGER_PIN);

    expect(getActiveUserId(device)).toBe(manager.id);
  });

  test('of a colleague does not unlock the device', async () => {
    const { device, session } = await createSharedDevice();
    await session.lockDevice();

    const check = await session.unlockDevice(manager.id, STAFF_PIN);

    expect(check).toEqual({ isCorrect: false, remainingAttemptCount: 4 });
    expect(getActiveUserId(device)).toBeNull();
  });

  test('stops working after five wrong attempts, counted across a restart', async () => {
    const { device } = await createSharedDevice();
    await enterWrongPins(device, 3);
    const restarted = await loadTestDevice(device.services);
    await enterWrongPins(restarted, 2);

    await restarted.session.getState().unlockDevice(manager.id, MANAGER_PIN);

    expect(getActiveUserId(restarted)).toBeNull();
    expect(restarted.session.getState().pinUserIds).toEqual([staff.id]);
  });

  test('resets the attempt count when it is correct', async () => {
    const { device, session } = await createSharedDevice();
    await enterWrongPins(device, 4);
    await session.unlockDevice(manager.id, MANAGER_PIN);

    const check = await session.unlockDevice(manager.id, '0000');

    expect(check).toEqual({ isCorrect: false, remainingAttemptCount: 4 });
  });

  test('is not checked when the attempt cannot be stored', async () => {
    const { device, session } = await createSharedDevice();
    await session.lockDevice();
    device.services.secureStorage.isRefusingWrites = true;

    await expect(session.unlockDevice(manager.id, MANAGER_PIN)).rejects.toThrow('failed');

    expect(getActiveUserId(device)).toBeNull();
  });

  test('gives two users different verifiers for the same digits', async () => {
    const { device, session } = await createSharedDevice();

    await session.setPin(MANAGER_PIN);

    const [first, second] = [manager, staff].map(
      ({ id }) =>
        device.services.secureStorage.entries.get(`pin.${id}`)?.match(/"verifier":"(\w+)"/)?.[1],
    );
    expect(first).toHaveLength(64);
    expect(first).not.toBe(second);
  });

  test('must be chosen again after a sign-in with the password', async () => {
    const { device, session } = await createSharedDevice();

    await session.signIn(manager);

    expect(isPinSetupRequired(device.session.getState())).toBe(true);
  });
});

describe('an account that leaves the device', () => {
  function listSecretKeys({ services }: TestDevice): string[] {
    return [...services.secureStorage.entries.keys()].filter((key) => key.includes(staff.id));
  }

  test('has its secrets deleted at sign-out, even when storage is full', async () => {
    const { device, session } = await createSharedDevice();
    expect(listSecretKeys(device)).toHaveLength(2);
    device.services.storage.isRefusingWrites = true;

    await expect(session.signOut(staff.id)).rejects.toThrow('failed');

    expect(listSecretKeys(device)).toEqual([]);
  });

  test('has its secrets deleted when it is disabled while the device is locked', async () => {
    const { server, device, session } = await createSharedDevice();
    await session.lockDevice();
    server.updateUser(staff.id, { status: 'disabled' });

    await device.syncNow();

    expect(listSecretKeys(device)).toEqual([]);
  });

  test('does not let a restart open the last remaining account', async () => {
    const { device, session } = await createSharedDevice();
    await session.signOut(staff.id);

    expect(getActiveUserId(await loadTestDevice(device.services))).toBeNull();
  });
});

describe('the lock', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('is on after a restart', async () => {
    const { device } = await createSharedDevice();

    expect(getActiveUserId(await loadTestDevice(device.services))).toBeNull();
  });

  test('does not stop the device from pulling its site', async () => {
    const { device, batch, createDeviceAs } = await createSharedDevice();
    const locked = await loadTestDevice(device.services);
    const otherPhone = await createDeviceAs('admin');
    await otherPhone.dispatchIntents(buildUseIntent(batch.id, 1));
    await otherPhone.syncNow();

    await locked.syncNow();

    expect(locked.getRows('batches').get(batch.id)?.remaining).toBe(3);
  });

  test('comes on 5 minutes after the last touch', async () => {
    const { device } = await createSharedDevice();
    device.idleLock.start();
    jest.advanceTimersByTime(4 * MINUTE_MS);
    device.idleLock.recordActivity();

    jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);
    expect(getActiveUserId(device)).toBe(staff.id);
    jest.advanceTimersByTime(1);

    expect(getActiveUserId(device)).toBeNull();
  });

  test.each([
    [IDLE_TIMEOUT_MS, null],
    [-MINUTE_MS, null],
    [MINUTE_MS, staff.id],
  ])('after %i ms in the background leaves active user %s', async (elapsedMs, expected) => {
    const { device } = await createSharedDevice();
    device.idleLock.start();

    device.services.clock.advanceTime(elapsedMs);
    device.services.lifecycle.setForeground(true);

    expect(getActiveUserId(device)).toBe(expected);
  });

  test('never comes on for a single account', async () => {
    const device = await createFakeKitchen().createDeviceAs('staff');
    device.idleLock.start();

    jest.advanceTimersByTime(2 * IDLE_TIMEOUT_MS);

    expect(getActiveUserId(device)).toBe(staff.id);
  });
});

describe('the shared queue', () => {
  async function holdStaffUse() {
    const shared = await createSharedDevice();
    await shared.device.dispatchIntents(buildUseIntent(shared.batch.id, 1));
    await shared.session.signOut(staff.id);
    await shared.session.unlockDevice(manager.id, MANAGER_PIN);
    return shared;
  }

  test('sends each entry as its author', async () => {
    const { device, session, batch, getServerBatch } = await createSharedDevice();
    await device.dispatchIntents(buildUseIntent(batch.id, 1));
    await session.unlockDevice(manager.id, MANAGER_PIN);
    await device.dispatchIntents(buildUseIntent(batch.id, 2));

    await device.syncNow();

    expect(getServerBatch()?.events.map(({ userId }) => userId)).toEqual([staff.id, manager.id]);
  });

  test('holds a signed-out author’s entry and only later entries for the same row', async () => {
    const { device, batch } = await holdStaffUse();
    await device.dispatchIntents(buildUseIntent(batch.id, 2), buildCreateRecordIntent());

    await device.syncNow();

    expect(device.listEntryStatuses()).toEqual(['pending', 'pending', 'confirmed']);
  });

  test('holds the entry of an author who was disabled, and sends the rest', async () => {
    const { server, device, session } = await createSharedDevice();
    await device.dispatchIntents(buildCreateRecordIntent());
    await session.unlockDevice(manager.id, MANAGER_PIN);
    await device.dispatchIntents(buildCreateRecordIntent());
    server.updateUser(staff.id, { status: 'disabled' });

    await device.syncNow();

    expect(device.listEntryStatuses()).toEqual(['pending', 'confirmed']);
  });

  test('does not hold a record behind a held change to the site’s settings', async () => {
    const { device, session } = await createSharedDevice();
    await session.unlockDevice(manager.id, MANAGER_PIN);
    await device.dispatchIntents({
      type: 'site.updateSettings',
      payload: { coolingRule: 'twoStage' },
    });
    await session.signOut(manager.id);
    await session.unlockDevice(staff.id, STAFF_PIN);
    await device.dispatchIntents(buildCreateRecordIntent());

    await device.syncNow();

    expect(device.listEntryStatuses()).toEqual(['pending', 'confirmed']);
  });

  test('sends a held entry at its author’s next sign-in', async () => {
    const { device, session, getServerBatch } = await holdStaffUse();

    await session.signIn(staff);
    await device.syncNow();

    expect(getServerBatch()?.events).toMatchObject([{ userId: staff.id }]);
  });

  test('releases later entries when a manager removes the held one', async () => {
    const { device, batch, getServerBatch } = await holdStaffUse();
    const [heldId = ''] = device.listMutationIds();
    await device.dispatchIntents(buildUseIntent(batch.id, 2));

    await device.sync.getState().removeHeldEntries([heldId]);
    await device.syncNow();

    expect(getServerBatch()?.remaining).toBe(2);
  });

  test('refuses the removal of a held entry for role staff', async () => {
    const { device } = await createSharedDevice();

    await expect(device.sync.getState().removeHeldEntries([])).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});
