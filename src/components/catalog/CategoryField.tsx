import { suggestCategories } from '@lidmark/domain';
import { useController } from 'react-hook-form';
import { useCatalogIndex } from '../../hooks/useCatalogSearch';
import { ChipGroup, FormTextField } from '../ui';
import type { ItemFormControl } from './ItemFormFields';

export function CategoryField({ control }: { control: ItemFormControl }) {
  const { field } = useController({ control, name: 'category' });
  const suggestions = suggestCategories(useCatalogIndex(), field.value);
  return (
    <>
      <FormTextField control={control} name="category" label="Category" placeholder="Optional" />
      {suggestions.length > 0 && (
        <ChipGroup
          accessibilityLabel="Suggested categories"
          isScrollable
          options={suggestions.map((category) => ({ value: category, label: category }))}
          value={field.value}
          onChange={(category) => field.onChange(category === field.value ? '' : category)}
        />
      )}
    </>
  );
}
