import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../theme';
import { useIsAnySheetPresented } from './sheetStack';

/**
 * Holds everything below the sheets, and hides it from screen readers while one is presented.
 * `aria-modal` cannot do that: `View` passes it to neither iOS nor Android.
 */
export function ScreenLayer({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const isCovered = useIsAnySheetPresented();
  return (
    <View
      aria-hidden={isCovered}
      // `aria-hidden` would otherwise toggle view flattening, which reparents the native stack.
      collapsable={false}
      style={[styles.layer, { paddingTop: insets.top }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, backgroundColor: colors.background },
});
