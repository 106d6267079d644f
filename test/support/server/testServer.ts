import { randomBytes } from 'node:crypto';
import { buildServer } from '../../../server/src/buildServer';
import { parseConfig } from '../../../server/src/config';
import { connectDatabase } from '../../../server/src/database/database';
import { migrateDatabase } from '../../../server/src/database/migrate';
import { systemClock, type Clock, type ServerDependencies } from '../../../server/src/dependencies';
import { createSmtpMailer } from '../../../server/src/mail/mailer';
import { createHttpApi } from '../../../src/services/api/httpApi';
import { createTestDatabase } from './testDatabase';
import { startTestSmtpServer } from './testSmtpServer';

export interface TestServerOptions {
  clock?: Clock;
  /** Overrides the default variables, such as `CORS_ORIGINS` or `LOG_LEVEL`. */
  environment?: Record<string, string>;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Listens on loopback. Call it with a test server's `dependencies` for a second instance. */
export async function startServerInstance(dependencies: ServerDependencies) {
  const fastify = await buildServer(dependencies);
  const url = await fastify.listen({ host: '127.0.0.1', port: 0 });
  return { url, fastify, api: createHttpApi(url), close: () => fastify.close() };
}

/** Starts the real server with its own database and SMTP server, and without scheduled jobs. */
export async function startTestServer({
  clock = systemClock,
  environment,
}: TestServerOptions = {}) {
  const [testDatabase, smtp] = await Promise.all([createTestDatabase(), startTestSmtpServer()]);
  const config = parseConfig({
    NODE_ENV: 'test',
    DATABASE_URL: testDatabase.url,
    DATABASE_POOL_SIZE: '5',
    TOKEN_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: smtp.url,
    MAIL_FROM: 'Lidmark <no-reply@lidmark.test>',
    LOG_LEVEL: 'error',
    ...environment,
  });
  const database = connectDatabase(config.databaseUrl, { poolSize: config.databasePoolSize });
  await migrateDatabase(database);
  const dependencies = { config, database, clock, mailer: createSmtpMailer(config.smtp) };
  const instance = await startServerInstance(dependencies);

  return {
    ...dependencies,
    ...instance,
    dependencies,
    smtp,
    databaseName: testDatabase.name,
    async close() {
      await Promise.all([instance.close(), smtp.close()]);
      await database.$client.end();
      await testDatabase.drop();
    },
  };
}
