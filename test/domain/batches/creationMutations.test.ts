import {
  buildItemUpdate,
  DAY_MS,
  formatSiteTime,
  generateId,
  getBatchStatus,
  HOUR_MS,
  MINUTES_PER_DAY,
  type CatalogItem,
} from '@lidmark/domain';
import {
  buildCreateBatchIntent,
  buildReceiveIntent,
  createTestActor,
  createTestItem,
  TEST_MANAGER,
  TEST_NOW,
  TEST_STAFF,
  TestKitchen,
} from '../../support/domain';

const DATE_PATTERN = 'd MMMM HH:mm';

let kitchen: TestKitchen;
let item: CatalogItem;

beforeEach(() => {
  kitchen = new TestKitchen();
  item = kitchen.addItem();
});

describe('batch.create', () => {
  test('creates an active, unprinted batch that expires after the shelf life', () => {
    expect(kitchen.addBatch(item, { quantity: 4 }, TEST_STAFF)).toMatchObject({
      status: 'active',
      remaining: 4,
      printCount: 0,
      expiresAt: TEST_NOW + 72 * HOUR_MS,
      createdBy: TEST_STAFF.id,
    });
  });

  test('counts elapsed time across a clock change', () => {
    kitchen.now = Date.parse('2027-03-26T23:30:00Z');

    const { expiresAt } = kitchen.addBatch(item);

    expect(formatSiteTime(expiresAt, kitchen.zone, DATE_PATTERN)).toBe('30 March 00:30');
  });

  test('stores the printed allergens, not those of the current catalog', () => {
    expect(kitchen.addBatch(item, { allergens: ['milk'] }).allergensSnapshot).toEqual(['milk']);
  });

  test('clamps a prep time that is later than occurredAt', () => {
    expect(kitchen.addBatch(item, { preparedAt: TEST_NOW + HOUR_MS }).preparedAt).toBe(TEST_NOW);
  });

  test('rejects a label that is already expired', () => {
    const intent = buildCreateBatchIntent(item, TEST_NOW - 4 * DAY_MS);

    expect(kitchen.attemptIntent(intent)).toBe('expiry_in_past');
  });

  test.each([
    ['staff', 'earlier', 'forbidden', TEST_STAFF],
    [
      'staff with overrideExpiry',
      'earlier',
      'applied',
      createTestActor('staff', ['overrideExpiry']),
    ],
    [
      'staff with overrideExpiry',
      'later',
      'expiry_too_late',
      createTestActor('staff', ['overrideExpiry']),
    ],
    ['a manager', 'later', 'applied', TEST_MANAGER],
  ])('answers %s who sets an %s expiry with %s', (_actorName, direction, expected, actor) => {
    const expiresAt = TEST_NOW + (direction === 'later' ? 4 : 2) * DAY_MS;

    expect(
      kitchen.attemptIntent(buildCreateBatchIntent(item, TEST_NOW, { expiresAt }), actor),
    ).toBe(expected);
  });

  test("keeps a manager's later expiry", () => {
    const expiresAt = TEST_NOW + 4 * DAY_MS;

    expect(kitchen.addBatch(item, { expiresAt })).toMatchObject({
      expiresAt,
      isExpiryOverridden: true,
    });
  });

  test.each([
    [1, 1],
    [5, 3],
  ])(
    'after the shelf life changed from 3 to %d days, keeps the batch with %d',
    (newDays, expectedDays) => {
      const payload = buildItemUpdate(item, {
        ...item,
        shelfLifeMinutes: newDays * MINUTES_PER_DAY,
      });
      kitchen.applyIntent({ type: 'item.update', payload });

      expect(kitchen.addBatch(item).expiresAt).toBe(TEST_NOW + expectedDays * DAY_MS);
    },
  );

  test('keeps a batch of an item that was archived meanwhile', () => {
    kitchen.applyIntent({ type: 'item.setArchived', payload: { itemId: item.id, archived: true } });

    expect(kitchen.addBatch(item).status).toBe('active');
  });

  test.each([
    [false, TEST_STAFF, true],
    [true, TEST_MANAGER, false],
  ])('creates the custom item with saveToCatalog %s', (saveToCatalog, actor, custom) => {
    const fields = createTestItem();

    kitchen.addBatch(fields, { customItem: { fields, saveToCatalog } }, actor);

    expect(kitchen.getRow('items', fields.id)).toMatchObject({ custom });
  });

  test('refuses saveToCatalog to staff, even with editCatalog', () => {
    const fields = createTestItem();
    const intent = buildCreateBatchIntent(fields, TEST_NOW, {
      customItem: { fields, saveToCatalog: true },
    });

    expect(kitchen.attemptIntent(intent, createTestActor('staff', ['editCatalog']))).toBe(
      'forbidden',
    );
  });
});

describe('day-count dating', () => {
  test.each([
    [7 * MINUTES_PER_DAY, '21 October 23:59'],
    [MINUTES_PER_DAY, '15 October 23:59'],
    [36 * 60, '16 October 22:00'],
  ])(
    'dates a shelf life of %d minutes from 15 October 10:00 as %s',
    (shelfLifeMinutes, expected) => {
      kitchen = new TestKitchen({
        now: Date.parse('2027-10-15T10:00-04:00'),
        timezone: 'America/New_York',
      });
      kitchen.applyIntent({ type: 'site.updateSettings', payload: { datingMode: 'dayCount' } });

      const { expiresAt } = kitchen.addBatch(kitchen.addItem({ shelfLifeMinutes }));

      expect(formatSiteTime(expiresAt, kitchen.zone, DATE_PATTERN)).toBe(expected);
    },
  );
});

describe('batch.receive', () => {
  test.each([
    ['2027-03-10T23:59:59-05:00', 'active'],
    ['2027-03-11T00:00:00-05:00', 'expired'],
  ])('at %s, a New York delivery with use-by 10 March is %s', (isoTime, expected) => {
    kitchen = new TestKitchen({ timezone: 'America/New_York' });

    const batch = kitchen.addDelivery(kitchen.addItem(), '2027-03-10');

    expect(getBatchStatus(batch, Date.parse(isoTime))).toBe(expected);
  });

  test('records a received event', () => {
    expect(kitchen.addDelivery(item, '2027-01-12').events).toMatchObject([
      { type: 'received', quantity: 4 },
    ]);
  });

  test('stores blank supplier fields as null', () => {
    expect(
      kitchen.addDelivery(item, '2027-01-12', { supplierCode: '', supplierName: ' ' }),
    ).toMatchObject({ supplierCode: null, supplierName: null });
  });

  test('rejects a use-by date that has passed', () => {
    expect(kitchen.attemptIntent(buildReceiveIntent(item, '2027-01-10'))).toBe('expiry_in_past');
  });

  test('rejects a shopping line whose batch id is not derived from it', () => {
    const shoppingLine = { listId: generateId(), lineId: generateId() };

    expect(kitchen.attemptIntent(buildReceiveIntent(item, '2027-01-12', { shoppingLine }))).toBe(
      'invalid_request',
    );
  });
});
