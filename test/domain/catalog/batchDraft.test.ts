import {
  buildDraftIntent,
  DAY_MS,
  findDateProblem,
  getBatchLabelContent,
  getDraftLabelContent,
  MINUTES_PER_DAY,
  resolveBatchDates,
  type ChosenDates,
  type DatingRules,
} from '@lidmark/domain';
import {
  createTestLabelCode,
  createTestZone,
  TEST_MANAGER,
  TEST_NOW,
  TEST_STAFF,
  TestKitchen,
} from '../../support/domain';

const RULES: DatingRules = { datingMode: 'elapsed', zone: createTestZone() };
const THREE_DAYS = 3 * MINUTES_PER_DAY;

test('previews the label of the batch that the draft creates', () => {
  const kitchen = new TestKitchen();
  const item = kitchen.addItem();
  const labelCode = createTestLabelCode();
  const draft = { subject: { item }, labelCode, quantity: 4, unit: item.unit, copies: 2 };
  const intent = buildDraftIntent(draft, TEST_NOW, RULES);

  kitchen.applyIntent(intent);

  const batch = kitchen.getBatch(intent.payload.batchId);
  const { zone } = RULES;
  expect(
    getDraftLabelContent(item, intent.payload, { labelCode, creatorName: 'Mia Kaur', zone }),
  ).toEqual(getBatchLabelContent(batch, item, 'Mia Kaur', zone));
});

test('counts the prep day as day 1 with day-count dating', () => {
  const dates = resolveBatchDates(THREE_DAYS, {}, TEST_NOW, { ...RULES, datingMode: 'dayCount' });

  expect(dates.expiresAt).toBe(Date.parse('2027-01-13T23:59:59.999Z'));
});

test.each<[string, Partial<ChosenDates>, string | undefined]>([
  ['the default dates', {}, undefined],
  ['an earlier expiry', { expiresAt: TEST_NOW + DAY_MS }, undefined],
  ['a future prep time', { preparedAt: TEST_NOW + 1 }, 'preparedAt'],
  ['a prep time whose expiry is now', { preparedAt: TEST_NOW - 3 * DAY_MS }, 'preparedAt'],
  ['an expiry in the past', { expiresAt: TEST_NOW - 1 }, 'expiresAt'],
  ['a later expiry', { expiresAt: TEST_NOW + 4 * DAY_MS }, 'expiresAt'],
])('for role staff and %s, reports the invalid field', (_title, chosen, expectedField) => {
  const dates = resolveBatchDates(THREE_DAYS, chosen, TEST_NOW, RULES);

  expect(findDateProblem(dates, TEST_STAFF, TEST_NOW)?.field).toBe(expectedField);
});

test('rejects an expiry more than 5 years ahead for role manager', () => {
  const chosen = { expiresAt: TEST_NOW + 6 * 365 * DAY_MS };
  const dates = resolveBatchDates(THREE_DAYS, chosen, TEST_NOW, RULES);

  expect(findDateProblem(dates, TEST_MANAGER, TEST_NOW)?.message).toBe(
    'Choose a use-by within 5 years',
  );
});
