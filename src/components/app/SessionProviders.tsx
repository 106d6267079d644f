import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { focusManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useServices } from '../../hooks/useAppRuntime';
import { SessionContext, type Session } from '../../hooks/useSession';
import { ScreenLayer } from '../ui';

function createQueryClient(): QueryClient {
  // A request is always tried, since the network monitor is only a hint; screens offer Retry.
  return new QueryClient({
    defaultOptions: {
      queries: { retry: false, networkMode: 'always', gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

interface SessionProvidersProps {
  session: Session;
  children: ReactNode;
}

/** Sheets render at their provider, so it sits below every context that they read. */
export function SessionProviders({ session, children }: SessionProvidersProps) {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);

  // On its own, React Query detects a return to the app only in a browser.
  const { lifecycle } = useServices();
  useEffect(
    () => lifecycle.subscribe((isForeground) => focusManager.setFocused(isForeground)),
    [lifecycle],
  );

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>
        <BottomSheetModalProvider>
          <ScreenLayer>{children}</ScreenLayer>
        </BottomSheetModalProvider>
      </QueryClientProvider>
    </SessionContext>
  );
}
