import { isAdministrator } from '@lidmark/domain';
import { useState } from 'react';
import { NameSheet } from '../../../src/components/settings/NameSheet';
import { PersonCard } from '../../../src/components/team/PersonCard';
import { AppText, Button, ScreenLayout } from '../../../src/components/ui';
import { useUser } from '../../../src/hooks/useSession';

export default function ProfileScreen() {
  const user = useUser();
  const [isEditingName, setIsEditingName] = useState(false);
  const editButton = (
    <Button label="Edit name" icon="create-outline" onPress={() => setIsEditingName(true)} />
  );

  return (
    <ScreenLayout title="Profile" footer={editButton}>
      <PersonCard person={user} />
      <AppText color="textSecondary">
        {isAdministrator(user)
          ? 'You can change your e-mail in Team.'
          : `To change your e-mail or access, ask your ${user.role === 'staff' ? 'manager' : 'administrator'}.`}
      </AppText>
      {isEditingName && <NameSheet onClose={() => setIsEditingName(false)} />}
    </ScreenLayout>
  );
}
