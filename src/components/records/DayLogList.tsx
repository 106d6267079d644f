import {
  getSiteTimeOfDay,
  isManager,
  isScheduleActive,
  summarizeChecks,
  type Check,
  type CoolingProgress,
  type DayLog,
  type RecordType,
  type ResolvedRecord,
  type SiteZone,
} from '@lidmark/domain';
import { router } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useCoolingProgress } from '../../hooks/useCoolingProgress';
import { useRows } from '../../hooks/useRows';
import { useSite, useUser } from '../../hooks/useSession';
import { CoolingRow } from '../cooling/CoolingRow';
import { AlertBanner, EmptyView, GroupedList, type ListSection } from '../ui';
import { CheckRow } from './CheckRow';
import { RecordRow } from './RecordRow';

type Entry = Check | ResolvedRecord | CoolingProgress;

const EMPTY_MESSAGES: Record<RecordType, string> = {
  temperature: 'Readings from your fridges, freezers and hot holding show here.',
  cleaning: 'Cleaning jobs show here once they are scheduled or logged.',
  delivery: 'Log a delivery check here, or as part of receiving stock.',
  cooling: 'Start a log when hot food begins to cool, and Lidmark counts down for you.',
};

function getEntryKey(entry: Entry): string {
  if ('key' in entry) return entry.key;
  return 'log' in entry ? entry.log.id : entry.original.id;
}

/** One section for each scheduled time, so that a round of checks reads as one group. */
function groupChecksByTime(checks: Check[], zone: SiteZone): ListSection<Entry>[] {
  return [...new Set(checks.map(({ scheduledAt }) => scheduledAt))].map((scheduledAt) => {
    const items = checks.filter((check) => check.scheduledAt === scheduledAt);
    const { done, total } = summarizeChecks(items);
    const title = getSiteTimeOfDay(scheduledAt, zone);
    return { key: String(scheduledAt), title, detail: `${done} of ${total} done`, items };
  });
}

interface DayLogListProps {
  dayLog: DayLog;
  type: RecordType;
  isToday: boolean;
  onLogCheck: (check: Check) => void;
}

export function DayLogList({ dayLog, type, isToday, onLogCheck }: DayLogListProps) {
  const { syncNow } = useAppRuntime();
  const site = useSite();
  const user = useUser();
  const schedules = useRows('schedules');
  const coolingProgress = useCoolingProgress();

  const sections = useMemo((): ListSection<Entry>[] => {
    const checks = dayLog.checks.filter((check) => check.type === type);
    const otherRecords = dayLog.otherRecords.filter(({ original }) => original.type === type);
    if (type === 'cooling') {
      return [
        { key: 'cooling', title: 'Cooling now', items: isToday ? coolingProgress : [] },
        { key: 'finished', title: 'Finished', items: otherRecords },
      ];
    }
    const title = checks.length > 0 ? 'Other records' : undefined;
    return [...groupChecksByTime(checks, site), { key: 'other', title, items: otherRecords }];
  }, [dayLog, type, isToday, coolingProgress, site]);

  const renderEntry = useCallback(
    (entry: Entry) => {
      if ('key' in entry) return <CheckRow check={entry} onLog={onLogCheck} />;
      return 'log' in entry ? <CoolingRow progress={entry} /> : <RecordRow record={entry} />;
    },
    [onLogCheck],
  );

  const hasSchedule = [...schedules.values()].some(
    (schedule) => schedule.type === type && isScheduleActive(schedule),
  );
  const emptyMessage = hasSchedule
    ? 'The next scheduled check is on a later day.'
    : EMPTY_MESSAGES[type];
  const canSchedule =
    isToday && !hasSchedule && isManager(user) && (type === 'temperature' || type === 'cleaning');
  const scheduleAction = {
    label: 'Schedule a check',
    onPress: () => router.navigate(`/records/schedules/new?type=${type}`),
  };

  return (
    <GroupedList
      sections={sections}
      getKey={getEntryKey}
      renderItem={renderEntry}
      onRefresh={syncNow}
      header={
        dayLog.isClosed ? (
          <AlertBanner
            tone="neutral"
            icon="moon-outline"
            title="Kitchen closed"
            message="No checks are scheduled on this day."
          />
        ) : undefined
      }
      empty={
        <EmptyView
          illustration="records"
          title={isToday ? 'No records today' : 'No records on this day'}
          message={isToday ? emptyMessage : undefined}
          action={canSchedule && !dayLog.isClosed ? scheduleAction : undefined}
        />
      }
    />
  );
}
