import { SubmitButton } from '../../../src/components/app/SubmitButton';
import { PasswordChangeFields } from '../../../src/components/auth/PasswordChangeFields';
import { usePasswordChangeForm } from '../../../src/components/auth/usePasswordChangeForm';
import {
  AppText,
  ScreenLayout,
  useLeaveScreen,
  useUnsavedChangesGuard,
} from '../../../src/components/ui';

export default function ChangePasswordScreen() {
  const { form, submit } = usePasswordChangeForm(handleChanged);
  const { discardSheet, allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);
  const leaveScreen = useLeaveScreen();

  function handleChanged() {
    allowLeaving();
    leaveScreen();
  }

  return (
    <ScreenLayout
      title="Change password"
      footer={<SubmitButton label="Save password" submit={submit} />}
    >
      <AppText color="textSecondary">
        You stay signed in here, and are signed out on every other device.
      </AppText>
      <PasswordChangeFields form={form} submit={submit} currentPasswordLabel="Current password" />
      {discardSheet}
    </ScreenLayout>
  );
}
