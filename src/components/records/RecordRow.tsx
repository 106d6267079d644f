import {
  formatTemperature,
  getSiteTimeOfDay,
  type Check,
  type ResolvedRecord,
} from '@lidmark/domain';
import { router } from 'expo-router';
import { usePersonNames, useSite } from '../../hooks/useSession';
import { ListItem, StatusBadge } from '../ui';
import { getResultBadge, joinDetails, RECORD_TYPE_TEXT } from './recordText';

interface RecordRowProps {
  record: ResolvedRecord;
  /** The check that the record was logged for. */
  check?: Check;
}

export function RecordRow({ record, check }: RecordRowProps) {
  const site = useSite();
  const getPersonName = usePersonNames();
  const { original, latest, corrections } = record;
  return (
    <ListItem
      icon={RECORD_TYPE_TEXT[original.type].icon}
      title={original.target}
      subtitle={joinDetails(
        getSiteTimeOfDay(original.at, site),
        latest.value === null
          ? getPersonName(original.userId)
          : formatTemperature(latest.value, site.temperatureUnit),
        check?.isLate && 'Late',
        corrections.length > 0 && 'Corrected',
      )}
      trailing={<StatusBadge {...getResultBadge(original.type, latest.result)} />}
      onPress={() => router.navigate(`/records/${original.id}`)}
    />
  );
}
