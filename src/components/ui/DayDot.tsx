import { countCalendarDays, formatCalendarDate, getWeekdayIndex } from '@lidmark/domain';
import { StyleSheet, Text, View } from 'react-native';
import { colors, fonts, radius, sizes, weekdayColors } from '../../theme';

const MAX_WEEKDAY_DISTANCE = 6;

interface DayDotProps {
  /** `YYYY-MM-DD` in site time, as is `today`. */
  date: string;
  today: string;
  size?: number;
}

/** Shows the weekday in its colour, or the date when a weekday would be ambiguous. */
export function DayDot({ date, today, size = sizes.dayDot }: DayDotProps) {
  const isWithinWeek = Math.abs(countCalendarDays(today, date)) <= MAX_WEEKDAY_DISTANCE;
  const weekday = isWithinWeek ? weekdayColors[getWeekdayIndex(date)] : undefined;
  const text = weekday
    ? formatCalendarDate(date, 'EEE')
    : formatCalendarDate(date, 'd MMM').replace(' ', '\n');
  const fontSize = Math.round(size * (weekday ? 0.31 : 0.28));

  return (
    <View
      accessible
      role="img"
      aria-label={formatCalendarDate(date, 'EEEE d MMMM')}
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
