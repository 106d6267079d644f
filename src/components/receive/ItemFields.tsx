import {
  canConvertUnit,
  formatAllergens,
  listConvertibleUnits,
  STORAGE_NAMES,
  type Batch,
  type CatalogItem,
} from '@lidmark/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { ItemPickerSheet } from '../catalog/ItemPickerSheet';
import { FormField, FormQuantityField, ListGroup, ListItem, UnitRow } from '../ui';
import { buildItemValues } from './prefill';
import type { ReceiveFieldsProps } from './receiveSchema';

interface ItemFieldsProps extends ReceiveFieldsProps {
  /** Newest first. */
  deliveries: readonly Batch[];
  /** True for a shopping line, whose batch must be of the line's item. */
  isItemFixed: boolean;
}

function describeItem({ storage, allergens }: CatalogItem): string {
  const allergenText = allergens.length === 0 ? 'no allergens' : formatAllergens(allergens);
  return `${STORAGE_NAMES[storage]} · ${allergenText}`;
}

export function ItemFields({ form, deliveries, isItemFixed }: ItemFieldsProps) {
  const { control, setValue } = form;
  const [item, unit] = useWatch({ control, name: ['item', 'unit'] });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const units = item ? listConvertibleUnits(item.unit) : [];

  function handleSelect(selectedItem: CatalogItem) {
    setIsPickerOpen(false);
    setValue('item', selectedItem, { shouldDirty: true, shouldValidate: true });
    const hasEnteredQuantity = form.getFieldState('quantity').isDirty;
    if (hasEnteredQuantity && canConvertUnit(unit, selectedItem.unit)) return;
    const usualValues = buildItemValues(selectedItem, deliveries);
    setValue('unit', usualValues.unit);
    setValue('quantity', usualValues.quantity);
  }

  return (
    <>
      <FormField control={control} name="item">
        {() => (
          <ListGroup>
            <ListItem
              icon={item ? 'cube-outline' : 'search-outline'}
              title={item?.name ?? 'Choose an item'}
              subtitle={item ? describeItem(item) : 'From the catalog'}
              onPress={isItemFixed ? undefined : () => setIsPickerOpen(true)}
            />
            {item && (
              <FormQuantityField
                control={control}
                name="quantity"
                label="Quantity"
                unit={unit}
                layout="row"
              />
            )}
            {units.length > 1 && (
              <UnitRow
                units={units}
                value={unit}
                onChange={(value) => setValue('unit', value, { shouldDirty: true })}
              />
            )}
          </ListGroup>
        )}
      </FormField>
      <ItemPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={handleSelect}
      />
    </>
  );
}
