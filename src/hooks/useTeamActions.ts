import type { MemberChanges, MemberFields, RouteOutput, TeamMember } from '@lidmark/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useApi } from './useApi';
import { useAppRuntime } from './useAppRuntime';

/** Changes to other users. Each rejects with the server's refusal and updates the open lists. */
export function useTeamActions() {
  const callRoute = useApi();
  const queryClient = useQueryClient();
  const { scheduler } = useAppRuntime().sync.getState();

  /** Shows the server's response at once; the sync then brings the new names to this device. */
  function cacheMember(userId: string, member: TeamMember | null) {
    queryClient.setQueriesData<RouteOutput<'listTeamMembers'>>(
      { queryKey: ['listTeamMembers'] },
      (team) =>
        team && {
          members: [...team.members.filter(({ id }) => id !== userId), ...(member ? [member] : [])],
        },
    );
    scheduler.requestSync();
  }

  return {
    async addMember(fields: MemberFields) {
      const issued = await callRoute('addTeamMember', { body: fields });
      cacheMember(issued.member.id, issued.member);
      return issued;
    },

    async updateMember(userId: string, changes: MemberChanges) {
      cacheMember(
        userId,
        await callRoute('updateTeamMember', { params: { userId }, body: changes }),
      );
    },

    async resetPassword(userId: string) {
      const issued = await callRoute('resetMemberPassword', { params: { userId } });
      cacheMember(userId, issued.member);
      return issued;
    },

    async anonymiseMember(userId: string) {
      try {
        await callRoute('anonymiseTeamMember', { params: { userId } });
        cacheMember(userId, null);
      } finally {
        // A refusal can mean that the request was withdrawn, so the list is stale either way.
        void queryClient.invalidateQueries({ queryKey: ['listDeletionRequests'] });
      }
    },
  };
}
