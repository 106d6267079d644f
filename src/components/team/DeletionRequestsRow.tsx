import { router } from 'expo-router';
import { usePendingDeletionCount } from '../../hooks/usePendingDeletionCount';
import { ListItem, StatusBadge } from '../ui';

/** For administrators. */
export function DeletionRequestsRow() {
  const pendingCount = usePendingDeletionCount();
  return (
    <ListItem
      icon="file-tray-outline"
      title="Deletion requests"
      trailing={
        pendingCount > 0 && <StatusBadge label={`${pendingCount} waiting`} tone="warning" />
      }
      hasChevron
      onPress={() => router.navigate('/deletion-requests')}
    />
  );
}
