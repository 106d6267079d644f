import { formatCalendarDate, isManager } from '@lidmark/domain';
import { useMemo, useState } from 'react';
import { AccessGuard } from '../../../../src/components/app/AccessGuard';
import { CloseDaysSheet } from '../../../../src/components/records/schedules/CloseDaysSheet';
import {
  Button,
  EmptyView,
  GroupedList,
  ListItem,
  ScreenLayout,
} from '../../../../src/components/ui';
import { useWorkingDate } from '../../../../src/hooks/useDayLog';
import { useDispatch } from '../../../../src/hooks/useDispatch';
import { useSiteSettings } from '../../../../src/hooks/useRows';
import { showToast } from '../../../../src/utils/showToast';

function ClosedDayRow({ date }: { date: string }) {
  const dispatch = useDispatch();
  const dateText = formatCalendarDate(date, 'EEE d MMM yyyy');

  function saveClosedState(isClosed: boolean) {
    return dispatch({ type: 'site.setClosedDates', payload: { dates: [date], isClosed } });
  }

  async function handleReopen() {
    if (!(await saveClosedState(false))) return;
    const action = { label: 'Undo', onPress: () => saveClosedState(true) };
    showToast({ message: `${dateText} has checks again`, action });
  }

  return (
    <ListItem
      title={dateText}
      action={
        <Button
          label="Reopen"
          accessibilityLabel={`Reopen ${dateText}`}
          variant="secondary"
          isCompact
          onPress={handleReopen}
        />
      }
    />
  );
}

const renderClosedDay = (date: string) => <ClosedDayRow date={date} />;

export default function ClosedDaysScreen() {
  const { closedDates } = useSiteSettings();
  const currentDate = useWorkingDate();
  const [isAdding, setIsAdding] = useState(false);
  const sections = useMemo(
    () => [
      {
        key: 'future',
        title: 'Coming up',
        items: closedDates.filter((date) => date >= currentDate),
      },
      {
        key: 'past',
        title: 'Earlier',
        items: closedDates.filter((date) => date < currentDate).reverse(),
      },
    ],
    [closedDates, currentDate],
  );

  return (
    <AccessGuard isAllowed={isManager}>
      <ScreenLayout
        title="Closed days"
        isScrollable={false}
        footer={<Button label="Add closed days" icon="add" onPress={() => setIsAdding(true)} />}
      >
        <GroupedList
          sections={sections}
          getKey={String}
          renderItem={renderClosedDay}
          empty={
            <EmptyView
              illustration="records"
              title="No closed days"
              message="A closed day has no checks, and shows as closed in reports."
            />
          }
        />
        {isAdding && <CloseDaysSheet onClose={() => setIsAdding(false)} />}
      </ScreenLayout>
    </AccessGuard>
  );
}
