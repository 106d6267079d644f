import {
  addCalendarDays,
  DAY_MS,
  getStartOfDay,
  groupPurchasesByMonth,
  HISTORY_WINDOW_MS,
} from '@lidmark/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useApi } from './useApi';
import { useToday } from './useNow';
import { useRows } from './useRows';
import { useSite } from './useSession';

/** One day short of the replica's window, so that the server's pages overlap it. */
const REPLICA_DAY_COUNT = HISTORY_WINDOW_MS / DAY_MS - 1;

/** The replica's completed lists, followed by the older ones that the server has sent so far. */
export function usePurchaseHistory(search: string) {
  const site = useSite();
  const callRoute = useApi();
  const replicaLists = useRows('shoppingLists');
  const before = getStartOfDay(addCalendarDays(useToday(), 1 - REPLICA_DAY_COUNT), site);

  const olderLists = useInfiniteQuery({
    queryKey: ['listPurchaseHistory', site.id, search, before],
    initialPageParam: { before } as { before: number; beforeId?: string },
    queryFn: ({ pageParam }) =>
      callRoute('listPurchaseHistory', { query: { siteId: site.id, search, ...pageParam } }),
    getNextPageParam: (page) => page.nextPage,
  });

  const pages = olderLists.data?.pages;
  const months = useMemo(() => {
    // The replica's copy of a list includes this phone's pending changes.
    const serverLists = (pages ?? [])
      .flatMap((page) => page.lists)
      .filter(({ id }) => !replicaLists.has(id));
    return groupPurchasesByMonth([...replicaLists.values(), ...serverLists], search, site);
  }, [pages, replicaLists, search, site]);

  const isComplete = pages !== undefined && !olderLists.hasNextPage;
  const oldestLoadedAt = pages?.at(-1)?.nextPage?.before ?? before;

  return {
    months,
    isComplete,
    /** Lists completed before this time may be missing. */
    loadedSince: isComplete ? 0 : oldestLoadedAt,
    isLoading: olderLists.isFetching,
    error: olderLists.error,
    loadMore: () =>
      pages ? olderLists.fetchNextPage({ cancelRefetch: false }) : olderLists.refetch(),
    refresh: olderLists.refetch,
  };
}

export type PurchaseHistory = ReturnType<typeof usePurchaseHistory>;
