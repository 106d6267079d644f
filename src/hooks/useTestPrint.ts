import {
  buildLabelZpl,
  buildTestLabelLayout,
  DOTS_PER_MM,
  type PrinterConfig,
} from '@lidmark/domain';
import { useState } from 'react';
import type { PrinterFault } from '../services/printer/LabelPrinter';
import { useServices } from './useAppRuntime';

export interface TestPrintResult {
  fault: PrinterFault | null;
  /** The resolution that the printer reported, when it differs from the one that was tested. */
  correctedDpi?: PrinterConfig['dpi'];
}

const RESOLUTIONS = [203, 300] as const;

/** Prints the test label on a configuration that need not be saved yet. */
export function useTestPrint() {
  const { printer, haptics } = useServices();
  const [result, setResult] = useState<TestPrintResult | null>(null);

  async function sendTestLabel(config: PrinterConfig): Promise<TestPrintResult> {
    const status = await printer.queryStatus(config);
    if (status.fault) return { fault: status.fault };
    const dpi = RESOLUTIONS.find((value) => DOTS_PER_MM[value] === status.dotsPerMm) ?? config.dpi;
    const job = buildLabelZpl(buildTestLabelLayout({ ...config, dpi }));
    const { fault } = await printer.printJobs(config, [job]);
    return { fault, correctedDpi: dpi === config.dpi ? undefined : dpi };
  }

  async function printTestLabel(config: PrinterConfig): Promise<TestPrintResult> {
    setResult(null);
    const nextResult = await sendTestLabel(config);
    setResult(nextResult);
    haptics.playFeedback(nextResult.fault ? 'error' : 'success');
    return nextResult;
  }

  return { result, printTestLabel };
}
