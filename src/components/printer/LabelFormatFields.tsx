import {
  ALLERGENS,
  buildLabelLayout,
  DAY_MS,
  formatLabelSize,
  getInitials,
  LABEL_SIZES,
  type LabelContent,
  type LabelFormat,
} from '@lidmark/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useNow } from '../../hooks/useNow';
import { useSite, useUser } from '../../hooks/useSession';
import { LabelPreview } from '../label/LabelPreview';
import { ChipGroup, Field, FormDecimalField, FormField, NEXT_FIELD_PROPS } from '../ui';
import { printerFormSchema, type PrinterForm } from './printerForm';

const OTHER_SIZE_INDEX = -1;

const SIZE_OPTIONS = [
  ...LABEL_SIZES.map((size, index) => ({ value: index, label: formatLabelSize(size) })),
  { value: OTHER_SIZE_INDEX, label: 'Other size' },
];

const RESOLUTION_OPTIONS = [
  { value: 203, label: '203 dpi' },
  { value: 300, label: '300 dpi' },
] as const;

const formatFieldsSchema = printerFormSchema.omit({ host: true, port: true });

function ExampleLabel({ format }: { format: LabelFormat }) {
  const now = useNow();
  const content: LabelContent = {
    itemName: 'Example label',
    allergens: ['eggs', 'milk'],
    preparedAt: now,
    expiresAt: now + DAY_MS,
    initials: getInitials(useUser().displayName),
    labelCode: '0000000000',
    storage: 'chilled',
    source: 'prep',
    stage: null,
    zone: useSite(),
  };
  const fitsEveryAllergen = buildLabelLayout({ ...content, allergens: ALLERGENS }, format).fits;
  return (
    <Field
      label="How labels will look"
      hint={
        fitsEveryAllergen
          ? 'All 14 allergens fit on this size.'
          : 'Items with many allergens won’t fit on this size, and can’t be printed on it.'
      }
    >
      <LabelPreview content={content} format={format} />
    </Field>
  );
}

export function LabelFormatFields({
  form: { control, setFocus, setValue },
}: {
  form: PrinterForm;
}) {
  const values = useWatch({ control });
  const format = formatFieldsSchema.safeParse(values).data;
  const [sizeIndex, setSizeIndex] = useState(() =>
    LABEL_SIZES.findIndex(
      (size) =>
        size.labelWidthMm === format?.labelWidthMm && size.labelHeightMm === format.labelHeightMm,
    ),
  );

  function selectSize(index: number) {
    setSizeIndex(index);
    const size = LABEL_SIZES[index];
    if (!size) return;
    for (const name of ['labelWidthMm', 'labelHeightMm'] as const) {
      setValue(name, String(size[name]), { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <>
      <Field label="Label size">
        <ChipGroup
          accessibilityLabel="Label size"
          options={SIZE_OPTIONS}
          value={sizeIndex}
          onChange={selectSize}
        />
      </Field>
      {sizeIndex === OTHER_SIZE_INDEX && (
        <>
          <FormDecimalField
            control={control}
            name="labelWidthMm"
            label="Width"
            suffix="mm"
            {...NEXT_FIELD_PROPS}
            onSubmitEditing={() => setFocus('labelHeightMm')}
          />
          <FormDecimalField control={control} name="labelHeightMm" label="Height" suffix="mm" />
        </>
      )}
      <FormField control={control} name="dpi" label="Resolution">
        {({ value, onChange }) => (
          <ChipGroup
            accessibilityLabel="Resolution"
            options={RESOLUTION_OPTIONS}
            value={value}
            onChange={onChange}
          />
        )}
      </FormField>
      {format && <ExampleLabel format={format} />}
    </>
  );
}
