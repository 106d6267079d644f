import path from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { SERVER_DIRECTORY } from '../serverDirectory';
import { runWithAdvisoryLock } from './advisoryLock';
import type { Database } from './database';

/** Applies pending migrations. Instances that start together take turns. */
export async function migrateDatabase(database: Database): Promise<void> {
  await runWithAdvisoryLock(database, 'migrations', 'wait', (client) =>
    migrate(drizzle({ client }), { migrationsFolder: path.join(SERVER_DIRECTORY, 'migrations') }),
  );
}
