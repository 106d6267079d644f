import { zodResolver } from '@hookform/resolvers/zod';
import { organizationFieldsSchema } from '@lidmark/domain';
import { useForm } from 'react-hook-form';
import { useAccountChange } from '../../hooks/useAccountChange';
import { useAccount } from '../../hooks/useSession';
import { showToast } from '../../utils/showToast';
import { SubmitButton } from '../app/SubmitButton';
import { useServerSubmit } from '../app/useServerSubmit';
import { FormSheet, FormTextField, NEXT_FIELD_PROPS } from '../ui';
import { pickDirtyFields } from './pickDirtyFields';

/** Mount it only while it is open, so that it starts from the saved values. */
export function OrganizationSheet({ onClose }: { onClose: () => void }) {
  const { name, licenceNumber } = useAccount().organization;
  const changeAccount = useAccountChange();
  const form = useForm({
    resolver: zodResolver(organizationFieldsSchema),
    defaultValues: { name, licenceNumber },
  });
  const { dirtyFields, isDirty } = form.formState;
  const submit = useServerSubmit(form, async (fields) => {
    await changeAccount('updateOrganization', { body: pickDirtyFields(fields, dirtyFields) });
    showToast({ message: 'Changes saved' });
    onClose();
  });

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      isDirty={isDirty}
      title="Business details"
      footer={<SubmitButton label="Save changes" submit={submit} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        autoCapitalize="words"
        {...NEXT_FIELD_PROPS}
        onSubmitEditing={() => form.setFocus('licenceNumber')}
      />
      <FormTextField
        control={form.control}
        name="licenceNumber"
        label="Licence number"
        hint="From your food business licence or registration."
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submit.submitForm}
      />
    </FormSheet>
  );
}
