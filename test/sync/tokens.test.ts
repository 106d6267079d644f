import { HOUR_MS } from '@lidmark/domain';
import { NetworkError, type Api } from '../../src/services/api/Api';
import { describeContract, type Contract } from '../contract/support/describeContract';
import { TEST_PASSWORD } from '../support/server';
import { createTestDevice } from '../support/sync';

async function createDeviceWithExpiredToken(contract: Contract, api = contract.backend.api) {
  const { id: userId, email } = await contract.createUser(await contract.createSite());
  const device = await createTestDevice(
    api,
    { email, password: TEST_PASSWORD },
    () => contract.now,
  );
  contract.now += HOUR_MS;
  return { device, userId };
}

describeContract('a session', (contract) => {
  test('makes one refresh for ten parallel 401s', async () => {
    const { device, userId } = await createDeviceWithExpiredToken(contract);
    const { authorizedApi } = device.session.getState();

    await Promise.all(
      Array.from({ length: 10 }, () => authorizedApi.callRoute(userId, 'getAccount', {})),
    );

    const { calledRoutes } = device.services.network;
    expect(calledRoutes.filter((name) => name === 'refreshTokens')).toHaveLength(1);
  });

  test('survives a lost refresh response', async () => {
    let lostResponseCount = 0;
    const api: Api = {
      async callRoute(name, input, accessToken) {
        const output = await contract.callRoute(name, input, accessToken);
        if (name !== 'refreshTokens' || lostResponseCount > 0) return output;
        lostResponseCount += 1;
        throw new NetworkError('The refresh response was dropped');
      },
    };
    const { device, userId } = await createDeviceWithExpiredToken(contract, api);
    await device.syncNow();
    expect(device.getFailure()).toBe('offline');

    await device.syncNow();

    expect([device.getFailure(), device.session.getState().activeUserId]).toEqual([null, userId]);
  });

  test('survives a refresh that secure storage refuses to store', async () => {
    const { device, userId } = await createDeviceWithExpiredToken(contract);
    device.services.secureStorage.isRefusingWrites = true;
    await device.syncNow();
    expect(device.getFailure()).toBe('storage');

    device.services.secureStorage.isRefusingWrites = false;
    await device.syncNow();

    expect([device.getFailure(), device.session.getState().activeUserId]).toEqual([null, userId]);
  });

  test('ends at the next request when the account is disabled', async () => {
    const { device, userId } = await createDeviceWithExpiredToken(contract);
    await contract.backend.disableUser(userId);

    await device.syncNow();

    expect(device.session.getState()).toMatchObject({ accounts: [], endReason: 'disabled' });
  });
});
