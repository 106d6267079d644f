import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, sizes, spacing, type ColorName } from '../../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { usePressGuard } from './usePressGuard';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'dashed' | 'text';

interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button is busy and ignores presses. */
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  /** 48 high with less padding, for headers and rows. */
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers when several buttons share one label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'textInverse',
  secondary: 'text',
  danger: 'danger',
  dashed: 'text',
  text: 'text',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const { isPending, handlePress } = usePressGuard(onPress);
  const isWorking = isBusy || isPending;
  const color = isDisabled ? 'textSecondary' : CONTENT_COLORS[variant];
  const isUnfilled = variant === 'dashed' || variant === 'text';

  return (
    <AppPressable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isWorking}
      disabled={isDisabled || isWorking}
      onPress={handlePress}
      style={[
        styles.button,
        variantStyles[variant],
        isCompact && styles.compact,
        isDisabled && !isUnfilled && styles.disabled,
        style,
      ]}
    >
      {isWorking && <ActivityIndicator color={colors[color]} aria-hidden />}
      {!isWorking && icon && <Icon name={icon} color={color} size={20} />}
      <AppText
        variant={isUnfilled ? 'bodyLarge' : 'subheading'}
        color={color}
        align="center"
        style={[styles.label, variant === 'text' && styles.underlined]}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.primaryButton,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: sizes.outline,
    borderColor: colors.outline,
  },
  compact: { minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  disabled: { backgroundColor: colors.surfaceMuted, borderColor: colors.divider },
  label: { flexShrink: 1 },
  underlined: { textDecorationLine: 'underline' },
});

const variantStyles = StyleSheet.create({
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface },
  danger: { backgroundColor: colors.dangerTint, borderColor: colors.danger },
  dashed: { borderStyle: 'dashed', backgroundColor: colors.background },
  text: { borderWidth: 0, minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
});
