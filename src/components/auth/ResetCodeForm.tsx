import { zodResolver } from '@hookform/resolvers/zod';
import { authRoutes } from '@lidmark/domain';
import { useForm } from 'react-hook-form';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { runAction } from '../../utils/runAction';
import { showToast } from '../../utils/showToast';
import { SubmitButton } from '../app/SubmitButton';
import { useServerSubmit } from '../app/useServerSubmit';
import {
  AlertBanner,
  Button,
  FormTextField,
  NEXT_FIELD_PROPS,
  ScreenLayout,
  useHardwareBack,
} from '../ui';
import { NewPasswordField } from './NewPasswordField';

interface ResetCodeFormProps {
  email: string;
  onRequestCode: (email: string) => Promise<unknown>;
  /** Called when the password was changed but signing in with it failed. */
  onSignInFailed: () => void;
  onBack: () => void;
}

export function ResetCodeForm({
  email,
  onRequestCode,
  onSignInFailed,
  onBack,
}: ResetCodeFormProps) {
  const { services, session } = useAppRuntime();
  const form = useForm({
    resolver: zodResolver(authRoutes.resetPassword.body),
    defaultValues: { email, code: '', newPassword: '' },
  });
  const submit = useServerSubmit(
    form,
    async (body) => {
      await services.api.callRoute('resetPassword', { body });
      showToast({ message: 'Password changed' });
      // The code is used up by now, so a failure must not lead to a second submit of this form.
      await session.getState().signIn({ email, password: body.newPassword }).catch(onSignInFailed);
    },
    { invalid_reset_code: 'code' },
  );
  useHardwareBack(onBack);

  async function handleResend() {
    if (await runAction(() => onRequestCode(email))) {
      showToast({ message: 'Use the code in the newest e-mail' });
    }
  }

  return (
    <ScreenLayout
      title="Forgot password"
      onBack={onBack}
      footer={<SubmitButton label="Save and sign in" submit={submit} />}
    >
      <AlertBanner
        tone="neutral"
        icon="mail-outline"
        title="Check your e-mail"
        message={`If ${email} has an account, a code is on its way. It works for 15 minutes.`}
      />
      <FormTextField
        control={form.control}
        name="code"
        label="Code"
        hint="The 8 digits in the e-mail"
        inputMode="numeric"
        autoComplete="one-time-code"
        {...NEXT_FIELD_PROPS}
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField control={form.control} name="newPassword" onSubmit={submit.submitForm} />
      <Button label="Send a new code" variant="text" onPress={handleResend} />
    </ScreenLayout>
  );
}
