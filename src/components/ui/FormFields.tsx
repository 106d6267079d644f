import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { Field, type FieldTextProps } from './Field';
import { QuantityField, type QuantityFieldProps } from './QuantityField';
import { DecimalField, PasswordField, TextField, type TextFieldProps } from './TextField';

// `control` is a prop because a sheet renders in a portal, outside any FormProvider.
export interface TextBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | null | undefined>;
}

type BoundProps<Props, Values extends FieldValues, Output> = TextBinding<Values, Output> &
  Omit<Props, 'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'>;

function useTextBinding<Values extends FieldValues, Output>(binding: TextBinding<Values, Output>) {
  const { field, fieldState } = useController(binding);
  return {
    ref: field.ref,
    value: String(field.value ?? ''),
    onChangeText: (text: string) => field.onChange(text),
    onBlur: field.onBlur,
    error: fieldState.error?.message,
  };
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<TextFieldProps, Values, Output>) {
  const binding = useTextBinding({ control, name });
  return <TextField {...props} {...binding} />;
}

export function FormPasswordField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<TextFieldProps, Values, Output>) {
  const binding = useTextBinding({ control, name });
  return <PasswordField {...props} {...binding} />;
}

export function FormDecimalField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<TextFieldProps, Values, Output>) {
  const binding = useTextBinding({ control, name });
  return <DecimalField {...props} {...binding} />;
}

export function FormQuantityField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<QuantityFieldProps, Values, Output>) {
  const binding = useTextBinding({ control, name });
  return <QuantityField {...props} {...binding} />;
}

interface FormFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
> extends Omit<FieldTextProps, 'error'> {
  control: Control<Values, unknown, Output>;
  name: Name;
  children: (input: {
    value: FieldPathValue<Values, Name>;
    onChange: (value: FieldPathValue<Values, Name>) => void;
  }) => ReactNode;
}

/** Binds a control without text input, such as chips or a picker, and frames it in a `Field`. */
export function FormField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  children,
  ...textProps
}: FormFieldProps<Values, Name, Output>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <Field {...textProps} ref={ref} error={fieldState.error?.message}>
      {children({ value, onChange })}
    </Field>
  );
}
