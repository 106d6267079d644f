import {
  generateId,
  isQuantityEvent,
  MINUTE_MS,
  type Batch,
  type CatalogItem,
  type DiscardReason,
  type ItemFields,
  type MutationIntent,
  type MutationPayload,
  type MutationType,
  type ScheduleFields,
  type SuccessorAction,
} from '@lidmark/domain';
import { createTestItemFields } from './rowBuilders';
import { createTestLabelCode } from './testValues';

export type Intent<Type extends MutationType> = Extract<MutationIntent, { type: Type }>;
export type PayloadOverrides<Type extends MutationType> = Partial<MutationPayload<Type>>;

/** Later than any calculated expiry, so the handler's own calculation decides. */
const UNLIMITED_EXPIRY = Date.UTC(2099, 0, 1);

function buildLabelFields(itemName: string, allergens: CatalogItem['allergens']) {
  const labelCode = createTestLabelCode();
  return { batchId: generateId(), labelCode, itemName, allergens, quantity: 4, containerCount: 1 };
}

export function buildCreateItemIntent(fields: Partial<ItemFields> = {}): Intent<'item.create'> {
  return {
    type: 'item.create',
    payload: { itemId: generateId(), fields: createTestItemFields(fields) },
  };
}

export function buildCreateBatchIntent(
  item: CatalogItem,
  preparedAt: number,
  overrides: PayloadOverrides<'batch.create'> = {},
): Intent<'batch.create'> {
  const expiresAt = preparedAt + item.shelfLifeMinutes * MINUTE_MS;
  return {
    type: 'batch.create',
    payload: {
      ...buildLabelFields(item.name, item.allergens),
      itemId: item.id,
      unit: item.unit,
      preparedAt,
      expiresAt,
      calculatedExpiresAt: expiresAt,
      ...overrides,
    },
  };
}

export function buildReceiveIntent(
  item: CatalogItem,
  useByDate: string,
  overrides: PayloadOverrides<'batch.receive'> = {},
): Intent<'batch.receive'> {
  return {
    type: 'batch.receive',
    payload: {
      ...buildLabelFields(item.name, item.allergens),
      itemId: item.id,
      unit: item.unit,
      useByDate,
      supplierCode: 'LOT-1',
      supplierName: 'Quayside Wholesale',
      ...overrides,
    },
  };
}

export function buildPrintIntent(
  { id: batchId, labelCode, expiresAt }: Batch,
  overrides: PayloadOverrides<'batch.recordPrint'> = {},
): Intent<'batch.recordPrint'> {
  return {
    type: 'batch.recordPrint',
    payload: {
      batchId,
      copies: 1,
      printedCode: labelCode,
      printedExpiresAt: expiresAt,
      ...overrides,
    },
  };
}

export function buildUseIntent(
  batchId: string,
  quantity: number | null = null,
): Intent<'batch.use'> {
  return { type: 'batch.use', payload: { batchId, quantity } };
}

export function buildDiscardIntent(
  batchId: string,
  reason: DiscardReason = 'spoiled',
  quantity: number | null = null,
): Intent<'batch.discard'> {
  return { type: 'batch.discard', payload: { batchId, reason, quantity } };
}

export function buildCountIntent(batchId: string, remaining: number): Intent<'batch.count'> {
  return { type: 'batch.count', payload: { batchId, remaining } };
}

/** A `quantity` override on a stage change takes only that part of `parent`. */
export function buildSuccessorIntent(
  parent: Batch,
  action: SuccessorAction,
  preparedAt: number,
  overrides: PayloadOverrides<'batch.reprint'> = {},
): Intent<'batch.reprint' | 'batch.changeStage'> {
  const payload = {
    ...buildLabelFields(parent.itemNameSnapshot, parent.allergensSnapshot),
    quantity: parent.remaining,
    parentId: parent.id,
    preparedAt,
    expiresAt: UNLIMITED_EXPIRY,
    knownEventIds: parent.events.filter(isQuantityEvent).map(({ id }) => id),
    ...overrides,
  };
  if (action === 'reprinted') return { type: 'batch.reprint', payload };
  const takesAll = overrides.quantity === undefined;
  return { type: 'batch.changeStage', payload: { ...payload, stage: action, takesAll } };
}

/** A fridge at 0 to 5 °C, checked every day at 08:00. */
export function buildCreateScheduleIntent(
  fields: Partial<ScheduleFields> = {},
): Intent<'schedule.create'> {
  return {
    type: 'schedule.create',
    payload: {
      scheduleId: generateId(),
      type: 'temperature',
      fields: {
        target: 'Walk-in fridge',
        timesOfDay: ['08:00'],
        weekdays: [0, 1, 2, 3, 4, 5, 6],
        minC: 0,
        maxC: 5,
        archived: false,
        ...fields,
      },
    },
  };
}

export function buildCreateRecordIntent(
  overrides: PayloadOverrides<'record.create'> = {},
): Intent<'record.create'> {
  return {
    type: 'record.create',
    payload: {
      recordId: generateId(),
      type: 'temperature',
      target: 'Walk-in fridge',
      value: 3,
      result: 'pass',
      note: '',
      photoId: null,
      scheduleId: null,
      scheduledAt: null,
      batchId: null,
      ...overrides,
    },
  };
}
