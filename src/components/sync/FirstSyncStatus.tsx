import { formatCount, type Site } from '@lidmark/domain';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useQueuedChanges } from '../../hooks/useQueuedChanges';
import type { SyncFailure } from '../../stores/syncStore';
import { spacing } from '../../theme';
import { AlertBanner, AppText, EmptyView, ErrorView, ProgressBar } from '../ui';
import { FAILURE_TEXT } from './syncText';

const FAILURE_MESSAGES: Record<SyncFailure, string> = {
  offline: 'needs a connection the first time. Check the Wi-Fi. It carries on where it stopped.',
  server: 'didn’t finish because of a problem on the server. It carries on where it stopped.',
  storage: 'needs more space on this phone. Free some, then try again.',
};

function NoSiteView() {
  const { syncNow } = useAppRuntime();
  const rejectedCount = useQueuedChanges().rejected.length;
  return (
    <>
      {rejectedCount > 0 && (
        <AlertBanner
          title={`${formatCount(rejectedCount, 'change')} not saved`}
          message="Unsaved changes stay on this phone. Once you’re back on the site, open Sync and tap Retry."
        />
      )}
      <EmptyView
        illustration="locked"
        title="You’re not on a site yet"
        message="Ask your manager or administrator to add you to a kitchen."
        action={{ label: 'Check again', onPress: syncNow }}
      />
    </>
  );
}

export function FirstSyncStatus({ site }: { site: Site | undefined }) {
  const { sync, replica, syncNow } = useAppRuntime();
  const failure = useStore(sync, (state) => state.failure);
  const progress = useStore(replica, (state) =>
    state.site?.id === site?.id ? state.downloadProgress : 0,
  );

  if (!site) return <NoSiteView />;
  if (failure) {
    return (
      <ErrorView
        title={FAILURE_TEXT[failure].title}
        message={`Setting up ${site.name} ${FAILURE_MESSAGES[failure]}`}
        onRetry={syncNow}
      />
    );
  }
  return (
    <EmptyView
      illustration="stock"
      title={`Setting up ${site.name}`}
      message="Getting the catalog, stock and checks, so that this phone works without a connection."
    >
      <View style={styles.progress}>
        <ProgressBar progress={progress} accessibilityLabel="Download progress" />
        <AppText variant="subheading" align="center">{`${Math.floor(progress * 100)}%`}</AppText>
      </View>
    </EmptyView>
  );
}

const styles = StyleSheet.create({ progress: { width: 240, gap: spacing.sm } });
