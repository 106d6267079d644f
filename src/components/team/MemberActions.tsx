import { isAdministrator, type IssuedPassword, type TeamMember } from '@lidmark/domain';
import { useState } from 'react';
import { useUser } from '../../hooks/useSession';
import { useTeamActions } from '../../hooks/useTeamActions';
import { runAction } from '../../utils/runAction';
import { showToast } from '../../utils/showToast';
import {
  Button,
  ConfirmSheet,
  FormSheet,
  ListGroup,
  ListItem,
  SectionHeader,
  useLeaveScreen,
} from '../ui';
import { AnonymiseSheet } from './AnonymiseSheet';
import { TemporaryPasswordCard } from './TemporaryPasswordCard';

type Confirmation = 'reset' | 'status' | 'anonymise';

/** What can be done to a member whom the signed-in user manages. */
export function MemberActions({ member }: { member: TeamMember }) {
  const user = useUser();
  const { updateMember, resetPassword } = useTeamActions();
  const leaveScreen = useLeaveScreen();
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const [issuedPassword, setIssuedPassword] = useState<IssuedPassword | null>(null);
  const { id, displayName } = member;
  const isActive = member.status === 'active';
  const closeConfirmation = () => setConfirmation(null);

  async function handleReset() {
    const issued = await resetPassword(id);
    closeConfirmation();
    setIssuedPassword(issued);
  }

  async function handleStatusChange() {
    await updateMember(id, { status: isActive ? 'disabled' : 'active' });
    closeConfirmation();
    showToast({ message: isActive ? 'Account disabled' : 'Account enabled' });
  }

  return (
    <>
      <SectionHeader title="Account" />
      <ListGroup>
        {isActive && (
          <ListItem
            icon="refresh-outline"
            title="Reset password"
            onPress={() => setConfirmation('reset')}
          />
        )}
        <ListItem
          icon={isActive ? 'ban-outline' : 'checkmark-circle-outline'}
          title={isActive ? 'Disable account' : 'Enable account'}
          titleColor={isActive ? 'danger' : 'text'}
          onPress={() => setConfirmation('status')}
        />
        {!isActive && isAdministrator(user) && (
          <ListItem
            icon="trash-outline"
            title="Delete personal data"
            titleColor="danger"
            onPress={() => setConfirmation('anonymise')}
          />
        )}
      </ListGroup>
      <ConfirmSheet
        isOpen={confirmation === 'reset'}
        onClose={closeConfirmation}
        title={`Reset ${displayName}’s password?`}
        message="They are signed out on every device, and you get a temporary password to give them."
        confirmLabel="Reset"
        onConfirm={() => runAction(handleReset)}
      />
      <ConfirmSheet
        isOpen={confirmation === 'status'}
        onClose={closeConfirmation}
        title={`${isActive ? 'Disable' : 'Enable'} ${displayName}?`}
        message={
          isActive
            ? 'They are signed out on every device and can’t sign in. Their labels and records stay, and you can enable them again.'
            : 'They can sign in again with their old password.'
        }
        confirmLabel={isActive ? 'Disable' : 'Enable'}
        isDestructive={isActive}
        onConfirm={() => runAction(handleStatusChange)}
      />
      {confirmation === 'anonymise' && (
        <AnonymiseSheet
          userId={id}
          displayName={displayName}
          onClose={closeConfirmation}
          onAnonymised={leaveScreen}
        />
      )}
      <FormSheet
        isOpen={issuedPassword !== null}
        onClose={() => setIssuedPassword(null)}
        title="Password reset"
        footer={<Button label="Done" onPress={() => setIssuedPassword(null)} />}
      >
        {issuedPassword && <TemporaryPasswordCard {...issuedPassword} />}
      </FormSheet>
    </>
  );
}
