import {
  buildDraftIntent,
  formatCount,
  getSubjectFields,
  type BatchDraft,
  type MutationIntent,
} from '@lidmark/domain';
import { useCallback } from 'react';
import { showToast } from '../utils/showToast';
import { useServices } from './useAppRuntime';
import { useDispatch } from './useDispatch';
import { usePrintLabels } from './usePrintLabels';
import { useDatingRules } from './useRows';

function describeDrafts([first, ...others]: readonly BatchDraft[]): string {
  if (first && others.length === 0) return getSubjectFields(first.subject).name;
  return formatCount(others.length + 1, 'item');
}

function buildUndoIntent(batchId: string): MutationIntent {
  return { type: 'batch.discard', payload: { batchId, quantity: null, reason: 'misprint' } };
}

/**
 * Returns a function that creates one batch per draft, prints their labels and offers Undo. It
 * resolves to true when the batches were saved, even if the printer then failed.
 */
export function usePrintNewBatches(): (drafts: readonly BatchDraft[]) => Promise<boolean> {
  const services = useServices();
  const rules = useDatingRules();
  const printLabels = usePrintLabels();
  const dispatch = useDispatch();

  return useCallback(
    async (drafts) => {
      const now = services.getCurrentTime();
      const intents = drafts.map((draft) => buildDraftIntent(draft, now, rules));
      const labels = intents.map(({ payload }) => ({
        batchId: payload.batchId,
        copies: payload.containerCount,
      }));
      const { isSaved, isPrinted, writtenCount } = await printLabels({ intents, labels });

      async function undoPrint() {
        if (!(await dispatch(...labels.map(({ batchId }) => buildUndoIntent(batchId))))) return;
        showToast({
          message: `Undone. Throw the ${writtenCount === 1 ? 'label' : 'labels'} away.`,
        });
      }

      if (isPrinted) {
        showToast({
          message: `${formatCount(writtenCount, 'label')} printed for ${describeDrafts(drafts)}`,
          action: { label: 'Undo', onPress: undoPrint },
        });
      }
      return isSaved;
    },
    [services, rules, printLabels, dispatch],
  );
}
