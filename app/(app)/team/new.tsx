import { canManageTeam, type IssuedPassword } from '@lidmark/domain';
import { useState } from 'react';
import { AccessGuard } from '../../../src/components/app/AccessGuard';
import { IntroView } from '../../../src/components/auth/IntroView';
import { MemberForm } from '../../../src/components/team/MemberForm';
import { TemporaryPasswordCard } from '../../../src/components/team/TemporaryPasswordCard';
import { Button, navigateBack, ScreenLayout } from '../../../src/components/ui';
import { useSite } from '../../../src/hooks/useSession';
import { useTeamActions } from '../../../src/hooks/useTeamActions';

export default function AddUserScreen() {
  const site = useSite();
  const { addMember } = useTeamActions();
  const [issuedPassword, setIssuedPassword] = useState<IssuedPassword | null>(null);

  if (issuedPassword) {
    return (
      <ScreenLayout title="User added" footer={<Button label="Done" onPress={navigateBack} />}>
        <IntroView
          illustration="team"
          message={`${issuedPassword.member.displayName} can sign in with these details.`}
        />
        <TemporaryPasswordCard {...issuedPassword} />
      </ScreenLayout>
    );
  }
  return (
    <AccessGuard isAllowed={canManageTeam}>
      <MemberForm
        title="Add user"
        submitLabel="Create account"
        defaultValues={{
          displayName: '',
          email: '',
          role: 'staff',
          siteIds: [site.id],
          permissions: [],
        }}
        onSave={addMember}
        onSaved={setIssuedPassword}
      />
    </AccessGuard>
  );
}
