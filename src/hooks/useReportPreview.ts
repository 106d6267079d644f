import type { ReportQuery, ReportType } from '@lidmark/domain';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { isPending } from '../services/sync/queueEntry';
import { useApi } from './useApi';
import { useAppRuntime } from './useAppRuntime';

/** The number of changes to the site, by anyone on this phone, that the server has not received. */
export function useSitePendingCount(siteId: string): number {
  return useStore(
    useAppRuntime().queue,
    ({ entries }) =>
      entries.filter((entry) => isPending(entry) && entry.mutation.siteId === siteId).length,
  );
}

export function useReportPreview(type: ReportType, query: ReportQuery, isEnabled: boolean) {
  const callRoute = useApi();
  const isOffline = useStore(useAppRuntime().sync, ({ failure }) => failure === 'offline');
  const hasPendingChanges = useSitePendingCount(query.siteId) > 0;
  return useQuery({
    // The last part reloads the report when the connection changes or the queue has been sent.
    queryKey: ['previewReport', type, query, { isOffline, hasPendingChanges }],
    queryFn: () => callRoute('previewReport', { params: { type }, query }),
    enabled: isEnabled,
  });
}
