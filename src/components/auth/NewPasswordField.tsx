import { LIMITS } from '@lidmark/domain';
import type { FieldValues } from 'react-hook-form';
import { FormPasswordField, type TextBinding } from '../ui';

const { minPasswordLength, maxPasswordLength } = LIMITS;

/** The last field of its form, so the return key calls `onSubmit`. */
export function NewPasswordField<Values extends FieldValues, Output>({
  onSubmit,
  ...binding
}: TextBinding<Values, Output> & { onSubmit: () => void }) {
  return (
    <FormPasswordField
      {...binding}
      label="New password"
      hint={`At least ${minPasswordLength} characters. A few words together work well.`}
      autoComplete="new-password"
      passwordRules={`minlength: ${minPasswordLength}; maxlength: ${maxPasswordLength};`}
      onSubmitEditing={onSubmit}
    />
  );
}
