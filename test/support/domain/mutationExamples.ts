import {
  buildItemUpdate,
  generateId,
  type MutationPayload,
  type MutationType,
} from '@lidmark/domain';
import {
  buildCreateBatchIntent,
  buildCreateItemIntent,
  buildCreateRecordIntent,
  buildCreateScheduleIntent,
  buildPrintIntent,
  buildReceiveIntent,
  buildSuccessorIntent,
} from './intents';
import type { TestKitchen } from './TestKitchen';

type ExamplePayloads = { [Type in MutationType]: MutationPayload<Type> };

/** Adds one row of each kind to `kitchen`, and returns a valid payload for every mutation type. */
export function createExamplePayloads(kitchen: TestKitchen): ExamplePayloads {
  const item = kitchen.addItem();
  const batch = kitchen.addBatch(item);
  const [runId, listId, lineId, logId] = [generateId(), generateId(), generateId(), generateId()];
  const run = {
    name: 'Morning prep',
    lines: [{ itemId: item.id, quantity: 4, unit: item.unit, copies: 1 }],
  };
  const line = { itemId: null, name: 'Blue roll', category: '', qty: 1, unit: 'each' } as const;
  const cooling = { batchId: batch.id, name: item.name, valueC: 75 };
  const schedule = buildCreateScheduleIntent();
  const record = buildCreateRecordIntent();
  const successor = buildSuccessorIntent(batch, 'reprinted', kitchen.now).payload;

  kitchen.applyIntent({ type: 'prepRun.save', payload: { ...run, runId } });
  kitchen.applyIntent({ type: 'shoppingList.create', payload: { listId, title: 'Market' } });
  kitchen.applyIntent({
    type: 'shoppingLine.add',
    payload: { listId, lines: [{ ...line, id: lineId }] },
  });
  kitchen.applyIntent({ type: 'cooling.start', payload: { ...cooling, logId } });
  kitchen.applyIntent(schedule);
  kitchen.applyIntent(record);

  return {
    'item.create': buildCreateItemIntent().payload,
    'item.update': buildItemUpdate(item, { ...item, unit: 'ml', lowStockThreshold: 500 }),
    'item.setArchived': { itemId: item.id, archived: true },
    'batch.create': buildCreateBatchIntent(item, kitchen.now).payload,
    'batch.receive': buildReceiveIntent(item, '2099-01-01').payload,
    'batch.recordPrint': buildPrintIntent(batch).payload,
    'batch.use': { batchId: batch.id, quantity: 1 },
    'batch.discard': { batchId: batch.id, quantity: 1, reason: 'dropped' },
    'batch.count': { batchId: batch.id, remaining: 2 },
    'batch.reprint': successor,
    'batch.changeStage': { ...successor, quantity: 1, stage: 'frozen', takesAll: false },
    'prepRun.save': { ...run, runId, name: 'Evening prep' },
    'prepRun.delete': { runId },
    'shoppingList.create': { listId: generateId(), title: 'Butcher' },
    'shoppingList.rename': { listId, title: 'Fish market' },
    'shoppingList.setCompleted': { listId, isCompleted: true },
    'shoppingList.delete': { listId },
    'shoppingLine.add': { listId, lines: [{ ...line, id: generateId() }] },
    'shoppingLine.update': { listId, lineId, changes: { qty: 2 } },
    'shoppingLine.setChecked': { listId, lineId, checked: true },
    'shoppingLine.remove': { listId, lineId },
    'schedule.create': buildCreateScheduleIntent().payload,
    'schedule.update': { scheduleId: schedule.payload.scheduleId, changes: { maxC: 4 } },
    'record.create': buildCreateRecordIntent({ batchId: batch.id }).payload,
    'record.correct': {
      ...buildCreateRecordIntent().payload,
      correctsId: record.payload.recordId,
      correctionReason: 'Typing error',
    },
    'cooling.start': { ...cooling, logId: generateId() },
    'cooling.addReading': { logId, valueC: 6, note: '', isFinal: false },
    'site.updateSettings': { datingMode: 'dayCount' },
    'site.setClosedDates': { dates: ['2027-12-25'], isClosed: true },
  };
}
