import { insertUser } from '../../server/src/accounts/users';
import { hashPassword } from '../../server/src/auth/passwords';
import {
  connectDatabase,
  runTransaction,
  type Queryable,
} from '../../server/src/database/database';
import { organizations, photos, sites } from '../../server/src/database/schema';
import { incrementVersion } from '../../server/src/sync/versionLock';
import { writeRows } from '../../server/src/sync/writeRows';
import { insertDeletionRequest } from '../../server/src/team/deletionRequests';
import { createDemoData, type DemoData } from './createDemoData';
import { listDemoPhotos } from './photos';

async function insertDemoData(transaction: Queryable, data: DemoData): Promise<boolean> {
  const { id: orgId, createdAt } = data.organization;
  const insertedOrganizations = await transaction
    .insert(organizations)
    .values(data.organization)
    .onConflictDoNothing()
    .returning();
  if (insertedOrganizations.length === 0) return false;

  await transaction.insert(sites).values(data.sites);
  for (const { password, ...user } of data.users) {
    await insertUser(transaction, {
      ...user,
      createdAt,
      passwordHash: await hashPassword(password),
    });
    if (user.deletionRequestedAt === null) continue;
    await insertDeletionRequest(transaction, user.id, user.deletionRequestedAt);
  }
  const versionState = await incrementVersion(transaction, orgId);
  await writeRows({ transaction, orgId, ...versionState }, data.rows);
  for (const { bytes, ...photo } of listDemoPhotos(data.rows.records)) {
    await transaction.insert(photos).values({ ...photo, content: Buffer.from(bytes) });
  }
  return true;
}

/** Writes the demo kitchen to a migrated database. Returns false when it is already there. */
export async function seedDemoDatabase(databaseUrl: string, now: number): Promise<boolean> {
  const data = createDemoData(now);
  const database = connectDatabase(databaseUrl, { poolSize: 1 });
  try {
    return await runTransaction(database, (transaction) => insertDemoData(transaction, data));
  } finally {
    await database.$client.end();
  }
}
