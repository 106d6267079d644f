import {
  canConvertUnit,
  countUnprintedLabels,
  formatAllergens,
  formatCount,
  getBatchStatus,
  hasLateLabel,
  isBatchOpen,
  listCorrectedAllergens,
  listMissingAllergens,
  UNIT_NAMES,
  type BatchWithItem,
} from '@lidmark/domain';
import { useStore } from 'zustand';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useBatchLabels } from '../../hooks/useBatchLabels';
import { useFailedLabels } from '../../hooks/useFailedLabels';
import { useNow } from '../../hooks/useNow';
import { AlertBanner } from '../ui';

/** Warns about what is wrong with the batch's stickers, and offers to print the right ones. */
export function LabelBanners({ batch, item, canPrint }: BatchWithItem & { canPrint: boolean }) {
  const { printCopies, printCorrections } = useBatchLabels();
  // While the printer works, or its failure is on screen with Retry, there is nothing to add.
  const isPrinting = useStore(useAppRuntime().print, ({ progress }) => progress !== null);
  const hasFailed = useFailedLabels().some(({ batchId }) => batchId === batch.id);
  const isPrintPending = isPrinting || hasFailed;
  const status = getBatchStatus(batch, useNow());
  if (status === 'used' || status === 'discarded') return null;

  const isPrintable = canPrint && status === 'active';
  const missingAllergens = listMissingAllergens(batch, item);
  const correctedAllergens = listCorrectedAllergens(batch);
  const unprintedCount = countUnprintedLabels(batch);
  const printCorrection = {
    label: 'Print corrected label',
    onPress: () => printCorrections([batch]),
  };

  return (
    <>
      {missingAllergens.length > 0 && (
        <AlertBanner
          isSolid={status === 'active'}
          title={`Label is missing ${formatAllergens(missingAllergens)}`}
          message="The item’s allergens changed after this label was printed."
          action={isPrintable ? printCorrection : undefined}
        />
      )}
      {correctedAllergens.length > 0 && (
        <AlertBanner
          tone="warning"
          title={`Older labels are missing ${formatAllergens(correctedAllergens)}`}
          message="Corrected labels were printed. Check that this container has one."
        />
      )}
      {isBatchOpen(batch) && hasLateLabel(batch) && (
        <AlertBanner
          tone="warning"
          icon="time"
          title="The label may show a later use-by"
          message="The shelf life changed while it was being printed. Go by the use-by below."
        />
      )}
      {isPrintable && !isPrintPending && unprintedCount > 0 && missingAllergens.length === 0 && (
        <AlertBanner
          tone="warning"
          icon="print"
          title={`${formatCount(unprintedCount, 'label')} not printed`}
          message="The batch is saved. If the app closed while printing, some may have come out, so check first."
          action={{ label: 'Retry printing', onPress: () => printCopies(batch, unprintedCount) }}
        />
      )}
      {isBatchOpen(batch) && !canConvertUnit(batch.unit, item.unit) && (
        <AlertBanner
          tone="neutral"
          title="Left out of stock totals"
          message={`This batch is in ${UNIT_NAMES[batch.unit]}, but the item is now counted in ${UNIT_NAMES[item.unit]}.`}
        />
      )}
    </>
  );
}
