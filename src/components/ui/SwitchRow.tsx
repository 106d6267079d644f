import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes } from '../../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { rowLayout } from './ListItem';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, because the system control alone is smaller than 48 points. */
export function SwitchRow({ title, subtitle, value, onChange, isDisabled }: SwitchRowProps) {
  return (
    <AppPressable
      role="switch"
      aria-label={title}
      accessibilityHint={subtitle}
      aria-checked={value}
      disabled={isDisabled}
      feedback="highlight"
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText variant="bodyLarge" color={isDisabled ? 'textSecondary' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={[styles.track, value && styles.trackOn, isDisabled && styles.disabled]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: rowLayout,
  text: { flex: 1 },
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: radius.pill,
    borderWidth: sizes.outline,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  trackOn: { backgroundColor: colors.primary, alignItems: 'flex-end' },
  thumb: {
    width: 18,
    height: 18,
    margin: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.textSecondary,
  },
  thumbOn: { width: 24, height: 24, margin: 0, backgroundColor: colors.surface },
  disabled: { opacity: 0.4 },
});
