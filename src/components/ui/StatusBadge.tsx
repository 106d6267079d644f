import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing, toneColors, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface StatusBadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function StatusBadge({ label, tone = 'neutral', icon }: StatusBadgeProps) {
  const { foreground, background } = toneColors[tone];
  // The outer row keeps the pill at its text width inside a stretching column.
  return (
    <View style={styles.row}>
      <View style={[styles.badge, { backgroundColor: colors[background] }]}>
        {icon && <Icon name={icon} size={14} color={foreground} />}
        <AppText variant="captionStrong" color={foreground} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
