import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '../../theme';

/** Returns a pull-to-refresh control that spins until the promise of `onRefresh` settles. */
export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const handleRefresh = () => {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.text}
      colors={[colors.text]}
    />
  );
}
