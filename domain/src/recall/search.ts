import { z } from 'zod';
import type { Batch } from '../batches/schema';
import type { CatalogItem } from '../catalog/schema';
import {
  compareKeys,
  matchesSearchTerms,
  shortTextSchema,
  splitSearchTerms,
  toCodeKey,
  toSearchKey,
} from '../common';

export const recallSearchSchema = z.object({
  field: z.enum(['supplierCode', 'supplierName', 'item']),
  // An empty key would match every batch.
  text: shortTextSchema.refine(
    (text) => toCodeKey(text).length >= 2,
    'Enter at least 2 letters or numbers',
  ),
});
export type RecallSearch = z.infer<typeof recallSearchSchema>;

/** A successor keeps its parent's item and supplier fields, so it matches whenever the parent does. */
export function filterRecallMatches(
  batches: Iterable<Batch>,
  items: ReadonlyMap<string, CatalogItem>,
  { field, text }: RecallSearch,
): Batch[] {
  const toKey = field === 'supplierCode' ? toCodeKey : toSearchKey;
  const terms = splitSearchTerms(toKey(text));
  // Many batches share a value, and `toKey` is the slow step.
  const isMatchByValue = new Map<string, boolean>();
  return [...batches].filter((batch) => {
    const value = (field === 'item' ? items.get(batch.itemId)?.name : batch[field]) ?? '';
    const isMatch = isMatchByValue.get(value) ?? matchesSearchTerms(toKey(value), terms);
    isMatchByValue.set(value, isMatch);
    return isMatch;
  });
}

type BatchPosition = Pick<Batch, 'createdAt' | 'id'>;

export function compareNewestBatchFirst(left: BatchPosition, right: BatchPosition): number {
  return right.createdAt - left.createdAt || compareKeys(right.id, left.id);
}

/** Returns the query fields that select the page after `page`, or `null` after the last page. */
export function getNextRecallCursor(page: { batches: Batch[]; hasMore: boolean }) {
  const lastBatch = page.batches.at(-1);
  if (!page.hasMore || !lastBatch) return null;
  return { beforeCreatedAt: lastBatch.createdAt, beforeId: lastBatch.id };
}
