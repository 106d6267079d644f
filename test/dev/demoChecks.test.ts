import { getSiteTimeOfDay } from '@lidmark/domain';
import { createDemoData } from '../../dev/demo/createDemoData';
import { DEMO_SITE_ID } from '../../dev/demo/logins';
import { createTestZone } from '../support/domain';

const now = Date.parse('2027-01-11T09:30:00Z');
const { rows } = createDemoData(now);
const records = rows.records.filter(({ siteId }) => siteId === DEMO_SITE_ID);

test("logs this morning's checks except the walk-in fridge", () => {
  const startOfDay = Date.parse('2027-01-11T04:00:00Z');

  const loggedChecks = records.flatMap(({ target, scheduledAt }) =>
    scheduledAt !== null && scheduledAt > startOfDay
      ? [`${getSiteTimeOfDay(scheduledAt, createTestZone())} ${target}`]
      : [],
  );

  expect(loggedChecks.sort()).toEqual([
    '07:30 Prep surfaces and boards',
    '08:00 Freezer 1',
    '08:00 Fridge 2',
  ]);
});

test.each(['temperature', 'delivery', 'cooling'])('has a failed %s record', (type) => {
  expect(records).toContainEqual(expect.objectContaining({ type, result: 'fail' }));
});

test('has one running cooling log', () => {
  expect(rows.coolingLogs.filter(({ result }) => result === null)).toHaveLength(1);
});
