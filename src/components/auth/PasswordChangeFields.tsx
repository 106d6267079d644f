import { FormPasswordField, NEXT_FIELD_PROPS } from '../ui';
import { NewPasswordField } from './NewPasswordField';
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
      <NewPasswordField control={form.control} name="newPassword" onSubmit={submit.submitForm} />
    </>
  );
}
