import { formatCount } from '@lidmark/domain';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { getAuthorId, useQueuedChanges } from '../../hooks/useQueuedChanges';
import { useUser } from '../../hooks/useSession';
import { runAction } from '../../utils/runAction';
import { AlertBanner, ConfirmSheet } from '../ui';

interface SignOutSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function SignOutSheet({ isOpen, onClose }: SignOutSheetProps) {
  const { session } = useAppRuntime();
  const userId = useUser().id;
  const { sendable, held } = useQueuedChanges();
  const pendingCount = [...sendable, ...held].filter(
    (change) => getAuthorId(change) === userId,
  ).length;
  const hasPendingChanges = pendingCount > 0;

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Sign out?"
      message="You’ll need your password and a connection to sign in again."
      confirmLabel={hasPendingChanges ? 'Sign out anyway' : 'Sign out'}
      cancelLabel="Stay signed in"
      isDestructive={hasPendingChanges}
      onConfirm={() => runAction(() => session.getState().signOut(userId))}
    >
      {hasPendingChanges && (
        <AlertBanner
          tone="warning"
          icon="cloud-offline"
          title={`${formatCount(pendingCount, 'change')} not sent yet`}
          message="Unsent changes stay on this phone, and are sent the next time you sign in here."
        />
      )}
    </ConfirmSheet>
  );
}
