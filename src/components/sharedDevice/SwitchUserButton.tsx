import { getInitials } from '@lidmark/domain';
import { useStore } from 'zustand';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useUser } from '../../hooks/useSession';
import { isSharedDevice } from '../../stores/sessionStore';
import { runAction } from '../../utils/runAction';
import { Button } from '../ui';

/** Returns to the name picker. It renders nothing on a single-account phone. */
export function SwitchUserButton() {
  const { session } = useAppRuntime();
  const { displayName } = useUser();
  if (!useStore(session, isSharedDevice)) return null;
  return (
    <Button
      label={getInitials(displayName)}
      accessibilityLabel={`Switch user from ${displayName}`}
      icon="swap-horizontal"
      variant="secondary"
      isCompact
      onPress={() => runAction(() => session.getState().lockDevice())}
    />
  );
}
