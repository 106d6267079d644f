import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { spacing } from '../../theme';
import { AppText, ProgressBar } from '../ui';

/** Renders nothing unless labels are being sent. */
export function PrintProgress() {
  const progress = useStore(useAppRuntime().print, (state) => state.progress);
  if (!progress) return null;
  const { writtenCount, totalCount } = progress;
  return (
    <View style={styles.progress}>
      <AppText aria-live="polite" align="center">
        {writtenCount === 0
          ? 'Connecting to the printer…'
          : `${writtenCount} of ${totalCount} labels sent`}
      </AppText>
      <ProgressBar progress={writtenCount / totalCount} accessibilityLabel="Labels sent" />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: spacing.xs } });
