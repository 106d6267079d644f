import {
  ALLERGEN_NAMES,
  ALLERGENS,
  mergeAllergens,
  subtractAllergens,
  type Allergen,
} from '@lidmark/domain';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radius, sizes, spacing } from '../../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { outlinedSurface } from './Card';
import { CheckboxMark } from './CheckboxRow';

const MIN_OPTION_WIDTH = 136;

interface AllergenOptionProps {
  name: string;
  legalName?: string;
  isChecked: boolean;
  onPress: () => void;
}

function AllergenOption({ name, legalName = name, isChecked, onPress }: AllergenOptionProps) {
  const { fontScale } = useWindowDimensions();
  const detail = legalName === name ? undefined : legalName;
  return (
    <AppPressable
      role="checkbox"
      aria-label={name}
      accessibilityHint={detail}
      aria-checked={isChecked}
      onPress={onPress}
      style={[
        styles.option,
        { minWidth: MIN_OPTION_WIDTH * fontScale },
        isChecked && styles.checked,
      ]}
    >
      <CheckboxMark isChecked={isChecked} />
      <View style={styles.text}>
        <AppText>{name}</AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="textSecondary" style={styles.detail}>
            {detail}
          </AppText>
        )}
      </View>
    </AppPressable>
  );
}

interface AllergenPickerProps {
  /** `null` is unanswered; an empty list is the explicit answer "No allergens". */
  value: readonly Allergen[] | null;
  onChange: (value: Allergen[] | null) => void;
}

export function AllergenPicker({ value, onChange }: AllergenPickerProps) {
  const selected = value ?? [];
  const hasNoAllergens = value?.length === 0;

  function toggleAllergen(allergen: Allergen) {
    const toggled = selected.includes(allergen)
      ? subtractAllergens(selected, [allergen])
      : mergeAllergens(selected, [allergen]);
    // Clearing the last allergen must not declare the food free of allergens.
    onChange(toggled.length > 0 ? toggled : null);
  }

  return (
    <View role="group" aria-label="Allergens" style={styles.picker}>
      <View style={styles.options}>
        <AllergenOption
          name="No allergens"
          isChecked={hasNoAllergens}
          onPress={() => onChange(hasNoAllergens ? null : [])}
        />
      </View>
      <View style={styles.options}>
        {ALLERGENS.map((allergen) => (
          <AllergenOption
            key={allergen}
            {...ALLERGEN_NAMES[allergen]}
            isChecked={selected.includes(allergen)}
            onPress={() => toggleAllergen(allergen)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    ...outlinedSurface,
    borderRadius: radius.field,
    borderColor: colors.divider,
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
  },
  checked: { borderColor: colors.outline, backgroundColor: colors.warningTint },
  text: { flex: 1 },
  detail: { lineHeight: 16 },
});
