import { SyncList } from '../../src/components/sync/SyncList';
import { FAILURE_TEXT } from '../../src/components/sync/syncText';
import { Button, ScreenLayout } from '../../src/components/ui';
import { useAppRuntime } from '../../src/hooks/useAppRuntime';
import { showToast } from '../../src/utils/showToast';

export default function SyncScreen() {
  const { sync, syncNow, photoUploads } = useAppRuntime();

  async function handleSync() {
    photoUploads.scheduler.requestSync();
    await syncNow();
    const { failure } = sync.getState();
    showToast(
      failure
        ? {
            message: `Couldn’t sync: ${FAILURE_TEXT[failure].title.toLowerCase()}`,
            tone: 'warning',
          }
        : { message: 'Up to date' },
    );
  }

  return (
    <ScreenLayout
      title="Sync"
      isScrollable={false}
      footer={<Button label="Sync now" icon="sync-outline" onPress={handleSync} />}
    >
      <SyncList />
    </ScreenLayout>
  );
}
