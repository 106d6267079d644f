import type { TeamMember } from '@lidmark/domain';
import type { ReactNode } from 'react';
import { useRouteQuery } from '../../hooks/useApi';
import { QueryView } from '../app/QueryView';
import { EmptyView, navigateBack, ScreenLayout } from '../ui';
import { TEAM_OFFLINE_TITLE } from './teamText';

interface MemberLoaderProps {
  userId: string;
  title: string;
  children: (member: TeamMember) => ReactNode;
}

/** Renders a screen about one member, or the loading, error or missing state in its place. */
export function MemberLoader({ userId, title, children }: MemberLoaderProps) {
  const query = useRouteQuery('listTeamMembers', {});
  const member = query.data?.members.find(({ id }) => id === userId);
  if (member) return children(member);
  return (
    <ScreenLayout title={title}>
      <QueryView query={query} offlineTitle={TEAM_OFFLINE_TITLE}>
        {() => (
          <EmptyView
            illustration="team"
            title="Not in your team"
            message="This person has moved to another site, or their data has been deleted."
            action={{ label: 'Go back', onPress: navigateBack }}
          />
        )}
      </QueryView>
    </ScreenLayout>
  );
}
