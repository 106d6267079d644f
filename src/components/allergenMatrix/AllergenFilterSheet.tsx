import {
  ALLERGEN_NAMES,
  ALLERGENS,
  formatCount,
  mergeAllergens,
  type Allergen,
} from '@lidmark/domain';
import { Button, FormSheet, MultiChipGroup } from '../ui';

const OPTIONS = ALLERGENS.map((value) => ({ value, label: ALLERGEN_NAMES[value].name }));

interface AllergenFilterSheetProps {
  isOpen: boolean;
  avoided: readonly Allergen[];
  /** How many items list none of `avoided`. */
  itemCount: number;
  onChange: (avoided: Allergen[]) => void;
  onClose: () => void;
}

export function AllergenFilterSheet({
  isOpen,
  avoided,
  itemCount,
  onChange,
  onClose,
}: AllergenFilterSheetProps) {
  return (
    <FormSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Guest can’t have"
      footer={<Button label={`Show ${formatCount(itemCount, 'item')}`} onPress={onClose} />}
    >
      <MultiChipGroup
        accessibilityLabel="Allergens to avoid"
        options={OPTIONS}
        values={avoided}
        onChange={(allergens) => onChange(mergeAllergens(allergens))}
      />
    </FormSheet>
  );
}
