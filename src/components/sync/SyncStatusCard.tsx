import { getSiteTimeOfDay } from '@lidmark/domain';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useNow } from '../../hooks/useNow';
import type { QueuedChanges } from '../../hooks/useQueuedChanges';
import { useSite } from '../../hooks/useSession';
import type { SyncFailure } from '../../stores/syncStore';
import { spacing, type Tone } from '../../theme';
import { formatRelativeDay } from '../../utils/formatTime';
import { AppText, Card, IconTile, useAnnouncement, type IconName } from '../ui';
import { ALL_SAVED_MESSAGE, describeFailure, describePendingCount, FAILURE_TEXT } from './syncText';

function describeStatus(
  failure: SyncFailure | null,
  { sendable, held, rejected }: QueuedChanges,
): { title: string; icon: IconName; tone: Tone } {
  if (failure)
    return { ...FAILURE_TEXT[failure], title: describeFailure(failure, sendable.length) };
  if (sendable.length > 0) {
    const title = describePendingCount(sendable.length);
    return { title, icon: 'cloud-upload-outline', tone: 'neutral' };
  }
  if (held.length > 0 || rejected.length > 0) {
    return { title: 'Some changes need a look', icon: 'alert-circle-outline', tone: 'warning' };
  }
  return { title: ALL_SAVED_MESSAGE, icon: 'cloud-done-outline', tone: 'success' };
}

export function SyncStatusCard({ changes }: { changes: QueuedChanges }) {
  const { sync, replica } = useAppRuntime();
  const site = useSite();
  const now = useNow();
  const failure = useStore(sync, (state) => state.failure);
  const syncedAt = useStore(replica, (state) => state.syncedAt);
  const { title, icon, tone } = describeStatus(failure, changes);
  useAnnouncement(title);

  return (
    <Card>
      <View style={styles.summary}>
        <IconTile name={icon} tone={tone} />
        <View style={styles.text}>
          <AppText variant="subheading">{title}</AppText>
          {syncedAt !== null && (
            <AppText variant="caption" color="textSecondary">
              {`Last synced ${formatRelativeDay(syncedAt, now, site)} at ${getSiteTimeOfDay(syncedAt, site)}`}
            </AppText>
          )}
        </View>
      </View>
      {failure && <AppText>{FAILURE_TEXT[failure].explanation}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
