import { generateId, getCoolingRecordId, HOUR_MS, MINUTE_MS } from '@lidmark/domain';
import { TEST_NOW } from '../support/domain';
import { extractPdfPages } from '../support/reports/extractPdfPages';
import { parseCsvRows } from '../support/reports/parseCsvRows';
import {
  createTestOrganization,
  startTestServer,
  type TestServer,
  type TestUser,
} from '../support/server';

const STARTED_AT = TEST_NOW - 3 * HOUR_MS;
const params = { type: 'safety' } as const;

let server: TestServer;
let admin: TestUser;
let query: { siteId: string; from: string; to: string };

beforeAll(async () => {
  server = await startTestServer({ clock: { getCurrentTime: () => TEST_NOW } });
});
afterAll(() => server.close());

beforeEach(async () => {
  const organization = await createTestOrganization(server);
  admin = organization.admin;
  query = { siteId: organization.site.id, from: '2027-01-11', to: '2027-01-11' };
});

/** Pushes a log that starts at 75 °C and has one more reading. Returns the log's id. */
async function pushCoolingLog(minuteCount: number, valueC: number, note = ''): Promise<string> {
  const logId = generateId();
  await admin.pushMutations(
    {
      type: 'cooling.start',
      payload: { logId, batchId: null, name: 'Rice', valueC: 75 },
      occurredAt: STARTED_AT,
    },
    {
      type: 'cooling.addReading',
      payload: { logId, valueC, note, isFinal: false },
      occurredAt: STARTED_AT + minuteCount * MINUTE_MS,
    },
  );
  return logId;
}

async function readPackText(): Promise<string> {
  const pages = await extractPdfPages(await admin.callRoute('exportInspectionPack', { query }));
  return pages.join(' ');
}

test('a finished log is one row of the safety CSV', async () => {
  await pushCoolingLog(80, 7);

  expect(parseCsvRows(await admin.callRoute('exportReport', { params, query }))).toMatchObject([
    { Type: 'Cooling', Time: '07:50', 'Reading (°C)': '7', 'Maximum (°C)': '8', Result: 'Pass' },
  ]);
});

test('a log that ran out of time is a fail in the safety figures', async () => {
  await pushCoolingLog(100, 7, 'Threw food away');

  const { figures } = await admin.callRoute('previewReport', { params, query });

  expect(figures).toContainEqual({ label: 'Fail', value: '1', tone: 'danger' });
});

test('the pack lists a log with its rule and every reading', async () => {
  await pushCoolingLog(80, 7);

  expect(await readPackText()).toContain(
    'Rice 8 °C within 90 minutes Pass 75.0 °C at the start 7.0 °C after 80 min',
  );
});

test('the pack lists a failed log among the fails, with its corrective action', async () => {
  await pushCoolingLog(100, 7, 'Threw food away');

  expect(await readPackText()).toMatch(/Corrective action .* Rice Cooling Fail 7.0 °C Threw food/);
});

test("the pack gives a corrected log its correction's result", async () => {
  const coolingLogId = await pushCoolingLog(80, 5);
  const subject = { coolingLogId, correctsId: getCoolingRecordId(coolingLogId) };
  const observation = { value: 50, result: 'pass', note: 'Reheated', photoId: null } as const;

  await admin.pushMutations({
    type: 'record.correct',
    payload: { ...observation, ...subject, recordId: generateId(), correctionReason: 'Typo' },
  });

  expect(await readPackText()).toMatch(/90 minutes Fail 75.0 °C .* corrected to 50.0 °C/);
});
