import { addCalendarDays } from '@lidmark/domain';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText, DayDot, Wordmark } from '../ui';

// Any Monday would do: the dots show only the weekdays.
const MONDAY = '2024-01-01';
const WEEK = Array.from({ length: 7 }, (_, dayIndex) => addCalendarDays(MONDAY, dayIndex));
const DOT_SIZE = 36;

export function BrandHeader() {
  return (
    <View style={styles.header}>
      <Wordmark size={64} />
      <AppText variant="bodyLarge" color="textSecondary" align="center">
        Kitchen labels, stock and checks
      </AppText>
      <View aria-hidden style={styles.week}>
        {WEEK.map((date) => (
          <DayDot key={date} date={date} today={MONDAY} size={DOT_SIZE} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
  week: { flexDirection: 'row', gap: spacing.xs },
});
