import {
  addCalendarDays,
  calculateSuccessorExpiry,
  countContainers,
  generateLabelCode,
  getInitials,
  getSiteDate,
  isQuantityEvent,
  MINUTE_MS,
  MINUTES_PER_DAY,
  type CatalogItem,
  type DiscardReason,
  type SuccessorAction,
  type User,
} from '@lidmark/domain';
import type { DemoKitchen } from './DemoKitchen';
import { getProduct } from './products';

function buildLabel({ random }: DemoKitchen, item: CatalogItem, quantity: number) {
  return {
    batchId: random.drawId(),
    labelCode: generateLabelCode((byteCount) => random.drawBytes(byteCount)),
    itemName: item.name,
    allergens: item.allergens,
    quantity,
    containerCount: quantity >= 4 && quantity % 2 === 0 ? 2 : 1,
  };
}

function printLabels(kitchen: DemoKitchen, cook: User, batchId: string): string {
  const { createdAt, containerCount, labelCode, expiresAt } = kitchen.getBatch(batchId);
  kitchen.applyIntent(cook, createdAt + 1, {
    type: 'batch.recordPrint',
    payload: {
      batchId,
      copies: containerCount,
      printedCode: labelCode,
      printedExpiresAt: expiresAt,
    },
  });
  return batchId;
}

/** Prepares or receives the usual quantity of the item `name`, labels it and returns its id. */
export function addBatch(kitchen: DemoKitchen, name: string, at: number): string {
  const { batchQuantity, purchase } = getProduct(name);
  const item = kitchen.getItem(name);
  const cook = kitchen.drawCook();
  const label = { ...buildLabel(kitchen, item, batchQuantity), itemId: item.id, unit: item.unit };
  if (purchase) {
    const { supplierName } = purchase;
    const dayCount = item.shelfLifeMinutes / MINUTES_PER_DAY;
    const useByDate = addCalendarDays(getSiteDate(at, kitchen.site), dayCount);
    const supplierCode = `${getInitials(supplierName)}-${kitchen.random.drawInteger(10_000, 99_999)}`;
    kitchen.applyIntent(cook, at, {
      type: 'batch.receive',
      payload: { ...label, useByDate, supplierName, supplierCode },
    });
  } else {
    const expiresAt = at + item.shelfLifeMinutes * MINUTE_MS;
    kitchen.applyIntent(cook, at, {
      type: 'batch.create',
      payload: { ...label, preparedAt: at, expiresAt, calculatedExpiresAt: expiresAt },
    });
  }
  return printLabels(kitchen, cook, label.batchId);
}

/** Prints a one-off item that is not in the catalog, and returns the batch's id. */
export function addStaffMealBatch(kitchen: DemoKitchen, at: number): string {
  const template = kitchen.getItem('Braised lamb shoulder');
  const item = { ...template, name: 'Staff curry', category: '' };
  const label = buildLabel(kitchen, item, 12);
  const cook = kitchen.drawCook();
  const expiresAt = at + item.shelfLifeMinutes * MINUTE_MS;
  kitchen.applyIntent(cook, at, {
    type: 'batch.create',
    payload: {
      ...label,
      itemId: kitchen.random.drawId(),
      customItem: { fields: item, saveToCatalog: false },
      unit: item.unit,
      preparedAt: at,
      expiresAt,
      calculatedExpiresAt: expiresAt,
    },
  });
  return printLabels(kitchen, cook, label.batchId);
}

/** Reprints, opens, freezes or thaws all of a batch, and returns the new batch's id. */
export function addSuccessor(
  kitchen: DemoKitchen,
  parentId: string,
  action: SuccessorAction,
  at: number,
): string {
  const parent = kitchen.getBatch(parentId);
  const item = kitchen.getItem(parent.itemNameSnapshot);
  const rules = { datingMode: 'elapsed', zone: kitchen.site } as const;
  const cook = kitchen.drawCook();
  const payload = {
    ...buildLabel(kitchen, item, parent.remaining),
    containerCount: countContainers(parent, parent.remaining),
    parentId,
    preparedAt: at,
    expiresAt: calculateSuccessorExpiry(parent, item, action, at, rules),
    knownEventIds: parent.events.filter(isQuantityEvent).map(({ id }) => id),
  };
  kitchen.applyIntent(
    cook,
    at,
    action === 'reprinted'
      ? { type: 'batch.reprint', payload }
      : { type: 'batch.changeStage', payload: { ...payload, stage: action, takesAll: true } },
  );
  return printLabels(kitchen, cook, payload.batchId);
}

/** A `quantity` of `null` uses all that remains. */
export function markUsed(
  kitchen: DemoKitchen,
  batchId: string,
  quantity: number | null,
  at: number,
) {
  kitchen.applyIntent(kitchen.drawCook(), at, {
    type: 'batch.use',
    payload: { batchId, quantity },
  });
}

export function discardBatch(
  kitchen: DemoKitchen,
  batchId: string,
  reason: DiscardReason,
  at: number,
) {
  kitchen.applyIntent(kitchen.drawCook(), at, {
    type: 'batch.discard',
    payload: { batchId, quantity: null, reason },
  });
}
