import {
  convertFromCelsius,
  formatCount,
  formatSiteTime,
  formatTemperature,
  formatTemperatureLimits,
  type TemperaturePoint,
  type TemperatureSeries,
} from '@lidmark/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path, Polyline, Rect, Text as SvgText } from 'react-native-svg';
import { useSite } from '../../hooks/useSession';
import { colors, fonts, spacing } from '../../theme';
import { AppText, Card, StatusBadge } from '../ui';
import { joinDetails } from './recordText';

const HEIGHT = 150;
/** `left` fits the widest axis label, such as `−17.78°`. */
const PLOT = { left: 52, right: 8, top: 8, bottom: 24 };
const LABEL_SIZE = 13;
/** Above this many points, the dots of passes would merge into a thick line. */
const MAX_DOTTED_POINT_COUNT = 30;

function getValueRange({ points, limits }: TemperatureSeries) {
  const values = [...points.map(({ valueC }) => valueC), limits.minC, limits.maxC].filter(
    (valueC) => valueC !== null,
  );
  const lowC = Math.min(...values);
  const highC = Math.max(...values);
  const marginC = Math.max(1, (highC - lowC) * 0.15);
  return { lowC, highC, bottomC: lowC - marginC, topC: highC + marginC };
}

function FailMark({ x, y }: { x: number; y: number }) {
  return (
    <>
      <Circle cx={x} cy={y} r={7} fill={colors.danger} />
      <Path d={`M${x - 2.5} ${y - 2.5}l5 5m0 -5l-5 5`} stroke={colors.surface} strokeWidth={1.5} />
    </>
  );
}

interface TemperatureChartProps {
  series: TemperatureSeries;
  title: string;
  from: number;
  to: number;
  /** Draws a ring around this record's point. */
  highlightedRecordId?: string;
}

function Plot(props: TemperatureChartProps & { width: number }) {
  const { series, from, to, highlightedRecordId, width } = props;
  const site = useSite();
  const { points, limits } = series;
  const { lowC, highC, bottomC, topC } = getValueRange(series);
  const plotRight = width - PLOT.right;
  const plotBottom = HEIGHT - PLOT.bottom;
  const getX = (at: number) =>
    PLOT.left + Math.min(1, (at - from) / (to - from)) * (plotRight - PLOT.left);
  const getY = (valueC: number) =>
    PLOT.top + ((topC - valueC) / (topC - bottomC)) * (plotBottom - PLOT.top);
  const getPosition = ({ at, valueC }: TemperaturePoint) => ({ x: getX(at), y: getY(valueC) });

  const limitValues = [limits.minC, limits.maxC].filter((limitC) => limitC !== null);
  const axisValues = [...new Set(limitValues.length > 0 ? limitValues : [lowC, highC])];
  const bandTop = getY(limits.maxC ?? topC);
  const highlightedPoint = points.find(({ recordId }) => recordId === highlightedRecordId);
  const label = { fontFamily: fonts.body, fontSize: LABEL_SIZE, fill: colors.textSecondary };

  return (
    <Svg width={width} height={HEIGHT}>
      {limitValues.length > 0 && (
        <Rect
          x={PLOT.left}
          y={bandTop}
          width={plotRight - PLOT.left}
          height={getY(limits.minC ?? bottomC) - bandTop}
          fill={colors.successTint}
        />
      )}
      <Line x1={PLOT.left} x2={plotRight} y1={plotBottom} y2={plotBottom} stroke={colors.divider} />
      {axisValues.map((valueC) => (
        <SvgText key={valueC} {...label} x={PLOT.left - 6} y={getY(valueC) + 4} textAnchor="end">
          {`${convertFromCelsius(valueC, site.temperatureUnit)}°`.replace('-', '−')}
        </SvgText>
      ))}
      <SvgText {...label} x={PLOT.left} y={HEIGHT - 4}>
        {formatSiteTime(from, site, 'd MMM')}
      </SvgText>
      <SvgText {...label} x={plotRight} y={HEIGHT - 4} textAnchor="end">
        {formatSiteTime(to, site, 'd MMM')}
      </SvgText>
      <Polyline
        points={points.map(({ at, valueC }) => `${getX(at)},${getY(valueC)}`).join(' ')}
        fill="none"
        stroke={colors.text}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      {points.length <= MAX_DOTTED_POINT_COUNT &&
        points.map(({ recordId, at, valueC }) => (
          <Circle key={recordId} cx={getX(at)} cy={getY(valueC)} r={2.5} fill={colors.text} />
        ))}
      {points
        .filter(({ result }) => result === 'fail')
        .map((point) => (
          <FailMark key={point.recordId} {...getPosition(point)} />
        ))}
      {highlightedPoint && (
        <Circle
          cx={getX(highlightedPoint.at)}
          cy={getY(highlightedPoint.valueC)}
          r={7.5}
          fill="none"
          stroke={colors.text}
          strokeWidth={1.5}
        />
      )}
    </Svg>
  );
}

/** A target's readings over time, with its limits as a band and each fail marked. */
export function TemperatureChart(props: TemperatureChartProps) {
  const { series, title } = props;
  const unit = useSite().temperatureUnit;
  const [width, setWidth] = useState(0);
  const values = series.points.map(({ valueC }) => valueC);
  const failCount = series.points.filter(({ result }) => result === 'fail').length;
  const failText = failCount === 0 ? 'No fails' : formatCount(failCount, 'fail');
  const lowest = formatTemperature(Math.min(...values), unit);
  const highest = formatTemperature(Math.max(...values), unit);

  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="subheading">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {joinDetails(
              formatTemperatureLimits(series.limits, unit),
              formatCount(values.length, 'reading'),
            )}
          </AppText>
        </View>
        <StatusBadge label={failText} tone={failCount === 0 ? 'success' : 'danger'} />
      </View>
      <View
        accessible
        role="img"
        aria-label={`Chart of ${series.target}: lowest ${lowest}, highest ${highest}. ${failText}`}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.plot}
      >
        {width > 0 && <Plot {...props} width={width} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  titles: { flex: 1 },
  plot: { height: HEIGHT },
});
