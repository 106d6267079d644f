import { useCallback } from 'react';
import type { PrintOrder, PrintOutcome } from '../stores/printStore';
import { describeError } from '../utils/describeError';
import { showToast } from '../utils/showToast';
import { useAppRuntime } from './useAppRuntime';
import { useAccount, useSite } from './useSession';

export interface PrintLabelsResult {
  /** True when the order's intents were stored, even if the printer then failed. */
  isSaved: boolean;
  isPrinted: boolean;
  writtenCount: number;
}

function toResult(outcome: PrintOutcome): PrintLabelsResult {
  return {
    isSaved: outcome.status !== 'refused',
    isPrinted: outcome.status === 'printed',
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
        const result = toResult(await print.getState().printLabels(account, site, order));
        services.haptics.playFeedback(result.isPrinted ? 'success' : 'error');
        return result;
      } catch (error) {
        showToast({ message: describeError(error), tone: 'danger' });
        return { isSaved: false, isPrinted: false, writtenCount: 0 };
      }
    },
    [print, services, account, site],
  );
}
