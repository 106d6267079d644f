import {
  DAY_MS,
  generateId,
  getCoolingRecordId,
  type MutationIntent,
  type Site,
} from '@lidmark/domain';
import { SAMPLE_PHOTO } from '../../../dev/fakes/samplePhoto';
import { buildCreateRecordIntent, buildCreateScheduleIntent } from '../domain';
import {
  buildBatchCreation,
  buildIntent,
  buildItemCreation,
  buildLabelFields,
  createTestUser,
  type TestServer,
  type TestUser,
} from '../server';

export const PHOTO_BYTES = Buffer.from(SAMPLE_PHOTO.uri.replace(/^.*,/, ''), 'base64');

export type SiteFixture = Awaited<ReturnType<typeof createSiteFixture>>;
export type RowIds = SiteFixture['ids'];

export async function applyIntents(user: TestUser, ...intents: MutationIntent[]): Promise<void> {
  const results = await user.pushMutations(...intents);
  const rejection = results.find((result) => result.outcome === 'rejected');
  if (rejection) throw new Error(`A fixture mutation was rejected: ${rejection.message}`);
}

export function buildNewLine(itemId: string | null, name = 'Stock cubes') {
  return { id: generateId(), itemId, name, category: '', qty: 1, unit: 'l' as const };
}

/** Writes a row of every synced kind, and an entry for every report, with `name` in its text. */
async function createRows(manager: TestUser, name: string, now: number) {
  const item = buildItemCreation({ name, frozenShelfLifeMinutes: 30 * 24 * 60 });
  const { itemId } = item.payload;
  const delivery = buildIntent('batch.receive', {
    ...buildLabelFields(),
    itemId,
    itemName: name,
    quantity: 1000,
    unit: 'l',
    useByDate: '2099-01-01',
    supplierCode: name,
    supplierName: name,
  });
  const { batchId, labelCode } = delivery.payload;
  const expiredBatch = buildBatchCreation(itemId, now - 4 * DAY_MS, { itemName: name });
  const schedule = { ...buildCreateScheduleIntent({ target: name }), id: generateId() };
  const record = buildCreateRecordIntent({ target: name });
  const discard = buildIntent('batch.discard', { batchId, quantity: 1, reason: 'dropped' });
  const [line, boughtLine] = [buildNewLine(null, name), buildNewLine(null, name)];
  const [runId, listId, completedListId] = [generateId(), generateId(), generateId()];
  const [logId, coolingLogId, eventId] = [generateId(), generateId(), generateId()];
  const backdatedBatch = { ...expiredBatch, occurredAt: expiredBatch.payload.preparedAt };
  const discardWithId = { ...discard, id: eventId };

  await applyIntents(
    manager,
    item,
    delivery,
    backdatedBatch,
    discardWithId,
    buildIntent('batch.recordPrint', {
      batchId,
      copies: 1,
      printedCode: labelCode,
      printedExpiresAt: now + DAY_MS,
    }),
    buildIntent('prepRun.save', {
      runId,
      name,
      lines: [{ itemId, quantity: 1, unit: 'l', copies: 1 }],
    }),
    buildIntent('shoppingList.create', { listId, title: name }),
    buildIntent('shoppingLine.add', { listId, lines: [line] }),
    buildIntent('shoppingList.create', { listId: completedListId, title: name }),
    buildIntent('shoppingLine.add', { listId: completedListId, lines: [boughtLine] }),
    buildIntent('shoppingLine.setChecked', {
      listId: completedListId,
      lineId: boughtLine.id,
      checked: true,
    }),
    schedule,
    record,
    buildIntent('cooling.start', { logId, batchId: null, name, valueC: 75 }),
    buildIntent('cooling.start', { logId: coolingLogId, batchId: null, name, valueC: 75 }),
    buildIntent('cooling.addReading', { logId: coolingLogId, valueC: 4, note: '', isFinal: true }),
  );
  return {
    itemId,
    batchId,
    labelCode,
    expiredBatchId: expiredBatch.payload.batchId,
    eventId,
    runId,
    listId,
    lineId: line.id,
    scheduleId: schedule.payload.scheduleId,
    revisionId: schedule.id,
    recordId: record.payload.recordId,
    logId,
    coolingLogId,
    coolingRecordId: getCoolingRecordId(coolingLogId),
  };
}

/** Fills `site` with people, a photo and rows. Every name starts with the site's name. */
export async function createSiteFixture(server: TestServer, site: Site) {
  const rowName = `${site.name} stock`;
  const displayName = `${site.name} cook`;
  const manager = await createTestUser(server, site, { role: 'manager', displayName });
  const member = await createTestUser(server, site, { displayName });
  await member.callRoute('requestDataDeletion', {});
  const photoId = generateId();
  const siteId = site.id;
  await manager.callRoute('uploadPhoto', { query: { id: photoId, siteId }, body: PHOTO_BYTES });
  const rowIds = await createRows(manager, rowName, server.clock.getCurrentTime());
  const ids = { ...rowIds, siteId, photoId, userId: member.id };
  return { server, site, manager, rowName, ids };
}

/** Returns `fixture` with a new set of rows, which no earlier test has changed. */
export async function renewRows(fixture: SiteFixture): Promise<SiteFixture> {
  const { server, manager, rowName, ids } = fixture;
  const rowIds = await createRows(manager, rowName, server.clock.getCurrentTime());
  return { ...fixture, ids: { ...ids, ...rowIds } };
}
