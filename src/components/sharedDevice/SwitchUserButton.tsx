import { useStore } from 'zustand';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useUser } from '../../hooks/useSession';
import { isSharedDevice } from '../../stores/sessionStore';
import { runAction } from '../../utils/runAction';
import { IconButton } from '../ui';

/** Returns to the name picker. It renders nothing on a single-account phone. */
export function SwitchUserButton() {
  const { session } = useAppRuntime();
  const { displayName } = useUser();
  if (!useStore(session, isSharedDevice)) return null;
  return (
    <IconButton
      accessibilityLabel={`Switch user from ${displayName}`}
      icon="people-outline"
      variant="outlined"
      onPress={() => runAction(() => session.getState().lockDevice())}
    />
  );
}
