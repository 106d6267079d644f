import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { rowLayout } from './ListItem';

/** The drawn box only: the enclosing pressable carries the role and state. */
export function CheckboxMark({ isChecked }: { isChecked: boolean }) {
  return (
    <View style={[styles.box, isChecked && styles.boxChecked]}>
      {isChecked && <Icon name="checkmark" size={18} color="textInverse" />}
    </View>
  );
}

interface CheckboxRowProps {
  title: string;
  subtitle?: string;
  /** Text at the end of the row, such as a quantity. */
  value?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  /** Pass false when checking selects the row instead of completing it. */
  hasStrikethrough?: boolean;
  isDisabled?: boolean;
  /** A control at the end of the row, outside the checkbox's touch target. */
  action?: ReactNode;
}

export function CheckboxRow({
  title,
  subtitle,
  value,
  isChecked,
  onChange,
  hasStrikethrough = true,
  isDisabled,
  action,
}: CheckboxRowProps) {
  const isStruck = isChecked && hasStrikethrough;
  return (
    <View style={styles.row}>
      <AppPressable
        role="checkbox"
        aria-checked={isChecked}
        disabled={isDisabled}
        feedback="highlight"
        onPress={() => onChange(!isChecked)}
        style={styles.content}
      >
        <CheckboxMark isChecked={isChecked} />
        <View style={styles.text}>
          <AppText variant="bodyLarge" style={isStruck && styles.struck}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <AppText color="textSecondary" style={isStruck && styles.struck}>
            {value}
          </AppText>
        ) : null}
      </AppPressable>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { ...rowLayout, flex: 1 },
  text: { flex: 1 },
  struck: { textDecorationLine: 'line-through', color: colors.textSecondary },
  action: { paddingRight: spacing.sm },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: sizes.outline,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  boxChecked: { backgroundColor: colors.primary },
});
