import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing } from '../../theme';
import { AppPressable, AppText, Icon, useAnnouncement } from '../ui';

interface DangerLinkProps {
  title: string;
  message: string;
  onPress: () => void;
}

/** A red warning that opens the screen where it is resolved. It is half as tall as a banner. */
export function DangerLink({ title, message, onPress }: DangerLinkProps) {
  useAnnouncement(title);
  return (
    <AppPressable onPress={onPress} style={styles.link}>
      <Icon name="alert-circle" size={26} color="danger" />
      <View style={styles.text}>
        <AppText variant="subheading" color="danger">
          {title}
        </AppText>
        <AppText variant="caption">{message}</AppText>
      </View>
      <Icon name="chevron-forward" size={20} color="danger" />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: sizes.outline,
    borderColor: colors.danger,
    backgroundColor: colors.dangerTint,
  },
  text: { flex: 1 },
});
