import { MINUTE_MS, type SiteOverview } from '@lidmark/domain';
import { useQuery } from '@tanstack/react-query';
import { useApi } from './useApi';
import { useUser } from './useSession';
import { useStoredValue } from './useStoredValue';

/** The server's overview, or the last one that this user loaded on this device. */
export function useSiteOverview() {
  const callRoute = useApi();
  const stored = useStoredValue<SiteOverview | null>(`siteOverview/${useUser().id}`, null);

  async function fetchOverview() {
    const overview = await callRoute('getSiteOverview', {});
    // The stored copy is only a cache, so full storage must not hide a fresh result.
    await stored.updateValue(() => overview).catch(() => undefined);
    return overview;
  }

  const { data, error, refetch } = useQuery({
    queryKey: ['getSiteOverview'],
    queryFn: fetchOverview,
    refetchInterval: MINUTE_MS,
  });
  return { data: data ?? stored.value ?? undefined, error, refetch };
}
