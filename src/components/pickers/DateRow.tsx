import { formatCalendarDate } from '@lidmark/domain';
import { useToday } from '../../hooks/useNow';
import { DateTimeRow } from './DateTimeRow';

interface DateRowProps {
  title: string;
  /** `YYYY-MM-DD`, or `null` when no date is chosen. */
  value: string | null;
  onChange: (date: string) => void;
  minDate?: string;
  maxDate?: string;
}

/** A `ListGroup` row that opens the system picker for a calendar date. */
export function DateRow({ value, onChange, ...rowProps }: DateRowProps) {
  const today = useToday();
  return (
    <DateTimeRow
      {...rowProps}
      mode="date"
      value={{ date: value ?? today, time: '12:00' }}
      valueText={value ? formatCalendarDate(value, 'EEE d MMM yyyy') : 'Choose a date'}
      onChange={({ date }) => onChange(date)}
    />
  );
}
