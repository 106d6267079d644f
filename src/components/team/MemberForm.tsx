import { zodResolver } from '@hookform/resolvers/zod';
import { memberFormSchema, type MemberFields } from '@lidmark/domain';
import { useForm } from 'react-hook-form';
import { SubmitButton } from '../app/SubmitButton';
import { useServerSubmit } from '../app/useServerSubmit';
import { EMAIL_INPUT_PROPS } from '../auth/inputProps';
import {
  AppText,
  FormTextField,
  NEXT_FIELD_PROPS,
  ScreenLayout,
  useUnsavedChangesGuard,
} from '../ui';
import { AccessFields } from './AccessFields';

interface MemberFormProps<Result> {
  title: string;
  submitLabel: string;
  defaultValues: MemberFields;
  /** True when an administrator edits their own account. */
  isAccessLocked?: boolean;
  onSave: (fields: MemberFields) => Promise<Result>;
  onSaved: (result: Result) => void;
}

export function MemberForm<Result>({
  title,
  submitLabel,
  defaultValues,
  isAccessLocked = false,
  onSave,
  onSaved,
}: MemberFormProps<Result>) {
  const form = useForm({ resolver: zodResolver(memberFormSchema), defaultValues });
  const { discardSheet, allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);
  const submit = useServerSubmit(
    form,
    async (fields) => {
      const result = await onSave(fields);
      allowLeaving();
      onSaved(result);
    },
    { email_taken: 'email' },
  );

  return (
    <ScreenLayout title={title} footer={<SubmitButton label={submitLabel} submit={submit} />}>
      <FormTextField
        control={form.control}
        name="displayName"
        label="Name"
        hint="The initials go on every label they print."
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        {...NEXT_FIELD_PROPS}
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormTextField
        control={form.control}
        name="email"
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
        enterKeyHint="done"
      />
      {isAccessLocked ? (
        <AppText color="textSecondary">Only another administrator can change your role.</AppText>
      ) : (
        <AccessFields control={form.control} />
      )}
      {discardSheet}
    </ScreenLayout>
  );
}
