import { randomBytes } from 'node:crypto';
import {
  DAY_MS,
  generateId,
  generateLabelCode,
  type ItemFields,
  type MutationPayload,
  type MutationType,
} from '@lidmark/domain';

export const TEST_ITEM_FIELDS: ItemFields = {
  name: 'Chicken stock',
  category: 'Stocks',
  shelfLifeMinutes: 3 * 24 * 60,
  openedShelfLifeMinutes: null,
  frozenShelfLifeMinutes: null,
  thawedShelfLifeMinutes: null,
  allergens: ['celery'],
  storage: 'chilled',
  unit: 'l',
  lowStockThreshold: null,
};

export function buildIntent<Type extends MutationType>(type: Type, payload: MutationPayload<Type>) {
  return { type, payload };
}

export function buildItemCreation(fields: Partial<ItemFields> = {}, itemId = generateId()) {
  return buildIntent('item.create', { itemId, fields: { ...TEST_ITEM_FIELDS, ...fields } });
}

export function buildLabelFields() {
  return {
    batchId: generateId(),
    labelCode: generateLabelCode(randomBytes),
    itemName: TEST_ITEM_FIELDS.name,
    allergens: TEST_ITEM_FIELDS.allergens,
    quantity: 6,
    containerCount: 3,
  };
}

/** 6 L in 3 containers, prepared at `now` and good for 3 days. */
export function buildBatchCreation(
  itemId: string,
  now: number,
  fields: Partial<MutationPayload<'batch.create'>> = {},
) {
  return buildIntent('batch.create', {
    ...buildLabelFields(),
    itemId,
    unit: 'l',
    preparedAt: now,
    expiresAt: now + 3 * DAY_MS,
    calculatedExpiresAt: now + 3 * DAY_MS,
    ...fields,
  });
}

export function buildReprint(parentId: string, now: number) {
  return buildIntent('batch.reprint', {
    ...buildLabelFields(),
    parentId,
    preparedAt: now,
    expiresAt: now + 3 * DAY_MS,
    knownEventIds: [],
  });
}
