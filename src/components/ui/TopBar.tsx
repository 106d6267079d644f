import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing, toneColors, type Tone } from '../../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';

interface TopBarProps {
  message: string;
  icon?: IconName;
  tone?: Tone;
  onPress?: () => void;
}

/** A full-width status strip above every screen. */
export function TopBar({ message, icon, tone = 'neutral', onPress }: TopBarProps) {
  useAnnouncement(message);
  const style = [styles.bar, { backgroundColor: colors[toneColors[tone].foreground] }];
  const content = (
    <>
      {icon && <Icon name={icon} size={18} color="textInverse" />}
      <AppText color="textInverse" maxFontSizeMultiplier={1.4} style={styles.message}>
        {message}
      </AppText>
      {onPress && <Icon name="chevron-forward" size={16} color="textInverse" />}
    </>
  );

  return onPress ? (
    <AppPressable aria-label={message} onPress={onPress} style={[style, styles.pressable]}>
      {content}
    </AppPressable>
  ) : (
    <View role="status" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
  },
  pressable: { minHeight: sizes.touchTarget },
  message: { flexShrink: 1 },
});
