import {
  STORAGE_NAMES,
  STORAGE_TYPES,
  UNIT_NAMES,
  UNITS,
  type ItemFields,
  type ShelfLifeUnit,
  type StorageType,
  type Unit,
} from '@lidmark/domain';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import {
  AllergenPicker,
  ChipGroup,
  DecimalField,
  FormField,
  OptionTiles,
  type IconName,
} from '../ui';
import type { ItemFormValues } from './itemForm';

export type ItemFormControl = Control<ItemFormValues, unknown, ItemFields>;

interface ControlProps {
  control: ItemFormControl;
}

export const STORAGE_ICONS: Record<StorageType, IconName> = {
  ambient: 'file-tray-stacked-outline',
  chilled: 'thermometer-outline',
  frozen: 'snow-outline',
};

interface ShelfLifeFieldProps extends ControlProps {
  name: Extract<keyof ItemFormValues, `${string}LifeMinutes`>;
  label: string;
}

export function ShelfLifeField({ control, name, label }: ShelfLifeFieldProps) {
  const { field, fieldState } = useController({ control, name });
  // Minutes are offered only for an item that has them already, as an imported one can.
  const [units] = useState<ShelfLifeUnit[]>(
    field.value.unit === 'minutes' ? ['minutes', 'hours', 'days'] : ['hours', 'days'],
  );
  return (
    <DecimalField
      ref={field.ref}
      label={label}
      placeholder={name === 'shelfLifeMinutes' ? 'How many' : 'Not set'}
      error={fieldState.error?.message}
      value={field.value.amount}
      onChangeText={(amount) => field.onChange({ ...field.value, amount })}
      onBlur={field.onBlur}
      action={
        <View style={styles.units}>
          <ChipGroup
            accessibilityLabel={`${label} unit`}
            options={units.map((value) => ({ value, label: value }))}
            value={field.value.unit}
            onChange={(unit) => field.onChange({ ...field.value, unit })}
          />
        </View>
      }
    />
  );
}

export function AllergensField({ control }: ControlProps) {
  return (
    <FormField control={control} name="allergens" label="Allergens">
      {({ value, onChange }) => <AllergenPicker value={value} onChange={onChange} />}
    </FormField>
  );
}

export function StorageField({ control }: ControlProps) {
  return (
    <FormField control={control} name="storage" label="Storage">
      {({ value, onChange }) => (
        <OptionTiles
          accessibilityLabel="Storage"
          options={STORAGE_TYPES.map((type) => ({
            value: type,
            label: STORAGE_NAMES[type],
            icon: STORAGE_ICONS[type],
          }))}
          value={value}
          onSelect={onChange}
        />
      )}
    </FormField>
  );
}

interface UnitFieldProps extends ControlProps {
  units?: readonly Unit[];
  hint?: string;
  /** Called before the form's value changes. */
  onUnitChange?: (from: Unit, to: Unit) => void;
}

export function UnitField({ control, units = UNITS, hint, onUnitChange }: UnitFieldProps) {
  return (
    <FormField control={control} name="unit" label="Unit" hint={hint}>
      {({ value, onChange }) => (
        <ChipGroup
          accessibilityLabel="Unit"
          options={units.map((unit) => ({ value: unit, label: UNIT_NAMES[unit] }))}
          value={value}
          onChange={(unit) => {
            onUnitChange?.(value, unit);
            onChange(unit);
          }}
        />
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({ units: { padding: spacing.xs, paddingRight: spacing.sm } });
