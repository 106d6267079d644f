import { memoizeByIdentity } from '../common';
import type { Batch } from './schema';

/** The batches of one item, in no particular order. */
export interface BatchGroup {
  openBatches: readonly Batch[];
  closedBatches: readonly Batch[];
}

interface Grouping {
  batches: readonly Batch[];
  groupsByItemId: ReadonlyMap<string, BatchGroup>;
}

/** The table that was grouped last. It affects only how much work the next one takes. */
let lastGrouping: Grouping = { batches: [], groupsByItemId: new Map() };

/**
 * A new version of a table keeps its rows' order and identity, so comparing by index finds the few
 * that changed without reading any other row. A row that only moved is both removed and added.
 */
function diffBatches(previous: readonly Batch[], next: readonly Batch[]) {
  const removed = previous.slice(next.length);
  const added = next.slice(previous.length);
  const commonLength = Math.min(previous.length, next.length);
  for (let index = 0; index < commonLength; index += 1) {
    if (previous[index] === next[index]) continue;
    removed.push(previous[index] as Batch);
    added.push(next[index] as Batch);
  }
  return { removed, added };
}

function updateGrouping(previous: Grouping, batches: readonly Batch[]): Grouping {
  const { removed, added } = diffBatches(previous.batches, batches);
  const removedBatches = new Set(removed);
  const isKept = (batch: Batch) => !removedBatches.has(batch);
  const changedGroups = new Map<string, { openBatches: Batch[]; closedBatches: Batch[] }>();

  function copyGroup(itemId: string) {
    const { openBatches = [], closedBatches = [] } = previous.groupsByItemId.get(itemId) ?? {};
    const group = {
      openBatches: openBatches.filter(isKept),
      closedBatches: closedBatches.filter(isKept),
    };
    changedGroups.set(itemId, group);
    return group;
  }

  removed.forEach(({ itemId }) => changedGroups.get(itemId) ?? copyGroup(itemId));
  // Without a JIT, forEach is faster than for...of, which allocates a result for each step.
  added.forEach((batch) => {
    const group = changedGroups.get(batch.itemId) ?? copyGroup(batch.itemId);
    (batch.closedAt === null ? group.openBatches : group.closedBatches).push(batch);
  });

  const groupsByItemId = new Map(previous.groupsByItemId);
  changedGroups.forEach((group, itemId) => {
    if (group.openBatches.length + group.closedBatches.length === 0) groupsByItemId.delete(itemId);
    else groupsByItemId.set(itemId, group);
  });
  return { batches, groupsByItemId };
}

/**
 * Groups a table by item id. An item whose batches did not change keeps its group object, so
 * selectors that are memoized on a group run again only for the items that a mutation touched.
 */
export const groupBatchesByItem = memoizeByIdentity((batches: ReadonlyMap<string, Batch>) => {
  lastGrouping = updateGrouping(lastGrouping, [...batches.values()]);
  return lastGrouping.groupsByItemId;
});
