import { useStore } from 'zustand';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { runAction } from '../../utils/runAction';
import { AlertBanner } from '../ui';

/** Faults of the device itself that affect its changes. */
export function DeviceWarnings() {
  const runtime = useAppRuntime();
  const isClockWrong = useStore(runtime.isClockWrong, (state) => state.value);
  const hasUnreadableEntries = useStore(runtime.queue, (state) => state.unreadableChunkCount > 0);
  return (
    <>
      {isClockWrong && (
        <AlertBanner
          tone="warning"
          icon="time"
          title="This phone’s clock is wrong"
          message="Labels can’t be printed until it’s right. Turn on automatic date and time in the phone’s settings."
        />
      )}
      {hasUnreadableEntries && (
        <AlertBanner
          title="Some changes can’t be read"
          message="Part of this phone’s storage is damaged. Check that your latest labels and records show on another phone, and enter any that are missing."
          action={{
            label: 'I’ve checked',
            onPress: () => runAction(() => runtime.queue.getState().deleteUnreadableChunks()),
          }}
        />
      )}
    </>
  );
}
