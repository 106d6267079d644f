import { getBatchStatus } from '@lidmark/domain';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { LabelRequest } from '../stores/printStore';
import { useAppRuntime } from './useAppRuntime';
import { useNow } from './useNow';
import { useSite } from './useSession';

/** The current site's labels that did not print, without those of batches no longer active. */
export function useFailedLabels(): LabelRequest[] {
  const { print, replica } = useAppRuntime();
  const siteId = useSite().id;
  const now = useNow();
  const failedLabels = useStore(print, (state) => state.failedLabels);
  return useStore(
    replica,
    useShallow(({ rows }) =>
      failedLabels.filter((label) => {
        const batch = rows.batches.get(label.batchId);
        return label.siteId === siteId && batch && getBatchStatus(batch, now) === 'active';
      }),
    ),
  );
}
