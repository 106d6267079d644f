import { FormPasswordField, NEXT_FIELD_PROPS } from '../ui';
import { NEW_PASSWORD_INPUT_PROPS } from './inputProps';
import type { usePasswordChangeForm } from './usePasswordChangeForm';

interface PasswordChangeFieldsProps extends ReturnType<typeof usePasswordChangeForm> {
  currentPasswordLabel: string;
}

export function PasswordChangeFields({
  form,
  submit,
  currentPasswordLabel,
}: PasswordChangeFieldsProps) {
  return (
    <>
      <FormPasswordField
        control={form.control}
        name="currentPassword"
        label={currentPasswordLabel}
        {...NEXT_FIELD_PROPS}
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormPasswordField
        control={form.control}
        name="newPassword"
        {...NEW_PASSWORD_INPUT_PROPS}
        onSubmitEditing={submit.submitForm}
      />
    </>
  );
}
