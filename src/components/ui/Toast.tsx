import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { colors, radius, sizes, spacing, toneColors } from '../../theme';
import type { ToastOptions } from '../../utils/showToast';
import { TONE_ICONS } from './AlertBanner';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

function ToastCard({ message, tone = 'success', action }: ToastOptions) {
  function handleActionPress() {
    Toast.hide();
    action?.onPress();
  }

  const backgroundColor = tone === 'success' ? colors.primary : colors[toneColors[tone].foreground];
  return (
    <View style={[styles.card, !action && styles.touchTransparent, { backgroundColor }]}>
      <Icon name={TONE_ICONS[tone]} color={tone === 'success' ? 'successFill' : 'textInverse'} />
      <AppText color="textInverse" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <AppPressable onPress={handleActionPress} style={styles.action}>
          <AppText variant="subheading" color="warningTint">
            {action.label}
          </AppText>
        </AppPressable>
      )}
    </View>
  );
}

// The library keeps a hidden toast mounted off screen, where screen readers would still reach it.
const toastConfig: ToastConfig = {
  message: ({ isVisible, props }: ToastConfigParams<ToastOptions>) =>
    isVisible ? <ToastCard {...props} /> : null,
};

/** Mount once, last in the root layout. At the top, a toast covers no pinned button or tab. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={toastConfig} position="top" topOffset={insets.top + spacing.xs} />;
}

const styles = StyleSheet.create({
  card: {
    width: '92%',
    maxWidth: 480,
    minHeight: sizes.primaryButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    // Separates the toast from a status bar of the same colour below it.
    borderWidth: sizes.outline,
    borderColor: colors.background,
  },
  // The toast covers the header, whose back button must stay usable.
  touchTransparent: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
