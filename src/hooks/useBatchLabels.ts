import { countRemainingContainers, formatCount, type Batch } from '@lidmark/domain';
import { useMemo } from 'react';
import { showToast } from '../utils/showToast';
import { usePrintLabels } from './usePrintLabels';

/** Prints more labels for existing batches, with their same dates and codes. */
export function useBatchLabels() {
  const printLabels = usePrintLabels();
  return useMemo(
    () => ({
      async printCopies({ id }: Batch, copies: number): Promise<void> {
        const { isPrinted, writtenCount } = await printLabels({
          labels: [{ batchId: id, copies }],
        });
        if (isPrinted) showToast({ message: `${formatCount(writtenCount, 'label')} printed` });
      },

      async printCorrections(batches: readonly Batch[]): Promise<void> {
        const labels = batches.map((batch) => ({
          batchId: batch.id,
          copies: countRemainingContainers(batch),
          isCorrection: true,
        }));
        const { isPrinted, writtenCount } = await printLabels({ labels });
        if (!isPrinted) return;
        showToast({
          message: `${formatCount(writtenCount, 'corrected label')} printed`,
        });
      },
    }),
    [printLabels],
  );
}
