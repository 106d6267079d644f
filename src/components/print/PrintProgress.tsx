import { formatCount } from '@lidmark/domain';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { spacing } from '../../theme';
import { AppText, ProgressBar, useAnnouncement } from '../ui';

/** Renders nothing unless labels are being sent. */
export function PrintProgress() {
  const progress = useStore(useAppRuntime().print, (state) => state.progress);
  useAnnouncement(progress ? `Printing ${formatCount(progress.totalCount, 'label')}` : undefined);
  if (!progress) return null;
  const { writtenCount, totalCount } = progress;
  return (
    <View style={styles.progress}>
      <AppText align="center">
        {writtenCount === 0
          ? 'Connecting to the printer…'
          : `${writtenCount} of ${totalCount} labels sent`}
      </AppText>
      <ProgressBar progress={writtenCount / totalCount} accessibilityLabel="Labels sent" />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: spacing.xs } });
