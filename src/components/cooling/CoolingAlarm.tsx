import { isCoolingOverdue, MINUTE_MS } from '@lidmark/domain';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '../../hooks/useAppRuntime';
import { useCoolingProgress } from '../../hooks/useCoolingProgress';
import { useNow } from '../../hooks/useNow';
import { TopBar } from '../ui';

const REMINDER_INTERVAL_MS = 5 * MINUTE_MS;

/** A banner above every screen. It vibrates when a log becomes overdue, and then as a reminder. */
export function CoolingAlarm() {
  const { haptics } = useServices();
  const now = useNow();
  const overdueLogs = useCoolingProgress().filter((progress) => isCoolingOverdue(progress, now));
  const newestOverdue = overdueLogs.at(-1);
  const logId = newestOverdue?.log.id;
  const reminderIndex =
    newestOverdue && Math.floor((now - newestOverdue.deadline) / REMINDER_INTERVAL_MS);

  useEffect(() => {
    if (logId) haptics.playFeedback('alarm');
  }, [haptics, logId, reminderIndex]);

  if (!newestOverdue) return null;
  const isSingle = overdueLogs.length === 1;
  return (
    <TopBar
      tone="danger"
      icon="alarm-outline"
      message={`Cooling overdue: ${isSingle ? newestOverdue.log.name : `${overdueLogs.length} foods`}`}
      onPress={() => router.navigate(isSingle ? `/cooling/${logId}` : '/records?tab=cooling')}
    />
  );
}
