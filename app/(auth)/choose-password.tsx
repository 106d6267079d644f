import { SubmitButton } from '../../src/components/app/SubmitButton';
import { IntroView } from '../../src/components/auth/IntroView';
import { PasswordChangeFields } from '../../src/components/auth/PasswordChangeFields';
import { usePasswordChangeForm } from '../../src/components/auth/usePasswordChangeForm';
import { SignOutButton } from '../../src/components/settings/SignOutButton';
import { ScreenLayout } from '../../src/components/ui';
import { useUser } from '../../src/hooks/useSession';

export default function ChoosePasswordScreen() {
  const user = useUser();
  const { form, submit } = usePasswordChangeForm();

  return (
    <ScreenLayout
      variant="root"
      title="Change password"
      subtitle={user.email}
      footer={<SubmitButton label="Save password" submit={submit} />}
    >
      <IntroView
        illustration="locked"
        message={`Welcome, ${user.displayName}. Choose a password that only you know before you start.`}
      />
      <PasswordChangeFields form={form} submit={submit} currentPasswordLabel="Temporary password" />
      <SignOutButton variant="text" />
    </ScreenLayout>
  );
}
