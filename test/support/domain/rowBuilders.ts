import {
  MINUTE_MS,
  generateId,
  MINUTES_PER_DAY,
  type Batch,
  type CatalogItem,
  type ItemFields,
} from '@lidmark/domain';
import { createTestLabelCode, TEST_MANAGER, TEST_NOW, TEST_SITE_ID } from './testValues';

export function createTestItemFields(fields: Partial<ItemFields> = {}): ItemFields {
  return {
    name: 'Chicken stock',
    category: 'Sauces',
    shelfLifeMinutes: 3 * MINUTES_PER_DAY,
    openedShelfLifeMinutes: null,
    frozenShelfLifeMinutes: null,
    thawedShelfLifeMinutes: null,
    allergens: ['celery'],
    storage: 'chilled',
    unit: 'l',
    lowStockThreshold: null,
    ...fields,
  };
}

export function createTestItem(fields: Partial<CatalogItem> = {}): CatalogItem {
  return {
    ...createTestItemFields(),
    id: generateId(),
    siteId: TEST_SITE_ID,
    archived: false,
    custom: false,
    updatedAt: TEST_NOW,
    ...fields,
  };
}

/** An active batch of `item` without events. For one with a history, use `TestKitchen`. */
export function createTestBatch(item: CatalogItem, fields: Partial<Batch> = {}): Batch {
  const { preparedAt = TEST_NOW, quantity = 4 } = fields;
  return {
    id: generateId(),
    siteId: item.siteId,
    itemId: item.id,
    itemNameSnapshot: item.name,
    allergensSnapshot: item.allergens,
    labelCode: createTestLabelCode(),
    source: 'prep',
    storage: item.storage,
    quantity,
    unit: item.unit,
    containerCount: 1,
    preparedAt,
    expiresAt: preparedAt + item.shelfLifeMinutes * MINUTE_MS,
    isExpiryOverridden: false,
    latestUseBy: null,
    supplierCode: null,
    supplierName: null,
    createdBy: TEST_MANAGER.id,
    createdAt: preparedAt,
    parentId: null,
    rootId: null,
    firstPreparedAt: preparedAt,
    reprintCount: 0,
    stage: null,
    timeLeftAtFreezingMs: null,
    hasBeenThawed: false,
    inheritedState: null,
    events: [],
    status: 'active',
    remaining: quantity,
    printCount: 0,
    discardReason: null,
    replacedById: null,
    closedAt: null,
    closedBy: null,
    updatedAt: preparedAt,
    ...fields,
  };
}
