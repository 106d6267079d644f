import { buildBatchDiscard } from '../batches/intents';
import type { Batch } from '../batches/schema';
import { LIMITS } from '../common';
import type { MutationIntent } from '../mutations/definitions';

interface DiscardGroup {
  siteId: string;
  intents: MutationIntent[];
}

/** Groups the discards by site. A group is stored in one write, so its size is bounded. */
export function buildRecallDiscards(openBatches: readonly Batch[]): DiscardGroup[] {
  const groups: DiscardGroup[] = [];
  for (const batch of openBatches) {
    const intent = buildBatchDiscard(batch, batch.remaining, 'recalled');
    const group = groups.find(
      ({ siteId, intents }) => siteId === batch.siteId && intents.length < LIMITS.mutationsPerPush,
    );
    if (group) group.intents.push(intent);
    else groups.push({ siteId: batch.siteId, intents: [intent] });
  }
  return groups;
}
