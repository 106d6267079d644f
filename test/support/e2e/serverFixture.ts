import { seedDemoDatabase } from '../../../dev/demo/seedDemoDatabase';
import { startTestServer, type TestServer } from '../server/testServer';
import { test as baseTest } from './fixtures';

/** Adds `server`: the real server on its own PostgreSQL database, seeded with the demo kitchen. */
export const test = baseTest.extend<{ server: TestServer }>({
  server: async ({ baseURL, page }, provideFixture) => {
    const server = await startTestServer({
      environment: { CORS_ORIGINS: new URL(String(baseURL)).origin },
    });
    try {
      await seedDemoDatabase(server.config.databaseUrl, Date.now());
      await provideFixture(server);
      // Stops the app's polling, whose open connection would delay the server's shutdown.
      await page.close();
    } finally {
      await server.close();
    }
  },
});
