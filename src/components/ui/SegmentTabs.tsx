import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

interface SegmentTabsProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentTabs<Value extends string>({
  options,
  value,
  onChange,
}: SegmentTabsProps<Value>) {
  return (
    <View role="tablist" style={styles.tabs}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <AppText color={isSelected ? 'text' : 'textSecondary'}>{option.label}</AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // Wrapping keeps every tab visible on a narrow phone and with large text.
  tabs: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  tab: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2.5,
    borderBottomColor: colors.transparent,
  },
  selected: { borderBottomColor: colors.outline },
});
