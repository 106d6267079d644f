import { createDefaultSiteSettings, type SafetyRecord } from '@lidmark/domain';
import {
  createTestRecord,
  createTestSchedule,
  createUnfinishedCoolingLog,
} from '../support/reports/reportRows';
import { describeContract } from './support/describeContract';
import { ReportFixture } from './support/ReportFixture';

const MARCH = { from: '2026-03-01', to: '2026-03-31' };

describeContract('the safety report', (contract) => {
  let fixture: ReportFixture;

  beforeEach(async () => {
    fixture = await ReportFixture.createFixture(contract, MARCH);
  });

  async function seedRecord(time: string, fields?: Partial<SafetyRecord>) {
    const record = createTestRecord(fixture.owner, time, fields);
    await fixture.seedRows({ records: [record] });
    return record;
  }

  async function seedCorrectedFail(correctionTime: string) {
    const original = await seedRecord('2026-03-10T08:00Z', { value: 8, result: 'fail', note: 'x' });
    await seedRecord(correctionTime, { correctsId: original.id, correctionReason: 'Typo' });
    return original;
  }

  test('bounds the range in site time: 31 March 17:30 in Los Angeles is in March', async () => {
    fixture = await ReportFixture.createFixture(contract, MARCH, {
      timezone: 'America/Los_Angeles',
    });
    await seedRecord('2026-02-28T23:59:00-08:00');
    await seedRecord('2026-03-31T17:30:00-07:00');
    await seedRecord('2026-04-01T00:00:00-07:00');

    expect(await fixture.readCsvRows('safety')).toMatchObject([
      { Date: '2026-03-31', Time: '17:30', 'Recorded by': 'Mia Kaur' },
    ]);
  });

  test('starts with a UTF-8 byte order mark and keeps accents', async () => {
    await seedRecord('2026-03-10T08:00Z', { target: 'Crème' });

    const text = Buffer.from(await fixture.readCsvBytes('safety')).toString();

    expect(text).toMatch(/^\uFEFFDate,[^]*,Crème,/);
  });

  test.each([
    ['Moved "all" of it,\nthen called', 'Moved "all" of it,\nthen called'],
    ['=1+1', "'=1+1"],
    ['-2+3', "'-2+3"],
    ['@SUM(A1)', "'@SUM(A1)"],
  ])('writes the note %j as the text %j in one row', async (note, expectedCell) => {
    await seedRecord('2026-03-10T08:00Z', { note });

    expect(await fixture.readCsvRows('safety')).toMatchObject([{ Note: expectedCell }]);
  });

  test('writes a negative reading as a number', async () => {
    await seedRecord('2026-03-10T08:00Z', { value: -18, minC: null, maxC: -18 });

    expect(Buffer.from(await fixture.readCsvBytes('safety')).toString()).toContain(',-18,,-18,');
  });

  test('converts readings for a site that uses °F', async () => {
    fixture = await ReportFixture.createFixture(contract, MARCH, { temperatureUnit: 'F' });
    await seedRecord('2026-03-10T08:00Z', { value: 5 });

    expect(await fixture.readCsvRows('safety')).toMatchObject([{ 'Reading (°F)': '41' }]);
  });

  test('leaves out the records of another site', async () => {
    const otherSite = await contract.createSite({ orgId: fixture.site.orgId });
    await seedRecord('2026-03-10T08:00Z', { siteId: otherSite.id });

    expect(await fixture.readCsvRows('safety')).toEqual([]);
  });

  test('exports a correction and its original as one row each', async () => {
    const original = await seedCorrectedFail('2026-03-10T08:05Z');

    expect(await fixture.readCsvRows('safety')).toMatchObject([
      { Result: 'Fail', 'Corrected later': 'Yes', Record: original.id },
      { Result: 'Pass', 'Corrected later': 'No', 'Corrects record': original.id },
    ]);
  });

  test.each(['2026-03-10T08:05Z', '2026-04-02T08:00Z'])(
    'counts a record that was corrected at %s once, with its latest result',
    async (correctionTime) => {
      await seedCorrectedFail(correctionTime);

      const { chart } = await fixture.readPreview('safety');

      expect(chart.bars[9]).toMatchObject({ label: 'Tue 10 Mar', valueText: '1 of 1 passed' });
    },
  );

  test('counts a record with the result of the newest of its corrections', async () => {
    const original = await seedCorrectedFail('2026-03-10T08:05Z');
    await seedRecord('2026-03-10T08:10Z', {
      correctsId: original.id,
      correctionReason: 'Wrong fridge',
      result: 'fail',
    });

    const { chart } = await fixture.readPreview('safety');

    expect(chart.bars[9]).toMatchObject({ label: 'Tue 10 Mar', valueText: '0 of 1 passed' });
  });

  test('includes a correction in the row count of the preview', async () => {
    await seedCorrectedFail('2026-03-10T08:05Z');

    expect(await fixture.readPreview('safety')).toMatchObject({ rowCount: 2 });
  });

  test('counts missed checks, but none on a closed day', async () => {
    const schedule = createTestSchedule(fixture.owner, '2026-03-27T00:00Z');
    const settings = createDefaultSiteSettings(fixture.site.id);
    await fixture.seedRows({
      schedules: [schedule],
      siteSettings: [{ ...settings, closedDates: ['2026-03-29'], updatedAt: contract.now }],
    });
    const time = '2026-03-27T08:00Z';
    await seedRecord(time, { scheduleId: schedule.id, scheduledAt: Date.parse(time) });

    expect(await fixture.readPreview('safety')).toMatchObject({
      figures: [{}, {}, { label: 'Checks done', value: '25%' }, { value: '3', tone: 'warning' }],
      notes: [{ title: 'Closed on 1 day', detail: 'Sun 29 Mar' }],
    });
  });

  test('shows an unfinished cooling log as a note without a row', async () => {
    const log = createUnfinishedCoolingLog(fixture.owner, '2026-03-10T14:00Z');
    await fixture.seedRows({ coolingLogs: [log] });

    expect(await fixture.readPreview('safety')).toMatchObject({
      rowCount: 0,
      notes: [{ title: '1 cooling log not finished', detail: 'Beef ragù (started 10 Mar 14:00)' }],
    });
  });

  test('exports each record once when more than a page of them share one time', async () => {
    const records = Array.from({ length: 1100 }, () =>
      createTestRecord(fixture.owner, '2026-03-10T08:00Z'),
    );
    await fixture.seedRows({ records });

    const rows = await fixture.readCsvRows('safety');

    expect(rows.map((row) => row.Record)).toEqual(records.map(({ id }) => id).sort());
  });

  test('previews the first 20 rows and counts all of them', async () => {
    const records = Array.from({ length: 25 }, () =>
      createTestRecord(fixture.owner, '2026-03-10T08:00Z'),
    );
    await fixture.seedRows({ records });

    const { rows, rowCount } = await fixture.readPreview('safety');

    expect([rows.length, rowCount]).toEqual([20, 25]);
  });
});
