import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SessionContext, type Session } from '../../hooks/useSession';
import { colors } from '../../theme';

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
  const insets = useSafeAreaInsets();
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>
        <BottomSheetModalProvider>
          <View style={[styles.content, { paddingTop: insets.top }]}>{children}</View>
        </BottomSheetModalProvider>
      </QueryClientProvider>
    </SessionContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, backgroundColor: colors.background },
});
