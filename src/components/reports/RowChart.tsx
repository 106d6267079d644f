import { CHART_SERIES_NAMES, type ChartBar, type ReportChart } from '@lidmark/domain';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { colors, radius, spacing } from '../../theme';
import { AppText } from '../ui';
import { listSegments, SERIES_COLORS, toPercentage } from './chartSegments';

const BAR_HEIGHT = 14;

function ChartRow({ chart, bar }: { chart: ReportChart; bar: ChartBar }) {
  const segments = listSegments(chart, bar);
  const seriesTexts = segments.map(({ series, value }) => `${CHART_SERIES_NAMES[series]} ${value}`);
  const description = [bar.label, bar.valueText, ...(chart.series.length > 1 ? seriesTexts : [])];
  return (
    <View accessible role="img" aria-label={description.join(', ')} style={styles.row}>
      <View style={styles.labels}>
        <AppText style={styles.text}>{bar.label}</AppText>
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          {bar.valueText}
        </AppText>
      </View>
      <View style={styles.track}>
        <Svg width="100%" height={BAR_HEIGHT}>
          {segments.map(({ series, offset, length }) => (
            <Rect
              key={series}
              x={toPercentage(offset)}
              width={toPercentage(length)}
              height={BAR_HEIGHT}
              fill={SERIES_COLORS[series]}
            />
          ))}
        </Svg>
      </View>
    </View>
  );
}

/** One labelled, stacked bar for each item or month. */
export function RowChart({ chart }: { chart: ReportChart }) {
  return chart.bars.map((bar, index) => <ChartRow key={index} chart={chart} bar={bar} />);
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { flexShrink: 1 },
  track: {
    overflow: 'hidden',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
});
