import { ALLERGEN_NAMES, type Allergen } from '@lidmark/domain';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing } from '../../theme';
import { AppText } from './AppText';

interface AllergenChipsProps {
  allergens: readonly Allergen[];
  /** Allergens to draw in the danger colours, such as those missing from a printed label. */
  highlighted?: readonly Allergen[];
  align?: 'flex-start' | 'flex-end';
}

export function AllergenChips({
  allergens,
  highlighted = [],
  align = 'flex-start',
}: AllergenChipsProps) {
  if (allergens.length === 0) return <AppText color="textSecondary">No allergens</AppText>;
  return (
    <View style={[styles.chips, { justifyContent: align }]}>
      {allergens.map((allergen) => {
        const isHighlighted = highlighted.includes(allergen);
        return (
          <View key={allergen} style={[styles.chip, isHighlighted && styles.highlighted]}>
            <AppText variant="captionStrong" color={isHighlighted ? 'danger' : 'text'}>
              {ALLERGEN_NAMES[allergen].name.toUpperCase()}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: 6 },
  chip: {
    paddingHorizontal: spacing.md,
    paddingVertical: 3,
    borderRadius: radius.pill,
    borderWidth: sizes.outline,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  highlighted: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
});
