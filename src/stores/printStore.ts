import {
  buildLabelLayout,
  buildLabelZpl,
  getBatchLabelContent,
  isBatchOpen,
  type Account,
  type LabelContent,
  type MutationIntent,
  type PrinterConfig,
  type ReadonlyRowMaps,
  type Site,
} from '@lidmark/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LabelPrinter, PrinterFault } from '../services/printer/LabelPrinter';
import type { MutationDispatcher } from './mutationDispatcher';
import type { StoredValueStore } from './storedValueStore';

export interface LabelRequest {
  batchId: string;
  copies: number;
  /** Clears the batch's allergen warning once every copy is written. */
  isCorrection?: boolean;
}

export interface PrintOrder {
  /** Stored before the first label is sent; usually what creates the batches. */
  intents?: readonly MutationIntent[];
  labels: readonly LabelRequest[];
}

/** Why an order was refused. Nothing was stored or sent. */
export type PrintRefusal =
  { reason: 'printerNotSetUp' | 'clockWrong' } | { reason: 'labelTooSmall'; message: string };

export type PrintOutcome =
  | { status: 'refused'; refusal: PrintRefusal }
  | { status: 'printed' | 'failed'; writtenCount: number };

export interface PrintState {
  progress: { writtenCount: number; totalCount: number } | null;
  /** The last refusal, until it is dismissed. */
  refusal: PrintRefusal | null;
  /** Labels of saved batches that did not reach the printer, until retried or dismissed. */
  failure: { fault: PrinterFault; siteId: string; labels: readonly LabelRequest[] } | null;
  /** Rejects with `DomainError` or `StorageError` when `intents` cannot be stored. */
  printLabels(account: Account, site: Site, order: PrintOrder): Promise<PrintOutcome>;
  /** Sends only the labels in `failure`. */
  retryLabels(account: Account, site: Site): Promise<PrintOutcome>;
  dismissRefusal(): void;
  dismissFailure(): void;
}

export type PrintStore = StoreApi<PrintState>;

interface Dependencies {
  printer: LabelPrinter;
  printerConfig: StoredValueStore<PrinterConfig | null>;
  isClockWrong: StoredValueStore<boolean>;
  dispatcher: MutationDispatcher;
}

interface PreparedLabel extends LabelRequest {
  content: LabelContent;
}

/** Leaves out batches that were closed meanwhile: their food must not get a new sticker. */
function prepareLabels(
  rows: ReadonlyRowMaps,
  { people }: Account,
  site: Site,
  requests: readonly LabelRequest[],
): PreparedLabel[] {
  return requests.flatMap((request) => {
    const batch = rows.batches.get(request.batchId);
    if (!batch || !isBatchOpen(batch)) return [];
    const creatorName = people.find((person) => person.id === batch.createdBy)?.displayName ?? '';
    const item = rows.items.get(batch.itemId);
    return { ...request, content: getBatchLabelContent(batch, item, creatorName, site) };
  });
}

/** Splits `labels` after `writtenCount` copies into print records and unwritten requests. */
function splitWrittenLabels(labels: readonly PreparedLabel[], writtenCount: number) {
  const intents: MutationIntent[] = [];
  const unwritten: LabelRequest[] = [];
  let remainingCount = writtenCount;
  for (const { content, ...request } of labels) {
    const copies = Math.min(request.copies, remainingCount);
    remainingCount -= copies;
    const isComplete = copies === request.copies;
    if (!isComplete) unwritten.push({ ...request, copies: request.copies - copies });
    if (copies === 0) continue;
    intents.push({
      type: 'batch.recordPrint',
      payload: {
        batchId: request.batchId,
        copies,
        printedCode: content.labelCode,
        printedExpiresAt: content.expiresAt,
        ...(request.isCorrection && isComplete && { correctedAllergens: [...content.allergens] }),
      },
    });
  }
  return { intents, unwritten };
}

export function createPrintStore(dependencies: Dependencies): PrintStore {
  const { printer, printerConfig, isClockWrong, dispatcher } = dependencies;

  return createStore((set, get) => {
    function refuseOrder(refusal: PrintRefusal): PrintOutcome {
      set({ refusal });
      return { status: 'refused', refusal };
    }

    function listFailedLabels(siteId: string): readonly LabelRequest[] {
      const { failure } = get();
      return failure?.siteId === siteId ? failure.labels : [];
    }

    /** Forgets earlier failures of `batchIds`, so that Retry never repeats a written label. */
    function forgetFailedLabels(batchIds: readonly string[]): void {
      const { failure } = get();
      const labels = failure?.labels.filter(({ batchId }) => !batchIds.includes(batchId)) ?? [];
      set({ failure: failure && labels.length > 0 ? { ...failure, labels } : null });
    }

    return {
      progress: null,
      refusal: null,
      failure: null,

      async printLabels(account, site, { intents = [], labels: requests }) {
        const config = printerConfig.getState().value;
        if (!config) return refuseOrder({ reason: 'printerNotSetUp' });
        if (isClockWrong.getState().value) return refuseOrder({ reason: 'clockWrong' });

        const scope = { actor: account.user, siteId: site.id };
        const rows = dispatcher.previewMutations(scope, intents);
        const labels = prepareLabels(rows, account, site, requests);
        const jobs: string[] = [];
        for (const { content, copies } of labels) {
          const layout = buildLabelLayout(content, config);
          if (!layout.fits)
            return refuseOrder({ reason: 'labelTooSmall', message: layout.message });
          jobs.push(...Array<string>(copies).fill(buildLabelZpl(layout)));
        }

        forgetFailedLabels(requests.map(({ batchId }) => batchId));
        await dispatcher.dispatchMutations(scope, intents);
        if (jobs.length === 0) return { status: 'printed', writtenCount: 0 };

        const totalCount = jobs.length;
        set({ progress: { writtenCount: 0, totalCount } });
        const { writtenCount, fault } = await printer.printJobs(config, jobs, (count) =>
          set({ progress: { writtenCount: count, totalCount } }),
        );
        set({ progress: null });

        const written = splitWrittenLabels(labels, writtenCount);
        if (fault) {
          const failedLabels = [...listFailedLabels(site.id), ...written.unwritten];
          set({ failure: { fault, siteId: site.id, labels: failedLabels } });
        }
        await dispatcher.dispatchMutations(scope, written.intents);
        return { status: fault ? 'failed' : 'printed', writtenCount };
      },

      retryLabels: (account, site) =>
        get().printLabels(account, site, { labels: listFailedLabels(site.id) }),
      dismissRefusal: () => set({ refusal: null }),
      dismissFailure: () => set({ failure: null }),
    };
  });
}
