import { createContext, use } from 'react';
import type { AppServices } from '../services/AppServices';
import type { AppRuntime } from '../stores/appRuntime';

export const AppRuntimeContext = createContext<AppRuntime | null>(null);

export function useAppRuntime(): AppRuntime {
  const runtime = use(AppRuntimeContext);
  if (!runtime) throw new Error('useAppRuntime requires an AppProviders ancestor');
  return runtime;
}

export function useServices(): AppServices {
  return useAppRuntime().services;
}
