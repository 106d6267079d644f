import { addCalendarDays, LIMITS, MINUTES_PER_DAY } from '@lidmark/domain';
import { useToday } from '../../hooks/useNow';
import { DateRow } from '../pickers/DateRow';
import { ChipGroup, FormField, ListGroup } from '../ui';
import type { ReceiveFieldsProps } from './receiveSchema';

const QUICK_CHOICES = [
  { label: 'Today', dayCount: 0 },
  { label: 'Tomorrow', dayCount: 1 },
  { label: 'In 2 days', dayCount: 2 },
  { label: 'In 3 days', dayCount: 3 },
  { label: 'In 5 days', dayCount: 5 },
  { label: 'In 1 week', dayCount: 7 },
  { label: 'In 2 weeks', dayCount: 14 },
];

export function UseByField({ form }: ReceiveFieldsProps) {
  const today = useToday();
  const options = QUICK_CHOICES.map(({ label, dayCount }) => ({
    label,
    value: addCalendarDays(today, dayCount),
  }));

  return (
    <FormField control={form.control} name="useByDate" label="Use-by on the pack">
      {({ value, onChange }) => (
        <>
          <ChipGroup
            accessibilityLabel="Quick use-by dates"
            isScrollable
            options={options}
            value={value}
            onChange={onChange}
          />
          <ListGroup>
            <DateRow
              title="Use by"
              value={value}
              onChange={onChange}
              minDate={today}
              maxDate={addCalendarDays(today, LIMITS.shelfLifeMinutes / MINUTES_PER_DAY)}
            />
          </ListGroup>
        </>
      )}
    </FormField>
  );
}
