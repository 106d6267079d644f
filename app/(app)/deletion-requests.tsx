import { isAdministrator } from '@lidmark/domain';
import { AccessGuard } from '../../src/components/app/AccessGuard';
import { QueryView } from '../../src/components/app/QueryView';
import { DeletionRequestList } from '../../src/components/team/DeletionRequestList';
import { ScreenLayout } from '../../src/components/ui';
import { useRouteQuery } from '../../src/hooks/useApi';

function DeletionRequestsView() {
  const query = useRouteQuery('listDeletionRequests', {});
  return (
    <ScreenLayout title="Deletion requests" isScrollable={!query.data}>
      <QueryView query={query} offlineTitle="Deletion requests need a connection">
        {({ requests }) => <DeletionRequestList requests={requests} onRefresh={query.refetch} />}
      </QueryView>
    </ScreenLayout>
  );
}

export default function DeletionRequestsScreen() {
  return (
    <AccessGuard isAllowed={isAdministrator}>
      <DeletionRequestsView />
    </AccessGuard>
  );
}
