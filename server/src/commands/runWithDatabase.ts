import { databaseUrlSchema } from '../config';
import { connectDatabase, type Database } from '../database/database';
import { migrateDatabase } from '../database/migrate';

/** Migrates the database at `DATABASE_URL`, runs `work` on it and disconnects. */
export async function runWithDatabase<Result>(
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  const databaseUrl = databaseUrlSchema.safeParse(process.env.DATABASE_URL).data;
  if (!databaseUrl) throw new Error('DATABASE_URL must be a postgres:// address');

  const database = connectDatabase(databaseUrl);
  try {
    await migrateDatabase(database);
    return await work(database);
  } finally {
    await database.$client.end();
  }
}
