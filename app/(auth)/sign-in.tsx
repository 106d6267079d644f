import { zodResolver } from '@hookform/resolvers/zod';
import { credentialsSchema } from '@lidmark/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { use } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useServerSubmit } from '../../src/components/app/useServerSubmit';
import { BrandHeader } from '../../src/components/auth/BrandHeader';
import { EMAIL_INPUT_PROPS } from '../../src/components/auth/inputProps';
import {
  AlertBanner,
  AppText,
  Button,
  FormPasswordField,
  FormTextField,
  NEXT_FIELD_PROPS,
  ScreenLayout,
} from '../../src/components/ui';
import { useAppRuntime } from '../../src/hooks/useAppRuntime';
import { SessionContext } from '../../src/hooks/useSession';
import { describeErrorCode } from '../../src/utils/describeError';

export default function SignInScreen() {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { session } = useAppRuntime();
  const isLocked = use(SessionContext).phase === 'locked';
  const endReason = useStore(session, (state) => state.endReason);
  const form = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email, password: '' },
  });
  const { submitForm, isSubmitting, submitError } = useServerSubmit(form, (credentials) =>
    session.getState().signIn(credentials),
  );
  const notice = submitError ?? (endReason && describeErrorCode(endReason));

  function handleForgotPassword() {
    router.navigate({ pathname: '/forgot-password', params: { email: form.getValues('email') } });
  }

  return (
    <ScreenLayout
      variant={isLocked ? 'stack' : 'root'}
      onBack={() => router.dismissTo('/switch-user')}
      footer={<Button label="Sign in" isBusy={isSubmitting} onPress={submitForm} />}
    >
      <BrandHeader />
      {notice ? <AlertBanner title={notice} /> : null}
      <FormTextField
        control={form.control}
        name="email"
        {...EMAIL_INPUT_PROPS}
        {...NEXT_FIELD_PROPS}
        autoComplete="username"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormPasswordField
        control={form.control}
        name="password"
        label="Password"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <Button label="Forgot password?" variant="text" onPress={handleForgotPassword} />
      <View style={styles.note}>
        <AppText variant="caption" color="textSecondary" align="center">
          Your manager sets up your account.
        </AppText>
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  note: { flexGrow: 1, justifyContent: 'flex-end' },
});
