import { useEffect, useState } from 'react';
import type { AppServices } from '../services/AppServices';
import { loadAppRuntime, type AppRuntime } from '../stores/appRuntime';

/** Loads the device's stores and keeps them running while the caller is mounted. */
export function useLoadedRuntime(services: AppServices) {
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) loadAppRuntime(services).then(setRuntime, () => setHasFailed(true));
  }, [services, hasFailed]);

  useEffect(() => runtime?.start(), [runtime]);

  return { runtime, hasFailed, retryLoading: () => setHasFailed(false) };
}
