import {
  formatTemperatureLimits,
  getSiteTimeOfDay,
  isCheckOpen,
  type Check,
  type CheckStatus,
} from '@lidmark/domain';
import { useSite } from '../../hooks/useSession';
import { ListItem, StatusBadge } from '../ui';
import { RecordRow } from './RecordRow';
import { joinDetails, RECORD_TYPE_TEXT, type Badge } from './recordText';

const STATUS_BADGES: Record<CheckStatus, Badge> = {
  upcoming: { label: 'Upcoming', tone: 'neutral' },
  due: { label: 'Due', tone: 'warning' },
  overdue: { label: 'Overdue', tone: 'danger' },
  missed: { label: 'Missed', tone: 'danger' },
  done: { label: 'Done', tone: 'success' },
};

interface CheckRowProps {
  check: Check;
  onLog: (check: Check) => void;
}

export function CheckRow({ check, onLog }: CheckRowProps) {
  const site = useSite();
  if (check.record) return <RecordRow record={check.record} check={check} />;
  return (
    <ListItem
      icon={RECORD_TYPE_TEXT[check.type].icon}
      title={check.target}
      subtitle={joinDetails(
        check.status === 'upcoming' && `From ${getSiteTimeOfDay(check.opensAt, site)}`,
        formatTemperatureLimits(check, site.temperatureUnit),
      )}
      trailing={<StatusBadge {...STATUS_BADGES[check.status]} />}
      onPress={isCheckOpen(check) ? () => onLog(check) : undefined}
    />
  );
}
