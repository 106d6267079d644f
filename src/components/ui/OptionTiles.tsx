import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { outlinedSurface } from './Card';
import { Icon, type IconName } from './Icon';

interface OptionTilesProps<Value> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string; icon: IconName; detail?: string }[];
  /** With a `value` (`null` for none yet) the tiles are radio buttons; without, plain buttons. */
  value?: Value | null;
  onSelect: (value: Value) => void;
}

export function OptionTiles<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onSelect,
}: OptionTilesProps<Value>) {
  const isChoice = value !== undefined;
  // Four tiles form two rows of two instead of three and one.
  const flexBasis = options.length === 4 ? '40%' : '28%';
  return (
    <View
      role={isChoice ? 'radiogroup' : 'group'}
      aria-label={accessibilityLabel}
      style={styles.tiles}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'textInverse' : 'text';
        return (
          <AppPressable
            key={option.value}
            role={isChoice ? 'radio' : 'button'}
            aria-checked={isChoice ? isSelected : undefined}
            onPress={() => onSelect(option.value)}
            style={[styles.tile, { flexBasis }, isSelected && styles.selected]}
          >
            <Icon name={option.icon} size={26} color={color} />
            <AppText variant="subheading" color={color} align="center" maxFontSizeMultiplier={1.3}>
              {option.label}
            </AppText>
            {option.detail ? (
              <AppText
                variant="caption"
                color={isSelected ? color : 'textSecondary'}
                align="center"
              >
                {option.detail}
              </AppText>
            ) : null}
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    ...outlinedSurface,
    flexGrow: 1,
    minHeight: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  selected: { backgroundColor: colors.primary },
});
