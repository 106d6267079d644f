import { DAY_MS, getContainerQuantity, HOUR_MS, MINUTE_MS } from '@lidmark/domain';
import { addBatch, addSuccessor, discardBatch, markUsed } from './batchActions';
import type { DemoKitchen } from './DemoKitchen';
import type { DemoProduct } from './products';

/** The longest that a batch of the history stays in use. */
const MAX_USE_PERIOD_MS = 3 * DAY_MS;

function addClosedBatch(kitchen: DemoKitchen, { fields }: DemoProduct, daysAgo: number): void {
  const { random, now } = kitchen;
  const createdAt = kitchen.drawMorningInstant(daysAgo);
  const usePeriodMs = Math.min(fields.shelfLifeMinutes * MINUTE_MS, MAX_USE_PERIOD_MS);
  if (createdAt + usePeriodMs > now) return;
  const firstUsedAt = createdAt + Math.min(6 * HOUR_MS, usePeriodMs / 4);
  const closedAt = createdAt + Math.max(usePeriodMs - 14 * HOUR_MS, usePeriodMs / 2);

  const batchId = addBatch(kitchen, fields.name, createdAt);
  const batch = kitchen.getBatch(batchId);
  if (batch.containerCount > 1)
    markUsed(kitchen, batchId, getContainerQuantity(batch), firstUsedAt);

  const foundExpiredAt = batch.expiresAt + 40 * MINUTE_MS;
  if (foundExpiredAt < now && random.drawBoolean(0.1)) {
    discardBatch(kitchen, batchId, 'expired', foundExpiredAt);
  } else if (random.drawBoolean(0.05)) {
    discardBatch(kitchen, batchId, random.drawElement(['spoiled', 'dropped', 'other']), closedAt);
  } else if (random.drawBoolean(0.06)) {
    const reprintId = addSuccessor(kitchen, batchId, 'reprinted', firstUsedAt + 30 * MINUTE_MS);
    markUsed(kitchen, reprintId, null, closedAt);
  } else {
    markUsed(kitchen, batchId, null, closedAt);
  }
}

/** Adds a month of batches that have since been used, discarded or replaced. */
export function addBatchHistory(kitchen: DemoKitchen, products: DemoProduct[]): void {
  for (const daysAgo of kitchen.listPastOpenDays()) {
    for (const product of products) {
      const isPerishable = product.fields.shelfLifeMinutes * MINUTE_MS <= 7 * DAY_MS;
      if (kitchen.random.drawBoolean(isPerishable ? 0.2 : 0.04)) {
        addClosedBatch(kitchen, product, daysAgo);
      }
    }
  }
}
