import { useCallback } from 'react';
import Toast from 'react-native-toast-message';
import type { PrintOrder, PrintOutcome } from '../stores/printStore';
import { describeError } from '../utils/describeError';
import { showToast } from '../utils/showToast';
import { useAppRuntime } from './useAppRuntime';
import { useDoubleTapGuard } from './useDoubleTapGuard';
import { useAccount, useSite } from './useSession';

const COUNT_NOT_STORED_MESSAGE =
  'Printed, but the label count wasn’t saved: this phone’s storage is full.';
const NOTHING_TO_PRINT_MESSAGE = 'Nothing printed: that batch has expired or is finished.';

export interface PrintLabelsResult {
  /** True when the order's intents were stored, even if the printer then failed. */
  isSaved: boolean;
  /** True when every label was written and counted. Any other outcome has been shown already. */
  isPrinted: boolean;
  writtenCount: number;
}

const NOT_SAVED: PrintLabelsResult = { isSaved: false, isPrinted: false, writtenCount: 0 };

function toResult(outcome: PrintOutcome): PrintLabelsResult {
  if (outcome.status === 'refused') return NOT_SAVED;
  const { status, isCountStored, writtenCount } = outcome;
  return { isSaved: true, isPrinted: status === 'printed' && isCountStored, writtenCount };
}

/**
 * Returns a function that saves and prints an order. The caller confirms success; `PrintFeedback`
 * shows every refusal and printer failure, with Retry, on whichever screen is open. The second half
 * of a double tap does nothing.
 */
export function usePrintLabels(): (order: PrintOrder) => Promise<PrintLabelsResult> {
  const { print, services } = useAppRuntime();
  const account = useAccount();
  const site = useSite();
  const doubleTapGuard = useDoubleTapGuard();
  return useCallback(
    async (order) => {
      if (!doubleTapGuard.acceptTap()) return NOT_SAVED;
      try {
        const outcome = await print.getState().printLabels(account, site, order);
        const result = toResult(outcome);
        if (result.isSaved) doubleTapGuard.restartInterval();
        services.haptics.playFeedback(result.isPrinted ? 'success' : 'error');
        // The confirmation of an earlier print would cover the failure banner.
        if (outcome.status === 'failed') Toast.hide();
        if (outcome.status === 'skipped') {
          showToast({ message: NOTHING_TO_PRINT_MESSAGE, tone: 'warning' });
        }
        if (outcome.status !== 'refused' && !outcome.isCountStored) {
          showToast({ message: COUNT_NOT_STORED_MESSAGE, tone: 'warning' });
        }
        return result;
      } catch (error) {
        showToast({ message: describeError(error), tone: 'danger' });
        return NOT_SAVED;
      }
    },
    [print, services, account, site, doubleTapGuard],
  );
}
