import { DAY_MS, generateId, type Site } from '@lidmark/domain';
import { eq } from 'drizzle-orm';
import { runWithAdvisoryLock } from '../../server/src/database/advisoryLock';
import { photos, sessions } from '../../server/src/database/schema';
import { deleteExpiredData } from '../../server/src/jobs/deleteExpiredData';
import { sweepExpiredBatches } from '../../server/src/jobs/sweepExpiredBatches';
import {
  buildBatchCreation,
  buildIntent,
  buildItemCreation,
  pullAllRows,
  setUpTestOrganization,
  type TestServer,
  type TestUser,
} from '../support/server';

let server: TestServer;
let site: Site;
let admin: TestUser;

setUpTestOrganization((fixture) => ({ server, site, admin } = fixture));

function getDependenciesAfter(dayCount: number) {
  const clock = { getCurrentTime: () => Date.now() + dayCount * DAY_MS };
  return { ...server.dependencies, clock };
}

test('the sweep changes only active batches past their expiry, and a pull returns them', async () => {
  const itemId = generateId();
  const now = Date.now();
  const dueCreation = buildBatchCreation(itemId, now, { expiresAt: now + DAY_MS });
  const usedCreation = buildBatchCreation(itemId, now, { expiresAt: now + DAY_MS });
  await admin.pushMutations(
    buildItemCreation({}, itemId),
    buildBatchCreation(itemId, now),
    dueCreation,
    usedCreation,
    buildIntent('batch.use', { batchId: usedCreation.payload.batchId, quantity: null }),
  );
  const { cursor } = await pullAllRows(admin);

  await sweepExpiredBatches(getDependenciesAfter(2));

  const { rows } = await pullAllRows(admin, cursor);
  expect([...rows.batches.values()]).toMatchObject([
    { id: dueCreation.payload.batchId, status: 'expired' },
  ]);
});

test.each([
  [89, 1],
  [91, 0],
])('cleanup after %d days leaves %d sessions', async (dayCount, sessionCount) => {
  await deleteExpiredData(getDependenciesAfter(dayCount));

  expect(await server.database.$count(sessions, eq(sessions.userId, admin.id))).toBe(sessionCount);
});

test('cleanup deletes only old photos that no record refers to', async () => {
  const [referencedId, recentId] = [generateId(), generateId()];
  const photo = { siteId: site.id, uploadedBy: admin.id, content: new Uint8Array([1]) };
  await server.database.insert(photos).values([
    { ...photo, id: referencedId, uploadedAt: Date.now() - 40 * DAY_MS },
    { ...photo, id: generateId(), uploadedAt: Date.now() - 31 * DAY_MS },
    { ...photo, id: recentId, uploadedAt: Date.now() },
  ]);
  await admin.pushMutations(
    buildIntent('record.create', {
      recordId: generateId(),
      type: 'cleaning',
      target: 'Floor',
      value: null,
      result: 'pass',
      note: '',
      photoId: referencedId,
      scheduleId: null,
      scheduledAt: null,
      batchId: null,
    }),
  );

  await deleteExpiredData(server.dependencies);

  const rows = await server.database.select().from(photos).orderBy(photos.uploadedAt);
  expect(rows.map(({ id }) => id)).toEqual([referencedId, recentId]);
});

test('a job is skipped only while another connection holds its lock', async () => {
  const runJob = jest.fn(async () => {});

  await runWithAdvisoryLock(server.database, 'job', 'skip', () =>
    runWithAdvisoryLock(server.database, 'job', 'skip', runJob),
  );
  expect(runJob).not.toHaveBeenCalled();

  await runWithAdvisoryLock(server.database, 'job', 'skip', runJob);
  expect(runJob).toHaveBeenCalledTimes(1);
});
