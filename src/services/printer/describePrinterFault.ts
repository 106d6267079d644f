import type { PrinterFault } from './LabelPrinter';

const OFFLINE_MESSAGE = 'Printer offline – retry';

const FAULT_MESSAGES: Record<PrinterFault, string> = {
  unreachable: OFFLINE_MESSAGE,
  timeout: OFFLINE_MESSAGE,
  connectionLost: 'Printer connection lost – retry',
  mediaOut: 'Printer out of labels – load a roll and retry',
  ribbonOut: 'Printer out of ribbon – replace it and retry',
  headOpen: 'Printer lid open – close it and retry',
  paused: 'Printer paused – press its pause button and retry',
  deviceError: 'Printer has a fault – check its lights and retry',
};

export function describePrinterFault(fault: PrinterFault): string {
  return FAULT_MESSAGES[fault];
}
