export interface PrinterAddress {
  host: string;
  port: number;
}

export type PrinterFault =
  | 'unreachable'
  | 'timeout'
  | 'connectionLost'
  | 'mediaOut'
  | 'ribbonOut'
  | 'headOpen'
  | 'paused'
  | 'deviceError';

export interface PrintResult {
  /** How many of the jobs, from the first, were written to the printer. */
  writtenCount: number;
  /** Null when every job was written. */
  fault: PrinterFault | null;
}

export interface PrinterStatus {
  fault: PrinterFault | null;
  /** Null when the printer does not report it. */
  dotsPerMm: number | null;
}

/** Calls are serialised, because a printer serves one connection at a time. They never reject. */
export interface LabelPrinter {
  /** Sends each ZPL job in order over one connection, and never resends one by itself. */
  printJobs(
    address: PrinterAddress,
    jobs: readonly string[],
    onProgress?: (writtenCount: number) => void,
  ): Promise<PrintResult>;
  queryStatus(address: PrinterAddress): Promise<PrinterStatus>;
}
