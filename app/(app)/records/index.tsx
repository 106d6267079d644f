import { isManager, RECORD_TYPES, type RecordType } from '@lidmark/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { QueryView } from '../../../src/components/app/QueryView';
import { DayLogList } from '../../../src/components/records/DayLogList';
import { DaySelector } from '../../../src/components/records/DaySelector';
import { NewRecordSheet } from '../../../src/components/records/NewRecordSheet';
import { useCheckRound } from '../../../src/components/records/useCheckRound';
import { Button, IconButton, ScreenLayout, SegmentTabs } from '../../../src/components/ui';
import { useDayLog, useWorkingDate } from '../../../src/hooks/useDayLog';
import { useUser } from '../../../src/hooks/useSession';

const TABS: { value: RecordType; label: string }[] = [
  { value: 'temperature', label: 'Temperature' },
  { value: 'cleaning', label: 'Cleaning' },
  { value: 'delivery', label: 'Deliveries' },
  { value: 'cooling', label: 'Cooling' },
];

function selectTab(tab: RecordType): void {
  router.setParams({ tab });
}

export default function RecordsScreen() {
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  const type = RECORD_TYPES.find((recordType) => recordType === tab) ?? 'temperature';
  const user = useUser();
  const currentDate = useWorkingDate();
  // Null follows the current working day when it changes.
  const [pastDate, setPastDate] = useState<string | null>(null);
  const [isAddingRecord, setIsAddingRecord] = useState(false);
  const date = pastDate ?? currentDate;
  const dayLogQuery = useDayLog(date);
  const { checkSheet, openCheck } = useCheckRound(dayLogQuery.data?.checks ?? []);

  function handleRecordSaved(savedType: RecordType) {
    setIsAddingRecord(false);
    selectTab(savedType);
  }

  // A record is always dated now, so an earlier day offers no way to add one.
  function renderFooter() {
    if (pastDate !== null) {
      return <Button label="Back to today" variant="secondary" onPress={() => setPastDate(null)} />;
    }
    if (type === 'cooling') {
      return (
        <Button
          label="Start cooling"
          icon="snow-outline"
          onPress={() => router.navigate('/cooling/start')}
        />
      );
    }
    return <Button label="New record" icon="add" onPress={() => setIsAddingRecord(true)} />;
  }

  return (
    <ScreenLayout
      title="Records"
      isScrollable={false}
      headerAction={
        <>
          <IconButton
            icon="analytics-outline"
            accessibilityLabel="Temperature charts"
            onPress={() => router.navigate('/records/charts')}
          />
          {isManager(user) && (
            <IconButton
              icon="options-outline"
              accessibilityLabel="Schedules"
              onPress={() => router.navigate('/records/schedules')}
            />
          )}
        </>
      }
      footer={renderFooter()}
    >
      <SegmentTabs options={TABS} value={type} onChange={selectTab} />
      <DaySelector
        date={date}
        currentDate={currentDate}
        onChange={(nextDate) => setPastDate(nextDate < currentDate ? nextDate : null)}
      />
      <QueryView query={dayLogQuery} offlineTitle="Older records need a connection">
        {(dayLog) => (
          <DayLogList
            key={`${type}/${date}`}
            dayLog={dayLog}
            type={type}
            isToday={pastDate === null}
            onLogCheck={openCheck}
          />
        )}
      </QueryView>
      {checkSheet}
      {isAddingRecord && type !== 'cooling' && (
        <NewRecordSheet
          initialType={type}
          onSaved={handleRecordSaved}
          onClose={() => setIsAddingRecord(false)}
        />
      )}
    </ScreenLayout>
  );
}
