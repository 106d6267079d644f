import { zodResolver } from '@hookform/resolvers/zod';
import { lineFieldsSchema, UNIT_NAMES, UNITS, type LineFields } from '@lidmark/domain';
import { useForm, useWatch } from 'react-hook-form';
import {
  ChipGroup,
  decimalText,
  FormField,
  FormQuantityField,
  FormTextField,
  optionalDecimalText,
} from '../ui';

const UNIT_OPTIONS = UNITS.map((unit) => ({ value: unit, label: UNIT_NAMES[unit] }));

const formSchema = lineFieldsSchema.extend({
  qty: decimalText.pipe(lineFieldsSchema.shape.qty),
  purchasedQty: optionalDecimalText.pipe(lineFieldsSchema.shape.purchasedQty),
  price: optionalDecimalText.pipe(lineFieldsSchema.shape.price),
});

type InitialFields = Pick<LineFields, 'name' | 'qty' | 'unit'> & Partial<LineFields>;

export function useLineForm({ name, qty, unit, purchasedQty, price }: InitialFields) {
  return useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      name,
      unit,
      qty: String(qty),
      purchasedQty: String(purchasedQty ?? ''),
      price: String(price ?? ''),
    },
  });
}

interface LineFormFieldsProps {
  control: ReturnType<typeof useLineForm>['control'];
  /** A catalog line takes its name and unit from its item. */
  isFreeText: boolean;
}

export function LineFormFields({ control, isFreeText }: LineFormFieldsProps) {
  const unit = useWatch({ control, name: 'unit' });
  return (
    <>
      {isFreeText && <FormTextField control={control} name="name" label="Name" />}
      <FormQuantityField control={control} name="qty" label="Quantity to buy" unit={unit} />
      {isFreeText && (
        <FormField control={control} name="unit" label="Unit">
          {(input) => <ChipGroup accessibilityLabel="Unit" options={UNIT_OPTIONS} {...input} />}
        </FormField>
      )}
    </>
  );
}
