import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, sizes, type ColorName } from '../../theme';
import { AppPressable } from './AppPressable';
import { Icon, type IconName } from './Icon';
import { usePressGuard } from './usePressGuard';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  /** While a returned promise is pending, the button is busy and ignores presses. */
  onPress: () => unknown;
  variant?: 'plain' | 'outlined' | 'filled';
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  color = variant === 'filled' ? 'textInverse' : 'text',
  isDisabled = false,
}: IconButtonProps) {
  const { isPending, handlePress } = usePressGuard(onPress);
  return (
    <AppPressable
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      feedback={variant === 'filled' ? 'fade' : 'highlight'}
      onPress={handlePress}
      style={[
        styles.button,
        variant === 'outlined' && styles.outlined,
        variant === 'filled' && styles.filled,
        isDisabled && styles.disabled,
      ]}
    >
      {isPending ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        <Icon name={icon} color={color} size={24} />
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: {
    borderWidth: sizes.outline,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  filled: { backgroundColor: colors.primary },
  disabled: { opacity: 0.3 },
});
