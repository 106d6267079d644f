import { isCoolingOverdue, type CoolingProgress } from '@lidmark/domain';
import { router } from 'expo-router';
import { useNow } from '../../hooks/useNow';
import { useSite } from '../../hooks/useSession';
import { ListItem, StatusBadge } from '../ui';
import { describeCoolingTarget, describeCountdown } from './coolingText';

export function CoolingRow({ progress }: { progress: CoolingProgress }) {
  const site = useSite();
  const now = useNow();
  return (
    <ListItem
      icon="snow-outline"
      title={progress.log.name}
      subtitle={describeCoolingTarget(progress, site)}
      trailing={
        <StatusBadge
          label={describeCountdown(progress, now)}
          tone={isCoolingOverdue(progress, now) ? 'danger' : 'warning'}
        />
      }
      onPress={() => router.navigate(`/cooling/${progress.log.id}`)}
    />
  );
}
