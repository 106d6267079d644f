import { isManager, type Actor } from '../accounts/permissions';
import type { CatalogItem } from '../catalog/schema';
import { HOUR_MS } from '../common';
import type { CoolingLog } from '../cooling/schema';
import { getStageShelfLife, isStageReachable } from './expiry';
import { BATCH_STAGES, type Batch, type BatchStage } from './schema';
import { countContainers, getBatchStatus } from './status';

/** The longest limit of any cooling rule. Older food has either cooled or already failed. */
const COOLING_START_WINDOW_MS = 6 * HOUR_MS;

export type BatchAction = 'use' | 'discard' | 'reprint' | 'printCopy' | BatchStage;

function isStageOffered(batch: Batch, item: CatalogItem, stage: BatchStage): boolean {
  // Food that the kitchen froze can always be thawed: it has the time that was left at freezing.
  const hasTimeLeft = stage === 'thawed' && batch.timeLeftAtFreezingMs !== null;
  return isStageReachable(batch, stage) && (hasTimeLeft || getStageShelfLife(item, stage) !== null);
}

export function listBatchActions(
  batch: Batch,
  item: CatalogItem,
  actor: Actor,
  now: number,
): BatchAction[] {
  const status = getBatchStatus(batch, now);
  if (status === 'expired') return isManager(actor) ? ['discard', 'reprint'] : ['discard'];
  if (status !== 'active') return [];
  const stages = BATCH_STAGES.filter((stage) => isStageOffered(batch, item, stage));
  return ['use', 'discard', 'reprint', 'printCopy', ...stages];
}

export function hasLatestUseByPassed(batch: Batch, now: number): boolean {
  return batch.latestUseBy !== null && now > batch.latestUseBy;
}

/** True for a fresh first batch of cold-stored prep that has no cooling log. */
export function canStartCooling(batch: Batch, logs: Iterable<CoolingLog>, now: number): boolean {
  return (
    getBatchStatus(batch, now) === 'active' &&
    batch.source === 'prep' &&
    batch.parentId === null &&
    batch.storage !== 'ambient' &&
    now - batch.preparedAt <= COOLING_START_WINDOW_MS &&
    ![...logs].some((log) => log.batchId === batch.id)
  );
}

/** Cooling starts only on a first batch, so a successor shares the result of its root. */
export function hasFailedCooling(batch: Batch, logs: Iterable<CoolingLog>): boolean {
  const rootId = batch.rootId ?? batch.id;
  return [...logs].some(({ result, batchId }) => result === 'fail' && batchId === rootId);
}

export function countRemainingContainers(batch: Batch): number {
  return countContainers(batch, batch.remaining);
}

/** How many remaining containers never got their label. A delivery's label is optional. */
export function countUnprintedLabels(batch: Batch): number {
  if (batch.source === 'delivery') return 0;
  const unprintedCount = Math.max(0, batch.containerCount - batch.printCount);
  return Math.min(unprintedCount, countRemainingContainers(batch));
}
