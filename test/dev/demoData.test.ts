import {
  getBatchStatus,
  getSiteDate,
  isBatchOpen,
  listMissingAllergens,
  rowListsSchema,
  TABLE_NAMES,
} from '@lidmark/domain';
import { createDemoData } from '../../dev/demo/createDemoData';
import { DEMO_SITE_ID } from '../../dev/demo/logins';

test('gives the same data for the same time', () => {
  const now = Date.parse('2027-01-11T09:30:00Z');

  expect(createDemoData(now)).toEqual(createDemoData(now));
});

describe.each([
  '2027-01-11T00:00:00Z',
  '2027-01-12T05:10:00Z',
  '2027-01-11T09:30:00Z',
  '2027-03-28T15:45:00Z',
  '2027-07-15T11:20:00Z',
  '2027-10-31T23:59:00Z',
])('demo kitchen at %s', (isoTime) => {
  const now = Date.parse(isoTime);
  const { rows, sites } = createDemoData(now);
  const [site] = sites;
  if (site?.id !== DEMO_SITE_ID) throw new Error('The first demo site must be DEMO_SITE_ID');
  const openBatches = rows.batches.filter(
    (batch) => batch.siteId === site.id && isBatchOpen(batch),
  );
  const activeBatches = openBatches.filter((batch) => getBatchStatus(batch, now) === 'active');

  test('matches the row schemas', () => {
    expect(rowListsSchema.parse(rows)).toEqual(rows);
  });

  test('has no row from the future', () => {
    const updateTimes = TABLE_NAMES.flatMap((table) => rows[table].map((row) => row.updatedAt));

    expect(Math.max(...updateTimes)).toBeLessThanOrEqual(now);
  });

  test('has 2 expired batches', () => {
    expect(openBatches.length - activeBatches.length).toBe(2);
  });

  test('has 5 batches that expire today', () => {
    const expiryDates = activeBatches.map((batch) => getSiteDate(batch.expiresAt, site));

    expect(expiryDates.filter((date) => date === getSiteDate(now, site))).toHaveLength(5);
  });

  test('has 3 items below their threshold', () => {
    const lowItems = rows.items.filter((item) => {
      const batches = activeBatches.filter((batch) => batch.itemId === item.id);
      const total = batches.reduce((sum, batch) => sum + batch.remaining, 0);
      return item.siteId === site.id && total < (item.lowStockThreshold ?? 0);
    });

    expect(lowItems.map((item) => item.name)).toEqual(['Lemons', 'Double cream', 'Parmesan']);
  });

  test('has 1 open batch whose label lacks an allergen', () => {
    const mislabelledBatches = openBatches.filter((batch) => {
      const item = rows.items.find(({ id }) => id === batch.itemId);
      return listMissingAllergens(batch, item).length > 0;
    });

    expect(mislabelledBatches.map((batch) => batch.itemNameSnapshot)).toEqual(['Basil pesto']);
  });
});
