import { ANONYMOUS_NAME } from '@lidmark/domain';
import { useUser } from '../../hooks/useSession';
import { useTeamActions } from '../../hooks/useTeamActions';
import { runAction } from '../../utils/runAction';
import { showToast } from '../../utils/showToast';
import { ConfirmSheet, ListGroup, ListItem } from '../ui';

interface AnonymiseSheetProps {
  userId: string;
  displayName: string;
  onClose: () => void;
  onAnonymised?: () => void;
}

export function AnonymiseSheet({
  userId,
  displayName,
  onClose,
  onAnonymised,
}: AnonymiseSheetProps) {
  const { anonymiseMember } = useTeamActions();
  const isOwnAccount = useUser().id === userId;

  async function handleConfirm() {
    const isAnonymised = await runAction(() => anonymiseMember(userId));
    onClose();
    if (!isAnonymised) return;
    showToast({ message: 'Personal data deleted' });
    onAnonymised?.();
  }

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={`Delete ${displayName}’s data?`}
      message="This can’t be undone."
      confirmLabel="Delete for good"
      isDestructive
      onConfirm={handleConfirm}
    >
      <ListGroup>
        <ListItem
          icon="person-remove-outline"
          title="Name and e-mail are erased"
          subtitle={`They show as “${ANONYMOUS_NAME}”`}
        />
        <ListItem
          icon="lock-closed-outline"
          title="The account is closed"
          subtitle={
            isOwnAccount
              ? 'This is your account, so you are signed out'
              : 'It is signed out on every device'
          }
        />
        <ListItem
          icon="clipboard-outline"
          title="Records stay"
          subtitle="Checks and batches are kept for inspections"
        />
      </ListGroup>
    </ConfirmSheet>
  );
}
