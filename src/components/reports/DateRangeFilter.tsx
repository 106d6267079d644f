import {
  getPresetRange,
  RANGE_PRESET_NAMES,
  type DateRange,
  type RangePreset,
} from '@lidmark/domain';
import { DateRow } from '../pickers/DateRow';
import { ChipGroup, ListGroup, type ChoiceOption } from '../ui';

/** A preset follows the site's date; a `DateRange` is fixed. */
export type RangeChoice = RangePreset | DateRange;

const OPTIONS: ChoiceOption<RangePreset | 'custom'>[] = [
  { value: 'custom', label: 'Dates', icon: 'calendar-outline' },
  ...(Object.keys(RANGE_PRESET_NAMES) as RangePreset[]).map((value) => ({
    value,
    label: RANGE_PRESET_NAMES[value],
  })),
];

export function resolveRange(choice: RangeChoice, today: string): DateRange {
  return typeof choice === 'string' ? getPresetRange(choice, today) : choice;
}

interface DateRangeFilterProps {
  value: RangeChoice;
  today: string;
  onChange: (choice: RangeChoice) => void;
}

export function DateRangeFilter({ value, today, onChange }: DateRangeFilterProps) {
  const range = resolveRange(value, today);
  const isCustom = typeof value !== 'string';
  return (
    <>
      <ChipGroup
        accessibilityLabel="Date range"
        isScrollable
        options={OPTIONS}
        value={isCustom ? 'custom' : value}
        onChange={(option) => onChange(option === 'custom' ? range : option)}
      />
      {isCustom && (
        <ListGroup>
          <DateRow
            title="From"
            value={range.from}
            maxDate={today}
            onChange={(from) => onChange({ from, to: from > range.to ? from : range.to })}
          />
          <DateRow
            title="To"
            value={range.to}
            maxDate={today}
            onChange={(to) => onChange({ from: to < range.from ? to : range.from, to })}
          />
        </ListGroup>
      )}
    </>
  );
}
