import type { CatalogItem } from '../catalog/schema';
import {
  addCalendarDays,
  DAY_MS,
  getEndOfDay,
  getSiteDate,
  MINUTE_MS,
  MINUTES_PER_DAY,
  type SiteZone,
} from '../common';
import type { DatingMode } from '../sites/schema';
import type { Batch, BatchStage } from './schema';

/**
 * For food bought frozen whose item has no thawed shelf life. The app does not offer that thaw, but
 * the shelf life can be removed while a phone that has printed the label is offline.
 */
const FALLBACK_THAWED_LIFE_MS = DAY_MS;

export interface DatingRules {
  datingMode: DatingMode;
  zone: SiteZone;
}

export type SuccessorAction = 'reprinted' | BatchStage;

/** Elapsed time; or, with day-count dating and whole days, to the end of the last day. */
export function calculateExpiry(
  preparedAt: number,
  shelfLifeMinutes: number,
  { datingMode, zone }: DatingRules,
): number {
  if (datingMode === 'dayCount' && shelfLifeMinutes % MINUTES_PER_DAY === 0) {
    const dayCount = shelfLifeMinutes / MINUTES_PER_DAY;
    return getEndOfDay(addCalendarDays(getSiteDate(preparedAt, zone), dayCount - 1), zone);
  }
  return preparedAt + shelfLifeMinutes * MINUTE_MS;
}

export function getStageShelfLife(item: CatalogItem, stage: BatchStage | null): number | null {
  if (stage === null) return item.shelfLifeMinutes;
  return item[`${stage}ShelfLifeMinutes`];
}

function getSuccessorShelfLife(
  parent: Batch,
  item: CatalogItem,
  action: SuccessorAction,
): number | null {
  if (action !== 'reprinted') return getStageShelfLife(item, action);
  // An item that is now frozen has a shelf life that does not hold for its older, chilled batches.
  if (parent.stage === null && parent.storage !== item.storage) return null;
  return getStageShelfLife(item, parent.stage);
}

/** Returns the expiry of the batch that `action` makes from `parent` at `preparedAt`. */
export function calculateSuccessorExpiry(
  parent: Batch,
  item: CatalogItem,
  action: SuccessorAction,
  preparedAt: number,
  rules: DatingRules,
): number {
  const shelfLifeMinutes = getSuccessorShelfLife(parent, item, action);
  const freshExpiry =
    shelfLifeMinutes === null ? null : calculateExpiry(preparedAt, shelfLifeMinutes, rules);

  switch (action) {
    case 'reprinted':
      return Math.min(freshExpiry ?? parent.expiresAt, parent.latestUseBy ?? Infinity);
    case 'opened':
      return Math.min(freshExpiry ?? Infinity, parent.expiresAt);
    case 'frozen':
      return freshExpiry ?? parent.expiresAt;
    case 'thawed': {
      const defaultTimeLeftMs = freshExpiry === null ? FALLBACK_THAWED_LIFE_MS : Infinity;
      return Math.min(
        freshExpiry ?? Infinity,
        preparedAt + (parent.timeLeftAtFreezingMs ?? defaultTimeLeftMs),
        parent.expiresAt,
      );
    }
  }
}

/** Whether the batch's own history allows `stage`, whatever its expiry and its item's settings. */
export function isStageReachable(batch: Batch, stage: BatchStage): boolean {
  switch (stage) {
    case 'opened':
      return batch.storage !== 'frozen' && batch.stage !== 'opened';
    case 'frozen':
      return batch.storage !== 'frozen' && !batch.hasBeenThawed;
    case 'thawed':
      return batch.storage === 'frozen';
  }
}
