import { Stack, type ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { CrashView } from '../src/components/app/CrashView';
import { SessionProviders } from '../src/components/app/SessionProviders';
import { STACK_OPTIONS } from '../src/components/app/stackOptions';
import { DeviceActivity } from '../src/components/sharedDevice/DeviceActivity';
import { ToastHost } from '../src/components/ui';
import { useSessionFromStores } from '../src/hooks/useSession';

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return <CrashView onRetry={retry} />;
}

export default function RootLayout() {
  const session = useSessionFromStores();
  const { phase } = session;
  const userId = 'account' in session ? session.account.user.id : '';

  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <StatusBar style="dark" />
        <DeviceActivity>
          {/* The key drops every screen, sheet and cached query of the previous account. */}
          <SessionProviders key={`${phase}/${userId}`} session={session}>
            <Stack screenOptions={STACK_OPTIONS}>
              <Stack.Protected guard={phase === 'ready'}>
                <Stack.Screen name="(app)" />
                <Stack.Screen name="+not-found" />
              </Stack.Protected>
              <Stack.Protected guard={phase === 'locked'}>
                <Stack.Screen name="(auth)/switch-user" />
              </Stack.Protected>
              <Stack.Protected guard={phase === 'signedOut' || phase === 'locked'}>
                <Stack.Screen name="(auth)/sign-in" />
                <Stack.Screen name="(auth)/forgot-password" />
              </Stack.Protected>
              <Stack.Protected guard={phase === 'passwordChange'}>
                <Stack.Screen name="(auth)/choose-password" />
              </Stack.Protected>
              <Stack.Protected guard={phase === 'pinSetup'}>
                <Stack.Screen name="(auth)/choose-pin" />
              </Stack.Protected>
              <Stack.Protected guard={phase === 'firstSync'}>
                <Stack.Screen name="(auth)/first-sync" />
              </Stack.Protected>
            </Stack>
          </SessionProviders>
        </DeviceActivity>
        <ToastHost />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
