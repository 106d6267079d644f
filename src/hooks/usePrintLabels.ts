import { useCallback } from 'react';
import Toast from 'react-native-toast-message';
import type { PrintOrder, PrintOutcome } from '../stores/printStore';
import { describeError } from '../utils/describeError';
import { showToast } from '../utils/showToast';
import { useAppRuntime } from './useAppRuntime';
import { useAccount, useSite } from './useSession';

const COUNT_NOT_STORED_MESSAGE =
  'Printed, but the label count wasn’t saved: this phone’s storage is full.';

export interface PrintLabelsResult {
  /** True when the order's intents were stored, even if the printer then failed. */
  isSaved: boolean;
  /** True when every label was written and counted. Any other outcome has been shown already. */
  isPrinted: boolean;
  writtenCount: number;
}

function toResult(outcome: PrintOutcome): PrintLabelsResult {
  return {
    isSaved: outcome.status !== 'refused',
    isPrinted: outcome.status === 'printed' && outcome.isCountStored,
    writtenCount: outcome.status === 'refused' ? 0 : outcome.writtenCount,
  };
}

/**
 * Returns a function that saves and prints an order. The caller confirms success; `PrintFeedback`
 * shows every refusal and printer failure, with Retry, on whichever screen is open.
 */
export function usePrintLabels(): (order: PrintOrder) => Promise<PrintLabelsResult> {
  const { print, services } = useAppRuntime();
  const account = useAccount();
  const site = useSite();
  return useCallback(
    async (order) => {
      try {
        const outcome = await print.getState().printLabels(account, site, order);
        const result = toResult(outcome);
        services.haptics.playFeedback(result.isPrinted ? 'success' : 'error');
        // The confirmation of an earlier print would cover the failure banner.
        if (outcome.status === 'failed') Toast.hide();
        if (outcome.status !== 'refused' && !outcome.isCountStored) {
          showToast({ message: COUNT_NOT_STORED_MESSAGE, tone: 'warning' });
        }
        return result;
      } catch (error) {
        showToast({ message: describeError(error), tone: 'danger' });
        return { isSaved: false, isPrinted: false, writtenCount: 0 };
      }
    },
    [print, services, account, site],
  );
}
