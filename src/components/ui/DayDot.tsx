import { countCalendarDays, formatCalendarDate, getWeekdayIndex } from '@lidmark/domain';
import { StyleSheet, Text, View } from 'react-native';
import { colors, fonts, radius, sizes, weekdayColors } from '../../theme';

const MAX_WEEKDAY_DISTANCE = 6;
/** Beyond this many days, a day and month could be read as a date close to today. */
const MAX_DAY_AND_MONTH_DISTANCE = 300;

interface DayDotProps {
  /** `YYYY-MM-DD` in site time, as is `today`. */
  date: string;
  today: string;
  size?: number;
}

/**
 * Shows the weekday in its colour for today and the next six days, and otherwise the date. A past
 * weekday would be read as the coming one.
 */
export function DayDot({ date, today, size = sizes.dayDot }: DayDotProps) {
  const dayCount = countCalendarDays(today, date);
  const isWithinWeek = dayCount >= 0 && dayCount <= MAX_WEEKDAY_DISTANCE;
  const needsYear = Math.abs(dayCount) > MAX_DAY_AND_MONTH_DISTANCE;
  const weekday = isWithinWeek ? weekdayColors[getWeekdayIndex(date)] : undefined;
  const text = weekday
    ? formatCalendarDate(date, 'EEE')
    : formatCalendarDate(date, needsYear ? 'MMM yyyy' : 'd MMM').replace(' ', '\n');
  const fontSize = Math.round(size * (weekday ? 0.31 : 0.28));

  return (
    <View
      accessible
      role="img"
      aria-label={formatCalendarDate(date, needsYear ? 'EEEE d MMMM yyyy' : 'EEEE d MMMM')}
      style={[
        styles.dot,
        { width: size, height: size, backgroundColor: weekday?.fill ?? colors.surface },
      ]}
    >
      <Text
        allowFontScaling={false}
        style={[
          styles.text,
          { fontSize, lineHeight: fontSize + 1, color: weekday?.text ?? colors.text },
        ]}
      >
        {text.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: sizes.outline,
    borderColor: colors.outline,
  },
  text: { fontFamily: fonts.display, textAlign: 'center' },
});
