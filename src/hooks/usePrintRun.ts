import { generateLabelCode, listPrintableLines, type PrepRunLine } from '@lidmark/domain';
import { useCallback } from 'react';
import { useAppRuntime } from './useAppRuntime';
import { usePrintNewBatches } from './usePrintNewBatches';

/** Returns a function that prints one batch per printable line, over one connection. */
export function usePrintRun(): (lines: readonly PrepRunLine[]) => Promise<boolean> {
  const { replica, services } = useAppRuntime();
  const printNewBatches = usePrintNewBatches();
  return useCallback(
    (lines) =>
      printNewBatches(
        listPrintableLines(lines, replica.getState().rows.items).map(({ item, ...amount }) => ({
          ...amount,
          subject: { item },
          labelCode: generateLabelCode(services.getRandomBytes),
        })),
      ),
    [replica, services, printNewBatches],
  );
}
