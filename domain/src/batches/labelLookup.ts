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

/** Returns the id of the batch that a scan opens: the winner's, if `batch` lost a reprint race. */
export function getScanTargetId(batch: Batch): string {
  return batch.inheritedState?.replacedById ?? batch.id;
}
