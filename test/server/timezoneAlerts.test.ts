import { listCheckAlerts } from '../../server/src/alerts/checkAlerts';
import { TEST_NOW } from '../support/domain';
import { createTestRecord, createTestSchedule } from '../support/reports/reportRows';
import {
  createTestOrganization,
  seedRows,
  startTestServer,
  type TestServer,
} from '../support/server';

const SUNDAY_CHECK_TIME = '2027-01-10T08:00Z';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ clock: { getCurrentTime: () => TEST_NOW } });
});
afterAll(() => server.close());

test('a change of time zone raises no alert for a check that was done', async () => {
  const { site, admin } = await createTestOrganization(server);
  const owner = { siteId: site.id, userId: admin.id };
  const schedule = createTestSchedule(owner, '2027-01-10T00:00Z');
  const check = { scheduleId: schedule.id, scheduledAt: Date.parse(SUNDAY_CHECK_TIME) };
  const record = createTestRecord(owner, SUNDAY_CHECK_TIME, check);
  await seedRows(server, site.orgId, { schedules: [schedule], records: [record] });

  const { sites } = await admin.callRoute('updateSite', {
    params: { siteId: site.id },
    body: { timezone: 'America/New_York' },
  });

  const alerts = await Promise.all(
    sites.map((changedSite) => listCheckAlerts(server.database, changedSite, TEST_NOW)),
  );
  expect(alerts).toEqual([[]]);
});
