import { generateId, type ShoppingLine, type ShoppingList } from '@lidmark/domain';
import { TEST_MANAGER, TEST_NOW, TEST_SITE_ID } from '../domain';

export function createTestLine(fields: Partial<ShoppingLine> = {}): ShoppingLine {
  return {
    id: generateId(),
    itemId: null,
    name: 'Lemons',
    category: '',
    qty: 2,
    unit: 'kg',
    checked: false,
    purchasedQty: null,
    price: null,
    checkedBy: null,
    checkedAt: null,
    batchId: null,
    ...fields,
  };
}

/** The list is completed when `fields` has a `completedAt`. */
export function createTestList(fields: Partial<ShoppingList> = {}): ShoppingList {
  const { completedAt = null } = fields;
  return {
    id: generateId(),
    siteId: TEST_SITE_ID,
    title: 'Market',
    status: completedAt === null ? 'open' : 'completed',
    deleted: false,
    createdBy: TEST_MANAGER.id,
    createdAt: completedAt ?? TEST_NOW,
    completedAt,
    lines: [],
    updatedAt: completedAt ?? TEST_NOW,
    ...fields,
  };
}
