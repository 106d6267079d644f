import { z } from 'zod';
import { parseLabelCode } from '../common';
import type { Batch } from './schema';

/** Converts a typed label code to its canonical form. */
export const typedLabelCodeSchema = z
  .string()
  .transform(parseLabelCode)
  .pipe(z.string('Enter the 10 letters and numbers under the QR code'));

// The table changes more often than it is scanned, so one pass costs less than keeping an index.
export function findBatchByLabelCode(
  batches: Iterable<Batch>,
  labelCode: string,
): Batch | undefined {
  for (const batch of batches) {
    if (batch.labelCode === labelCode) return batch;
  }
  return undefined;
}

/**
 * Returns the id of the batch that a scan opens: the winner's, if `batch` lost a race to the same
 * action. After different actions, such as a thaw and a reprint, the winner's expiry can be far
 * too late for the food under the losing label.
 */
export function getScanTargetId(batch: Batch, batches: ReadonlyMap<string, Batch>): string {
  const winner = batches.get(batch.inheritedState?.replacedById ?? '');
  return winner?.stage === batch.stage ? winner.id : batch.id;
}
