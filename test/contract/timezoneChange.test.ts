import { createTestRecord, createTestSchedule } from '../support/reports/reportRows';
import { describeContract, type ContractUser } from './support/describeContract';
import { ReportFixture } from './support/ReportFixture';

const MONDAY = '2027-01-11';
const MONDAY_CHECK_TIME = '2027-01-11T08:00Z';

describeContract("a change of a site's time zone", (contract) => {
  let fixture: ReportFixture;
  let admin: ContractUser;

  beforeEach(async () => {
    fixture = await ReportFixture.createFixture(contract, { from: MONDAY, to: MONDAY });
    admin = await contract.createUser(fixture.site, { role: 'admin' });
    const schedule = createTestSchedule(fixture.owner, '2027-01-11T05:00Z');
    const check = { scheduleId: schedule.id, scheduledAt: Date.parse(MONDAY_CHECK_TIME) };
    const record = createTestRecord(fixture.owner, MONDAY_CHECK_TIME, check);
    await fixture.seedRows({ schedules: [schedule], records: [record] });
  });

  function changeTimezone(timezone: string) {
    return admin.callRoute('updateSite', {
      params: { siteId: fixture.site.id },
      body: { timezone },
    });
  }

  test('keeps an earlier check done in the safety report', async () => {
    await changeTimezone('America/New_York');

    expect(await fixture.readFigures('safety')).toMatchObject({ 'Checks done': '100%' });
  });

  test('keeps the time of an earlier record in the safety CSV', async () => {
    await changeTimezone('America/New_York');

    expect(await fixture.readCsvRows('safety')).toMatchObject([{ Date: MONDAY, Time: '08:00' }]);
  });

  test('keeps an earlier check done in the overview', async () => {
    await changeTimezone('Asia/Tokyo');

    const { sites } = await admin.callRoute('getSiteOverview', {});

    expect(sites).toMatchObject([{ doneCheckCount: 1, overdueCheckCount: 0 }]);
  });

  test('keeps the offsets of every earlier zone after a second change', async () => {
    const firstChangeAt = contract.now;
    await changeTimezone('Asia/Tokyo');
    contract.now += 1000;

    const { sites } = await changeTimezone('Asia/Kolkata');

    expect(sites[0]?.utcOffsets.slice(-3)).toMatchObject([
      { offsetMinutes: 0 },
      { from: firstChangeAt, offsetMinutes: 540 },
      { from: contract.now, offsetMinutes: 330 },
    ]);
  });
});
