import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing, toneColors, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  danger: 'alert-circle',
  warning: 'warning',
  success: 'checkmark-circle',
};

export interface LabelledAction {
  label: string;
  onPress: () => unknown;
}

interface AlertBannerProps {
  title: string;
  message?: string;
  tone?: Tone;
  /** A solid fill, reserved for food that must not be used. */
  isSolid?: boolean;
  icon?: IconName;
  action?: LabelledAction;
  children?: ReactNode;
}

export function AlertBanner({
  title,
  message,
  tone = 'danger',
  isSolid = false,
  icon = TONE_ICONS[tone],
  action,
  children,
}: AlertBannerProps) {
  const { foreground, background } = toneColors[tone];
  const titleColor = isSolid ? 'textInverse' : foreground;
  useAnnouncement(title);

  return (
    <View
      role="alert"
      style={[
        styles.banner,
        {
          borderColor: colors[foreground],
          backgroundColor: colors[isSolid ? foreground : background],
        },
      ]}
    >
      <View style={styles.summary}>
        <Icon name={icon} size={26} color={titleColor} />
        <View style={styles.text}>
          <AppText variant="subheading" color={titleColor}>
            {title}
          </AppText>
          {message ? <AppText color={isSolid ? 'textInverse' : 'text'}>{message}</AppText> : null}
        </View>
      </View>
      {children}
      {action && <Button {...action} variant="secondary" isCompact />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: sizes.outline,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
