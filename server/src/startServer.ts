import type { FastifyInstance } from 'fastify';
import { buildServer } from './buildServer';
import type { ServerConfig } from './config';
import { connectDatabase } from './database/database';
import { migrateDatabase } from './database/migrate';
import { systemClock } from './dependencies';
import { startScheduledJobs } from './jobs/scheduledJobs';
import { createSmtpMailer } from './mail/mailer';

const IDLE_CONNECTION_INTERVAL_MS = 100;

export interface RunningServer {
  url: string;
  /** Finishes the requests and jobs in progress, then closes the database connections. */
  close(): Promise<void>;
}

/** `close` alone waits out the keep-alive timeout of each connection that was busy at the call. */
async function closeHttpServer(server: FastifyInstance): Promise<void> {
  const timer = setInterval(
    () => server.server.closeIdleConnections(),
    IDLE_CONNECTION_INTERVAL_MS,
  );
  try {
    await server.close();
  } finally {
    clearInterval(timer);
  }
}

/** Migrates the database, listens and starts the scheduled jobs. */
export async function startServer(config: ServerConfig): Promise<RunningServer> {
  const database = connectDatabase(config.databaseUrl, {
    poolSize: config.databasePoolSize,
    onConnectionError: (error) => server.log.warn({ err: error }, 'Database connection lost'),
  });
  const mailer = createSmtpMailer(config.smtp);
  const dependencies = { config, database, mailer, clock: systemClock };
  const server = await buildServer(dependencies);

  try {
    await migrateDatabase(database);
    const url = await server.listen({ host: config.host, port: config.port });
    const stopScheduledJobs = startScheduledJobs(dependencies, server.log);
    return {
      url,
      async close() {
        server.log.info('Shutting down');
        await Promise.all([closeHttpServer(server), stopScheduledJobs()]);
        await database.$client.end();
      },
    };
  } catch (error) {
    await database.$client.end();
    throw error;
  }
}
