import { zodResolver } from '@hookform/resolvers/zod';
import { authRoutes } from '@lidmark/domain';
import { useForm } from 'react-hook-form';
import { SubmitButton } from '../app/SubmitButton';
import { useServerSubmit } from '../app/useServerSubmit';
import { FormTextField, ScreenLayout } from '../ui';
import { EMAIL_INPUT_PROPS } from './inputProps';
import { IntroView } from './IntroView';

interface ResetRequestFormProps {
  initialEmail: string;
  onRequestCode: (email: string) => Promise<unknown>;
  onBack: () => void;
}

export function ResetRequestForm({ initialEmail, onRequestCode, onBack }: ResetRequestFormProps) {
  const form = useForm({
    resolver: zodResolver(authRoutes.requestPasswordReset.body),
    defaultValues: { email: initialEmail },
  });
  const submit = useServerSubmit(form, ({ email }) => onRequestCode(email));

  return (
    <ScreenLayout
      title="Forgot password"
      onBack={onBack}
      footer={<SubmitButton label="Send code" submit={submit} />}
    >
      <IntroView
        illustration="locked"
        message="We’ll e-mail you a code to choose a new password."
      />
      <FormTextField
        control={form.control}
        name="email"
        {...EMAIL_INPUT_PROPS}
        hint="Can’t get to your e-mail? Your manager can reset your password."
        autoComplete="username"
        enterKeyHint="send"
        onSubmitEditing={submit.submitForm}
      />
    </ScreenLayout>
  );
}
