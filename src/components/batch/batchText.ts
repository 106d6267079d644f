import {
  DAY_MS,
  formatQuantity,
  getSiteTimeOfDay,
  type Batch,
  type BatchStage,
  type BatchStatus,
  type DiscardReason,
  type SiteZone,
} from '@lidmark/domain';
import type { Tone } from '../../theme';
import { formatDay, formatDuration, formatRelativeDay } from '../../utils/formatTime';

export const STATUS_BADGES: Record<BatchStatus, { label: string; tone: Tone }> = {
  active: { label: 'Active', tone: 'success' },
  expired: { label: 'Expired', tone: 'danger' },
  used: { label: 'Used', tone: 'neutral' },
  discarded: { label: 'Discarded', tone: 'neutral' },
  replaced: { label: 'Replaced', tone: 'neutral' },
};

export const STAGE_NAMES: Record<BatchStage, string> = {
  opened: 'Opened',
  frozen: 'Frozen',
  thawed: 'Thawed',
};

export const STAGE_VERBS: Record<BatchStage, string> = {
  opened: 'Open',
  frozen: 'Freeze',
  thawed: 'Thaw',
};

export const REASON_NAMES: Record<DiscardReason, string> = {
  expired: 'Expired',
  spoiled: 'Spoiled',
  dropped: 'Dropped',
  other: 'Other',
  recalled: 'Recalled',
  alreadyUsed: 'Already used up',
  misprint: 'Printed by mistake',
};

/** Formats as `Expired 3 h ago`, `Use by tomorrow 11:00` or `Use by Thu 14 Jan`. */
export function describeUseBy(expiresAt: number, now: number, zone: SiteZone): string {
  if (now > expiresAt) return `Expired ${formatDuration(now - expiresAt)} ago`;
  if (expiresAt - now > 2 * DAY_MS) return `Use by ${formatDay(expiresAt, now, zone)}`;
  return `Use by ${formatRelativeDay(expiresAt, now, zone)} ${getSiteTimeOfDay(expiresAt, zone)}`;
}

/** Formats as `Chicken stock · 4 L left`. */
export function describeRemaining({ itemNameSnapshot, remaining, unit }: Batch): string {
  return `${itemNameSnapshot} · ${formatQuantity(remaining, unit)} left`;
}

/** Names how a batch was made. Without `parent`, any reprint in its lineage counts as its own. */
export function describeOrigin(batch: Batch, parent: Batch | undefined): string {
  const { source, parentId, stage, reprintCount } = batch;
  if (parentId === null) return source === 'delivery' ? 'Received' : 'Prepared';
  const isReprint = reprintCount > (parent?.reprintCount ?? 0);
  return stage === null || isReprint ? 'Relabelled' : STAGE_NAMES[stage];
}
