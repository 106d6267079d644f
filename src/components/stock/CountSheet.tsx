import { zodResolver } from '@hookform/resolvers/zod';
import {
  countedQuantitySchema,
  formatLabelCode,
  formatQuantity,
  parseDecimal,
  roundQuantity,
  type Batch,
} from '@lidmark/domain';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { AppText, Button, ChipGroup, decimalText, FormQuantityField, FormSheet } from '../ui';

const formSchema = z.object({ remaining: decimalText.pipe(countedQuantitySchema) });

const SHARES = [
  { label: 'None', share: 0 },
  { label: '¼', share: 0.25 },
  { label: '½', share: 0.5 },
  { label: '¾', share: 0.75 },
  { label: 'Full', share: 1 },
];

function describeCount(batch: Batch, remaining: number | null): string | undefined {
  if (remaining === 0) return 'This closes the batch as used. It can’t be undone.';
  if (remaining === null || remaining <= batch.quantity) return undefined;
  return `That’s more than the ${formatQuantity(batch.quantity, batch.unit)} it started with.`;
}

interface CountSheetProps {
  batch: Batch;
  onCount: (batchId: string, remaining: number) => Promise<boolean>;
  onClose: () => void;
}

export function CountSheet({ batch, onCount, onClose }: CountSheetProps) {
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { remaining: String(batch.remaining) },
  });
  const remaining = parseDecimal(useWatch({ control, name: 'remaining' }));

  const handleSave = handleSubmit(async (values) => {
    if (await onCount(batch.id, values.remaining)) onClose();
  });

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      isDirty={formState.isDirty}
      title={batch.itemNameSnapshot}
      footer={<Button label="Save count" onPress={handleSave} />}
    >
      <AppText color="textSecondary" align="center">
        {`${formatLabelCode(batch.labelCode)} · started as ${formatQuantity(batch.quantity, batch.unit)}`}
      </AppText>
      <FormQuantityField
        control={control}
        name="remaining"
        label="What’s left"
        unit={batch.unit}
        hint={describeCount(batch, remaining)}
        isZeroAllowed
      />
      <ChipGroup
        accessibilityLabel="Share of the batch that is left"
        options={SHARES.map(({ label, share }) => ({
          label,
          value: roundQuantity(batch.quantity * share),
        }))}
        value={remaining}
        onChange={(value) =>
          setValue('remaining', String(value), { shouldDirty: true, shouldValidate: true })
        }
      />
    </FormSheet>
  );
}
