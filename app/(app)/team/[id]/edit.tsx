import {
  canEditMember,
  canManageMember,
  canManageTeam,
  diffMemberFields,
  type TeamMember,
} from '@lidmark/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { AccessGuard } from '../../../../src/components/app/AccessGuard';
import { MemberForm } from '../../../../src/components/team/MemberForm';
import { MemberLoader } from '../../../../src/components/team/MemberLoader';
import { useLeaveScreen } from '../../../../src/components/ui';
import { useUser } from '../../../../src/hooks/useSession';
import { useTeamActions } from '../../../../src/hooks/useTeamActions';
import { showToast } from '../../../../src/utils/showToast';

const TITLE = 'Edit user';

function EditMemberForm({ member }: { member: TeamMember }) {
  const user = useUser();
  const { updateMember } = useTeamActions();
  const leaveScreen = useLeaveScreen();
  // The changes are relative to what the form first showed, not to a later refetch.
  const [initialFields] = useState(member);

  function handleSaved() {
    showToast({ message: 'Changes saved' });
    leaveScreen();
  }

  return (
    <AccessGuard isAllowed={(actor) => canEditMember(actor, member)}>
      <MemberForm
        title={TITLE}
        submitLabel="Save changes"
        defaultValues={initialFields}
        isAccessLocked={!canManageMember(user, member)}
        onSave={(fields) => updateMember(member.id, diffMemberFields(initialFields, fields))}
        onSaved={handleSaved}
      />
    </AccessGuard>
  );
}

export default function EditMemberScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <AccessGuard isAllowed={canManageTeam}>
      <MemberLoader userId={id} title={TITLE}>
        {(member) => <EditMemberForm member={member} />}
      </MemberLoader>
    </AccessGuard>
  );
}
