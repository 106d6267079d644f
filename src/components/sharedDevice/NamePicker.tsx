import type { User } from '@lidmark/domain';
import { router } from 'expo-router';
import { useStore } from 'zustand';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { describeErrorCode } from '../../utils/describeError';
import { PersonAvatar } from '../team/PersonAvatar';
import { ROLE_TEXT } from '../team/teamText';
import { AlertBanner, Button, ListGroup, ListItem, ScreenLayout, StatusBadge } from '../ui';

interface NamePickerProps {
  users: readonly User[];
  onSelect: (user: User) => void;
}

export function NamePicker({ users, onSelect }: NamePickerProps) {
  const { session } = useAppRuntime();
  const pinUserIds = useStore(session, (state) => state.pinUserIds);
  const endReason = useStore(session, (state) => state.endReason);

  return (
    <ScreenLayout
      variant="root"
      title="Who’s working?"
      subtitle="Labels and records carry your name."
    >
      {endReason && <AlertBanner title={describeErrorCode(endReason)} />}
      <ListGroup>
        {users.map((user) => (
          <ListItem
            key={user.id}
            leading={<PersonAvatar name={user.displayName} isLarge />}
            title={user.displayName}
            subtitle={ROLE_TEXT[user.role].name}
            trailing={!pinUserIds.includes(user.id) && <StatusBadge label="Needs password" />}
            onPress={() => onSelect(user)}
          />
        ))}
      </ListGroup>
      <Button
        label="Add a person"
        icon="add"
        variant="dashed"
        onPress={() => router.navigate('/sign-in')}
      />
    </ScreenLayout>
  );
}
