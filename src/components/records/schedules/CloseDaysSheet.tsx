import { addCalendarDays, countCalendarDays, formatCount } from '@lidmark/domain';
import { useState } from 'react';
import { useWorkingDate } from '../../../hooks/useDayLog';
import { useDispatch } from '../../../hooks/useDispatch';
import { showToast } from '../../../utils/showToast';
import { DateRow } from '../../pickers/DateRow';
import { Button, Field, FormSheet, ListGroup } from '../../ui';

/** The most dates that one `site.setClosedDates` mutation takes. */
const MAX_DAY_COUNT = 366;

export function CloseDaysSheet({ onClose }: { onClose: () => void }) {
  const dispatch = useDispatch();
  const currentDate = useWorkingDate();
  const [firstDate, setFirstDate] = useState(currentDate);
  const [lastDate, setLastDate] = useState(currentDate);
  const dayCount = countCalendarDays(firstDate, lastDate) + 1;
  const dayCountText = formatCount(dayCount, 'day');
  const isTooLong = dayCount > MAX_DAY_COUNT;

  function handleFirstDateChange(date: string) {
    setFirstDate(date);
    if (dayCount === 1 || date > lastDate) setLastDate(date);
  }

  async function handleSave() {
    const dates = Array.from({ length: dayCount }, (_, index) => addCalendarDays(firstDate, index));
    if (!(await dispatch({ type: 'site.setClosedDates', payload: { dates, isClosed: true } })))
      return;
    showToast({ message: `${dayCountText} marked as closed` });
    onClose();
  }

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      isDirty={firstDate !== currentDate || lastDate !== currentDate}
      title="Add closed days"
      footer={
        <Button
          label={`Mark ${dayCountText} as closed`}
          isDisabled={isTooLong}
          onPress={handleSave}
        />
      }
    >
      <Field
        hint="Anything already logged on these days stays in the records."
        error={isTooLong ? `Choose ${MAX_DAY_COUNT} days or fewer` : undefined}
      >
        <ListGroup>
          <DateRow title="First day" value={firstDate} onChange={handleFirstDateChange} />
          <DateRow title="Last day" value={lastDate} minDate={firstDate} onChange={setLastDate} />
        </ListGroup>
      </Field>
    </FormSheet>
  );
}
