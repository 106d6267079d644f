import { KeyedSemaphore } from '../../server/src/database/KeyedSemaphore';
import { runLockedWrite } from '../../server/src/sync/versionLock';
import { buildItemCreation, createTestOrganization, startTestServer } from '../support/server';

const TIMEOUT_MS = 1000;

function createPendingTask() {
  let finishTask = () => {};
  const promise = new Promise<void>((resolve) => (finishTask = resolve));
  return { runTask: () => promise, finishTask };
}

describe('KeyedSemaphore', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('passes the permit of a failed task to the waiting tasks in order', async () => {
    const semaphore = new KeyedSemaphore(1, TIMEOUT_MS);
    const order: number[] = [];

    await Promise.allSettled([
      semaphore.runTask('key', () => Promise.reject(new Error('Task failed'))),
      ...[1, 2, 3].map((index) => semaphore.runTask('key', async () => order.push(index))),
    ]);

    expect(order).toEqual([1, 2, 3]);
  });

  test('throws unavailable for a task that waits for timeoutMs', async () => {
    const semaphore = new KeyedSemaphore(1, TIMEOUT_MS);
    void semaphore.runTask('key', createPendingTask().runTask);

    const result = semaphore.runTask('key', async () => 'ran');
    jest.advanceTimersByTime(TIMEOUT_MS);

    await expect(result).rejects.toMatchObject({ code: 'unavailable' });
  });

  test('loses no permit to a task that timed out', async () => {
    const semaphore = new KeyedSemaphore(1, TIMEOUT_MS);
    const firstTask = createPendingTask();
    const results = [1, 2].map(() => semaphore.runTask('key', firstTask.runTask));
    jest.advanceTimersByTime(TIMEOUT_MS);

    firstTask.finishTask();
    await Promise.allSettled(results);

    expect(await semaphore.runTask('key', async () => 'ran')).toBe('ran');
  });
});

test("writes that wait for one organization's lock leave connections for another", async () => {
  const server = await startTestServer();
  const { organization } = await createTestOrganization(server);
  const { admin: otherAdmin } = await createTestOrganization(server);
  const slowWrite = createPendingTask();
  const writes = Array.from({ length: server.config.databasePoolSize }, () =>
    runLockedWrite(server.database, organization.id, slowWrite.runTask),
  );

  try {
    const results = await otherAdmin.pushMutations(buildItemCreation());

    expect(results).toMatchObject([{ outcome: 'applied' }]);
  } finally {
    slowWrite.finishTask();
    await Promise.all(writes);
    await server.close();
  }
});
