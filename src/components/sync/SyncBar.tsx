import { formatCount } from '@lidmark/domain';
import { router, usePathname } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useAppRuntime, useServices } from '../../hooks/useAppRuntime';
import { useNotices } from '../../hooks/useNotices';
import { useQueuedChanges } from '../../hooks/useQueuedChanges';
import { TopBar } from '../ui';
import { ALL_SAVED_MESSAGE, describeFailure, describePendingCount, FAILURE_TEXT } from './syncText';

const SYNC_PATH = '/sync';
const SAVED_MESSAGE_DURATION_MS = 3000;
// Long enough that the bar does not move the screen during an ordinary push or photo upload.
const SLOW_SEND_THRESHOLD_MS = 5000;

function openSyncScreen(): void {
  router.navigate(SYNC_PATH);
}

/** True once changes have been pending for `SLOW_SEND_THRESHOLD_MS` without a break. */
function useIsSendingSlowly(hasPendingChanges: boolean): boolean {
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useEffect(() => {
    if (!hasPendingChanges) return;
    const timeoutId = setTimeout(() => setHasTimedOut(true), SLOW_SEND_THRESHOLD_MS);
    return () => {
      clearTimeout(timeoutId);
      setHasTimedOut(false);
    };
  }, [hasPendingChanges]);
  return hasPendingChanges && hasTimedOut;
}

/** True for a moment after delayed changes have all been sent. */
function useHasJustRecovered(isDelayed: boolean, pendingCount: number): boolean {
  const [wasDelayed, setWasDelayed] = useState(false);
  if (isDelayed && pendingCount > 0 && !wasDelayed) setWasDelayed(true);
  const hasRecovered = wasDelayed && !isDelayed && pendingCount === 0;

  useEffect(() => {
    if (!hasRecovered) return;
    const timeoutId = setTimeout(() => setWasDelayed(false), SAVED_MESSAGE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [hasRecovered]);
  return hasRecovered;
}

function useWarningOnIncrease(count: number): void {
  const { haptics } = useServices();
  const previousCountRef = useRef(0);
  useEffect(() => {
    if (count > previousCountRef.current) haptics.playFeedback('warning');
    previousCountRef.current = count;
  }, [haptics, count]);
}

/** The connection's state, and whatever sync needs the user to read, above every screen. */
export function SyncBar() {
  const { sync, queue } = useAppRuntime();
  const failure = useStore(sync, (state) => state.failure);
  const hasUnreadableEntries = useStore(queue, (state) => state.unreadableChunkCount > 0);
  const { sendable, held, rejected } = useQueuedChanges();
  const noticeCount = useNotices().length;
  const isSendingSlowly = useIsSendingSlowly(sendable.length > 0);
  const hasJustRecovered = useHasJustRecovered(
    failure !== null || isSendingSlowly,
    sendable.length,
  );
  useWarningOnIncrease(rejected.length + noticeCount);
  if (usePathname() === SYNC_PATH) return null;

  // Only the most urgent one fits the bar; the Sync screen lists them all.
  const problem = [
    rejected.length > 0 && `${formatCount(rejected.length, 'change')} not saved`,
    noticeCount > 0 && `${formatCount(noticeCount, 'notice')} for you`,
    held.length > 0 && `${formatCount(held.length, 'change')} on hold`,
    hasUnreadableEntries && 'Some changes can’t be read',
  ].find(Boolean);

  return (
    <>
      {failure && (
        <TopBar
          message={describeFailure(failure, sendable.length)}
          icon={FAILURE_TEXT[failure].icon}
          tone={FAILURE_TEXT[failure].tone}
          onPress={openSyncScreen}
        />
      )}
      {isSendingSlowly && !failure && (
        <TopBar
          message={`Sending – ${describePendingCount(sendable.length)}`}
          icon="cloud-upload-outline"
          onPress={openSyncScreen}
        />
      )}
      {problem && (
        <TopBar
          message={problem}
          icon="alert-circle-outline"
          tone={rejected.length > 0 ? 'danger' : 'warning'}
          onPress={openSyncScreen}
        />
      )}
      {hasJustRecovered && !problem && (
        <TopBar
          message={ALL_SAVED_MESSAGE}
          icon="cloud-done-outline"
          tone="success"
          onPress={openSyncScreen}
        />
      )}
    </>
  );
}
