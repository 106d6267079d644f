import { canEditMember, canManageMember, canManageTeam, type TeamMember } from '@lidmark/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { AccessGuard } from '../../../../src/components/app/AccessGuard';
import { MemberActions } from '../../../../src/components/team/MemberActions';
import { MemberLoader } from '../../../../src/components/team/MemberLoader';
import { MemberStatusBadge } from '../../../../src/components/team/MemberStatusBadge';
import { PersonCard } from '../../../../src/components/team/PersonCard';
import { AppText, Button, ScreenLayout } from '../../../../src/components/ui';
import { useUser } from '../../../../src/hooks/useSession';

const TITLE = 'Team member';

function MemberView({ member }: { member: TeamMember }) {
  const user = useUser();
  const editButton = (
    <Button
      label="Edit"
      icon="create-outline"
      onPress={() => router.navigate(`/team/${member.id}/edit`)}
    />
  );
  return (
    <ScreenLayout title={TITLE} footer={canEditMember(user, member) && editButton}>
      <PersonCard person={member} badge={<MemberStatusBadge member={member} />} />
      {member.status === 'active' && member.mustChangePassword && (
        <AppText color="textSecondary">
          Still has to sign in and replace their temporary password.
        </AppText>
      )}
      {canManageMember(user, member) ? (
        <MemberActions member={member} />
      ) : (
        <AppText color="textSecondary">
          {member.id === user.id
            ? 'Nobody can change their own role, sites or permissions.'
            : 'This person has access that you can’t manage. Ask an administrator to change their account.'}
        </AppText>
      )}
    </ScreenLayout>
  );
}

export default function MemberScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <AccessGuard isAllowed={canManageTeam}>
      <MemberLoader userId={id} title={TITLE}>
        {(member) => <MemberView member={member} />}
      </MemberLoader>
    </AccessGuard>
  );
}
