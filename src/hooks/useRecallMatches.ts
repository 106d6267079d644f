import {
  filterRecallMatches,
  getNextRecallCursor,
  type Batch,
  type RecallSearch,
} from '@lidmark/domain';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useApi } from './useApi';
import { useAppRuntime } from './useAppRuntime';
import { useRows } from './useRows';

type RecallCursor = ReturnType<typeof getNextRecallCursor>;

/**
 * Every open match, and the closed ones a page at a time. The replica's rows replace the server's,
 * because they include this device's unsent changes; without a connection they are all there is.
 */
export function useRecallMatches(search: RecallSearch) {
  const { syncNow } = useAppRuntime();
  const callRoute = useApi();
  const replicaBatches = useRows('batches');
  const items = useRows('items');

  function fetchPage(state: 'open' | 'closed', cursor: RecallCursor) {
    return callRoute('searchRecall', { query: { ...search, state, ...cursor } });
  }

  const openQuery = useQuery({
    queryKey: ['searchRecall', 'open', search],
    async queryFn() {
      const batches: Batch[] = [];
      let cursor: RecallCursor = null;
      do {
        const page = await fetchPage('open', cursor);
        batches.push(...page.batches);
        cursor = getNextRecallCursor(page);
      } while (cursor !== null);
      return batches;
    },
  });
  const closedQuery = useInfiniteQuery({
    queryKey: ['searchRecall', 'closed', search],
    queryFn: ({ pageParam }) => fetchPage('closed', pageParam),
    initialPageParam: null as RecallCursor,
    getNextPageParam: getNextRecallCursor,
  });

  const batches = useMemo(() => {
    const matches = [
      ...(openQuery.data ?? []),
      ...(closedQuery.data?.pages.flatMap((page) => page.batches) ?? []),
      ...filterRecallMatches(replicaBatches.values(), items, search),
    ];
    return [...new Map(matches.map((batch) => [batch.id, batch])).values()];
  }, [openQuery.data, closedQuery.data, replicaBatches, items, search]);

  const { refetch: refetchOpen } = openQuery;
  const { refetch: refetchClosed } = closedQuery;
  const refreshMatches = useCallback(async () => {
    await Promise.all([refetchOpen(), refetchClosed()]);
    // Pulling last puts every match of the current site in the replica, where a discard needs it.
    await syncNow();
  }, [refetchOpen, refetchClosed, syncNow]);

  return {
    batches,
    isLoading: openQuery.isPending || closedQuery.isPending,
    error: openQuery.error ?? closedQuery.error,
    hasMore: closedQuery.hasNextPage,
    loadMore: () => closedQuery.fetchNextPage({ cancelRefetch: false }),
    refreshMatches,
  };
}
