import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ResetCodeForm } from '../../src/components/auth/ResetCodeForm';
import { ResetRequestForm } from '../../src/components/auth/ResetRequestForm';
import { useServices } from '../../src/hooks/useAppRuntime';

function returnToSignIn() {
  router.dismissTo('/sign-in');
}

export default function ForgotPasswordScreen() {
  const params = useLocalSearchParams<{ email?: string }>();
  const { api } = useServices();
  const [email, setEmail] = useState(params.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  async function handleRequestCode(address: string) {
    await api.callRoute('requestPasswordReset', { body: { email: address } });
    setEmail(address);
    setIsCodeSent(true);
  }

  return isCodeSent ? (
    <ResetCodeForm
      email={email}
      onRequestCode={handleRequestCode}
      onSignInFailed={returnToSignIn}
      onBack={() => setIsCodeSent(false)}
    />
  ) : (
    <ResetRequestForm
      initialEmail={email}
      onRequestCode={handleRequestCode}
      onBack={returnToSignIn}
    />
  );
}
