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

/** Keeps the splash screen up until the fonts and the device's stored state have loaded. */
export function AppProviders({ services, children }: AppProvidersProps) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const { runtime, hasFailed, retryLoading } = useLoadedRuntime(services);

  // When loading succeeds, expo-router hides the splash screen with its first route.
  useEffect(() => {
    if (hasFailed) SplashScreen.hide();
  }, [hasFailed]);

  if (hasFailed) return <CrashView onRetry={retryLoading} />;
  if (!runtime || !(areFontsLoaded || fontError)) return null;
  return <AppRuntimeContext value={runtime}>{children}</AppRuntimeContext>;
}
