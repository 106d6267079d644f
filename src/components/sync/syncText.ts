import { formatCount } from '@lidmark/domain';
import type { SyncFailure } from '../../stores/syncStore';
import type { Tone } from '../../theme';
import type { IconName } from '../ui';

interface FailureText {
  title: string;
  explanation: string;
  icon: IconName;
  tone: Tone;
}

export const FAILURE_TEXT: Record<SyncFailure, FailureText> = {
  offline: {
    title: 'Offline',
    explanation:
      'Keep working. Your changes are safe on this phone and are sent when the connection is back.',
    icon: 'cloud-offline-outline',
    tone: 'neutral',
  },
  server: {
    title: 'Server problem',
    explanation: 'Keep working. Your changes are safe on this phone, and Lidmark keeps trying.',
    icon: 'warning-outline',
    tone: 'warning',
  },
  storage: {
    title: 'Storage is full',
    explanation:
      'This phone still shows your colleagues’ changes, but can’t save anything new. Free some space, then tap Sync now.',
    icon: 'alert-circle-outline',
    tone: 'danger',
  },
};

export const ALL_SAVED_MESSAGE = 'All changes saved';

export function describePendingCount(pendingCount: number): string {
  return `${formatCount(pendingCount, 'change')} pending`;
}

/** Formats as `Offline – 2 changes pending`, or `Offline` with nothing pending. */
export function describeFailure(failure: SyncFailure, pendingCount: number): string {
  const { title } = FAILURE_TEXT[failure];
  return pendingCount === 0 ? title : `${title} – ${describePendingCount(pendingCount)}`;
}
