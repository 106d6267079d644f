import { zodResolver } from '@hookform/resolvers/zod';
import { profileSchema } from '@lidmark/domain';
import { useForm } from 'react-hook-form';
import { useAccountChange } from '../../hooks/useAccountChange';
import { useUser } from '../../hooks/useSession';
import { showToast } from '../../utils/showToast';
import { SubmitButton } from '../app/SubmitButton';
import { useServerSubmit } from '../app/useServerSubmit';
import { FormSheet, FormTextField } from '../ui';

const nameFormSchema = profileSchema.pick({ displayName: true });

/** Mount it only while it is open, so that it starts from the saved name. */
export function NameSheet({ onClose }: { onClose: () => void }) {
  const { displayName } = useUser();
  const changeAccount = useAccountChange();
  const form = useForm({ resolver: zodResolver(nameFormSchema), defaultValues: { displayName } });
  const submit = useServerSubmit(form, async (body) => {
    await changeAccount('updateProfile', { body });
    showToast({ message: 'Name saved' });
    onClose();
  });

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      isDirty={form.formState.isDirty}
      title="Your name"
      footer={<SubmitButton label="Save name" submit={submit} />}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label="Name"
        hint="It shows on your records, and its initials go on your labels."
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={submit.submitForm}
      />
    </FormSheet>
  );
}
