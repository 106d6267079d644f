import { canManageTeam } from '@lidmark/domain';
import { router } from 'expo-router';
import { AccessGuard } from '../../../src/components/app/AccessGuard';
import { QueryView } from '../../../src/components/app/QueryView';
import { MemberList } from '../../../src/components/team/MemberList';
import { TEAM_OFFLINE_TITLE } from '../../../src/components/team/teamText';
import { Button, ScreenLayout } from '../../../src/components/ui';
import { useRouteQuery } from '../../../src/hooks/useApi';

function TeamView() {
  const query = useRouteQuery('listTeamMembers', {});
  const addButton = (
    <Button
      label="Add user"
      icon="person-add-outline"
      onPress={() => router.navigate('/team/new')}
    />
  );
  return (
    <ScreenLayout title="Team" isScrollable={!query.data} footer={query.data && addButton}>
      <QueryView query={query} offlineTitle={TEAM_OFFLINE_TITLE}>
        {({ members }) => <MemberList members={members} onRefresh={query.refetch} />}
      </QueryView>
    </ScreenLayout>
  );
}

export default function TeamScreen() {
  return (
    <AccessGuard isAllowed={canManageTeam}>
      <TeamView />
    </AccessGuard>
  );
}
