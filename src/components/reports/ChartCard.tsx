import { CHART_SERIES_NAMES, type ReportChart } from '@lidmark/domain';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { AppText, Card } from '../ui';
import { SERIES_COLORS } from './chartSegments';
import { ColumnChart } from './ColumnChart';
import { RowChart } from './RowChart';

function listLegendEntries({ series, bars }: ReportChart) {
  const drawnSeries = series.filter((_series, index) => bars.some(({ values }) => values[index]));
  return [
    ...drawnSeries.map((name) => ({ label: CHART_SERIES_NAMES[name], color: SERIES_COLORS[name] })),
    ...(bars.some(({ isClosedDay }) => isClosedDay)
      ? [{ label: 'Closed', color: colors.divider }]
      : []),
  ];
}

function ChartLegend({ chart }: { chart: ReportChart }) {
  return (
    <View aria-hidden style={styles.legend}>
      {listLegendEntries(chart).map(({ label, color }) => (
        <View key={label} style={styles.legendEntry}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <AppText variant="caption">{label}</AppText>
        </View>
      ))}
    </View>
  );
}

export function ChartCard({ chart }: { chart: ReportChart }) {
  return (
    <Card>
      <View>
        <AppText role="heading" variant="subheading">
          {chart.title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {chart.summary}
        </AppText>
      </View>
      {chart.maxValue > 0 &&
        (chart.layout === 'columns' ? <ColumnChart chart={chart} /> : <RowChart chart={chart} />)}
      {chart.series.length > 1 && <ChartLegend chart={chart} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 12, height: 12, borderRadius: 6, borderWidth: 1, borderColor: colors.outline },
});
