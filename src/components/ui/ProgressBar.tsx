import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, toneColors, type Tone } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  tone?: Tone;
}

export function ProgressBar({ progress, accessibilityLabel, tone = 'neutral' }: ProgressBarProps) {
  const percent = Number.isNaN(progress) ? 0 : Math.round(Math.min(1, Math.max(0, progress)) * 100);
  const backgroundColor = colors[toneColors[tone].foreground];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 10,
    borderRadius: radius.pill,
    borderWidth: sizes.outline,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  fill: { height: '100%' },
});
