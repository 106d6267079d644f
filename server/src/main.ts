import { exitWithError } from './commands/exitWithError';
import { parseConfig } from './config';
import { startServer } from './startServer';

const SHUTDOWN_TIMEOUT_MS = 25_000;

async function runServer(): Promise<void> {
  const server = await startServer(parseConfig(process.env));
  await new Promise((resolve) => process.once('SIGTERM', resolve).once('SIGINT', resolve));
  setTimeout(
    () => exitWithError(`Shutdown timed out after ${SHUTDOWN_TIMEOUT_MS} ms`),
    SHUTDOWN_TIMEOUT_MS,
  ).unref();
  await server.close();
}

runServer().catch(exitWithError);
