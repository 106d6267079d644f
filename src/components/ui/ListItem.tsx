import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing, type ColorName } from '../../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, IconTile, type IconName } from './Icon';

interface ListItemProps {
  title: string;
  titleColor?: ColorName;
  /** Text, which may contain nested `AppText`. */
  subtitle?: ReactNode;
  subtitleColor?: ColorName;
  icon?: IconName;
  leading?: ReactNode;
  /** Text at the end of the row. */
  value?: string;
  /** Non-interactive content at the end of the row, such as a badge. */
  trailing?: ReactNode;
  /** A control at the end of the row, outside the row's own touch target. */
  action?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  /** Defaults to true for a pressable row without `trailing` or `action`. */
  hasChevron?: boolean;
  /** Marks the row whose detail is open in a `SplitView`. */
  isSelected?: boolean;
  accessibilityLabel?: string;
}

export function ListItem({
  title,
  titleColor,
  subtitle,
  subtitleColor = 'textSecondary',
  icon,
  leading,
  value,
  trailing,
  action,
  onPress,
  onLongPress,
  hasChevron = Boolean(onPress) && !trailing && !action,
  isSelected = false,
  accessibilityLabel,
}: ListItemProps) {
  const content = (
    <>
      {icon ? <IconTile name={icon} /> : leading}
      <View style={styles.text}>
        <AppText variant="bodyLarge" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color={subtitleColor}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText align="right" style={styles.end}>
          {value}
        </AppText>
      ) : null}
      {trailing ? <View style={[styles.end, styles.trailing]}>{trailing}</View> : null}
      {hasChevron && <Icon name="chevron-forward" size={20} color="textSecondary" />}
    </>
  );

  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      {onPress ? (
        <AppPressable
          aria-label={accessibilityLabel}
          feedback="highlight"
          onPress={onPress}
          onLongPress={onLongPress}
          style={styles.content}
        >
          {content}
        </AppPressable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

export const rowLayout = {
  minHeight: sizes.row,
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.md,
  paddingHorizontal: spacing.lg,
  paddingVertical: spacing.sm,
} as const;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  selected: { backgroundColor: colors.surfaceMuted },
  content: { ...rowLayout, flex: 1 },
  text: { flex: 1 },
  end: { maxWidth: '60%' },
  trailing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
});
