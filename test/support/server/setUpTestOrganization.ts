import { createTestOrganization, type TestOrganization } from './testAccounts';
import { startTestServer, type TestServer, type TestServerOptions } from './testServer';

/** Starts one server for the test file, and passes a new organization to `onReady` before each test. */
export function setUpTestOrganization(
  onReady: (fixture: TestOrganization & { server: TestServer }) => void,
  options?: TestServerOptions,
): void {
  let server: TestServer;

  beforeAll(async () => {
    server = await startTestServer(options);
  });
  afterAll(() => server.close());

  beforeEach(async () => {
    onReady({ server, ...(await createTestOrganization(server)) });
  });
}
