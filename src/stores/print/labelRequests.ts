import {
  buildLabelLayout,
  buildLabelZpl,
  getBatchLabelContent,
  getBatchStatus,
  type Account,
  type Allergen,
  type LabelContent,
  type LabelFormat,
  type MutationIntent,
  type ReadonlyRowMaps,
  type Site,
} from '@lidmark/domain';

export interface LabelRequest {
  batchId: string;
  copies: number;
  /** Clears the batch's allergen warning once every copy is written. */
  isCorrection?: boolean;
  /** For the rest of an interrupted correction: the allergens on its first copies. */
  writtenAllergens?: readonly Allergen[];
  /** The app was killed during the transfer, so an unknown number of `copies` was written. */
  isInterrupted?: boolean;
}

export interface PreparedLabel extends LabelRequest {
  content: LabelContent;
}

/** Leaves out batches that have expired or were closed meanwhile: their food must not get a new sticker. */
export function prepareLabels(
  rows: ReadonlyRowMaps,
  { people }: Account,
  site: Site,
  requests: readonly LabelRequest[],
  now: number,
): PreparedLabel[] {
  return requests.flatMap((request) => {
    const batch = rows.batches.get(request.batchId);
    if (!batch || getBatchStatus(batch, now) !== 'active') return [];
    const creatorName = people.find((person) => person.id === batch.createdBy)?.displayName ?? '';
    const item = rows.items.get(batch.itemId);
    return { ...request, content: getBatchLabelContent(batch, item, creatorName, site) };
  });
}

/** Returns one ZPL job per copy, or the first label that does not fit `format`. */
export function buildJobs(
  labels: readonly PreparedLabel[],
  format: LabelFormat,
): { jobs: string[] } | { itemName: string; message: string } {
  const jobs: string[] = [];
  for (const { content, copies } of labels) {
    const layout = buildLabelLayout(content, format);
    if (!layout.fits) return { itemName: content.itemName, message: layout.message };
    jobs.push(...Array<string>(copies).fill(buildLabelZpl(layout)));
  }
  return { jobs };
}

/** Splits `labels` after `writtenCount` copies into print records and unwritten requests. */
export function splitWrittenLabels(labels: readonly PreparedLabel[], writtenCount: number) {
  const intents: MutationIntent[] = [];
  const unwritten: LabelRequest[] = [];
  let remainingCount = writtenCount;
  for (const { content, ...request } of labels) {
    const copies = Math.min(request.copies, remainingCount);
    remainingCount -= copies;
    const isComplete = copies === request.copies;
    // The item can gain an allergen before the retry, and the first copies then lack it.
    const writtenAllergens = request.writtenAllergens ?? content.allergens;
    if (!isComplete) {
      unwritten.push({
        ...request,
        copies: request.copies - copies,
        ...(request.isCorrection && copies > 0 && { writtenAllergens }),
      });
    }
    if (copies === 0) continue;
    intents.push({
      type: 'batch.recordPrint',
      payload: {
        batchId: request.batchId,
        copies,
        printedCode: content.labelCode,
        printedExpiresAt: content.expiresAt,
        ...(request.isCorrection && isComplete && { correctedAllergens: [...writtenAllergens] }),
      },
    });
  }
  return { intents, unwritten };
}

/** Removes from `labels` as many copies of each batch as `requests` asks for. */
export function subtractCopies<Label extends LabelRequest>(
  labels: readonly Label[],
  requests: readonly LabelRequest[],
): Label[] {
  const countsByBatchId = new Map<string, number>();
  for (const { batchId, copies } of requests) {
    countsByBatchId.set(batchId, (countsByBatchId.get(batchId) ?? 0) + copies);
  }
  return labels.flatMap((label) => {
    const requestedCount = countsByBatchId.get(label.batchId) ?? 0;
    const removedCount = Math.min(label.copies, requestedCount);
    countsByBatchId.set(label.batchId, requestedCount - removedCount);
    return removedCount < label.copies ? { ...label, copies: label.copies - removedCount } : [];
  });
}
