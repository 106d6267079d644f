import { isBatchOpen } from '@lidmark/domain';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { LabelRequest } from '../stores/printStore';
import { useAppRuntime } from './useAppRuntime';
import { useSite } from './useSession';

/** The current site's labels that did not print, without those of batches closed since. */
export function useFailedLabels(): LabelRequest[] {
  const { print, replica } = useAppRuntime();
  const siteId = useSite().id;
  const failedLabels = useStore(print, (state) => state.failedLabels);
  return useStore(
    replica,
    useShallow(({ rows }) =>
      failedLabels.filter((label) => {
        const batch = rows.batches.get(label.batchId);
        return label.siteId === siteId && batch !== undefined && isBatchOpen(batch);
      }),
    ),
  );
}
