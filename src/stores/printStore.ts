import {
  countCopies,
  type Account,
  type CustomItem,
  type MutationIntent,
  type PrinterConfig,
  type Site,
} from '@lidmark/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LabelPrinter, PrinterFault } from '../services/printer/LabelPrinter';
import type { MutationDispatcher } from './mutationDispatcher';
import {
  buildJobs,
  prepareLabels,
  splitWrittenLabels,
  subtractCopies,
  type LabelRequest,
} from './print/labelRequests';
import type { StoredValues, StoredValueStore } from './storedValueStore';

export type { LabelRequest };

export interface PrintOrder {
  /** Stored before the first label is sent; usually what creates the batches. */
  intents?: readonly MutationIntent[];
  labels: readonly LabelRequest[];
}

/** Why an order was refused. Nothing was stored or sent. */
export type PrintRefusal =
  | { reason: 'printerNotSetUp' | 'clockWrong' }
  | { reason: 'labelTooSmall'; itemName: string; message: string };

export type PrintOutcome =
  | { status: 'refused'; refusal: PrintRefusal }
  | {
      /** `skipped` when none of the order's batches is active any more. */
      status: 'printed' | 'failed' | 'skipped';
      writtenCount: number;
      /** False when the labels were written but their print count could not be stored. */
      isCountStored: boolean;
    };

interface UnprintedLabel extends LabelRequest {
  siteId: string;
}

export interface PrintState {
  /** The total over all orders that are being sent. */
  progress: { writtenCount: number; totalCount: number } | null;
  /** The last refusal, until it is dismissed. */
  refusal: PrintRefusal | null;
  /** Labels of saved batches that did not reach the printer, until retried or dismissed. */
  failedLabels: readonly UnprintedLabel[];
  /** The last cause of `failedLabels`. Null when they were left over from an earlier launch. */
  failureFault: PrinterFault | null;
  /** What the printer at `config` last reported, to a status query or to a print. */
  printerStatus: { config: PrinterConfig; fault: PrinterFault | null; checkedAt: number } | null;
  /**
   * The result of the Custom Item sheet, until its print form mounts. It is not a route parameter,
   * because the router decodes those twice and would alter a name that contains a percent sign.
   */
  customItem: CustomItem | null;
  setCustomItem(customItem: CustomItem | null): void;
  /** Rejects with `DomainError` or `StorageError` only when `intents` were not stored. */
  printLabels(account: Account, site: Site, order: PrintOrder): Promise<PrintOutcome>;
  checkPrinter(): Promise<void>;
  dismissRefusal(): void;
  dismissFailure(siteId: string): void;
}

export type PrintStore = StoreApi<PrintState>;

interface Dependencies {
  printer: LabelPrinter;
  printerConfig: StoredValueStore<PrinterConfig | null>;
  isClockWrong: StoredValueStore<boolean>;
  storedValues: StoredValues;
  dispatcher: MutationDispatcher;
  getCurrentTime(): number;
}

/** An order that was handed to the printer and has no result yet. */
interface Transfer {
  labels: readonly UnprintedLabel[];
  writtenCount: number;
}

export function createPrintStore(dependencies: Dependencies): PrintStore {
  const { printer, printerConfig, isClockWrong, dispatcher, getCurrentTime } = dependencies;
  const storedLabels = dependencies.storedValues.getStore<UnprintedLabel[]>('unprintedLabels', []);
  const transfers = new Set<Transfer>();
  let configInQuery: PrinterConfig | null = null;

  return createStore((set, get) => {
    function refuseOrder(refusal: PrintRefusal): PrintOutcome {
      set({ refusal });
      return { status: 'refused', refusal };
    }

    function listTransferredLabels(): UnprintedLabel[] {
      return [...transfers].flatMap(({ labels }) => labels);
    }

    function publishProgress(): void {
      const writtenCount = [...transfers].reduce((sum, transfer) => sum + transfer.writtenCount, 0);
      const totalCount = countCopies(listTransferredLabels());
      set({ progress: transfers.size > 0 ? { writtenCount, totalCount } : null });
    }

    /** Also stores the labels in transfer, so that they are offered again if the app is killed. */
    function setFailedLabels(failedLabels: readonly UnprintedLabel[]): void {
      set({ failedLabels });
      const labels = [
        ...failedLabels,
        ...listTransferredLabels().map((label) => ({ ...label, isInterrupted: true })),
      ];
      // Full storage must not stop a label; the list in memory still serves Retry.
      storedLabels
        .getState()
        .updateValue(() => labels)
        .catch(() => undefined);
    }

    function setPrinterStatus(config: PrinterConfig, fault: PrinterFault | null): void {
      set({ printerStatus: { config, fault, checkedAt: getCurrentTime() } });
    }

    return {
      progress: null,
      refusal: null,
      failedLabels: storedLabels.getState().value,
      failureFault: null,
      printerStatus: null,
      customItem: null,

      setCustomItem: (customItem) => set({ customItem }),

      async printLabels(account, site, { intents = [], labels: requests }) {
        const config = printerConfig.getState().value;
        if (!config) return refuseOrder({ reason: 'printerNotSetUp' });
        if (isClockWrong.getState().value) return refuseOrder({ reason: 'clockWrong' });

        const scope = { actor: account.user, siteId: site.id };
        const rows = dispatcher.previewMutations(scope, intents);
        const labels = prepareLabels(rows, account, site, requests, getCurrentTime());
        const built = buildJobs(labels, config);
        if (!('jobs' in built)) return refuseOrder({ reason: 'labelTooSmall', ...built });

        // A retry has no intents, so it takes its labels from `failedLabels` before any await.
        if (intents.length > 0) await dispatcher.dispatchMutations(scope, intents);
        const addSiteId = (label: LabelRequest) => ({ ...label, siteId: site.id });
        const transfer = {
          labels: labels.map(({ content, ...label }) => addSiteId(label)),
          writtenCount: 0,
        };
        if (labels.length > 0) transfers.add(transfer);
        setFailedLabels(subtractCopies(get().failedLabels, requests));
        if (labels.length === 0) return { status: 'skipped', writtenCount: 0, isCountStored: true };

        publishProgress();
        const { writtenCount, fault } = await printer.printJobs(config, built.jobs, (count) => {
          transfer.writtenCount = count;
          publishProgress();
        });
        transfers.delete(transfer);
        publishProgress();
        setPrinterStatus(config, fault);

        const written = splitWrittenLabels(labels, writtenCount);
        if (fault) set({ failureFault: fault });
        setFailedLabels([...get().failedLabels, ...written.unwritten.map(addSiteId)]);
        // Rejecting here would tell the caller that the batch was not saved, and invite a second.
        const isCountStored = await dispatcher.dispatchMutations(scope, written.intents).then(
          () => true,
          () => false,
        );
        return { status: fault ? 'failed' : 'printed', writtenCount, isCountStored };
      },

      async checkPrinter() {
        const config = printerConfig.getState().value;
        // A print waits for earlier queries, and a print in transfer reports the status itself.
        if (!config || config === configInQuery || transfers.size > 0) return;
        configInQuery = config;
        const { fault } = await printer.queryStatus(config);
        if (configInQuery === config) configInQuery = null;
        setPrinterStatus(config, fault);
      },

      dismissRefusal: () => set({ refusal: null }),
      dismissFailure: (siteId) =>
        setFailedLabels(get().failedLabels.filter((label) => label.siteId !== siteId)),
    };
  });
}
