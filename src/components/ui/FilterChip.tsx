import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing } from '../../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface FilterChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  /** `button` is for a chip that acts instead of holding a selection. */
  role?: 'checkbox' | 'radio' | 'button';
  isDisabled?: boolean;
}

export function FilterChip({
  label,
  onPress,
  isSelected = false,
  icon,
  role = 'checkbox',
  isDisabled,
}: FilterChipProps) {
  const color = isSelected ? 'textInverse' : 'text';
  return (
    <AppPressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected, isDisabled && styles.disabled]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <AppText color={color} style={styles.label}>
          {label}
        </AppText>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', paddingVertical: 3 },
  chip: {
    minHeight: 42,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.sheet,
    borderWidth: sizes.outline,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
});
