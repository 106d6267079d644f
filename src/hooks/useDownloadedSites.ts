import type { Site } from '@lidmark/domain';
import { useQuery } from '@tanstack/react-query';
import { listDownloadedSiteIds } from '../services/sync/SiteReplica';
import { useServices } from './useAppRuntime';
import { useAccount } from './useSession';

/** The user's sites that this device can open without a connection. */
export function useDownloadedSites(): Site[] {
  const { storage } = useServices();
  const { sites } = useAccount();
  const siteIds = sites.map(({ id }) => id);
  const { data: downloadedSiteIds = [] } = useQuery({
    queryKey: ['downloadedSiteIds', siteIds],
    queryFn: () => listDownloadedSiteIds(storage, siteIds),
  });
  return sites.filter(({ id }) => downloadedSiteIds.includes(id));
}
