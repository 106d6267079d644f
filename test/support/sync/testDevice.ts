import type { Credentials, MutationIntent, TableName } from '@lidmark/domain';
import { createFakeServices, type FakeServices } from '../../../dev/fakes/createFakeServices';
import type { Api } from '../../../src/services/api/Api';
import { loadAppRuntime, type AppRuntime } from '../../../src/stores/appRuntime';
import { getActiveAccount, getActiveSite } from '../../../src/stores/sessionStore';

export type TestDevice = Awaited<ReturnType<typeof loadTestDevice>>;

/** Dispatches as the device's active user, at their current site. */
export async function dispatchIntents(runtime: AppRuntime, ...intents: MutationIntent[]) {
  const session = runtime.session.getState();
  const actor = getActiveAccount(session)?.user;
  const siteId = getActiveSite(session)?.id;
  if (!actor || !siteId) throw new Error('dispatchIntents needs an active user with a site');
  await runtime.dispatcher.dispatchMutations({ actor, siteId }, intents);
}

/** Starts the stores on `services`. Calling it again with the same `services` is a restart. */
export async function loadTestDevice(services: FakeServices) {
  const runtime = await loadAppRuntime(services);
  return {
    ...runtime,
    services,
    dispatchIntents: (...intents: MutationIntent[]) => dispatchIntents(runtime, ...intents),
    getRows: <Table extends TableName>(table: Table) => runtime.replica.getState().rows[table],
    getFailure: () => runtime.sync.getState().failure,
    listEntryStatuses: () => runtime.queue.getState().entries.map(({ state }) => state.status),
    listMutationIds: () => runtime.queue.getState().entries.map(({ mutation }) => mutation.id),
  };
}

/** A signed-in, synced device without a UI. It syncs only on `syncNow`. */
export async function createTestDevice(
  api: Api,
  credentials: Credentials,
  getServerTime: () => number,
): Promise<TestDevice> {
  const services = createFakeServices({ api });
  services.clock.setTime(getServerTime());
  const device = await loadTestDevice(services);
  await device.session.getState().signIn(credentials);
  await device.syncNow();
  return device;
}
