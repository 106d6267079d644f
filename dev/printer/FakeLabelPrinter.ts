import type {
  LabelPrinter,
  PrinterAddress,
  PrinterFault,
  PrinterStatus,
  PrintResult,
} from '../../src/services/printer/LabelPrinter';

export type FakePrinterMode = 'ready' | 'refuse' | 'hang' | 'mediaOut' | { failAfterJobs: number };

const FAULTS = {
  ready: null,
  refuse: 'unreachable',
  hang: 'timeout',
  mediaOut: 'mediaOut',
} as const;

/** An in-memory printer for tests and the browser preview. */
export class FakeLabelPrinter implements LabelPrinter {
  /** The ZPL of each printed label. Replaced on change, so it can serve as a React snapshot. */
  jobs: readonly string[] = [];
  mode: FakePrinterMode = 'ready';
  private readonly listeners = new Set<() => void>();
  private readonly hangMs: number;

  /** `hangMs` is how long a call in `hang` mode takes to report its timeout. */
  constructor({ hangMs = 5000 }: { hangMs?: number } = {}) {
    this.hangMs = hangMs;
  }

  /** Calls `listener` after each change of `jobs` or `mode`. Returns the unsubscribe function. */
  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** With `failAfterJobs`, each call loses its connection after writing that many jobs. */
  setMode(mode: FakePrinterMode): void {
    this.mode = mode;
    this.notifyListeners();
  }

  async printJobs(
    _address: PrinterAddress,
    jobs: readonly string[],
    onProgress?: (writtenCount: number) => void,
  ): Promise<PrintResult> {
    const { mode } = this;
    const fault = await this.waitForFault();
    if (fault) return { writtenCount: 0, fault };
    const writtenJobs = typeof mode === 'object' ? jobs.slice(0, mode.failAfterJobs) : jobs;
    writtenJobs.forEach((job, index) => {
      this.jobs = [...this.jobs, job];
      this.notifyListeners();
      onProgress?.(index + 1);
    });
    const writtenCount = writtenJobs.length;
    return { writtenCount, fault: writtenCount < jobs.length ? 'connectionLost' : null };
  }

  async queryStatus(_address: PrinterAddress): Promise<PrinterStatus> {
    return { fault: await this.waitForFault(), dotsPerMm: null };
  }

  private async waitForFault(): Promise<PrinterFault | null> {
    const { mode } = this;
    if (mode === 'hang') await new Promise((resolve) => setTimeout(resolve, this.hangMs));
    return typeof mode === 'object' ? null : FAULTS[mode];
  }

  private notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }
}
