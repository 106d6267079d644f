import { router } from 'expo-router';
import { Button, EmptyView, useAnnouncement } from '../ui';

const OFFLINE_TITLE = 'Reports need a connection';

export function ReportsOfflineView({ onRetry }: { onRetry: () => unknown }) {
  useAnnouncement(OFFLINE_TITLE);
  return (
    <EmptyView
      illustration="offline"
      title={OFFLINE_TITLE}
      message="The last 90 days of checks are on this phone, in Records."
      action={{ label: 'Open Records', onPress: () => router.navigate('/records') }}
    >
      <Button label="Retry" variant="text" onPress={onRetry} />
    </EmptyView>
  );
}
