import {
  CHECK_TYPES,
  getLatestRevision,
  isManager,
  isScheduleActive,
  sortSchedules,
  type CheckSchedule,
} from '@lidmark/domain';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { AccessGuard } from '../../../../src/components/app/AccessGuard';
import { RECORD_TYPE_TEXT } from '../../../../src/components/records/recordText';
import { describeSchedule } from '../../../../src/components/records/schedules/scheduleText';
import { SiteRulesGroup } from '../../../../src/components/records/schedules/SiteRulesGroup';
import {
  Button,
  EmptyView,
  GroupedList,
  ListItem,
  ScreenLayout,
} from '../../../../src/components/ui';
import { useRows } from '../../../../src/hooks/useRows';
import { useSite } from '../../../../src/hooks/useSession';

function ScheduleRow({ schedule }: { schedule: CheckSchedule }) {
  const unit = useSite().temperatureUnit;
  const revision = getLatestRevision(schedule);
  return (
    <ListItem
      icon={RECORD_TYPE_TEXT[schedule.type].icon}
      title={revision.target}
      subtitle={describeSchedule(revision, unit)}
      onPress={() => router.navigate(`/records/schedules/${schedule.id}`)}
    />
  );
}

const getScheduleKey = ({ id }: CheckSchedule) => id;
const renderSchedule = (schedule: CheckSchedule) => <ScheduleRow schedule={schedule} />;

export default function SchedulesScreen() {
  const schedules = useRows('schedules');
  const sections = useMemo(() => {
    const sortedSchedules = sortSchedules(schedules.values());
    return [
      ...CHECK_TYPES.map((type) => ({
        key: type,
        title: RECORD_TYPE_TEXT[type].name,
        items: sortedSchedules.filter(
          (schedule) => schedule.type === type && isScheduleActive(schedule),
        ),
      })),
      {
        key: 'stopped',
        title: 'Stopped',
        items: sortedSchedules.filter((schedule) => !isScheduleActive(schedule)),
      },
    ];
  }, [schedules]);

  return (
    <AccessGuard isAllowed={isManager}>
      <ScreenLayout
        title="Schedules"
        isScrollable={false}
        footer={
          <Button
            label="Add a check"
            icon="add"
            onPress={() => router.navigate('/records/schedules/new')}
          />
        }
      >
        <GroupedList
          sections={sections}
          getKey={getScheduleKey}
          renderItem={renderSchedule}
          header={<SiteRulesGroup />}
          empty={
            <EmptyView
              illustration="records"
              title="No checks scheduled"
              message="Add each fridge, freezer and cleaning job to build the daily checklist."
            />
          }
        />
      </ScreenLayout>
    </AccessGuard>
  );
}
