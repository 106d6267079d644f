import type { Batch, BatchEventType } from '../batches/schema';
import { roundQuantity } from '../common';
import { compareNewestBatchFirst } from './search';

/** A batch followed by its descendants, each after its parent. */
export type BatchLineage = [Batch, ...Batch[]];

/** Orders lineages newest first. A batch whose parent is not in `batches` starts its own. */
export function groupByLineage(batches: readonly Batch[]): BatchLineage[] {
  const batchesById = new Map(batches.map((batch) => [batch.id, batch]));
  const childrenByParentId = new Map<string, Batch[]>();
  const roots: Batch[] = [];
  for (const batch of [...batches].sort(compareNewestBatchFirst)) {
    const { parentId } = batch;
    if (parentId === null || !batchesById.has(parentId)) roots.push(batch);
    else childrenByParentId.set(parentId, [batch, ...(childrenByParentId.get(parentId) ?? [])]);
  }

  function listDescendants({ id }: Batch): Batch[] {
    const children = childrenByParentId.get(id) ?? [];
    return children.flatMap((child) => [child, ...listDescendants(child)]);
  }
  return roots.map((root) => [root, ...listDescendants(root)]);
}

type BatchOutcome = 'used' | 'discarded' | 'reprinted' | 'opened' | 'frozen' | 'thawed';

const OUTCOME_BY_EVENT_TYPE: Record<BatchEventType, BatchOutcome | null> = {
  printed: null,
  received: null,
  used: 'used',
  partialUse: 'used',
  adjusted: 'used',
  discarded: 'discarded',
  partialDiscard: 'discarded',
  reprinted: 'reprinted',
  opened: 'opened',
  frozen: 'frozen',
  thawed: 'thawed',
};

/** Totals what became of the food that has left `batch`, in the order in which it happened. */
export function listBatchOutcomes(batch: Batch): { outcome: BatchOutcome; quantity: number }[] {
  const quantityByOutcome = new Map<BatchOutcome, number>();
  for (const { type, reason, appliedQuantity } of batch.events) {
    // That food may have been served, which is what a recall needs to know.
    const outcome = reason === 'alreadyUsed' ? 'used' : OUTCOME_BY_EVENT_TYPE[type];
    if (outcome === null) continue;
    const quantity = (quantityByOutcome.get(outcome) ?? 0) + appliedQuantity;
    quantityByOutcome.set(outcome, roundQuantity(quantity));
  }
  return [...quantityByOutcome]
    .map(([outcome, quantity]) => ({ outcome, quantity }))
    .filter(({ quantity }) => quantity > 0);
}
