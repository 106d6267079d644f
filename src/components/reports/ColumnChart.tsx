import type { ChartBar, ReportChart } from '@lidmark/domain';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';
import { colors, sizes, spacing } from '../../theme';
import { AppText } from '../ui';
import { listSegments, SERIES_COLORS, toPercentage } from './chartSegments';

const PLOT_HEIGHT = 120;
const BAR_SHARE = 0.72;
/** As a share of the plot's width. It keeps a chart of one or two bars from being a block. */
const MAX_BAR_WIDTH = 0.12;

function ChartColumn({ chart, bar, index }: { chart: ReportChart; bar: ChartBar; index: number }) {
  const slotWidth = 1 / chart.bars.length;
  const barWidth = Math.min(slotWidth * BAR_SHARE, MAX_BAR_WIDTH);
  const x = toPercentage((index + 0.5) * slotWidth - barWidth / 2);
  const width = toPercentage(barWidth);
  return (
    <G>
      {bar.isClosedDay && <Rect x={x} width={width} height={PLOT_HEIGHT} fill={colors.divider} />}
      {listSegments(chart, bar).map(({ series, offset, length }) => (
        <Rect
          key={series}
          x={x}
          y={(1 - offset - length) * PLOT_HEIGHT}
          width={width}
          height={length * PLOT_HEIGHT}
          rx={1.5}
          fill={SERIES_COLORS[series]}
        />
      ))}
    </G>
  );
}

/** One stacked column for each day or month. */
export function ColumnChart({ chart }: { chart: ReportChart }) {
  const { title, summary, bars, maxValueText } = chart;
  const axisBars = bars.filter((_bar, index) => index === 0 || index === bars.length - 1);
  return (
    <View accessible role="img" aria-label={`${title}. ${summary}`} style={styles.chart}>
      <AppText variant="caption" color="textSecondary">
        {maxValueText}
      </AppText>
      <View style={styles.plot}>
        <Svg width="100%" height={PLOT_HEIGHT}>
          {[0.5, PLOT_HEIGHT / 2].map((y) => (
            <Line key={y} x1={0} x2="100%" y1={y} y2={y} stroke={colors.divider} />
          ))}
          {bars.map((bar, index) => (
            <ChartColumn key={bar.label} chart={chart} bar={bar} index={index} />
          ))}
        </Svg>
      </View>
      <View style={[styles.axis, axisBars.length === 1 && styles.centered]}>
        {axisBars.map(({ label }) => (
          <AppText key={label} variant="caption" color="textSecondary" style={styles.axisLabel}>
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  plot: { borderBottomWidth: sizes.outline, borderBottomColor: colors.outline },
  axis: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
  centered: { justifyContent: 'center' },
  axisLabel: { flexShrink: 1 },
});
