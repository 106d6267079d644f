import { getSiteSettings } from '@lidmark/domain';
import { TestKitchen } from '../../support/domain';

test('changes only the settings in the payload', () => {
  const kitchen = new TestKitchen();

  kitchen.applyIntent({ type: 'site.updateSettings', payload: { datingMode: 'dayCount' } });
  kitchen.applyIntent({ type: 'site.updateSettings', payload: { workingDayEnd: '02:00' } });

  expect(getSiteSettings(kitchen.rows, kitchen.siteId)).toMatchObject({
    datingMode: 'dayCount',
    workingDayEnd: '02:00',
  });
});

test.each([
  [true, ['2027-12-24', '2027-12-25', '2027-12-26']],
  [false, ['2027-12-26']],
])('merges dates with isClosed %s into the closed dates', (isClosed, expected) => {
  const kitchen = new TestKitchen();
  kitchen.applyIntent({
    type: 'site.setClosedDates',
    payload: { dates: ['2027-12-25', '2027-12-26'], isClosed: true },
  });

  kitchen.applyIntent({
    type: 'site.setClosedDates',
    payload: { dates: ['2027-12-24', '2027-12-25'], isClosed },
  });

  expect(getSiteSettings(kitchen.rows, kitchen.siteId).closedDates).toEqual(expected);
});
