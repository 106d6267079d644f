import type { RowLists, Site } from '@lidmark/domain';
import { createTestBatch, createTestItem, TEST_NOW } from '../support/domain';
import { extractPdfPages } from '../support/reports/extractPdfPages';
import {
  createTestRecord,
  createTestSchedule,
  createUnfinishedCoolingLog,
  type RowOwner,
} from '../support/reports/reportRows';
import { seedRows, setUpTestOrganization, type TestServer, type TestUser } from '../support/server';

let server: TestServer;
let site: Site;
let admin: TestUser;
let owner: RowOwner;

setUpTestOrganization((fixture) => ({ server, site, admin } = fixture), {
  clock: { getCurrentTime: () => TEST_NOW },
});

beforeEach(() => {
  owner = { siteId: site.id, userId: admin.id };
});

describe('the inspection pack', () => {
  async function readPackPages(rows: Partial<RowLists>) {
    await seedRows(server, site.orgId, rows);
    const query = { siteId: site.id, from: '2026-12-01', to: '2026-12-31' };
    return extractPdfPages(await admin.callRoute('exportInspectionPack', { query }));
  }

  async function readPackText(rows: Partial<RowLists>) {
    return (await readPackPages(rows)).join(' ');
  }

  test('names the business and its licence number', async () => {
    expect(await readPackText({})).toMatch(/Business Test Kitchens .* Licence number FB-1024/);
  });

  test('says that no licence number is given when it is empty', async () => {
    await admin.callRoute('updateOrganization', { body: { licenceNumber: '' } });

    expect(await readPackText({})).toMatch(/Licence not given · Made .* Licence number Not given/);
  });

  test('lists a late and a missed check, with the completion rate', async () => {
    const schedule = createTestSchedule(owner, '2026-12-30T00:00Z');
    const occurrence = { scheduleId: schedule.id, scheduledAt: Date.parse('2026-12-30T08:00Z') };
    const record = createTestRecord(owner, '2026-12-30T08:45Z', occurrence);

    expect(await readPackText({ schedules: [schedule], records: [record] })).toMatch(
      /50% Completion rate .* 30 December 2026 .* 08:45 late .* 31 December 2026 .* Missed/,
    );
  });

  test('lists both records when two phones logged the same check', async () => {
    const schedule = createTestSchedule(owner, '2026-12-31T00:00Z');
    const occurrence = { scheduleId: schedule.id, scheduledAt: Date.parse('2026-12-31T08:00Z') };
    const records = [
      createTestRecord(owner, '2026-12-31T08:01Z', occurrence),
      createTestRecord(owner, '2026-12-31T08:02Z', occurrence),
    ];

    expect(await readPackText({ schedules: [schedule], records })).toMatch(
      /Pass 08:01 .* Pass 08:02/,
    );
  });

  test("lists a scheduled check's note", async () => {
    const schedule = createTestSchedule(owner, '2026-12-31T00:00Z');
    const occurrence = { scheduleId: schedule.id, scheduledAt: Date.parse('2026-12-31T08:00Z') };
    const record = createTestRecord(owner, '2026-12-31T08:01Z', {
      ...occurrence,
      note: 'Seal worn',
    });

    expect(await readPackText({ schedules: [schedule], records: [record] })).toContain(
      '08:00 Walk-in fridge Seal worn',
    );
  });

  test('gives the server time of a record that arrived more than an hour after it was made', async () => {
    const updatedAt = Date.parse('2026-12-12T15:30Z');
    const records = [createTestRecord(owner, '2026-12-10T08:00Z', { updatedAt })];

    expect(await readPackText({ records })).toContain('Synced 12 Dec 15:30');
  });

  test('lists a fail with its corrective action', async () => {
    const fields = { value: 8, result: 'fail', note: 'Moved the crème' } as const;
    const records = [createTestRecord(owner, '2026-12-10T08:00Z', fields)];

    expect(await readPackText({ records })).toMatch(/Corrective action .* 8.0 °C Moved the crème/);
  });

  test('lists a correction once, beside the original value', async () => {
    const original = createTestRecord(owner, '2026-12-10T08:00Z', { value: 1 });
    const fields = { value: 4, correctsId: original.id, correctionReason: 'Wrong probe' };
    const correction = createTestRecord(owner, '2026-12-10T08:05Z', fields);

    const text = await readPackText({ records: [original, correction] });

    expect(text.match(/Pass \S+ °C Pass \S+ °C Wrong probe/g)).toEqual([
      'Pass 1.0 °C Pass 4.0 °C Wrong probe',
    ]);
  });

  test('counts a fail that was corrected after the range as one record and no fail', async () => {
    const original = createTestRecord(owner, '2026-12-10T08:00Z', { result: 'fail', note: 'x' });
    const fields = { correctsId: original.id, correctionReason: 'Wrong probe' };
    const corrections = ['2026-12-10T08:05Z', '2027-01-02T08:00Z'].map((time) =>
      createTestRecord(owner, time, fields),
    );

    const text = await readPackText({ records: [original, ...corrections] });

    expect(text).toMatch(/0 Fails 2 Corrections .* Records made: 1\./);
  });

  test('lists an unfinished cooling log', async () => {
    const coolingLogs = [createUnfinishedCoolingLog(owner, '2026-12-10T14:00Z')];

    expect(await readPackText({ coolingLogs })).toMatch(/Beef ragù .* Not finished 74.0 °C/);
  });

  test('lists a failed delivery check as rejected', async () => {
    const fields = {
      type: 'delivery',
      target: 'Mussels',
      result: 'fail',
      note: 'Sent back',
    } as const;
    const records = [createTestRecord(owner, '2026-12-10T08:00Z', fields)];

    expect(await readPackText({ records })).toContain('Mussels Rejected 3.0 °C Sent back');
  });

  test('lists a delivery with its supplier and batch code', async () => {
    const item = createTestItem({ siteId: site.id });
    const delivery = createTestBatch(item, {
      source: 'delivery',
      preparedAt: Date.parse('2026-12-10T09:00Z'),
      createdBy: admin.id,
      supplierName: 'Meadow Dairy',
      supplierCode: 'MD-77',
    });

    expect(await readPackText({ items: [item], batches: [delivery] })).toContain(
      'Chicken stock 4 L Meadow Dairy MD-77',
    );
  });

  test('transliterates characters that the fonts lack', async () => {
    const records = [createTestRecord(owner, '2026-12-10T08:00Z', { target: 'Łódź Борщ' })];

    expect(await readPackText({ records })).toContain('Łódz Borshch');
  });

  test('keeps every line of a note that is longer than a page', async () => {
    const note = 'WWWWWWWWWWW '.repeat(160);
    const records = [createTestRecord(owner, '2026-12-10T08:00Z', { note })];

    expect((await readPackText({ records })).match(/W{11}/g)).toHaveLength(160);
  });

  test('repeats the table header and numbers every page', async () => {
    const timesOfDay = ['08:00', '12:00', '16:00', '20:00'];
    const schedules = [createTestSchedule(owner, '2026-12-01T00:00Z', timesOfDay)];

    const pages = await readPackPages({ schedules });

    expect(pages[1]).toMatch(/Page 2 Scheduled checks, continued Due Check Limits/);
    expect(pages.at(-1)).toContain(`End of the inspection pack: ${pages.length} pages.`);
  });
});

describe('the allergen matrix', () => {
  async function readMatrixPages(items: RowLists['items']) {
    await seedRows(server, site.orgId, { items });
    const bytes = await admin.callRoute('exportAllergenMatrix', { query: { siteId: site.id } });
    return extractPdfPages(bytes);
  }

  async function readMatrixText(items: RowLists['items']) {
    return (await readMatrixPages(items)).join(' ');
  }

  test('repeats on the second page that cross-contact is not covered', async () => {
    const items = Array.from({ length: 12 }, () => createTestItem({ siteId: site.id }));

    expect((await readMatrixPages(items))[1]).toContain('Cross-contact');
  });

  test('adds no page for the closing line when the items fill the last page', async () => {
    const items = Array.from({ length: 8 }, () => createTestItem({ siteId: site.id }));

    expect(await readMatrixPages(items)).toEqual([expect.stringContaining('Last page')]);
  });

  test('lists items by name with their allergens', async () => {
    const text = await readMatrixText([
      createTestItem({ siteId: site.id, name: 'Rice', allergens: [] }),
      createTestItem({ siteId: site.id, name: 'Éclair', allergens: ['eggs', 'milk'] }),
    ]);

    expect(text).toMatch(/Éclair .* EGGS, MILK Rice .* NONE/);
  });

  test('leaves out archived and custom items', async () => {
    const text = await readMatrixText([
      createTestItem({ siteId: site.id, archived: true }),
      createTestItem({ siteId: site.id, custom: true }),
    ]);

    expect(text).toContain('The catalog has no items yet.');
  });
});
