import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../theme';
import { StatGrid } from '../ui';

const FIGURE_COUNT = 4;

/** The shapes of the headline figures and the chart. */
export function ReportPlaceholder() {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.placeholder}>
      <StatGrid>
        {Array.from({ length: FIGURE_COUNT }, (_, index) => (
          <View key={index} style={[styles.block, styles.figure]} />
        ))}
      </StatGrid>
      <View style={[styles.block, styles.chart]} />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { gap: spacing.md },
  block: { borderRadius: radius.card, backgroundColor: colors.surfaceMuted },
  figure: { flexGrow: 1, flexBasis: '40%', height: 90 },
  chart: { height: 240 },
});
