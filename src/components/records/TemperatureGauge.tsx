import { formatTemperatureLimit, judgeTemperature, type TemperatureLimits } from '@lidmark/domain';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { useSite } from '../../hooks/useSession';
import { colors, radius, sizes, spacing, typography } from '../../theme';
import { AppText } from '../ui';

const TRACK_HEIGHT = 12;
const MARKER_SIZE = 22;
const LABEL_WIDTH = 96;
/** The width of the scale on each side of a single limit. */
const SINGLE_LIMIT_MARGIN_C = 12;

function getScale({ minC, maxC }: TemperatureLimits) {
  const lowC = minC ?? maxC ?? 0;
  const highC = maxC ?? lowC;
  const marginC = lowC === highC ? SINGLE_LIMIT_MARGIN_C : (highC - lowC) * 0.8;
  return { fromC: lowC - marginC, toC: highC + marginC };
}

interface TemperatureGaugeProps {
  valueC: number | null;
  limits: TemperatureLimits;
}

/** The passing range as a band, with the reading as a dot. The adjacent text says the same. */
export function TemperatureGauge({ valueC, limits }: TemperatureGaugeProps) {
  const unit = useSite().temperatureUnit;
  const { minC, maxC } = limits;
  if (minC === null && maxC === null) return null;
  const { fromC, toC } = getScale(limits);

  function getPercent(temperatureC: number): number {
    return Math.min(100, Math.max(0, ((temperatureC - fromC) / (toC - fromC)) * 100));
  }

  const left: DimensionValue = `${getPercent(minC ?? fromC)}%`;
  const right: DimensionValue = `${100 - getPercent(maxC ?? toC)}%`;
  const isFail = valueC !== null && judgeTemperature(valueC, limits) === 'fail';
  const labelledLimits = [...new Set([minC, maxC])].filter((limitC) => limitC !== null);

  return (
    <View aria-hidden style={styles.gauge}>
      <View style={styles.track}>
        <View style={[styles.band, { left, right }]} />
      </View>
      {valueC !== null && (
        <View
          style={[styles.marker, isFail && styles.failMarker, { left: `${getPercent(valueC)}%` }]}
        />
      )}
      {labelledLimits.map((limitC) => (
        <AppText
          key={limitC}
          variant="caption"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={1}
          style={[styles.label, { left: `${getPercent(limitC)}%` }]}
        >
          {formatTemperatureLimit(limitC, unit)}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: {
    height: MARKER_SIZE + typography.caption.lineHeight,
    marginHorizontal: spacing.sm,
  },
  track: {
    height: TRACK_HEIGHT,
    marginTop: (MARKER_SIZE - TRACK_HEIGHT) / 2,
    borderRadius: radius.pill,
    borderWidth: sizes.outline,
    borderColor: colors.outline,
    backgroundColor: colors.dangerTint,
    overflow: 'hidden',
  },
  band: { position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.successFill },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.success,
  },
  failMarker: { backgroundColor: colors.danger },
  label: { position: 'absolute', bottom: 0, width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2 },
});
