import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, sizes, spacing, typography } from '../../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

/** The average width of a character of the body font, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.5;

/** In order of preference. */
const ROW_LAYOUTS = [
  { variant: 'body', columnGap: spacing.lg },
  { variant: 'caption', columnGap: spacing.md },
] as const;

/** Returns the first layout in which `labels` fit on one row, or `undefined` if none does. */
function useRowLayout(labels: readonly string[]) {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const availableWidth = Math.min(windowWidth, sizes.contentMaxWidth) - 2 * spacing.lg;
  return ROW_LAYOUTS.find(({ variant, columnGap }) => {
    const characterWidth = typography[variant].fontSize * fontScale * CHARACTER_WIDTH_RATIO;
    const textWidth = labels.join('').length * characterWidth;
    return textWidth + (labels.length - 1) * columnGap <= availableWidth;
  });
}

interface SegmentTabsProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One row of tabs, or two equal columns when large text does not fit on one. */
export function SegmentTabs<Value extends string>({
  options,
  value,
  onChange,
}: SegmentTabsProps<Value>) {
  const rowLayout = useRowLayout(options.map(({ label }) => label));
  return (
    <View role="tablist" style={[styles.tabs, { columnGap: rowLayout?.columnGap }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, !rowLayout && styles.gridTab, isSelected && styles.selected]}
          >
            <AppText variant={rowLayout?.variant} color={isSelected ? 'text' : 'textSecondary'}>
              {option.label}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap' },
  tab: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2.5,
    borderBottomColor: colors.transparent,
  },
  gridTab: { flexGrow: 1, minWidth: '50%', borderBottomColor: colors.divider },
  selected: { borderBottomColor: colors.outline },
});
