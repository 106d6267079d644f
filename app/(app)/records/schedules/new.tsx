import { CHECK_TYPES, isManager } from '@lidmark/domain';
import { useLocalSearchParams } from 'expo-router';
import { AccessGuard } from '../../../../src/components/app/AccessGuard';
import { ScheduleEditor } from '../../../../src/components/records/schedules/ScheduleEditor';

export default function NewScheduleScreen() {
  const { type } = useLocalSearchParams<{ type?: string }>();
  return (
    <AccessGuard isAllowed={isManager}>
      <ScheduleEditor initialType={CHECK_TYPES.find((checkType) => checkType === type)} />
    </AccessGuard>
  );
}
