import { isManager, type User } from '@lidmark/domain';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useUser } from '../../hooks/useSession';
import { runAction } from '../../utils/runAction';
import { PersonAvatar } from '../team/PersonAvatar';
import { ROLE_TEXT } from '../team/teamText';
import { ConfirmSheet, IconButton, ListGroup, ListItem, StatusBadge } from '../ui';

/** Everyone who is signed in on the device. A manager can sign the others out. */
export function DevicePeople() {
  const { session } = useAppRuntime();
  const activeUser = useUser();
  const accounts = useStore(session, (state) => state.accounts);
  const [userToRemove, setUserToRemove] = useState<User | null>(null);

  async function handleRemove(userId: string) {
    if (await runAction(() => session.getState().signOut(userId))) setUserToRemove(null);
  }

  return (
    <>
      <ListGroup>
        {accounts.map(({ user }) => (
          <ListItem
            key={user.id}
            leading={<PersonAvatar name={user.displayName} />}
            title={user.displayName}
            subtitle={ROLE_TEXT[user.role].name}
            trailing={user.id === activeUser.id && <StatusBadge label="You" />}
            action={
              user.id !== activeUser.id &&
              isManager(activeUser) && (
                <IconButton
                  icon="person-remove-outline"
                  accessibilityLabel={`Remove ${user.displayName}`}
                  onPress={() => setUserToRemove(user)}
                />
              )
            }
          />
        ))}
      </ListGroup>
      {userToRemove && (
        <ConfirmSheet
          isOpen
          onClose={() => setUserToRemove(null)}
          title={`Remove ${userToRemove.displayName}?`}
          message="They are signed out of this device and their PIN is deleted. Any changes they haven’t sent wait here until they sign in again."
          confirmLabel="Remove from device"
          isDestructive
          onConfirm={() => handleRemove(userToRemove.id)}
        />
      )}
    </>
  );
}
