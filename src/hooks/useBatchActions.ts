import {
  buildBatchDiscard,
  buildBatchSuccessor,
  buildBatchUse,
  formatCount,
  formatQuantity,
  generateId,
  generateLabelCode,
  type BatchWithItem,
  type DiscardReason,
  type MutationIntent,
  type SuccessorRequest,
} from '@lidmark/domain';
import { router, useNavigation } from 'expo-router';
import { showToast } from '../utils/showToast';
import { useServices } from './useAppRuntime';
import { useDispatch } from './useDispatch';
import { usePrintLabels } from './usePrintLabels';
import { useDatingRules } from './useRows';

export type SuccessorChoice = Pick<SuccessorRequest, 'action' | 'quantity' | 'containerCount'>;

/** The actions that change a batch. `onSaved` runs once one of them is stored. */
export function useBatchActions({ batch, item }: BatchWithItem, onSaved: () => void) {
  const { haptics, getCurrentTime, getRandomBytes } = useServices();
  const dispatch = useDispatch();
  const printLabels = usePrintLabels();
  const rules = useDatingRules();
  const navigation = useNavigation();

  async function saveIntent(intent: MutationIntent, quantity: number, outcome: string) {
    if (!(await dispatch(intent))) return;
    haptics.playFeedback('success');
    const amount = formatQuantity(quantity, batch.unit);
    showToast({ message: `${batch.itemNameSnapshot}: ${amount} ${outcome}` });
    onSaved();
  }

  return {
    markUsed: (quantity: number) =>
      saveIntent(buildBatchUse(batch, quantity), quantity, 'marked used'),

    discardAmount: (quantity: number, reason: DiscardReason) =>
      saveIntent(
        buildBatchDiscard(batch, quantity, reason),
        quantity,
        reason === 'alreadyUsed' ? 'marked as used up' : 'discarded',
      ),

    /** Saves the linked batch, prints its labels and shows it in place of `batch`. */
    async printSuccessor(choice: SuccessorChoice): Promise<void> {
      const batchId = generateId();
      const labelCode = generateLabelCode(getRandomBytes);
      const request = { ...choice, batchId, labelCode, preparedAt: getCurrentTime() };
      const { isSaved, isPrinted, writtenCount } = await printLabels({
        intents: [buildBatchSuccessor(batch, item, request, rules)],
        labels: [{ batchId, copies: choice.containerCount }],
      });
      if (!isSaved) return;
      if (isPrinted) showToast({ message: `${formatCount(writtenCount, 'new label')} printed` });
      onSaved();
      // A slow printer gives the user time to leave this screen.
      if (navigation.isFocused()) router.replace(`/batch/${batchId}`);
    },
  };
}
