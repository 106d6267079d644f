import { exitWithError } from './commands/exitWithError';
import { parseConfig } from './config';
import { startServer } from './startServer';

const SHUTDOWN_TIMEOUT_MS = 25_000;

async function runServer(): Promise<void> {
  const server = await startServer(parseConfig(process.env));
  // The listeners stay: under npm, a signal to the process group arrives twice.
  await new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  setTimeout(
    () => exitWithError(`Shutdown timed out after ${SHUTDOWN_TIMEOUT_MS} ms`),
    SHUTDOWN_TIMEOUT_MS,
  ).unref();
  await server.close();
}

runServer().catch(exitWithError);
