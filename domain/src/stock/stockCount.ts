import type { Batch } from '../batches/schema';
import { getBatchStatus } from '../batches/status';
import { compareKeys, HOUR_MS, toSearchKey, type StorageType } from '../common';
import type { StockRows } from './itemStock';

/** A count this recent belongs to the round in progress, whichever phone made it. */
const COUNT_ROUND_MS = 3 * HOUR_MS;

export function isRecentlyCounted(batch: Batch, now: number): boolean {
  return batch.events.some(({ type, at }) => type === 'adjusted' && at > now - COUNT_ROUND_MS);
}

function isInCountRound(batch: Batch, now: number): boolean {
  const status = getBatchStatus(batch, now);
  // A batch that was counted as 0 stays listed, so that the rows below it do not move.
  return status === 'active' || (status === 'used' && isRecentlyCounted(batch, now));
}

/** Lists the batches to count in one storage type, by name and then expiry. */
export function listCountBatches(
  batches: StockRows['batches'],
  storage: StorageType,
  now: number,
): Batch[] {
  const batchesByName = new Map<string, Batch[]>();
  batches.forEach((batch) => {
    if (batch.storage !== storage || !isInCountRound(batch, now)) return;
    const namedBatches = batchesByName.get(batch.itemNameSnapshot);
    if (namedBatches) namedBatches.push(batch);
    else batchesByName.set(batch.itemNameSnapshot, [batch]);
  });
  return Array.from(batchesByName, ([name, group]) => ({ nameKey: toSearchKey(name), group }))
    .sort((left, right) => compareKeys(left.nameKey, right.nameKey))
    .flatMap(({ group }) => group.sort((left, right) => left.expiresAt - right.expiresAt));
}
