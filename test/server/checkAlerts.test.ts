import { createDefaultSiteSettings, DAY_MS, type SafetyRecord, type Site } from '@lidmark/domain';
import { sendCheckAlerts } from '../../server/src/alerts/sendCheckAlerts';
import { users } from '../../server/src/database/schema';
import { createSmtpMailer, type Mailer } from '../../server/src/mail/mailer';
import { TEST_NOW } from '../support/domain';
import {
  createTestRecord,
  createTestSchedule,
  createUnfinishedCoolingLog,
  type RowOwner,
} from '../support/reports/reportRows';
import {
  createTestOrganization,
  createTestSite,
  createTestUser,
  seedRows,
  startTestServer,
  type TestServer,
  type TestUser,
} from '../support/server';

const SUBSCRIBER = { role: 'manager', receivesCheckAlerts: true } as const;

let server: TestServer;
let site: Site;
let manager: TestUser;
let owner: RowOwner;
const log = { error: jest.fn() };

beforeAll(async () => {
  server = await startTestServer({ clock: { getCurrentTime: () => TEST_NOW } });
});
afterAll(() => server.close());

beforeEach(async () => {
  await server.database.update(users).set({ receivesCheckAlerts: false });
  ({ site } = await createTestOrganization(server));
  manager = await createTestUser(server, site, SUBSCRIBER);
  owner = { siteId: site.id, userId: manager.id };
});

function runAlertJob(mailer: Mailer = server.mailer) {
  return sendCheckAlerts({ ...server.dependencies, mailer }, log);
}

function listMails({ email }: { email: string } = manager) {
  return server.smtp.mails.filter(({ to }) => to === email);
}

async function seedFail(fields: Partial<SafetyRecord> = {}) {
  const failFields = { value: 8, result: 'fail', note: 'Moved the crème', ...fields } as const;
  const record = createTestRecord(owner, '2027-01-11T09:00Z', failFields);
  await seedRows(server, site.orgId, { records: [record] });
  return record;
}

function seedSchedule(time: string) {
  return seedRows(server, site.orgId, { schedules: [createTestSchedule(owner, time)] });
}

test('mails a failed record with its reading and corrective action', async () => {
  await seedFail();

  await runAlertJob();

  expect(listMails()).toMatchObject([
    {
      subject: 'Failed check at Main kitchen: Walk-in fridge',
      text: expect.stringMatching(/Mon 11 Jan, 09:00[^]*8.0 °C[^]*Moved the crème/),
    },
  ]);
});

test.each([
  ['07:45', ['Missed check at Main kitchen: Beef ragù']],
  ['07:46', []],
])('at 09:30, an unfinished cooling log from %s gives the mails %j', async (time, expected) => {
  const coolingLogs = [createUnfinishedCoolingLog(owner, `2027-01-11T${time}Z`)];
  await seedRows(server, site.orgId, { coolingLogs });

  await runAlertJob();

  expect(listMails().map(({ subject }) => subject)).toEqual(expected);
});

test("mails yesterday's missed check, but not today's overdue one", async () => {
  await seedSchedule('2027-01-10T00:00Z');

  await runAlertJob();

  expect(listMails()).toMatchObject([
    {
      subject: 'Missed check at Main kitchen: Walk-in fridge',
      text: expect.stringContaining('Sun 10 Jan, 08:00'),
    },
  ]);
});

test('mails nothing for a pass or a closed day', async () => {
  await seedSchedule('2027-01-10T00:00Z');
  const settings = createDefaultSiteSettings(site.id);
  await seedRows(server, site.orgId, {
    siteSettings: [{ ...settings, closedDates: ['2027-01-10'], updatedAt: TEST_NOW }],
    records: [createTestRecord(owner, '2027-01-11T09:00Z')],
  });

  await runAlertJob();

  expect(listMails()).toEqual([]);
});

test('mails each problem once over several runs', async () => {
  await seedFail();
  await runAlertJob();
  await seedFail({ target: 'Freezer 1' });

  await runAlertJob();
  await runAlertJob();

  expect(listMails().map(({ subject }) => subject)).toEqual([
    'Failed check at Main kitchen: Walk-in fridge',
    'Failed check at Main kitchen: Freezer 1',
  ]);
});

test('does not mail a fail again when a correction keeps it a fail', async () => {
  const original = await seedFail();
  await runAlertJob();
  await seedFail({ value: 9, correctsId: original.id, correctionReason: 'Typo' });

  await runAlertJob();

  expect(listMails()).toHaveLength(1);
});

test('mails an old fail that has only just synced', async () => {
  await seedFail({ at: TEST_NOW - 5 * DAY_MS, updatedAt: TEST_NOW });

  await runAlertJob();

  expect(listMails()).toHaveLength(1);
});

test('sends a new subscriber one mail for the last 48 hours, whatever the history', async () => {
  await seedSchedule('2026-10-01T00:00Z');
  await seedFail();
  await seedFail({ at: TEST_NOW - 5 * DAY_MS, updatedAt: TEST_NOW - 5 * DAY_MS });

  await runAlertJob();

  expect(listMails()).toMatchObject([
    { subject: '1 failed check and 2 missed checks at Main kitchen' },
  ]);
});

test('mails an administrator who is not assigned to the site', async () => {
  const admin = await createTestUser(server, site, { ...SUBSCRIBER, role: 'admin', siteIds: [] });
  await seedFail();

  await runAlertJob();

  expect(listMails(admin)).toHaveLength(1);
});

test.each([
  ['a manager who did not opt in', { receivesCheckAlerts: false }],
  ['a disabled manager', { status: 'disabled' }],
  ['staff', { role: 'staff' }],
] as const)('does not mail %s', async (_title, fields) => {
  const user = await createTestUser(server, site, { ...SUBSCRIBER, ...fields });
  await seedFail();

  await runAlertJob();

  expect(listMails(user)).toEqual([]);
});

test("does not mail another site's manager or another organization's administrator", async () => {
  const otherSite = await createTestSite(server, site.orgId);
  const foreignSite = (await createTestOrganization(server)).site;
  const outsiders = [
    await createTestUser(server, otherSite, SUBSCRIBER),
    await createTestUser(server, foreignSite, { ...SUBSCRIBER, role: 'admin' }),
  ];
  await seedFail();

  await runAlertJob();

  expect(outsiders.flatMap((user) => listMails(user))).toEqual([]);
});

test('logs an SMTP failure and sends the mail on the next run', async () => {
  await seedFail();
  // The loopback SMTP server refuses STARTTLS, so a mailer that requires it fails.
  const failingMailer = createSmtpMailer({ ...server.config.smtp, requiresTls: true });

  await runAlertJob(failingMailer);
  await runAlertJob();

  expect(log.error).toHaveBeenCalledTimes(1);
  expect(listMails()).toHaveLength(1);
});

test('keeps a line break in a name out of the mail headers', async () => {
  await seedFail({ target: 'Fridge\r\nBcc: other@lidmark.test' });

  await runAlertJob();

  expect(listMails()).toMatchObject([
    { subject: 'Failed check at Main kitchen: Fridge Bcc: other@lidmark.test' },
  ]);
});
