import { Client, DatabaseError, escapeIdentifier } from 'pg';

const UNKNOWN_DATABASE = '3D000';
const CONNECTION_TIMEOUT_MS = 5_000;

async function runQuery(url: URL, query: string): Promise<void> {
  const client = new Client({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  await client.query(query).finally(() => client.end());
}

async function createDatabaseIfMissing(url: URL): Promise<void> {
  try {
    await runQuery(url, 'select 1');
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === UNKNOWN_DATABASE)) throw error;
    const databaseName = decodeURIComponent(url.pathname.slice(1));
    await runQuery(new URL('/postgres', url), `create database ${escapeIdentifier(databaseName)}`);
  }
}

/** Creates the database at `databaseUrl`, or throws an error that says what to set. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    await createDatabaseIfMissing(new URL(databaseUrl));
  } catch (error) {
    // A host name with several addresses fails with an AggregateError, whose message is empty.
    const { message, code } = error as NodeJS.ErrnoException;
    const redactedUrl = databaseUrl.replace(/:[^:@/]*@/, ':***@');
    throw new Error(
      `Cannot use PostgreSQL at ${redactedUrl} (${message || code}).\n` +
        'Start PostgreSQL, or set DATABASE_URL in the environment or in .env. ' +
        '`npm run dev:demo` needs no database.',
      { cause: error },
    );
  }
}
