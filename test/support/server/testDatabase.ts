import { randomUUID } from 'node:crypto';
import { Client } from 'pg';

const SERVER_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/postgres';

function buildDatabaseUrl(name: string): string {
  const url = new URL(SERVER_URL);
  url.pathname = name;
  return url.toString();
}

/** Runs `statement` in the maintenance database, which exists even if `DATABASE_URL`'s does not. */
export async function runMaintenanceStatement(statement: string): Promise<void> {
  const client = new Client(buildDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the PostgreSQL server at `DATABASE_URL`. */
export async function createTestDatabase() {
  const name = `lidmark_test_${randomUUID().replaceAll('-', '')}`;
  await runMaintenanceStatement(`create database ${name}`);
  return {
    name,
    url: buildDatabaseUrl(name),
    drop: () => runMaintenanceStatement(`drop database ${name} with (force)`),
  };
}
