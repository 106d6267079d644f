import {
  applyMutation,
  createRowMaps,
  generateId,
  getLineBatchId,
  putRows,
  TABLE_NAMES,
  type MutationIntent,
} from '@lidmark/domain';
import { eq } from 'drizzle-orm';
import { batches } from '../../server/src/database/schema';
import { readRows } from '../../server/src/sync/readRows';
import {
  buildBatchCreation,
  buildIntent,
  buildItemCreation,
  buildLabelFields,
  buildReprint,
  createTestOrganization,
  pullAllRows,
  startTestServer,
  type TestOrganization,
  type TestServer,
} from '../support/server';

const NOW = Date.UTC(2027, 2, 10, 9, 30, 15, 123);
const itemId = generateId();
const creation = buildBatchCreation(itemId, NOW);
const { batchId, labelCode, expiresAt } = creation.payload;

function listShoppingIntents(): MutationIntent[] {
  const [listId, lineId, removedLineId] = [generateId(), generateId(), generateId()];
  const line = { name: 'Crème "fraîche" \\ {1}', category: '', qty: 0.125, unit: 'kg' as const };
  const lines = [
    { ...line, id: removedLineId, itemId: null },
    { ...line, id: lineId, itemId },
    { ...line, id: generateId(), itemId: null },
  ];
  return [
    buildIntent('shoppingList.create', { listId, title: 'Market' }),
    buildIntent('shoppingLine.add', { listId, lines }),
    buildIntent('shoppingLine.setChecked', { listId, lineId, checked: true }),
    buildIntent('shoppingLine.update', { listId, lineId, changes: { price: 12.345 } }),
    buildIntent('shoppingLine.remove', { listId, lineId: removedLineId }),
    buildIntent('batch.receive', {
      ...buildLabelFields(),
      batchId: getLineBatchId(lineId),
      itemId,
      unit: 'l',
      useByDate: '2027-03-12',
      supplierCode: 'LOT-7',
      supplierName: 'Müller',
      shoppingLine: { listId, lineId },
    }),
  ];
}

function listRecordIntents(): MutationIntent[] {
  const [scheduleId, logId] = [generateId(), generateId()];
  const limits = { minC: null, maxC: -18, archived: false };
  return [
    buildIntent('schedule.create', {
      scheduleId,
      type: 'temperature',
      fields: { target: 'Freezer', timesOfDay: ['10:00'], weekdays: [0, 2], ...limits },
    }),
    buildIntent('record.create', {
      recordId: generateId(),
      type: 'temperature',
      target: 'Freezer',
      value: -18.25,
      result: 'pass',
      note: "Line 1\nLine '2' 🧊",
      photoId: generateId(),
      scheduleId,
      scheduledAt: Date.UTC(2027, 2, 10, 10, 0),
      batchId: null,
    }),
    buildIntent('cooling.start', { logId, batchId, name: 'Stock', valueC: 80 }),
    buildIntent('cooling.addReading', { logId, valueC: 4.5, note: '', isFinal: true }),
  ];
}

const INTENTS: MutationIntent[] = [
  buildIntent('site.setClosedDates', { dates: ['2027-12-25'], isClosed: true }),
  buildItemCreation({ lowStockThreshold: 0.8, allergens: [] }, itemId),
  creation,
  buildIntent('batch.recordPrint', {
    batchId,
    copies: 3,
    printedCode: labelCode,
    printedExpiresAt: expiresAt,
    correctedAllergens: ['celery', 'treeNuts'],
  }),
  buildIntent('batch.discard', { batchId, quantity: 0.7, reason: 'dropped' }),
  buildReprint(batchId, NOW),
  buildReprint(batchId, NOW),
  buildIntent('prepRun.save', {
    runId: generateId(),
    name: 'Morning prep',
    lines: [{ itemId, quantity: 1.5, unit: 'l', copies: 2 }],
  }),
  ...listShoppingIntents(),
  ...listRecordIntents(),
];

const expectedRows = createRowMaps();
let server: TestServer;
let kitchen: TestOrganization;

beforeAll(async () => {
  server = await startTestServer({ clock: { getCurrentTime: () => NOW } });
  kitchen = await createTestOrganization(server);
  const { site, admin } = kitchen;
  const context = { actor: admin, zone: site, rows: expectedRows, now: NOW };
  for (const [index, intent] of INTENTS.entries()) {
    const mutation = { ...intent, id: generateId(), siteId: site.id, occurredAt: NOW + index };
    putRows(expectedRows, applyMutation({ ...context, claimLabelCode: (code) => code }, mutation));
    await admin.pushMutations(mutation);
  }
});
afterAll(() => server.close());

test.each(TABLE_NAMES)('a pull returns the %s rows that the domain computes', async (table) => {
  const { rows } = await pullAllRows(kitchen.admin);

  expect(rows[table].size).toBeGreaterThan(0);
  expect(rows[table]).toEqual(expectedRows[table]);
});

test('readRows returns a batch with its events', async () => {
  const rows = await readRows(server.database, 'batches', { where: eq(batches.id, batchId) });

  expect(rows).toEqual([expectedRows.batches.get(batchId)]);
});

test('stores search keys, and reads columns as numbers and epoch milliseconds', async () => {
  const rows = await server.database
    .select({ quantity: batches.quantity, updatedAt: batches.updatedAt })
    .from(batches)
    .where(eq(batches.supplierNameKey, 'muller'));

  expect(rows).toEqual([{ quantity: 6, updatedAt: NOW }]);
});
