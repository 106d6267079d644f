import { addCalendarDays } from '@lidmark/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useAppRuntime';
import { sizes, spacing } from '../../theme';
import { AppPressable, AppText, Icon, IconButton } from '../ui';
import { formatWorkingDate } from './recordText';

/** Two days after the first valid timestamp, so that a day's query range stays valid. */
const EARLIEST_DATE = '2000-01-04';

interface DaySelectorProps {
  date: string;
  currentDate: string;
  onChange: (date: string) => void;
}

export function DaySelector({ date, currentDate, onChange }: DaySelectorProps) {
  const { DateTimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dayName = formatWorkingDate(date, currentDate);

  return (
    <View style={styles.selector}>
      <IconButton
        icon="chevron-back"
        accessibilityLabel="Previous day"
        isDisabled={date <= EARLIEST_DATE}
        onPress={() => onChange(addCalendarDays(date, -1))}
      />
      <AppPressable
        aria-label={`${dayName}, choose a day`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.day}
      >
        <Icon name="calendar-outline" size={20} />
        <AppText variant="subheading" maxFontSizeMultiplier={1.3}>
          {dayName}
        </AppText>
      </AppPressable>
      <IconButton
        icon="chevron-forward"
        accessibilityLabel="Next day"
        isDisabled={date >= currentDate}
        onPress={() => onChange(addCalendarDays(date, 1))}
      />
      {isPickerOpen && (
        <DateTimePicker
          title="Day"
          mode="date"
          value={{ date, time: '12:00' }}
          minDate={EARLIEST_DATE}
          maxDate={currentDate}
          onConfirm={(value) => {
            setIsPickerOpen(false);
            onChange(value.date);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  selector: { flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.sm },
  day: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
