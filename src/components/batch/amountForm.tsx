import { zodResolver } from '@hookform/resolvers/zod';
import {
  createAmountSchema,
  formatQuantity,
  getPartialContainerQuantity,
  parseDecimal,
  type Batch,
} from '@lidmark/domain';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { ChipGroup, decimalText, Field, FormQuantityField } from '../ui';

type AmountChoice = 'container' | 'all' | 'other';

interface AmountPreset {
  value: AmountChoice;
  label: string;
  quantity: number;
}

/** One container, when several remain, and then all that remains. */
function listAmountPresets(batch: Batch): AmountPreset[] {
  const createPreset = (value: AmountChoice, name: string, quantity: number) => ({
    value,
    label: `${name} (${formatQuantity(quantity, batch.unit)})`,
    quantity,
  });
  const containerQuantity = getPartialContainerQuantity(batch);
  const all = createPreset('all', 'All', batch.remaining);
  if (containerQuantity === null) return [all];
  return [createPreset('container', 'One container', containerQuantity), all];
}

/** The amount to take from `batch`: a preset, or a typed quantity. */
export function useAmountForm(batch: Batch, defaultChoice: AmountChoice) {
  const form = useForm({
    resolver: zodResolver(z.object({ amount: decimalText.pipe(createAmountSchema(batch)) })),
    defaultValues: { amount: '' },
  });
  const { control, handleSubmit, formState } = form;
  const [selectedChoice, setChoice] = useState(defaultChoice);
  const amountText = useWatch({ control, name: 'amount' });
  const presets = listAmountPresets(batch);
  // With one container left, "All" stands in for "One container".
  const preset =
    selectedChoice === 'other'
      ? undefined
      : (presets.find(({ value }) => value === selectedChoice) ?? presets[0]);

  return {
    batch,
    control,
    presets,
    choice: preset?.value ?? selectedChoice,
    setChoice,
    /** Not validated; `null` while the typed text is not a number. */
    quantity: preset?.quantity ?? parseDecimal(amountText),
    isDirty: formState.isDirty,
    /** Calls `onValid` with the amount, or shows the error under the field. */
    submitAmount: (onValid: (quantity: number) => Promise<void>) =>
      preset ? onValid(preset.quantity) : handleSubmit(({ amount }) => onValid(amount))(),
  };
}

interface AmountFieldProps {
  form: ReturnType<typeof useAmountForm>;
}

export function TypedAmountField({ form: { batch, control } }: AmountFieldProps) {
  return (
    <FormQuantityField
      control={control}
      name="amount"
      label="Amount"
      unit={batch.unit}
      max={batch.remaining}
    />
  );
}

export function AmountPicker({ form }: AmountFieldProps) {
  return (
    <>
      <Field label="How much?">
        <ChipGroup<AmountChoice>
          accessibilityLabel="How much?"
          options={[...form.presets, { value: 'other', label: 'Other amount' }]}
          value={form.choice}
          onChange={form.setChoice}
        />
      </Field>
      {form.choice === 'other' && <TypedAmountField form={form} />}
    </>
  );
}
