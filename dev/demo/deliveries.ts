import type { MutationPayload } from '@lidmark/domain';
import type { DemoKitchen } from './DemoKitchen';

type DeliveryCheck = Pick<
  MutationPayload<'record.create'>,
  'target' | 'value' | 'result' | 'note' | 'batchId'
>;

function logDelivery(kitchen: DemoKitchen, at: number, check: DeliveryCheck): void {
  kitchen.applyIntent(kitchen.drawCook(), at, {
    type: 'record.create',
    payload: {
      ...check,
      recordId: kitchen.random.drawId(),
      type: 'delivery',
      photoId: null,
      scheduleId: null,
      scheduledAt: null,
    },
  });
}

/** Adds a check for each chilled delivery in the kitchen's rows, and one rejected delivery. */
export function addDeliveryRecords(kitchen: DemoKitchen): void {
  for (const batch of kitchen.rows.batches.values()) {
    if (batch.source !== 'delivery' || batch.storage !== 'chilled') continue;
    logDelivery(kitchen, batch.createdAt, {
      target: `${batch.itemNameSnapshot}, ${batch.supplierName}`,
      value: kitchen.random.drawInteger(12, 46) / 10,
      result: 'pass',
      note: '',
      batchId: batch.id,
    });
  }
  logDelivery(kitchen, kitchen.getInstant(4, '08:35'), {
    target: 'Mussels, Newlyn Fish Co.',
    value: 9.5,
    result: 'fail',
    note: 'Ice had melted and several shells were open. Sent back with the driver.',
    batchId: null,
  });
}
