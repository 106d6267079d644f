import type { Role, RouteName } from '@lidmark/domain';
import { createDemoServer } from '../../../dev/demo/createDemoServer';
import { DEMO_LOGINS, DEMO_SITE_ID } from '../../../dev/demo/logins';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import type { Api } from '../../../src/services/api/Api';
import { createTestBatch, createTestItem, TEST_NOW } from '../domain';
import { createTestDevice } from './testDevice';

/** Replaces one call. `sendRequest` passes it on to the server. */
type Interceptor = (
  call: { name: RouteName; input: unknown },
  sendRequest: () => Promise<unknown>,
) => Promise<unknown>;

/** An in-memory server with the three test logins, one item and one 4 L batch of it. */
export function createFakeKitchen() {
  const clock = new FakeClock(TEST_NOW);
  const server = createDemoServer({ getCurrentTime: clock.getCurrentTime, isEmpty: true });
  const item = createTestItem({ siteId: DEMO_SITE_ID });
  const batch = createTestBatch(item);
  server.database.writeRows({ items: [item], batches: [batch] });

  const serverApi = server.createApi();
  let interceptor: Interceptor | null = null;
  const api: Api = {
    callRoute(name, input, accessToken) {
      const sendRequest = () => serverApi.callRoute(name, input, accessToken);
      return (interceptor?.({ name, input }, sendRequest) ?? sendRequest()) as ReturnType<
        typeof sendRequest
      >;
    },
  };

  return {
    server,
    clock,
    api,
    item,
    batch,
    createDeviceAs: (role: Role) => createTestDevice(api, DEMO_LOGINS[role], clock.getCurrentTime),
    getServerBatch: (batchId = batch.id) => server.database.rows.batches.get(batchId),
    interceptCalls(nextInterceptor: Interceptor | null): void {
      interceptor = nextInterceptor;
    },
  };
}
