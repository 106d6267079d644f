import { isAdministrator } from '@lidmark/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useApi } from './useApi';
import { useAccount } from './useSession';

/** How many deletion requests wait for this user: 0 unless they are an administrator and online. */
export function usePendingDeletionCount(): number {
  const { user, version } = useAccount();
  const callRoute = useApi();
  const { data } = useQuery({
    // Every request changes the account version, which the sync reports.
    queryKey: ['listDeletionRequests', version],
    queryFn: () => callRoute('listDeletionRequests', {}),
    enabled: isAdministrator(user),
    placeholderData: keepPreviousData,
  });
  if (!data || !isAdministrator(user)) return 0;
  return data.requests.filter(({ status }) => status === 'pending').length;
}
