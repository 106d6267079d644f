import { once } from 'node:events';
import type { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { MINUTE_MS, REPORTS, type CsvRow } from '@lidmark/domain';
import { createCsvStream } from '../../server/src/csv/csvWriter';
import { createPdfStream } from '../../server/src/pdf/PdfWriter';
import { loadReportContext } from '../../server/src/reports/reportContext';
import { NetworkError } from '../../src/services/api/Api';
import { TEST_NOW } from '../support/domain';
import { createTestRecord } from '../support/reports/reportRows';
import {
  createTestOrganization,
  seedRows,
  startTestServer,
  type TestOrganization,
  type TestServer,
} from '../support/server';

const RANGE = { from: '2027-01-01', to: '2027-01-31' };
const PAGE_COUNT = 500;

let server: TestServer;
let kitchen: TestOrganization;

beforeAll(async () => {
  server = await startTestServer({
    clock: { getCurrentTime: () => TEST_NOW },
    environment: { LOG_LEVEL: 'silent' },
  });
  kitchen = await createTestOrganization(server);
  const owner = { siteId: kitchen.site.id, userId: kitchen.admin.id };
  const records = Array.from({ length: 1200 }, (_, index) =>
    createTestRecord(owner, TEST_NOW - index * MINUTE_MS),
  );
  await seedRows(server, kitchen.site.orgId, { records });
});
afterAll(() => server.close());

/** Starts `stream` without consuming it, and gives its source enough turns to run to its end. */
async function runWithoutConsumer(stream: Readable): Promise<void> {
  await once(stream, 'readable');
  for (let turnIndex = 0; turnIndex < PAGE_COUNT; turnIndex += 1) await setImmediate();
  stream.destroy();
}

test('a CSV stream stops reading pages while its client takes nothing', async () => {
  let readPageCount = 0;
  async function* readPages(): AsyncGenerator<CsvRow[]> {
    for (; readPageCount < PAGE_COUNT; readPageCount += 1) yield [['x'.repeat(100_000)]];
  }

  await runWithoutConsumer(createCsvStream(['Note'], readPages()));

  expect(readPageCount).toBeLessThan(3);
});

test('a PDF stream stops drawing pages while its client takes nothing', async () => {
  let drawnPageCount = 0;
  const letterhead = { ...kitchen, authorName: 'Alex Owner', createdAt: TEST_NOW };
  const options = { title: 'Test', subtitle: 'Test', layout: 'portrait', letterhead } as const;

  await runWithoutConsumer(
    createPdfStream(options, async function* (writer) {
      for (; drawnPageCount < PAGE_COUNT; drawnPageCount += 1) yield writer.addPage();
    }),
  );

  expect(drawnPageCount).toBeLessThan(PAGE_COUNT / 5);
});

test('an export holds no database connection while its client takes nothing', async () => {
  const context = await loadReportContext(server.database, kitchen.site, RANGE, TEST_NOW);
  const pool = server.database.$client;
  const rowCounts: number[] = [];

  for await (const rows of REPORTS.safety.readCsvRows(context)) {
    // The query for the next page may still be running. A connection that is held ends in a timeout.
    while (pool.idleCount < pool.totalCount) await setImmediate();
    rowCounts.push(rows.length);
  }

  expect(rowCounts).toEqual([1000, 200]);
});

test('a database error after the first bytes fails the download instead of ending it', async () => {
  const query = { siteId: kitchen.site.id, ...RANGE };
  await server.database.$client.query('alter table records rename to renamed_records');
  try {
    await expect(
      kitchen.admin.callRoute('exportReport', { params: { type: 'safety' }, query }),
    ).rejects.toThrow(NetworkError);
  } finally {
    await server.database.$client.query('alter table renamed_records rename to records');
  }
});
