import {
  DAY_MS,
  generateId,
  getLineBatchId,
  type MutationPayload,
  type MutationType,
} from '@lidmark/domain';
import { buildCreateRecordIntent, buildCreateScheduleIntent } from '../domain';
import {
  buildBatchCreation,
  buildIntent,
  buildItemCreation,
  buildLabelFields,
  buildReprint,
  TEST_ITEM_FIELDS,
} from '../server';
import { applyIntents, buildNewLine, type SiteFixture } from './siteFixture';

type PayloadBuilder<Type extends MutationType> = (
  fixture: SiteFixture,
) => MutationPayload<Type> | Promise<MutationPayload<Type>>;

/** Keyed by a mutation type, or by `type/variant` for a payload that has its own rule. */
type PayloadBuilders = { [Type in MutationType]: PayloadBuilder<Type> } & {
  [Type in MutationType as `${Type}/${string}`]: PayloadBuilder<Type>;
};

function buildPreparation({ ids }: SiteFixture, expiryShiftMs = 0) {
  const { payload } = buildBatchCreation(ids.itemId, Date.now());
  return { ...payload, expiresAt: payload.expiresAt + expiryShiftMs };
}

function buildCustomPreparation(fixture: SiteFixture, saveToCatalog: boolean) {
  const customItem = { fields: TEST_ITEM_FIELDS, saveToCatalog };
  return { ...buildPreparation(fixture), itemId: generateId(), customItem };
}

function buildDelivery({ ids: { itemId } }: SiteFixture) {
  const supplier = { supplierCode: 'LOT-1', supplierName: 'Quayside Wholesale' };
  return {
    ...buildLabelFields(),
    ...supplier,
    itemId,
    unit: 'l' as const,
    useByDate: '2099-01-01',
  };
}

function buildSuccessor({ ids }: SiteFixture, parentId = ids.batchId) {
  return { ...buildReprint(parentId, Date.now()).payload, knownEventIds: [ids.eventId] };
}

/** A valid payload for every mutation type, aimed at the fixture's rows, with every id field set. */
export const PAYLOAD_BUILDERS: PayloadBuilders = {
  'item.create': () => buildItemCreation().payload,
  'item.update': ({ ids: { itemId } }) => ({
    itemId,
    changes: { name: 'Veal stock', shelfLifeMinutes: 600, unit: 'ml', lowStockThreshold: 2 },
    thresholdUnit: 'l',
    addedAllergens: ['milk'],
    removedAllergens: ['celery'],
  }),
  'item.setArchived': ({ ids }) => ({ itemId: ids.itemId, archived: true }),

  'batch.create': (fixture) => buildPreparation(fixture),
  'batch.create/earlierExpiry': (fixture) => buildPreparation(fixture, -DAY_MS),
  'batch.create/laterExpiry': (fixture) => buildPreparation(fixture, DAY_MS),
  'batch.create/customItem': (fixture) => buildCustomPreparation(fixture, false),
  'batch.create/saveToCatalog': (fixture) => buildCustomPreparation(fixture, true),
  'batch.receive': buildDelivery,
  async 'batch.receive/shoppingLine'(fixture) {
    const [listId, line] = [generateId(), buildNewLine(fixture.ids.itemId)];
    await applyIntents(
      fixture.manager,
      buildIntent('shoppingList.create', { listId, title: 'Market' }),
      buildIntent('shoppingLine.add', { listId, lines: [line] }),
    );
    const shoppingLine = { listId, lineId: line.id };
    return { ...buildDelivery(fixture), batchId: getLineBatchId(line.id), shoppingLine };
  },
  'batch.recordPrint': ({ ids }) => ({
    batchId: ids.batchId,
    copies: 2,
    printedCode: ids.labelCode,
    printedExpiresAt: Date.now() + DAY_MS,
    correctedAllergens: ['celery'],
  }),
  'batch.use': ({ ids }) => ({ batchId: ids.batchId, quantity: 1 }),
  'batch.discard': ({ ids }) => ({ batchId: ids.batchId, quantity: 1, reason: 'dropped' }),
  'batch.discard/managersMisprint': ({ ids }) => ({
    batchId: ids.batchId,
    quantity: null,
    reason: 'misprint',
  }),
  'batch.count': ({ ids }) => ({ batchId: ids.batchId, remaining: 2 }),
  'batch.reprint': (fixture) => buildSuccessor(fixture),
  'batch.reprint/expired': (fixture) => buildSuccessor(fixture, fixture.ids.expiredBatchId),
  'batch.changeStage': (fixture) => ({
    ...buildSuccessor(fixture),
    stage: 'frozen',
    takesAll: false,
  }),

  'prepRun.save': ({ ids: { runId, itemId } }) => ({
    runId,
    name: 'Evening prep',
    lines: [{ itemId, quantity: 4, unit: 'l', copies: 1 }],
  }),
  'prepRun.delete': ({ ids }) => ({ runId: ids.runId }),

  'shoppingList.create': () => ({ listId: generateId(), title: 'Butcher' }),
  'shoppingList.rename': ({ ids }) => ({ listId: ids.listId, title: 'Fish market' }),
  'shoppingList.setCompleted': ({ ids }) => ({ listId: ids.listId, isCompleted: true }),
  'shoppingList.delete': ({ ids }) => ({ listId: ids.listId }),
  'shoppingLine.add': ({ ids }) => ({ listId: ids.listId, lines: [buildNewLine(ids.itemId)] }),
  'shoppingLine.update': ({ ids: { listId, lineId } }) => ({
    listId,
    lineId,
    changes: { name: 'Blue roll', qty: 2, unit: 'each', purchasedQty: 3, price: 4.5 },
  }),
  'shoppingLine.setChecked': ({ ids: { listId, lineId } }) => ({ listId, lineId, checked: true }),
  'shoppingLine.remove': ({ ids: { listId, lineId } }) => ({ listId, lineId }),

  'schedule.create': () => buildCreateScheduleIntent().payload,
  'schedule.update': ({ ids }) => ({
    scheduleId: ids.scheduleId,
    changes: { target: 'Dairy fridge', timesOfDay: ['09:00'], weekdays: [0], minC: 1, maxC: 4 },
  }),
  'record.create': ({ ids: { photoId, scheduleId, batchId, revisionId } }) =>
    buildCreateRecordIntent({
      photoId,
      scheduleId,
      batchId,
      note: 'Door was open',
      knownRevisionId: revisionId,
    }).payload,
  'record.correct': ({ ids }) => ({
    recordId: generateId(),
    value: 4,
    result: 'pass',
    note: '',
    photoId: ids.photoId,
    correctsId: ids.coolingRecordId,
    coolingLogId: ids.coolingLogId,
    correctionReason: 'Typing error',
  }),
  'cooling.start': ({ ids: { batchId } }) => ({
    logId: generateId(),
    batchId,
    name: 'Beef ragù',
    valueC: 75,
    knownRule: 'twoStage',
  }),
  'cooling.addReading': ({ ids }) => ({ logId: ids.logId, valueC: 6, note: 'Iced', isFinal: true }),

  'site.updateSettings': () => ({
    datingMode: 'elapsed',
    coolingRule: 'twoStage',
    workingDayEnd: '03:00',
  }),
  'site.setClosedDates': () => ({ dates: ['2020-12-25'], isClosed: true }),
};
