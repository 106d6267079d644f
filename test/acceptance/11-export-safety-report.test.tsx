import { DEMO_LOGINS, DEMO_SITE_ID } from '../../dev/demo/logins';
import { createTestBackend, pressButton, pressByRole, renderAppAs } from '../support/app';
import { parseCsvRows } from '../support/reports/parseCsvRows';
import { createTestRecord } from '../support/reports/reportRows';

test('a manager exports the safety report for March as a CSV with one row per record', async () => {
  const backend = createTestBackend({ startTime: Date.parse('2027-04-06T10:00Z') });
  const owner = { siteId: DEMO_SITE_ID, userId: DEMO_LOGINS.manager.id };
  const marchRecords = ['2027-03-01T08:00Z', '2027-03-15T08:00Z', '2027-03-31T22:30Z'].map((time) =>
    createTestRecord(owner, time),
  );
  const aprilRecord = createTestRecord(owner, '2027-04-01T08:00Z');
  backend.server.database.writeRows({ records: [...marchRecords, aprilRecord] });
  const app = await renderAppAs('manager', { backend });

  await pressByRole('tab', /More/);
  await pressButton(/^Reports/);
  await pressByRole('radio', 'Last month');
  await pressButton('Export CSV');

  const { sharedFiles } = app.services.fileSharing;
  expect(sharedFiles).toMatchObject([
    { name: 'safety-harbour-street-2027-03-01-to-2027-03-31.csv', mimeType: 'text/csv' },
  ]);
  expect(sharedFiles.flatMap(({ bytes }) => parseCsvRows(bytes)).map((row) => row.Record)).toEqual(
    marchRecords.map(({ id }) => id),
  );
});
