import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing } from '../../theme';
import { outlinedSurface } from './Card';
import { rowLayout } from './ListItem';

interface LoadingPlaceholderProps {
  rowCount?: number;
  accessibilityLabel?: string;
}

/** Static rows in the shape of a `ListGroup`. */
export function LoadingPlaceholder({
  rowCount = 4,
  accessibilityLabel = 'Loading',
}: LoadingPlaceholderProps) {
  return (
    <View accessible role="progressbar" aria-label={accessibilityLabel} style={styles.group}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.dot} />
          <View style={styles.lines}>
            <View style={[styles.line, { width: index % 2 === 0 ? '70%' : '55%' }]} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { ...outlinedSurface, borderColor: colors.divider },
  row: rowLayout,
  dot: {
    width: sizes.dayDot,
    height: sizes.dayDot,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: 14, borderRadius: radius.pill, backgroundColor: colors.surfaceMuted },
  shortLine: { width: '35%', height: 10 },
});
