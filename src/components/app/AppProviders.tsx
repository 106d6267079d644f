import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { AppRuntimeContext } from '../../hooks/useAppRuntime';
import { useLoadedRuntime } from '../../hooks/useLoadedRuntime';
import type { AppServices } from '../../services/AppServices';
import { fontAssets } from '../../theme';
import { CrashView } from './CrashView';

interface AppProvidersProps {
  services: AppServices;
  children: ReactNode;
}

/** Hides the splash screen once the fonts and the device's stored state have loaded. */
export function AppProviders({ services, children }: AppProvidersProps) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const { runtime, hasFailed, retryLoading } = useLoadedRuntime(services);

  // Without the bundled fonts the app still works, in the system font.
  const isReady = runtime !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady || hasFailed) SplashScreen.hide();
  }, [isReady, hasFailed]);

  if (hasFailed) return <CrashView onRetry={retryLoading} />;
  if (!isReady) return null;
  return <AppRuntimeContext value={runtime}>{children}</AppRuntimeContext>;
}
