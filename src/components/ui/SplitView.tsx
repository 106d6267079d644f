import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing } from '../../theme';

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= sizes.wideBreakpoint;
}

/** Shows `list` beside `detail` in a wide window, and `list` alone otherwise. */
export function SplitView({ list, detail }: { list: ReactNode; detail: ReactNode }) {
  const isWide = useIsWideLayout();
  return (
    <View style={styles.split}>
      <View style={styles.pane}>{list}</View>
      {isWide && <View style={styles.pane}>{detail}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row', gap: spacing.xl },
  pane: { flex: 1, gap: spacing.md },
});
