import { isManager } from '@lidmark/domain';
import { useLocalSearchParams } from 'expo-router';
import { AccessGuard } from '../../../../src/components/app/AccessGuard';
import { ScheduleEditor } from '../../../../src/components/records/schedules/ScheduleEditor';
import { UnavailableScreen } from '../../../../src/components/ui';
import { useRow } from '../../../../src/hooks/useRows';

export default function EditScheduleScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const schedule = useRow('schedules', id);
  return (
    <AccessGuard isAllowed={isManager}>
      {schedule ? (
        <ScheduleEditor schedule={schedule} />
      ) : (
        <UnavailableScreen
          screenTitle="Edit check"
          title="Check not found"
          message="It may belong to another site."
        />
      )}
    </AccessGuard>
  );
}
