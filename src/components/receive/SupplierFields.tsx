import { listSuppliers, suggestSuppliers, type Batch } from '@lidmark/domain';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { ChipGroup, FormTextField, NEXT_FIELD_PROPS } from '../ui';
import type { ReceiveFieldsProps } from './receiveSchema';

const MAX_SUGGESTION_COUNT = 8;

export function SupplierFields({
  form: { control, setFocus, setValue },
  deliveries,
}: ReceiveFieldsProps & { deliveries: readonly Batch[] }) {
  const [item, supplierName] = useWatch({ control, name: ['item', 'supplierName'] });
  const itemId = item?.id;
  const suppliers = useMemo(() => listSuppliers(deliveries, itemId), [deliveries, itemId]);
  const suggestions = suggestSuppliers(suppliers, supplierName).slice(0, MAX_SUGGESTION_COUNT);

  return (
    <>
      <FormTextField
        control={control}
        name="supplierName"
        label="Supplier"
        placeholder="Optional"
        autoCapitalize="words"
        autoCorrect={false}
        {...NEXT_FIELD_PROPS}
        onSubmitEditing={() => setFocus('supplierCode')}
      />
      {suggestions.length > 0 && (
        <ChipGroup
          accessibilityLabel="Earlier suppliers"
          isScrollable
          options={suggestions.map((name) => ({ value: name, label: name }))}
          value={supplierName}
          onChange={(name) =>
            setValue('supplierName', name, { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
      <FormTextField
        control={control}
        name="supplierCode"
        label="Supplier batch code"
        placeholder="Optional, for tracing a recall"
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}
