import { getEndOfDay, HOUR_MS, MINUTE_MS, MINUTES_PER_DAY } from '@lidmark/domain';
import { addBatch, addStaffMealBatch, addSuccessor, markUsed } from './batchActions';
import { addAllergen } from './catalog';
import type { DemoKitchen } from './DemoKitchen';
import type { DemoProduct } from './products';

const MAX_STOCK_AGE_DAYS = 6;
const ROUNDING_MS = 5 * MINUTE_MS;

function getRoundedNow({ now }: DemoKitchen): number {
  return now - (now % ROUNDING_MS);
}

function addBatchExpiringAt(kitchen: DemoKitchen, name: string, expiresAt: number): string {
  return addBatch(kitchen, name, expiresAt - kitchen.getItem(name).shelfLifeMinutes * MINUTE_MS);
}

export function addExpiredBatch(kitchen: DemoKitchen, name: string, hoursAgo: number): string {
  return addBatchExpiringAt(kitchen, name, getRoundedNow(kitchen) - hoursAgo * HOUR_MS);
}

/** The batch expires in `hourCount` hours or at midnight, whichever is earlier. */
export function addBatchExpiringToday(kitchen: DemoKitchen, name: string, hourCount: number): void {
  const endOfDay = getEndOfDay(kitchen.getDate(0), kitchen.site);
  addBatchExpiringAt(
    kitchen,
    name,
    Math.min(getRoundedNow(kitchen) + hourCount * HOUR_MS, endOfDay),
  );
}

function addLowStock(kitchen: DemoKitchen): void {
  const creamId = addBatch(kitchen, 'Double cream', kitchen.drawMorningInstant(6));
  markUsed(kitchen, creamId, 3, kitchen.getInstant(2, '19:10'));
  const lemonsId = addBatch(kitchen, 'Lemons', kitchen.drawMorningInstant(5));
  markUsed(kitchen, lemonsId, 32, kitchen.getInstant(1, '18:25'));
  const parmesanId = addBatch(kitchen, 'Parmesan', kitchen.drawMorningInstant(12));
  const openedId = addSuccessor(kitchen, parmesanId, 'opened', kitchen.getInstant(9, '10:15'));
  markUsed(kitchen, openedId, 1.6, kitchen.getInstant(1, '20:40'));
}

function addFrozenAndThawedStock(kitchen: DemoKitchen): void {
  const lambId = addBatch(kitchen, 'Braised lamb shoulder', kitchen.drawMorningInstant(11));
  addSuccessor(kitchen, lambId, 'frozen', kitchen.getInstant(11, '15:30'));
  const jusId = addBatch(kitchen, 'Red wine jus', kitchen.drawMorningInstant(20));
  const frozenJusId = addSuccessor(kitchen, jusId, 'frozen', kitchen.getInstant(20, '14:45'));
  addSuccessor(kitchen, frozenJusId, 'thawed', kitchen.getInstant(1, '16:00'));
}

/** Adds the batches that Home reports: 2 expired, 5 expiring today, 3 low and 1 mislabelled. */
export function addFeaturedStock(kitchen: DemoKitchen): void {
  const now = getRoundedNow(kitchen);
  markUsed(kitchen, addExpiredBatch(kitchen, 'Cooked prawns', 3), 1.2, now - 14 * HOUR_MS);
  addExpiredBatch(kitchen, 'Coleslaw', 1);

  addBatchExpiringToday(kitchen, 'Hollandaise', 2);
  addBatchExpiringToday(kitchen, 'Cooked rice', 7);
  addBatchExpiringToday(kitchen, 'Washed salad leaves', 9);
  addBatch(kitchen, 'Mussels', kitchen.drawMorningInstant(2));
  addBatch(kitchen, 'Cod fillets', kitchen.drawMorningInstant(3));

  addLowStock(kitchen);
  addFrozenAndThawedStock(kitchen);

  addBatch(kitchen, 'Basil pesto', kitchen.drawMorningInstant(1));
  addAllergen(kitchen, 'Basil pesto', 'treeNuts', kitchen.getInstant(1, '16:20'));

  const stockId = addBatch(kitchen, 'Chicken stock', kitchen.drawMorningInstant(2));
  addSuccessor(kitchen, stockId, 'reprinted', kitchen.getInstant(1, '09:15'));
  addBatch(kitchen, 'Chicken stock', now - 10 * MINUTE_MS);
  addStaffMealBatch(kitchen, kitchen.getInstant(1, '15:40'));
}

/** Gives each product without an open batch one that lasts beyond today. */
export function addRemainingStock(kitchen: DemoKitchen, products: DemoProduct[]): void {
  const openBatches = [...kitchen.rows.batches.values()].filter((batch) => !batch.closedAt);
  const stockedNames = new Set(openBatches.map((batch) => batch.itemNameSnapshot));
  for (const { fields } of products) {
    const shelfLifeDays = fields.shelfLifeMinutes / MINUTES_PER_DAY;
    if (stockedNames.has(fields.name) || shelfLifeDays < 2) continue;
    const daysAgo = kitchen.random.drawInteger(0, Math.min(shelfLifeDays - 1, MAX_STOCK_AGE_DAYS));
    const createdAt = kitchen.drawMorningInstant(daysAgo);
    const isPast = createdAt < kitchen.now - 15 * MINUTE_MS;
    addBatch(kitchen, fields.name, isPast ? createdAt : kitchen.drawMorningInstant(1));
  }
}
